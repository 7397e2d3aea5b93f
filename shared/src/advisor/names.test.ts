import assert from "node:assert/strict";
import { test } from "node:test";
import { VERTICES } from "../board/geometry";
import { roadHeading, spotLabel, spotName, spotText } from "./names";
import { surveySites } from "./spots";
import { EXAMPLE_BOARD } from "./testing/examples";
import { emptySetup } from "./testing/setups";

test("no two spots of a board share a name, and only those that read alike say where they lie", () => {
  for (let seed = 0; seed < 500; seed++) {
    const sites = surveySites(emptySetup(seed).board);
    const names = sites.map(({ vertexId }) => spotName(sites, vertexId));
    const chips = names.map(
      ({ parts, harbor }) => `${parts.map((part) => part.number + part.resource).sort()} ${harbor}`,
    );
    assert.equal(new Set(names.map(({ where }, id) => `${chips[id]} ${where}`)).size, 54, `board ${seed}`);
    names.forEach(({ where }, id) =>
      assert.equal(where === null, chips.indexOf(chips[id]) === chips.lastIndexOf(chips[id])),
    );
    for (const name of [spotLabel, spotText]) {
      assert.equal(new Set(sites.map(({ vertexId }) => name(sites, vertexId))).size, 54);
    }
  }
});

test("a name gives each number with its resource, the likeliest first, then any harbor and place", () => {
  const sites = surveySites(EXAMPLE_BOARD);
  assert.equal(spotText(sites, 12), "the 6-9-10 (wood, brick, sheep)");
  assert.equal(spotText(sites, 10), "the 8-5 (ore, ore) at the 2:1 ore harbor");
  assert.equal(spotLabel(sites, 10), "8 ore, 5 ore, 2:1 ore harbor");
  assert.equal(spotText(sites, 2), "the 8 (ore) in the upper north-east");
  assert.equal(spotLabel(sites, 6), "8 ore, lower north-east");
});

test("a road's heading has north at the top of the board", () => {
  const headings = (vertexId) => VERTICES[vertexId].edges.map((edgeId) => roadHeading(vertexId, edgeId));
  assert.deepEqual(headings(12), ["north-west", "north-east", "south"]);
  assert.deepEqual(headings(8), ["north", "south-west", "south-east"]);
});
