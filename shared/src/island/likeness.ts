import { COAST, HEX_CORNERS, offshore, TILES, type Point } from "../board/geometry";
import type { Homography } from "../scan/homography";
import type { Plane, Planes } from "./planes";

/** Pairs of points in board space, four numbers each. On a board the first has the higher value. */
type Probes = Float64Array;

function probes(pairs: [Point, Point][]): Probes {
  return Float64Array.from(pairs.flatMap(([high, low]) => [high.x, high.y, low.x, low.y]));
}

function toward(from: Point, direction: Point, reach: number): Point {
  return { x: from.x + reach * direction.x, y: from.y + reach * direction.y };
}

const SIDE_DIRECTIONS = HEX_CORNERS.map(({ x, y }) => ({ x: -y, y: x }));

const BORDERS = probes(
  TILES.flatMap((tile) =>
    SIDE_DIRECTIONS.map((side): [Point, Point] => [toward(tile, side, 0.83), toward(tile, side, 0.58)]),
  ).concat(
    TILES.flatMap((tile) =>
      HEX_CORNERS.map((side): [Point, Point] => [toward(tile, side, 0.95), toward(tile, side, 0.66)]),
    ),
  ),
);
const TOKENS = probes(
  TILES.flatMap((tile) =>
    [0, 2, 4].map((c): [Point, Point] => [
      toward(tile, HEX_CORNERS[c], 0.14),
      toward(tile, HEX_CORNERS[c], 0.55),
    ]),
  ),
);
const SHORE = probes(
  COAST.flatMap((_, coast): [Point, Point][] => [
    [offshore(coast, 0.55), offshore(coast, -0.05)],
    [offshore(coast, 0.9), offshore(coast, -0.3)],
  ]),
);

/** From -1 to 1. Each pair's vote is capped, so that glare or a playing piece cannot outvote the rest. */
function agreement({ values, width, height }: Plane, pairs: Probes, map: Homography, clear: number): number {
  const [a, b, c, d, e, f, g, h, i] = map;
  let votes = 0;
  let high = 0;
  for (let at = 0; at < pairs.length; at += 2) {
    const x = pairs[at];
    const y = pairs[at + 1];
    const depth = g * x + h * y + i;
    const u = (a * x + b * y + c) / depth;
    const v = (d * x + e * y + f) / depth;
    if (!(u >= 0 && v >= 0 && u < width && v < height)) {
      at |= 2;
      continue;
    }
    const value = values[(v | 0) * width + (u | 0)];
    if (at & 2) {
      const step = high - value;
      votes += step / (clear + (step < 0 ? -step : step));
    } else high = value;
  }
  return votes / (pairs.length / 4);
}

export function parts(planes: Planes, map: Homography): number[] {
  return [
    agreement(planes.brightness, BORDERS, map, 0.1),
    agreement(planes.paleness, TOKENS, map, 0.1),
    agreement(planes.blueness, SHORE, map, 0.25),
  ];
}

/** How much the picture looks like an island under this map: about 0 by chance, and 1 at most. */
export function likeness(planes: Planes, map: Homography): number {
  const [a, b, c] = parts(planes, map);
  return 0.5 * a + 0.15 * b + 0.35 * c;
}
