import type { Request, RequestHandler } from "express";
import { ipKeyGenerator } from "express-rate-limit";
import type { Caller } from "../repositories/tokens";
import type { Visitor } from "../services/accounts";
import type { Context } from "../services/context";
import { createThrottle, type RateRule } from "../services/rateLimits";
import { createCallerLookup, signedOut } from "../services/sessions";

declare module "express-serve-static-core" {
  interface Locals {
    /** Set by `requireCaller`. */
    caller: Caller;
  }
}

type Guard = RequestHandler<Record<string, string>>;
type Sender = Pick<Request, "ip" | "headers">;

export interface Guards {
  /** Counts the request against its address. */
  limit(rule: RateRule): Guard;
  requireCaller: Guard;
  visitorOf(request: Sender): Promise<Visitor>;
}

/** One IPv6 customer has a whole subnet, which counts as one address. */
function addressOf({ ip = "" }: Sender): string {
  return ipKeyGenerator(ip);
}

export function createGuards(context: Context): Guards {
  const lookUpCaller = createCallerLookup(context);
  const throttle = createThrottle(context);

  async function findCaller({ headers }: Sender): Promise<Caller | undefined> {
    const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? "")?.[1];
    return token ? lookUpCaller(token) : undefined;
  }

  return {
    limit: (rule) => async (request, _response, next) => {
      await throttle({ rule, by: addressOf(request) });
      next();
    },
    async requireCaller(request, response, next) {
      const caller = await findCaller(request);
      if (!caller) throw signedOut();
      response.locals.caller = caller;
      next();
    },
    async visitorOf(request) {
      const caller = await findCaller(request);
      return { address: addressOf(request), guest: caller?.email === null ? caller : undefined };
    },
  };
}
