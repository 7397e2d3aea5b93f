import assert from "node:assert/strict";
import { test } from "node:test";
import {
  draftTiles,
  generateLayout,
  DEFAULT_OPTIONS,
  offshore,
  seededRandom,
  setNumber,
  setTerrain,
  TILES,
} from "@island/shared";
import { changedTile, completes, keysPrompt, reviewSummary, tileAt, tileQuestion } from "./review";

/** A valid board with its desert at tile 9. */
const read = (doubtful = -1) =>
  draftTiles(
    generateLayout({ ...DEFAULT_OPTIONS, desert: "center" }, seededRandom(1)).tiles.map((tile) => ({
      ...tile,
      confidence: tile.index === doubtful ? 0.5 : 1,
    })),
  );

test("a doubtful tile is put as a plain question", () => {
  const { title, note } = tileQuestion(read(9), 9);
  assert.deepEqual([title, note], ["Desert.\nIs that right?", "1 tile to check"]);
  const surplus = tileQuestion(read().with(9, { index: 9, terrain: "forest", number: 3, doubtful: true }), 9);
  assert.deepEqual(
    [surplus.title, surplus.note],
    ["Forest 3.\nIs that right?", "One of too many\n1 tile to check"],
  );
});

test("the keys ask for a blank tile's terrain, and then for its number", () => {
  const blank = draftTiles([]);
  assert.deepEqual(
    [blank, setTerrain(blank, 0, "hill")].map((tiles) => keysPrompt(tiles, 0).title),
    ["Tile 1. Which terrain?", "Hill. Which number?"],
  );
});

test("the summary lists what differs from the box", () => {
  assert.equal(reviewSummary(read()).title, "All 19 tiles match the box");
  const { mood, lines } = reviewSummary(setTerrain(read(), 0, "desert"));
  assert.deepEqual([mood, lines[0]], ["danger", "2 deserts, expected 1"]);
});

test("a tap finds its tile, and none out at sea", () => {
  assert.deepEqual(TILES.map(tileAt), [...TILES.keys()]);
  assert.equal(tileAt(offshore(0, 0.6)), null);
});

test("the keys move on when a blank tile is finished, and stay for a correction", () => {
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
