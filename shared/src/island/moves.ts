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

/** Every way to change a map by about `step` tile radii, each with its opposite. */
export function nudges(step: number): Homography[][] {
  const [forth, back] = [step, -step].map((size) => {
    const part = size / ISLAND_RADIUS;
    const half = part / 2;
    const bend = half / ISLAND_RADIUS;
    return [
      shift({ x: size, y: 0 }),
      shift({ x: 0, y: size }),
      turn(part),
      [1 + part, 0, 0, 0, 1, 0, 0, 0, 1],
      [1, 0, 0, 0, 1 + part, 0, 0, 0, 1],
      [1, part, 0, part, 1, 0, 0, 0, 1],
      tilt({ x: size, y: 0 }),
      tilt({ x: 0, y: size }),
      // One side of the island moves while the other stays.
      [1 + half, 0, 0, 0, 1, 0, -bend, 0, 1],
      [1 + half, 0, 0, 0, 1, 0, bend, 0, 1],
      [1, 0, 0, 0, 1 + half, 0, 0, -bend, 1],
      [1, 0, 0, 0, 1 + half, 0, 0, bend, 1],
    ];
  });
  return forth.map((move, index) => [move, back[index]]);
}
