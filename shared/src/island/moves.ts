import type { Point } from "../board/geometry";
import type { Homography } from "../scan/homography";

// Maps from board space to itself. Composed with a guess, they give the guesses near it.

/** Of the circle that is as large as the island, in tile radii. */
export const ISLAND_RADIUS = 4;

export function shift({ x, y }: Point): Homography {
  return [1, 0, x, 0, 1, y, 0, 0, 1];
}

export function turn(angle: number): Homography {
  return [Math.cos(angle), -Math.sin(angle), 0, Math.sin(angle), Math.cos(angle), 0, 0, 0, 1];
}

/** Perspective that moves the centre tile by this much and leaves the island's outline about where it is. */
export function tilt({ x, y }: Point): Homography {
  return [1, 0, x, 0, 1, y, x / ISLAND_RADIUS ** 2, y / ISLAND_RADIUS ** 2, 1];
}
