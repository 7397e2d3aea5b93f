import { ApiError, ERROR_STATUS, type ErrorCode } from "@island/shared";

/** The server gave no answer of its own: no network, a timeout, or something else in its place. */
export class ConnectionError extends Error {}

export function isRefusal(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whether the same call may work later. */
export function isPassing(error: unknown): boolean {
  if (!(error instanceof ApiError)) return error instanceof ConnectionError;
  return error.code === "rate_limited" || ERROR_STATUS[error.code] >= 500;
}

export function describeFailure(error: unknown): { title: string; message: string } {
  if (error instanceof ConnectionError)
    return { title: "Needs a connection", message: "Check your wifi or mobile data. Nothing is lost." };
  if (!(error instanceof ApiError))
    return { title: "That didn't work", message: "Something went wrong on this phone. Try again." };
  const title = ERROR_STATUS[error.code] >= 500 ? "The server is in trouble" : "That didn't work";
  return { title, message: error.message };
}
