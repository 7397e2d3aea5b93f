import assert from "node:assert/strict";
import { test } from "node:test";
import { FIRST_SEATING, recoloured, seatingFor } from "./seats";

test("a seat takes a spare colour, or trades with the seat that has it", () => {
  const { colours } = FIRST_SEATING;
  assert.deepEqual(recoloured(colours, 2, "Green"), ["Red", "Green", "Orange", "White"]);
  assert.deepEqual(recoloured(colours, 1, "White"), ["White", "Blue", "Orange", "Red"]);
  assert.deepEqual(recoloured(colours, 3, "Orange"), colours);
});

test("seat 4 is asked again at a table of three, and never given another seat's plan", () => {
  assert.equal(seatingFor(3, { ...FIRST_SEATING, seat: 4 }).seat, null);
  assert.equal(seatingFor(3, { ...FIRST_SEATING, seat: 3 }).seat, 3);
});
