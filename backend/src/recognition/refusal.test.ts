import assert from "node:assert/strict";
import { test } from "node:test";
import { offshore, TILES, type Point } from "@island/shared";
import { refusalOf, REFUSALS, tokensBeyond } from "./refusal";
import { NO_TOKEN } from "./tokens";

const marked = (points: readonly Point[]) => points.map(({ x, y }) => ({ x, y, strength: 0.9 }));
const ISLAND = {
  centres: marked(TILES),
  tokens: marked(TILES),
  harbors: [],
  signs: [],
  light: [130, 120, 90],
};
const RING = marked([0, 5, 10, 15, 20, 25].map((coast) => offshore(coast, 0.87)));

function readings(chanceOf: (label: number) => number) {
  return TILES.map((at) => ({
    at,
    chances: Array.from({ length: NO_TOKEN + 1 }, (_, label) => chanceOf(label)),
  }));
}

const LEGIBLE = readings((label) => Number(label === 3));
const BLANK = readings((label) => Number(label === NO_TOKEN));

test("an island is accepted, also where what lies around it reads as no numbers", () => {
  assert.equal(refusalOf(ISLAND, LEGIBLE, []), null);
  assert.equal(refusalOf(ISLAND, LEGIBLE, BLANK), null);
});

test("only tokens on outer tiles count as beyond the island", () => {
  const larger = [...ISLAND.centres, ...RING];
  assert.deepEqual(tokensBeyond({ ...ISLAND, centres: larger, tokens: larger }), RING);
  assert.deepEqual(tokensBeyond({ ...ISLAND, centres: larger }), []);
  assert.deepEqual(tokensBeyond({ ...ISLAND, tokens: larger }), []);
});

test("round signs on a ring of sea tiles do not make the island larger", () => {
  const seaTiles = RING.map((mark) => ({ ...mark, strength: 0.55 }));
  const centres = [...ISLAND.centres, ...seaTiles];
  assert.deepEqual(tokensBeyond({ ...ISLAND, centres, tokens: [...ISLAND.tokens, ...RING] }), []);
});

test("each fault gets its own reason", () => {
  assert.equal(refusalOf(ISLAND, LEGIBLE, LEGIBLE.slice(0, 10)), REFUSALS.tooLarge);
  assert.equal(refusalOf({ ...ISLAND, centres: ISLAND.centres.slice(5) }, LEGIBLE, []), REFUSALS.noIsland);
  assert.equal(refusalOf({ ...ISLAND, tokens: [] }, BLANK, []), REFUSALS.noTokens);
  assert.equal(
    refusalOf(
      ISLAND,
      readings(() => 1 / 11),
      [],
    ),
    REFUSALS.blurred,
  );
  assert.equal(refusalOf({ ...ISLAND, light: [20, 18, 12] }, BLANK, []), REFUSALS.dark);
  assert.equal(refusalOf({ ...ISLAND, light: [4, 3, 2] }, LEGIBLE, []), REFUSALS.dark);
});
