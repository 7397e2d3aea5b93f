// A shape that looks flattened from top to bottom was seen at a slant, which with a phone's lens tells the perspective.
import type { Point } from "../board/geometry";
import type { Size } from "../scan/crop";
import { project, type Homography } from "../scan/homography";
import { composeAll, keystone, translation } from "../scan/moves";

/** Of the circle that is as large as the island, in tile radii. An outline is an affine map of that circle. */
export const ISLAND_RADIUS = 4;

/** In lengths of the picture. */
const FOCAL_LENGTH = 1;
/** In tile radii. */
const MAX_CENTRE_SHIFT = 1.8;

/** How much larger things look for each pixel down the picture, where an affine map holds. */
function growth(map: Homography, { width, height }: Size): number {
  const flatness = Math.min(1, Math.hypot(map[3], map[4]) / Math.hypot(map[0], map[1]));
  return Math.tan(Math.acos(flatness)) / (FOCAL_LENGTH * Math.max(width, height));
}

/** The map with perspective that agrees with an affine one around a point of board space. */
export function inPerspective(map: Homography, around: Point, picture: Size): Homography {
  const { x, y } = project(map, around);
  const slant = keystone({ x: 0, y: -growth(map, picture) });
  return composeAll(translation({ x, y }), slant, translation({ x: -x, y: -y }), map);
}

/** How far above an outline's middle its centre tile should lie, in tile radii. */
export function centreShift(outline: Homography, picture: Size): number {
  const shift = ISLAND_RADIUS ** 2 * Math.hypot(outline[3], outline[4]) * growth(outline, picture);
  return Math.min(MAX_CENTRE_SHIFT, shift);
}
