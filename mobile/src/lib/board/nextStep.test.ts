import assert from "node:assert/strict";
import { test } from "node:test";
import { nextStep } from "./nextStep";

const offered = (source, turns) =>
  nextStep({ board: { source }, placements: Array(turns).fill({ edgeId: 0 }), players: 3 })?.label;

test("Board offers Analyze after a scan, and the way back into any setup", () => {
  assert.deepEqual(
    [offered("generated", 0), offered("scan", 0), offered("scan", 5), offered("code", 6)],
    [undefined, "Analyze this board", "Continue setup", "Review setup"],
  );
});
