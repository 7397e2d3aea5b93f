import { eq, inArray, lte } from "drizzle-orm";
import type { Db } from "../db/database";
import { owners, tokens } from "../db/schema";
import { OWNER_COLUMNS, type Owner } from "./owners";

/** A token's owner, as it was when the request began. */
export interface Caller extends Owner {
  tokenHash: string;
  tokenUsedAt: Date;
}

export async function insertToken(db: Db, token: typeof tokens.$inferSelect): Promise<void> {
  await db.insert(tokens).values(token);
}

export async function findCallers(db: Db, hashes: string[]): Promise<Caller[]> {
  return db
    .select({ ...OWNER_COLUMNS, tokenHash: tokens.hash, tokenUsedAt: tokens.usedAt })
    .from(tokens)
    .innerJoin(owners, eq(owners.id, tokens.ownerId))
    .where(inArray(tokens.hash, hashes));
}

export async function tokenExists(db: Db, hash: string): Promise<boolean> {
  return (await db.$count(tokens, eq(tokens.hash, hash))) > 0;
}

export async function markTokensUsed(db: Db, hashes: string[], usedAt: Date): Promise<void> {
  await db.update(tokens).set({ usedAt }).where(inArray(tokens.hash, hashes));
}

export async function deleteToken(db: Db, hash: string): Promise<void> {
  await db.delete(tokens).where(eq(tokens.hash, hash));
}

export async function deleteTokensOf(db: Db, ownerId: string): Promise<void> {
  await db.delete(tokens).where(eq(tokens.ownerId, ownerId));
}

export async function expireTokens(db: Db, until: Date, atMost: number): Promise<void> {
  const unused = db.select({ hash: tokens.hash }).from(tokens).where(lte(tokens.usedAt, until)).limit(atMost);
  await db.delete(tokens).where(inArray(tokens.hash, unused));
}
