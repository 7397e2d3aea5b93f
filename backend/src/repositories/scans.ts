import { and, eq, getTableColumns, gt, inArray, isNotNull, lte, sql, type SQL } from "drizzle-orm";
import type { Db } from "../db/database";
import { scans } from "../db/schema";

const { photo, ...columns } = getTableColumns(scans);
const SCAN_COLUMNS = { ...columns, hasPhoto: sql<boolean>`${photo} is not null` };

export type ScanRow = Omit<typeof scans.$inferSelect, "photo"> & { hasPhoto: boolean };

function ownScan(ownerId: string, id: string): SQL | undefined {
  return and(eq(scans.ownerId, ownerId), eq(scans.id, id));
}

export async function insertScan(db: Db, scan: typeof scans.$inferInsert): Promise<ScanRow> {
  return (await db.insert(scans).values(scan).returning(SCAN_COLUMNS))[0];
}

export async function findScan(db: Db, ownerId: string, id: string): Promise<ScanRow | undefined> {
  return (await db.select(SCAN_COLUMNS).from(scans).where(ownScan(ownerId, id)))[0];
}

export async function findScanByKey(db: Db, ownerId: string, key: string): Promise<ScanRow | undefined> {
  const keyed = and(eq(scans.ownerId, ownerId), eq(scans.idempotencyKey, key));
  return (await db.select(SCAN_COLUMNS).from(scans).where(keyed))[0];
}

export async function findPhoto(
  db: Db,
  ownerId: string,
  id: string,
  since: Date,
): Promise<Uint8Array | null> {
  const fresh = and(ownScan(ownerId, id), gt(scans.createdAt, since));
  return (await db.select({ photo }).from(scans).where(fresh))[0]?.photo ?? null;
}

export async function markConfirmed(db: Db, ownerId: string, id: string): Promise<void> {
  const inReview = and(ownScan(ownerId, id), eq(scans.status, "review"));
  await db.update(scans).set({ status: "confirmed", photo: null }).where(inReview);
}

export async function deleteScansOf(db: Db, ownerId: string): Promise<void> {
  await db.delete(scans).where(eq(scans.ownerId, ownerId));
}

/** A key that both owners have used stays with the new owner's own scan. */
export async function moveScans(tx: Db, from: string, to: string): Promise<void> {
  const takenKeys = tx.select({ key: scans.idempotencyKey }).from(scans).where(eq(scans.ownerId, to));
  await tx
    .update(scans)
    .set({ idempotencyKey: null })
    .where(and(eq(scans.ownerId, from), inArray(scans.idempotencyKey, takenKeys)));
  await tx.update(scans).set({ ownerId: to }).where(eq(scans.ownerId, from));
}

export async function expireScans(db: Db, until: Date): Promise<void> {
  const old = lte(scans.createdAt, until);
  await db
    .update(scans)
    .set({ photo: null })
    .where(and(old, isNotNull(photo)));
  await db.delete(scans).where(and(old, eq(scans.status, "failed")));
}
