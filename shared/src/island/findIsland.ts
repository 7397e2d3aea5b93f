import { nearestIndex, TILES, type Point } from "../board/geometry";
import { HANDLE_POINTS, handleFault } from "../scan/handles";
import { project } from "../scan/homography";
import { inlandLikeness } from "./likeness";
import { splitPlanes } from "./planes";
import { searchIsland } from "./search";

/** In pixels. A narrower picture cannot show five rows of tiles. */
const MIN_SIDE = 32;
const MIN_LIKENESS = 0.3;
/** Anything warm on a blue ground has a coast, so the tiles must show too. */
const MIN_INLAND_LIKENESS = 0.1;

/**
 * The six handles of the island in an upright thumbnail of at most 320 px, or null when it shows none.
 * They are fractions of its width and height, clockwise from the one nearest its top left.
 */
export function findIsland(
  rgba: Uint8Array | Uint8ClampedArray,
  width: number,
  height: number,
): Point[] | null {
  if (rgba.length !== 4 * width * height)
    throw new RangeError(
      `A ${width}x${height} RGBA picture has ${4 * width * height} bytes, not ${rgba.length}.`,
    );
  if (Math.min(width, height) < MIN_SIDE) return null;
  const planes = splitPlanes(rgba, width, height);
  const best = searchIsland(planes);
  if (!best || best.likeness < MIN_LIKENESS) return null;
  const inland = TILES.reduce((sum, _, tile) => sum + inlandLikeness(planes, best.map, tile), 0);
  if (inland < MIN_INLAND_LIKENESS) return null;

  const pixels = HANDLE_POINTS.map((point) => project(best.map, point));
  const first = nearestIndex(pixels, { x: 0, y: 0 });
  const corners = [...pixels.slice(first), ...pixels.slice(0, first)].map(({ x, y }) => ({
    x: x / width,
    y: y / height,
  }));
  return handleFault(corners) ? null : corners;
}
