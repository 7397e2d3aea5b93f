import assert from "node:assert/strict";
import { test } from "node:test";
import { TERRAINS } from "@island/shared";
import { loadNets } from "./nets";
import { ORIGIN, TILE_WINDOW } from "./patches";
import { terrainChances } from "./terrain";
import { describeTile } from "./terrainFeatures";

test("the stored weights fit today's features", async () => {
  const features = describeTile(new Float32Array(3 * TILE_WINDOW.size ** 2), ORIGIN);
  const lengths = (await loadNets()).terrainRegression.map((row) => row.length);
  assert.deepEqual(
    lengths,
    TERRAINS.map(() => features.length + 1),
  );
});

test("a tile is in doubt where the net and the regression disagree", () => {
  const favouring = (favourite: number) => TERRAINS.map((_, terrain) => (terrain === favourite ? 6 : 0));
  const judged = (favourite: number) =>
    terrainChances({ net: favouring(favourite), regression: favouring(0) });
  assert.ok(judged(0)[0] > 0.99);
  assert.ok(Math.max(...judged(1)) < 0.8);
});
