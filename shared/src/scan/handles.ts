import { COAST, distance, type Point } from "../board/geometry";
import { fitHomography, type Homography } from "./homography";

/** Where the six handles lie in board space: the middle of each corner tile's outermost edge. */
export const HANDLE_POINTS: readonly Point[] = COAST.filter((_, coast) => coast % 5 === 0).map(
  ({ x, y }) => ({ x, y }),
);

/** Handles are fractions of the upright photo, and may lie outside it because people clip the island. */
export const HANDLE_RANGE = { min: -0.5, max: 1.5 };

const MIN_HANDLE_GAP = 0.02;

export type HandleFault = "outside" | "collapsed" | "crossed";

export const HANDLE_FAULT_MESSAGES: Record<HandleFault, string> = {
  outside: "A handle is too far outside the photo. Move it closer.",
  collapsed: "The handles are too close together. Spread them around the island.",
  crossed: "The handles are crossed. Place them clockwise around the island.",
};

/** Why six handles cannot outline an island, or null when they can. */
export function handleFault(corners: readonly Point[]): HandleFault | null {
  "worklet";
  let leftTurn = false;
  for (let index = 0; index < corners.length; index++) {
    const from = corners[index];
    const to = corners[(index + 1) % corners.length];
    if (Math.min(from.x, from.y) < HANDLE_RANGE.min || Math.max(from.x, from.y) > HANDLE_RANGE.max)
      return "outside";
    if (distance(from, to) < MIN_HANDLE_GAP) return "collapsed";
    // In a convex, clockwise outline every other handle lies to the right of each side.
    for (let step = 2; step < corners.length; step++) {
      const other = corners[(index + step) % corners.length];
      if ((to.x - from.x) * (other.y - from.y) - (to.y - from.y) * (other.x - from.x) <= 0) leftTurn = true;
    }
  }
  return leftTurn ? "crossed" : null;
}

/** The map from board space to whatever space the six handles are given in. */
export function boardToHandles(corners: readonly Point[]): Homography | null {
  "worklet";
  return fitHomography(HANDLE_POINTS, corners);
}
