import assert from "node:assert/strict";
import { test } from "node:test";
import { ORIGIN, pixelPlace, TILE_WINDOW } from "./patches";
import { describeTile, standardise } from "./terrainFeatures";

const AREA = TILE_WINDOW.size ** 2;

function tileWithToken(tokenLevel: number) {
  return Float32Array.from({ length: 3 * AREA }, (_, at) => {
    const { x, y } = pixelPlace(TILE_WINDOW, at % AREA);
    return Math.hypot(x, y) < 0.2 ? tokenLevel : Math.hypot(x, y) < 0.77 ? -0.5 + at / AREA / 4 : 0.6;
  });
}

test("the token does not colour its tile", () => {
  assert.deepEqual(describeTile(tileWithToken(1), ORIGIN), describeTile(tileWithToken(-2), ORIGIN));
});

test("a tile outside the photo counts as the board's average", () => {
  const unseen = describeTile(new Float32Array(3 * AREA), ORIGIN);
  const [scores] = standardise([unseen, describeTile(tileWithToken(1), ORIGIN)]);
  assert.ok(scores.every((score) => score === 0));
});

test("standard scores ignore a shift that all tiles share", () => {
  assert.deepEqual(standardise([[1], [2], [6]]), standardise([[11], [12], [16]]));
});
