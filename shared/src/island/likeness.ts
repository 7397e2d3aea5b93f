import { COAST, HEX_CORNERS, offshore, TILES, type Point } from "../board/geometry";
import type { Homography } from "../scan/homography";
import type { Plane, Planes } from "./planes";

/** Two points in board space. On a real board, the first has the higher value in some plane. */
type Probe = [Point, Point];

function packed(probes: Probe[]): Float64Array {
  return Float64Array.from(probes.flatMap(([high, low]) => [high.x, high.y, low.x, low.y]));
}

/** Probes along spokes from each tile's centre, with their ends at these distances. */
function spokes(tiles: readonly Point[], directions: readonly Point[], high: number, low: number): Probe[] {
  return tiles.flatMap((tile) =>
    directions.map(({ x, y }): Probe => [
      { x: tile.x + high * x, y: tile.y + high * y },
      { x: tile.x + low * x, y: tile.y + low * y },
    ]),
  );
}

const HEX_SIDES = HEX_CORNERS.map(({ x, y }) => ({ x: -y, y: x }));

function borders(tiles: readonly Point[]): Float64Array {
  return packed([...spokes(tiles, HEX_SIDES, 0.83, 0.58), ...spokes(tiles, HEX_CORNERS, 0.95, 0.66)]);
}

/** The centre tile and two that touch it and each other. */
export const TRIO: readonly Point[] = [TILES[9], TILES[10], TILES[14]];

const TRIO_BORDERS = borders(TRIO);
const BORDERS = borders(TILES);
const TOKENS = packed(
  spokes(
    TILES,
    [0, 2, 4].map((corner) => HEX_CORNERS[corner]),
    0.14,
    0.55,
  ),
);
const SHORE = packed(
  COAST.flatMap((_, coast): Probe[] => [
    [offshore(coast, 0.55), offshore(coast, -0.05)],
    [offshore(coast, 0.9), offshore(coast, -0.3)],
  ]),
);

/** The differences that earn half a vote. */
const CLEAR_SHADE = 0.1;
const CLEAR_HUE = 0.25;

/**
 * From -1 to 1. Each probe's vote is capped, so that glare or a playing piece cannot outvote the rest.
 * Probes outside the picture abstain.
 */
function agreement(
  { values, width, height }: Plane,
  probes: Float64Array,
  map: Homography,
  clear: number,
): number {
  const [a, b, c, d, e, f, g, h, i] = map;
  let votes = 0;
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
    votes += step / (clear + (step < 0 ? -step : step));
  }
  return votes / (probes.length / 4);
}

/** How much the picture looks like three tiles at `TRIO` under this map. */
export function trioLikeness(planes: Planes, map: Homography): number {
  return agreement(planes.brightness, TRIO_BORDERS, map, CLEAR_SHADE);
}

export function parts(planes: Planes, map: Homography): number[] {
  return [
    agreement(planes.brightness, BORDERS, map, CLEAR_SHADE),
    agreement(planes.paleness, TOKENS, map, CLEAR_SHADE),
    agreement(planes.blueness, SHORE, map, CLEAR_HUE),
  ];
}

/** How much the picture looks like an island under this map: about 0 by chance, and 1 at most. */
export function likeness(planes: Planes, map: Homography): number {
  const [a, b, c] = parts(planes, map);
  return 0.5 * a + 0.15 * b + 0.35 * c;
}
