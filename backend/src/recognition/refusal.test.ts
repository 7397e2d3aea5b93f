import assert from "node:assert/strict";
import { test } from "node:test";
import { offshore, TILES, type Point } from "@island/shared";
import { refusalOf, REFUSALS } from "./refusal";
import { NO_TOKEN } from "./tokens";

const marked = (points: readonly Point[]) => points.map(({ x, y }) => ({ x, y, strength: 0.9 }));
const ISLAND = { centres: marked(TILES), tokens: marked(TILES), harbors: [], light: [130, 120, 90] };
const RING = marked([0, 5, 10, 15].map((coast) => offshore(coast, 0.87)));

function readings(chanceOf: (label: number) => number) {
  return TILES.map((at) => ({
    at,
    chances: Array.from({ length: NO_TOKEN + 1 }, (_, label) => chanceOf(label)),
  }));
}

const LEGIBLE = readings((label) => Number(label === 3));
const BLANK = readings((label) => Number(label === NO_TOKEN));

test("an island is accepted, also inside a ring of sea tiles", () => {
  assert.equal(refusalOf(ISLAND, LEGIBLE), null);
  assert.equal(refusalOf({ ...ISLAND, centres: [...ISLAND.centres, ...RING] }, LEGIBLE), null);
});

test("each fault gets its own reason", () => {
  const larger = [...ISLAND.centres, ...RING];
  assert.equal(refusalOf({ ...ISLAND, centres: larger, tokens: larger }, LEGIBLE), REFUSALS.tooLarge);
  assert.equal(refusalOf({ ...ISLAND, centres: ISLAND.centres.slice(10) }, LEGIBLE), REFUSALS.noIsland);
  const shifted = larger.slice(RING.length);
  assert.equal(refusalOf({ ...ISLAND, centres: shifted, tokens: shifted }, LEGIBLE), REFUSALS.noIsland);
  assert.equal(refusalOf({ ...ISLAND, tokens: [] }, BLANK), REFUSALS.noTokens);
  assert.equal(
    refusalOf(
      ISLAND,
      readings(() => 1 / 11),
    ),
    REFUSALS.blurred,
  );
  assert.equal(refusalOf({ ...ISLAND, light: [9, 8, 6] }, BLANK), REFUSALS.dark);
});
