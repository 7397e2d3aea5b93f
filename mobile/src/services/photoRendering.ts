import type { Box } from "@island/shared";
import type { SkImage } from "@shopify/react-native-skia";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

export interface PhotoEdits {
  /** In the upright photo's pixels. */
  crop?: Box;
  /** What to shrink it to after that, in proportion. */
  width?: number;
}

/** Upright pixels and nothing else, so a JPEG of them has no metadata. */
export interface RenderedPhoto {
  width: number;
  height: number;
  /** Gives the address of a temporary JPEG. */
  save: (quality: number) => Promise<string>;
  /** Where the pixels can be handed over as they are, which saves decoding that JPEG. */
  toSkia?: () => SkImage | null;
  /** A bitmap is too large to leave to the garbage collector. */
  release: () => void;
}

export async function renderPhoto(uri: string, { crop, width }: PhotoEdits): Promise<RenderedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  if (crop) context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
  if (width) context.resize({ width });
  const image = await context.renderAsync().finally(() => context.release());
  return {
    width: image.width,
    height: image.height,
    save: async (compress) => (await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri,
    release: () => image.release(),
  };
}
