import { type Point, planUpload, shrunkTo, UPLOAD_LIMIT } from "@island/shared";
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageResult,
  SaveFormat,
} from "expo-image-manipulator";
import type { DraftPhoto } from "@/lib/scan/draft";
import type { ScanUpload } from "./islandApi";
import { asFormFile, byteSize, keepPhoto, photoUri } from "./photoFiles";
import type { PickedPhoto } from "./photoPicker";

/** Leaves a sharp crop where the island fills half of the photo, and fits any phone's texture limit. */
const STORED_SIDE = 2400;
const STORED_QUALITY = 0.92;
const UPLOAD_QUALITIES = [0.88, 0.78, 0.65, 0.5, 0.35];

/** Saves at the first quality that fits `maxBytes`. The JPEG is made from upright pixels, so it has no metadata. */
async function saveJpeg(
  context: ImageManipulatorContext,
  qualities: number[],
  maxBytes: number,
): Promise<ImageResult> {
  const image = await context.renderAsync();
  try {
    for (let index = 0; ; index++) {
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: qualities[index] });
      if (index === qualities.length - 1 || (await byteSize(saved.uri)) <= maxBytes) return saved;
    }
  } finally {
    // A full-size bitmap is too large to leave to the garbage collector.
    image.release();
    context.release();
  }
}

export async function storePhoto(name: string, picked: PickedPhoto): Promise<DraftPhoto> {
  const context = ImageManipulator.manipulate(picked.uri);
  // By width alone, so that proportions hold even where the picker gave the size before turning it upright.
  if (Math.max(picked.width, picked.height) > STORED_SIDE)
    context.resize({ width: shrunkTo(picked, STORED_SIDE).width });
  const { uri, width, height } = await saveJpeg(context, [STORED_QUALITY], Infinity);
  await keepPhoto(name, uri);
  return { name, width, height };
}

export async function storedUri({ name }: DraftPhoto): Promise<string> {
  const uri = await photoUri(name);
  if (!uri) throw new Error("The scan's photo is no longer stored.");
  return uri;
}

/** The island and its harbors as a small JPEG, with the handles as fractions of it. */
export async function prepareUpload(
  photo: DraftPhoto,
  handles: Point[],
): Promise<Pick<ScanUpload, "image" | "corners">> {
  const { crop, size, corners } = planUpload(photo, handles);
  const context = ImageManipulator.manipulate(await storedUri(photo));
  context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
  if (size.width < crop.width || size.height < crop.height) context.resize(size);
  const { uri } = await saveJpeg(context, UPLOAD_QUALITIES, UPLOAD_LIMIT.bytes);
  return { image: await asFormFile(uri), corners };
}
