import type { HarborSuggestion, Point, TileSuggestion } from "@island/shared";
import { decodePhoto } from "./photo";

export type Recognition =
  | {
      status: "review";
      suggestions: TileSuggestion[];
      harborSuggestions: HarborSuggestion[];
      /** A small upright JPEG without metadata, to store. */
      photo: Uint8Array;
    }
  | { status: "failed"; reason: string };

/** Throws an ApiError for a file that is no usable photo. The caller checks `handleFault`. */
export type Recogniser = (image: Uint8Array, corners: Point[]) => Promise<Recognition>;

export async function loadRecogniser(): Promise<Recogniser> {
  return async (image) => {
    await decodePhoto(image);
    return { status: "failed", reason: "This server cannot read boards yet." };
  };
}
