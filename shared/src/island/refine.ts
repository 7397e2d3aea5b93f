import { TILES } from "../board/geometry";
import type { Homography } from "../scan/homography";
import type { Fit } from "./fits";
import { judge, partLikeness } from "./likeness";
import type { Planes } from "./planes";
import { bestSlide, moved, pulled } from "./slides";

const MAX_PASSES = 3;

/** Lets each tile slide to where it fits best, and fits the map to the tiles that agree. */
function slideTiles(planes: Planes, map: Homography, step: number): Homography {
  const pulls = TILES.map((from, tile) => {
    const { slide, lead } = bestSlide(step, (tried) => partLikeness(planes, map, tile, tried));
    return { from, to: moved(from, slide), weight: lead * TILES.length };
  });
  return pulled(map, pulls, step);
}

/** Climbs to the best fit nearby. Tiles slide by up to two steps a pass, in tile radii. */
export function refine(planes: Planes, start: Fit, step: number): Fit {
  let best = start;
  for (let pass = 0; pass < MAX_PASSES; pass++) {
    const fit = judge(planes, slideTiles(planes, best.map, step));
    if (fit.likeness <= best.likeness) break;
    best = fit;
  }
  return best;
}
