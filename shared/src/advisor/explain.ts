import { RESOURCES } from "../board/pieces";
import type { Production } from "../board/production";
import type { Reason, Weakness } from "./schema";
import type { Site } from "./spots";
import { TYPICAL_TERMS, WEIGHTS, type Term, type Terms } from "./value";

/** With this many pips or fewer, a resource comes less than once in four rounds. */
const SCARCE = 2;
const LOW_PRODUCTION = 16;

/** A finished opening, as seen from the settlement that is being chosen. */
export interface Opening {
  settlements: readonly Site[];
  pips: Production;
  terms: Terms;
  /** The free spot that this settlement's road leads to, if one more road reaches it. */
  target: Site | null;
  gain: number;
  /** Neither road has a free spot one road on. */
  boxedIn: boolean;
}

function totalPips({ settlements }: Opening): number {
  return settlements.reduce((sum, site) => sum + site.pips, 0);
}

function targetReason(
  { settlements, pips }: Opening,
  { harbor, yields, production, pips: total }: Site,
): Reason {
  const needed = yields.find(({ resource }) => pips[resource] <= SCARCE && production[resource] > SCARCE);
  if (needed) return { kind: "neededTarget", resource: needed.resource, pips: production[needed.resource] };
  const isNew = harbor !== null && settlements.every((site) => site.harbor !== harbor);
  if (isNew && (harbor === "generic3" || pips[harbor] > 2 * SCARCE)) return { kind: "harborTarget", harbor };
  return { kind: "richTarget", pips: total };
}

/** The one or two terms that lift an opening furthest above the average one, among those fair to claim. */
export function reasonsFor(opening: Opening): Reason[] {
  const { settlements, pips, terms, target, gain } = opening;
  const lead = (term: Term, amount = terms[term]): number => WEIGHTS[term] * (amount - TYPICAL_TERMS[term]);
  const production = RESOURCES.reduce((sum, resource) => sum + lead(resource), 0);
  const claims: [Reason, number][] = [[{ kind: "production", pips: totalPips(opening) }, production]];
  if (RESOURCES.every((resource) => pips[resource] >= SCARCE))
    claims.push([{ kind: "spread" }, lead("spread")]);
  if (Math.min(pips.wood, pips.brick) > SCARCE) claims.push([{ kind: "roads" }, lead("roads")]);
  if (Math.min(pips.ore, pips.wheat) > SCARCE) claims.push([{ kind: "cities" }, lead("cities")]);
  for (const harbor of new Set(settlements.map((site) => site.harbor))) {
    if (harbor === "generic3") claims.push([{ kind: "genericHarbor" }, lead("genericHarbor")]);
    else if (harbor !== null && pips[harbor] > SCARCE) {
      claims.push([
        { kind: "matchingHarbor", resource: harbor, pips: pips[harbor] },
        lead("matchingHarbor", pips[harbor]),
      ]);
    }
  }
  if (target) claims.push([targetReason(opening, target), lead("bestTarget", gain)]);
  return claims
    .sort(([, a], [, b]) => b - a)
    .filter(([, lift], place) => place === 0 || (place === 1 && lift > 0))
    .map(([reason]) => reason);
}

export function weaknessOf(opening: Opening): Weakness | null {
  const scarce = RESOURCES.map((resource) => ({ resource, pips: opening.pips[resource] }))
    .filter(({ pips }) => pips <= SCARCE)
    .sort((a, b) => a.pips - b.pips);
  if (scarce.length > 0) return { kind: "shortage", of: scarce };
  if (opening.boxedIn) return { kind: "boxedIn" };
  const pips = totalPips(opening);
  return pips <= LOW_PRODUCTION ? { kind: "lowProduction", pips } : null;
}
