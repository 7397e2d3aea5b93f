import type { Homography, Point } from "@island/shared";
import type { SkImage } from "@shopify/react-native-skia";
import { useMemo } from "react";
import type { ScanDraft } from "@/lib/scan/draft";
import { photoToBoard } from "@/lib/scan/straighten";
import { useDraftImage } from "./useDraftImage";

export interface StraightPhoto {
  image: SkImage;
  corners: readonly Point[];
  toBoard: Homography;
}

/** The draft's photo with its map to board space, or null until it is decoded. */
export function useStraightPhoto(draft: ScanDraft): StraightPhoto | null {
  const image = useDraftImage(draft);
  const { corners } = draft;
  return useMemo(() => {
    if (!image) return null;
    const toBoard = photoToBoard(corners, { width: image.width(), height: image.height() });
    return toBoard && { image, corners, toBoard };
  }, [image, corners]);
}
