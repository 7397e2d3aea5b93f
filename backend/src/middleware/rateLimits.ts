import { ApiError } from "@island/shared";
import type { Request, RequestHandler } from "express";
import { ipKeyGenerator, rateLimit, type Store } from "express-rate-limit";
import { addHit, deleteCounter, removeHit } from "../repositories/rateCounters";
import type { Context } from "../services/context";

interface Rule {
  limit: number;
  minutes: number;
  /** What there were too many of. */
  what: string;
  /** Whose attempts count together. By default, an address's. */
  key?: (request: Request) => string;
  failuresOnly?: boolean;
}

/** One IPv6 customer has a whole subnet, which counts as one address. */
function addressOf(request: Request): string {
  return ipKeyGenerator(request.ip ?? "");
}

const SIGN_IN = { what: "sign-in attempts", minutes: 15 };

export const RATE_RULES = {
  guestSessions: { limit: 600, minutes: 60, what: "guest sessions" },
  newGuests: { limit: 30, minutes: 60, what: "new guests from this network" },
  signUps: { limit: 10, minutes: 60, what: "sign-ups from this network" },
  signIns: { ...SIGN_IN, limit: 60 },
  // The tight limit names the address too, so that one stranger cannot lock an account's holder out.
  wrongPasswords: {
    ...SIGN_IN,
    limit: 10,
    failuresOnly: true,
    key: (request) => `${request.body.email} ${addressOf(request)}`,
  },
  wrongPasswordsAnywhere: { ...SIGN_IN, limit: 50, failuresOnly: true, key: (request) => request.body.email },
  codeLookups: { limit: 300, minutes: 10, what: "code look-ups" },
  codeSaves: { limit: 120, minutes: 60, what: "saved codes" },
  scans: { limit: 60, minutes: 10, what: "scans" },
} satisfies Record<string, Rule>;

export type RateLimits = Record<keyof typeof RATE_RULES, RequestHandler<Record<string, string>>>;

/** Counts in the database, so that a limit holds across instances and restarts. */
function sharedStore({ db, now }: Context, windowMs: number): Store {
  return {
    increment: (key) => addHit(db, key, now(), windowMs),
    // This runs after the answer has gone. In an outage the attempt just stays counted.
    decrement: (key) => removeHit(db, key).catch(() => undefined),
    resetKey: (key) => deleteCounter(db, key),
  };
}

function limiter(context: Context, name: string, rule: Rule, scale: number): RequestHandler {
  const windowMs = rule.minutes * 60_000;
  return rateLimit({
    windowMs,
    limit: Math.ceil(rule.limit * scale),
    store: sharedStore(context, windowMs),
    keyGenerator: (request) => context.keyedHash(`${name} ${(rule.key ?? addressOf)(request)}`),
    skipSuccessfulRequests: rule.failuresOnly ?? false,
    legacyHeaders: false,
    standardHeaders: true,
    validate: false,
    handler(_request, response, next) {
      const minutes = Math.max(1, Math.ceil(Number(response.get("Retry-After")) / 60));
      const wait = minutes === 1 ? "a minute" : `${minutes} minutes`;
      next(new ApiError("rate_limited", `Too many ${rule.what}. Try again in ${wait}.`));
    },
  });
}

export function createRateLimits(context: Context, scale: number): RateLimits {
  const limiters = Object.entries(RATE_RULES).map(([name, rule]) => [
    name,
    limiter(context, name, rule, scale),
  ]);
  return Object.fromEntries(limiters);
}
