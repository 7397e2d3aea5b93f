import assert from "node:assert/strict";
import { test } from "node:test";
import { turnsAt } from "./testing/examples";
import { wayAlong } from "./ways";
import { contestText, pairReachText, startingCardsText } from "./wording";

test("a rival's road on the table is told from one that is only expected", () => {
  const placements = turnsAt([12]);
  const road = { edgeId: 0, target: wayAlong(12, placements[0].edgeId).targets[0], contestedBy: [1, 3] };
  assert.equal(contestText(road, placements), "Seat 1’s road also reaches it");
  assert.equal(
    contestText(road, [], (seat) => (seat === 1 ? "red" : "blue")),
    "Red and blue may head there too",
  );
  assert.equal(contestText({ ...road, contestedBy: [] }, placements), null);
});

test("starting cards are counted", () => {
  assert.equal(startingCardsText(["ore", "wheat", "ore"]), "Starts with 2 ore and 1 wheat");
  assert.equal(startingCardsText([]), "Starts with no cards");
});

test("a pair's outlook suits how many settlements the seat has left", () => {
  const outlook = (left, reach) => pairReachText({ picks: Array(left), pairReach: [reach] }, 0);
  assert.equal(outlook(2, [12, 9]), "You can expect to get both");
  assert.equal(outlook(2, [12]), "Expect to get only one of them");
  assert.equal(outlook(1, [12]), "You can take only one of them");
  assert.equal(outlook(1, []), "Expect both to go before your turn");
  assert.equal(outlook(0, []), null);
});
