import { ApiError } from "@island/shared";
import sharp from "sharp";

/** An upright sRGB picture, three bytes to a pixel. */
export interface Photo {
  pixels: Uint8Array;
  width: number;
  height: number;
}

const MAX_PIXELS = 64_000_000;
const WORKING_SIZE = 1600;
const STORED_SIZE = 720;
const FORMATS = ["jpeg", "png", "webp"];

// Every upload is new, so libvips' cache would only hold memory.
sharp.cache(false);

function damaged(): ApiError {
  return new ApiError("damaged_image", "The photo is damaged or incomplete. Take it again.");
}

function unsupported(): ApiError {
  return new ApiError("unsupported_media", "That file is not a JPEG, PNG or WebP photo.");
}

async function checkHeader(image: Uint8Array): Promise<void> {
  if (image.length === 0) throw new ApiError("damaged_image", "The photo is empty. Take it again.");
  const { format, width, height } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch((error: Error) => {
      throw error.message.includes("unsupported image format") ? unsupported() : damaged();
    });
  if (!FORMATS.includes(format)) throw unsupported();
  if (width * height > MAX_PIXELS)
    throw new ApiError("too_large", "The photo is larger than 64 megapixels. Send a smaller one.");
}

export async function decodePhoto(image: Uint8Array): Promise<Photo> {
  await checkHeader(image);
  const { data, info } = await sharp(image, { autoOrient: true, failOn: "error" })
    .resize(WORKING_SIZE, WORKING_SIZE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw damaged();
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
