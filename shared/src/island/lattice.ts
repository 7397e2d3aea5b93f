import { CENTRE_TILE, distance, TILES, type Point } from "../board/geometry";
import { compose, fitHomography, invert, project, type Homography } from "../scan/homography";
import { inlandLikeness } from "./likeness";
import { shift } from "./moves";
import type { Planes } from "./planes";
import { findSpots, type Spot, type SpotLayer } from "./spots";

/** Spots that lie as tiles do. It says nothing yet of which tile is the centre. */
interface Lattice {
  map: Homography;
  /** The tile centres that hold a spot, in board space. */
  cells: Point[];
  spots: Spot[];
}

const TILE_GAP = Math.sqrt(3);
const ROW_GAP = 1.5;
const FIRST_RING = TILES[CENTRE_TILE].neighbours.map((tile) => TILES[tile]);
/** The centre tile, the one to its right, and the one below both. */
const SEED_TILES = [9, 10, 14];

/** How many of a layer's spots start triangles, and how many triangles of all layers may grow. */
const SEED_SPOTS = 20;
const SEEDS_TRIED = 60;
const SEED_NEIGHBOURS = 8;
/** Neighbouring tokens lie about six token radii apart; a slanted view and a rough radius widen that. */
const SPACING = { min: 2.7, max: 10 };
/** How far a token may lie from its tile's centre, in tile radii. */
const MAX_OFFSET = 0.5;
/** How far from the seed each round of growth looks, in tile radii. */
const GROWTH = [2.2, 3.2, 4, 5.6, 7.4];
const MIN_SPOTS = 6;
const LATTICES = 8;
const PLACES_PER_LATTICE = 7;

/** The map that puts `SEED_TILES` on three spots, or null when no view of a board would. */
function seedMap(seed: Spot, first: Spot, second: Spot): Homography | null {
  const a = (first.x - seed.x) / TILE_GAP;
  const c = (first.y - seed.y) / TILE_GAP;
  const b = (second.x - (seed.x + first.x) / 2) / ROW_GAP;
  const d = (second.y - (seed.y + first.y) / 2) / ROW_GAP;
  // 1 from straight above, 0.65 when foreshortened to 37%, and negative for a mirror image.
  const roundness = (2 * (a * d - b * c)) / (a * a + b * b + c * c + d * d);
  return roundness > 0.65 ? [a, b, seed.x, c, d, seed.y, 0, 0, 1] : null;
}

/** Gives each tile centre within `reach` of the origin the clearest spot that lies on it. */
function snap(map: Homography, candidates: readonly Spot[], reach: number): Lattice {
  const [a, b, c, d, e, f, g, h, i] = invert(map);
  const lattice: Lattice = { map, cells: [], spots: [] };
  const taken: number[] = [];
  for (const spot of candidates) {
    const depth = g * spot.x + h * spot.y + i;
    const x = (a * spot.x + b * spot.y + c) / depth;
    const y = (d * spot.x + e * spot.y + f) / depth;
    if (x * x + y * y > reach * reach) continue;
    const row = Math.round(y / ROW_GAP);
    const column = Math.round(x / TILE_GAP - row / 2);
    const cell = { x: TILE_GAP * (column + row / 2), y: ROW_GAP * row };
    const key = 32 * row + column;
    if ((x - cell.x) ** 2 + (y - cell.y) ** 2 > MAX_OFFSET ** 2 || taken.includes(key)) continue;
    taken.push(key);
    lattice.cells.push(cell);
    lattice.spots.push(spot);
  }
  return lattice;
}

/** Refits the map to its spots. A faint pull toward the old map keeps a few spots from bending it wildly. */
function refit({ map, cells, spots }: Lattice): Homography {
  const anchors = FIRST_RING.map(({ x, y }) => ({ x: 2 * x, y: 2 * y }));
  const weights = cells.map(() => 1).concat(anchors.map(() => 0.01));
  const images: Point[] = [...spots, ...anchors.map((anchor) => project(map, anchor))];
  return fitHomography(cells.concat(anchors), images, weights) ?? map;
}

function grow(map: Homography, candidates: readonly Spot[]): Lattice | null {
  let lattice = snap(map, candidates, GROWTH[0]);
  for (let round = 1; round < GROWTH.length; round++) {
    if (lattice.spots.length < SEED_TILES.length + round) return null;
    lattice = snap(refit(lattice), candidates, GROWTH[round]);
  }
  return lattice.spots.length >= MIN_SPOTS ? lattice : null;
}

interface Seed {
  map: Homography;
  triangle: Spot[];
  layer: SpotLayer;
  likeness: number;
}

/** Triangles of spots around which the picture shows the borders of three tiles. */
function findSeeds(planes: Planes, layer: SpotLayer): Seed[] {
  const seeds: Seed[] = [];
  layer.spots.slice(0, SEED_SPOTS).forEach((seed, rank) => {
    const neighbours = layer.spots
      .slice(rank + 1)
      .filter((spot) => {
        const gap = distance(spot, seed) / layer.radius;
        return gap > SPACING.min && gap < SPACING.max;
      })
      .slice(0, SEED_NEIGHBOURS);
    for (const first of neighbours) {
      for (const second of neighbours) {
        const map = seedMap(seed, first, second);
        if (map)
          seeds.push({
            map,
            triangle: [seed, first, second],
            layer,
            likeness: SEED_TILES.reduce((sum, tile) => sum + inlandLikeness(planes, map, tile), 0),
          });
      }
    }
  });
  return seeds;
}

function holds({ cells, spots }: Lattice, triangle: readonly Spot[]): boolean {
  const [a, b, c] = triangle.map((spot) => cells[spots.indexOf(spot)]);
  return a && b && c && distance(a, b) + distance(b, c) + distance(c, a) < 3.1 * TILE_GAP;
}

/** The places for the island on a lattice that cover most of its spots. */
function placeIsland({ map, cells, spots }: Lattice): Homography[] {
  return TILES.map((centre) => {
    const covered = cells.flatMap((cell, index) => (distance(cell, centre) < 2.1 * TILE_GAP ? [index] : []));
    return { centre, covered };
  })
    .sort((a, b) => b.covered.length - a.covered.length)
    .slice(0, PLACES_PER_LATTICE)
    .map(({ centre, covered }) =>
      refit({
        map: compose(map, shift(centre)),
        cells: covered.map((index) => ({ x: cells[index].x - centre.x, y: cells[index].y - centre.y })),
        spots: covered.map((index) => spots[index]),
      }),
    );
}

/** For each lattice of tokens, the maps from board space that would put the island on it. */
export function guessFromTokens(planes: Planes): Homography[][] {
  const seeds = findSpots(planes.paleness)
    .flatMap((layer) => findSeeds(planes, layer))
    .sort((a, b) => b.likeness - a.likeness)
    .slice(0, SEEDS_TRIED);
  const lattices: Lattice[] = [];
  for (const { map, triangle, layer } of seeds) {
    if (lattices.some((lattice) => holds(lattice, triangle))) continue;
    const lattice = grow(map, layer.spots);
    if (lattice && lattices.push(lattice) === LATTICES) break;
  }
  return lattices.map(placeIsland);
}
