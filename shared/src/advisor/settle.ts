import { otherTurn, type Draft } from "./draft";
import { tooClose } from "./placements";
import { freeNow, rivalsOn, type Chances, type RivalTurns } from "./rivals";
import type { Site } from "./spots";
import { economy, roadsValue, settlementsValue, WEIGHTS } from "./value";
import { strands, wayAlong, WAYS } from "./ways";

/** Seven settlements block at most 28 spots, so at least eight of these are left for the last. */
const CANDIDATES = 36;
/** How many free candidates are valued in full, for a first settlement and for a second. */
const TRIED = { first: 10, second: 6 };

interface Valued {
  site: Site;
  value: number;
}

/** What every choice on one board shares. */
export interface Study {
  /** The most promising first. */
  candidates: readonly Site[];
  afterRivals: RivalTurns;
  /** By the vertex id of a first settlement, filled on demand. */
  partners: Valued[][];
}

function bestFirst(sites: readonly Site[], valueOf: (site: Site) => number): Valued[] {
  return sites.map((site) => ({ site, value: valueOf(site) })).sort((a, b) => b.value - a.value);
}

export function studyBoard(sites: readonly Site[]): Study {
  const promising = bestFirst(
    sites,
    (site) => site.pips + site.resources.length / 2 + (site.harbor ? 1.5 : 0),
  );
  const candidates = promising.slice(0, CANDIDATES).map(({ site }) => site);
  return { candidates, afterRivals: rivalsOn(sites), partners: [] };
}

/** The second settlements that could join `first`, by their value before roads. */
function partnersOf({ candidates, partners }: Study, first: Site): Valued[] {
  return (partners[first.vertexId] ??= bestFirst(
    candidates.filter(({ vertexId }) => !tooClose(vertexId, first.vertexId)),
    (second) => settlementsValue(WEIGHTS, first, second),
  ));
}

/** What the best road from `own` is expected to gain, given each target's chance to outlast the setup. */
function expectedGain({ sites }: Draft, own: Site, partner: Site, atEnd: Chances): number {
  const present = economy(WEIGHTS, [own, partner]);
  let best = 0;
  for (const { targets } of WAYS[own.vertexId]) {
    let [expected, otherGain, otherChance] = [0, 0, 0];
    for (const target of targets) {
      const chance = atEnd[target];
      if (chance === 0 || tooClose(target, partner.vertexId)) continue;
      const gain = economy(WEIGHTS, [own, partner, sites[target]]) - present;
      // When both targets stay free, only the better one counts.
      expected += chance * (gain - otherChance * Math.min(gain, otherGain));
      otherGain = gain;
      otherChance = chance;
    }
    best = Math.max(best, expected);
  }
  return best;
}

/** A first settlement is worth the mean of its openings, each by the chance that it is the best one left. */
function rankFirsts(study: Study, draft: Draft): Valued[] {
  const turn = draft.taken.length;
  const secondTurn = otherTurn(draft, turn);
  const atSecond = study.afterRivals(draft, freeNow(draft), turn + 1, secondTurn);
  const atEnd = study.afterRivals(draft, atSecond, secondTurn + 1, draft.order.length);
  const tried = study.candidates.filter(({ vertexId }) => !draft.blocked[vertexId]).slice(0, TRIED.first);
  return bestFirst(tried, (first) => {
    let [mean, betterAreGone, likeliest, topChance] = [0, 1, first, 0];
    for (const { site, value } of partnersOf(study, first)) {
      const chance = betterAreGone * atSecond[site.vertexId];
      mean += chance * value;
      betterAreGone -= chance;
      if (chance > topChance) [likeliest, topChance] = [site, chance];
    }
    const gain = expectedGain(draft, first, likeliest, atEnd);
    return mean + roadsValue(WEIGHTS, gain, expectedGain(draft, likeliest, first, atEnd));
  });
}

/** The best second settlements for `turn`, among the spots that are free in `draft`. */
export function rankSeconds(study: Study, draft: Draft, turn: number): Site[] {
  const firstTurn = otherTurn(draft, turn);
  const first = draft.taken[firstTurn];
  const road = firstTurn < draft.built.length ? wayAlong(first.vertexId, draft.built[firstTurn]) : null;
  const atEnd = study.afterRivals(draft, freeNow(draft), turn + 1, draft.order.length);
  const tried = partnersOf(study, first)
    .filter(({ site }) => !draft.blocked[site.vertexId])
    .slice(0, TRIED.second)
    .map(({ site }) => site);
  return bestFirst(tried, (second) => {
    // A built road only ever counts against a spot that strands it. An advised road thus changes no pick.
    const gain = road && strands(road, draft.taken, second) ? 0 : expectedGain(draft, first, second, atEnd);
    return (
      settlementsValue(WEIGHTS, first, second) +
      roadsValue(WEIGHTS, gain, expectedGain(draft, second, first, atEnd))
    );
  }).map(({ site }) => site);
}

/** The best settlements for the seat on turn, or none once all are placed. */
export function rankSettlements(study: Study, draft: Draft): Site[] {
  const turn = draft.taken.length;
  if (turn === draft.order.length) return [];
  if (otherTurn(draft, turn) < turn) return rankSeconds(study, draft, turn);
  return rankFirsts(study, draft).map(({ site }) => site);
}
