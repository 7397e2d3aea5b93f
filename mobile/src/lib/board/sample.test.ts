import assert from "node:assert/strict";
import { test } from "node:test";
import { EDGES, isRed } from "@island/shared";
import { SAMPLE_BOARD } from "./sample";

test("the guide's island is balanced, with a red number at the centre of its close-up", () => {
  const { tiles, options } = SAMPLE_BOARD;
  assert.equal(options.balanced, true);
  assert.ok(EDGES.every(({ tiles: [a, b] }) => tiles[a].number !== tiles[b]?.number));
  assert.ok(isRed(tiles[9].number));
});
