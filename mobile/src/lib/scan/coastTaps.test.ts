import assert from "node:assert/strict";
import { test } from "node:test";
import { chosenHarbor, classicPlan, COAST, offshore } from "@island/shared";
import { coastAt, INLAND_BADGE_REACH } from "./coastTaps";
import { SIGN_REACH } from "./straighten";

const CLASSIC = classicPlan(0).places;

test("each of the 30 coast positions can be tapped, whichever harbors stand beside it", () => {
  COAST.forEach((site, coast) => {
    for (let other = 0; other < COAST.length; other++) {
      assert.equal(coastAt(site, [chosenHarbor(other, "ore")]), coast);
    }
  });
});

test("a tap on a harbor's badge or picture selects it, and one inland or far at sea selects nothing", () => {
  for (const { coast } of CLASSIC) {
    assert.equal(coastAt(offshore(coast, INLAND_BADGE_REACH), CLASSIC), coast);
    assert.equal(coastAt(offshore(coast, SIGN_REACH), CLASSIC), coast);
  }
  assert.equal(coastAt({ x: 0, y: 0 }, CLASSIC), null);
  assert.equal(coastAt(offshore(0, 3), CLASSIC), null);
});

test("a tap in the middle of a bay goes to the side at which frames have a harbor", () => {
  assert.equal(coastAt(offshore(1, 0.8), []), 2);
  assert.equal(coastAt(offshore(4, 0.8), []), 3);
});
