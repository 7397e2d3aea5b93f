import {
  blockedBy,
  distance,
  EDGES,
  nearestIndex,
  SNAKE_ORDER,
  VERTICES,
  type Placement,
  type Players,
  type Point,
} from "@island/shared";

export type Turn =
  | { step: "settlement"; seat: number; order: number }
  | { step: "road"; seat: number; order: number; vertexId: number }
  | { step: "complete" };

/** The placements after an action, or why it is not allowed. */
export type Outcome = { placements: Placement[] } | { refusal: string };

// In tile radii, so that they hold at any zoom.
/** This near to a corner, the tap meant that corner and no other. */
const DEAD_ON = 0.4;
/** From a tile's middle to its corners, and a little more. */
const SETTLEMENT_REACH = 1.05;
/** Short of the middles of the next edges, which lie 0.87 away. */
const ROAD_REACH = 0.75;
/** A second tap on the settlement itself shows no direction. */
const NO_DIRECTION = 0.15;

const COMPLETE = { refusal: "Setup is complete. Undo to change a placement." };

export function currentTurn(placements: readonly Placement[], players: Players): Turn {
  const last = placements.at(-1);
  if (last?.edgeId === null)
    return { step: "road", seat: last.seat, order: last.order, vertexId: last.vertexId };
  const seat = SNAKE_ORDER[players].at(placements.length);
  return seat === undefined
    ? { step: "complete" }
    : { step: "settlement", seat, order: placements.length + 1 };
}

export function freeVertices(placements: readonly Placement[]): number[] {
  const blocked = blockedBy(placements);
  return VERTICES.flatMap((_, vertexId) => (blocked[vertexId] ? [] : [vertexId]));
}

export function placeSettlement(
  placements: readonly Placement[],
  players: Players,
  vertexId: number,
): Outcome {
  const turn = currentTurn(placements, players);
  if (turn.step === "complete") return COMPLETE;
  if (turn.step === "road") return { refusal: `Seat ${turn.seat} places its road first.` };
  const owner = placements.find((placed) => placed.vertexId === vertexId);
  if (owner) return { refusal: `Seat ${owner.seat} has already settled there.` };
  const neighbour = placements.find((placed) => VERTICES[vertexId].neighbours.includes(placed.vertexId));
  if (neighbour)
    return { refusal: `Too close to seat ${neighbour.seat}. Leave one corner between settlements.` };
  return { placements: [...placements, { order: turn.order, seat: turn.seat, vertexId, edgeId: null }] };
}

const DETACHED_ROAD = { refusal: "A road must touch the settlement just placed." };

export function placeRoad(placements: readonly Placement[], edgeId: number): Outcome {
  const last = placements.at(-1);
  if (last?.edgeId !== null || !VERTICES[last.vertexId].edges.includes(edgeId)) return DETACHED_ROAD;
  return { placements: [...placements.slice(0, -1), { ...last, edgeId }] };
}

function nearestWithin(
  reach: number,
  ids: readonly number[],
  table: readonly Point[],
  tap: Point,
): number | null {
  const id =
    ids[
      nearestIndex(
        ids.map((candidate) => table[candidate]),
        tap,
      )
    ];
  return distance(table[id], tap) <= reach ? id : null;
}

/** What a tap in board space places: it snaps to the nearest legal corner, or to an edge of the new settlement. */
export function placeAt(placements: readonly Placement[], players: Players, tap: Point): Outcome {
  const turn = currentTurn(placements, players);
  if (turn.step === "complete") return COMPLETE;
  if (turn.step === "road") {
    const settlement = VERTICES[turn.vertexId];
    if (distance(settlement, tap) < NO_DIRECTION)
      return { refusal: "Tap an edge beside the settlement for its road." };
    const edgeId = nearestWithin(ROAD_REACH, settlement.edges, EDGES, tap);
    return edgeId === null ? DETACHED_ROAD : placeRoad(placements, edgeId);
  }
  const nearest = nearestIndex(VERTICES, tap);
  const gap = distance(VERTICES[nearest], tap);
  if (gap > SETTLEMENT_REACH) return { refusal: "That is open sea. Tap a corner of a tile." };
  const legal =
    gap < DEAD_ON ? null : nearestWithin(SETTLEMENT_REACH, freeVertices(placements), VERTICES, tap);
  return placeSettlement(placements, players, legal ?? nearest);
}

/** Takes back the latest action: a road, or else a settlement. */
export function undone(placements: readonly Placement[]): Placement[] {
  const last = placements.at(-1);
  const earlier = placements.slice(0, -1);
  return last === undefined || last.edgeId === null ? earlier : [...earlier, { ...last, edgeId: null }];
}

/** The opening turns that still follow the snake with another number of players. */
export function keptFor(players: Players, placements: readonly Placement[]): Placement[] {
  const firstOutOfTurn = placements.findIndex(({ seat }, turn) => seat !== SNAKE_ORDER[players][turn]);
  return placements.slice(0, firstOutOfTurn < 0 ? undefined : firstOutOfTurn);
}

/** The spot that a tap in board space means, among those on show. */
export function spotAt(vertexIds: readonly number[], tap: Point): number | null {
  return vertexIds.length === 0 ? null : nearestWithin(SETTLEMENT_REACH, vertexIds, VERTICES, tap);
}
