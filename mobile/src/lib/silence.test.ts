import assert from "node:assert/strict";
import { afterEach, beforeEach, mock, test } from "node:test";
import { watchSilence } from "./silence";

beforeEach(() => mock.timers.enable({ apis: ["setTimeout", "Date"] }));
afterEach(() => mock.timers.reset());

/** The second at which a request is given up, when it reports these sent bytes, one figure a second. */
function givenUpAt(sentBytes: number[]) {
  let silent = false;
  const watch = watchSilence(() => (silent = true));
  let second = 0;
  for (; !silent; second++) {
    if (second < sentBytes.length) watch.moved(sentBytes[second]);
    mock.timers.tick(1000);
  }
  return second;
}

test("a request that nobody answers is given up after 15 seconds", () => {
  assert.equal(givenUpAt([]), 15);
  assert.equal(givenUpAt([2000]), 15);
});

test("an upload goes on for as long as it moves, and 15 seconds more", () => {
  assert.equal(givenUpAt(Array.from({ length: 101 }, (_, second) => second * 3000)), 115);
});

test("a photo that the socket's buffer takes at once has twice the time that it needs at 20 KB/s", () => {
  assert.equal(givenUpAt([500_000]), 50);
});
