import { COAST } from "./geometry";
import type { HarborType } from "./pieces";
import type { Harbor } from "./schema";

/** The coast position of each fixed slot. */
export const SLOT_COASTS: readonly number[] = [0, 3, 7, 10, 13, 17, 20, 23, 27];

export function coastOf(harbor: Harbor): number {
  return harbor.coast ?? SLOT_COASTS[harbor.slot];
}

/** Whether two coast positions are the same or share a vertex. */
export function coastsTouch(a: number, b: number): boolean {
  const gap = Math.abs(a - b);
  return gap <= 1 || gap === COAST.length - 1;
}

/** Harbors at their own places, each with its clockwise rank as its slot. */
export function rankedHarbors(places: readonly { coast: number; type: HarborType }[]): Harbor[] {
  return [...places]
    .sort((a, b) => a.coast - b.coast)
    .map(({ coast, type }, slot) => ({ slot, type, coast }));
}

export function harborName(type: HarborType): string {
  return type === "generic3" ? "3:1" : `2:1 ${type}`;
}

/** As a player says it in a sentence: "ore harbor" or "3:1 harbor". */
export function harborNoun(type: HarborType): string {
  return `${type === "generic3" ? harborName(type) : type} harbor`;
}
