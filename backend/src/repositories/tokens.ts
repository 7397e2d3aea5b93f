import { eq, inArray } from "drizzle-orm";
import type { Db } from "../db/database";
import { owners, tokens } from "../db/schema";
import { OWNER_COLUMNS, type Owner } from "./owners";

export async function insertToken(db: Db, token: typeof tokens.$inferInsert): Promise<void> {
  await db.insert(tokens).values(token);
}

export async function findTokenOwners(db: Db, hashes: string[]): Promise<Map<string, Owner>> {
  const rows = await db
    .select({ hash: tokens.hash, owner: OWNER_COLUMNS })
    .from(tokens)
    .innerJoin(owners, eq(owners.id, tokens.ownerId))
    .where(inArray(tokens.hash, hashes));
  return new Map(rows.map(({ hash, owner }) => [hash, owner]));
}

export async function deleteToken(db: Db, hash: string): Promise<void> {
  await db.delete(tokens).where(eq(tokens.hash, hash));
}

export async function deleteTokensOf(db: Db, ownerId: string): Promise<void> {
  await db.delete(tokens).where(eq(tokens.ownerId, ownerId));
}
