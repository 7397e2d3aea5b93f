import { block, blockedBy, inTurnOrder, SNAKE_ORDER, type Blocked } from "./placements";
import type { Placement, Players } from "./schema";
import type { Site } from "./spots";

/** A setup, part of the way through or played out. */
export interface Draft {
  /** By vertex id. */
  sites: readonly Site[];
  /** The seat of every turn. */
  order: readonly number[];
  /** The spot of each turn so far. */
  taken: readonly Site[];
  blocked: Blocked;
  /** The edge of each turn whose road is on the table. */
  built: readonly number[];
}

export function startDraft(
  sites: readonly Site[],
  placements: readonly Placement[],
  players: Players,
): Draft {
  const turns = inTurnOrder(placements);
  return {
    sites,
    order: SNAKE_ORDER[players],
    taken: turns.map(({ vertexId }) => sites[vertexId]),
    blocked: blockedBy(placements),
    built: turns.flatMap(({ edgeId }) => edgeId ?? []),
  };
}

export function afterTaking({ sites, order, taken, blocked, built }: Draft, site: Site): Draft {
  const next = { sites, order, taken: [...taken, site], blocked: blocked.slice(), built };
  block(next.blocked, site.vertexId);
  return next;
}

/** The same seat's other turn: the snake is a mirror. */
export function otherTurn({ order }: Draft, turn: number): number {
  return order.length - 1 - turn;
}
