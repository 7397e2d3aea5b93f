import { productionOf } from "../board/production";
import { otherTurn, type Draft } from "./draft";
import { reasonsFor, weaknessOf, type Opening } from "./explain";
import { followAdvice, play, positionOf, type Position } from "./forecast";
import type { SitePair } from "./pairs";
import { describeRoad, layRoads, rankRoads, type Aim } from "./roads";
import type { Choice, SeatPlan } from "./schema";
import { rankSeconds, studyBoard } from "./settle";
import type { Site } from "./spots";
import { termsOf, WEIGHTS } from "./value";

const CHOICE_COUNT = 3;

/** Plays the draft out from `site`, after the roads in `built`, so that taking the choice leads to what it shows. */
function choiceOf(position: Position, built: readonly number[], site: Site): Choice {
  const turn = position.draft.taken.length;
  const ending = { ...followAdvice(play(position, site)).draft, built };
  const other = otherTurn(ending, turn);
  const partner = ending.taken[other];
  const [first, second] = turn < other ? [site, partner] : [partner, site];
  const roads = layRoads(WEIGHTS, ending);
  const nearTarget = ({ way, target }: Aim): Site | null =>
    target !== null && way.targets.includes(target) ? ending.sites[target] : null;
  const opening: Opening = {
    settlements: [first, second],
    pips: productionOf([first, second]),
    terms: termsOf(first, second, roads[turn].gain, roads[other].gain),
    target: nearTarget(roads[turn]),
    gain: roads[turn].gain,
    boxedIn: !nearTarget(roads[turn]) && !nearTarget(roads[other]),
  };
  return {
    vertexId: site.vertexId,
    ...describeRoad(ending, roads, ending.order[turn], roads[turn]),
    partner: partner.vertexId,
    pips: opening.pips,
    startingCards: second.yields.map(({ resource }) => resource),
    reasons: reasonsFor(opening),
    weakness: weaknessOf(opening),
  };
}

/** Whether `second` is expected to be free on the seat's second turn, once it has taken `first`. */
function lastsUntilSecondTurn(position: Position, first: Site, second: Site): boolean {
  const secondTurn = otherTurn(position.draft, position.draft.taken.length);
  let later = play(position, first);
  while (!later.draft.blocked[second.vertexId]) {
    if (later.draft.taken.length === secondTurn) return true;
    later = play(later, later.advised[0]);
  }
  return false;
}

function pairReach(position: Position, { a, b }: SitePair): number[] {
  const { draft } = position;
  const left = [a, b].filter(({ vertexId }) => !draft.blocked[vertexId]).map(({ vertexId }) => vertexId);
  if (left.length === 2 && otherTurn(draft, draft.taken.length) > draft.taken.length) {
    if (lastsUntilSecondTurn(position, a, b)) return left;
    if (lastsUntilSecondTurn(position, b, a)) return left.reverse();
  }
  return left.slice(0, 1);
}

function partnersOf(now: Position, onTurn: Position, choices: readonly Choice[]): SeatPlan["partners"] {
  const ranked = rankSeconds(now.study, now.draft, onTurn.draft.taken.length).slice(0, CHOICE_COUNT);
  const firstToLast = ranked.findIndex(({ vertexId }) => !onTurn.draft.blocked[vertexId]);
  const better = firstToLast < 0 ? ranked : ranked.slice(0, firstToLast);
  return [
    ...choices.map(({ vertexId }) => ({ vertexId, lasts: true })),
    ...better.map(({ vertexId }) => ({ vertexId, lasts: false })),
  ];
}

/** The plan of each seat, from seat 1. They are all read off one forecast. */
export function planSeats(draft: Draft, pairs: readonly SitePair[]): SeatPlan[] {
  const now = positionOf(studyBoard(draft.sites), draft);
  const ending = followAdvice(now).draft;
  const roads = layRoads(WEIGHTS, ending);
  const edges = roads.map(({ way }) => way.edgeId);
  const played = draft.taken.length;

  return draft.order.slice(0, draft.order.length / 2).map((seat, firstTurn) => {
    const coming = [firstTurn, otherTurn(draft, firstTurn)].filter((turn) => turn >= played);
    const owesRoad = draft.built.length < played && draft.order[played - 1] === seat;
    const owed = owesRoad ? rankRoads(WEIGHTS, ending, roads.slice(0, played - 1)) : [];
    const onTurn = coming.length > 0 ? followAdvice(now, coming[0]) : null;
    const choices =
      onTurn?.advised
        .slice(0, CHOICE_COUNT)
        .map((site) => choiceOf(onTurn, edges.slice(0, coming[0]), site)) ?? [];
    return {
      picks: coming.map((turn) => ({
        vertexId: ending.taken[turn].vertexId,
        ...describeRoad(ending, roads, seat, roads[turn]),
      })),
      takenBefore: onTurn?.draft.taken.slice(played).map(({ vertexId }) => vertexId) ?? [],
      choices,
      roads: owed.map((aim) => describeRoad(ending, roads, seat, aim)),
      pairReach: pairs.map((pair) => (onTurn ? pairReach(onTurn, pair) : [])),
      partners: onTurn && coming.length === 1 ? partnersOf(now, onTurn, choices) : [],
    };
  });
}
