import {
  BOX_HARBORS,
  COAST,
  coastsTouch,
  distance,
  FRAME_PIECES,
  offshore,
  SIDE_LENGTH,
  type HarborSuggestion,
} from "@island/shared";
import type { Island } from "./align";
import { HARBOR_MARK_REACH } from "./marks";
import { indexOfMax, mean, median, softmax, sum } from "./statistics";
import { cut, type View, type Window } from "./patches";

export interface CoastEvidence {
  /** The strength of the survey net's harbor mark here. */
  marked: number;
  /** How much less blue than the open sea the water here is. NaN outside the photo. */
  unlikeSea: number;
}

const WATER_WINDOW: Window = { size: 8, reach: 0.25 };
const WATER_REACH = 0.62;
const SIDES = [...FRAME_PIECES.keys()];

/** Scores are log odds: of a full-strength mark, and of the coast's least blue water. */
const MARK_SCORE = 6;
const WATER_SCORE = 3;
/** Loose harbors are rare, and free to fit noise, so they must beat every frame by this much. */
const LOOSE_HANDICAP = 8;
const MIN_TOTAL_SCORE = 10;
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

export function examineCoast({ view, harbors }: Island): CoastEvidence[] {
  const warmths = COAST.map((_, coast) => warmth(view, coast));
  return COAST.map((_, coast) => {
    const place = offshore(coast, HARBOR_MARK_REACH);
    const nearby = [-3, -2, -1, 1, 2, 3].map((step) => warmths.at((coast + step) % COAST.length) ?? NaN);
    const pulls = harbors.map(
      (mark) => mark.strength * Math.exp(-((distance(mark, place) / MARK_TOLERANCE) ** 2) / 2),
    );
    return {
      marked: Math.max(0, ...pulls),
      unlikeSea: warmths[coast] - median(nearby.filter(Number.isFinite)),
    };
  });
}

type Place = Omit<HarborSuggestion, "confidence">;

/** A piece's harbors on one side of the frame. A type is given where all pieces of that shape agree on it. */
function sidePlaces(side: number, harborCount: number): Place[] {
  const pieces = FRAME_PIECES.filter((piece) => piece.length === harborCount);
  return pieces[0].map(({ offset, type }, rank) => ({
    coast: side * SIDE_LENGTH + offset,
    type: pieces.every((piece) => piece[rank].type === type) ? type : null,
  }));
}

/** The 20 ways to give three of the frame's sides two harbors. */
const FRAMES = Array.from({ length: 2 ** SIDES.length }, (_, pairs) =>
  SIDES.flatMap((side) => sidePlaces(side, 1 + ((pairs >> side) & 1))),
).filter((places) => places.length === BOX_HARBORS.length);

/** The nine best places that share no vertex, for sets with loose harbors. */
function loosePlaces(scores: readonly number[]): Place[] {
  const coasts: number[] = [];
  for (const coast of [...scores.keys()].sort((a, b) => scores[b] - scores[a]))
    if (!coasts.some((other) => coastsTouch(coast, other))) coasts.push(coast);
  return coasts
    .slice(0, BOX_HARBORS.length)
    .sort((a, b) => a - b)
    .map((coast) => ({ coast, type: null }));
}

/** Nine harbors, or none where the photo shows too few to tell. */
export function suggestHarbors(coast: readonly CoastEvidence[]): HarborSuggestion[] {
  const unit = Math.max(0.08, ...coast.map(({ unlikeSea }) => unlikeSea || 0));
  const scores = coast.map(
    ({ marked, unlikeSea }) => MARK_SCORE * marked + (WATER_SCORE * (unlikeSea || 0)) / unit,
  );
  const options = [...FRAMES, loosePlaces(scores)];
  const totals = options.map(
    (places, option) =>
      sum(places.map((place) => scores[place.coast])) - (option < FRAMES.length ? 0 : LOOSE_HANDICAP),
  );
  const best = indexOfMax(totals);
  if (totals[best] < MIN_TOTAL_SCORE) return [];
  const chances = softmax(totals);
  return options[best].map((place) => {
    const agreeing = chances.filter((_, option) =>
      options[option].some((other) => other.coast === place.coast),
    );
    return { ...place, confidence: Math.floor(Math.min(1, sum(agreeing)) * 1000) / 1000 };
  });
}
