import type { Point } from "../board/geometry";
import { blurred, shrunk, type Plane } from "./planes";

/** A pale, roundish patch that may be a number token. In pixels. */
export interface Spot extends Point {
  radius: number;
  contrast: number;
}

const SIZES = 6;
const SIZE_STEP = Math.SQRT2;
/** The radius of the spots that one size finds best, in its own pixels. */
const SPOT_RADIUS = 2.2;
const MIN_CONTRAST = 0.04;
const MAX_SPOTS = 90;

const REACH = 4;
const DIAGONAL_REACH = 3;

/** Peaks that are paler than their surroundings on all sides, which a sand border or an edge is not. */
function spotsOfOneSize({ values, width, height }: Plane, scale: number): Spot[] {
  const far = REACH * width;
  const near = DIAGONAL_REACH * width;
  const ring = [-REACH, REACH, -far, far].concat(
    [-near, near].flatMap((row) => [row - DIAGONAL_REACH, row + DIAGONAL_REACH]),
  );
  const spots: Spot[] = [];
  for (let y = REACH; y < height - REACH; y++) {
    for (let x = REACH, at = y * width + x; x < width - REACH; x++, at++) {
      const value = values[at];
      if (value <= values[at - 1] || value < values[at + 1]) continue;
      if (value <= values[at - width] || value < values[at + width]) continue;
      let sum = 0;
      let palest = -Infinity;
      for (let side = 0; side < 8; side++) {
        const around = values[at + ring[side]];
        sum += around;
        if (around > palest) palest = around;
      }
      const contrast = value - (sum / 8 + palest) / 2;
      if (contrast < MIN_CONTRAST) continue;
      spots.push({ x: (x + 0.5) * scale, y: (y + 0.5) * scale, radius: SPOT_RADIUS * scale, contrast });
    }
  }
  return spots;
}

/** The clearest spots of any size, clearest first, with no two overlapping. */
export function findSpots(paleness: Plane): Spot[] {
  let found: Spot[] = [];
  let level = blurred(paleness);
  for (let size = 0; size < SIZES && Math.min(level.width, level.height) > 2 * REACH; size++) {
    found = found.concat(spotsOfOneSize(level, SIZE_STEP ** size));
    level = blurred(shrunk(level, SIZE_STEP));
  }
  const kept: Spot[] = [];
  for (const spot of found.sort((a, b) => b.contrast - a.contrast)) {
    const overlaps = kept.some(
      ({ x, y, radius }) => (x - spot.x) ** 2 + (y - spot.y) ** 2 < (radius + spot.radius) ** 2,
    );
    if (!overlaps && kept.push(spot) === MAX_SPOTS) break;
  }
  return kept;
}
