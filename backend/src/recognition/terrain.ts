import { TILES, type Point } from "@island/shared";
import type { Nets, Regression } from "./nets";
import { tilePatch, type LitView } from "./patches";
import { softmax } from "./statistics";
import { describeTiles } from "./terrainFeatures";

/** Each judge's logits, by TERRAINS. The net sees one tile, and the regression how it differs from the others. */
export interface TerrainVotes {
  net: number[];
  regression: number[];
}

/** The two judges see the same pixels, so their logits are not simply added. */
const TRUST = { net: 0.7, regression: 0.5 };

export function regressionLogits(weights: Regression, features: readonly number[]): number[] {
  return weights.map((row) =>
    features.reduce((total, value, at) => total + value * row[at], row[features.length]),
  );
}

export async function examineTerrain(
  nets: Nets,
  island: LitView,
  tokens: readonly Point[],
): Promise<TerrainVotes[]> {
  const patches = TILES.map((tile) => tilePatch(island, tile));
  const features = describeTiles(patches, tokens);
  return (await nets.terrain(patches)).map((logits, tile) => ({
    net: [...logits],
    regression: regressionLogits(nets.terrainRegression, features[tile]),
  }));
}

/** The chance of each of TERRAINS, by this tile's looks alone. */
export function terrainChances({ net, regression }: TerrainVotes): number[] {
  return softmax(net.map((logit, terrain) => TRUST.net * logit + TRUST.regression * regression[terrain]));
}
