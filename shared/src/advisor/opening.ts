import { VERTICES } from "../board/geometry";
import { otherTurn, type Draft } from "./draft";
import type { Site } from "./spots";
import { economy, settlementsValue, type Terms } from "./value";

/** A seat's two settlements. A forecast meets each many times, so its figures are worked out once. */
export interface Opening {
  weights: Terms;
  first: Site;
  second: Site;
  /** Before its roads. */
  value: number;
  /** Filled by `gainFrom`. */
  growth: { present: number; gains: number[] } | null;
}

/** The openings of one board. */
export type Openings = (first: Site, second: Site) => Opening;

const NO_GAINS_YET = VERTICES.map(() => NaN);

export function openingsBy(weights: Terms): Openings {
  const known = Array<Opening[]>(VERTICES.length);
  return (first, second) => {
    const withFirst = (known[first.vertexId] ??= Array<Opening>(VERTICES.length));
    return (withFirst[second.vertexId] ??= {
      weights,
      first,
      second,
      value: settlementsValue(weights, first, second),
      growth: null,
    });
  };
}

/** The opening that a turn of a finished draft belongs to. */
export function openingAt(openings: Openings, ending: Draft, turn: number): Opening {
  const other = otherTurn(ending, turn);
  return openings(ending.taken[Math.min(turn, other)], ending.taken[Math.max(turn, other)]);
}

/** What a third settlement on `target` would add to an opening's economy. */
export function gainFrom(opening: Opening, target: Site): number {
  const { weights, first, second } = opening;
  const { present, gains } = (opening.growth ??= {
    present: economy(weights, [first, second]),
    gains: NO_GAINS_YET.slice(),
  });
  if (Number.isNaN(gains[target.vertexId])) {
    gains[target.vertexId] = economy(weights, [first, second, target]) - present;
  }
  return gains[target.vertexId];
}
