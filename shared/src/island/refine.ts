import { compose, type Homography } from "../scan/homography";
import { likeness } from "./likeness";
import { nudges } from "./moves";
import type { Planes } from "./planes";

/** A map from board space to pixels, and how well the picture bears it out. */
export interface Fit {
  map: Homography;
  likeness: number;
}

const MAX_SWEEPS = 3;

export function bestFirst(a: Fit, b: Fit): number {
  return b.likeness - a.likeness;
}

export function judge(planes: Planes, map: Homography): Fit {
  return { map, likeness: likeness(planes, map) };
}

/** Climbs to the best fit nearby, in moves of `step` tile radii. */
export function refine(planes: Planes, start: Fit, step: number): Fit {
  const moves = nudges(step);
  let best = start;
  for (let sweep = 0; sweep < MAX_SWEEPS; sweep++) {
    const before = best;
    for (const opposites of moves) {
      for (const move of opposites) {
        const moved = judge(planes, compose(best.map, move));
        if (moved.likeness <= best.likeness) continue;
        best = moved;
        break;
      }
    }
    if (best === before) break;
  }
  return best;
}

/** Each round refines fewer fits, in finer steps. */
const ROUNDS = [
  { fits: 6, step: 0.25 },
  { fits: 3, step: 0.12 },
  { fits: 1, step: 0.06 },
];

export function search(planes: Planes, families: Homography[][]): Fit | undefined {
  let fits = families.map((maps) => maps.map((map) => judge(planes, map)).sort(bestFirst)[0]);
  for (const round of ROUNDS) {
    fits = fits
      .sort(bestFirst)
      .slice(0, round.fits)
      .map((fit) => refine(planes, fit, round.step));
  }
  return fits[0];
}
