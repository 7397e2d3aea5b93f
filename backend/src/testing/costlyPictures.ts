// Small files that cost a decoder the most. They are put together by hand, since encoding them costs more still.
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { crc32, createDeflate } from "node:zlib";
import sharp from "sharp";

const SIDE = 8000;
const PNG_SIGNATURE = Buffer.from("89504e470d0a1a0a", "hex");

function deflatedZeros(length: number): Promise<Buffer> {
  const block = Buffer.alloc(2 ** 20);
  const blocks = Array.from({ length: Math.ceil(length / block.length) }, (_, index) =>
    block.subarray(0, length - index * block.length),
  );
  return buffer(Readable.from(blocks).pipe(createDeflate({ level: 1 })));
}

function pngChunk(type: string, ...content: Buffer[]): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), ...content, Buffer.alloc(4)]);
  chunk.writeUInt32BE(chunk.length - 12);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** Transparent, with four channels of 16 bits. An interlaced one needs sides that 8 divides. */
export async function deepPng(width: number, height: number, interlaced = false): Promise<Buffer> {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 16, 6, 0, 0, Number(interlaced)]);
  header.writeUInt32BE(width);
  header.writeUInt32BE(height, 4);
  const filterBytes = interlaced ? (15 * height) / 8 : height;
  const pixels = await deflatedZeros(8 * width * height + filterBytes);
  return Buffer.concat([PNG_SIGNATURE, pngChunk("IHDR", header), pngChunk("IDAT", pixels), pngChunk("IEND")]);
}

/** A tiny picture with compressed comments. */
export async function wordyPng(comments: number, bytesEach: number): Promise<Buffer> {
  const comment = pngChunk("zTXt", Buffer.from("Comment\0\0"), await deflatedZeros(bytesEach));
  const png = await deepPng(8, 8);
  const pixelsAt = png.indexOf("IDAT") - 4;
  return Buffer.concat([png.subarray(0, pixelsAt), ...Array(comments).fill(comment), png.subarray(pixelsAt)]);
}

function jpegSegment(marker: number, content: number[]): Buffer {
  return Buffer.from([0xff, marker, 0, content.length + 2, ...content]);
}

/** Four full channels of one shade. A pass gives one channel's mean values, in a zero bit for each block. */
export function progressiveJpeg(side: number, passes = 4): Buffer {
  const length = [side >> 8, side & 0xff];
  const pass = (index: number): Buffer[] => [
    jpegSegment(0xda, [1, 1 + (index % 4), 0, 0, 0, 0]),
    Buffer.alloc(Math.ceil((side / 8) ** 2 / 8)),
  ];
  return Buffer.concat([
    Buffer.from("ffd8", "hex"),
    jpegSegment(0xdb, [0, ...Array(64).fill(1)]),
    jpegSegment(0xc2, [8, ...length, ...length, 4, ...[1, 2, 3, 4].flatMap((channel) => [channel, 0x11, 0])]),
    jpegSegment(0xc4, [0, 1, ...Array(16).fill(0)]),
    ...Array.from({ length: passes }, (_, index) => pass(index)).flat(),
    Buffer.from("ffd9", "hex"),
  ]);
}

function riffChunk(type: string, ...content: Buffer[]): Buffer {
  const chunk = Buffer.concat([Buffer.from(type), Buffer.alloc(4), ...content]);
  chunk.writeUInt32LE(chunk.length - 8, 4);
  return chunk;
}

export async function animatedWebp(side: number, frames: number): Promise<Buffer> {
  const still = await sharp({ create: { width: 8, height: 8, channels: 4, background: "#c8321480" } })
    .webp({ lossless: true, effort: 0 })
    .toBuffer();
  const pixels = still.subarray(still.indexOf("VP8L"));
  // One colour takes no bits per pixel, so the same data serves for any size.
  pixels.writeUInt32LE((side - 1) | ((side - 1) << 14) | (1 << 28), 9);
  const size = Buffer.alloc(6);
  for (const offset of [0, 3]) size.writeUIntLE(side - 1, offset, 3);
  const frame = riffChunk("ANMF", Buffer.alloc(6), size, Buffer.alloc(4), pixels);
  return riffChunk(
    "RIFF",
    Buffer.from("WEBP"),
    riffChunk("VP8X", Buffer.from([0x12, 0, 0, 0]), size),
    riffChunk("ANIM", Buffer.alloc(6)),
    Buffer.alloc(frames * frame.length, frame),
  );
}

/** The worst of each kind within the limits. */
export const COSTLIEST_PICTURES: Record<string, () => Promise<Buffer>> = {
  "16-bit PNG": () => deepPng(16_384, 3904),
  "interlaced 16-bit PNG": () => deepPng(16_384, 3904, true),
  "progressive CMYK JPEG": async () => progressiveJpeg(SIDE, 64),
  "animated lossless WebP": () => animatedWebp(SIDE, 5000),
};
