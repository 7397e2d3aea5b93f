import assert from "node:assert/strict";
import { test } from "node:test";
import { CONDITIONS } from "../../training/conditions";
import { drawBoardPhoto, drawHardPhoto } from "../../training/drawBoard";
import { scoreTrials } from "../../training/score";
import { drawnSpecimens } from "../../training/specimens";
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
