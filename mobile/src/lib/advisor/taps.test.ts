import assert from "node:assert/strict";
import { test } from "node:test";
import {
  distance,
  EDGES,
  farEnd,
  nearestIndex,
  seededRandom,
  TILES,
  VERTICES,
  type Placement,
} from "@island/shared";
import { refusalCaption } from "./captions";
import { FIRST_SEATING } from "./seats";
import { placeAt } from "./taps";

const [ROAD] = VERTICES[12].edges;
const owing: Placement[] = [{ order: 1, seat: 1, vertexId: 12, edgeId: null }];
const oneTurn: Placement[] = [{ ...owing[0], edgeId: ROAD }];
const between = (from, to, share) => ({
  x: from.x + share * (to.x - from.x),
  y: from.y + share * (to.y - from.y),
});

/** The newest placement, or the words of the refusal. */
function tap(placements, point, seat = null) {
  const outcome = placeAt({ placements, players: 4 }, point);
  return "why" in outcome ? refusalCaption(outcome, { ...FIRST_SEATING, seat }) : outcome.placements.at(-1);
}

test("a tap a third of a radius off any corner settles on it", () => {
  for (const [vertexId, { x, y }] of VERTICES.entries()) {
    for (let angle = 0; angle < 6.3; angle += 0.3) {
      const point = { x: x + Math.cos(angle) / 3, y: y + Math.sin(angle) / 3 };
      assert.equal(tap([], point).vertexId, vertexId);
    }
  }
});

test("a tap on a tile's number or an edge's middle settles nowhere, and says why", () => {
  for (const { x, y } of TILES) {
    for (const drop of [0, 0.2, 0.4]) assert.match(tap([], { x, y: y + drop }), /That is a tile/);
  }
  for (const edge of EDGES) assert.match(tap([], edge), /between two corners/);
  assert.match(tap([], { x: 0, y: 5.5 }), /open sea/);
});

test("a near miss of a blocked corner never settles the free one beside it", () => {
  assert.match(tap(oneTurn, between(VERTICES[8], VERTICES[13], 0.35)), /Too close to Red’s settlement/);
  assert.match(tap(oneTurn, between(VERTICES[8], VERTICES[13], 0.45)), /between two corners/);
  assert.match(tap(oneTurn, VERTICES[12], 1), /That corner has your settlement/);
});

test("a road is placed anywhere along its edge, and by no tap that shows no direction", () => {
  for (const edgeId of VERTICES[12].edges) {
    for (const share of [0.3, 0.5, 1]) {
      assert.equal(tap(owing, between(VERTICES[12], VERTICES[farEnd(12, edgeId)], share)).edgeId, edgeId);
    }
  }
  assert.match(tap(owing, VERTICES[12]), /Which way/);
  for (const tile of VERTICES[12].tiles) {
    for (const share of [0.3, 0.6, 1])
      assert.match(tap(owing, between(VERTICES[12], TILES[tile], share)), /Which way/);
  }
  assert.match(tap(owing, EDGES[60]), /must touch/);
});

test("a tap on the middle of any other edge places no road", () => {
  for (const [edgeId, edge] of EDGES.entries()) {
    assert.equal(tap(owing, edge).edgeId, VERTICES[12].edges.includes(edgeId) ? edgeId : undefined);
  }
});

test("whatever a random tap settles is the corner nearest to it", () => {
  const random = seededRandom(2);
  let settled = 0;
  for (let attempt = 0; attempt < 3000; attempt++) {
    const point = { x: 10 * random() - 5, y: 10 * random() - 5 };
    const { vertexId } = tap(oneTurn, point);
    if (vertexId === undefined) continue;
    settled++;
    assert.equal(vertexId, nearestIndex(VERTICES, point));
    assert.ok(distance(VERTICES[vertexId], point) < 0.6);
  }
  assert.ok(settled > 500);
});
