import { and, eq, inArray, isNull, lte, notExists, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { codes, owners, scans, scanUsage, tokens } from "../db/schema";

export const OWNER_COLUMNS = {
  id: owners.id,
  email: owners.email,
  createdAt: owners.createdAt,
  adoptedBy: owners.adoptedBy,
  adoptions: owners.adoptions,
};

/** A guest has no email. */
export type Owner = Pick<typeof owners.$inferSelect, keyof typeof OWNER_COLUMNS>;

/** Gives nothing when the email or the device is taken. */
export async function insertOwner(db: Db, owner: typeof owners.$inferInsert): Promise<Owner | undefined> {
  return (await db.insert(owners).values(owner).onConflictDoNothing().returning(OWNER_COLUMNS))[0];
}

/** Finds the device's guest, and notes that it has come back. */
export async function visitGuest(db: Db, deviceHash: string, enteredAt: Date): Promise<Owner | undefined> {
  const onDevice = eq(owners.deviceHash, deviceHash);
  return (await db.update(owners).set({ enteredAt }).where(onDevice).returning(OWNER_COLUMNS))[0];
}

export async function findAccount(db: Db, email: string): Promise<typeof owners.$inferSelect | undefined> {
  return (await db.select().from(owners).where(eq(owners.email, email)))[0];
}

/** Holds the owner's row until the transaction ends. Gives nothing when the owner has been deleted. */
export async function lockOwner(tx: Db, id: string): Promise<Owner | undefined> {
  return (await tx.select(OWNER_COLUMNS).from(owners).where(eq(owners.id, id)).for("update"))[0];
}

export async function markSignedIn(db: Db, id: string, addressHash: string, enteredAt: Date): Promise<void> {
  await db.update(owners).set({ addressHash, enteredAt }).where(eq(owners.id, id));
}

export async function markAdopted(db: Db, id: string, adoptedBy: string): Promise<void> {
  const adoptions = sql`${owners.adoptions} + 1`;
  await db.update(owners).set({ adoptedBy, adoptions }).where(eq(owners.id, id));
}

export async function deleteOwner(db: Db, id: string): Promise<void> {
  await db.delete(owners).where(eq(owners.id, id));
}

/** Only guests that would lose nothing by starting afresh, and gain no trial. */
export async function expireGuests(db: Db, until: Date, atMost: number): Promise<void> {
  const away = and(isNull(owners.email), lte(owners.enteredAt, until));
  const traces = [
    ...[tokens, codes, scans].map((table) => db.select().from(table).where(eq(table.ownerId, owners.id))),
    db
      .select()
      .from(scanUsage)
      .where(eq(scanUsage.subject, sql`${owners.id}::text`)),
  ];
  const idle = db
    .select({ id: owners.id })
    .from(owners)
    .where(and(away, ...traces.map(notExists)))
    .limit(atMost);
  // Asked again of the row itself, which spares a guest that comes back during this statement.
  await db.delete(owners).where(and(away, inArray(owners.id, idle)));
}
