import { ApiError } from "@island/shared";

/** The server gave no answer of its own: no network, a timeout, or something else in its place. */
export class ConnectionError extends Error {}

export interface FailureView {
  title: string;
  message: string;
  remedy: "retry" | "signIn";
}

export function describeFailure(error: unknown): FailureView {
  if (error instanceof ConnectionError) {
    return {
      title: "Needs a connection",
      message: "Check your wifi or mobile data. Nothing is lost.",
      remedy: "retry",
    };
  }
  if (error instanceof ApiError && error.code === "unauthorized") {
    return { title: "Sign in again", message: "You were signed out of your account.", remedy: "signIn" };
  }
  const message =
    error instanceof ApiError ? error.message : "Something went wrong on this phone. Try again.";
  return { title: "That didn't work", message, remedy: "retry" };
}
