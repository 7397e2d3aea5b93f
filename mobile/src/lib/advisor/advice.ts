import {
  blockedBy,
  type AnalysisResult,
  type OpeningPair,
  type Placement,
  type SeatPlan,
  type Spot,
} from "@island/shared";

/** What of a server's result may be shown for the placements on the board. */
export interface Advice {
  spots: Spot[];
  /** The recommended pair first. */
  pairs: OpeningPair[];
  /** By seat. Empty until the server has seen the latest placement. */
  seats: Partial<Record<number, SeatPlan & { text: string }>>;
}

export const NO_ADVICE: Advice = { spots: [], pairs: [], seats: {} };

export function freshAdvice({ spots, pairs, seatPlans, seatAdvice }: AnalysisResult): Advice {
  const seats = Object.entries(seatPlans).map(([seat, plan]) => [seat, { ...plan, text: seatAdvice[seat] }]);
  return { spots, pairs, seats: Object.fromEntries(seats) };
}

/** An older result bridges the wait for a new one, less all that has been blocked since. */
export function bridgingAdvice({ spots, pairs }: AnalysisResult, placements: readonly Placement[]): Advice {
  const blocked = blockedBy(placements);
  return {
    spots: spots.filter(({ vertexId }) => !blocked[vertexId]),
    pairs: pairs.filter(({ a, b }) => !blocked[a] && !blocked[b]),
    seats: {},
  };
}
