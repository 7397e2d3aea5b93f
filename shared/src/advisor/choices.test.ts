import assert from "node:assert/strict";
import { test } from "node:test";
import { VERTICES } from "../board/geometry";
import { RESOURCE_OF, RESOURCES } from "../board/pieces";
import { analyse } from "./analyse";
import { placementMismatches } from "./placements";
import { afterFollowing, afterPlacing, emptySetup, forAnySetup, seatOnTurn } from "./testing/setups";

test("a seat with a settlement to place has three choices, led by its pick", () => {
  forAnySetup({ seed: 1, numRuns: 300 }, (request) => {
    for (const { picks, choices } of Object.values(analyse(request).seatPlans)) {
      assert.equal(new Set(choices.map(({ vertexId }) => vertexId)).size, picks.length > 0 ? 3 : 0);
      if (picks.length > 0) assert.deepEqual({ ...choices[0], ...picks[0] }, choices[0]);
      if (picks.length > 1) assert.equal(choices[0].partner, picks[1].vertexId);
      for (const { reasons } of choices) assert.ok(reasons.length === 1 || reasons.length === 2);
    }
  });
});

test("taking any choice leads to the road, partner, pips and starting cards that it shows", () => {
  forAnySetup({ seed: 2, numRuns: 100 }, (start) => {
    const request = afterFollowing(start, start.placements.length);
    const seat = seatOnTurn(request);
    const tilesAt = ({ vertexId }) => VERTICES[vertexId].tiles.map((index) => request.board.tiles[index]);
    for (const choice of analyse(request).seatPlans[seat]?.choices ?? []) {
      const { placements } = afterFollowing(afterPlacing(request, choice.vertexId));
      assert.deepEqual(placementMismatches(placements, request.players), []);
      const own = placements.filter((placed) => placed.seat === seat);
      assert.equal(placements[request.placements.length].edgeId, choice.edgeId);
      assert.equal(own.find(({ vertexId }) => vertexId !== choice.vertexId).vertexId, choice.partner);
      const cards = tilesAt(own[1]).flatMap(({ terrain }) => RESOURCE_OF[terrain] ?? []);
      assert.deepEqual([...choice.startingCards].sort(), cards.sort());
      for (const resource of RESOURCES) {
        const tiles = own.flatMap(tilesAt).filter(({ terrain }) => RESOURCE_OF[terrain] === resource);
        assert.equal(
          choice.pips[resource],
          tiles.reduce((sum, { pips }) => sum + pips, 0),
        );
      }
    }
  });
});

test("no choice hides a missing resource or two pips of wheat, or counts a lone 12 among all five", () => {
  forAnySetup({ seed: 3, numRuns: 300 }, (request) => {
    const choices = Object.values(analyse(request).seatPlans).flatMap((plan) => plan.choices);
    for (const { pips, reasons, weakness } of choices) {
      for (const resource of RESOURCES.filter((kind) => pips[kind] <= (kind === "wheat" ? 2 : 0))) {
        assert.equal(weakness.of.find((lack) => lack.resource === resource).pips, pips[resource]);
      }
      if (reasons.some(({ kind }) => kind === "spread")) assert.ok(Math.min(...Object.values(pips)) > 1);
    }
  });
});

test("the last seat is not offered its best two spots again in the other order", () => {
  for (let seed = 0; seed < 100; seed++) {
    const [best, next] = analyse(emptySetup(seed)).seatPlans[4].choices;
    assert.notDeepEqual([next.partner, next.vertexId], [best.vertexId, best.partner]);
  }
});
