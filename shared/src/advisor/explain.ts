import { RESOURCES } from "../board/pieces";
import type { Production } from "../board/production";
import { bestFirst } from "./bestFirst";
import type { Reason, Weakness } from "./schema";
import { totalPips, type Site } from "./spots";
import { economyTerm, TYPICAL_TERMS, WEIGHTS, type Term } from "./value";

/** With this many pips or fewer, a resource comes less than once in four rounds. */
const SCARCE = 2;
/** With this many or fewer, the lack of a resource is an opening's worst fault. All but roads take wheat. */
const GRAVE: Production = { wood: 1, sheep: 0, wheat: 2, brick: 1, ore: 1 };
/** In pips. */
const PRODUCTION = { low: 16, high: 21, richTarget: 6 };

/** A finished opening, as seen from the settlement that is being chosen. */
export interface Outcome {
  settlements: readonly Site[];
  pips: Production;
  /** The free spot that this settlement's road leads to, if one more road reaches it. */
  target: Site | null;
  gain: number;
  /** Neither road has a free spot one road on. */
  boxedIn: boolean;
}

interface Claim {
  reason: Reason;
  /** How far its term lifts the opening above the average one. */
  lift: number;
}

function liftOf(term: Term, amount: number): number {
  return WEIGHTS[term] * (amount - TYPICAL_TERMS[term]);
}

function targetReason({ settlements, pips, target }: Outcome): Reason | null {
  if (target === null) return null;
  const { harbor, resources, production } = target;
  const needed = resources.find((resource) => pips[resource] <= SCARCE && production[resource] > SCARCE);
  if (needed) return { kind: "neededTarget", resource: needed, pips: production[needed] };
  const isNew = harbor !== null && settlements.every((site) => site.harbor !== harbor);
  if (isNew && (harbor === "generic3" || pips[harbor] > 2 * SCARCE)) return { kind: "harborTarget", harbor };
  return target.pips >= PRODUCTION.richTarget ? { kind: "richTarget", pips: target.pips } : null;
}

/** What a player would agree that an opening has. A lone 12 is no supply of wheat. */
function fairClaims(outcome: Outcome): Claim[] {
  const { settlements, pips, gain } = outcome;
  const terms: ("spread" | "roads" | "cities" | "genericHarbor")[] = [];
  if (RESOURCES.every((resource) => pips[resource] >= SCARCE)) terms.push("spread");
  if (Math.min(pips.wood, pips.brick) > SCARCE) terms.push("roads");
  if (pips.ore > SCARCE + 1 && pips.wheat > SCARCE) terms.push("cities");
  if (settlements.some(({ harbor }) => harbor === "generic3")) terms.push("genericHarbor");
  const claims = terms.map((kind): Claim => ({
    reason: { kind },
    lift: liftOf(kind, economyTerm(kind, settlements)),
  }));

  for (const { harbor } of settlements) {
    if (harbor === null || harbor === "generic3" || pips[harbor] <= SCARCE) continue;
    claims.push({
      reason: { kind: "matchingHarbor", resource: harbor, pips: pips[harbor] },
      lift: liftOf("matchingHarbor", pips[harbor]),
    });
  }
  if (totalPips(settlements) >= PRODUCTION.high) {
    claims.push({
      reason: { kind: "production", pips: totalPips(settlements) },
      lift: RESOURCES.reduce((sum, resource) => sum + liftOf(resource, pips[resource]), 0),
    });
  }
  const road = targetReason(outcome);
  if (road) claims.push({ reason: road, lift: liftOf("bestTarget", gain) });
  return claims;
}

/** The one or two terms that lift an opening furthest above the average one. */
export function reasonsFor(outcome: Outcome): Reason[] {
  const [best, next] = bestFirst(fairClaims(outcome), ({ lift }) => lift);
  if (!best) return [{ kind: "production", pips: totalPips(outcome.settlements) }];
  return next?.lift > 0 ? [best.reason, next.reason] : [best.reason];
}

export function weaknessOf({ settlements, pips, boxedIn }: Outcome): Weakness | null {
  const scarce = bestFirst(
    RESOURCES.filter((resource) => pips[resource] <= SCARCE),
    (resource) => -pips[resource],
  ).map((resource) => ({ resource, pips: pips[resource] }));
  const grave = scarce.filter((lack) => lack.pips <= GRAVE[lack.resource]);
  if (grave.length > 0) return { kind: "shortage", of: grave };
  if (boxedIn) return { kind: "boxedIn" };
  if (totalPips(settlements) <= PRODUCTION.low)
    return { kind: "lowProduction", pips: totalPips(settlements) };
  const scarcest = scarce.filter((lack) => lack.pips === scarce[0].pips);
  return scarcest.length > 0 ? { kind: "shortage", of: scarcest } : null;
}
