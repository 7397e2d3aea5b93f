import assert from "node:assert/strict";
import { test } from "node:test";
import { seededRandom } from "../random";
import { generateLayout } from "./generate";
import { harborMismatches, tileMismatches } from "./mismatches";
import { pipsByResource } from "./production";
import { boardSchema, DEFAULT_OPTIONS } from "./schema";

const { tiles, harbors } = generateLayout(DEFAULT_OPTIONS, seededRandom(3));
const changed = (items, index, change) =>
  items.map((item, at) => (at === index ? { ...item, ...change } : item));
const forest = tiles.find((tile) => tile.terrain === "forest");

test("a second desert lists every mismatch that it causes", () => {
  assert.deepEqual(tileMismatches(changed(tiles, forest.index, { terrain: "desert" })), [
    "2 deserts, expected 1",
    "3 forests, expected 4",
    "The desert has a number, expected none",
  ]);
});

test("a token from another box is named before the one that it stands for", () => {
  const four = tiles.findIndex((tile) => tile.number === 4);
  assert.deepEqual(tileMismatches(changed(tiles, four, { number: 10 })), [
    "Three 10s, expected two",
    "One 4, expected two",
  ]);
});

test("wrong, missing and doubled tiles are named", () => {
  const twelve = tiles.findIndex((tile) => tile.number === 12);
  assert.deepEqual(tileMismatches(changed(tiles, twelve, { number: 7 })), [
    "One 7, expected none",
    "No 12s, expected one",
  ]);
  assert.ok(
    tileMismatches(changed(tiles, twelve, { number: null })).includes(
      "1 tile without a number, expected only the desert",
    ),
  );
  assert.ok(tileMismatches(tiles.slice(1)).includes("18 tiles, expected 19"));
  assert.deepEqual(tileMismatches(changed(tiles, 1, { index: 0 })), ["Two tiles are in the same place"]);
});

test("harbors need the box's mix, and corners of their own even across coast 29 and 0", () => {
  assert.deepEqual(harborMismatches(changed(harbors, 0, { type: "ore" })), [
    "Two ore harbors, expected one",
    "Three 3:1 harbors, expected four",
  ]);
  assert.deepEqual(harborMismatches(changed(harbors, 8, { coast: 29 })), ["Two harbors share a corner"]);
  assert.deepEqual(harborMismatches(changed(harbors, 8, { coast: 28 })), []);
});

test("parsing a board orders its tiles and recomputes their pips", () => {
  const sent = tiles.map((tile) => ({ ...tile, pips: 9 })).reverse();
  const board = boardSchema.parse({
    id: "a",
    tiles: sent,
    harbors,
    source: "code",
    options: DEFAULT_OPTIONS,
    createdAt: "2027-01-01T00:00:00Z",
  });
  assert.deepEqual(board.tiles, tiles);
  assert.equal(
    Object.values(pipsByResource(board.tiles)).reduce((sum, pips) => sum + pips),
    58,
  );
});
