import type { Point } from "@island/shared";
import { loadNets } from "./nets";
import { observeBoard, suggestBoard, type Suggestions } from "./observe";
import { decodePhoto, smallJpeg } from "./photo";

export type Recognition =
  | (Suggestions & {
      status: "review";
      /** A small upright JPEG without metadata, to store. */
      photo: Uint8Array;
    })
  | { status: "failed"; reason: string };

/** Throws an ApiError for a file that is no usable photo. The caller checks `handleFault`. */
export type Recogniser = (image: Uint8Array, corners: Point[]) => Promise<Recognition>;

export async function loadRecogniser(): Promise<Recogniser> {
  const nets = await loadNets();
  return async (image, corners) => {
    const photo = await decodePhoto(image);
    // sharp shrinks the photo on a thread of its own while this one reads the board.
    const [stored, seen] = await Promise.all([smallJpeg(photo), observeBoard(nets, photo, corners)]);
    if ("reason" in seen) return { status: "failed", reason: seen.reason };
    return { status: "review", ...suggestBoard(seen), photo: stored };
  };
}
