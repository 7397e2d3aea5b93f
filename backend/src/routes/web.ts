import { extname } from "node:path";
import compression from "compression";
import express, { Router, type Response } from "express";

/** Expo puts a hash of the content in the names of these files. */
const HASHED_FILE = /^\/(_expo\/static|assets)\//;

function setCaching(response: Response): void {
  const forever = HASHED_FILE.test(response.req.path);
  response.set("Cache-Control", forever ? "public, max-age=31536000, immutable" : "no-cache");
}

/** Serves the exported app. It is a single page, which a browser gets at any address that the API has not taken. */
export function webRoutes(folder: string): Router {
  return Router()
    .use(compression(), express.static(folder, { setHeaders: setCaching, redirect: false }))
    .get("/{*screen}", (request, response, next) => {
      if (extname(request.path) || request.accepts("json", "html") !== "html") return next();
      setCaching(response);
      response.sendFile("index.html", { root: folder });
    });
}
