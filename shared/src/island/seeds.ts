import { distance, TILES, type Point } from "../board/geometry";
import type { Homography } from "../scan/homography";
import { findDiscs, type DiscLayer } from "./discs";
import { bestFirst, type Fit } from "./fits";
import { inlandLikeness } from "./likeness";
import { inPerspective } from "./perspective";
import type { Planes } from "./planes";

/** The centre tile, the one to its right, and the one below both. */
export const SEED_TILES: readonly Point[] = [9, 10, 14].map((tile) => TILES[tile]);
const [, { x: TILE_GAP }, { y: ROW_GAP }] = SEED_TILES;
const SEED_MIDDLE = { x: TILE_GAP / 2, y: ROW_GAP / 3 };
/** The seed's tiles and the nine around them. */
const SEED_PATCH = TILES.filter((tile) => distance(tile, SEED_MIDDLE) < 3);

/** How many of a layer's discs start triangles, and with how many others each. */
const SEED_DISCS = 20;
const SEED_NEIGHBOURS = 8;
/** Neighbouring tokens lie about six token radii apart; a slanted view and a rough radius widen that. */
const SPACING = { min: 2.7, max: 10 };
/** It is 1 from straight above, 0.65 when foreshortened to 37%, and negative for a mirror image. */
const MIN_ROUNDNESS = 0.65;
/** How many triangles are kept after a look at one tile, at all three, and at those around them. */
const KEPT = [200, 40, 8];

/** The map that puts `SEED_TILES` on three discs, or null when no view of a board would. */
function seedMap(seed: Point, first: Point, second: Point): Homography | null {
  const a = (first.x - seed.x) / TILE_GAP;
  const c = (first.y - seed.y) / TILE_GAP;
  const b = (second.x - (seed.x + first.x) / 2) / ROW_GAP;
  const d = (second.y - (seed.y + first.y) / 2) / ROW_GAP;
  const roundness = (2 * (a * d - b * c)) / (a * a + b * b + c * c + d * d);
  return roundness > MIN_ROUNDNESS ? [a, b, seed.x, c, d, seed.y, 0, 0, 1] : null;
}

function triangles({ discs, radius }: DiscLayer): Homography[] {
  const maps: Homography[] = [];
  discs.slice(0, SEED_DISCS).forEach((seed, rank) => {
    const neighbours = discs
      .slice(rank + 1)
      .filter((disc) => {
        const gap = distance(disc, seed) / radius;
        return gap > SPACING.min && gap < SPACING.max;
      })
      .slice(0, SEED_NEIGHBOURS);
    for (const first of neighbours) {
      for (const second of neighbours) {
        const map = seedMap(seed, first, second);
        if (map) maps.push(map);
      }
    }
  });
  return maps;
}

/** Maps that put three neighbouring tiles on three tokens, likeliest first. They say nothing of which tiles those are. */
export function findSeeds(planes: Planes): Homography[] {
  const likeliest = (maps: Homography[], tiles: readonly Point[], count: number): Homography[] =>
    maps
      .map((map): Fit => ({ map, likeness: inlandLikeness(planes, map, tiles) }))
      .sort(bestFirst)
      .slice(0, count)
      .map(({ map }) => map);
  const glanced = likeliest(findDiscs(planes).flatMap(triangles), SEED_TILES.slice(2), KEPT[0]);
  const flat = likeliest(glanced, SEED_TILES, KEPT[1]);
  const slanted = flat.map((map) => inPerspective(map, SEED_MIDDLE, planes)).filter((map) => map[7] !== 0);
  return likeliest([...flat, ...slanted], SEED_PATCH, KEPT[2]);
}
