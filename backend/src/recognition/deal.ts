import { sum } from "./statistics";

/** One way that the pieces may lie: a kind for each place. */
export interface Deal {
  kinds: number[];
  weight: number;
}

export interface Verdict {
  kind: number;
  confidence: number;
}

/** The odds of a deal with a piece more than the box holds, against one without, and those of each further piece. */
const SURPLUS_ODDS = { first: 1 / 100, further: 1 / 8 };
/** No reading rules anything out beyond this. */
const LEAST_CHANCE = 1e-4;
const KEPT_DEALS = 200;
const NEGLIGIBLE = 1e-6;
/** A choice with less support in the piece's own looks was inferred. */
const MIN_SUPPORT = 0.45;
/** Low enough that the app asks. */
const ASKING_CONFIDENCE = 0.6;

/**
 * The likeliest deals, best first, by a beam search. `looks` are by place, then by kind, and `stock` is the box's
 * count of each kind. Clear places are dealt first, so that the beam is spent on the doubtful ones.
 */
export function likelyDeals(looks: readonly number[][], stock: readonly number[]): Deal[] {
  const clarity = looks.map((row) => Math.max(...row) / sum(row));
  let deals = [{ kinds: looks.map(() => 0), weight: 1, left: stock }];
  for (const place of [...looks.keys()].sort((a, b) => clarity[b] - clarity[a])) {
    const steps = [];
    let least = 0;
    for (const deal of deals) {
      const surplusOdds = Math.min(...deal.left) < 0 ? SURPLUS_ODDS.further : SURPLUS_ODDS.first;
      for (let kind = 0; kind < stock.length; kind++) {
        const odds = deal.left[kind] > 0 ? 1 : surplusOdds;
        const weight = deal.weight * (looks[place][kind] + LEAST_CHANCE) * odds;
        least = Math.max(least, NEGLIGIBLE * weight);
        if (weight > least) steps.push({ deal, kind, weight });
      }
    }
    deals = steps
      .sort((a, b) => b.weight - a.weight)
      .slice(0, KEPT_DEALS)
      .map(({ deal: { kinds, left }, kind, weight }) => ({
        kinds: kinds.with(place, kind),
        weight,
        left: left.with(kind, left[kind] - 1),
      }));
  }
  return deals;
}

/** The weight that `likelyDeals` gives to a deal of the box's own pieces. */
export function weighDeal(looks: readonly number[][], kinds: readonly number[]): number {
  return kinds.reduce((weight, kind, place) => weight * (looks[place][kind] + LEAST_CHANCE), 1);
}

/**
 * The best deal, with each piece's chance over all of them. The player is asked about a piece that was inferred, and
 * about the least clear of a kind that outnumbers the box, since that is where a misreading would be.
 */
export function judgeDeals(
  deals: readonly Deal[],
  looks: readonly number[][],
  stock: readonly number[],
): Verdict[] {
  const { kinds } = deals.reduce((best, deal) => (deal.weight > best.weight ? deal : best));
  const total = sum(deals.map(({ weight }) => weight));
  return kinds.map((kind, place) => {
    const chance = sum(deals.map((deal) => (deal.kinds[place] === kind ? deal.weight : 0))) / total;
    const alike = [...kinds.keys()].filter((other) => kinds[other] === kind);
    const surplus = alike.sort((a, b) => looks[b][kind] - looks[a][kind]).slice(stock[kind]);
    const suspect = looks[place][kind] < MIN_SUPPORT || surplus.includes(place);
    return { kind, confidence: Math.min(chance, suspect ? ASKING_CONFIDENCE : 1) };
  });
}

/**
 * Odd light or strange art can make one picture look clearly like another. So where more pieces look like one kind
 * than the box holds, the player is asked about them all.
 */
export function doubtCrowds(
  verdicts: readonly Verdict[],
  looks: readonly number[][],
  stock: readonly number[],
): Verdict[] {
  return verdicts.map(({ kind, confidence }) => {
    const alike = verdicts.filter((other, place) => other.kind === kind || looks[place][kind] > 0.5);
    return { kind, confidence: Math.min(confidence, alike.length > stock[kind] ? ASKING_CONFIDENCE : 1) };
  });
}

/** Rounded down, so that rounding never makes a piece sure. */
export function roundConfidence(confidence: number): number {
  return Math.floor(confidence * 1000) / 1000;
}
