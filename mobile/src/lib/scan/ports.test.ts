import assert from "node:assert/strict";
import { test } from "node:test";
import {
  chooseHarbor,
  classicPlan,
  COAST,
  fillHarbors,
  offshore,
  removeHarbor,
  suggestedPlan,
} from "@island/shared";
import { BADGE_REACH, coastAt, harborCount, harborsToCheck, portsPrompt } from "./ports";
import { PRINTED_HARBOR_REACH } from "./straighten";

const CLASSIC = fillHarbors(classicPlan(0));

test("each of the 30 coast positions can be tapped, whichever harbors stand beside it", () => {
  COAST.forEach((site, coast) => {
    for (let other = 0; other < COAST.length; other++) {
      assert.equal(coastAt(site, [{ coast: other, type: null, chosen: false }]), coast);
    }
  });
});

test("a tap on a harbor's badge or picture selects it, and one inland or far at sea selects nothing", () => {
  for (const { coast } of CLASSIC) {
    assert.equal(coastAt(offshore(coast, BADGE_REACH), CLASSIC), coast);
    assert.equal(coastAt(offshore(coast, PRINTED_HARBOR_REACH), CLASSIC), coast);
  }
  assert.equal(coastAt({ x: 0, y: 0 }, CLASSIC), null);
  assert.equal(coastAt(offshore(0, 3), CLASSIC), null);
});

test("a tap in the middle of a bay goes to the side at which frames have a harbor", () => {
  assert.equal(coastAt(offshore(1, 0.8), []), 2);
  assert.equal(coastAt(offshore(4, 0.8), []), 3);
});

test("the prompt tells a choice from what was filled in", () => {
  const harbors = fillHarbors(chooseHarbor(classicPlan(0), 3, "wheat"));
  assert.deepEqual(
    [3, 7, 5, null].map((selected) => portsPrompt(harbors, selected)),
    ["You chose 2:1 wheat", "Filled in as 2:1 ore", "Add a harbor here?", "Check the 8 filled in"],
  );
  assert.ok(harborsToCheck(harbors).every(({ coast }) => coast !== 3));
});

test("the prompt and the count say what is missing or in excess", () => {
  const said = (plan: Parameters<typeof fillHarbors>[0]) => [
    harborCount(fillHarbors(plan)),
    portsPrompt(fillHarbors(plan), null),
  ];
  const twice = chooseHarbor(chooseHarbor(classicPlan(0), 3, "ore"), 7, "ore");
  assert.deepEqual(said(suggestedPlan([])), ["0 of 9", "Tap a harbor in the photo"]);
  assert.deepEqual(said(removeHarbor(classicPlan(0), 3)), ["8 of 9", "Tap another harbor in the photo"]);
  assert.deepEqual(said(twice), ["9 of 9", "Change one marked in red"]);
  assert.equal(said(chooseHarbor(classicPlan(0), 5, "ore"))[1], "Too many: remove one");
});
