import type { Resource } from "../board/pieces";
import type { Site } from "./spots";
import fitted from "./weights.json";

export type Term = keyof typeof fitted.weights;
export type Terms = Record<Term, number>;

export const TERMS = Object.keys(fitted.weights) as Term[];

/** All weights are made here: `economy` is much faster when they share one shape. */
export function termsFrom(amountOf: (term: Term, index: number) => number): Terms {
  return Object.fromEntries(TERMS.map((term, index) => [term, amountOf(term, index)])) as Terms;
}

/** What a unit of each term adds to the logarithm of a seat's odds. */
export const WEIGHTS = termsFrom((term) => fitted.weights[term]);
/** The terms of the average recorded opening. */
export const TYPICAL_TERMS: Terms = fitted.typical;

function pipsFor(resource: Resource, sites: readonly Site[]): number {
  let pips = 0;
  for (const { yields } of sites)
    for (const tile of yields) if (tile.resource === resource) pips += tile.pips;
  return pips;
}

function trading(weights: Terms, sites: readonly Site[]): number {
  let tradesAnything = false;
  let matchingPips = 0;
  for (const { harbor } of sites) {
    if (harbor === null) continue;
    if (harbor === "generic3") tradesAnything = true;
    else matchingPips += pipsFor(harbor, sites);
  }
  return weights.genericHarbor * Number(tradesAnything) + weights.matchingHarbor * matchingPips;
}

/** What settlements can build and trade together. The roots make the first pips of anything count most. */
export function economy(weights: Terms, sites: readonly Site[]): number {
  let wood = 0;
  let sheep = 0;
  let wheat = 0;
  let brick = 0;
  let ore = 0;
  for (const { production } of sites) {
    wood += production.wood;
    sheep += production.sheep;
    wheat += production.wheat;
    brick += production.brick;
    ore += production.ore;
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
    trading(weights, sites)
  );
}

/** An opening's value before its roads. */
export function settlementsValue(weights: Terms, first: Site, second: Site): number {
  return (
    economy(weights, [first, second]) +
    weights.cards * second.yields.length +
    weights.roadCards * Number(second.production.wood > 0 && second.production.brick > 0) +
    weights.reds * (first.reds + second.reds)
  );
}

/** The value of an opening's two roads, from what a settlement on each one's target would add to the economy. */
export function roadsValue(weights: Terms, gain: number, otherGain: number): number {
  return weights.bestTarget * Math.max(gain, otherGain) + weights.otherTarget * Math.min(gain, otherGain);
}

/** The value is linear in the weights, so a lone 1 reads its term. */
const UNIT_WEIGHTS = TERMS.map((only) => termsFrom((term) => Number(term === only)));

/** How much settlements have of one of the terms in `economy`. */
export function economyTerm(term: Term, sites: readonly Site[]): number {
  return economy(UNIT_WEIGHTS[TERMS.indexOf(term)], sites);
}

/** How much of each term an opening has. */
export function termsOf(first: Site, second: Site, gain: number, otherGain: number): Terms {
  return termsFrom(
    (_, index) =>
      settlementsValue(UNIT_WEIGHTS[index], first, second) + roadsValue(UNIT_WEIGHTS[index], gain, otherGain),
  );
}
