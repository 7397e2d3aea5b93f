import { readFile } from "node:fs/promises";
import { TILES, type Point } from "@island/shared";
import type { Island } from "./align";
import { netsFile, type Net } from "./nets";
import { softmax } from "./statistics";
import { cut, relativeTo, TILE_WINDOW } from "./patches";
import { describeTile, standardise } from "./terrainFeatures";

export interface TerrainEvidence {
  /** The terrain net's logits. It has seen only drawn tiles. */
  logits: number[];
  features: number[];
}

/** A logistic regression: for each of TERRAINS, a weight for each feature and then a bias. */
export type TerrainWeights = number[][];

export const TERRAIN_WEIGHTS_FILE = "terrain-weights.json";

/** The two judges see the same pixels, so their logits are not simply added. */
const TRUST = { net: 0.4, regression: 0.55 };

export async function loadTerrainWeights(): Promise<TerrainWeights> {
  return JSON.parse(await readFile(netsFile(TERRAIN_WEIGHTS_FILE), "utf8"));
}

export async function examineTerrain(
  net: Net,
  { view, light }: Island,
  tokens: readonly Point[],
): Promise<TerrainEvidence[]> {
  const patches = TILES.map((tile) => relativeTo(light, cut(view, TILE_WINDOW, tile)));
  const features = standardise(
    TILES.map(({ x, y }, tile) =>
      describeTile(patches[tile], { x: tokens[tile].x - x, y: tokens[tile].y - y }),
    ),
  );
  return (await net(patches)).map((logits, tile) => ({ logits: [...logits], features: features[tile] }));
}

export function regressionLogits(weights: TerrainWeights, features: readonly number[]): number[] {
  return weights.map((row) =>
    features.reduce((total, value, at) => total + value * row[at], row[features.length]),
  );
}

/** The chance of each of TERRAINS, by this tile's looks alone. */
export function terrainChances(weights: TerrainWeights, { logits, features }: TerrainEvidence): number[] {
  return softmax(
    regressionLogits(weights, features).map(
      (logit, terrain) => TRUST.regression * logit + TRUST.net * logits[terrain],
    ),
  );
}
