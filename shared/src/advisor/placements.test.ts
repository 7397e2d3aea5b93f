import assert from "node:assert/strict";
import { test } from "node:test";
import { VERTICES } from "../board/geometry";
import { freeVertices, placementMismatches, settlementInTheWay } from "./placements";
import { turnsAt } from "./testing/examples";
import { afterPlacing, forAnySetup, seatOnTurn } from "./testing/setups";

const APART = [0, 1, 2, 11, 12, 13, 14, 15, 51];

test("a legal setup has no mismatch at any point, in whatever order it is listed", () => {
  for (const players of [3, 4] as const) {
    for (let count = 0; count <= 2 * players; count++) {
      const turns = turnsAt(APART.slice(0, count), players);
      assert.deepEqual(placementMismatches(turns, players), []);
      assert.deepEqual(placementMismatches(turns.reverse(), players), []);
    }
  }
});

test("only the newest settlement may lack its road", () => {
  const [first, second] = turnsAt([0, 1]);
  assert.deepEqual(placementMismatches([first, { ...second, edgeId: null }], 4), []);
  assert.deepEqual(placementMismatches([{ ...first, edgeId: null }, second], 4), [
    "Settlement 1 needs its road before the next turn",
  ]);
});

test("every broken rule is listed", () => {
  const [first, second, third] = turnsAt([12, 12, 17]);
  assert.deepEqual(placementMismatches([{ ...first, edgeId: 71 }, { ...second, seat: 3 }, third], 4), [
    "Settlement 1 has a road that does not touch it",
    "Settlement 2 belongs to seat 3, expected seat 2",
    "Settlement 2 is on the same corner as settlement 1",
    "Settlement 3 is next to settlement 1",
    "Settlement 3 is next to settlement 2",
  ]);
});

test("turns follow the snake of the player count", () => {
  assert.deepEqual(placementMismatches(turnsAt(APART.slice(0, 4), 4), 3), [
    "Settlement 4 belongs to seat 4, expected seat 3",
  ]);
  assert.deepEqual(placementMismatches(turnsAt(APART.slice(0, 7), 3), 3), [
    "7 settlements, expected at most 6 for 3 players",
  ]);
  assert.deepEqual(placementMismatches(turnsAt([0, 1]).slice(1), 4), [
    "Turns are numbered 2, expected 1 upward with no gap",
  ]);
});

test("the corners that the app offers are exactly those that the server accepts", () => {
  forAnySetup({ seed: 1, numRuns: 60 }, (request) => {
    if (!seatOnTurn(request) || request.placements.at(-1)?.edgeId === null) return;
    const accepted = [...VERTICES.keys()].filter(
      (vertexId) =>
        placementMismatches(afterPlacing(request, vertexId).placements, request.players).length === 0,
    );
    assert.deepEqual(freeVertices(request.placements), accepted);
    assert.deepEqual(
      [...VERTICES.keys()].filter((id) => !settlementInTheWay(request.placements, id)),
      accepted,
    );
  });
});
