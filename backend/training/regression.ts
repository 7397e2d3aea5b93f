import { countOf, TERRAINS } from "@island/shared";
import type { Nets } from "../src/recognition/nets";
import { softmax, sum } from "../src/recognition/statistics";
import { regressionLogits, type TerrainWeights } from "../src/recognition/terrain";
import { CONDITIONS, sightPhotos, type Sighting } from "./conditions";
import { descend } from "./descent";
import { drawHardPhoto } from "./drawBoard";
import { drawLabelledPhotos, type LabelledPhoto } from "./labelledPhotos";

const DRAWN = { firstSeed: 900_000, count: 150 };
export const LESSON_SEED = 1;
const SCHEDULE = { steps: 150, learningRate: 1, decay: 0.001 };

/** What the regression learns from: the photos in every condition, and drawn boards for the editions they lack. */
export async function gatherLessons(
  nets: Nets,
  photos: readonly LabelledPhoto[],
): Promise<Record<string, Sighting[]>> {
  const lessons: Record<string, Sighting[]> = {};
  for (const [name, condition] of Object.entries(CONDITIONS))
    lessons[name] = await sightPhotos(nets, photos, condition, LESSON_SEED);
  const drawn = await drawLabelledPhotos(drawHardPhoto, DRAWN.firstSeed, DRAWN.count);
  return { ...lessons, drawn: await sightPhotos(nets, drawn, CONDITIONS["as taken"], LESSON_SEED) };
}

/** Multinomial logistic regression by gradient descent. A source counts by the square root of its size. */
export function fitTerrainWeights(lessons: readonly Sighting[]): TerrainWeights {
  const sources = lessons.map(({ photo }) => photo.source);
  const rows = lessons.flatMap(({ photo: { source, truth }, observation }) => {
    if (!truth || !observation) return [];
    const share = countOf(sources, source) ** -0.5;
    return observation.terrain.map(({ features }, tile) => ({
      features,
      share,
      label: TERRAINS.indexOf(truth.tiles[tile].terrain),
    }));
  });
  const total = sum(rows.map(({ share }) => share));
  const bias = rows[0].features.length;
  const start = TERRAINS.map(() => Array<number>(bias + 1).fill(0));
  return descend(start, SCHEDULE, (weights, gradient) => {
    for (const { features, share, label } of rows)
      softmax(regressionLogits(weights, features)).forEach((chance, terrain) => {
        const error = ((chance - Number(terrain === label)) * share) / total;
        for (let at = 0; at < bias; at++) gradient[terrain][at] += error * features[at];
        gradient[terrain][bias] += error;
      });
  });
}
