import assert from "node:assert/strict";
import { test } from "node:test";
import { edited, undone } from "./undoable";

const START = { now: [0], past: [] };

test("undo takes edits back one at a time, and stops at the start", () => {
  const twice = edited(edited(START, [1]), [2]);
  assert.deepEqual(undone(twice).now, [1]);
  assert.deepEqual(undone(undone(undone(twice))), START);
});

test("choosing what is already there leaves nothing to undo", () => {
  assert.deepEqual(edited(START, [0]), START);
});

test("a long history forgets its oldest steps", () => {
  const history = Array.from({ length: 100 }, (_, step) => [step + 1]).reduce(edited<number[]>, START);
  assert.deepEqual([history.past.length, history.past[0], history.now], [60, [40], [100]]);
});
