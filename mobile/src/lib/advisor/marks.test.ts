import assert from "node:assert/strict";
import { test } from "node:test";
import { analyse, blockedBy, DEFAULT_OPTIONS, generateLayout, seededRandom, VERTICES } from "@island/shared";
import { bridgingAdvice, freshAdvice } from "./advice";
import { pairMarks, planMarks, SUGGESTED, turnMarks } from "./marks";
import { currentTurn } from "./setup";

const board = generateLayout(DEFAULT_OPTIONS, seededRandom(1));
const start = analyse({ board, placements: [], players: 4 });

test("an older result never marks a spot that has been blocked since, or a plan", () => {
  for (const [vertexId, { edges }] of VERTICES.entries()) {
    const placements = [{ order: 1, seat: 1, vertexId, edgeId: edges[0] }];
    const advice = bridgingAdvice(
      { asked: { placements: [], players: 4 }, result: start },
      { placements, players: 4 },
    );
    const marks = [
      ...turnMarks(advice, placements, currentTurn(placements, 4), null),
      ...advice.pairs.flatMap(pairMarks),
    ];
    const blocked = blockedBy(placements);
    assert.deepEqual(
      marks.filter((mark) => blocked[mark.vertexId] || mark.label === SUGGESTED),
      [],
    );
    assert.ok(advice.spots.length >= 6);
  }
});

test("plans outlast a road, but not a change of players", () => {
  const owing = [{ order: 1, seat: 1, vertexId: 12, edgeId: null }];
  const asked = { placements: owing, players: 4 } as const;
  const reply = { asked, result: analyse({ board, ...asked }) };
  const placements = [{ ...owing[0], edgeId: VERTICES[12].edges[0] }];
  const { plans, words } = bridgingAdvice(reply, { placements, players: 4 });
  assert.deepEqual([plans, words], [analyse({ board, placements, players: 4 }).seatPlans, {}]);
  assert.deepEqual(bridgingAdvice(reply, { placements, players: 3 }).plans, {});
});

test("a plan shows what goes, both picks and their roads", () => {
  const plan = freshAdvice(start).plans[3];
  assert.deepEqual(
    planMarks(plan).map((mark) => [mark.label ?? mark.edgeId, mark.vertexId]),
    [
      ["×", plan.takenBefore[0]],
      ["×", plan.takenBefore[1]],
      ...plan.picks.map(({ edgeId, vertexId }) => [edgeId, vertexId]),
      ["A", plan.picks[0].vertexId],
      ["B", plan.picks[1].vertexId],
    ],
  );
});
