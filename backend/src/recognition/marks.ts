import { project, type Homography, type Point } from "@island/shared";
import type { Net } from "./nets";
import { sigmoid } from "./statistics";
import {
  cut,
  ISLAND_WINDOW,
  landColour,
  ORIGIN,
  pixelPlace,
  relativeTo,
  type View,
  type Window,
} from "./patches";

/** The survey net's heat maps cover the island's window at half its resolution. */
export const MARK_WINDOW: Window = { size: ISLAND_WINDOW.size / 2, reach: ISLAND_WINDOW.reach };

/** A harbor is marked between its jetties, this many tile radii off its coastal edge. Its sign has a mark of its own. */
export const HARBOR_MARK_REACH = 0.25;

/** Something that the survey net saw, with a strength from 0 to 1. */
export interface Mark extends Point {
  strength: number;
}

export interface Survey {
  centres: Mark[];
  tokens: Mark[];
  harbors: Mark[];
  signs: Mark[];
  /** The land's mean colour. */
  light: number[];
}

const FAINTEST_LOGIT = -3;
const PEAK_CELLS = 2;

/** The local maxima of a heat map's logits, strongest first, each placed at its centre of mass. */
export function findPeaks(logits: Float32Array): Mark[] {
  const { size } = MARK_WINDOW;
  const marks: Mark[] = [];
  for (let cell = 0; cell < logits.length; cell++) {
    if (logits[cell] < FAINTEST_LOGIT) continue;
    const [column, row] = [cell % size, Math.floor(cell / size)];
    const around: number[] = [];
    for (let y = Math.max(0, row - PEAK_CELLS); y <= Math.min(size - 1, row + PEAK_CELLS); y++)
      for (let x = Math.max(0, column - PEAK_CELLS); x <= Math.min(size - 1, column + PEAK_CELLS); x++)
        around.push(y * size + x);
    if (around.some((other) => logits[other] > logits[cell])) continue;
    const mass = { x: 0, y: 0, total: 0 };
    for (const other of around) {
      const weight = sigmoid(logits[other]) ** 2;
      const { x, y } = pixelPlace(MARK_WINDOW, other);
      mass.x += weight * x;
      mass.y += weight * y;
      mass.total += weight;
    }
    marks.push({ x: mass.x / mass.total, y: mass.y / mass.total, strength: sigmoid(logits[cell]) });
  }
  return marks.sort((a, b) => b.strength - a.strength);
}

/** Looks over the whole island once, for tile centres, tokens and harbors. */
export async function surveyIsland(net: Net, view: View): Promise<Survey> {
  const island = cut(view, ISLAND_WINDOW, ORIGIN);
  const light = landColour(island);
  const [logits] = await net([relativeTo(light, island)]);
  const area = MARK_WINDOW.size ** 2;
  const [centres, tokens, harbors, signs] = [0, 1, 2, 3].map((plane) =>
    findPeaks(logits.subarray(plane * area, (plane + 1) * area)),
  );
  return { centres, tokens, harbors, signs, light };
}

export function moveSurvey({ centres, tokens, harbors, signs, light }: Survey, map: Homography): Survey {
  const moved = (marks: Mark[]): Mark[] => marks.map((mark) => ({ ...mark, ...project(map, mark) }));
  return {
    centres: moved(centres),
    tokens: moved(tokens),
    harbors: moved(harbors),
    signs: moved(signs),
    light,
  };
}
