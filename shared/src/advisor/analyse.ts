import { outlookFor, startDraft } from "./draft";
import { bestPairs } from "./pairs";
import type { AnalysisRequest, AnalysisResult } from "./schema";
import { openingNote, seatAdviceText } from "./wording";

const SPOT_COUNT = 10;
const PAIR_COUNT = 6;

/** The board must pass `boardMismatches`, and the placements `placementMismatches`. */
export function analyse({ board, placements, players }: AnalysisRequest): AnalysisResult {
  const draft = startDraft(board, placements, players);
  // Eight settlements block at most 32 of the 54 spots, so ten spots and six pairs are always left.
  const free = draft.ranked.filter((site) => !draft.blocked[site.vertexId]);
  const spots = free
    .slice(0, SPOT_COUNT)
    .map(({ vertexId, score, pips, resources, harbor }) => ({ vertexId, score, pips, resources, harbor }));
  const pairs = bestPairs(free, PAIR_COUNT).map(({ a, b, score }) => ({
    a: a.vertexId,
    b: b.vertexId,
    score,
    note: openingNote([a, b]),
  }));

  const result: AnalysisResult = { spots, recommended: pairs[0], pairs, seatAdvice: {}, seatPlans: {} };
  const roadIsOwed = placements.some(({ edgeId }) => edgeId === null);
  for (let seat = 1; seat <= players; seat++) {
    const outlook = outlookFor(draft, seat, roadIsOwed);
    result.seatAdvice[seat] = seatAdviceText(outlook);
    result.seatPlans[seat] = {
      picks: outlook.moves.map(({ site, road }) => ({ vertexId: site.vertexId, edgeId: road.edgeId })),
      takenBefore: outlook.takenBefore.map((site) => site.vertexId),
    };
  }
  return result;
}

/** The road that `seatAdvice` names for the newest settlement, or null when it has its road. */
export function advisedRoad({ board, placements, players }: AnalysisRequest): number | null {
  const owing = placements.find(({ edgeId }) => edgeId === null);
  if (!owing) return null;
  return outlookFor(startDraft(board, placements, players), owing.seat, true).owedRoad?.edgeId ?? null;
}
