// Fits the terrain regression that ships, and each fold's: tsx training/fitTerrain.ts WORK
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { netsFile, REGRESSION_FILE } from "../src/recognition/nets";
import { viewThrough } from "../src/recognition/patches";
import { decodePhoto } from "../src/recognition/photo";
import { drawHardPhoto } from "./drawBoard";
import { measureLight } from "./examples";
import { listFolds } from "./leaveOut";
import { fitRegression, lessonOf, loadLessons } from "./regression";

/** Drawn boards stand in for the editions that the photos lack. */
const DRAWN = { firstSeed: 900_000, count: 100 };

const lessons = loadLessons(process.argv[2]);
for (let seed = DRAWN.firstSeed; seed < DRAWN.firstSeed + DRAWN.count; seed++) {
  const { jpeg, corners, tokenPlaces, layout } = await drawHardPhoto(seed);
  const view = viewThrough(await decodePhoto(jpeg), corners);
  if (view) lessons.push(lessonOf("drawn", measureLight(view), tokenPlaces, layout.tiles));
}

function fitInto(file: string, leftOut: readonly string[]): void {
  const weights = fitRegression(lessons.filter(({ source }) => !leftOut.includes(source)));
  writeFileSync(file, JSON.stringify(weights.map((row) => row.map((weight) => Number(weight.toFixed(3))))));
}

fitInto(netsFile(REGRESSION_FILE), []);
for (const { folder, leftOut } of listFolds()) fitInto(join(folder, REGRESSION_FILE), leftOut);
