// Real rivals stray from the forecast, so a settlement is chosen against these odds instead.
import { VERTICES } from "../board/geometry";
import { otherTurn, type Draft } from "./draft";
import { newResourceCount, type Site } from "./spots";

/** By vertex id: the chance that a spot is still free. */
export type Chances = readonly number[];

/** The chances once rivals have also played the turns from `from` to just before `until`. */
export type RivalTurns = (draft: Draft, chances: Chances, from: number, until: number) => Chances;

/** What a pip and a new resource add to the logarithm of a spot's odds of being picked. */
const TASTES = {
  first: { pip: 0.8, resource: 1.2 },
  second: { pip: 0.6, resource: 1.8 },
  secondAfterUnknownFirst: { pip: 0.5, resource: 0.75 },
};

export function freeNow({ sites, blocked }: Draft): Chances {
  return sites.map(({ vertexId }) => 1 - blocked[vertexId]);
}

function afterPick(chances: Chances, odds: readonly number[]): Chances {
  const total = chances.reduce((sum, chance, id) => sum + chance * odds[id], 0);
  const pickedIfFree = odds.map((own, id) => own / (total + (1 - chances[id]) * own));
  const picks = chances.reduce((sum, chance, id) => sum + chance * pickedIfFree[id], 0);
  return VERTICES.map(({ neighbours }, id) => {
    let risk = pickedIfFree[id];
    for (const neighbour of neighbours) risk += chances[neighbour] * pickedIfFree[neighbour];
    return chances[id] * Math.max(0, 1 - risk / picks);
  });
}

export function rivalsOn(sites: readonly Site[]): RivalTurns {
  const oddsFor = ({ pip, resource }: typeof TASTES.first, heldBits = 0): number[] =>
    sites.map((site) => Math.exp(pip * site.pips + resource * newResourceCount(heldBits, site)));
  const firstOdds = oddsFor(TASTES.first);
  const unknownOdds = oddsFor(TASTES.secondAfterUnknownFirst);
  const oddsByHeldBits: number[][] = [];

  function oddsOn(draft: Draft, turn: number): number[] {
    const other = otherTurn(draft, turn);
    if (other > turn) return firstOdds;
    if (other >= draft.taken.length) return unknownOdds;
    const { resourceBits } = draft.taken[other];
    return (oddsByHeldBits[resourceBits] ??= oddsFor(TASTES.second, resourceBits));
  }

  return (draft, chances, from, until) => {
    for (let turn = from; turn < until; turn++) chances = afterPick(chances, oddsOn(draft, turn));
    return chances;
  };
}
