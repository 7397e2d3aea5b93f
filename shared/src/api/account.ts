import { z } from "zod";
import { knownEmailSchema, newEmailSchema } from "./email";

export const SCAN_ALLOWANCE = { guest: 1, account: 5 };
export const MIN_PASSWORD_LENGTH = 8;

const passwordSchema = z.string("Enter your password.").max(256, "Use a password of at most 256 characters.");

export const signInSchema = z.object({
  email: knownEmailSchema,
  password: passwordSchema.min(1, "Enter your password."),
});

export const signUpSchema = z.object({
  email: newEmailSchema,
  password: passwordSchema.min(
    MIN_PASSWORD_LENGTH,
    `Use a password of at least ${MIN_PASSWORD_LENGTH} characters.`,
  ),
});

export const guestRequestSchema = z.object({ deviceId: z.string().max(200).nullish() });
export const sessionSchema = z.object({ token: z.string(), ownerId: z.string() });
export const guestSessionSchema = sessionSchema.extend({ deviceId: z.string() });

export const quotaSchema = z.object({
  userId: z.string(),
  isGuest: z.boolean(),
  used: z.int(),
  limit: z.int(),
  periodStart: z.iso.date(),
  remaining: z.int(),
  resetsAt: z.iso.datetime().nullable(),
});

export type Credentials = z.infer<typeof signInSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type GuestSession = z.infer<typeof guestSessionSchema>;
export type Quota = z.infer<typeof quotaSchema>;

/** The UTC calendar month that holds `now`, in the quota's own fields. */
export function allowanceMonth(now: Date): { periodStart: string; resetsAt: string } {
  const monthStart = (ahead: number): string =>
    new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + ahead)).toISOString();
  return { periodStart: monthStart(0).slice(0, 10), resetsAt: monthStart(1) };
}
