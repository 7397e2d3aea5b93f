import { VERTICES } from "../board/geometry";
import { otherTurn, type Draft } from "./draft";
import { tooClose } from "./placements";
import type { Road } from "./schema";
import { economy, type Terms } from "./value";
import { strands, wayAlong, WAYS, type Way } from "./ways";

/** What is left of a target's worth when another road reaches it first, or for each further road that it needs. */
const SHARE_LEFT = { rivalRoad: 0.8, ownRoad: 0.5, furtherRoad: 0.5 };

/** A road in a finished draft, and the best free spot that it leads to. */
export interface Aim {
  way: Way;
  target: number | null;
  /** What a settlement on the target would add to the seat's economy, less the shares above. */
  gain: number;
}

/** The free spots that the fewest further roads reach from a way's end. No road passes a settlement. */
function nearestFree({ taken, blocked }: Draft, way: Way): { spots: number[]; furtherRoads: number } {
  const seen = [way.end, ...taken.map(({ vertexId }) => vertexId)];
  let reached = way.targets;
  for (let furtherRoads = 0; ; furtherRoads++) {
    const spots = reached.filter((vertexId) => !blocked[vertexId]);
    if (spots.length > 0 || reached.length === 0) return { spots, furtherRoads };
    const passable = reached.filter((vertexId) => !seen.includes(vertexId));
    seen.push(...passable);
    reached = passable.flatMap((vertexId) => VERTICES[vertexId].neighbours);
  }
}

function aimAlong(weights: Terms, ending: Draft, earlier: readonly Aim[], way: Way): Aim {
  const turn = earlier.length;
  const other = otherTurn(ending, turn);
  const [own, partner] = [ending.taken[turn], ending.taken[other]];
  const ownTarget = other < turn ? earlier[other].target : null;
  const { spots, furtherRoads } = nearestFree(ending, way);
  let best: Aim = { way, target: null, gain: 0 };
  for (const target of spots) {
    let gain = economy(weights, [own, partner, ending.sites[target]]) - economy(weights, [own, partner]);
    gain *= SHARE_LEFT.furtherRoad ** furtherRoads;
    if (ownTarget !== null && tooClose(ownTarget, target)) gain *= SHARE_LEFT.ownRoad;
    if (earlier.some((road, at) => at !== other && road.way.targets.includes(target)))
      gain *= SHARE_LEFT.rivalRoad;
    if (best.target === null || gain > best.gain) best = { way, target, gain };
  }
  return best;
}

/** Every road open to the turn after the `earlier` ones, best first. */
export function rankRoads(weights: Terms, ending: Draft, earlier: readonly Aim[]): Aim[] {
  const turn = earlier.length;
  const other = otherTurn(ending, turn);
  function grade({ way, target }: Aim): number {
    if (target !== null && way.targets.includes(target)) return 3;
    // Last of all, since `rankSeconds` would then turn away from the second settlement that is forecast.
    if (other > turn && strands(way, ending.taken.slice(0, other), ending.taken[other])) return 0;
    return target === null ? 1 : 2;
  }
  return WAYS[ending.taken[turn].vertexId]
    .map((way) => aimAlong(weights, ending, earlier, way))
    .sort((a, b) => grade(b) - grade(a) || b.gain - a.gain);
}

/** The road of each turn of a finished draft: as built, or else the best. */
export function layRoads(weights: Terms, ending: Draft): Aim[] {
  const roads: Aim[] = [];
  for (const [turn, { vertexId }] of ending.taken.entries()) {
    roads.push(
      turn < ending.built.length
        ? aimAlong(weights, ending, roads, wayAlong(vertexId, ending.built[turn]))
        : rankRoads(weights, ending, roads)[0],
    );
  }
  return roads;
}

/** A seat's road as the API gives it, among all the `roads` of its draft. */
export function describeRoad(
  { order }: Draft,
  roads: readonly Aim[],
  seat: number,
  { way, target }: Aim,
): Road {
  const rivals = order.filter(
    (rival, turn) => rival !== seat && target !== null && roads[turn].way.targets.includes(target),
  );
  return { edgeId: way.edgeId, target, contestedBy: [...new Set(rivals)].sort() };
}
