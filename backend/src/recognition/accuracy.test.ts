import assert from "node:assert/strict";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { labelledPhotos, NEEDS_PHOTOS } from "@island/shared/testing";
import { CONDITIONS } from "../../training/conditions";
import { drawBoardPhoto, drawHardPhoto } from "../../training/drawBoard";
import { listFolds, loadNetsWithout } from "../../training/leaveOut";
import { scoreTrials } from "../../training/score";
import { drawnSpecimens, realSpecimens } from "../../training/specimens";
import { runTrials } from "../../training/trials";
import { loadNets } from "./nets";

const shipped = await loadNets();

/** Seeds that no weight has seen. */
const UNSEEN = 5_000_000;

/** Each figure's share must be at least its floor and at most its ceiling. */
function assertShares(trials, floors, ceilings) {
  const { figures, misses } = scoreTrials(trials);
  for (const figure of Object.keys({ ...floors, ...ceilings })) {
    const { count, of } = figures[figure];
    const within = count / of >= (floors[figure] ?? 0) && count / of <= (ceilings[figure] ?? 1);
    assert.ok(within, [`${figure}: ${count} of ${of}`, ...misses].join("\n"));
  }
}

test("fair drawn boards read exactly through sloppy handles", async () => {
  const boards = await drawnSpecimens(drawBoardPhoto, UNSEEN, 8);
  assertShares(
    await runTrials(() => shipped, boards, CONDITIONS.sloppy, 1),
    { exactBoards: 1, exactHarbors: 1, wellFittedHandles: 1 },
    { askedTiles: 0.05 },
  );
});

test("careless drawn photos are mostly right, and hardly ever surely wrong", async () => {
  const boards = await drawnSpecimens(drawHardPhoto, UNSEEN, 30);
  assertShares(
    await runTrials(() => shipped, boards, CONDITIONS.taken, 1),
    { rightTiles: 0.9 },
    { surelyWrongTiles: 1 / 570, surelyWrongHarbors: 1 / 270 },
  );
});

test("every source that the shipped weights learnt from is left out of one fold", () => {
  const folders = ["photos", "photos-hard"].map((folder) =>
    fileURLToPath(new URL(`../../training/labels/${folder}`, import.meta.url)),
  );
  const sources = labelledPhotos(folders).flatMap(({ source, truth }) => (truth ? source : []));
  assert.deepEqual(
    listFolds()
      .flatMap(({ leftOut }) => leftOut)
      .sort(),
    [...new Set(sources)].sort(),
  );
});

test(
  "real photos meet the targets, each judged by weights that never saw its source",
  NEEDS_PHOTOS,
  async () => {
    const trials = await runTrials(await loadNetsWithout(), realSpecimens(), CONDITIONS.cropped, 1);
    assertShares(
      trials,
      { exactBoards: 0.95, exactMixedBoards: 0.75, wellFittedHandles: 0.95 },
      { surelyWrongTiles: 0, surelyWrongHarbors: 0, failedBoards: 0, acceptedNonBoards: 0 },
    );
    assertShares(
      trials.filter(({ folder }) => folder === "photos"),
      {
        exactBoards: 0.97,
        rightTiles: 0.997,
        rightHarborPlaces: 0.95,
        exactHarbors: 0.93,
        noHarborAsked: 0.85,
      },
      { askedTiles: 0.05 },
    );
  },
);
