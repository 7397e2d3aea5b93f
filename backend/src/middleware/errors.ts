import { ApiError, ERROR_STATUS, type ErrorBody } from "@island/shared";
import type { ErrorRequestHandler, RequestHandler, Response } from "express";
import type { Logger } from "pino";
import { isDatabaseOutage } from "../db/postgres";
import { Throttled } from "../services/rateLimits";

const RETRY_AFTER_SECONDS = 2;

export const unknownRoute: RequestHandler = () => {
  throw new ApiError("not_found", "There is nothing at this address.");
};

function asRefusal(error: unknown, log: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return new ApiError("bad_request", "The address has a broken % escape.");
  // Express marks its own refusals, such as a range beyond the end of a file, with a status.
  if (error instanceof Error && "status" in error && Number(error.status) < 500)
    return new ApiError("bad_request", `The request cannot be served: ${error.message}.`);
  if (isDatabaseOutage(error)) {
    log.warn({ error }, "The database is not available");
    return new ApiError("unavailable", "The server is not available just now. Try again in a moment.");
  }
  log.error({ error }, "A request failed");
  return new ApiError("internal", "Something went wrong on the server. Try again.");
}

function sendAsJson(response: Response, { code, message, details }: ApiError): void {
  response.type("json").json({ error: { code, message, details } } satisfies ErrorBody);
}

export function answerErrors(log: Logger, send = sendAsJson): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const refusal = asRefusal(error, log);
    const status = ERROR_STATUS[refusal.code];
    if (status === 401) response.set("WWW-Authenticate", "Bearer");
    if (status === 503) response.set("Retry-After", String(RETRY_AFTER_SECONDS));
    if (refusal instanceof Throttled) response.set("Retry-After", String(refusal.waitSeconds));
    send(response.status(status), refusal);
  };
}
