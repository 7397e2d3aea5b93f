import { findIsland, type Point, shrunkTo, THUMBNAIL_SIDE } from "@island/shared";
import { AlphaType, ColorType, FilterMode, MipmapMode, Skia, type SkImage } from "@shopify/react-native-skia";
import type { DraftPhoto } from "@/lib/scan/draft";
import { storedUri } from "./photoEncoding";

export async function decodePhoto(photo: DraftPhoto): Promise<SkImage> {
  const image = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(await storedUri(photo)));
  if (!image) throw new Error("The scan's photo cannot be decoded.");
  return image;
}

/** The six handles of the island in a photo, or null when none is found. */
export function locateIsland(image: SkImage): Point[] | null {
  const { width, height } = shrunkTo({ width: image.width(), height: image.height() }, THUMBNAIL_SIDE);
  const surface = Skia.Surface.Make(width, height);
  if (!surface) return null;
  const canvas = surface.getCanvas();
  canvas.scale(width / image.width(), height / image.height());
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  const thumbnail = surface.makeImageSnapshot();
  const rgba = thumbnail.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  thumbnail.dispose();
  surface.dispose();
  return rgba && findIsland(rgba as Uint8Array, width, height);
}
