import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { finishesDoubleTap } from "./doubleTap";

const KINDS = ["control", "board", "repeatable"];
const kind = fc.constantFrom(...KINDS);
const between = (min, max) => fc.integer({ min, max });
const finishes = (first, second, after, away) =>
  finishesDoubleTap(
    { on: first, x: 100, y: 500, time: 9000 },
    { on: second, x: 100 + away, y: 500, time: 9000 + after },
  );

test("a second tap on the same place counts only from one repeatable control to another", () => {
  const holds = (first, second, after, away) =>
    finishes(first, second, after, away) === !(first === "repeatable" && second === "repeatable");
  fc.assert(fc.property(kind, kind, between(0, 350), between(-10, 10), holds), { seed: 1 });
});

test("a tap elsewhere counts at once, and one on the same place after a pause", () => {
  const counts = (...taps) => !finishes(...taps);
  fc.assert(fc.property(kind, kind, between(0, 350), between(44, 300), counts), { seed: 1 });
  fc.assert(fc.property(kind, kind, between(400, 9000), between(-10, 10), counts), { seed: 1 });
});

test("a road may follow its settlement at once, though a sloppy double tap on a button strays as far", () => {
  assert.equal(finishes("board", "board", 200, 14), false);
  assert.equal(finishes("control", "control", 200, 14), true);
  assert.equal(finishes("board", "control", 200, 14), true);
});
