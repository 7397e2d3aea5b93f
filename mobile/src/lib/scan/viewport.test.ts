import assert from "node:assert/strict";
import { test } from "node:test";
import { distance, handleFault } from "@island/shared";
import fc from "fast-check";
import { centredHandles } from "./draft";
import {
  dragged,
  fitView,
  grabbed,
  LOUPE_RADIUS,
  loupeCentre,
  onStage,
  WHOLE_GRID,
  withinReach,
} from "./viewport";

const stage = { width: 328, height: 360 };
const photo = { width: 1600, height: 1200 };
const corners = centredHandles(photo);
const view = fitView(stage, photo, corners, true);
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

test("a fitted view reaches every handle and keeps the photo's proportions", () => {
  const handles = fc.array(fc.record({ x: between(-0.5, 1.5), y: between(-0.5, 1.5) }), {
    minLength: 6,
    maxLength: 6,
  });
  fc.assert(
    fc.property(handles, fc.boolean(), (anywhere, closeUp) => {
      const fitted = fitView(stage, photo, anywhere, closeUp);
      assert.ok(withinReach(stage, fitted, anywhere));
      assert.ok(Math.abs(fitted.width / fitted.height - 4 / 3) < 1e-9);
    }),
    { seed: 4 },
  );
});

test("the wide view shows the whole photo, and the close one is larger", () => {
  const wide = fitView(stage, photo, corners, false);
  assert.ok(wide.x >= 0 && wide.y >= 0 && wide.x + wide.width <= stage.width);
  assert.ok(view.width > wide.width);
});

test("a touch near a handle takes it, and any other takes the grid", () => {
  const { x, y } = onStage(view, corners[2]);
  assert.equal(grabbed(view, corners, { x: x - 20, y: y + 20 }), 2);
  assert.equal(grabbed(view, corners, { x: stage.width / 2, y: stage.height / 2 }), WHOLE_GRID);
});

test("one handle follows the finger, past the photo's edge", () => {
  const moved = dragged(view, corners, 5, { x: -0.3 * view.width, y: 0 });
  assert.ok(moved[5].x < 0);
  assert.ok(Math.abs(moved[5].x - (corners[5].x - 0.3)) < 1e-9);
  assert.deepEqual(moved.slice(0, 5), corners.slice(0, 5));
});

test("the grid keeps its shape however far it is thrown", () => {
  fc.assert(
    fc.property(between(-3000, 3000), between(-3000, 3000), (x, y) => {
      const moved = dragged(view, corners, WHOLE_GRID, { x, y });
      assert.equal(handleFault(moved), null);
      assert.ok(Math.abs(distance(moved[0], moved[3]) - distance(corners[0], corners[3])) < 1e-9);
    }),
    { seed: 4 },
  );
});

test("the magnifier stays on the stage and clear of the finger", () => {
  fc.assert(
    fc.property(between(0, stage.width), between(0, stage.height), (x, y) => {
      const centre = loupeCentre(stage, { x, y });
      assert.ok(
        Math.min(centre.x, centre.y, stage.width - centre.x, stage.height - centre.y) >= LOUPE_RADIUS,
      );
      assert.ok(distance(centre, { x, y }) >= LOUPE_RADIUS + 30);
    }),
    { seed: 4, numRuns: 500 },
  );
});
