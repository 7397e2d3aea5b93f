// Draws the nets' training examples: tsx training/drawExamples.ts FOLDER FIRST_SEED BOARDS
import { appendFileSync, mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import {
  coastOf,
  compose,
  invert,
  offshore,
  project,
  TERRAINS,
  TILES,
  TOKEN_NUMBERS,
  type Point,
} from "@island/shared";
import sharp from "sharp";
import { HARBOR_MARK_REACH, MARK_WINDOW } from "../src/recognition/marks";
import {
  cut,
  ISLAND_WINDOW,
  landColour,
  ORIGIN,
  relativeTo,
  TILE_WINDOW,
  tokenPatch,
  viewThrough,
  type View,
} from "../src/recognition/patches";
import { decodePhoto } from "../src/recognition/photo";
import { NO_TOKEN } from "../src/recognition/tokens";
import { Sampler } from "./sampler";
import { drawHardPhoto, type BoardPhoto } from "./drawBoard";
import { slipHandles } from "./slip";

/** Inputs are stored as signed bytes of this many steps to a unit; train.py undoes it. */
const INPUT_STEPS = 24;

interface Example {
  net: "survey" | "reader" | "terrain";
  input: Float32Array;
  target: Uint8Array;
}

/** A soft dot at each of the points that the photo shows. */
function heatMap(points: readonly Point[], view: View, spread: number): number[] {
  const { size, reach } = MARK_WINDOW;
  const step = (2 * reach) / size;
  const heat = Array<number>(size * size).fill(0);
  for (const point of points) {
    const { x, y } = project(view.map, point);
    if (x < 0 || y < 0 || x > view.photo.width || y > view.photo.height) continue;
    const [column, row] = [point.x, point.y].map((place) => (place + reach) / step - 0.5);
    for (let down = Math.max(0, Math.ceil(row - 5)); down < Math.min(size, row + 5); down++)
      for (let across = Math.max(0, Math.ceil(column - 5)); across < Math.min(size, column + 5); across++) {
        const away = (Math.hypot(across - column, down - row) * step) / spread;
        heat[down * size + across] = Math.max(heat[down * size + across], 255 * Math.exp(-(away ** 2) / 2));
      }
  }
  return heat;
}

function surveyExample(board: BoardPhoto, truth: View, sampler: Sampler): Example {
  const view =
    viewThrough(truth.photo, slipHandles(board.corners, sampler.between(0.1, 0.4), sampler)) ?? truth;
  const toView = compose(invert(view.map), truth.map);
  const island = cut(view, ISLAND_WINDOW, ORIGIN);
  const mark = (points: readonly Point[], spread: number): number[] =>
    heatMap(
      points.map((point) => project(toView, point)),
      view,
      spread,
    );
  const tokens = board.tokenPlaces.filter(({ number }) => number !== null);
  const harbors = board.layout.harbors.map((harbor) => offshore(coastOf(harbor), HARBOR_MARK_REACH));
  return {
    net: "survey",
    input: relativeTo(landColour(island), island),
    target: Uint8Array.from(mark(TILES, 0.18).concat(mark(tokens, 0.13), mark(harbors, 0.2))),
  };
}

function isShown({ photo, map }: View, point: Point, margin: number): boolean {
  return [-margin, margin].every((shift) => {
    const { x, y } = project(map, { x: point.x + shift, y: point.y + shift });
    return x > 0 && y > 0 && x < photo.width && y < photo.height;
  });
}

function tileExamples(board: BoardPhoto, truth: View, sampler: Sampler): Example[] {
  const light = landColour(cut(truth, ISLAND_WINDOW, ORIGIN));
  const reading = (at: Point, label: number): Example => ({
    net: "reader",
    input: tokenPatch(truth, at, sampler.angle()),
    target: Uint8Array.of(label),
  });
  return board.layout.tiles.flatMap(({ index, terrain }): Example[] => {
    const place = board.tokenPlaces[index];
    if (!isShown(truth, place, 0.08)) return [];
    const label =
      place.number === null ? NO_TOKEN : TOKEN_NUMBERS.findIndex((number) => number === place.number);
    const tile = cut(truth, TILE_WINDOW, sampler.near(TILES[index], 0.04));
    return [
      { net: "terrain", input: relativeTo(light, tile), target: Uint8Array.of(TERRAINS.indexOf(terrain)) },
      reading(sampler.near(place, 0.02), label),
      sampler.chance(0.06)
        ? reading(sampler.around(place, sampler.between(0.42, 0.7)), NO_TOKEN)
        : reading(sampler.near(place, 0.035), label),
    ];
  });
}

const [folder, firstSeed, boards] = [process.argv[2], Number(process.argv[3]), Number(process.argv[4])];
const file = (net: string, part: string): string => join(folder, `${net}-${firstSeed}.${part}`);
sharp.concurrency(1);
mkdirSync(folder, { recursive: true });
for (const net of ["survey", "reader", "terrain"])
  for (const part of ["inputs", "targets"]) writeFileSync(file(net, part), "");

for (let seed = firstSeed; seed < firstSeed + boards; seed++) {
  const sampler = new Sampler(-seed);
  const board = await drawHardPhoto(seed);
  const truth = viewThrough(await decodePhoto(board.jpeg), board.corners);
  if (!truth) continue;
  for (const { net, input, target } of [
    surveyExample(board, truth, sampler),
    ...tileExamples(board, truth, sampler),
  ]) {
    const bytes = new Uint8Array(input.length);
    for (let at = 0; at < input.length; at++)
      bytes[at] = Math.max(-127, Math.min(127, Math.round(input[at] * INPUT_STEPS)));
    appendFileSync(file(net, "inputs"), bytes);
    appendFileSync(file(net, "targets"), target);
  }
}
