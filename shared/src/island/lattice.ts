import { CENTRE_TILE, distance, TILES, type Point } from "../board/geometry";
import { compose, invert, project, type Homography } from "../scan/homography";
import { translation } from "../scan/moves";
import { bestFirst, type Fit } from "./fits";
import { ranked, tileLikeness } from "./likeness";
import type { Planes } from "./planes";
import { SEED_TILES } from "./seeds";
import { bestSlide, moved, pulled } from "./slides";

/** A cell of the endless grid of tiles, and the pixel near it that looks most like a tile's centre. */
interface Sighting {
  cell: Point;
  pixel: Point;
  likeness: number;
}

export const TO_NEIGHBOURS: readonly Point[] = TILES[CENTRE_TILE].neighbours.map((tile) => TILES[tile]);

const GROWTH_ROUNDS = 4;
const TILES_PER_ROUND = 4;
/** In tile radii. */
const SIGHTING_STEP = 0.2;
/** What the best of a few places scores where there is no tile. */
const CHANCE_LIKENESS = 0.21;
/** A faint pull toward the map so far keeps a few tiles from bending it wildly. */
const ANCHORS = TO_NEIGHBOURS.map((step) => moved(step, step)).map((from) => ({
  from,
  to: from,
  weight: 0.015,
}));
/** From the centre tile to just past the farthest, in tile radii. */
const ISLAND_REACH = 3.6;
const PLACES_TRIED = 5;

function sight(planes: Planes, map: Homography, cell: Point): Sighting {
  const { slide, likeness } = bestSlide(SIGHTING_STEP, (tried) =>
    tileLikeness(planes, map, moved(cell, tried)),
  );
  return { cell, pixel: project(map, moved(cell, slide)), likeness };
}

function refit(map: Homography, sightings: readonly Sighting[]): Homography {
  const toBoard = invert(map);
  const pulls = sightings.map(({ cell, pixel, likeness }) => ({
    from: cell,
    to: project(toBoard, pixel),
    weight: Math.max(0.05, likeness - CHANCE_LIKENESS),
  }));
  return pulled(map, [...pulls, ...ANCHORS], SIGHTING_STEP);
}

function cellsAround(sightings: readonly Sighting[]): Point[] {
  const key = ({ x, y }: Point): number => 100 * Math.round(2 * y) + Math.round((2 * x) / Math.sqrt(3));
  const near = sightings.flatMap(({ cell }) => TO_NEIGHBOURS.map((step) => moved(cell, step)));
  const cells = new Map(near.map((cell) => [key(cell), cell]));
  for (const { cell } of sightings) cells.delete(key(cell));
  return [...cells.values()];
}

/** Grows a seed by the clearest tiles around it, and lays the island where it covers most of them. */
export function growIsland(planes: Planes, seed: Homography): Fit {
  const sightings = SEED_TILES.map((cell) => sight(planes, seed, cell));
  let map = refit(seed, sightings);
  for (let round = 0; round < GROWTH_ROUNDS; round++) {
    const clear = cellsAround(sightings)
      .map((cell) => sight(planes, map, cell))
      .filter(({ likeness }) => likeness > CHANCE_LIKENESS);
    if (clear.length === 0) break;
    sightings.push(...clear.sort(bestFirst).slice(0, TILES_PER_ROUND));
    map = refit(map, sightings);
  }
  const places = TILES.map((centre) => ({
    centre,
    likeness: sightings.reduce(
      (sum, { cell, likeness }) => (distance(cell, centre) < ISLAND_REACH ? sum + likeness : sum),
      0,
    ),
  }));
  const maps = places
    .sort(bestFirst)
    .slice(0, PLACES_TRIED)
    .map(({ centre }) => compose(map, translation(centre)));
  return ranked(planes, maps)[0];
}
