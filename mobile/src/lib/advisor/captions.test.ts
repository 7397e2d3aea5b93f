import assert from "node:assert/strict";
import { test } from "node:test";
import { analyse, DEFAULT_OPTIONS, generateLayout, makeTile, seededRandom, VERTICES } from "@island/shared";
import { contestCaption, edgeCaption, outlookCaption, turnCaption } from "./captions";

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

test("a spot says whether it is in the player's plan, or will be taken or blocked before their turn", () => {
  const setup = { placements: [], players: 4 };
  const advice = analyse({ board: generateLayout(DEFAULT_OPTIONS, seededRandom(1)), ...setup });
  const { picks, takenBefore } = advice.seatPlans[3];
  const spots = [
    picks[0].vertexId,
    picks[1].vertexId,
    takenBefore[0],
    VERTICES[takenBefore[1]].neighbours[0],
  ];
  const toldTo = (seat) =>
    spots.map((spot) => outlookCaption({ ...setup, advice, seating: { ...seating, seat } }, spot)?.text);
  assert.deepEqual(toldTo(3), ["Your pick", "Your second", "Likely gone", "Likely gone"]);
  assert.deepEqual(toldTo(null).filter(Boolean), []);
});
