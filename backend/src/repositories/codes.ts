import { CODES_PER_PAGE, type Board, type CodesCursor } from "@island/shared";
import { and, desc, eq, inArray, sql, type SQL } from "drizzle-orm";
import type { Db } from "../db/database";
import { codes } from "../db/schema";

export type CodeRow = typeof codes.$inferSelect;

/** False when the code is taken. */
export async function insertCode(db: Db, row: CodeRow): Promise<boolean> {
  return (
    (await db.insert(codes).values(row).onConflictDoNothing().returning({ code: codes.code })).length > 0
  );
}

export async function findCodeBoards(db: Db, wanted: string[]): Promise<Map<string, Board>> {
  const rows = await db
    .select({ code: codes.code, board: codes.board })
    .from(codes)
    .where(inArray(codes.code, wanted));
  return new Map(rows.map(({ code, board }) => [code, board]));
}

async function newestPage(db: Db, ownerId: string, condition?: SQL): Promise<CodeRow[]> {
  return db
    .select()
    .from(codes)
    .where(and(eq(codes.ownerId, ownerId), condition))
    .orderBy(desc(codes.createdAt), desc(codes.code))
    .limit(CODES_PER_PAGE);
}

export function findCodesOf(db: Db, ownerId: string, before?: CodesCursor): Promise<CodeRow[]> {
  const older =
    before && sql`(${codes.createdAt}, ${codes.code}) < (${before.createdAt.toISOString()}, ${before.code})`;
  return newestPage(db, ownerId, older);
}

export function findCodesOfBoard(db: Db, ownerId: string, boardId: string): Promise<CodeRow[]> {
  return newestPage(db, ownerId, sql`${codes.board} ->> 'id' = ${boardId}`);
}

/** False when the owner has no such code. */
export async function deleteCode(db: Db, ownerId: string, code: string): Promise<boolean> {
  const own = and(eq(codes.ownerId, ownerId), eq(codes.code, code));
  return (await db.delete(codes).where(own).returning({ code: codes.code })).length > 0;
}

export async function deleteCodesOf(db: Db, ownerId: string): Promise<void> {
  await db.delete(codes).where(eq(codes.ownerId, ownerId));
}

export async function moveCodes(db: Db, from: string, to: string): Promise<void> {
  await db.update(codes).set({ ownerId: to }).where(eq(codes.ownerId, from));
}
