import { type Point, planUpload, shrunkTo, type Size, UPLOAD_LIMIT } from "@island/shared";
import type { SkImage } from "@shopify/react-native-skia";
import type { DraftPhoto } from "@/lib/scan/draft";
import type { ScanUpload } from "./islandApi";
import { asFormFile, byteSize, discardTemporary, keepPhoto, photoUri } from "./photoFiles";
import type { PickedPhoto } from "./photoPicker";
import { type RenderedPhoto, renderPhoto } from "./photoRendering";

/** Leaves a sharp crop where the island fills half of the photo, and fits any phone's texture limit. */
const STORED_SIDE = 2000;
const STORED_QUALITY = 0.92;
const UPLOAD_QUALITIES = [0.88, 0.78, 0.65, 0.5, 0.35];

function widthIfSmaller(size: Size, original: Size): number | undefined {
  return size.width < original.width ? size.width : undefined;
}

/** Keeps an upright copy without metadata, and discards the picker's own, which says where it was taken. */
export async function storePhoto(
  name: string,
  picked: PickedPhoto,
): Promise<{ photo: DraftPhoto; decoded?: SkImage | null }> {
  const width = widthIfSmaller(shrunkTo(picked, STORED_SIDE), picked);
  const image = await renderPhoto(picked.uri, { width }).finally(() => discardTemporary(picked.uri));
  try {
    const kept = image.save(STORED_QUALITY).then((uri) => keepPhoto(name, uri));
    const decoded = image.toSkia?.();
    await kept;
    return { photo: { name, width: image.width, height: image.height }, decoded };
  } finally {
    image.release();
  }
}

export async function storedUri({ name }: DraftPhoto): Promise<string> {
  const uri = await photoUri(name);
  if (!uri) throw new Error("The scan's photo is no longer stored.");
  return uri;
}

/** Saves at the first quality that fits an upload, or else at the last. */
async function saveSmall(image: RenderedPhoto, [quality, ...lower]: number[]): Promise<string> {
  const uri = await image.save(quality);
  if (lower.length === 0 || (await byteSize(uri)) <= UPLOAD_LIMIT.bytes) return uri;
  discardTemporary(uri);
  return saveSmall(image, lower);
}

/** Lends `send` a small JPEG of the island and its harbors, with the handles as fractions of it. */
export async function withUpload<Reply>(
  photo: DraftPhoto,
  handles: Point[],
  send: (upload: Pick<ScanUpload, "image" | "corners">) => Promise<Reply>,
): Promise<Reply> {
  const { crop, size, corners } = planUpload(photo, handles);
  const image = await renderPhoto(await storedUri(photo), { crop, width: widthIfSmaller(size, crop) });
  const uri = await saveSmall(image, UPLOAD_QUALITIES).finally(image.release);
  try {
    return await send({ image: await asFormFile(uri), corners });
  } finally {
    discardTemporary(uri);
  }
}
