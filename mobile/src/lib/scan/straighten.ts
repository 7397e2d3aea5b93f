import {
  boardToHandles,
  COAST,
  compose,
  invert,
  offshore,
  project,
  scaling,
  TILES,
  type Homography,
  type Point,
  type Size,
} from "@island/shared";

/** A square of the straightened photo, in board space. */
export interface Patch extends Point {
  /** Half its side. */
  reach: number;
  /** How far it is turned clockwise for showing, in degrees. */
  turn: number;
  /** Its side when drawn. */
  pixels: number;
}

/** How far out to sea the middle of a harbor's sign lies, in tile radii. Editions range from 0.4 to 0.9. */
export const SIGN_REACH = 0.68;

/** The map from the photo's pixels to board space. */
export function photoToBoard(corners: readonly Point[], { width, height }: Size): Homography | null {
  const toFractions = boardToHandles(corners);
  return toFractions && invert(compose(scaling(width, height), toFractions));
}

export function isInPhoto(corners: readonly Point[], point: Point): boolean {
  const toFractions = boardToHandles(corners);
  if (!toFractions) return false;
  const { x, y } = project(toFractions, point);
  return Math.min(x, y) >= 0 && Math.max(x, y) <= 1;
}

export function tilePatch(index: number): Patch {
  const { x, y } = TILES[index];
  return { x, y, reach: 1, turn: 0, pixels: 288 };
}

/** A thumbnail has room only for the sign. A question shows the piers too, by which the place is judged. */
const HARBOR_VIEWS = { sign: { reach: 0.55, pixels: 144 }, piers: { reach: 0.68, pixels: 288 } };

/** Turned so that the island is above, as the harbor is printed for a player on that side. */
export function harborPatch(coast: number, view: keyof typeof HARBOR_VIEWS): Patch {
  const { x, y } = COAST[coast].outward;
  return {
    ...offshore(coast, SIGN_REACH),
    ...HARBOR_VIEWS[view],
    turn: (Math.atan2(x, y) * 180) / Math.PI,
  };
}
