import { bestFirst } from "./bestFirst";
import { otherTurn, type Draft } from "./draft";
import { gainFrom, openingsBy, type Opening, type Openings } from "./opening";
import { tooClose } from "./placements";
import { rivalsOn, type Chances, type RivalTurns } from "./rivals";
import type { Site } from "./spots";
import { roadsValue, WEIGHTS } from "./value";
import { strands, wayAlong, WAYS } from "./ways";

/** Seven settlements block at most 28 spots, so at least eight of these are left for the last. */
const CANDIDATES = 36;
/** How many free candidates are tried as a first settlement. */
const FIRSTS = 8;
/** How many of the best settlements have their roads valued too. */
const FINALISTS = 4;
const NEGLIGIBLE_CHANCE = 0.01;

/** What every choice on one board shares. */
export interface Study {
  /** The most promising first. */
  candidates: readonly Site[];
  openings: Openings;
  afterRivals: RivalTurns;
  /** By the vertex id of a first settlement, filled on demand. */
  openingsFrom: Opening[][];
}

/** A rough worth in pips, only for short-listing. */
function promise({ pips, resources, harbor }: Site): number {
  return pips + resources.length / 2 + (harbor ? 1.5 : 0);
}

export function studyBoard(sites: readonly Site[]): Study {
  return {
    candidates: bestFirst(sites, promise).slice(0, CANDIDATES),
    openings: openingsBy(WEIGHTS),
    afterRivals: rivalsOn(sites),
    openingsFrom: Array(sites.length),
  };
}

/** The openings that start at `first`, by their value before roads. */
function openingsFrom(study: Study, first: Site): Opening[] {
  if (study.openingsFrom[first.vertexId] === undefined) {
    const openings: Opening[] = [];
    for (const second of study.candidates) {
      if (!tooClose(first.vertexId, second.vertexId)) openings.push(study.openings(first, second));
    }
    study.openingsFrom[first.vertexId] = bestFirst(openings, ({ value }) => value);
  }
  return study.openingsFrom[first.vertexId];
}

/** What the best road from `own` is expected to gain, given each target's chance to outlast the setup. */
function expectedGain({ sites }: Draft, opening: Opening, own: Site, atEnd: Chances): number {
  const partner = own === opening.first ? opening.second : opening.first;
  let best = 0;
  for (const { targets } of WAYS[own.vertexId]) {
    let expected = 0;
    let otherGain = 0;
    let otherChance = 0;
    for (const target of targets) {
      const chance = atEnd[target];
      if (chance === 0 || tooClose(target, partner.vertexId)) continue;
      const gain = gainFrom(opening, sites[target]);
      // When both targets stay free, only the better one counts.
      expected += chance * (gain - otherChance * Math.min(gain, otherGain));
      otherGain = gain;
      otherChance = chance;
    }
    best = Math.max(best, expected);
  }
  return best;
}

function expectedRoadsValue(draft: Draft, opening: Opening, atEnd: Chances, firstIsStranded = false): number {
  const firstGain = firstIsStranded ? 0 : expectedGain(draft, opening, opening.first, atEnd);
  return roadsValue(WEIGHTS, firstGain, expectedGain(draft, opening, opening.second, atEnd));
}

/** A first settlement is worth the mean of its openings, each by the chance that it is the best one left. */
function prospectOf(openings: readonly Opening[], atSecond: Chances): { mean: number; likeliest: Opening } {
  let total = 0;
  let betterAreGone = 1;
  let likeliest = openings[0];
  let topChance = 0;
  for (let place = 0; place < openings.length && betterAreGone > NEGLIGIBLE_CHANCE; place++) {
    const opening = openings[place];
    const chance = betterAreGone * atSecond[opening.second.vertexId];
    total += chance * opening.value;
    betterAreGone -= chance;
    if (chance <= topChance) continue;
    likeliest = opening;
    topChance = chance;
  }
  return { mean: total / (1 - betterAreGone), likeliest };
}

function rankFirsts(study: Study, draft: Draft): Site[] {
  const turn = draft.taken.length;
  const secondTurn = otherTurn(draft, turn);
  const atSecond = study.afterRivals(draft, turn + 1, secondTurn);
  const atEnd = study.afterRivals(draft, secondTurn + 1, draft.order.length, atSecond);
  const prospects = study.candidates
    .filter(({ vertexId }) => !draft.blocked[vertexId])
    .slice(0, FIRSTS)
    .map((first) => prospectOf(openingsFrom(study, first), atSecond));
  return bestFirst(
    bestFirst(prospects, ({ mean }) => mean).slice(0, FINALISTS),
    ({ mean, likeliest }) => mean + expectedRoadsValue(draft, likeliest, atEnd),
  ).map(({ likeliest }) => likeliest.first);
}

/** The best second settlements for `turn`, among the spots that are free in `draft`. */
export function rankSeconds(study: Study, draft: Draft, turn: number): Site[] {
  const firstTurn = otherTurn(draft, turn);
  const first = draft.taken[firstTurn];
  const road = firstTurn < draft.built.length ? wayAlong(first.vertexId, draft.built[firstTurn]) : null;
  const atEnd = study.afterRivals(draft, turn + 1, draft.order.length);
  const finalists: Opening[] = [];
  for (const opening of openingsFrom(study, first)) {
    if (!draft.blocked[opening.second.vertexId]) finalists.push(opening);
    if (finalists.length === FINALISTS) break;
  }
  return bestFirst(finalists, (opening) => {
    // A built road only ever counts against a spot that strands it. An advised road thus changes no pick.
    const isStranded = road !== null && strands(road, draft.taken, opening.second);
    return opening.value + expectedRoadsValue(draft, opening, atEnd, isStranded);
  }).map(({ second }) => second);
}

/** The best settlements for the seat on turn, or none once all are placed. */
export function rankSettlements(study: Study, draft: Draft): Site[] {
  const turn = draft.taken.length;
  if (turn === draft.order.length) return [];
  return otherTurn(draft, turn) < turn ? rankSeconds(study, draft, turn) : rankFirsts(study, draft);
}
