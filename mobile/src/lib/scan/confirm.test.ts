import assert from "node:assert/strict";
import { test } from "node:test";
import {
  BOX_TERRAINS,
  BOX_TOKENS,
  chooseHarbor,
  classicPlan,
  draftTiles,
  fillHarbors,
  setNumber,
  type DraftTile,
  type HarborPlace,
} from "@island/shared";
import { confirmFindings, offeredRepair } from "./confirm";

/** The box in order. Tile 0 is the forest 2, and tiles 13 and 14 are the hills with a 10. */
const TILES = draftTiles(
  BOX_TERRAINS.map((terrain, index) => ({
    index,
    terrain,
    number: BOX_TOKENS.at(index) ?? null,
    confidence: 1,
  })),
);
const HARBORS = fillHarbors(classicPlan(0));
const THREE_TENS = setNumber(TILES, 0, 10);

function faults(tiles: DraftTile[], harbors: HarborPlace[]) {
  return confirmFindings(tiles, harbors).flatMap(({ mood, lines }) => (mood === "good" ? [] : lines));
}

test("the box's own set has no fault, and needs no repair", () => {
  assert.deepEqual(faults(TILES, HARBORS), []);
  assert.equal(offeredRepair(TILES, HARBORS), null);
});

test("a mixed set is named by its surplus first", () => {
  assert.deepEqual(faults(THREE_TENS, HARBORS), ["Three 10s, expected two", "No 2s, expected one"]);
});

test("harbors without a type are counted as such, and a guess is a fault too", () => {
  const unset = HARBORS.map((harbor, rank) => (rank < 3 ? harbor : { ...harbor, type: null }));
  assert.deepEqual(faults(TILES, unset), ["Six harbors still need a type"]);
  const guessed = HARBORS.with(0, { ...HARBORS[0], doubtful: true });
  assert.deepEqual(faults(TILES.with(0, { ...TILES[0], doubtful: true }), guessed), [
    "1 tile to check",
    "One harbor still needs checking",
  ]);
});

test("the repair changes one piece, which the player may choose among those in surplus", () => {
  assert.deepEqual(offeredRepair(THREE_TENS, HARBORS)?.lines, ["Count the forest 10 as forest 2."]);
  assert.deepEqual(offeredRepair(THREE_TENS, HARBORS, { tile: 13 })?.changed, [13]);
  assert.deepEqual(offeredRepair(THREE_TENS, HARBORS, { tile: 5 })?.changed, [0]);
});

test("harbors are repaired once the tiles are", () => {
  const twoOres = fillHarbors(chooseHarbor(classicPlan(0), 3, "ore"));
  assert.equal(offeredRepair(THREE_TENS, twoOres)?.subject, "tiles");
  const repair = offeredRepair(TILES, twoOres, { coast: 3 });
  assert.deepEqual([repair?.lines, repair?.changed], [["Count one ore harbor as wheat."], [3]]);
});
