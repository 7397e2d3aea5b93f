import assert from "node:assert/strict";
import { test } from "node:test";
import { VERTICES } from "../board/geometry";
import { analyse } from "./analyse";
import { freeVertices, placementMismatches } from "./placements";
import { afterFollowing, afterPlacing, emptySetup, forAnySetup } from "./testing/setups";

const SEEDS = [...Array(100).keys()];

test("every plan comes true, roads included, if everyone follows the advice", () => {
  forAnySetup({ seed: 1, numRuns: 300 }, (request) => {
    const { placements } = afterFollowing(request);
    assert.deepEqual(placementMismatches(placements, request.players), []);
    const played = placements.slice(request.placements.length);
    for (const [seat, { picks, takenBefore }] of Object.entries(analyse(request).seatPlans)) {
      const pieces = ({ vertexId, edgeId }) => [vertexId, edgeId];
      const own = played.filter((turn) => turn.seat === Number(seat));
      assert.deepEqual(picks.map(pieces), own.map(pieces));
      const before = played.filter(({ order }) => order < own[0]?.order);
      assert.deepEqual(
        takenBefore,
        before.map(({ vertexId }) => vertexId),
      );
    }
  });
});

test("a seat's best choice reads the same on its turn as it did beforehand", () => {
  forAnySetup({ seed: 2, numRuns: 100 }, (request) => {
    for (const [seat, { choices, takenBefore }] of Object.entries(analyse(request).seatPlans)) {
      const onTurn = afterFollowing(request, request.placements.length + takenBefore.length);
      assert.deepEqual(analyse(onTurn).seatPlans[seat].choices[0], choices[0]);
    }
  });
});

for (const players of [3, 4] as const) {
  const afterSeatOne = (request, vertexId) =>
    analyse(afterPlacing(request, vertexId, VERTICES[vertexId].edges[0]));

  test(`of ${players} players, seat 2 is offered the spot that seat 1 passed up`, () => {
    const offered = SEEDS.filter((seed) => {
      const request = emptySetup(seed, players);
      const { seatPlans, ranking } = analyse(request);
      const { choices } = afterSeatOne(request, ranking.at(-1)).seatPlans[2];
      return choices.some(({ vertexId, partner }) =>
        [vertexId, partner].includes(seatPlans[1].picks[0].vertexId),
      );
    });
    assert.ok(offered.length >= 90, `on ${offered.length} of 100 boards`);
  });

  test(`of ${players} players, a seat whose spot is taken moves to another strong opening`, () => {
    for (const seed of SEEDS) {
      const request = emptySetup(seed, players);
      const { seatPlans, ranking } = afterSeatOne(request, analyse(request).seatPlans[2].picks[0].vertexId);
      const [{ vertexId, partner, pips }] = seatPlans[2].choices;
      assert.ok(ranking.includes(vertexId) && ranking.includes(partner));
      assert.ok(Object.values(pips).reduce((sum, count) => sum + count) >= 15, `board ${seed}`);
    }
  });
}

test("a seat gets whatever it is told to expect of a pair", () => {
  const seen = new Set();
  forAnySetup({ seed: 3, numRuns: 60 }, (request) => {
    const { pairs, seatPlans } = analyse(request);
    for (const { picks, takenBefore, pairReach } of Object.values(seatPlans)) {
      if (picks.length === 0) continue;
      const onTurn = afterFollowing(request, request.placements.length + takenBefore.length);
      pairReach.forEach((reach, index) => {
        const left = [pairs[index].a, pairs[index].b].filter((id) =>
          freeVertices(onTurn.placements).includes(id),
        );
        seen.add(reach.length);
        assert.equal(reach.length === 0, left.length === 0);
        assert.ok(reach.length <= picks.length && reach.every((id) => left.includes(id)));
        if (reach.length < 2) return;
        const secondTurn = 2 * request.players - 1 - onTurn.placements.length;
        const later = afterFollowing(afterPlacing(onTurn, reach[0]), secondTurn);
        assert.ok(freeVertices(later.placements).includes(reach[1]));
      });
    }
  });
  assert.equal(seen.size, 3);
});

test("a seat with one settlement is told its best partners, and which of them last", () => {
  let fleeting = 0;
  forAnySetup({ seed: 4, numRuns: 100 }, (request) => {
    for (const { picks, takenBefore, partners } of Object.values(analyse(request).seatPlans)) {
      assert.equal(partners.length > 0, picks.length === 1);
      const onTurn = afterFollowing(request, request.placements.length + takenBefore.length);
      for (const { vertexId, lasts } of partners) {
        assert.ok(freeVertices(request.placements).includes(vertexId));
        assert.equal(lasts, freeVertices(onTurn.placements).includes(vertexId));
        if (!lasts) fleeting++;
      }
    }
  });
  assert.ok(fleeting > 0);
});
