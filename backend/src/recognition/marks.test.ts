import assert from "node:assert/strict";
import { test } from "node:test";
import { distance } from "@island/shared";
import { findPeaks, MARK_WINDOW } from "./marks";
import { pixelPlace } from "./patches";

test("peaks are placed between cells, strongest first", () => {
  const [faint, strong] = [
    { x: -2.03, y: 1.1 },
    { x: 0.71, y: -3.33 },
  ];
  const logits = Float32Array.from({ length: MARK_WINDOW.size ** 2 }, (_, cell) => {
    const place = pixelPlace(MARK_WINDOW, cell);
    return Math.max(-1 - 50 * distance(place, faint) ** 2, 2 - 50 * distance(place, strong) ** 2);
  });
  const peaks = findPeaks(logits);
  assert.equal(peaks.length, 2);
  assert.ok(distance(peaks[0], strong) < 0.02 && distance(peaks[1], faint) < 0.02);
});
