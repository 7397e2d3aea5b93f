import cors from "cors";
import type { Request, RequestHandler } from "express";
import helmet from "helmet";
import type { Settings } from "../settings";

const EXPO_DEV_PORT = 8081;
const OWN_AND_IN_MEMORY = ["'self'", "blob:", "data:"];

const noStore: RequestHandler = (_request, response, next) => {
  response.setHeader("Cache-Control", "no-store");
  next();
};

export const securityHeaders: RequestHandler[] = [
  helmet({
    contentSecurityPolicy: {
      directives: {
        // The web app draws with CanvasKit, which is WebAssembly, and keeps picked photos in memory.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        connectSrc: OWN_AND_IN_MEMORY,
        imgSrc: OWN_AND_IN_MEMORY,
        fontSrc: OWN_AND_IN_MEMORY,
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Phones on the same wifi come over plain http.
        upgradeInsecureRequests: null,
      },
    },
  }),
  noStore,
];

export function allowOrigins({ CORS_ORIGINS, NODE_ENV }: Settings): RequestHandler {
  function originsFor({ hostname }: Request): string[] {
    if (CORS_ORIGINS || NODE_ENV === "production") return CORS_ORIGINS ?? [];
    return ["localhost", "127.0.0.1", hostname].map((host) => `http://${host}:${EXPO_DEV_PORT}`);
  }
  return cors<Request>((request, answer) =>
    answer(null, { origin: originsFor(request), exposedHeaders: ["Retry-After", "Link"], maxAge: 7200 }),
  );
}
