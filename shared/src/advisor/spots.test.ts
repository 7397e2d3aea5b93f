import assert from "node:assert/strict";
import { test } from "node:test";
import { rankedHarbors, SLOT_COASTS } from "../board/harbors";
import { boardMismatches } from "../board/mismatches";
import { productionOf } from "../board/production";
import { surveySites } from "./spots";
import { EXAMPLE_BOARD } from "./testing/examples";

const sites = surveySites(EXAMPLE_BOARD);

test("the example board is a legal one", () => {
  assert.deepEqual(boardMismatches(EXAMPLE_BOARD), []);
});

test("an inland spot scores its pips and 1.5 for each distinct resource", () => {
  assert.equal(sites[12].score, 5 + 4 + 3 + 4.5);
  assert.deepEqual(sites[12].resources, ["wood", "brick", "sheep"]);
  assert.equal(sites[14].score, 5 + 4 + 3 + 3);
  assert.deepEqual(sites[14].resources, ["ore", "wood"]);
});

test("a matching 2:1 harbor adds 2 and a 3:1 harbor adds 1", () => {
  assert.deepEqual([sites[10].harbor, sites[10].score], ["ore", 5 + 4 + 1.5 + 2]);
  assert.deepEqual([sites[0].harbor, sites[0].score], ["generic3", 5 + 1.5 + 1]);
});

test("the desert gives no pips or resource, and takes 3", () => {
  assert.deepEqual([sites[18].pips, sites[18].score], [7, 4 + 3 + 3 - 3]);
});

test("a scanned board's harbors score where they stand, not at their slots", () => {
  const harbors = rankedHarbors(
    EXAMPLE_BOARD.harbors.map(({ slot, type }) => ({ type, coast: SLOT_COASTS[slot] + 2 })),
  );
  const scanned = surveySites({ ...EXAMPLE_BOARD, harbors });
  assert.deepEqual([scanned[0].harbor, scanned[0].score], [null, 5 + 1.5]);
  assert.deepEqual([scanned[4].harbor, scanned[4].score], ["generic3", 5 + 2 + 3 + 1]);
  assert.deepEqual([scanned[10].harbor, scanned[10].score], [null, 5 + 4 + 1.5]);
  // A wheat harbor beside ore alone is worth nothing.
  assert.deepEqual([scanned[2].harbor, scanned[2].score], ["wheat", 5 + 1.5]);
});

test("production adds up the pips of each resource", () => {
  assert.deepEqual(productionOf([sites[12], sites[14]]), { wood: 8, sheep: 3, wheat: 0, brick: 4, ore: 9 });
});
