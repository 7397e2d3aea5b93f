import { nearestIndex, type Point } from "../board/geometry";
import { HANDLE_POINTS, handleFault } from "../scan/handles";
import { project } from "../scan/homography";
import { guessFromTokens } from "./lattice";
import { guessFromCoast } from "./coast";
import { blurred, splitPlanes } from "./planes";
import { search } from "./refine";

const MIN_LIKENESS = 0.25;

/**
 * The six handles of the island in an upright thumbnail of at most 320 px, or null when it shows none.
 * They are fractions of its width and height, clockwise from the one nearest its top left.
 */
export function findIsland(
  rgba: Uint8Array | Uint8ClampedArray,
  width: number,
  height: number,
): Point[] | null {
  const sharp = splitPlanes(rgba, width, height);
  const planes = {
    paleness: blurred(sharp.paleness),
    brightness: blurred(sharp.brightness),
    blueness: blurred(sharp.blueness),
  };
  const best = search(planes, [...guessFromTokens(planes), ...guessFromCoast(planes.blueness)]);
  if (!best || best.likeness < MIN_LIKENESS) return null;
  const pixels = HANDLE_POINTS.map((point) => project(best.map, point));
  const first = nearestIndex(pixels, { x: 0, y: 0 });
  const corners = [...pixels.slice(first), ...pixels.slice(0, first)].map(({ x, y }) => ({
    x: x / width,
    y: y / height,
  }));
  return handleFault(corners) ? null : corners;
}
