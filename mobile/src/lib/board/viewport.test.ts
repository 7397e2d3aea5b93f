import assert from "node:assert/strict";
import { test } from "node:test";
import { distance } from "@island/shared";
import fc from "fast-check";
import { BOARD_EXTENT, panned, toBoardSpace, WHOLE_BOARD, zoomed } from "./viewport";

const view = { width: 333, height: 297 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const touch = fc.record({ x: between(0, view.width), y: between(0, view.height) });

test("zooming in keeps the place under the fingers, and stops at 4x", () => {
  const holds = (focus, factor) => {
    const closer = zoomed(WHOLE_BOARD, factor, focus, view);
    assert.equal(closer.zoom, Math.min(4, factor));
    assert.ok(distance(toBoardSpace(closer, focus, view), toBoardSpace(WHOLE_BOARD, focus, view)) < 1e-6);
  };
  fc.assert(fc.property(touch, between(1, 9), holds), { seed: 1 });
});

test("no pinch or pan shows anything beyond the board", () => {
  const staysInside = (focus, factor, x, y) => {
    const moved = panned(zoomed(WHOLE_BOARD, factor, focus, view), { x, y }, view);
    const seen = toBoardSpace(moved, focus, view);
    assert.ok(moved.zoom >= 1);
    assert.ok(
      Math.abs(seen.x) <= BOARD_EXTENT.width / 2 + 1e-6 && Math.abs(seen.y) <= BOARD_EXTENT.height / 2 + 1e-6,
    );
  };
  fc.assert(fc.property(touch, between(0.1, 9), between(-2000, 2000), between(-2000, 2000), staysInside), {
    seed: 1,
  });
});
