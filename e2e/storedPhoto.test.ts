import assert from "node:assert/strict";
import { test } from "node:test";
import type { Page } from "playwright-core";
import sharp from "sharp";
import { setUpApp } from "./support/app";
import { draftOf, SAMPLE_PHOTO, sampleTruth, scanToAlign, worstSlip } from "./support/scan";

const app = setUpApp();

const STORED_BYTES = `new Promise((done) => {
  indexedDB.open("island-setup-scan").onsuccess = ({ target }) =>
    (target.result.transaction("photos").objectStore("photos").getAll().onsuccess = done);
}).then(async ({ target }) => [...new Uint8Array(await target.result[0].arrayBuffer())])`;

async function storedPhoto(page: Page) {
  return sharp(Buffer.from(await page.evaluate<number[]>(STORED_BYTES)));
}

const glimpse = (image: ReturnType<typeof sharp>) =>
  image.resize(32, 32, { fit: "fill", fastShrinkOnLoad: false }).raw().toBuffer();

const SAVED_AS = [
  { how: "sideways", orientation: 6, turn: 270, mirrored: false, width: 3000, storedWidth: 2000 },
  { how: "sideways the other way", orientation: 8, turn: 90, mirrored: false, width: 900, storedWidth: 900 },
  { how: "mirrored", orientation: 2, turn: 0, mirrored: true, width: 900, storedWidth: 900 },
];

for (const { how, orientation, turn, mirrored, width, storedWidth } of SAVED_AS) {
  test(`a photo saved ${how} is stored upright and without metadata, and its island is found`, async () => {
    const picked = await sharp(await sharp(SAMPLE_PHOTO).resize(width).toBuffer())
      .rotate(turn)
      .flop(mirrored)
      .withMetadata({ orientation })
      .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 3230/100" } })
      .toBuffer();
    const page = await app.open();
    await scanToAlign(page, picked);

    const { corners, photo } = await draftOf(page);
    assert.ok(worstSlip(corners, sampleTruth().corners) < 0.4);
    const image = await storedPhoto(page);
    const { exif, xmp, iptc, ...size } = await image.metadata();
    assert.deepEqual([exif, xmp, iptc], [undefined, undefined, undefined]);
    assert.deepEqual([size.width, photo.width, photo.height], [storedWidth, storedWidth, size.height]);
    const [kept, upright] = [await glimpse(image), await glimpse(sharp(SAMPLE_PHOTO))];
    const gap = kept.reduce((sum, level, at) => sum + Math.abs(level - upright[at]), 0) / kept.length;
    assert.ok(gap < 4, `it differs from the upright photo by ${gap} levels`);
  });
}
