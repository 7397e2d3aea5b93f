import assert from "node:assert/strict";
import { test } from "node:test";
import { TILES } from "@island/shared";
import { tokenPlaces } from "./tokens";

test("a mark belongs to its nearest tile, and the more central of two comes first", () => {
  const [strayed, central] = [
    { x: 0.8, y: 0, strength: 0.9 },
    { x: 0.1, y: 0, strength: 0.8 },
  ];
  const places = tokenPlaces([strayed, central]);
  assert.deepEqual(places[9], [central, strayed]);
  assert.deepEqual(places[10], [TILES[10]]);
});

test("a round harbor sign is no tile's token", () => {
  assert.deepEqual(tokenPlaces([{ x: TILES[11].x + 1.4, y: 0, strength: 1 }])[11], [TILES[11]]);
});
