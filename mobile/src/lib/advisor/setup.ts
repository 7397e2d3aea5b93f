import {
  settlementInTheWay,
  SNAKE_ORDER,
  VERTICES,
  type AnalysisRequest,
  type Placement,
  type Players,
} from "@island/shared";

export type Setup = Pick<AnalysisRequest, "placements" | "players">;

export type Turn =
  | { step: "settlement"; seat: number; order: number }
  | { step: "road"; seat: number; order: number; vertexId: number }
  | { step: "complete" };

/** Why nothing was placed. */
export type Refusal =
  | { why: "complete" | "sea" | "tile" | "betweenCorners" | "noDirection" | "detachedRoad" }
  | { why: "taken" | "tooClose" | "roadFirst"; seat: number };

export type Outcome = { placements: Placement[] } | Refusal;

export function currentTurn(placements: readonly Placement[], players: Players): Turn {
  const last = placements.at(-1);
  if (last?.edgeId === null)
    return { step: "road", seat: last.seat, order: last.order, vertexId: last.vertexId };
  const seat = SNAKE_ORDER[players].at(placements.length);
  return seat === undefined
    ? { step: "complete" }
    : { step: "settlement", seat, order: placements.length + 1 };
}

/** How many settlements and roads are down. */
export function pieceCount(placements: readonly Placement[]): number {
  return placements.length + placements.filter(({ edgeId }) => edgeId !== null).length;
}

/** Why no one may settle on a corner, or null while it is free. */
export function cornerRefusal(placements: readonly Placement[], vertexId: number): Refusal | null {
  const other = settlementInTheWay(placements, vertexId);
  return other ? { why: other.vertexId === vertexId ? "taken" : "tooClose", seat: other.seat } : null;
}

export function placeSettlement({ placements, players }: Setup, vertexId: number): Outcome {
  const turn = currentTurn(placements, players);
  if (turn.step === "complete") return { why: "complete" };
  const { order, seat } = turn;
  if (turn.step === "road") return { why: "roadFirst", seat };
  return (
    cornerRefusal(placements, vertexId) ?? {
      placements: [...placements, { order, seat, vertexId, edgeId: null }],
    }
  );
}

export function placeRoad({ placements }: Setup, edgeId: number): Outcome {
  const last = placements.at(-1);
  if (last?.edgeId !== null || !VERTICES[last.vertexId].edges.includes(edgeId))
    return { why: "detachedRoad" };
  return { placements: [...placements.slice(0, -1), { ...last, edgeId }] };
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
