import { productionOf } from "../board/production";
import { otherTurn, type Draft } from "./draft";
import { reasonsFor, weaknessOf, type Outcome } from "./explain";
import { advisedAt, followAdvice, play, type Position } from "./forecast";
import { openingAt, type Openings } from "./opening";
import { describeRoad, layRoads, nearTarget, type Aim } from "./roads";
import type { Choice } from "./schema";

const CHOICE_COUNT = 3;

function choiceOf(openings: Openings, ending: Draft, roads: readonly Aim[], turn: number): Choice {
  const other = otherTurn(ending, turn);
  const { first, second } = openingAt(openings, ending, turn);
  const near = nearTarget(roads[turn]);
  const outcome: Outcome = {
    settlements: [first, second],
    pips: productionOf([first, second]),
    target: near === null ? null : ending.sites[near],
    gain: roads[turn].gain,
    boxedIn: near === null && nearTarget(roads[other]) === null,
  };
  const { edgeId, target, contestedBy } = describeRoad(ending, roads, ending.order[turn], roads[turn]);
  return {
    vertexId: ending.taken[turn].vertexId,
    edgeId,
    target,
    contestedBy,
    partner: ending.taken[other].vertexId,
    pips: outcome.pips,
    startingCards: second.yields.map(({ resource }) => resource),
    reasons: reasonsFor(outcome),
    weakness: weaknessOf(outcome),
  };
}

/** The best next settlements. The draft is played out from each, so taking one leads to what it shows. */
export function choicesAt(position: Position, forecastRoads: readonly Aim[]): Choice[] {
  const { openings } = position.study;
  const turn = position.draft.taken.length;
  const advised = advisedAt(position);
  const choices: Choice[] = [];
  let spare = advised.length - CHOICE_COUNT;
  for (const site of advised) {
    const ending = followAdvice(play(position, site)).draft;
    const other = ending.taken[otherTurn(ending, turn)];
    // The same two spots the other way round are hardly another choice.
    const repeats = choices.some(
      ({ vertexId, partner }) => vertexId === other.vertexId && partner === site.vertexId,
    );
    if (repeats && spare-- > 0) continue;
    const roads =
      site === advised[0]
        ? forecastRoads
        : layRoads(
            openings,
            ending,
            forecastRoads.slice(0, turn).map(({ way }) => way.edgeId),
          );
    choices.push(choiceOf(openings, ending, roads, turn));
    if (choices.length === CHOICE_COUNT) break;
  }
  return choices;
}
