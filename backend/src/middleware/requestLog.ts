import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the route's pattern and never the address asked for, which may hold a code or anything a user typed. */
export function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const started = performance.now();
    response.on("finish", () => {
      const { statusCode: status } = response;
      const ms = Math.round(performance.now() - started);
      const level = status < 400 ? "debug" : "info";
      log[level]({ method: request.method, route: request.route?.path, status, ms }, "Answered");
    });
    next();
  };
}
