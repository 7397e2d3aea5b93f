import assert from "node:assert/strict";
import { test } from "node:test";
import { countOf } from "../board/pieces";
import { rollDice } from "./roll";

test("one pass over every byte gives each face equally often", () => {
  let drawn = 0;
  // From 255 down, so the pass ends on a byte that is used.
  const faces = Array.from({ length: 126 }, () => rollDice(() => 255 - drawn++)).flat();
  assert.equal(drawn, 256);
  assert.deepEqual(
    [1, 2, 3, 4, 5, 6].map((face) => countOf(faces, face)),
    [42, 42, 42, 42, 42, 42],
  );
});

test("each die takes a byte of its own, and an unfair byte is drawn again", () => {
  const bytes = [252, 0, 255, 253, 251];
  assert.deepEqual(
    rollDice(() => bytes.shift() ?? assert.fail("drew too many bytes")),
    [1, 6],
  );
});
