import sharp from "sharp";
import { checkHeader, damagedPhoto } from "./photoHeader";

/** An upright sRGB picture, three bytes to a pixel. */
export interface Photo {
  pixels: Uint8Array;
  width: number;
  height: number;
}

const WORKING_SIZE = 1600;
const STORED_SIZE = 720;

// Every upload is new, so libvips' cache would only hold memory.
sharp.cache(false);

export async function decodePhoto(image: Uint8Array): Promise<Photo> {
  await checkHeader(image);
  const { data, info } = await sharp(image, { autoOrient: true, failOn: "error" })
    .resize(WORKING_SIZE, WORKING_SIZE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw damagedPhoto();
    });
  return { pixels: data, width: info.width, height: info.height };
}

/** A small JPEG to store. It is made from bare pixels, so it carries no metadata. */
export function smallJpeg({ pixels, width, height }: Photo): Promise<Uint8Array> {
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .resize(STORED_SIZE, STORED_SIZE, { fit: "inside", withoutEnlargement: true, kernel: "linear" })
    .jpeg({ quality: 72, optimiseCoding: false })
    .toBuffer();
}
