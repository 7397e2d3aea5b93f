import { ApiError } from "@island/shared";
import express, { type RequestHandler } from "express";
import { z } from "zod";

const MAX_JSON_KB = 64;
const MAX_DETAILS = 20;

// Tokens travel in a header and never in a cookie, so nothing rests on the declared content type.
const parseJson = express.json({ limit: MAX_JSON_KB * 1024, type: () => true });

function jsonRefusal({ status }: { status?: number }): ApiError {
  if (status === 413) return new ApiError("too_large", `The request is larger than ${MAX_JSON_KB} KB.`);
  if (status === 415) return new ApiError("unsupported_media", "Send the request as JSON in UTF-8.");
  return new ApiError("bad_request", "The request's body is not a valid JSON object.");
}

/** Zod's own wording needs the field's name in front. A schema's sentence for players stands alone. */
function malformed({ issues }: z.ZodError, subject: string): ApiError {
  const details = issues
    .slice(0, MAX_DETAILS)
    .map(({ path, message }) => `${z.core.toDotPath(path) || subject}: ${message}`);
  const { message } = issues[0];
  return new ApiError("bad_request", message.endsWith(".") ? message : `${details[0]}.`, details);
}

export function parseInput<T>(schema: z.ZodType<T>, value: unknown, subject: string): T {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw malformed(parsed.error, subject);
  return parsed.data;
}

export type BodyHandler<T> = RequestHandler<Record<string, string>, unknown, T>;

/** Reads a JSON body and leaves the schema's output in `request.body`. No body counts as an empty object. */
export function jsonBody<T>(schema: z.ZodType<T>): BodyHandler<T> {
  return async (request, response, next) => {
    const error = await new Promise<unknown>((resolve) => parseJson(request, response, resolve));
    if (error) throw jsonRefusal(error);
    request.body = parseInput(schema, request.body ?? {}, "body");
    next();
  };
}
