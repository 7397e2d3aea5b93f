import { ApiError } from "@island/shared";
import type { Db } from "../db/database";
import { addHits } from "../repositories/rateCounters";
import { batched } from "./batched";
import type { Context } from "./context";

const WRONG_PASSWORDS = "wrong passwords for this email";

/** The limits by address are sized for a club of 100 phones on one wifi. */
export const RATE_RULES = {
  guestSessions: { limit: 3000, minutes: 60, what: "guest sessions from this network" },
  newGuests: { limit: 300, minutes: 60, what: "new guests from this network" },
  signUpAttempts: { limit: 600, minutes: 15, what: "sign-up attempts from this network" },
  signUps: { limit: 120, minutes: 60, what: "sign-ups from this network" },
  signIns: { limit: 600, minutes: 15, what: "sign-in attempts from this network" },
  codeLookups: { limit: 6000, minutes: 10, what: "codes opened from this network" },
  codeSaves: { limit: 1200, minutes: 60, what: "codes saved from this network" },
  scans: { limit: 1200, minutes: 10, what: "scans from this network" },
  // passwordGuesses.ts says how these four work together.
  guessesBySource: { limit: 10, minutes: 15, what: WRONG_PASSWORDS },
  guessesByStrangers: { limit: 50, minutes: 60, what: WRONG_PASSWORDS },
  spareGuessesBySource: { limit: 3, minutes: 60, what: WRONG_PASSWORDS },
  spareGuesses: { limit: 150, minutes: 60, what: WRONG_PASSWORDS },
};

export type RateRule = keyof typeof RATE_RULES;

interface Attempt {
  rule: RateRule;
  /** Whose attempts count together. */
  by: string;
  /** Meets the limit without using any of it up. */
  free?: boolean;
}

export class Throttled extends ApiError {
  constructor(
    what: string,
    readonly waitSeconds: number,
  ) {
    const minutes = Math.ceil(waitSeconds / 60);
    super(
      "rate_limited",
      `Too many ${what}. Try again in ${minutes > 1 ? `${minutes} minutes` : "a minute"}.`,
    );
  }
}

/** Gives each attempt's refusal, if it has one. Counts are in the database, to hold across instances and restarts. */
export async function countAttempts(
  context: Context,
  db: Db,
  attempts: readonly Attempt[],
): Promise<(Throttled | undefined)[]> {
  const now = context.now();
  const hits = attempts.map(({ rule, by, free }) => ({
    key: context.keyedHash(`${rule} ${by}`),
    hits: free ? 0 : 1,
    resetsAt: new Date(now.getTime() + RATE_RULES[rule].minutes * 60_000),
  }));
  return (await addHits(db, hits, now)).map(({ hitsBefore, resetsAt }, index) => {
    const { limit, what } = RATE_RULES[attempts[index].rule];
    if (hitsBefore >= limit * context.rateLimitScale)
      return new Throttled(what, Math.ceil((resetsAt.getTime() - now.getTime()) / 1000));
  });
}

/** The attempts count only if the transaction is committed, which a refusal prevents. */
export async function admitWithin(context: Context, tx: Db, ...attempts: Attempt[]): Promise<void> {
  const refusal = (await countAttempts(context, tx, attempts)).find(Boolean);
  if (refusal) throw refusal;
}

/** The function counts one attempt, and rejects with its refusal. */
export function createThrottle(context: Context): (attempt: Attempt) => Promise<unknown> {
  return batched((attempts) => countAttempts(context, context.db, attempts));
}
