import assert from "node:assert/strict";
import { test } from "node:test";
import { cut, ORIGIN, relativeTo, tokenPatch } from "./patches";

/** Dark on the left and light on the right, at 50 pixels to a tile radius. */
function halves(dark: number, light: number) {
  const pixels = Uint8Array.from({ length: 3 * 100 * 100 }, (_, at) => ((at / 3) % 100 < 50 ? dark : light));
  return { photo: { pixels, width: 100, height: 100 }, map: [50, 0, 50, 0, 50, 50, 0, 0, 1] };
}

test("a window can be turned", () => {
  const reds = (turn: number) => [
    ...cut(halves(0, 90), { size: 2, reach: 0.5 }, ORIGIN, turn).subarray(0, 4),
  ];
  assert.deepEqual(reds(0), [0, 90, 0, 90]);
  assert.deepEqual(reds(Math.PI / 2), [90, 90, 0, 0]);
});

test("the light's own colour and unseen pixels both become zero", () => {
  assert.deepEqual(
    [...relativeTo([200, 100, 50], Float32Array.of(200, NaN, 100, NaN, 50, NaN))],
    [0, 0, 0, 0, 0, 0],
  );
});

test("a washed-out token regains most of its contrast", () => {
  const [crisp, washed] = [halves(20, 220), halves(190, 240)].map((view) => tokenPatch(view, ORIGIN));
  assert.ok(crisp.every((value, at) => Math.abs(value - washed[at]) < 0.2));
});
