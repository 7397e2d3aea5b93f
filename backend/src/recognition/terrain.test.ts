import assert from "node:assert/strict";
import { test } from "node:test";
import { TERRAINS } from "@island/shared";
import { ORIGIN, TILE_WINDOW } from "./patches";
import { loadTerrainWeights, terrainChances } from "./terrain";
import { describeTile } from "./terrainFeatures";

test("the stored weights fit today's features", async () => {
  const features = describeTile(new Float32Array(3 * TILE_WINDOW.size ** 2), ORIGIN);
  const lengths = (await loadTerrainWeights()).map((row) => row.length);
  assert.deepEqual(
    lengths,
    TERRAINS.map(() => features.length + 1),
  );
});

test("a tile is in doubt where the net and the regression disagree", () => {
  const weights = TERRAINS.map((_, terrain) => [terrain === 0 ? 8 : 0, 0]);
  const judged = (favourite: number) =>
    terrainChances(weights, {
      features: [1],
      logits: TERRAINS.map((_, terrain) => (terrain === favourite ? 9 : 0)),
    });
  assert.ok(judged(0)[0] > 0.99);
  assert.ok(Math.max(...judged(1)) < 0.8);
});
