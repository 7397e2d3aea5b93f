import { appendFileSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { countOf, TERRAINS, TILES, type Point, type Terrain } from "@island/shared";
import type { Regression } from "../src/recognition/nets";
import { tilePatch, type LitView } from "../src/recognition/patches";
import { softmax, sum } from "../src/recognition/statistics";
import { regressionLogits } from "../src/recognition/terrain";
import { describeTiles } from "../src/recognition/terrainFeatures";
import { descend } from "./descent";

const SCHEDULE = { steps: 150, learningRate: 1, decay: 0.001 };
const LESSONS_FILE = "terrain-lessons.jsonl";

/** What the terrain regression learns from one picture. */
export interface Lesson {
  source: string;
  tiles: { features: number[]; terrain: Terrain }[];
}

export function lessonOf(
  source: string,
  island: LitView,
  tokens: readonly Point[],
  tiles: readonly { terrain: Terrain }[],
): Lesson {
  const patches = TILES.map((tile) => tilePatch(island, tile));
  const features = describeTiles(patches, tokens);
  return { source, tiles: tiles.map(({ terrain }, tile) => ({ features: features[tile], terrain })) };
}

export function saveLesson(folder: string, lesson: Lesson): void {
  appendFileSync(join(folder, LESSONS_FILE), `${JSON.stringify(lesson)}\n`);
}

export function loadLessons(folder: string): Lesson[] {
  const lines = readFileSync(join(folder, LESSONS_FILE), "utf8").trim().split("\n");
  return lines.map((line) => JSON.parse(line));
}

/** Multinomial logistic regression by gradient descent. A source counts by the square root of its size. */
export function fitRegression(lessons: readonly Lesson[]): Regression {
  const sources = lessons.map(({ source }) => source);
  const rows = lessons.flatMap(({ source, tiles }) => {
    const share = countOf(sources, source) ** -0.5;
    return tiles.map(({ features, terrain }) => ({ features, share, label: TERRAINS.indexOf(terrain) }));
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
