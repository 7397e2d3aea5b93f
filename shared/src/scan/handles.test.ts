import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { distance, TILES } from "../board/geometry";
import { boardToHandles, HANDLE_POINTS, handleFault } from "./handles";
import { invert, project } from "./homography";

const centred = HANDLE_POINTS.map(({ x, y }) => ({ x: 0.5 + x / 10, y: 0.5 + y / 10 }));
const within = (reach) => fc.double({ min: -reach, max: reach, noNaN: true });

test("six handles give back the perspective that they were seen in", () => {
  const recovers = (turn, tiltX, tiltY) => {
    const [cos, sin] = [Math.cos(turn) / 12, Math.sin(turn) / 12];
    const camera = [cos, -sin, 0.5, sin, cos, 0.5, tiltX, tiltY, 1];
    const corners = HANDLE_POINTS.map((point) => project(camera, point));
    assert.equal(handleFault(corners), null);
    const photoToBoard = invert(boardToHandles(corners));
    for (const tile of TILES) assert.ok(distance(project(photoToBoard, project(camera, tile)), tile) < 1e-6);
  };
  fc.assert(fc.property(within(Math.PI), within(0.04), within(0.04), recovers), { seed: 1 });
});

test("handles that cannot outline an island are named", () => {
  const reordered = (order) => order.map((index) => centred[index]);
  assert.equal(handleFault(reordered([1, 0, 2, 3, 4, 5])), "crossed");
  assert.equal(handleFault(reordered([5, 4, 3, 2, 1, 0])), "crossed");
  assert.equal(handleFault(reordered([0, 0, 2, 3, 4, 5])), "collapsed");
  assert.equal(handleFault(centred.map(({ x, y }) => ({ x: x + 1, y }))), "outside");
  assert.equal(boardToHandles(reordered([0, 0, 0, 0, 0, 0])), null);
});
