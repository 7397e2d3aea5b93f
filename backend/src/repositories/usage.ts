import { and, eq, lt, lte, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { scanUsage } from "../db/schema";

export type Meter = Omit<typeof scanUsage.$inferSelect, "used">;

export async function findUsage(db: Db, { subject, periodStart }: Meter): Promise<number> {
  const period = and(eq(scanUsage.subject, subject), eq(scanUsage.periodStart, periodStart));
  return (await db.select({ used: scanUsage.used }).from(scanUsage).where(period))[0]?.used ?? 0;
}

/** Checks and counts in one statement, so that racing scans cannot pass the limit. False at the limit. */
export async function addUsage(db: Db, meter: Meter, limit: number): Promise<boolean> {
  const counted = await db
    .insert(scanUsage)
    .values({ ...meter, used: 1 })
    .onConflictDoUpdate({
      target: [scanUsage.subject, scanUsage.periodStart],
      set: { used: sql`${scanUsage.used} + 1` },
      setWhere: lt(scanUsage.used, limit),
    })
    .returning({ used: scanUsage.used });
  return counted.length > 0;
}

export async function expireUsage(db: Db, now: Date): Promise<void> {
  await db.delete(scanUsage).where(lte(scanUsage.expiresAt, now));
}
