import { distance } from "../board/geometry";
import { HANDLE_POINTS } from "../scan/handles";
import { compose, invert, project, type Homography } from "../scan/homography";

/** A map from board space to pixels, and how well the picture bears it out. */
export interface Fit {
  map: Homography;
  likeness: number;
}

export function bestFirst(a: { likeness: number }, b: { likeness: number }): number {
  return b.likeness - a.likeness;
}

/** Whether two maps put the handles within this many tile radii of each other, in any order. */
export function samePlace(a: Homography, b: Homography, within: number): boolean {
  const between = compose(invert(a), b);
  return HANDLE_POINTS.every((handle) => {
    const moved = project(between, handle);
    return HANDLE_POINTS.some((other) => distance(moved, other) < within);
  });
}
