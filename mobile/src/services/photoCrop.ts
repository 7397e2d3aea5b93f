import type { Homography } from "@island/shared";
import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkImage,
  type SkSurface,
} from "@shopify/react-native-skia";
import type { Patch } from "@/lib/scan/straighten";

const SIDE = 288;
const QUALITY = 88;

let surface: SkSurface | null = null;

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
  surface ??= Skia.Surface.Make(SIDE, SIDE);
  if (!surface) return null;
  const canvas = surface.getCanvas();
  const scale = SIDE / 2 / patch.reach;
  canvas.clear(Skia.Color(backdrop));
  canvas.save();
  canvas.translate(SIDE / 2, SIDE / 2);
  canvas.scale(scale, scale);
  canvas.rotate(patch.turn, 0, 0);
  canvas.translate(-patch.x, -patch.y);
  canvas.concat(toBoard);
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None);
  canvas.restore();
  const crop = surface.makeImageSnapshot();
  const encoded = crop.encodeToBase64(ImageFormat.JPEG, QUALITY);
  crop.dispose();
  return `data:image/jpeg;base64,${encoded}`;
}
