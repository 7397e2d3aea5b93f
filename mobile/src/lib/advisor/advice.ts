import {
  blockedBy,
  type AnalysisRequest,
  type AnalysisResult,
  type OpeningPair,
  type SeatPlan,
  type Spot,
} from "@island/shared";

/** What of a server's result may be shown for the placements on the board. */
export interface Advice {
  spots: Spot[];
  /** The recommended pair first. */
  pairs: OpeningPair[];
  /** By seat. */
  plans: Partial<Record<number, SeatPlan>>;
  words: Partial<Record<number, string>>;
}

type Setup = Pick<AnalysisRequest, "placements" | "players">;

export interface Reply {
  asked: Setup;
  result: AnalysisResult;
}

export const NO_ADVICE: Advice = { spots: [], pairs: [], plans: {}, words: {} };

export function freshAdvice({ spots, pairs, seatPlans, seatAdvice }: AnalysisResult): Advice {
  return { spots, pairs, plans: seatPlans, words: seatAdvice };
}

function settlementsOf({ placements, players }: Setup): string {
  return `${players}: ${placements.map(({ vertexId }) => vertexId).join()}`;
}

/** An older reply bridges the wait for a new one, less all that has been blocked since. A road changes no plan. */
export function bridgingAdvice({ asked, result }: Reply, now: Setup): Advice {
  const blocked = blockedBy(now.placements);
  return {
    spots: result.spots.filter(({ vertexId }) => !blocked[vertexId]),
    pairs: result.pairs.filter(({ a, b }) => !blocked[a] && !blocked[b]),
    plans: settlementsOf(asked) === settlementsOf(now) ? result.seatPlans : {},
    words: {},
  };
}
