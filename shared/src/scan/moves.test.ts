import assert from "node:assert/strict";
import { test } from "node:test";
import { distance, HEX_CORNERS } from "../board/geometry";
import { project } from "./homography";
import { composeAll, keystone, rotation, scaling, tilt, translation } from "./moves";

const ORIGIN = { x: 0, y: 0 };

test("moves apply from last to first, and turn clockwise", () => {
  const map = composeAll(translation({ x: 5, y: 0 }), rotation(Math.PI / 2), scaling(2, 3));
  assert.ok(distance(project(map, { x: 1, y: 0 }), { x: 5, y: 2 }) < 1e-9);
});

test("a keystone shrinks the far side and enlarges the near one", () => {
  const map = keystone({ x: 0, y: -0.5 });
  assert.deepEqual(project(map, { x: 1, y: -2 }), { x: 0.5, y: -1 });
  assert.deepEqual(project(map, { x: 1, y: 1 }), { x: 2, y: 2 });
});

test("a tilt moves a circle's centre and keeps its outline", () => {
  const map = tilt({ x: 0.1, y: -0.2 }, 1);
  assert.deepEqual(project(map, ORIGIN), { x: 0.1, y: -0.2 });
  for (const point of HEX_CORNERS) assert.ok(Math.abs(distance(project(map, point), ORIGIN) - 1) < 0.03);
});
