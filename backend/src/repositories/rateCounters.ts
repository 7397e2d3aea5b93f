import { lte, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { rateCounters } from "../db/schema";

type Counter = typeof rateCounters.$inferSelect;

/** Sorted, so that statements which share keys lock them in one order. */
function sumByKey(entries: Counter[]): Counter[] {
  const sums = new Map<string, Counter>();
  for (const entry of entries)
    sums.set(entry.key, { ...entry, hits: entry.hits + (sums.get(entry.key)?.hits ?? 0) });
  return [...sums.values()].sort((a, b) => (a.key < b.key ? -1 : 1));
}

/** Adds each entry in turn to its key's window. Where that has ended, the entry opens a new one. */
export async function addHits(
  db: Db,
  entries: Counter[],
  now: Date,
): Promise<{ hitsBefore: number; resetsAt: Date }[]> {
  const ended = lte(rateCounters.resetsAt, now);
  const totals = await db
    .insert(rateCounters)
    .values(sumByKey(entries))
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        hits: sql`excluded.hits + case when ${ended} then 0 else ${rateCounters.hits} end`,
        resetsAt: sql`case when ${ended} then excluded.resets_at else ${rateCounters.resetsAt} end`,
      },
    })
    .returning();
  const counters = Object.fromEntries(totals.map((counter) => [counter.key, counter]));
  return entries
    .toReversed()
    .map(({ key, hits }) => ({ hitsBefore: (counters[key].hits -= hits), resetsAt: counters[key].resetsAt }))
    .reverse();
}

export async function expireCounters(db: Db, now: Date): Promise<void> {
  await db.delete(rateCounters).where(lte(rateCounters.resetsAt, now));
}
