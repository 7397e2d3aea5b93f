import { eq } from "drizzle-orm";
import type { Db } from "../db/database";
import { owners } from "../db/schema";

export const OWNER_COLUMNS = { id: owners.id, email: owners.email, createdAt: owners.createdAt };

/** A guest has no email. */
export type Owner = Pick<typeof owners.$inferSelect, keyof typeof OWNER_COLUMNS>;

/** Gives nothing when the email or the device is taken. */
export async function insertOwner(db: Db, owner: typeof owners.$inferInsert): Promise<Owner | undefined> {
  return (await db.insert(owners).values(owner).onConflictDoNothing().returning(OWNER_COLUMNS))[0];
}

export async function findGuest(db: Db, deviceHash: string): Promise<Owner | undefined> {
  return (await db.select(OWNER_COLUMNS).from(owners).where(eq(owners.deviceHash, deviceHash)))[0];
}

export async function findAccount(db: Db, email: string): Promise<typeof owners.$inferSelect | undefined> {
  return (await db.select().from(owners).where(eq(owners.email, email)))[0];
}

/** Holds the owner's row until the transaction ends. False when the owner has been deleted. */
export async function lockOwner(tx: Db, id: string): Promise<boolean> {
  return (await tx.select({ id: owners.id }).from(owners).where(eq(owners.id, id)).for("update")).length > 0;
}

export async function deleteOwner(db: Db, id: string): Promise<void> {
  await db.delete(owners).where(eq(owners.id, id));
}
