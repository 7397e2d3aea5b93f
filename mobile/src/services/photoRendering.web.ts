import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";
import type { PhotoEdits, RenderedPhoto } from "./photoRendering";

/** On a canvas, since expo-image-manipulator's web build resamples in JavaScript and then encodes a needless PNG. */
export async function renderPhoto(uri: string, { crop, width }: PhotoEdits): Promise<RenderedPhoto> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const part = crop ?? { x: 0, y: 0, width: bitmap.width, height: bitmap.height };
  const canvas = document.createElement("canvas");
  canvas.width = width ?? part.width;
  canvas.height = Math.round((canvas.width * part.height) / part.width);
  // The pixels are only read back, so a trip to the GPU would be wasted.
  const context = canvas.getContext("2d", { alpha: false, willReadFrequently: true });
  if (!context) throw new Error("The browser has no canvas to spare.");
  context.imageSmoothingQuality = "medium";
  context.scale(canvas.width / part.width, canvas.height / part.height);
  context.drawImage(bitmap, -part.x, -part.y);
  bitmap.close();
  const size = { width: canvas.width, height: canvas.height };
  return {
    ...size,
    toSkia() {
      const { buffer } = context.getImageData(0, 0, size.width, size.height).data;
      const format = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
      return Skia.Image.MakeImage(format, Skia.Data.fromBytes(new Uint8Array(buffer)), 4 * size.width);
    },
    async save(quality) {
      const jpeg = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, "image/jpeg", quality));
      if (!jpeg) throw new Error("The browser cannot encode the photo.");
      return URL.createObjectURL(jpeg);
    },
    release() {
      canvas.width = 0;
    },
  };
}
