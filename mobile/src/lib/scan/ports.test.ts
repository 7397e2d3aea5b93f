import assert from "node:assert/strict";
import { test } from "node:test";
import {
  BOX_HARBORS,
  chooseHarbor,
  classicPlan,
  fillHarbors,
  removeHarbor,
  SLOT_COASTS,
  suggestedPlan,
  type HarborPlan,
} from "@island/shared";
import { harborCount, harborPrompt, overviewPrompt } from "./ports";

/** The classic frame as read, with a doubt about the ore at coast 7. */
const READ = suggestedPlan(
  SLOT_COASTS.map((coast, slot) => ({ coast, type: BOX_HARBORS[slot], confidence: coast === 7 ? 0.5 : 1 })),
);

function promptAt(plan: HarborPlan, coast: number) {
  const harbors = fillHarbors(plan);
  return harborPrompt(
    harbors,
    harbors.find((harbor) => harbor.coast === coast),
  );
}

test("only a doubtful harbor is put as a question", () => {
  assert.deepEqual(
    [7, 3, 5].map((coast) => promptAt(READ, coast)),
    ["Ore harbor. Is that right?", "Wheat harbor", "Add a harbor here?"],
  );
});

test("an answer puts in question a harbor that was read as the same type", () => {
  assert.equal(promptAt(chooseHarbor(READ, 7, "wheat"), 3), "Wheat harbor. Is that right?");
});

test("the count leaves out a guess, and the prompt says what is missing or in excess", () => {
  const said = (plan: HarborPlan) => [harborCount(fillHarbors(plan)), overviewPrompt(fillHarbors(plan))];
  assert.deepEqual(said(READ), ["8 of 9", "One harbor still needs checking"]);
  assert.deepEqual(said(suggestedPlan([])), ["0 of 9", "Tap where a harbor is"]);
  assert.deepEqual(said(removeHarbor(classicPlan(0), 3)), ["8 of 9", "Tap where another harbor is"]);
  assert.deepEqual(said(chooseHarbor(classicPlan(0), 3, "ore")), ["9 of 9", "Two ore harbors, expected one"]);
});
