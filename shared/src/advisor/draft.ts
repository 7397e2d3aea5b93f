import type { Layout } from "../board/schema";
import { block, blockedBy, inTurnOrder, SNAKE_ORDER, type Blocked } from "./placements";
import { aimRoad, type Road } from "./roads";
import type { Placement, Players } from "./schema";
import { MAX_VARIETY_BONUS, rankSites, surveySites, varietyBonus, type Site } from "./spots";

/** A setup, part of the way through. */
export interface Draft {
  ranked: readonly Site[];
  /** The seat of every turn. */
  order: readonly number[];
  /** The spot of each turn played so far. */
  taken: Site[];
  blocked: Blocked;
}

interface Move {
  site: Site;
  road: Road;
}

/** How the rest of the setup is expected to go for one seat. */
export interface Outlook {
  held: Site[];
  takenBefore: Site[];
  moves: Move[];
  /** The road for the seat's newest settlement, while it has none. */
  owedRoad: Road | null;
}

export function startDraft(layout: Layout, placements: readonly Placement[], players: Players): Draft {
  const sites = surveySites(layout);
  return {
    ranked: rankSites(sites),
    order: SNAKE_ORDER[players],
    taken: inTurnOrder(placements).map(({ vertexId }) => sites[vertexId]),
    blocked: blockedBy(placements),
  };
}

function fork({ ranked, order, taken, blocked }: Draft): Draft {
  return { ranked, order, taken: taken.slice(), blocked: blocked.slice() };
}

function take(draft: Draft, site: Site): void {
  draft.taken.push(site);
  block(draft.blocked, site.vertexId);
}

/** The best-scoring free spot, counting new resources on a second turn. Ties go to the better rank. */
function greedyChoice({ ranked, order, taken, blocked }: Draft): Site {
  // The snake is a mirror: a second turn's partner lies as far from the start as it does from the end.
  const first: Site | undefined = taken[order.length - 1 - taken.length];
  let best = ranked[0];
  let bestValue = -Infinity;
  for (const site of ranked) {
    if (blocked[site.vertexId]) continue;
    if (first === undefined) return site;
    if (site.score + MAX_VARIETY_BONUS <= bestValue) break;
    const value = site.score + varietyBonus(first.resourceBits, site);
    if (value > bestValue) {
      best = site;
      bestValue = value;
    }
  }
  return best;
}

function playUntil(draft: Draft, turn: number): Draft {
  while (draft.taken.length < turn) take(draft, greedyChoice(draft));
  return draft;
}

/** Tries every free spot for a seat's first turn, and plays on to its second with the best of them. */
function withBestOpening(draft: Draft, secondTurn: number): Draft {
  let best = draft;
  let bestValue = -Infinity;
  const topScore = greedyChoice(draft).score;
  for (const first of draft.ranked) {
    if (draft.blocked[first.vertexId]) continue;
    const ownValue = first.score + varietyBonus(0, first);
    if (ownValue + topScore + MAX_VARIETY_BONUS <= bestValue) continue;
    const trial = fork(draft);
    take(trial, first);
    const second = playUntil(trial, secondTurn + 1).taken[secondTurn];
    const value = ownValue + second.score + varietyBonus(first.resourceBits, second);
    if (value > bestValue) {
      best = trial;
      bestValue = value;
    }
  }
  return best;
}

/** Plays the setup out with `seat` at its best and every other seat greedy. */
export function outlookFor(draft: Draft, seat: number, roadIsOwed: boolean): Outlook {
  const { order, ranked } = draft;
  const played = draft.taken.length;
  const turns = [order.indexOf(seat), order.lastIndexOf(seat)];
  const coming = turns.filter((turn) => turn >= played);
  const nextTurn = coming[0] ?? played;
  const atNextTurn = playUntil(fork(draft), nextTurn);
  // On a second turn the greedy choice already is the best finished opening.
  const chosen = coming.length === 2 ? withBestOpening(atNextTurn, coming[1]) : atNextTurn;
  const { taken, blocked } = playUntil(chosen, order.length);
  const roadOf = (turn: number): Road => aimRoad(taken[turn].vertexId, ranked, blocked);
  return {
    held: turns.filter((turn) => turn < played).map((turn) => taken[turn]),
    takenBefore: taken.slice(played, nextTurn),
    moves: coming.map((turn) => ({ site: taken[turn], road: roadOf(turn) })),
    owedRoad: roadIsOwed && order[played - 1] === seat ? roadOf(played - 1) : null,
  };
}
