import assert from "node:assert/strict";
import { test } from "node:test";
import { reasonsFor, weaknessOf } from "./explain";
import { siteWith } from "./testing/examples";
import { reasonText, weaknessText } from "./wording";

function outcomeOf(site, road = {}) {
  return { settlements: [site], pips: site.production, target: null, gain: 0, boxedIn: false, ...road };
}

const reasons = (site, road?) => reasonsFor(outcomeOf(site, road)).map(reasonText);
const EVEN = { wood: 4, sheep: 4, wheat: 4, brick: 4, ore: 4 };

function weakness(pips, road?) {
  const found = weaknessOf(outcomeOf(siteWith({ ...EVEN, ...pips }), road));
  return found && weaknessText(found);
}

test("the reasons are the terms furthest above the average opening's, the larger first", () => {
  assert.deepEqual(reasons(siteWith({ ore: 8, wheat: 6, wood: 3, brick: 3 })), [
    "Ore and wheat for cities",
    "Wood and brick for early roads",
  ]);
  assert.deepEqual(reasons(siteWith({ ore: 4, wheat: 3, wood: 7, brick: 7 })), [
    "Wood and brick for early roads",
    "Ore and wheat for cities",
  ]);
  assert.deepEqual(reasons(siteWith({ sheep: 12, wood: 10 }, "sheep")), [
    "A 2:1 harbor for 12 pips of sheep",
    "22 pips of production",
  ]);
  assert.deepEqual(reasons(siteWith({ sheep: 9, wood: 9 }, "generic3")), ["Trades 3:1 from the start"]);
});

test("a road is a reason by what its target brings, unless that is next to nothing", () => {
  const toward = (target) => reasons(siteWith({ sheep: 9, wood: 9 }), { target, gain: 1.5 });
  assert.deepEqual(toward(siteWith({ brick: 4 })), ["Its road leads to 4 pips of brick"]);
  assert.deepEqual(toward(siteWith({ sheep: 2 }, "wood")), ["Its road leads to a 2:1 wood harbor"]);
  assert.deepEqual(toward(siteWith({ sheep: 8 }, "ore")), ["Its road leads to another 8 pips"]);
  assert.deepEqual(toward(siteWith({ sheep: 2 })), ["18 pips of production"]);
});

test("the weakness is the gravest one alone", () => {
  assert.equal(weakness({}), null);
  assert.equal(weakness({ wheat: 1 }), "Only 1 pip of wheat");
  assert.equal(weakness({ sheep: 0, ore: 2 }, { boxedIn: true }), "No sheep");
  assert.equal(weakness({ brick: 0, ore: 0, wheat: 2 }), "No brick or ore, only 2 pips of wheat");
  assert.equal(weakness({ ore: 1, wheat: 2 }), "Only 1 pip of ore and 2 pips of wheat");
  assert.equal(weakness({ ore: 2 }, { boxedIn: true }), "Little room to expand");
  assert.equal(weakness({ sheep: 1, brick: 2 }), "Only 15 pips in all");
  assert.equal(weakness({ sheep: 1, brick: 2, wood: 8 }), "Only 1 pip of sheep");
  assert.equal(weakness({ ore: 2, brick: 2, wood: 8 }), "Only 2 pips each of brick and ore");
});
