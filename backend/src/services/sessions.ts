import { ApiError, type Session } from "@island/shared";
import type { Db } from "../db/database";
import { lockOwner } from "../repositories/owners";
import {
  deleteToken,
  findCallers,
  insertToken,
  markTokensUsed,
  tokenExists,
  type Caller,
} from "../repositories/tokens";
import { batched } from "./batched";
import type { Context } from "./context";
import { hashSecret, newSecret } from "./secrets";

/** So that reading stays free of writes. */
const NOTE_USE_EVERY_MS = 24 * 3_600_000;

export function signedOut(): ApiError {
  return new ApiError("unauthorized", "Your session has ended. Sign in again.");
}

export async function openSession(db: Db, ownerId: string, now: Date): Promise<Session> {
  const token = newSecret();
  await insertToken(db, { hash: hashSecret(token), ownerId, createdAt: now, usedAt: now });
  return { token, ownerId };
}

export function endSession({ db }: Context, { tokenHash }: Caller): Promise<void> {
  return deleteToken(db, tokenHash);
}

/** Looking a token up keeps it from expiring. */
export function createCallerLookup({ db, now }: Context): (token: string) => Promise<Caller | undefined> {
  return batched(async (tokens) => {
    const hashes = tokens.map(hashSecret);
    const callers = await findCallers(db, [...new Set(hashes)]);
    const due = callers
      .filter(({ tokenUsedAt }) => now().getTime() - tokenUsedAt.getTime() > NOTE_USE_EVERY_MS)
      .map(({ tokenHash }) => tokenHash);
    if (due.length > 0) await markTokensUsed(db, due, now());
    const byHash = new Map(callers.map((caller) => [caller.tokenHash, caller]));
    return hashes.map((hash) => byHash.get(hash));
  });
}

/**
 * A transaction for storing what a request made, however long ago it began. It is refused if the caller has since
 * signed out or been deleted. `ownerId` is the caller's, or that of the account which has adopted it meanwhile.
 * That owner has no other such transaction. Here as everywhere, a guest is locked before an account.
 */
export function asCaller<T>(
  { transaction }: Context,
  caller: Caller,
  work: (tx: Db, ownerId: string) => Promise<T>,
): Promise<T> {
  return transaction(async (tx) => {
    let owner = await lockOwner(tx, caller.id);
    if (owner?.adoptedBy && owner.adoptions > caller.adoptions) owner = await lockOwner(tx, owner.adoptedBy);
    if (!owner || !(await tokenExists(tx, caller.tokenHash))) throw signedOut();
    return work(tx, owner.id);
  });
}
