// Cuts training examples from drawn boards, into WORK/drawn: tsx training/drawExamples.ts WORK FIRST_SEED
import { join } from "node:path";
import { COAST, coastOf, distance, offshore, type Point } from "@island/shared";
import sharp from "sharp";
import { isShown, viewThrough, type View } from "../src/recognition/patches";
import { decodePhoto } from "../src/recognition/photo";
import { drawHardPhoto, type BoardPhoto } from "./drawBoard";
import {
  measureLight,
  saveExamples,
  signExample,
  terrainExample,
  tokenExample,
  type Example,
} from "./examples";
import { Sampler } from "./sampler";
import { surveyExample } from "./surveyExample";

const BOARDS = 1300;

function isWellShown(view: View, { x, y }: Point): boolean {
  return [-0.08, 0.08].every((shift) => isShown(view, { x: x + shift, y: y + shift }));
}

function pieceExamples(
  { layout, tokenPlaces, signPlaces }: BoardPhoto,
  view: View,
  sampler: Sampler,
): Example[] {
  const island = measureLight(view);
  const tiles = layout.tiles.flatMap(({ index, terrain }) => {
    const place = tokenPlaces[index];
    if (!isWellShown(view, place)) return [];
    return [
      terrainExample(island, index, terrain, sampler),
      tokenExample(island, sampler.near(place, 0.02), place.number, sampler),
      sampler.chance(0.06)
        ? tokenExample(island, sampler.around(place, sampler.between(0.45, 0.7)), null, sampler)
        : tokenExample(island, sampler.near(place, 0.035), place.number, sampler),
    ];
  });
  const signs = layout.harbors.flatMap(({ slot, type }) =>
    isWellShown(view, signPlaces[slot])
      ? [0.025, 0.05].map((spread) =>
          signExample(island, sampler.near(signPlaces[slot], spread), type, sampler),
        )
      : [],
  );
  const waters = [0, 1]
    .map(() => offshore(sampler.pick([...COAST.keys()]), sampler.between(0.2, 1.3)))
    .filter((at) => signPlaces.every((sign) => distance(sign, at) > 0.5));
  return [...tiles, ...signs, ...waters.map((at) => signExample(island, at, null, sampler))];
}

const firstSeed = Number(process.argv[3]);
const folder = join(process.argv[2], "drawn", `${firstSeed}`);
sharp.concurrency(1);

for (let seed = firstSeed; seed < firstSeed + BOARDS; seed++) {
  const sampler = new Sampler(-seed);
  const board = await drawHardPhoto(seed);
  const view = viewThrough(await decodePhoto(board.jpeg), board.corners);
  if (!view) continue;
  const places = {
    tokens: board.tokenPlaces.filter(({ number }) => number !== null),
    coasts: board.layout.harbors.map(coastOf),
    signs: board.signPlaces,
  };
  saveExamples(folder, [surveyExample(view, places, sampler), ...pieceExamples(board, view, sampler)]);
}
