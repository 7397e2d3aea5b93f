import assert from "node:assert/strict";
import { test } from "node:test";
import { distance, VERTICES } from "@island/shared";
import fc from "fast-check";
import { badgePlace, BEACH, HARBOR_BADGE, islandFrame } from "./frame";
import { fitted, panned, revealing, toBoardSpace, WHOLE_BOARD, zoomed } from "./viewport";

const view = { width: 333, height: 297 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const touch = fc.record({ x: between(0, view.width), y: between(0, view.height) });
const drag = fc.record({ x: between(-2000, 2000), y: between(-2000, 2000) });
const coasts = fc.uniqueArray(fc.nat(29), { maxLength: 9 });
const fitOf = (places) =>
  fitted(islandFrame(places.map((coast, slot) => ({ slot, coast, type: "ore" }))), view);
const fits = coasts.map(fitOf);
const check = (...property) => fc.assert(fc.property(...property), { seed: 1 });

/** How far these discs keep from the view's left, right, top and bottom, in tile radii. */
function margins(discs, viewport, fit) {
  const from = toBoardSpace(viewport, { x: 0, y: 0 }, fit);
  const to = toBoardSpace(viewport, { x: view.width, y: view.height }, fit);
  const gaps = [({ x }) => x - from.x, ({ x }) => to.x - x, ({ y }) => y - from.y, ({ y }) => to.y - y];
  return gaps.map((gap) => Math.min(...discs.map((disc) => gap(disc) - (disc.radius ?? 0))));
}

test("the island with its harbors fills the view with even margins, wherever the harbors lie", () => {
  check(coasts, (places) => {
    const drawn = [
      ...VERTICES.map((vertex) => ({ ...vertex, radius: BEACH })),
      ...places.map((coast) => ({ ...badgePlace(coast), radius: HARBOR_BADGE.radius })),
    ];
    const [left, right, top, bottom] = margins(drawn, WHOLE_BOARD, fitOf(places));
    assert.ok(Math.abs(left - right) < 1e-6 && Math.abs(top - bottom) < 1e-6);
    assert.ok(Math.min(left, top) > 0.25 && Math.min(left, top) < 0.35);
  });
});

test("zooming in keeps the place under the fingers, and stops at 4x", () => {
  check(fits, between(0, 1), between(0, 1), between(1, 9), ({ frame }, across, down, factor) => {
    const fit = fitted(frame, { width: frame.width * 30, height: frame.height * 30 });
    const focus = { x: across * fit.view.width, y: down * fit.view.height };
    const closer = zoomed(WHOLE_BOARD, factor, focus, fit);
    assert.equal(closer.zoom, Math.min(4, factor));
    assert.ok(distance(toBoardSpace(closer, focus, fit), toBoardSpace(WHOLE_BOARD, focus, fit)) < 1e-6);
  });
});

test("no pinch or pan shows anything that the whole view does not", () => {
  check(fits, touch, between(0.1, 9), drag, (fit, focus, factor, by) => {
    const moved = panned(zoomed(WHOLE_BOARD, factor, focus, fit), by, fit);
    assert.ok(moved.zoom >= 1);
    assert.ok(Math.min(...margins([toBoardSpace(moved, focus, fit)], WHOLE_BOARD, fit)) > -1e-6);
  });
});

test("revealed corners are in view, one corner costs no zoom, and what is in view stays put", () => {
  const corners = fc.array(fc.constantFrom(...VERTICES), { minLength: 1, maxLength: 3 });
  check(fits, touch, between(1, 4), drag, corners, (fit, focus, factor, by, points) => {
    const before = panned(zoomed(WHOLE_BOARD, factor, focus, fit), by, fit);
    const after = revealing(before, points, fit);
    assert.ok(Math.min(...margins(points, after, fit)) > 0.4);
    if (points.length === 1) assert.equal(after.zoom, before.zoom);
    assert.ok(distance(revealing(after, points, fit), after) < 1e-6);
  });
});
