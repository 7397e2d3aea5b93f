import type { HarborType } from "../board/pieces";
import type { Site } from "./spots";
import fitted from "./weights.json";

export type Term = keyof typeof fitted.weights;
export type Terms = Record<Term, number>;

/** What a unit of each term adds to the logarithm of a seat's odds. */
export const WEIGHTS: Terms = fitted.weights;
/** The terms of the average recorded opening. */
export const TYPICAL_TERMS: Terms = fitted.typical;
export const TERMS = Object.keys(WEIGHTS) as Term[];

function trade(weights: Terms, harbor: HarborType, sites: readonly Site[]): number {
  if (harbor === "generic3") return weights.genericHarbor;
  let pips = 0;
  for (const { production } of sites) pips += production[harbor];
  return weights.matchingHarbor * pips;
}

/** What settlements can build and trade together. The roots make the first pips of anything count most. */
export function economy(weights: Terms, sites: readonly Site[]): number {
  let [wood, sheep, wheat, brick, ore, trading] = [0, 0, 0, 0, 0, 0];
  for (const site of sites) {
    const { production, harbor } = site;
    wood += production.wood;
    sheep += production.sheep;
    wheat += production.wheat;
    brick += production.brick;
    ore += production.ore;
    // A second harbor of one kind adds nothing.
    if (harbor !== null && sites.find((other) => other.harbor === harbor) === site) {
      trading += trade(weights, harbor, sites);
    }
  }
  return (
    weights.wood * wood +
    weights.sheep * sheep +
    weights.wheat * wheat +
    weights.brick * brick +
    weights.ore * ore +
    weights.spread *
      (Math.sqrt(wood) + Math.sqrt(sheep) + Math.sqrt(wheat) + Math.sqrt(brick) + Math.sqrt(ore)) +
    weights.roads * Math.sqrt(Math.min(wood, brick)) +
    weights.cities * Math.sqrt(5 * Math.min(ore / 3, wheat / 2)) +
    trading
  );
}

/** An opening's value before its roads. */
export function settlementsValue(weights: Terms, first: Site, second: Site): number {
  return (
    economy(weights, [first, second]) +
    weights.cards * second.yields.length +
    weights.reds * (first.reds + second.reds)
  );
}

/** The value of an opening's two roads, from what a settlement on each one's target would add to the economy. */
export function roadsValue(weights: Terms, gain: number, otherGain: number): number {
  return weights.bestTarget * Math.max(gain, otherGain) + weights.otherTarget * Math.min(gain, otherGain);
}

export function termsFrom(amountOf: (term: Term, index: number) => number): Terms {
  const terms = { ...WEIGHTS };
  TERMS.forEach((term, index) => (terms[term] = amountOf(term, index)));
  return terms;
}

const UNIT_WEIGHTS = TERMS.map((only) => termsFrom((term) => Number(term === only)));

/** How much of each term an opening has. The value is linear in the weights, so a lone 1 reads its term. */
export function termsOf(first: Site, second: Site, gain: number, otherGain: number): Terms {
  return termsFrom(
    (_, index) =>
      settlementsValue(UNIT_WEIGHTS[index], first, second) + roadsValue(UNIT_WEIGHTS[index], gain, otherGain),
  );
}
