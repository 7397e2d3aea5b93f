import assert from "node:assert/strict";
import { test } from "node:test";
import { COAST, EDGES, TILES, VERTICES } from "./geometry";

test("the island has 19 tiles, 54 vertices, 72 edges and 30 coast positions", () => {
  assert.deepEqual(
    [TILES, VERTICES, EDGES, COAST].map((table) => table.length),
    [19, 54, 72, 30],
  );
});

test("tiles, vertices and edges are numbered in reading order", () => {
  assert.deepEqual(TILES[9].neighbours, [4, 5, 8, 10, 13, 14]);
  assert.deepEqual(TILES[0].vertices, [0, 4, 8, 12, 7, 3]);
  assert.deepEqual(TILES[18].vertices, [41, 46, 50, 53, 49, 45]);
  assert.deepEqual(
    [0, 1, 6, 71].map((edge) => EDGES[edge].vertices),
    [
      [0, 3],
      [0, 4],
      [3, 7],
      [50, 53],
    ],
  );
});

test("the coast runs clockwise from tile 0's north-west side without a gap", () => {
  assert.deepEqual(COAST[0].vertices, [0, 3]);
  assert.deepEqual(
    [0, 5, 10, 15, 20, 25].map((coast) => COAST[coast].tiles[0]),
    [0, 2, 11, 18, 16, 7],
  );
  COAST.forEach((edge, coast) => {
    const next = COAST[(coast + 1) % COAST.length];
    assert.equal(edge.vertices.filter((vertex) => next.vertices.includes(vertex)).length, 1);
  });
});

test("a vertex's edges lead to its neighbours", () => {
  VERTICES.forEach((vertex, id) => {
    const ends = vertex.edges.flatMap((edge) => EDGES[edge].vertices.filter((end) => end !== id));
    assert.deepEqual(new Set(ends), new Set(vertex.neighbours));
  });
});
