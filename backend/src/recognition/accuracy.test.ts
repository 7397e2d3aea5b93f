import assert from "node:assert/strict";
import { test } from "node:test";
import { Sampler } from "../../training/sampler";
import { drawBoardPhoto, drawHardPhoto } from "../../training/drawBoard";
import { drawLabelledPhotos, readLabelledPhotos, type LabelledPhoto } from "../../training/labelledPhotos";
import { scoreAttempts, type Attempt } from "../../training/score";
import { slipHandles } from "../../training/slip";
import { loadRecogniser } from "./recogniser";

const recognise = await loadRecogniser();

/** Seeds that neither the nets nor the regression have seen. */
const UNSEEN = 5_000_000;

async function score(photos: LabelledPhoto[], slip: number) {
  const sampler = new Sampler(1);
  const attempts: Attempt[] = [];
  for (const { name, truth, image, corners } of photos) {
    const result = await recognise(image, slipHandles(corners, slip, sampler));
    attempts.push({ name, truth, answer: result.status === "review" ? result : null });
  }
  const figures = scoreAttempts(attempts);
  return { ...figures, report: JSON.stringify(figures, null, 1) };
}

test("fair drawn boards read exactly through slipped handles", async () => {
  const { exactBoards, outlinedTiles, rightHarborPlaces, report } = await score(
    await drawLabelledPhotos(drawBoardPhoto, UNSEEN, 8),
    0.3,
  );
  assert.ok(exactBoards === 1 && rightHarborPlaces === 1 && outlinedTiles <= 0.05, report);
});

test("careless drawn photos are mostly right, and hardly ever surely wrong", async () => {
  const { rightTiles, confidentErrors, report } = await score(
    await drawLabelledPhotos(drawHardPhoto, UNSEEN, 30),
    0.2,
  );
  assert.ok(rightTiles >= 0.9 && confidentErrors <= 1, report);
});

test(
  "real photos meet the targets",
  { skip: !process.env.SCAN_PHOTOS_DIR && "SCAN_PHOTOS_DIR is not set" },
  async () => {
    const { report, ...figures } = await score(await readLabelledPhotos(), 0.2);
    assert.ok(figures.exactBoards >= 0.97 && figures.rightTiles >= 0.997, report);
    assert.ok(figures.outlinedTiles <= 0.05 && figures.rightHarborPlaces >= 0.9, report);
    assert.equal(figures.confidentErrors + figures.failedBoards + figures.acceptedNonBoards, 0, report);
  },
);
