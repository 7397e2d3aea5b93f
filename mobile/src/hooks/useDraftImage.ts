import type { SkImage } from "@shopify/react-native-skia";
import { useQuery } from "@tanstack/react-query";
import type { ScanDraft } from "@/lib/scan/draft";
import { decodedPhotoQuery } from "@/store/scanPhoto";

/** The draft's photo, decoded once. Null while it loads, and when it is lost. */
export function useDraftImage({ photo }: Pick<ScanDraft, "photo">): SkImage | null {
  return useQuery(decodedPhotoQuery(photo)).data ?? null;
}

export function usePhotoIsLost({ photo }: Pick<ScanDraft, "photo">): boolean {
  return useQuery(decodedPhotoQuery(photo)).isError;
}
