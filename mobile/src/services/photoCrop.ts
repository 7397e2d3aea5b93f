import type { Homography } from "@island/shared";
import { FilterMode, ImageFormat, MipmapMode, Skia, type SkImage } from "@shopify/react-native-skia";
import type { Patch } from "@/lib/scan/straighten";

const QUALITY = 88;

/**
 * A patch of the straightened photo as a data address. Drawn off screen for a plain Image, because
 * a browser keeps only a few canvases alive and would drop the board's for a row of crops.
 */
export function cropPhoto(
  image: SkImage,
  toBoard: Homography,
  patch: Patch,
  backdrop: string,
): string | null {
  const side = patch.pixels;
  const surface = Skia.Surface.Make(side, side);
  if (!surface) return null;
  const canvas = surface.getCanvas();
  const scale = side / 2 / patch.reach;
  canvas.clear(Skia.Color(backdrop));
  canvas.save();
  canvas.translate(side / 2, side / 2);
  canvas.scale(scale, scale);
  canvas.rotate(patch.turn, 0, 0);
  canvas.translate(-patch.x, -patch.y);
  canvas.concat(toBoard);
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None);
  canvas.restore();
  const crop = surface.makeImageSnapshot();
  const encoded = crop.encodeToBase64(ImageFormat.JPEG, QUALITY);
  crop.dispose();
  surface.dispose();
  return `data:image/jpeg;base64,${encoded}`;
}
