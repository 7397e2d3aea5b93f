import assert from "node:assert/strict";
import { test } from "node:test";
import { resample } from "./resample";

function photoOf(size: number, red: (x: number) => number) {
  const pixels = Uint8Array.from({ length: 3 * size * size }, (_, at) => (at % 3 ? 7 : red((at / 3) % size)));
  return { pixels, width: size, height: size };
}

test("a shift of half a pixel blends neighbours, plane by plane", () => {
  const planes = resample(
    photoOf(4, (x) => 10 * x),
    [1, 0, 0.5, 0, 1, 0, 0, 0, 1],
    2,
    1,
  );
  assert.deepEqual([...planes], [5, 15, 7, 7, 7, 7]);
});

test("what lies outside the photo is NaN", () => {
  assert.ok(
    resample(
      photoOf(4, () => 9),
      [1, 0, 9, 0, 1, 0, 0, 0, 1],
      2,
      2,
    ).every(Number.isNaN),
  );
});

test("shrinking stripes finer than an output pixel gives grey", () => {
  const reds = resample(
    photoOf(60, (x) => 200 * ((x >> 1) % 2)),
    [5, 0, 0, 0, 5, 0, 0, 0, 1],
    10,
    1,
  ).subarray(0, 10);
  assert.ok(reds.every((red) => Math.abs(red - 100) < 30));
});
