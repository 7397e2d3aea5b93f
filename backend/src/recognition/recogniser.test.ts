import assert from "node:assert/strict";
import { test } from "node:test";
import { distance, SURE_CONFIDENCE, type Point } from "@island/shared";
import sharp, { type Sharp } from "sharp";
import { drawBoardPhoto } from "../../training/drawBoard";
import { Sampler } from "../../training/sampler";
import { slipHandles } from "../../training/slip";
import { sampleScan } from "../testing/samples";
import { loadRecogniser } from "./recogniser";
import { REFUSALS } from "./refusal";

const recognise = await loadRecogniser();
const { jpeg, corners, layout } = await drawBoardPhoto(3);

async function assertReads(picture: Sharp) {
  const result = await recognise(await picture.toBuffer(), corners);
  assert.ok(result.status === "review");
  assert.deepEqual(
    result.suggestions.map(({ terrain, number, confidence }) => [
      terrain,
      number,
      confidence >= SURE_CONFIDENCE,
    ]),
    layout.tiles.map(({ terrain, number }) => [terrain, number, true]),
  );
  assert.deepEqual(
    result.harborSuggestions.map(({ coast, type, confidence }) => [
      coast,
      type,
      confidence >= SURE_CONFIDENCE,
    ]),
    layout.harbors.map(({ coast, type }) => [coast, type, true]),
  );
}

async function reasonFor(picture: Sharp, handles: Point[] = corners) {
  const result = await recognise(await picture.toBuffer(), handles);
  return result.status === "failed" ? result.reason : null;
}

test("the README's sample reads exactly, with nothing to ask", () => assertReads(sharp(sampleScan().image)));

const FORMS: Record<string, (picture: Sharp) => Sharp> = {
  "progressive JPEG": (picture) => picture.jpeg({ progressive: true }),
  "wide-gamut JPEG": (picture) => picture.withIccProfile("p3"),
  "CMYK JPEG": (picture) => picture.toColourspace("cmyk").withIccProfile("cmyk"),
  "PNG with alpha": (picture) => picture.ensureAlpha().png({ compressionLevel: 1 }),
  "16-bit PNG": (picture) => picture.toColourspace("rgb16").png({ compressionLevel: 1 }),
  WebP: (picture) => picture.webp({ effort: 0 }),
  "50-megapixel JPEG": (picture) =>
    picture.resize(7600, null, { kernel: "nearest" }).jpeg({ optimiseCoding: false }),
};

for (const [form, save] of Object.entries(FORMS))
  test(`a ${form} reads exactly`, () => assertReads(save(sharp(jpeg))));

test("every EXIF orientation reads exactly", async () => {
  // Each orientation undoes itself, except the two quarter turns, which undo each other.
  for (const [index, inverse] of [1, 2, 3, 4, 5, 8, 7, 6].entries()) {
    const tagged = await sharp(jpeg).withMetadata({ orientation: inverse }).toBuffer();
    const stored = await sharp(tagged).autoOrient().toBuffer();
    await assertReads(sharp(stored).withMetadata({ orientation: index + 1 }));
  }
});

test("sloppy handles come back fitted to the island", async () => {
  const worstGap = (handles: Point[]) =>
    Math.max(...handles.map((handle, at) => distance(handle, corners[at])));
  const sloppy = slipHandles(corners, 0.3, new Sampler(1));
  const result = await recognise(jpeg, sloppy);
  assert.ok(result.status === "review");
  assert.ok(worstGap(sloppy) > 0.03 && worstGap(result.fittedCorners) < 0.005);
});

test("handles that miss the island fail, and say so", async () => {
  const moved = (scale: number, shift: number) =>
    corners.map(({ x, y }) => ({ x: x * scale + shift, y: y * scale + shift }));
  for (const handles of [moved(0.2, 0), moved(0.5, 0.25), moved(0.3, 1.15)])
    assert.equal(await reasonFor(sharp(jpeg), handles), REFUSALS.noIsland);
});

test("a dark or blurred photo fails, and says so", async () => {
  assert.equal(await reasonFor(sharp(jpeg).linear(0.012, 0)), REFUSALS.dark);
  assert.equal(await reasonFor(sharp(jpeg).blur(10)), REFUSALS.blurred);
});
