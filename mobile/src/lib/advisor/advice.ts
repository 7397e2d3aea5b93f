import { freeVertices, type AnalysisResult, type SeatPlan } from "@island/shared";
import { heldBy } from "./seats";
import { currentTurn, pieceCount, type Setup } from "./setup";

export interface Reply {
  asked: Setup;
  result: AnalysisResult;
}

/** What may be shown for the pieces on the board. The recommended pair is the first of `pairs`. */
export interface Advice extends Pick<AnalysisResult, "pairs" | "ranking" | "scoreParts"> {
  spots: { vertexId: number }[];
  seatPlans: Partial<Record<number, SeatPlan>>;
}

export const NO_ADVICE: Advice = { spots: [], pairs: [], ranking: [], scoreParts: [], seatPlans: {} };

export function bestSpots({ spots }: Advice): number[] {
  return spots.map(({ vertexId }) => vertexId);
}

function leadsTo(earlier: Setup, now: Setup): boolean {
  return earlier.placements.every(({ vertexId }, turn) => vertexId === now.placements[turn]?.vertexId);
}

/** What is left of a plan: the road of a choice that was just taken and, if wanted, the choices still open. */
function survivingPlan(seat: number, { asked, result }: Reply, now: Setup, withChoices: boolean): SeatPlan {
  const { choices } = result.seatPlans[seat];
  const turn = currentTurn(now.placements, now.players);
  const held = heldBy(seat, now.placements);
  const usable = new Set([...freeVertices(now.placements), ...held, null]);
  const sameDecision = String(held) === String(heldBy(seat, asked.placements));
  const justSettled =
    turn.step === "road" &&
    turn.seat === seat &&
    JSON.stringify(asked.placements) === JSON.stringify(now.placements.slice(0, -1));
  return {
    picks: [],
    takenBefore: [],
    pairReach: [],
    partners: [],
    roads: choices.filter(({ vertexId }) => justSettled && vertexId === turn.vertexId),
    choices: choices.filter(
      ({ vertexId, partner, target }) =>
        withChoices && sameDecision && [vertexId, partner, target].every((spot) => usable.has(spot)),
    ),
  };
}

/**
 * What earlier replies on this board still say, while the newest is awaited or after it has failed. During the wait
 * that is only what the newest cannot reorder, so that no row moves under a finger: free spots and pairs keep
 * their order, but choices may come in any order.
 */
export function survivingAdvice(replies: readonly Reply[], now: Setup, failed: boolean): Advice {
  const inOrder = [...replies].sort(
    (a, b) => pieceCount(a.asked.placements) - pieceCount(b.asked.placements),
  );
  const earlier = inOrder.filter(({ asked }) => leadsTo(asked, now));
  const reply =
    earlier.filter(({ asked }) => pieceCount(asked.placements) <= pieceCount(now.placements)).at(-1) ??
    earlier.at(0) ??
    (failed ? inOrder.at(0) : undefined);
  if (!reply) return NO_ADVICE;

  const { spots, pairs, ranking, scoreParts, seatPlans } = reply.result;
  const free = new Set(freeVertices(now.placements));
  const stillFree = ranking.filter((vertexId) => free.has(vertexId));
  const seats = reply.asked.players === now.players ? Object.keys(seatPlans).map(Number) : [];
  return {
    spots: stillFree.slice(0, spots.length).map((vertexId) => ({ vertexId })),
    pairs: pairs.filter(({ a, b }) => free.has(a) && free.has(b)),
    ranking: stillFree,
    scoreParts,
    seatPlans: Object.fromEntries(seats.map((seat) => [seat, survivingPlan(seat, reply, now, failed)])),
  };
}
