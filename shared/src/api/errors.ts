import { z } from "zod";

/** Every error that the API answers with, and its HTTP status. */
export const ERROR_STATUS = {
  bad_request: 400,
  damaged_image: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  quota_exhausted: 403,
  not_found: 404,
  email_taken: 409,
  too_large: 413,
  unsupported_media: 415,
  invalid_board: 422,
  invalid_placements: 422,
  invalid_handles: 422,
  rate_limited: 429,
  internal: 500,
  recogniser_busy: 503,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
    details: z.array(z.string()).optional(),
  }),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A refusal, as the server throws it and as the app receives it. Its message is fit to show to a player. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: string[],
  ) {
    super(message);
  }
}
