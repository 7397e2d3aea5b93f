// Real rivals stray from the forecast, so a settlement is chosen against these odds instead.
import { VERTICES } from "../board/geometry";
import { otherTurn, type Draft } from "./draft";
import { newResourceCount, type Site } from "./spots";

/** By vertex id: the chance that a spot is still free. */
export type Chances = readonly number[];

/** The chances once rivals have also played the turns from `from` to just before `until`. */
export type RivalTurns = (draft: Draft, from: number, until: number, before?: Chances) => Chances;

/** What a pip and a new resource add to the logarithm of a spot's odds of being picked. Chosen, not fitted. */
const TASTES = {
  first: { pip: 0.8, resource: 1.2 },
  second: { pip: 0.6, resource: 1.8 },
  secondAfterUnknownFirst: { pip: 0.5, resource: 0.75 },
};

const UNKNOWN = Array.from(VERTICES, () => NaN);
/** Three for each vertex, in a row. A missing one is an id past the last, which is never picked. */
const NEIGHBOURS = Uint8Array.from(
  VERTICES.flatMap(({ neighbours }) => [...neighbours, VERTICES.length].slice(0, 3)),
);
const pickedIfFree = new Float64Array(VERTICES.length);
const picked = new Float64Array(VERTICES.length + 1);

/** A spot is lost when a rival's pick falls on it or on a neighbour. This is the advisor's hottest loop. */
function lowerByOnePick(chances: number[], odds: readonly number[]): void {
  const count = odds.length;
  let allOdds = 0;
  for (let id = 0; id < count; id++) allOdds += chances[id] * odds[id];
  let picks = 0;
  for (let id = 0; id < count; id++) {
    pickedIfFree[id] = odds[id] / (allOdds + (1 - chances[id]) * odds[id]);
    picked[id] = chances[id] * pickedIfFree[id];
    picks += picked[id];
  }
  for (let id = 0, at = 0; id < count; id++, at += 3) {
    const risk =
      pickedIfFree[id] + picked[NEIGHBOURS[at]] + picked[NEIGHBOURS[at + 1]] + picked[NEIGHBOURS[at + 2]];
    chances[id] *= risk < picks ? 1 - risk / picks : 0;
  }
}

function oddsBy({ pip, resource }: typeof TASTES.first, sites: readonly Site[], heldBits = 0): number[] {
  const odds = UNKNOWN.slice();
  for (const site of sites) {
    odds[site.vertexId] = Math.exp(pip * site.pips + resource * newResourceCount(heldBits, site));
  }
  return odds;
}

export function rivalsOn(sites: readonly Site[]): RivalTurns {
  const firstOdds = oddsBy(TASTES.first, sites);
  const unknownOdds = oddsBy(TASTES.secondAfterUnknownFirst, sites);
  const oddsByHeldBits: number[][] = [];

  function oddsOn(draft: Draft, turn: number): number[] {
    const other = otherTurn(draft, turn);
    if (other > turn) return firstOdds;
    if (other >= draft.taken.length) return unknownOdds;
    const { resourceBits } = draft.taken[other];
    return (oddsByHeldBits[resourceBits] ??= oddsBy(TASTES.second, sites, resourceBits));
  }

  return (draft, from, until, before) => {
    const chances = (before ?? UNKNOWN).slice();
    if (!before) for (let id = 0; id < chances.length; id++) chances[id] = 1 - draft.blocked[id];
    for (let turn = from; turn < until; turn++) lowerByOnePick(chances, oddsOn(draft, turn));
    return chances;
  };
}
