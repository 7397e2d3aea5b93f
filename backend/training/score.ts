import { SURE_CONFIDENCE } from "@island/shared";
import type { Truth } from "@island/shared/testing";
import { suggestBoard, type Suggestions } from "../src/recognition/observe";
import type { Trial } from "./trials";

export interface Tally {
  count: number;
  of: number;
}

/** The first three count boards with the box's own set, and the harbors' boards are those with nine legible signs. */
export type Figure =
  | "exactBoards"
  | "rightTiles"
  | "askedTiles"
  | "exactMixedBoards"
  | "surelyWrongTiles"
  | "rightHarborPlaces"
  | "exactHarbors"
  | "noHarborAsked"
  | "surelyWrongHarbors"
  | "wellFittedHandles"
  | "failedBoards"
  | "acceptedNonBoards";

/** In tile radii. The labelled handles are themselves good to about 0.1. */
const WELL_FITTED = 0.2;

interface Piece {
  right: boolean;
  sure: boolean;
  story: string;
}

function judgeTiles({ tiles }: Truth, answer: Suggestions | null): Piece[] {
  return tiles.map(({ terrain, number }, index) => {
    const got = answer?.suggestions[index];
    if (!got) return { right: false, sure: false, story: "failed" };
    return {
      right: got.terrain === terrain && (number === undefined || got.number === number),
      sure: got.confidence >= SURE_CONFIDENCE,
      story: `${terrain} ${number} read as ${got.terrain} ${got.number} (${got.confidence})`,
    };
  });
}

/** Where the label has no type, a harbor's place alone is judged. */
function judgeHarbors({ harbors }: Truth, answer: Suggestions | null): (Piece & { placed: boolean })[] {
  if (!answer?.harborSuggestions.length || harbors.length === 0)
    return harbors.map(() => ({ placed: false, right: false, sure: false, story: "no harbors" }));
  return answer.harborSuggestions.map(({ coast, type, confidence }) => {
    const want = harbors.find((harbor) => harbor.coast === coast);
    return {
      placed: want !== undefined,
      right: want !== undefined && (want.type ?? type) === type,
      sure: confidence >= SURE_CONFIDENCE,
      story: `${want ? `${want.type} harbor` : "open water"} read as ${type} (${confidence})`,
    };
  });
}

function tally<T>(items: readonly T[], holds: (item: T) => unknown): Tally {
  return { count: items.filter(holds).length, of: items.length };
}

const isRight = ({ right }: Piece): boolean => right;
const isSurelyWrong = ({ right, sure }: Piece): boolean => sure && !right;

export function scoreTrials(trials: readonly Trial[]): { figures: Record<Figure, Tally>; misses: string[] } {
  const boards = trials.flatMap(({ name, truth, observation, misfit }) => {
    const answer = observation && suggestBoard(observation);
    return truth
      ? [
          {
            name,
            truth,
            answer,
            misfit,
            tiles: judgeTiles(truth, answer),
            harbors: judgeHarbors(truth, answer),
          },
        ]
      : [];
  });
  const standard = boards.filter(({ truth }) => truth.standard);
  const mixed = boards.filter(({ truth }) => !truth.standard);
  const coasted = boards.filter(({ harbors }) => harbors.length > 0);
  const signed = coasted.filter(({ truth }) => truth.harbors.every(({ type }) => type));
  const nonBoards = trials.filter(({ truth }) => !truth);
  const [standardTiles, allTiles] = [standard, boards].map((list) => list.flatMap(({ tiles }) => tiles));
  const allHarbors = boards.flatMap(({ harbors }) => harbors);
  const misses = boards.flatMap(({ name, tiles, harbors }) =>
    [...tiles, ...harbors].filter(({ right }) => !right).map(({ story }) => `${name}: ${story}`),
  );
  return {
    figures: {
      exactBoards: tally(standard, ({ tiles }) => tiles.every(isRight)),
      rightTiles: tally(standardTiles, isRight),
      askedTiles: tally(standardTiles, ({ sure }) => !sure),
      exactMixedBoards: tally(mixed, ({ tiles }) => tiles.every(isRight)),
      surelyWrongTiles: tally(allTiles, isSurelyWrong),
      rightHarborPlaces: tally(coasted, ({ harbors }) => harbors.every(({ placed }) => placed)),
      exactHarbors: tally(signed, ({ harbors }) => harbors.every(isRight)),
      noHarborAsked: tally(signed, ({ harbors }) => harbors.every(({ sure }) => sure)),
      surelyWrongHarbors: tally(allHarbors, isSurelyWrong),
      wellFittedHandles: tally(boards, ({ misfit }) => misfit < WELL_FITTED),
      failedBoards: tally(boards, ({ answer }) => !answer),
      acceptedNonBoards: tally(nonBoards, ({ observation }) => observation),
    },
    misses: [...new Set(misses)],
  };
}
