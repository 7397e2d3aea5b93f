import { ApiError } from "@island/shared";
import sharp from "sharp";

const MAX_PIXELS = 64_000_000;
/** A decoder holds whole rows, so a long thin picture takes gigabytes although it has few pixels. */
const MAX_SIDE = 16_384;

/**
 * Each format has a part that a small file can repeat until its decoder works for minutes, on a thread that nothing
 * can stop. Reading the header pays for some of them already, so they are counted in the bare bytes.
 */
const FORMATS = [
  { signature: /^\xff\xd8/, parts: "progressive passes", marks: ["\xff\xda\0"], atMost: 64 },
  { signature: /^\x89PNG\r\n.\n/, parts: "comments", marks: ["zTXt", "iTXt", "iCCP"], atMost: 32 },
  { signature: /^RIFF.{4}WEBP/s, parts: "frames", marks: ["ANMF"], atMost: 5000 },
];

export function damagedPhoto(): ApiError {
  return new ApiError("damaged_image", "The photo is damaged or incomplete. Take it again.");
}

function hasMoreMarks(file: Buffer, marks: string[], atMost: number): boolean {
  let count = 0;
  for (const mark of marks)
    for (let at = 0; (at = file.indexOf(mark, at + 1, "latin1")) >= 0;) if (++count > atMost) return true;
  return false;
}

/** Refuses whatever is no photo, or would cost too much to decode. */
export async function checkHeader(image: Uint8Array): Promise<void> {
  if (image.length === 0) throw new ApiError("damaged_image", "The photo is empty. Take it again.");
  const file = Buffer.from(image.buffer, image.byteOffset, image.length);
  const format = FORMATS.find(({ signature }) => signature.test(file.toString("latin1", 0, 12)));
  if (!format) throw new ApiError("unsupported_media", "That file is not a JPEG, PNG or WebP photo.");
  const { parts, marks, atMost } = format;
  if (hasMoreMarks(file, marks, atMost))
    throw new ApiError("too_large", `The picture has more than ${atMost} ${parts}. Send a plain photo.`);

  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw damagedPhoto();
    });
  if (Math.max(width, height) > MAX_SIDE)
    throw new ApiError("too_large", "The photo is longer than 16,384 pixels on a side. Send a smaller one.");
  if (width * height > MAX_PIXELS)
    throw new ApiError("too_large", "The photo is larger than 64 megapixels. Send a smaller one.");
}
