// Scores the recogniser on real photos, judging each source with a regression fitted on the others alone.
import { loadNets } from "../src/recognition/nets";
import { suggestBoard } from "../src/recognition/observe";
import { CONDITIONS, sightPhotos, type Sighting } from "./conditions";
import { readLabelledPhotos } from "./labelledPhotos";
import { fitTerrainWeights, gatherLessons, LESSON_SEED } from "./regression";
import { scoreAttempts } from "./score";

const [nets, photos] = [await loadNets(), await readLabelledPhotos()];
const lessons = await gatherLessons(nets, photos);
const everything = Object.values(lessons).flat();
const weightsWithout = Object.fromEntries(
  [...new Set(everything.map(({ photo }) => photo.source))].map((source) => [
    source,
    fitTerrainWeights(everything.filter(({ photo }) => photo.source !== source)),
  ]),
);

function figuresOf(name: string, sightings: readonly Sighting[]): Record<string, number> {
  const { misses, ...figures } = scoreAttempts(
    sightings.map(({ photo, observation }) => ({
      ...photo,
      answer: observation && suggestBoard(observation, weightsWithout[photo.source]),
    })),
  );
  if (name !== "drawn") for (const miss of misses) console.log(`${name}: ${miss}`);
  return Object.fromEntries(Object.entries(figures).map(([key, value]) => [key, Number(value.toFixed(4))]));
}

for (const seed of [LESSON_SEED + 1, LESSON_SEED + 2])
  lessons["as taken"].push(...(await sightPhotos(nets, photos, CONDITIONS["as taken"], seed)));
console.table(
  Object.fromEntries(Object.entries(lessons).map(([name, sightings]) => [name, figuresOf(name, sightings)])),
);
