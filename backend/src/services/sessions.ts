import { setImmediate } from "node:timers/promises";
import { ApiError, type Session } from "@island/shared";
import type { Db } from "../db/database";
import { lockOwner, type Owner } from "../repositories/owners";
import { deleteToken, findTokenOwners, insertToken } from "../repositories/tokens";
import type { Context } from "./context";
import { hashSecret, newSecret } from "./secrets";

export type OwnerLookup = (token: string) => Promise<Owner | undefined>;

export function signedOut(): ApiError {
  return new ApiError("unauthorized", "Your session has ended. Sign in again.");
}

export async function openSession(db: Db, ownerId: string, now: Date): Promise<Session> {
  const token = newSecret();
  await insertToken(db, { hash: hashSecret(token), ownerId, createdAt: now });
  return { token, ownerId };
}

export function endSession({ db }: Context, token: string): Promise<void> {
  return deleteToken(db, hashSecret(token));
}

/**
 * Requests that arrive in one turn of the event loop share one query. Unlike a cache, this lets a sign-out take
 * effect on every instance at once.
 */
export function createOwnerLookup({ db }: Context): OwnerLookup {
  const waiting = new Set<string>();
  let found: Promise<Map<string, Owner>>;

  async function findWaiting(): Promise<Map<string, Owner>> {
    await setImmediate();
    const hashes = [...waiting];
    waiting.clear();
    return findTokenOwners(db, hashes);
  }

  return async (token) => {
    const hash = hashSecret(token);
    if (waiting.size === 0) found = findWaiting();
    waiting.add(hash);
    return (await found).get(hash);
  };
}

/** A transaction during which the owner cannot be deleted, and has no other such transaction. */
export function asOwner<T>(context: Context, ownerId: string, work: (tx: Db) => Promise<T>): Promise<T> {
  return context.transaction(async (tx) => {
    if (!(await lockOwner(tx, ownerId))) throw signedOut();
    return work(tx);
  });
}
