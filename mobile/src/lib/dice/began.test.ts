import assert from "node:assert/strict";
import { test } from "node:test";
import { beginningOf } from "./began";

const march = (day, hour) => new Date(2027, 2, day, hour, 30);
const began = (first, now) =>
  beginningOf(
    [first, now].map((at) => ({ total: 8, at: at.toISOString() })),
    now,
  );

test("tonight's game says when it began, past midnight too", () => {
  assert.match(began(march(9, 19), march(9, 21)).text, /^Began today at \S+/);
  const late = began(march(9, 22), march(10, 1));
  assert.match(late.text, /^Began yesterday at /);
  assert.equal(late.stale, false);
});

test("an earlier game's rolls are pointed out, even with tonight's on top", () => {
  assert.deepEqual(began(march(9, 22), march(16, 19)), {
    text: "Began 7 days ago. Reset for a new game.",
    stale: true,
  });
  assert.equal(began(march(9, 9), march(9, 20)).stale, true);
});

test("an empty chart has no beginning", () => assert.equal(beginningOf([], march(9, 9)), null));
