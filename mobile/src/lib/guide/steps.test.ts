import assert from "node:assert/strict";
import { test } from "node:test";
import { stepAtOffset } from "./steps";

test("the step changes half way through a swipe, and stays in range past the ends", () => {
  assert.deepEqual(
    [-300, 0, 179, 181, 1440, 1700].map((offset) => stepAtOffset(offset, 360)),
    [0, 0, 0, 1, 4, 4],
  );
});
