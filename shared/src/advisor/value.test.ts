import assert from "node:assert/strict";
import { test } from "node:test";
import { surveySites } from "./spots";
import { siteWith } from "./testing/examples";
import { emptySetup } from "./testing/setups";
import { economy, roadsValue, settlementsValue, TERMS, termsOf, WEIGHTS } from "./value";

const NO_WHEAT = siteWith({ wood: 4, brick: 4, sheep: 3, ore: 5 });
const added = (...sites) => economy(WEIGHTS, [NO_WHEAT, ...sites]) - economy(WEIGHTS, [NO_WHEAT]);

test("a lone 12 of wheat is worth less than half of a 6", () => {
  assert.ok(added(siteWith({ wheat: 1 })) < added(siteWith({ wheat: 5 })) / 2);
});

test("touching a fifth resource with one pip of sheep is not worth four pips", () => {
  const rich = siteWith({ wood: 5, brick: 5, wheat: 6, ore: 6 });
  const varied = siteWith({ wood: 4, brick: 4, wheat: 4, ore: 5, sheep: 1 });
  assert.ok(economy(WEIGHTS, [rich]) > economy(WEIGHTS, [varied]));
});

test("a 2:1 harbor counts by the pips of its resource on any settlement, and a second 3:1 adds nothing", () => {
  assert.equal(added(siteWith({}, "wheat")), 0);
  assert.ok(added(siteWith({}, "ore")) > added(siteWith({}, "sheep")));
  const generic = siteWith({}, "generic3");
  assert.ok(added(generic) > 0);
  assert.equal(added(generic, generic), added(generic));
});

test("the terms that are fitted, times their weights, are the value that advises", () => {
  const sites = surveySites(emptySetup(1).board);
  for (const first of sites) {
    const second = sites[(first.vertexId + 20) % sites.length];
    const terms = termsOf(first, second, 0.4, 1.1);
    const total = TERMS.reduce((sum, term) => sum + WEIGHTS[term] * terms[term], 0);
    assert.ok(
      Math.abs(total - settlementsValue(WEIGHTS, first, second) - roadsValue(WEIGHTS, 0.4, 1.1)) < 1e-9,
    );
  }
});
