import type { HarborType } from "../board/pieces";

/** A side of the frame covers this many coast positions. */
export const SIDE_LENGTH = 5;

export type FramePiece = readonly { offset: number; type: HarborType }[];

/** The six pieces of the sea frame, which can be joined in any order. */
export const FRAME_PIECES: readonly FramePiece[] = [
  ...(["generic3", "ore", "wood"] as const).map((type) => [{ offset: 2, type }]),
  ...(["wheat", "sheep", "brick"] as const).map((type) => [
    { offset: 0, type: "generic3" as const },
    { offset: 3, type },
  ]),
];
