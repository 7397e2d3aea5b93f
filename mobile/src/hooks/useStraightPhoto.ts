import type { Homography, Point } from "@island/shared";
import type { SkImage } from "@shopify/react-native-skia";
import { useQueries } from "@tanstack/react-query";
import { useMemo } from "react";
import type { AlignedPhoto } from "@/lib/scan/draft";
import { photoToBoard } from "@/lib/scan/straighten";
import { decodedPhotoQuery } from "@/store/scanPhoto";

export interface StraightPhoto {
  image: SkImage;
  corners: readonly Point[];
  toBoard: Homography;
}

/** A stored photo with its map to board space. Null until it is decoded, and where there is none or it is lost. */
export function useStraightPhoto(photo: AlignedPhoto | null): StraightPhoto | null {
  const image = useQueries({ queries: (photo ? [photo] : []).map(decodedPhotoQuery) }).at(0)?.data;
  const corners = photo?.corners;
  return useMemo(() => {
    if (!image || !corners) return null;
    const toBoard = photoToBoard(corners, { width: image.width(), height: image.height() });
    return toBoard && { image, corners, toBoard };
  }, [image, corners]);
}
