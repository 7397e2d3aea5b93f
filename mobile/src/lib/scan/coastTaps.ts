import {
  COAST,
  distance,
  FRAME_PIECES,
  nearestIndex,
  offshore,
  SIDE_LENGTH,
  type HarborPlace,
  type Point,
} from "@island/shared";
import { SIGN_REACH } from "./straighten";

/** Over a photo, a harbor's badge lies inland, so that it hides nothing of the sign. */
export const INLAND_BADGE_REACH = -0.46;

/** Beyond this from every coast position, a tap chooses none. */
const TAP_RANGE = 1.3;
const HARBOR_TAP_RANGE = 0.5;

const FRAME_OFFSETS = FRAME_PIECES.flat().map(({ offset }) => offset);

interface Target extends Point {
  coast: number;
}

function targets(coasts: readonly number[], reach: number): Target[] {
  return coasts.map((coast) => ({ ...offshore(coast, reach), coast }));
}

const ALL_COASTS = COAST.map((_, coast) => coast);
const FRAME_COASTS = ALL_COASTS.filter((coast) => FRAME_OFFSETS.includes(coast % SIDE_LENGTH));

// Two coast positions face each bay, so a tap on its water goes to the one at which frames have harbors.
const COAST_TARGETS = [...targets(ALL_COASTS, 0), ...targets(FRAME_COASTS, SIGN_REACH)];

function coastWithin(range: number, among: readonly Target[], point: Point): number | null {
  const nearest = among.at(nearestIndex(among, point));
  return nearest && distance(nearest, point) <= range ? nearest.coast : null;
}

/** The coast position that a tap means. A harbor's badge and its picture count as the harbor. */
export function coastAt(point: Point, harbors: readonly HarborPlace[]): number | null {
  const coasts = harbors.map(({ coast }) => coast);
  const harborTargets = [...targets(coasts, INLAND_BADGE_REACH), ...targets(coasts, SIGN_REACH)];
  return coastWithin(HARBOR_TAP_RANGE, harborTargets, point) ?? coastWithin(TAP_RANGE, COAST_TARGETS, point);
}
