import { and, eq, gt, lte, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { rateCounters } from "../db/schema";

const { hits, resetsAt } = rateCounters;

/** Counts a hit in the key's window, or opens a new window when the last has ended. */
export async function addHit(
  db: Db,
  key: string,
  now: Date,
  windowMs: number,
): Promise<{ totalHits: number; resetTime: Date }> {
  const ended = lte(resetsAt, now);
  const [counter] = await db
    .insert(rateCounters)
    .values({ key, hits: 1, resetsAt: new Date(now.getTime() + windowMs) })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        hits: sql`case when ${ended} then 1 else ${hits} + 1 end`,
        resetsAt: sql`case when ${ended} then excluded.resets_at else ${resetsAt} end`,
      },
    })
    .returning({ totalHits: hits, resetTime: resetsAt });
  return counter;
}

export async function removeHit(db: Db, key: string): Promise<void> {
  await db
    .update(rateCounters)
    .set({ hits: sql`${hits} - 1` })
    .where(and(eq(rateCounters.key, key), gt(hits, 0)));
}

export async function deleteCounter(db: Db, key: string): Promise<void> {
  await db.delete(rateCounters).where(eq(rateCounters.key, key));
}

export async function expireCounters(db: Db, now: Date): Promise<void> {
  await db.delete(rateCounters).where(lte(resetsAt, now));
}
