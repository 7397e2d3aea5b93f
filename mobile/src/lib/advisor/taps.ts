import { distance, farEnd, TILES, VERTICES, type Point } from "@island/shared";
import { currentTurn, placeRoad, placeSettlement, type Outcome, type Refusal, type Setup } from "./setup";

// In tile radii, so that they hold at any zoom. An edge is one radius long.
/** A tile's number lies farther than this from its corners. */
const CORNER_REACH = 0.55;
/** How much nearer a tap must be to one corner than to the next. */
const CORNER_LEAD = 0.2;
/** The strip that means a road: from the settlement's wall to just past the far corner. */
const ROAD_STRIP = { from: 0.25, to: 1.2, halfWidth: 0.42 };

/** The corner that a tap in board space plainly means, whether or not it is free. */
export function cornerAt(tap: Point): { vertexId: number } | Refusal {
  const gaps = VERTICES.map((corner, vertexId) => ({ vertexId, gap: distance(corner, tap) }));
  const [{ vertexId, gap }, next] = gaps.sort((a, b) => a.gap - b.gap);
  if (gap > CORNER_REACH) return { why: TILES.some((tile) => distance(tile, tap) < 1) ? "tile" : "sea" };
  return next.gap - gap < CORNER_LEAD ? { why: "betweenCorners" } : { vertexId };
}

function isOnRoad(vertexId: number, edgeId: number, tap: Point): boolean {
  const [from, to] = [VERTICES[vertexId], VERTICES[farEnd(vertexId, edgeId)]];
  const along = (tap.x - from.x) * (to.x - from.x) + (tap.y - from.y) * (to.y - from.y);
  const across = Math.abs((tap.x - from.x) * (to.y - from.y) - (tap.y - from.y) * (to.x - from.x));
  return along > ROAD_STRIP.from && along < ROAD_STRIP.to && across < Math.min(along, ROAD_STRIP.halfWidth);
}

/** What a tap in board space places. A piece never moves to a legal place nearby. */
export function placeAt(setup: Setup, tap: Point): Outcome {
  const turn = currentTurn(setup.placements, setup.players);
  if (turn.step === "complete") return { why: "complete" };
  if (turn.step === "settlement") {
    const corner = cornerAt(tap);
    return "why" in corner ? corner : placeSettlement(setup, corner.vertexId);
  }
  const settlement = VERTICES[turn.vertexId];
  const edgeId = settlement.edges.find((edge) => isOnRoad(turn.vertexId, edge, tap));
  if (edgeId !== undefined) return placeRoad(setup, edgeId);
  return { why: distance(settlement, tap) < ROAD_STRIP.to ? "noDirection" : "detachedRoad" };
}
