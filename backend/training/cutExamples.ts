// Cuts training examples from the real photos, into WORK/real/FOLD/SOURCE: tsx training/cutExamples.ts WORK
// The labels say what each piece is. The nets in WORK/base, which saw only drawn boards, say exactly where it lies.
import { join } from "node:path";
import { COAST, distance, offshore, type Point } from "@island/shared";
import type { Truth } from "@island/shared/testing";
import sharp from "sharp";
import { alignIsland } from "../src/recognition/align";
import { loadNet } from "../src/recognition/nets";
import { handlesOf, isShown, viewThrough, type LitView } from "../src/recognition/patches";
import { decodePhoto } from "../src/recognition/photo";
import type { Reading } from "../src/recognition/reading";
import { locateSigns } from "../src/recognition/signs";
import { NO_TOKEN, readTokens } from "../src/recognition/tokens";
import { spoilAnyhow } from "./conditions";
import {
  measureLight,
  saveExamples,
  signExample,
  terrainExample,
  tokenExample,
  type Example,
} from "./examples";
import { saveFolds, splitSources } from "./leaveOut";
import { lessonOf, saveLesson } from "./regression";
import { Sampler } from "./sampler";
import { realSpecimens } from "./specimens";
import { surveyExample } from "./surveyExample";

/** The fewest copies of a photo, and of a source's photos together. One in six is left unspoiled. */
const COPIES = { photo: 6, source: 42 };

function examplesOf(
  island: LitView,
  truth: Truth,
  tokens: readonly Reading[],
  signs: readonly Point[],
  sampler: Sampler,
): Example[] {
  const { view } = island;
  const examples: Example[] = [];
  truth.tiles.forEach(({ terrain, number }, tile) => {
    const { at, chances } = tokens[tile];
    if (!isShown(view, at)) return;
    examples.push(terrainExample(island, tile, terrain, sampler));
    if (number === null || (number && chances[NO_TOKEN] < 0.9))
      examples.push(tokenExample(island, sampler.near(at, 0.02), number, sampler));
  });
  // Without labels for the harbors, nothing can be said of the sea.
  if (signs.length === 0) return examples;
  truth.harbors.forEach(({ type }, rank) => {
    if (!type || !isShown(view, signs[rank])) return;
    for (const spread of [0.02, 0.05])
      examples.push(signExample(island, sampler.near(signs[rank], spread), type, sampler));
  });
  const water = offshore(sampler.pick([...COAST.keys()]), sampler.between(0.3, 0.8));
  if (signs.every((sign) => distance(sign, water) > 0.6))
    examples.push(signExample(island, water, null, sampler));
  const places = {
    tokens: tokens.filter((_, tile) => truth.tiles[tile].number).map(({ at }) => at),
    coasts: truth.harbors.map(({ coast }) => coast),
    signs,
  };
  return [...examples, surveyExample(view, places, sampler)];
}

const work = process.argv[2];
sharp.concurrency(1);
const surveyNet = await loadNet(join(work, "base", "survey.onnx"));
const tokenNet = await loadNet(join(work, "base", "token.onnx"));
const specimens = realSpecimens().filter(({ truth }) => truth);
const folds = splitSources(specimens.map(({ source }) => source));
const sampler = new Sampler(1);
saveFolds(join(work, "folds"), folds);

for (const { source, image, corners, truth } of specimens) {
  const photo = await decodePhoto(image);
  const labelled = viewThrough(photo, corners);
  if (!labelled || !truth) continue;
  const island = await alignIsland(surveyNet, labelled);
  const tokens = await readTokens(tokenNet, island.view, island.tokens);
  const tokenPlaces = tokens.map(({ at }) => at);
  const signs = locateSigns(island.signs, truth.harbors);
  const sourceFolder = join(work, "real", `${folds.findIndex((fold) => fold.includes(source))}`, source);
  const copies = Math.max(
    COPIES.photo,
    COPIES.source / specimens.filter((other) => other.source === source).length,
  );
  for (let copy = 0; copy < copies; copy++) {
    const picture = copy % COPIES.photo === 0 ? photo : await decodePhoto(await spoilAnyhow(photo, sampler));
    const view = viewThrough(picture, handlesOf(island.view));
    if (!view) continue;
    const lit = measureLight(view);
    saveExamples(sourceFolder, examplesOf(lit, truth, tokens, signs, sampler));
    saveLesson(work, lessonOf(source, lit, tokenPlaces, truth.tiles));
  }
}
