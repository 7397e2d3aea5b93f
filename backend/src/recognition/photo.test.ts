import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { decodePhoto, smallJpeg } from "./photo";

const plain = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: "#c83214" } });

test("a large photo is shrunk to the working size", async () => {
  const { width, height, pixels } = await decodePhoto(await plain(4000, 3000).jpeg().toBuffer());
  assert.deepEqual([width, height, pixels.length], [1600, 1200, 1600 * 1200 * 3]);
});

test("a grey picture gets three channels", async () => {
  const { pixels } = await decodePhoto(await plain(8, 8).toColourspace("b-w").png().toBuffer());
  assert.equal(pixels.length, 8 * 8 * 3);
});

test("an empty or truncated file is damaged", async () => {
  await assert.rejects(decodePhoto(new Uint8Array()), { code: "damaged_image" });
  const noise = { type: "gaussian", mean: 128, sigma: 30 } as const;
  for (const format of ["jpeg", "png", "webp"] as const) {
    const whole = await sharp({
      create: { width: 300, height: 300, channels: 3, background: "black", noise },
    })
      .toFormat(format)
      .toBuffer();
    for (const length of [40, whole.length >> 1])
      await assert.rejects(
        decodePhoto(whole.subarray(0, length)),
        { code: "damaged_image" },
        `${format} ${length}`,
      );
  }
});

test("text and other picture formats are unsupported", async () => {
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const file of [Buffer.from("not a photo"), Buffer.from(drawing), await plain(9, 9).gif().toBuffer()])
    await assert.rejects(decodePhoto(file), { code: "unsupported_media" });
});

test("more than 64 megapixels is refused by the header alone", async () => {
  const jpeg = await plain(16, 16).jpeg().toBuffer();
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(8001, frame + 5);
  jpeg.writeUInt16BE(8000, frame + 7);
  await assert.rejects(decodePhoto(jpeg), { code: "too_large" });
});

test("a side may have 16,384 pixels and no more", async () => {
  assert.equal((await decodePhoto(await plain(16_384, 8).png().toBuffer())).width, 1600);
  for (const picture of [plain(16_385, 8).png(), plain(8, 16_385).jpeg()])
    await assert.rejects(decodePhoto(await picture.toBuffer()), { code: "too_large", message: /16,384/ });
});

test("the stored photo is small, upright and without metadata", async () => {
  const tagged = await plain(2000, 1000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { width, height, exif, icc } = await sharp(await smallJpeg(await decodePhoto(tagged))).metadata();
  assert.deepEqual([width, height, exif, icc], [360, 720, undefined, undefined]);
});
