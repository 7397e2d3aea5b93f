import { tooClose } from "./placements";
import { MAX_VARIETY_BONUS, newResourceCount, POINTS, type Site } from "./spots";

export interface SitePair {
  a: Site;
  b: Site;
  score: number;
}

export function pairScore(a: Site, b: Site): number {
  return a.score + b.score + POINTS.newResource * newResourceCount(a.resourceBits, b);
}

/** The `count` best pairs among free spots, which come in rank order. */
export function bestPairs(free: readonly Site[], count: number): SitePair[] {
  const best: SitePair[] = [];
  let toBeat = -Infinity;
  // Pairs are met in their tie-break order, so a later one must score strictly more to pass an earlier one.
  for (let first = 0; first < free.length; first++) {
    const a = free[first];
    for (let second = first + 1; second < free.length; second++) {
      const b = free[second];
      if (a.score + b.score + MAX_VARIETY_BONUS <= toBeat) break;
      const score = pairScore(a, b);
      if (score <= toBeat || tooClose(a.vertexId, b.vertexId)) continue;
      let place = Math.min(best.length, count - 1);
      for (; place > 0 && best[place - 1].score < score; place--) best[place] = best[place - 1];
      best[place] = { a, b, score };
      if (best.length === count) toBeat = best[count - 1].score;
    }
  }
  return best;
}
