import { COAST, coastOf, offshore, VERTICES, type Harbor, type Point, type Size } from "@island/shared";

// In tile radii.
/** A harbor's badge as the app draws it: how far out to sea its middle lies, and how large it is. */
export const HARBOR_BADGE = { offshore: 0.64, radius: 0.49 };
/** The sand beyond the outer tiles. */
export const BEACH = 0.15;
const MARGIN = 0.3;

/** A rectangle of board space, by its middle and its size. */
export interface Frame extends Point, Size {}

export function badgePlace(coast: number): Point {
  return offshore(coast, HARBOR_BADGE.offshore);
}

/** The smallest frame that holds these discs. */
export function frameAround(discs: readonly (Point & { radius: number })[]): Frame {
  const span = (axis: keyof Point): [number, number] => [
    Math.min(...discs.map((disc) => disc[axis] - disc.radius)),
    Math.max(...discs.map((disc) => disc[axis] + disc.radius)),
  ];
  const [[left, right], [top, bottom]] = [span("x"), span("y")];
  return { x: (left + right) / 2, y: (top + bottom) / 2, width: right - left, height: bottom - top };
}

function frameWithBadgesAt(coasts: readonly number[]): Frame {
  return frameAround([
    ...VERTICES.map(({ x, y }) => ({ x, y, radius: BEACH + MARGIN })),
    ...coasts.map((coast) => ({ ...badgePlace(coast), radius: HARBOR_BADGE.radius + MARGIN })),
  ]);
}

/** The island with these harbors and an even margin. They seldom lie symmetrically, so it is off the centre tile. */
export function islandFrame(harbors: readonly Harbor[]): Frame {
  return frameWithBadgesAt(harbors.map(coastOf));
}

/** Has room for a harbor anywhere. */
export const WHOLE_COAST = frameWithBadgesAt([...COAST.keys()]);
