import { VERTICES } from "../board/geometry";
import { bestFirst } from "./bestFirst";
import { otherTurn, type Draft } from "./draft";
import { gainFrom, openingAt, type Openings } from "./opening";
import { tooClose } from "./placements";
import type { Road } from "./schema";
import { strands, wayAlong, WAYS, type Way } from "./ways";

/** What is left of a target's worth when another road reaches it first, or for each further road that it needs. */
const SHARE_LEFT = { rivalRoad: 0.8, ownRoad: 0.5, furtherRoad: 0.5 };
const MORE_THAN_ANY_GAIN = 1000;
/** A target that needs more roads than this is too far off to name. */
const NAMED_WITHIN = 2;

/** A road in a finished draft, and the best of the nearest free spots that it leads to. */
export interface Aim {
  way: Way;
  target: number | null;
  /** How many more roads reach the target. */
  roadsToGo: number;
  /** What a settlement on the target would add to the seat's economy, less the shares above. */
  gain: number;
}

/** The target, if one more road reaches it. */
export function nearTarget({ target, roadsToGo }: Aim): number | null {
  return roadsToGo === 1 ? target : null;
}

/** The vertices one road beyond `reached`, which are added to those `passed`. */
function oneRoadOn(reached: readonly number[], passed: number[]): number[] {
  const onward: number[] = [];
  for (const vertexId of reached) {
    if (passed.includes(vertexId)) continue;
    passed.push(vertexId);
    for (const neighbour of VERTICES[vertexId].neighbours) onward.push(neighbour);
  }
  return onward;
}

/** What the `earlier` roads leave of a target's worth. The seat's own is that of turn `own`. */
function shareLeft(earlier: readonly Aim[], own: number, target: number): number {
  const ownTarget = own < earlier.length ? earlier[own].target : null;
  const share = ownTarget !== null && tooClose(ownTarget, target) ? SHARE_LEFT.ownRoad : 1;
  for (let turn = 0; turn < earlier.length; turn++) {
    if (turn !== own && earlier[turn].way.targets.includes(target)) return share * SHARE_LEFT.rivalRoad;
  }
  return share;
}

function aimAlong(openings: Openings, ending: Draft, earlier: readonly Aim[], way: Way): Aim {
  const opening = openingAt(openings, ending, earlier.length);
  const other = otherTurn(ending, earlier.length);
  const aim: Aim = { way, target: null, roadsToGo: 1, gain: 0 };
  let reached = way.targets;
  let passed: number[] | undefined;
  for (let share = 1; ; share *= SHARE_LEFT.furtherRoad) {
    for (const target of reached) {
      if (ending.blocked[target]) continue;
      const gain = gainFrom(opening, ending.sites[target]) * share * shareLeft(earlier, other, target);
      if (aim.target !== null && gain <= aim.gain) continue;
      aim.target = target;
      aim.gain = gain;
    }
    if (aim.target !== null || reached.length === 0) return aim;
    // Every road of the setup touches a settlement, so a path that passes none needs no rival's edge.
    passed ??= ending.taken.map(({ vertexId }) => vertexId).concat(way.end);
    reached = oneRoadOn(reached, passed);
    aim.roadsToGo++;
  }
}

/** Higher is better: a target one road on, then a further one, then none. */
function gradeOf(ending: Draft, turn: number, aim: Aim): number {
  if (nearTarget(aim) !== null) return 3;
  const other = otherTurn(ending, turn);
  // Last of all, since `rankSeconds` would then turn away from the second settlement that is forecast.
  if (other > turn && strands(aim.way, ending.taken.slice(0, other), ending.taken[other])) return 0;
  return aim.target === null ? 1 : 2;
}

/** Every road open to the turn after the `earlier` ones, best first. */
export function rankRoads(openings: Openings, ending: Draft, earlier: readonly Aim[]): Aim[] {
  const turn = earlier.length;
  const aims = WAYS[ending.taken[turn].vertexId].map((way) => aimAlong(openings, ending, earlier, way));
  return bestFirst(aims, (aim) => MORE_THAN_ANY_GAIN * gradeOf(ending, turn, aim) + aim.gain);
}

/** The road of each turn of a finished draft: as `built`, or else the best. */
export function layRoads(openings: Openings, ending: Draft, built = ending.built): Aim[] {
  const roads: Aim[] = [];
  for (const { vertexId } of ending.taken) {
    const turn = roads.length;
    roads.push(
      turn < built.length
        ? aimAlong(openings, ending, roads, wayAlong(vertexId, built[turn]))
        : rankRoads(openings, ending, roads)[0],
    );
  }
  return roads;
}

/** A seat's road as the API gives it, among all the `roads` of its draft. */
export function describeRoad(
  { order }: Draft,
  roads: readonly Aim[],
  seat: number,
  { way, target, roadsToGo }: Aim,
): Road {
  if (target === null || roadsToGo > NAMED_WITHIN)
    return { edgeId: way.edgeId, target: null, contestedBy: [] };
  const reaching = order.filter((_, turn) => roads[turn].way.targets.includes(target));
  const contestedBy = order
    .slice(0, order.length / 2)
    .filter((rival) => rival !== seat && reaching.includes(rival));
  return { edgeId: way.edgeId, target, contestedBy };
}
