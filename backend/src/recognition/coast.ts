import { BOX_HARBORS, COAST, coastsTouch, distance, offshore } from "@island/shared";
import type { Island } from "./align";
import { FRAME_SHAPES, SEA_TILE_SHAPES } from "./frames";
import { HARBOR_MARK_REACH } from "./marks";
import { signsOff } from "./signs";
import { closeness, indexOfMax, mean, median, softmax, sum } from "./statistics";
import { cut, type View, type Window } from "./patches";

export interface CoastEvidence {
  /** The strength of the survey net's harbor mark here. */
  marked: number;
  /** That of the best mark of a sign off this edge. */
  signed: number;
  /** How much less blue than the open sea the water here is. NaN outside the photo. */
  unlikeSea: number;
}

export interface HarborPlace {
  coast: number;
  /** The chance that a harbor stands here. */
  chance: number;
}

const WATER_WINDOW: Window = { size: 8, reach: 0.25 };
const WATER_REACH = 0.62;

/** Log odds: of a full-strength mark of each kind, and of the coast's least blue water. */
const SCORES = { marked: 4, signed: 1.5, unlikeSea: 1 };
/** Any one way to lay sea tiles is rarer than a frame. Any other arrangement is rarer still, and free to fit noise. */
const HANDICAPS = { frame: 0, seaTiles: 2, free: 4.5 };
const MIN_TOTAL_SCORE = 8;
const MARK_TOLERANCE = 0.25;

function warmth(view: View, coast: number): number {
  const planes = cut(view, WATER_WINDOW, offshore(coast, WATER_REACH));
  const area = WATER_WINDOW.size ** 2;
  return mean(
    [...planes.subarray(0, area)].map(
      (red, at) => (red - planes[2 * area + at]) / (red + planes[2 * area + at] + 20),
    ),
  );
}

export function examineCoast({ view, harbors, signs }: Island): CoastEvidence[] {
  const warmths = COAST.map((_, coast) => warmth(view, coast));
  return COAST.map((_, coast) => {
    const place = offshore(coast, HARBOR_MARK_REACH);
    const nearby = [-3, -2, -1, 1, 2, 3].map((step) => warmths.at((coast + step) % COAST.length) ?? NaN);
    const pulls = harbors.map((mark) => mark.strength * closeness(distance(mark, place), MARK_TOLERANCE));
    return {
      marked: Math.max(0, ...pulls),
      signed: Math.max(0, ...signsOff(signs, coast).map(({ appeal }) => appeal)),
      unlikeSea: warmths[coast] - median(nearby.filter(Number.isFinite)),
    };
  });
}

/** The nine best places that share no vertex. */
function bestPlaces(scores: readonly number[], without?: number): number[] {
  const coasts: number[] = [];
  for (const coast of [...scores.keys()].sort((a, b) => scores[b] - scores[a]))
    if (coast !== without && !coasts.some((other) => coastsTouch(coast, other))) coasts.push(coast);
  return coasts.slice(0, BOX_HARBORS.length).sort((a, b) => a - b);
}

/** Nine places, or none where the photo shows too few harbors to tell. */
export function placeHarbors(coast: readonly CoastEvidence[]): HarborPlace[] {
  const unit = Math.max(0.08, ...coast.map(({ unlikeSea }) => unlikeSea || 0));
  const scores = coast.map(
    ({ marked, signed, unlikeSea }) =>
      SCORES.marked * marked + SCORES.signed * signed + (SCORES.unlikeSea * (unlikeSea || 0)) / unit,
  );
  const scored = (shapes: readonly number[][], handicap: number): { places: number[]; total: number }[] =>
    shapes.map((places) => ({ places, total: sum(places.map((place) => scores[place])) - handicap }));
  const free = bestPlaces(scores);
  const options = [
    ...scored(FRAME_SHAPES, HANDICAPS.frame),
    ...scored(SEA_TILE_SHAPES, HANDICAPS.seaTiles),
    ...scored([free, ...free.map((place) => bestPlaces(scores, place))], HANDICAPS.free),
  ];
  const chances = softmax(options.map(({ total }) => total));
  const best = options[indexOfMax(chances)];
  if (best.total < MIN_TOTAL_SCORE) return [];
  return best.places.map((place) => ({
    coast: place,
    chance: Math.min(1, sum(chances.filter((_, option) => options[option].places.includes(place)))),
  }));
}
