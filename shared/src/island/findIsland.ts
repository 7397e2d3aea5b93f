import { nearestIndex, TILES, type Point } from "../board/geometry";
import { HANDLE_POINTS, handleFault } from "../scan/handles";
import { project } from "../scan/homography";
import type { Fit } from "./fits";
import { coastLikeness, inlandLikeness } from "./likeness";
import { splitPlanes, type Planes, type Rgba } from "./planes";
import { searchIsland } from "./search";

/** The length, in pixels, that a photo is shrunk to for the search. */
export const THUMBNAIL_SIDE = 320;

/** In pixels. A narrower picture cannot show five rows of tiles. */
const MIN_SIDE = 32;
/** Anything warm on a blue ground has a coast, so the tiles must show too. */
const MIN_INLAND_LIKENESS = 0.21;
/** The best fit to a cluttered table can come near this, so one below it needs a clear coast as well. */
const BEYOND_CHANCE = 0.36;
const MIN_COAST_LIKENESS = 0.45;

function isIsland(planes: Planes, { map, likeness }: Fit): boolean {
  return (
    inlandLikeness(planes, map, TILES) >= MIN_INLAND_LIKENESS &&
    (likeness >= BEYOND_CHANCE || coastLikeness(planes, map) >= MIN_COAST_LIKENESS)
  );
}

/**
 * The six handles of the island in an upright thumbnail of at most `THUMBNAIL_SIDE`, or null when it shows none.
 * They are fractions of its width and height, clockwise from the one nearest its top left.
 */
export function findIsland(rgba: Rgba, width: number, height: number): Point[] | null {
  if (rgba.length !== 4 * width * height)
    throw new RangeError(
      `A ${width}x${height} RGBA picture has ${4 * width * height} bytes, not ${rgba.length}.`,
    );
  if (Math.min(width, height) < MIN_SIDE) return null;
  const planes = splitPlanes(rgba, width, height);
  const best = searchIsland(planes);
  if (!best || !isIsland(planes, best)) return null;

  const pixels = HANDLE_POINTS.map((point) => project(best.map, point));
  const first = nearestIndex(pixels, { x: 0, y: 0 });
  const corners = [...pixels.slice(first), ...pixels.slice(0, first)].map(({ x, y }) => ({
    x: x / width,
    y: y / height,
  }));
  return handleFault(corners) ? null : corners;
}
