import { COAST, HEX_CORNERS, offshore, TILES, type Point } from "../board/geometry";
import type { Homography } from "../scan/homography";
import type { Plane, Planes } from "./planes";

/** Two points in board space. On a real board, the first has the higher value in some plane. */
type Probe = [Point, Point];

function packed(probes: Probe[]): Float64Array {
  return Float64Array.from(probes.flatMap(([high, low]) => [high.x, high.y, low.x, low.y]));
}

/** Probes along spokes from a tile's centre, with their ends at these distances. */
function spokes(tile: Point, directions: readonly Point[], high: number, low: number): Probe[] {
  return directions.map(({ x, y }) => [
    { x: tile.x + high * x, y: tile.y + high * y },
    { x: tile.x + low * x, y: tile.y + low * y },
  ]);
}

const HEX_SIDES = HEX_CORNERS.map(({ x, y }) => ({ x: -y, y: x }));

const TOKEN_SPOKES = [0, 2, 4].map((corner) => HEX_CORNERS[corner]);

/** What a real board shows at each tile: sand around it, a token on it, and sea beyond its coast. */
const TILE_PROBES = TILES.map((tile, index) => ({
  border: packed([...spokes(tile, HEX_SIDES, 0.83, 0.58), ...spokes(tile, HEX_CORNERS, 0.95, 0.66)]),
  token: packed(spokes(tile, TOKEN_SPOKES, 0.14, 0.55)),
  shore: packed(
    COAST.flatMap(({ tiles }, coast): Probe[] =>
      tiles[0] === index
        ? [
            [offshore(coast, 0.45), offshore(coast, -0.1)],
            [offshore(coast, 0.8), offshore(coast, -0.3)],
          ]
        : [],
    ),
  ),
}));

/** Each kind's share of the likeness, divided among its probes. */
const BORDER_WEIGHT = 0.5 / (12 * TILES.length);
const TOKEN_WEIGHT = 0.15 / (3 * TILES.length);
const SHORE_WEIGHT = 0.35 / (2 * COAST.length);

/** The differences that earn half a vote. */
const CLEAR_SHADE = 0.1;
const CLEAR_HUE = 0.25;

/**
 * Each probe votes from -1 to 1, so that glare or a playing piece cannot outvote the rest.
 * Probes outside the picture abstain.
 */
function votes(
  { values, width, height }: Plane,
  probes: Float64Array,
  map: Homography,
  clear: number,
): number {
  // Destructuring goes through an iterator, which costs more than the probes do.
  const a = map[0];
  const b = map[1];
  const c = map[2];
  const d = map[3];
  const e = map[4];
  const f = map[5];
  const g = map[6];
  const h = map[7];
  const i = map[8];
  let sum = 0;
  for (let at = 0; at < probes.length; at += 4) {
    const highX = probes[at];
    const highY = probes[at + 1];
    const lowX = probes[at + 2];
    const lowY = probes[at + 3];
    const highScale = 1 / (g * highX + h * highY + i);
    const lowScale = 1 / (g * lowX + h * lowY + i);
    const highU = (a * highX + b * highY + c) * highScale;
    const highV = (d * highX + e * highY + f) * highScale;
    const lowU = (a * lowX + b * lowY + c) * lowScale;
    const lowV = (d * lowX + e * lowY + f) * lowScale;
    if (!(highU >= 0 && highV >= 0 && highU < width && highV < height)) continue;
    if (!(lowU >= 0 && lowV >= 0 && lowU < width && lowV < height)) continue;
    const step = values[(highV | 0) * width + (highU | 0)] - values[(lowV | 0) * width + (lowU | 0)];
    sum += step / (clear + (step < 0 ? -step : step));
  }
  return sum;
}

/** One tile's part of the likeness, leaving out the sea. */
export function inlandLikeness(planes: Planes, map: Homography, tile: number): number {
  const { border, token } = TILE_PROBES[tile];
  return (
    BORDER_WEIGHT * votes(planes.brightness, border, map, CLEAR_SHADE) +
    TOKEN_WEIGHT * votes(planes.paleness, token, map, CLEAR_SHADE)
  );
}

/** One tile's part of the likeness. */
export function tileLikeness(planes: Planes, map: Homography, tile: number): number {
  return (
    inlandLikeness(planes, map, tile) +
    SHORE_WEIGHT * votes(planes.blueness, TILE_PROBES[tile].shore, map, CLEAR_HUE)
  );
}

/** How much the picture looks like an island under this map: about 0 by chance, and 1 at most. */
export function likeness(planes: Planes, map: Homography): number {
  let sum = 0;
  for (let tile = 0; tile < TILES.length; tile++) sum += tileLikeness(planes, map, tile);
  return sum;
}
