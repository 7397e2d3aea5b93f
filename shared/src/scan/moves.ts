import type { Point } from "../board/geometry";
import { compose, type Homography } from "./homography";

// The simple maps that every other is composed of.

export const IDENTITY: Homography = [1, 0, 0, 0, 1, 0, 0, 0, 1];

export function translation({ x, y }: Point): Homography {
  return [1, 0, x, 0, 1, y, 0, 0, 1];
}

/** Clockwise, in radians. */
export function rotation(angle: number): Homography {
  return [Math.cos(angle), -Math.sin(angle), 0, Math.sin(angle), Math.cos(angle), 0, 0, 0, 1];
}

export function scaling(across: number, down = across): Homography {
  return [across, 0, 0, 0, down, 0, 0, 0, 1];
}

/** What a camera sees from `range` away, when it leans from overhead toward the bottom edge by `angle` radians. */
export function leaning(angle: number, range: number): Homography {
  return [1, 0, 0, 0, Math.cos(angle), 0, 0, -Math.sin(angle) / range, 1];
}

/** Perspective that leaves the origin's surroundings alone. Depth grows by this much for each unit along each axis. */
export function keystone({ x, y }: Point): Homography {
  return [1, 0, 0, 0, 1, 0, x, y, 1];
}

/** Perspective that moves the origin by `shift`, and leaves the circle of this radius about where it is. */
export function tilt(shift: Point, radius: number): Homography {
  return [1, 0, shift.x, 0, 1, shift.y, shift.x / radius ** 2, shift.y / radius ** 2, 1];
}

/** The map that applies the last of `maps` first, as `compose` does. */
export function composeAll(...maps: Homography[]): Homography {
  return maps.reduce(compose);
}
