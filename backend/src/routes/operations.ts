import {
  analysisRequestSchema,
  analysisResultSchema,
  boardSchema,
  CODES_PER_PAGE,
  codesQuerySchema,
  guestRequestSchema,
  guestSessionSchema,
  mapCodeSchema,
  quotaSchema,
  savedCodeSchema,
  scanJobSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
  type ErrorCode,
} from "@island/shared";
import { z } from "zod";

export interface Operation {
  method: "get" | "post" | "delete";
  path: string;
  summary: string;
  /** Needs no bearer token. */
  open?: true;
  query?: z.ZodObject;
  takes?: z.ZodType | "scan form";
  /** A JSON schema or a media type. Without either, the answer is 204. */
  gives?: z.ZodType | "text/html" | "image/jpeg";
  refusals?: ErrorCode[];
}

export const OPERATIONS: Operation[] = [
  {
    method: "get",
    path: "/health",
    summary: "Answers once the database and the recogniser are ready",
    open: true,
    gives: z.object({ status: z.literal("ok") }),
  },
  {
    method: "post",
    path: "/auth/guest",
    summary: "Resumes the guest with this device id, or makes a new one",
    open: true,
    takes: guestRequestSchema,
    gives: guestSessionSchema,
    refusals: ["rate_limited"],
  },
  {
    method: "post",
    path: "/auth/signup",
    summary: "Makes an account. Sent with a guest's token, it adopts that guest's codes and scans",
    open: true,
    takes: signUpSchema,
    gives: sessionSchema,
    refusals: ["email_taken", "rate_limited"],
  },
  {
    method: "post",
    path: "/auth/signin",
    summary: "Signs in. Sent with a guest's token, it adopts that guest's codes and scans",
    open: true,
    takes: signInSchema,
    gives: sessionSchema,
    refusals: ["wrong_credentials", "unauthorized", "rate_limited"],
  },
  { method: "post", path: "/auth/signout", summary: "Ends this token" },
  { method: "delete", path: "/account", summary: "Removes the credentials, tokens, codes, scans and photos" },
  { method: "get", path: "/quota", summary: "The scan allowance", gives: quotaSchema },
  {
    method: "post",
    path: "/analysis",
    summary: "Ranks spots and pairs, and plans each seat's opening",
    takes: analysisRequestSchema,
    gives: analysisResultSchema,
    refusals: ["invalid_board", "invalid_placements"],
  },
  {
    method: "post",
    path: "/codes",
    summary:
      "Saves a board under a map code. One with the same id and layout keeps the caller's earlier code",
    takes: boardSchema,
    gives: savedCodeSchema,
    refusals: ["invalid_board", "rate_limited"],
  },
  {
    method: "get",
    path: "/codes/{code}",
    summary: "Opens a map code, in any letter case",
    open: true,
    gives: boardSchema,
    refusals: ["rate_limited"],
  },
  { method: "delete", path: "/codes/{code}", summary: "Deletes one of the caller's codes" },
  {
    method: "get",
    path: "/me/codes",
    summary: `The caller's codes, newest first, ${CODES_PER_PAGE} at a time. The Link header names the next page`,
    query: codesQuerySchema,
    gives: z.array(mapCodeSchema),
  },
  {
    method: "get",
    path: "/b/{code}",
    summary: "The page behind a shared link. Its refusals are pages too",
    open: true,
    gives: "text/html",
    refusals: ["rate_limited"],
  },
  {
    method: "post",
    path: "/scans",
    summary: "Reads a board from a photo. A repeated Idempotency-Key returns the first job",
    takes: "scan form",
    gives: scanJobSchema,
    refusals: ["damaged_image", "quota_exhausted", "invalid_handles", "rate_limited", "recogniser_busy"],
  },
  { method: "get", path: "/scans/{id}", summary: "One of the caller's scans", gives: scanJobSchema },
  { method: "get", path: "/scans/{id}/image", summary: "A scan's stored photo", gives: "image/jpeg" },
  {
    method: "post",
    path: "/scans/{id}/confirm",
    summary: "Checks the reviewed board and deletes the photo",
    takes: boardSchema,
    gives: boardSchema,
    refusals: ["invalid_board"],
  },
  {
    method: "get",
    path: "/.well-known/apple-app-site-association",
    summary: "Lets shared links open the iOS app, once APPLE_TEAM_ID is set",
    open: true,
    gives: z.object({ applinks: z.looseObject({}) }),
    refusals: ["not_found"],
  },
  {
    method: "get",
    path: "/.well-known/assetlinks.json",
    summary: "Lets shared links open the Android app, once ANDROID_CERT_SHA256 is set",
    open: true,
    gives: z.array(z.looseObject({})),
    refusals: ["not_found"],
  },
];

/** An operation's own refusals, and those that follow from its shape. */
export function refusalsOf({ open, query, takes, path, refusals = [] }: Operation): ErrorCode[] {
  const all: ErrorCode[] = [...refusals, "unavailable"];
  if (!open) all.push("unauthorized");
  if (query) all.push("bad_request");
  if (takes) all.push("bad_request", "too_large", "unsupported_media");
  if (path.includes("{")) all.push("bad_request", "not_found");
  return [...new Set(all)];
}
