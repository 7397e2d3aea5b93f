import { distance, TILES } from "../board/geometry";
import { compose, fitHomography, project, type Homography } from "../scan/homography";
import { likeness, tileLikeness } from "./likeness";
import { shift } from "./moves";
import type { Planes } from "./planes";

/** A map from board space to pixels, and how well the picture bears it out. */
export interface Fit {
  map: Homography;
  likeness: number;
}

const MAX_PASSES = 3;
const REWEIGHTINGS = 2;
/** The tiles' own layout, shrunk to unit steps: staying put, and two rings around that. */
const SLIDES = TILES.map(({ x, y }) => ({ x: x / Math.sqrt(3), y: y / Math.sqrt(3) }));

export function bestFirst(a: Fit, b: Fit): number {
  return b.likeness - a.likeness;
}

export function judge(planes: Planes, map: Homography): Fit {
  return { map, likeness: likeness(planes, map) };
}

/** Lets each tile slide to where it fits best, and fits the map to the tiles that agree. */
function slideTiles(planes: Planes, map: Homography, step: number): Homography | null {
  const slides = SLIDES.map(({ x, y }) => ({ x: x * step, y: y * step }));
  const maps = slides.map((slide) => compose(map, shift(slide)));
  const certainties: number[] = [];
  const targets = TILES.map((centre, tile) => {
    const scores = maps.map((slid) => tileLikeness(planes, slid, tile));
    const mean = scores.reduce((sum, score) => sum + score) / scores.length;
    const top = Math.max(...scores);
    certainties.push((top - mean) * TILES.length);
    const { x, y } = slides[scores.indexOf(top)];
    return { x: centre.x + x, y: centre.y + y };
  });
  let move = fitHomography(TILES, targets, certainties);
  for (let pass = 0; move && pass < REWEIGHTINGS; pass++) {
    const rough = move;
    const weights = TILES.map((centre, tile) => {
      const miss = distance(project(rough, centre), targets[tile]) / step;
      return certainties[tile] / (1 + 2 * miss ** 2);
    });
    move = fitHomography(TILES, targets, weights);
  }
  return move && compose(map, move);
}

/** Climbs to the best fit nearby. Tiles slide by up to two steps a pass, in tile radii. */
export function refine(planes: Planes, start: Fit, step: number): Fit {
  let best = start;
  for (let pass = 0; pass < MAX_PASSES; pass++) {
    const map = slideTiles(planes, best.map, step);
    const fit = map && judge(planes, map);
    if (!fit || fit.likeness <= best.likeness) break;
    best = fit;
  }
  return best;
}
