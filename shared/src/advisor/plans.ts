import { choicesAt } from "./choices";
import { otherTurn, type Draft } from "./draft";
import { followAdvice, play, positionOf, type Position } from "./forecast";
import type { SitePair } from "./pairs";
import { tooClose } from "./placements";
import { describeRoad, layRoads, rankRoads } from "./roads";
import type { Choice, SeatPlan } from "./schema";
import { rankSeconds, studyBoard } from "./settle";
import type { Site } from "./spots";

const FLEETING_PARTNERS = 3;

/** Whether `second` outlasts the rivals' turns: in the forecast, and also once the seat has taken `first`. */
function lastsUntilSecondTurn(position: Position, first: Site, second: Site): boolean {
  const turn = position.draft.taken.length;
  const secondTurn = otherTurn(position.draft, turn);
  const expected = followAdvice(position, secondTurn).draft.taken.slice(turn + 1);
  if (expected.some(({ vertexId }) => tooClose(vertexId, second.vertexId))) return false;
  let later = play(position, first);
  while (later.draft.taken.length < secondTurn && !later.draft.blocked[second.vertexId]) {
    later = followAdvice(later, later.draft.taken.length + 1);
  }
  return !later.draft.blocked[second.vertexId];
}

function pairReach(position: Position, { a, b }: SitePair): number[] {
  const { draft } = position;
  const left = [a.vertexId, b.vertexId].filter((vertexId) => !draft.blocked[vertexId]);
  if (left.length === 2 && otherTurn(draft, draft.taken.length) > draft.taken.length) {
    if (lastsUntilSecondTurn(position, a, b)) return left;
    if (lastsUntilSecondTurn(position, b, a)) return left.reverse();
  }
  return left.slice(0, 1);
}

function partnersOf(now: Position, onTurn: Position, choices: readonly Choice[]): SeatPlan["partners"] {
  const ranked = rankSeconds(now.study, now.draft, onTurn.draft.taken.length).slice(0, FLEETING_PARTNERS);
  const firstToLast = ranked.findIndex(({ vertexId }) => !onTurn.draft.blocked[vertexId]);
  const better = firstToLast < 0 ? ranked : ranked.slice(0, firstToLast);
  return [
    ...choices.map(({ vertexId }) => ({ vertexId, lasts: true })),
    ...better.map(({ vertexId }) => ({ vertexId, lasts: false })),
  ];
}

/** The plan of each seat, from seat 1. They are all read off one forecast. */
export function planSeats(draft: Draft, pairs: readonly SitePair[]): SeatPlan[] {
  const study = studyBoard(draft.sites);
  const now = positionOf(study, draft);
  const ending = followAdvice(now).draft;
  const roads = layRoads(study.openings, ending);
  const played = draft.taken.length;

  return draft.order.slice(0, draft.order.length / 2).map((seat, firstTurn) => {
    const coming = [firstTurn, otherTurn(draft, firstTurn)].filter((turn) => turn >= played);
    const owesRoad = draft.built.length < played && draft.order[played - 1] === seat;
    const owed = owesRoad ? rankRoads(study.openings, ending, roads.slice(0, played - 1)) : [];
    const onTurn = coming.length > 0 ? followAdvice(now, coming[0]) : null;
    const choices = onTurn ? choicesAt(onTurn, roads) : [];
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
