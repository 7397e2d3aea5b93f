import { startDraft } from "./draft";
import { bestPairs } from "./pairs";
import { planSeats } from "./plans";
import type { AnalysisRequest, AnalysisResult } from "./schema";
import { seatAdviceText } from "./seatAdvice";
import { rankSites, surveySites } from "./spots";
import { openingNote } from "./wording";

const SPOT_COUNT = 10;
const PAIR_COUNT = 6;

/** The board must pass `boardMismatches`, and the placements `placementMismatches`. */
export function analyse(request: AnalysisRequest): AnalysisResult {
  const sites = surveySites(request.board);
  const draft = startDraft(sites, request.placements, request.players);
  // Eight settlements block at most 32 of the 54 spots, so ten spots and six pairs are always left.
  const free = rankSites(sites).filter((site) => !draft.blocked[site.vertexId]);
  const sitePairs = bestPairs(free, PAIR_COUNT);
  const pairs = sitePairs.map(({ a, b, score }) => ({
    a: a.vertexId,
    b: b.vertexId,
    score,
    note: openingNote([a, b]),
  }));

  const result: AnalysisResult = {
    spots: free
      .slice(0, SPOT_COUNT)
      .map(({ vertexId, score, pips, resources, harbor }) => ({ vertexId, score, pips, resources, harbor })),
    recommended: pairs[0],
    pairs,
    ranking: free.map((site) => site.vertexId),
    scoreParts: sites.map((site) => site.scoreParts),
    seatAdvice: {},
    seatPlans: {},
  };
  planSeats(draft, sitePairs).forEach((plan, index) => {
    result.seatPlans[index + 1] = plan;
    result.seatAdvice[index + 1] = seatAdviceText(sites, request, index + 1, plan);
  });
  return result;
}
