import type { IncomingMessage } from "node:http";
import type { RequestHandler } from "express";
import type { Owner } from "../repositories/owners";
import type { Context } from "../services/context";
import { createOwnerLookup, signedOut } from "../services/sessions";
import type { Settings } from "../settings";
import { createRateLimits, type RateLimits } from "./rateLimits";

declare module "express-serve-static-core" {
  interface Locals {
    /** Set by `requireOwner`. */
    owner: Owner;
  }
}

export interface Guards {
  limits: RateLimits;
  /** The holder of the request's token, if it has a valid one. */
  findCaller(request: IncomingMessage): Promise<Owner | undefined>;
  requireOwner: RequestHandler<Record<string, string>>;
}

export function bearerToken({ headers }: IncomingMessage): string {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? "")?.[1] ?? "";
}

export function createGuards(context: Context, { RATE_LIMIT_SCALE }: Settings): Guards {
  const findOwner = createOwnerLookup(context);

  async function findCaller(request: IncomingMessage): Promise<Owner | undefined> {
    const token = bearerToken(request);
    return token ? findOwner(token) : undefined;
  }

  return {
    limits: createRateLimits(context, RATE_LIMIT_SCALE),
    findCaller,
    async requireOwner(request, response, next) {
      const owner = await findCaller(request);
      if (!owner) throw signedOut();
      response.locals.owner = owner;
      next();
    },
  };
}
