import {
  compose,
  distance,
  fitHomography,
  HEX_CORNERS,
  IDENTITY,
  invert,
  nearestIndex,
  project,
  TILES,
  translation,
  type Homography,
} from "@island/shared";
import { moveSurvey, surveyIsland, type Mark, type Survey } from "./marks";
import type { Net } from "./nets";
import { closeness, indexOfMax, sum } from "./statistics";
import { ORIGIN, type View } from "./patches";

/** How far, in tile radii, a mark may pull a tile in each round of fitting. */
const TOLERANCES = [0.5, 0.35, 0.25, 0.15, 0.15];
const FAINTEST_CENTRE = 0.15;
/** Tiles without a mark hold their places weakly, so that a few marks cannot fold the map. */
const INERTIA = 0.002;
/** Handles that moved a tile further than this showed the net a warped island, which earns a second look. */
const SECOND_LOOK_SHIFT = 0.7;

interface Match {
  mark: Mark;
  weight: number;
}

function matchTiles(marks: readonly Mark[], map: Homography, tolerance: number): Match[] {
  return TILES.map((tile) => {
    const expected = project(map, tile);
    const mark = marks[nearestIndex(marks, expected)];
    return { mark, weight: mark.strength * closeness(distance(mark, expected), tolerance) };
  });
}

function refine(marks: readonly Mark[], start: Homography): Homography {
  return TOLERANCES.reduce((map, tolerance) => {
    const matches = matchTiles(marks, map, tolerance);
    const targets = [...matches.map(({ mark }) => mark), ...TILES.map((tile) => project(map, tile))];
    const weights = [...matches.map(({ weight }) => weight), ...TILES.map(() => INERTIA)];
    return fitHomography([...TILES, ...TILES], targets, weights) ?? map;
  }, start);
}

/** The map that lays the 19 tiles on the marked centres. It is tried from seven starts, to find the right row. */
export function fitLattice(centres: readonly Mark[]): Homography {
  const marks = centres.filter(({ strength }) => strength > FAINTEST_CENTRE);
  if (marks.length === 0) return IDENTITY;
  const fits = [ORIGIN, ...HEX_CORNERS].map(({ x, y }) =>
    refine(marks, translation({ x: 0.7 * x, y: 0.7 * y })),
  );
  return fits[indexOfMax(fits.map((map) => sum(matchTiles(marks, map, 0.2).map(({ weight }) => weight))))];
}

export interface Island extends Survey {
  view: View;
}

/** Corrects the player's handles by the tiles themselves. The marks come back in the corrected board space. */
export async function alignIsland(net: Net, view: View, looks = 2): Promise<Island> {
  const survey = await surveyIsland(net, view);
  const correction = fitLattice(survey.centres);
  const aligned = { photo: view.photo, map: compose(view.map, correction) };
  const warped = TILES.some((tile) => distance(tile, project(correction, tile)) > SECOND_LOOK_SHIFT);
  if (warped && looks > 1) return alignIsland(net, aligned, looks - 1);
  return { ...moveSurvey(survey, invert(correction)), view: aligned };
}
