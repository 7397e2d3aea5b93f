import assert from "node:assert/strict";
import { test } from "node:test";
import {
  DEFAULT_OPTIONS,
  generateLayout,
  makeTile,
  seededRandom,
  surveySites,
  VERTICES,
} from "@island/shared";
import { cornerCaption, edgeCaption, scoreLines } from "./captions";

test("every breakdown adds up to its spot's score", () => {
  const random = seededRandom(1);
  for (let board = 0; board < 50; board++) {
    for (const site of surveySites(generateLayout(DEFAULT_OPTIONS, random))) {
      const sum = scoreLines(site).reduce((total, { points }) => total + Number(points.replace("−", "-")), 0);
      assert.equal(sum, site.score);
    }
  }
});

test("corners and edges are named by the tiles around them", () => {
  const tiles = [makeTile(0, "forest", 6), makeTile(1, "desert", null)];
  assert.equal(cornerCaption(tiles, 0), "North corner of the 6 forest");
  assert.equal(cornerCaption(tiles, 12), "South corner of the 6 forest");
  assert.equal(edgeCaption(tiles, 0), "Between the 6 forest and the sea");
  assert.equal(edgeCaption(tiles, VERTICES[8].edges[0]), "Between the 6 forest and the desert");
});
