import { freeVertices, VERTICES, type Choice, type Placement, type Road } from "@island/shared";
import { bestSpots } from "./advice";
import {
  choiceInFocus,
  expectedToGo,
  ownChoices,
  ownPlan,
  pairInFocus,
  type AdvisorTab,
  type Focus,
  type Situation,
} from "./situation";

/** `lead` is the spot in focus, `other` one listed beside it, and `later` one for a later turn. */
export type PinLook = "lead" | "other" | "later";

/** The player's best choice, wherever it is shown. Nothing else has a star. */
export const STAR = "★";
export const HOUSE = "⌂";
/** In a rival's colour, where that rival is expected to settle. */
export const EXPECTED = "?";

/** One thing drawn over the island. Lists of marks run from the bottom layer up. */
export type Mark =
  | { kind: "free"; vertexId: number }
  | { kind: "link"; a: number; b: number }
  | { kind: "target"; vertexId: number; edgeId: number; target: number; lead: boolean }
  | { kind: "roadChoice"; edgeId: number; lead: boolean }
  | { kind: "expected"; vertexId: number; seat: number }
  | { kind: "pin"; vertexId: number; label: string; look: PinLook }
  | { kind: "road"; edgeId: number; seat: number }
  | { kind: "settlement"; vertexId: number; seat: number };

export interface Scene {
  marks: Mark[];
  /** The corners that a zoomed board should move to show. */
  reveal: number[];
}

export function choiceSign(place: number): string {
  return place === 0 ? STAR : `${place + 1}`;
}

function pin(vertexId: number, label: string, look: PinLook): Mark {
  return { kind: "pin", vertexId, label, look };
}

export function pieceMarks(placements: readonly Placement[]): Mark[] {
  return [
    ...placements.flatMap(({ edgeId, seat }): Mark[] =>
      edgeId === null ? [] : [{ kind: "road", edgeId, seat }],
    ),
    ...placements.map(({ vertexId, seat }): Mark => ({ kind: "settlement", vertexId, seat })),
  ];
}

function roadMarks(vertexId: number, { edgeId, target }: Omit<Road, "contestedBy">, lead: boolean): Mark[] {
  const road: Mark = { kind: "roadChoice", edgeId, lead };
  return target === null ? [road] : [{ kind: "target", vertexId, edgeId, target, lead }, road];
}

/** All of the player's choices, and the whole opening of the one in focus. */
function choiceMarks(situation: Situation, shown: Choice | undefined): Mark[] {
  if (!shown) return [];
  const choices = ownChoices(situation);
  const marked = [...situation.placements, ...choices].some(({ vertexId }) => vertexId === shown.partner);
  return [
    ...roadMarks(shown.vertexId, shown, true),
    ...(marked ? [] : [pin(shown.partner, HOUSE, "later")]),
    ...choices.map(({ vertexId }, place) =>
      pin(
        vertexId,
        choiceSign(place),
        vertexId === shown.vertexId ? "lead" : vertexId === shown.partner ? "later" : "other",
      ),
    ),
  ];
}

function spotsScene({ advice }: Situation, focus: Focus): Scene {
  const { pairs, ranking } = advice;
  const pair = focus.spot === undefined ? pairs.at(0) : undefined;
  const leads = [pair?.a, pair?.b, focus.spot].filter((vertexId) => vertexId !== undefined);
  const ranked = (vertexId: number, look: PinLook): Mark =>
    pin(vertexId, `${ranking.indexOf(vertexId) + 1 || "×"}`, look);
  return {
    marks: [
      ...(pair ? [{ kind: "link", a: pair.a, b: pair.b } as const] : []),
      ...bestSpots(advice).flatMap((vertexId) => (leads.includes(vertexId) ? [] : ranked(vertexId, "other"))),
      ...(ranking.length > 0 ? leads.map((vertexId) => ranked(vertexId, "lead")) : []),
    ],
    reveal: (focus.spot ?? focus.pair) === undefined ? [] : leads,
  };
}

function pairsScene(situation: Situation, focus: Focus): Scene {
  const place = pairInFocus(situation, focus);
  const choice = choiceInFocus(situation, focus);
  if (place === null && choice) {
    const [a, b] = [choice.partner, choice.vertexId];
    return { marks: [{ kind: "link", a, b }, ...choiceMarks(situation, choice)], reveal: [b] };
  }
  const pair = situation.advice.pairs.at(place ?? 0);
  if (!pair) return { marks: [], reveal: [] };
  const { a, b } = pair;
  return { marks: [{ kind: "link", a, b }, pin(a, HOUSE, "lead"), pin(b, HOUSE, "lead")], reveal: [a, b] };
}

function seatScene(situation: Situation, focus: Focus): Scene {
  const { turn, seating } = situation;
  const choice = choiceInFocus(situation, focus);
  const plan = ownPlan(situation);
  const owed = turn.step === "road" && turn.seat === seating.seat && plan?.roads.at(0);
  const expected = expectedToGo(situation).map((pick): Mark => ({ kind: "expected", ...pick }));
  return {
    marks: [
      ...(owed ? roadMarks(turn.vertexId, owed, true) : []),
      ...expected,
      ...choiceMarks(situation, choice),
    ],
    reveal: choice ? [choice.vertexId] : [],
  };
}

function setupScene(situation: Situation, focus: Focus): Scene {
  const { advice, placements, turn, seating } = situation;
  if (turn.step === "complete") return { marks: [], reveal: [] };
  const own = turn.seat === seating.seat;
  const plan = advice.seatPlans[turn.seat];
  if (turn.step === "road") {
    const roads = plan?.roads ?? [];
    const marks = VERTICES[turn.vertexId].edges.flatMap((edgeId) => {
      const road = roads.find((option) => option.edgeId === edgeId) ?? { edgeId, target: null };
      return roadMarks(turn.vertexId, road, own && road === roads[0]);
    });
    return { marks, reveal: [turn.vertexId] };
  }
  const free = freeVertices(placements).map((vertexId): Mark => ({ kind: "free", vertexId }));
  if (own) {
    const choice = choiceInFocus(situation, focus);
    return { marks: [...free, ...choiceMarks(situation, choice)], reveal: choice ? [choice.vertexId] : [] };
  }
  const expected = (plan?.picks ?? [])
    .slice(0, 1)
    .map(({ vertexId }): Mark => ({ kind: "expected", vertexId, seat: turn.seat }));
  const planned = (ownPlan(situation)?.picks ?? [])
    .slice(0, 1)
    .map(({ vertexId }) => pin(vertexId, STAR, "later"));
  return { marks: [...free, ...expected, ...planned], reveal: [] };
}

const SCENES = { spots: spotsScene, pairs: pairsScene, seat: seatScene, setup: setupScene };

/** All that a tab draws over the island. */
export function sceneOf(tab: AdvisorTab, situation: Situation, focus: Focus): Scene {
  const { marks, reveal } = SCENES[tab](situation, focus);
  return { marks: [...marks, ...pieceMarks(situation.placements)], reveal };
}
