// Pairs of nearby points vote from -1 to 1, so that glare or a playing piece cannot outvote the rest.
// Those outside the picture abstain. Nearly all of a search's time is spent here, and Hermes inlines nothing.
import { COAST, HEX_CORNERS, offshore, TILES, type Point } from "../board/geometry";
import { project, type Homography } from "../scan/homography";
import { bestFirst, type Fit } from "./fits";
import type { Planes } from "./planes";

const IN_PLACE: Point = { x: 0, y: 0 };

export function packed(points: Point[]): Float64Array {
  return Float64Array.from(points.flatMap(({ x, y }) => [x, y]));
}

function spokes(directions: readonly Point[], length: number): Point[] {
  return directions.map(({ x, y }) => ({ x: length * x, y: length * y }));
}

/** Side k lies between corners k - 1 and k. */
const HEX_SIDES = HEX_CORNERS.map((_, side) => HEX_CORNERS[(side + 1) % 6]).map(({ x, y }) => ({
  x: y,
  y: -x,
}));

/** Six each, from a tile's centre: on its terrain, its border, the next tile, its corners and its token. */
const TILE_POINTS = packed([
  ...spokes(HEX_SIDES, 0.6),
  ...spokes(HEX_SIDES, 0.83),
  ...spokes(HEX_SIDES, 1.13),
  ...spokes(HEX_CORNERS, 0.95),
  ...spokes(HEX_SIDES, 0.14),
]);

/** By tile: a point on the sea and one on land, twice for each of its coasts. */
const SHORE_POINTS = TILES.map((_, tile) =>
  packed(
    COAST.flatMap(({ tiles }, coast) =>
      tiles[0] === tile ? [0.45, -0.1, 0.8, -0.3].map((reach) => offshore(coast, reach)) : [],
    ),
  ),
);

/** Each sign's share of a tile's likeness. No edition shows them all clearly. */
const BORDER_SHARE = 0.42;
const PATCH_SHARE = 0.42;
const TOKEN_SHARE = 0.16;
/** The coast's share of the island's likeness. */
const SHORE_SHARE = 0.27;

/** The differences that earn half a vote. */
const CLEAR_SHADE = 0.12;
const CLEAR_HUE = 0.3;
const CLEAR_COLOUR = 0.2;

/** Where `locate` last put its points: an index into the planes, or -1 outside the picture. */
const pixels = new Int32Array(128);

function locate({ width, height }: Planes, points: Float64Array, map: Homography, from: Point): void {
  // Destructuring an array goes through an iterator, which costs more than the points do.
  const { 0: a, 1: b, 3: d, 4: e, 6: g, 7: h } = map;
  const c = a * from.x + b * from.y + map[2];
  const f = d * from.x + e * from.y + map[5];
  const i = g * from.x + h * from.y + map[8];
  for (let at = 0, end = points.length; at < end; at += 2) {
    const x = points[at];
    const y = points[at + 1];
    const depth = g * x + h * y + i;
    const u = (a * x + b * y + c) / depth;
    const v = (d * x + e * y + f) / depth;
    pixels[at >> 1] = u >= 0 && v >= 0 && u < width && v < height ? (v | 0) * width + (u | 0) : -1;
  }
}

/** How much a place looks like a tile: a patch of one colour unlike the next, with a border and a pale token. */
export function tileLikeness(planes: Planes, map: Homography, centre: Point): number {
  const { red, green, blue } = planes;
  locate(planes, TILE_POINTS, map, centre);
  let borders = 0;
  let patches = 0;
  let tokens = 0;
  for (let side = 0; side < 6; side++) {
    const terrain = pixels[side];
    const beside = pixels[(side + 1) % 6];
    const border = pixels[6 + side];
    const beyond = pixels[12 + side];
    const corner = pixels[18 + side];
    const token = pixels[24 + side];
    if ((terrain | beside | border | beyond | corner | token) < 0) continue;
    const r = red[terrain];
    const g = green[terrain];
    const b = blue[terrain];
    const toBorder = (red[border] + green[border] + blue[border] - r - g - b) / 3;
    const toCorner = (red[corner] + green[corner] + blue[corner] - r - g - b) / 3;
    const within = colourGap(red[beside] - r, green[beside] - g, blue[beside] - b);
    const across = colourGap(red[beyond] - r, green[beyond] - g, blue[beyond] - b);
    borders += vote(toBorder, CLEAR_SHADE) + vote(toCorner, CLEAR_SHADE);
    patches += (across - within) / (across + within + CLEAR_COLOUR);
    tokens += vote(blue[token] - b, CLEAR_SHADE);
  }
  // A border that is dark all round counts too, but for two votes less.
  if (borders < -1) borders = -borders - 2;
  return ((BORDER_SHARE * borders) / 2 + PATCH_SHARE * patches + TOKEN_SHARE * tokens) / 6;
}

function vote(step: number, clear: number): number {
  return step / (step < 0 ? clear - step : clear + step);
}

/** Hue counts for more than shade, which also varies within a tile's picture. */
function colourGap(red: number, green: number, blue: number): number {
  return (
    2 * (red > green ? red - green : green - red) +
    (green > blue ? green - blue : blue - green) +
    0.5 * (green > 0 ? green : -green)
  );
}

/** The votes, added up, that the first of each two points is bluer than the second. */
export function seaVotes(planes: Planes, points: Float64Array, map: Homography, slide = IN_PLACE): number {
  const { red, blue } = planes;
  locate(planes, points, map, slide);
  let sum = 0;
  for (let at = 0, end = points.length / 2; at < end; at += 2) {
    const sea = pixels[at];
    const land = pixels[at + 1];
    if ((sea | land) >= 0) sum += vote(blue[sea] - red[sea] - blue[land] + red[land], CLEAR_HUE);
  }
  return sum;
}

/** One tile's part of the island's likeness, with its coast, once it is moved by `slide`. */
export function partLikeness(planes: Planes, map: Homography, tile: number, slide: Point): number {
  const inland = tileLikeness(planes, map, { x: TILES[tile].x + slide.x, y: TILES[tile].y + slide.y });
  const shore = seaVotes(planes, SHORE_POINTS[tile], map, slide);
  return ((1 - SHORE_SHARE) * inland) / TILES.length + (SHORE_SHARE * shore) / (2 * COAST.length);
}

/** The mean of `tileLikeness` over some places. */
export function inlandLikeness(planes: Planes, map: Homography, centres: readonly Point[]): number {
  return centres.reduce((sum, centre) => sum + tileLikeness(planes, map, centre), 0) / centres.length;
}

/** The mean vote along as much of the coast as is in view. */
export function coastLikeness(planes: Planes, map: Homography): number {
  const inView = COAST.map((_, coast) => project(map, offshore(coast, 0.6))).filter(
    ({ x, y }) => x >= 0 && y >= 0 && x < planes.width && y < planes.height,
  );
  const votes = SHORE_POINTS.reduce((sum, points) => sum + seaVotes(planes, points, map), 0);
  return votes / Math.max(1, 2 * inView.length);
}

/** How much the picture looks like an island under this map: about 0 by chance, and 1 at most. */
export function judge(planes: Planes, map: Homography): Fit {
  let likeness = 0;
  for (let tile = 0; tile < TILES.length; tile++) likeness += partLikeness(planes, map, tile, IN_PLACE);
  return { map, likeness };
}

/** The maps as fits, best first. */
export function ranked(planes: Planes, maps: readonly Homography[]): Fit[] {
  return maps.map((map) => judge(planes, map)).sort(bestFirst);
}
