import assert from "node:assert/strict";
import { test } from "node:test";
import { makeTile, VERTICES } from "@island/shared";
import { contestCaption, edgeCaption, turnCaption } from "./captions";

const seating = { seat: 3, colours: ["Green", "White", "Red", "Blue"] };

test("a turn is the player's own, or a seat's in its chosen colour", () => {
  assert.equal(turnCaption({ step: "settlement", seat: 3, order: 3 }, seating).title, "Your turn");
  assert.equal(turnCaption({ step: "settlement", seat: 1, order: 1 }, seating).title, "Seat 1 · Green");
});

test("a rival for a road's target is named by its colour", () => {
  assert.match(
    contestCaption({ edgeId: 0, target: 8, contestedBy: [2] }, { placements: [], seating }),
    /^White /,
  );
});

test("edges are named by the tiles beside them", () => {
  const tiles = [makeTile(0, "forest", 6), makeTile(1, "desert", null)];
  assert.equal(edgeCaption(tiles, 0), "between the 6 and the sea");
  assert.equal(edgeCaption(tiles, VERTICES[8].edges[0]), "between the 6 and the desert");
});
