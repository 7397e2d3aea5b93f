import assert from "node:assert/strict";
import { test } from "node:test";
import { EDGES, VERTICES } from "../board/geometry";
import { analyse } from "./analyse";
import { spotLabel } from "./names";
import { freeVertices } from "./placements";
import { surveySites } from "./spots";
import { adviseExample, EXAMPLE_BOARD, turnsAt } from "./testing/examples";
import { afterFollowing, forAnySetup } from "./testing/setups";

/** Where a seat can get by building `count` roads on from an edge, by the game's rules. */
function reachOf(placements, seat, { vertexId, edgeId }, count) {
  const rivals = placements.filter((placed) => placed.seat !== seat);
  let reached = EDGES[edgeId].vertices.filter((end) => end !== vertexId);
  for (let built = 0; built < count; built++) {
    reached = reached
      .filter((at) => rivals.every((rival) => rival.vertexId !== at))
      .flatMap((at) => VERTICES[at].edges)
      .filter((edge) => rivals.every((rival) => rival.edgeId !== edge))
      .flatMap((edge) => EDGES[edge].vertices);
  }
  return reached;
}

/** Checks each road that any plan names against the setup as it is forecast to end. */
function forAnyRoad(seed, check) {
  forAnySetup({ seed, numRuns: 150 }, (request) => {
    const { placements } = afterFollowing(request);
    for (const [seat, { picks, roads }] of Object.entries(analyse(request).seatPlans)) {
      for (const pick of picks) check(placements, Number(seat), pick, true);
      const { vertexId } = request.placements.at(-1) ?? {};
      roads.forEach((road, place) => check(placements, Number(seat), { vertexId, ...road }, place === 0));
    }
  });
}

test("a road's target is free when setup ends, and no rival's piece bars the way", () => {
  forAnyRoad(1, (placements, seat, road) => {
    if (road.target === null) return;
    assert.ok(freeVertices(placements).includes(road.target));
    assert.ok(reachOf(placements, seat, road, 2).includes(road.target));
  });
});

test("the advised road is one road short of a free spot whenever any road is", () => {
  forAnyRoad(2, (placements, seat, { vertexId, edgeId, target }, isAdvised) => {
    const near = (edge) =>
      reachOf(placements, seat, { vertexId, edgeId: edge }, 1).filter((at) =>
        freeVertices(placements).includes(at),
      );
    if (isAdvised && VERTICES[vertexId].edges.flatMap(near).length > 0)
      assert.ok(near(edgeId).includes(target));
  });
});

test("a road names exactly the rivals whose road also reaches its target", () => {
  let contested = 0;
  forAnyRoad(3, (placements, seat, { target, contestedBy }) => {
    const rivals = placements.filter(
      (placed) => placed.seat !== seat && reachOf(placements, placed.seat, placed, 1).includes(target),
    );
    assert.deepEqual(contestedBy, [...new Set(rivals.map((rival) => rival.seat))].sort());
    contested += contestedBy.length;
  });
  assert.ok(contested > 0);
});

test("only a seat that owes a road is given roads, and then all that it may build", () => {
  forAnySetup({ seed: 4, numRuns: 200 }, (request) => {
    const owing = request.placements.find(({ edgeId }) => edgeId === null);
    for (const [seat, { roads }] of Object.entries(analyse(request).seatPlans)) {
      const expected = owing?.seat === Number(seat) ? VERTICES[owing.vertexId].edges : [];
      assert.deepEqual(roads.map(({ edgeId }) => edgeId).sort(), [...expected].sort());
    }
  });
});

test("a road heads for what its seat lacks", () => {
  const sites = surveySites(EXAMPLE_BOARD);
  const targetWith = (first) => {
    const turns = turnsAt([first, 21, 26, 38, 51, 52, 53, 13]);
    turns[7].edgeId = null;
    return spotLabel(sites, adviseExample(turns).seatPlans[1].roads[0].target);
  };
  assert.deepEqual(
    [13, 41, 39].map((vertexId) => spotLabel(sites, vertexId)),
    ["9 brick, 4 wood, 3 wheat", "6 sheep, 9 sheep, 3 wheat", "8 brick, 4 wood, 10 ore"],
  );
  assert.equal(targetWith(41), "8 ore, 5 ore, 4 wood");
  assert.equal(targetWith(39), "6 wood, 9 brick, 10 sheep");
});
