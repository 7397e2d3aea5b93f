import { DrizzleQueryError } from "drizzle-orm";
import { pino, type DestinationStream, type Logger } from "pino";

/** Drizzle quotes a failed query's parameters in its own message, so only its cause may be shown. */
export function withoutQuery(error: unknown): Error & { code?: string } {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? cause : new Error(String(cause));
}

/** Drivers attach rows and parameters to their errors. Naming the fields to keep leaves those out. */
function loggable(error: unknown): object {
  const { name, code, message, stack } = withoutQuery(error);
  return { name, code, message, stack };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: loggable } }, destination);
}
