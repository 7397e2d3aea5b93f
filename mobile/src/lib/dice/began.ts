import type { Roll } from "@island/shared";

const HOUR_MS = 3_600_000;
/** No game lasts this long, though one may run past midnight. */
const LONGEST_GAME_MS = 8 * HOUR_MS;

export interface Beginning {
  text: string;
  /** The chart holds rolls of an earlier game. */
  stale: boolean;
}

function calendarDaysBetween(from: Date, to: Date): number {
  const midnight = (date: Date): number => new Date(date).setHours(0, 0, 0, 0);
  return Math.round((midnight(to) - midnight(from)) / (24 * HOUR_MS));
}

/** When the chart's rolls began. The first roll tells: `startedAt` is the last Reset, perhaps a week before it. */
export function beginningOf(rolls: readonly Roll[], now: Date): Beginning | null {
  if (rolls.length === 0) return null;
  const first = new Date(rolls[0].at);
  const days = calendarDaysBetween(first, now);
  const time = first.toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" });
  const when = days > 1 ? `${days} days ago` : `${days === 1 ? "yesterday" : "today"} at ${time}`;
  const stale = now.getTime() - first.getTime() > LONGEST_GAME_MS;
  return { text: stale ? `Began ${when}. Reset for a new game.` : `Began ${when}`, stale };
}
