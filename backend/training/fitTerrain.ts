// Fits the terrain regression, the only part of the recogniser that learns from real photos.
import { writeFile } from "node:fs/promises";
import { loadNets } from "../src/recognition/nets";
import { TERRAIN_WEIGHTS_FILE } from "../src/recognition/terrain";
import { readLabelledPhotos } from "./labelledPhotos";
import { fitTerrainWeights, gatherLessons } from "./regression";

const lessons = await gatherLessons(await loadNets(), await readLabelledPhotos());
const weights = fitTerrainWeights(Object.values(lessons).flat());
const rounded = weights.map((row) => row.map((weight) => Number(weight.toFixed(3))));
await writeFile(new URL(`../nets/${TERRAIN_WEIGHTS_FILE}`, import.meta.url), JSON.stringify(rounded));
