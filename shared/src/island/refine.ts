import { compose, type Homography } from "../scan/homography";
import { likeness } from "./likeness";
import type { Planes } from "./planes";

/** A map from board space to pixels, and how well the picture bears it out. */
export interface Fit {
  map: Homography;
  likeness: number;
}

const ISLAND_RADIUS = 4;
/** For each free cell of a map, the change that moves the coast by about one tile radius. */
const NUDGES = [1, 1, 0, 1, 1, 0, 2, 2].map((power) => ISLAND_RADIUS ** -power);
const MAX_SWEEPS = 3;

/** Climbs to the best fit nearby, with moves of each size in `steps` (in tile radii) in turn. */
export function refine(planes: Planes, start: Fit, steps: readonly number[]): Fit {
  let best = start;
  for (const step of steps) {
    for (let sweep = 0; sweep < MAX_SWEEPS; sweep++) {
      const before = best;
      NUDGES.forEach((nudge, cell) => {
        for (const sign of [1, -1]) {
          const move = [1, 0, 0, 0, 1, 0, 0, 0, 1];
          move[cell] += sign * step * nudge;
          const map = compose(best.map, move);
          const moved = { map, likeness: likeness(planes, map) };
          if (moved.likeness <= best.likeness) continue;
          best = moved;
          break;
        }
      });
      if (best === before) break;
    }
  }
  return best;
}
