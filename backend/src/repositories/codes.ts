import type { Board } from "@island/shared";
import { and, desc, eq } from "drizzle-orm";
import type { Db } from "../db/database";
import { codes } from "../db/schema";

export type CodeRow = typeof codes.$inferSelect;

/** False when the code is taken. */
export async function insertCode(db: Db, row: CodeRow): Promise<boolean> {
  return (
    (await db.insert(codes).values(row).onConflictDoNothing().returning({ code: codes.code })).length > 0
  );
}

export async function findCodeBoard(db: Db, code: string): Promise<Board | undefined> {
  return (await db.select({ board: codes.board }).from(codes).where(eq(codes.code, code)))[0]?.board;
}

export async function findCodesOf(db: Db, ownerId: string): Promise<CodeRow[]> {
  return db.select().from(codes).where(eq(codes.ownerId, ownerId)).orderBy(desc(codes.createdAt));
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
