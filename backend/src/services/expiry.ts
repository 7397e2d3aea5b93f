import type { Logger } from "pino";
import { expireGuests } from "../repositories/owners";
import { expireCounters } from "../repositories/rateCounters";
import { expireScans } from "../repositories/scans";
import { expireTokens } from "../repositories/tokens";
import { expireUsage } from "../repositories/usage";
import type { Context } from "./context";

const DAY_MS = 24 * 3_600_000;
const PHOTO_LIFETIME_MS = DAY_MS;
/** How long a token, or a guest with nothing, lasts unused. */
const IDLE_LIFETIME_MS = 180 * DAY_MS;
const SWEEP_EVERY_MS = 5 * 60_000;
/** A backlog that was deleted in one statement would time out on every sweep. */
const ROWS_PER_SWEEP = 5000;

/** A photo stored at or before this moment has expired. */
export function photoCutoff(now: Date): Date {
  return new Date(now.getTime() - PHOTO_LIFETIME_MS);
}

export async function deleteExpired({ db, now, vacuum }: Context): Promise<void> {
  await expireScans(db, photoCutoff(now()));
  await expireUsage(db, now());
  await expireCounters(db, now());
  const idleSince = new Date(now().getTime() - IDLE_LIFETIME_MS);
  await expireTokens(db, idleSince, ROWS_PER_SWEEP);
  await expireGuests(db, idleSince, ROWS_PER_SWEEP);
  await vacuum?.();
}

/** Sweeps now and then regularly, until the returned function is called. Any number of instances may do so. */
export async function startExpiry(context: Context, log: Logger): Promise<() => void> {
  const sweep = (): Promise<void> =>
    deleteExpired(context).catch((error) => log.warn({ error }, "Could not delete expired data"));
  await sweep();
  const timer = setInterval(sweep, SWEEP_EVERY_MS);
  return () => clearInterval(timer);
}
