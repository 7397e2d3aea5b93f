import assert from "node:assert/strict";
import { test } from "node:test";
import { COAST, distance, HANDLE_POINTS, project, TILES } from "@island/shared";
import { harborPatch, isInPhoto, photoToBoard } from "./straighten";

/** A board seen at a slant, whose west side runs off the photo. */
const CAMERA = [0.1, 0.01, 0.3, -0.005, 0.08, 0.5, 0.004, -0.03, 1];
const CORNERS = HANDLE_POINTS.map((point) => project(CAMERA, point));

test("each tile's pixel in the photo is straightened onto that tile", () => {
  const toBoard = photoToBoard(CORNERS, { width: 1600, height: 1200 });
  assert.ok(toBoard);
  for (const tile of TILES) {
    const { x, y } = project(CAMERA, tile);
    assert.ok(distance(project(toBoard, { x: x * 1600, y: y * 1200 }), tile) < 1e-6);
  }
});

test("a harbor beyond the photo's edge is out of view", () => {
  assert.equal(isInPhoto(CORNERS, harborPatch(25)), false);
  assert.equal(isInPhoto(CORNERS, harborPatch(10)), true);
});

test("every harbor's crop is turned so that the sea is below", () => {
  COAST.forEach(({ outward: { x, y } }, coast) => {
    const turn = (harborPatch(coast, "sign").turn * Math.PI) / 180;
    assert.ok(Math.abs(x * Math.sin(turn) + y * Math.cos(turn) - 1) < 1e-9);
  });
});
