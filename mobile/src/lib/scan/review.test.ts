import assert from "node:assert/strict";
import { test } from "node:test";
import {
  classicPlan,
  draftTiles,
  fillHarbors,
  generateLayout,
  DEFAULT_OPTIONS,
  offshore,
  seededRandom,
  setNumber,
  setTerrain,
  TILES,
} from "@island/shared";
import { confirmState } from "./confirm";
import { changedTile, completes, reviewStatus, tileAt } from "./review";

/** A valid board with its desert at tile 9. */
const read = (doubtful = -1) =>
  draftTiles(
    generateLayout({ ...DEFAULT_OPTIONS, desert: "center" }, seededRandom(1)).tiles.map((tile) => ({
      ...tile,
      confidence: tile.index === doubtful ? 0.5 : 1,
    })),
  );

test("the status counts blank and outlined tiles, and lists mismatches beside them", () => {
  const broken = setTerrain(read(3), 0, "desert");
  assert.deepEqual(
    [draftTiles([]), read(3), broken, read()].map(reviewStatus).map(({ mood, title }) => `${mood}: ${title}`),
    [
      "info: 19 tiles still to enter",
      "caution: 1 tile to check",
      "danger: Doesn't match, 1 tile to check",
      "good: All 19 tiles match the box",
    ],
  );
  assert.ok(reviewStatus(broken).lines.includes("2 deserts, expected 1"));
});

test("a tap finds its tile, and none out at sea", () => {
  assert.deepEqual(TILES.map(tileAt), [...TILES.keys()]);
  assert.equal(tileAt(offshore(0, 0.6)), null);
});

test("the sheet moves on when a blank tile is finished, and stays for a correction", () => {
  const blank = draftTiles([]);
  const forest = setTerrain(blank, 0, "forest");
  assert.equal(completes(blank[0], forest[0]), false);
  assert.equal(completes(forest[0], setNumber(forest, 0, 5)[0]), true);
  assert.equal(completes(blank[0], setTerrain(blank, 0, "desert")[0]), true);
  assert.equal(completes(read()[0], setNumber(read(), 0, 12)[0]), false);
});

test("Undo leads to the tile that it changes, and ignores one that was only checked", () => {
  assert.equal(changedTile(setTerrain(read(), 4, "desert"), read(2)), 4);
  assert.equal(changedTile(read(), read(2)), null);
});

test("Confirm is blocked by a mismatch in tiles or harbors, and not by an outlined tile", () => {
  const harbors = fillHarbors(classicPlan(0));
  assert.equal(confirmState(setTerrain(read(), 0, "desert"), harbors).blocked, true);
  assert.equal(confirmState(read(), harbors.slice(1)).blocked, true);
  const { blocked, findings } = confirmState(read(3), harbors);
  assert.equal(blocked, false);
  assert.deepEqual(findings[0].lines, ["1 outlined tile not checked"]);
});
