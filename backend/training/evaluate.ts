// Scores the recogniser on real photos, judging each source with a regression fitted on the others alone.
import { loadNets } from "../src/recognition/nets";
import { suggestBoard } from "../src/recognition/observe";
import { CONDITIONS, sightPhotos } from "./conditions";
import { readLabelledPhotos } from "./labelledPhotos";
import { fitTerrainWeights, gatherLessons } from "./regression";
import { scoreAttempts, type Attempt } from "./score";

const SEEDS = [1, 2, 3];

const [nets, photos] = [await loadNets(), await readLabelledPhotos()];
const lessons = await gatherLessons(nets, photos);
const weightsWithout = Object.fromEntries(
  [...new Set(photos.map(({ source }) => source))].map((source) => [
    source,
    fitTerrainWeights(lessons.filter(({ photo }) => photo.source !== source)),
  ]),
);

const table: Record<string, Record<string, number>> = {};
for (const [name, condition] of Object.entries(CONDITIONS)) {
  const attempts: Attempt[] = [];
  for (const seed of SEEDS)
    for (const { photo, observation } of await sightPhotos(nets, photos, condition, seed))
      attempts.push({
        ...photo,
        answer: observation && suggestBoard(observation, weightsWithout[photo.source]),
      });
  const { misses, ...figures } = scoreAttempts(attempts);
  for (const miss of misses) console.log(`${name}: ${miss}`);
  table[name] = Object.fromEntries(
    Object.entries(figures).map(([key, value]) => [key, Number(value.toFixed(4))]),
  );
}
console.table(table);
