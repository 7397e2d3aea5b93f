import { VERTICES, type OpeningPair, type Placement, type SeatPlan } from "@island/shared";
import type { Advice } from "./advice";
import { freeVertices, type Turn } from "./setup";

/** `rank` is a listed spot, `lead` the one in focus, `later` a likely second spot and `gone` an opponent's. */
export type PinLook = "rank" | "lead" | "later" | "gone";

export const SUGGESTED = "★";

/** One thing drawn over the island. Lists of marks run from the bottom layer up. */
export type Mark =
  | { kind: "free"; vertexId: number }
  | { kind: "link"; a: number; b: number }
  | { kind: "roadChoice"; edgeId: number }
  | { kind: "arrow"; vertexId: number; edgeId: number }
  | { kind: "road"; edgeId: number; seat: number }
  | { kind: "settlement"; vertexId: number; seat: number }
  | { kind: "pin"; vertexId: number; label: string; look: PinLook };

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

export function spotMarks({ spots }: Advice, chosen: number | null): Mark[] {
  return spots.map(({ vertexId }, rank) =>
    pin(vertexId, `${rank + 1}`, vertexId === chosen ? "lead" : "rank"),
  );
}

export function pairMarks(pair: OpeningPair | undefined): Mark[] {
  return pair
    ? [{ kind: "link", a: pair.a, b: pair.b }, pin(pair.a, "A", "lead"), pin(pair.b, "B", "lead")]
    : [];
}

/** A is the seat's next settlement and B the one after. */
export function planMarks(plan: SeatPlan | undefined): Mark[] {
  if (!plan) return [];
  return [
    ...plan.takenBefore.map((vertexId) => pin(vertexId, "×", "gone")),
    ...plan.picks.map((pick): Mark => ({ kind: "arrow", ...pick })),
    ...plan.picks.map(({ vertexId }, turn) =>
      turn === 0 ? pin(vertexId, "A", "lead") : pin(vertexId, "B", "later"),
    ),
  ];
}

/** Where the seat on turn is advised to settle. */
export function suggestedSpot(advice: Advice, turn: Turn): number | null {
  return turn.step === "settlement" ? (advice.plans[turn.seat]?.picks[0]?.vertexId ?? null) : null;
}

export function roadArrow(turn: Turn, advisedRoad: number | null): Mark[] {
  return turn.step === "road" && advisedRoad !== null
    ? [{ kind: "arrow", vertexId: turn.vertexId, edgeId: advisedRoad }]
    : [];
}

/** Where the seat on turn may place, and where it is advised to. */
export function turnMarks(
  advice: Advice,
  placements: readonly Placement[],
  turn: Turn,
  advisedRoad: number | null,
): Mark[] {
  if (turn.step === "complete") return [];
  if (turn.step === "road") {
    const choices = VERTICES[turn.vertexId].edges.map((edgeId): Mark => ({ kind: "roadChoice", edgeId }));
    return [...choices, ...roadArrow(turn, advisedRoad)];
  }
  const suggested = suggestedSpot(advice, turn);
  return [
    ...freeVertices(placements).map((vertexId): Mark => ({ kind: "free", vertexId })),
    ...spotMarks(advice, null),
    ...(suggested === null ? [] : [pin(suggested, SUGGESTED, "lead")]),
  ];
}
