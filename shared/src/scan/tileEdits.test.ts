import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { BOX_TERRAINS, BOX_TOKENS } from "../board/pieces";
import {
  acceptTile,
  draftTileMismatches,
  draftTiles,
  isSurplus,
  nextTileToCheck,
  setNumber,
  setTerrain,
  swapTiles,
  terrainsLeft,
  tokensLeft,
  type TilePart,
} from "./tileEdits";

/** The box in order: forests 2 3 3 4, pastures 4 5 5 6, and so on to the desert at 18. */
const read = (doubtful: number[] = []) =>
  draftTiles(
    BOX_TERRAINS.map((terrain, index) => ({
      index,
      terrain,
      number: BOX_TOKENS.at(index) ?? null,
      confidence: doubtful.includes(index) ? 0.79 : 0.8,
    })),
  );

test("the walk visits the tiles below 0.8 in order, wraps, and ends once each is accepted", () => {
  const tiles = read([2, 11]);
  assert.deepEqual(
    [undefined, 2, 11].map((after) => nextTileToCheck(tiles, after)),
    [2, 11, 2],
  );
  assert.equal(nextTileToCheck(acceptTile(tiles, 2), 11), null);
  assert.equal(nextTileToCheck(setNumber(acceptTile(tiles, 2), 11, 9)), null);
});

test("an edit changes what the box has left, and marks every tile of the piece in excess", () => {
  const tiles = setNumber(setTerrain(read(), 0, "hill"), 0, 12);
  assert.deepEqual([terrainsLeft(tiles, "forest"), terrainsLeft(tiles, "hill")], [1, -1]);
  assert.deepEqual([tokensLeft(tiles, 2), tokensLeft(tiles, 12)], [1, -1]);
  assert.deepEqual(
    tiles.filter((tile) => isSurplus(tiles, tile)).map(({ index }) => index),
    [0, 12, 13, 14, 17],
  );
});

test("a second desert is a mismatch, and changing it back restores its token", () => {
  const tiles = setTerrain(read(), 1, "desert");
  assert.deepEqual(draftTileMismatches(tiles), [
    "2 deserts, expected 1",
    "3 forests, expected 4",
    "One 3, expected two",
  ]);
  assert.deepEqual(setTerrain(tiles, 1, "forest"), read());
});

test("a swap exchanges one part and leaves the other", () => {
  const faces = (part: TilePart) =>
    [0, 7]
      .map((index) => swapTiles(read(), 0, 7, part)[index])
      .map((tile) => `${tile.terrain} ${tile.number}`);
  assert.deepEqual(faces("terrain"), ["pasture 2", "forest 6"]);
  assert.deepEqual(faces("number"), ["forest 6", "pasture 2"]);
});

test("swapping a number with the desert moves no terrain", () => {
  assert.deepEqual(swapTiles(read(), 0, 18, "number"), read());
  assert.deepEqual(swapTiles(read(), 18, 0, "number"), read());
  assert.equal(swapTiles(read(), 0, 18, "terrain")[0].terrain, "desert");
});

test("a swap keeps a valid board valid, the desert included, and is its own inverse", () => {
  fc.assert(
    fc.property(fc.nat(18), fc.nat(18), fc.constantFrom<TilePart>("terrain", "number"), (a, b, part) => {
      const swapped = swapTiles(read(), a, b, part);
      assert.deepEqual(draftTileMismatches(swapped), []);
      assert.deepEqual(swapTiles(swapped, a, b, part), read());
    }),
    { seed: 1, numRuns: 400 },
  );
});

test("blank tiles are counted and walked until each has its terrain and number", () => {
  const started = setTerrain(draftTiles([]), 0, "forest");
  assert.deepEqual(draftTileMismatches(started), ["18 tiles still to enter"]);
  assert.equal(nextTileToCheck(started), 0);
  assert.equal(nextTileToCheck(setNumber(started, 0, 2)), 1);
  assert.equal(nextTileToCheck(setTerrain(started, 0, "desert")), 1);
});
