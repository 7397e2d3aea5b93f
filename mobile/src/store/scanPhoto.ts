import type { SkImage } from "@shopify/react-native-skia";
import type { QueryExecuteOptions } from "@tanstack/react-query";
import { type DraftPhoto, newDraft } from "@/lib/scan/draft";
import { newId } from "@/services/newId";
import { storePhoto } from "@/services/photoEncoding";
import { pendingPhoto, type PickedPhoto } from "@/services/photoPicker";
import { decodePhoto, locateIsland } from "@/services/photoPixels";
import { queryClient } from "./api";
import { replaceDraft } from "./useScanDraftStore";

/** Every step draws the same decoded image. */
export function decodedPhotoQuery(
  photo: DraftPhoto,
): QueryExecuteOptions<SkImage> & { queryKey: string[]; staleTime: number } {
  return {
    queryKey: ["scan-photo", photo.name],
    queryFn: () => decodePhoto(photo),
    staleTime: Infinity,
    structuralSharing: false,
  };
}

/** The earlier draft goes only once the new photo is safely stored. */
export async function startDraft(picked: PickedPhoto): Promise<void> {
  const id = newId();
  const { photo, decoded } = await storePhoto(`${id}.jpg`, picked);
  const image = await queryClient.query({
    ...decodedPhotoQuery(photo),
    initialData: decoded ?? undefined,
  });
  replaceDraft(newDraft(id, photo, locateIsland(image)));
}

/** Starts a draft from a photo that Android's picker still holds. Resolves to whether there was one. */
export async function recoverPendingPhoto(): Promise<boolean> {
  const picked = await pendingPhoto();
  if (picked) await startDraft(picked);
  return picked !== null;
}
