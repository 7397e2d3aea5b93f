import assert from "node:assert/strict";
import { test } from "node:test";
import {
  analyse,
  DEFAULT_OPTIONS,
  freeVertices,
  generateLayout,
  seededRandom,
  VERTICES,
} from "@island/shared";
import { bestSpots, NO_ADVICE, survivingAdvice } from "./advice";
import { currentTurn, placeRoad, placeSettlement } from "./setup";

/** The reply to each step of a setup in which every seat takes one of the ten best spots. */
function playedOut(seed: number) {
  const random = seededRandom(seed);
  const board = generateLayout(DEFAULT_OPTIONS, random);
  const replies = [];
  for (let asked = { placements: [], players: 4 }; ;) {
    const result = analyse({ board, ...asked });
    replies.push({ asked, result });
    const turn = currentTurn(asked.placements, 4);
    if (turn.step === "complete") return replies;
    const outcome =
      turn.step === "road"
        ? placeRoad(asked, VERTICES[turn.vertexId].edges[0])
        : placeSettlement(asked, result.spots[Math.floor(10 * random())].vertexId);
    asked = { ...asked, ...outcome };
  }
}

const choicesOf = ({ seatPlans }) => Object.values(seatPlans).flatMap(({ choices }) => choices);

test("what is shown during a wait is the start of what the reply will show", () => {
  for (let seed = 0; seed < 20; seed++) {
    const replies = playedOut(seed);
    for (const [step, { asked, result }] of replies.entries()) {
      for (let known = 1; known <= step; known++) {
        const advice = survivingAdvice(replies.slice(0, known), asked, false);
        assert.deepEqual(bestSpots(advice), bestSpots(result));
        assert.deepEqual(advice.pairs, result.pairs.slice(0, advice.pairs.length));
        assert.deepEqual(advice.ranking, result.ranking);
        assert.deepEqual(choicesOf(advice), []);
      }
    }
  }
});

test("a failure keeps the ten best legal spots, and offers no choice that is not legal", () => {
  let choicesKept = 0;
  for (let seed = 0; seed < 20; seed++) {
    const [first, ...later] = playedOut(seed);
    for (const { asked, result } of later) {
      const free = freeVertices(asked.placements);
      const advice = survivingAdvice([first], asked, true);
      assert.deepEqual(bestSpots(advice), bestSpots(result));
      for (const { vertexId } of choicesOf(advice)) assert.ok(free.includes(vertexId));
      assert.deepEqual(advice.seatPlans[1].choices, [], "a first turn's choices do not serve the second");
      choicesKept += choicesOf(advice).length;
    }
  }
  assert.ok(choicesKept > 100);
});

test("a choice that is taken shows its road before the reply comes", () => {
  const [first] = playedOut(1);
  const choice = first.result.seatPlans[1].choices[1];
  const now = { players: 4, ...placeSettlement(first.asked, choice.vertexId) };
  assert.deepEqual(survivingAdvice([first], now, false).seatPlans[1].roads, [choice]);
});

test("plans for four players are never shown to three", () => {
  const [first] = playedOut(1);
  const { ranking, seatPlans } = survivingAdvice([first], { placements: [], players: 3 }, true);
  assert.deepEqual([ranking, seatPlans], [first.result.ranking, {}]);
});

test("a reply from later in the setup serves only once the request has failed", () => {
  const [first, , later] = playedOut(1);
  assert.equal(survivingAdvice([later], first.asked, false), NO_ADVICE);
  assert.deepEqual(survivingAdvice([later], first.asked, true).ranking, later.result.ranking);
});
