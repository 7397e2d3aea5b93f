import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { SLOT_COASTS } from "../board/harbors";
import { BOX_HARBORS, HARBOR_TYPES, type HarborType } from "../board/pieces";
import { seededRandom, shuffled } from "../random";
import {
  addImpliedHarbor,
  moveHarbor,
  removeHarbor,
  fillHarbors,
  harborsLeft,
  nextHarborToSet,
  draftHarborMismatches,
} from "./fillHarbors";
import { FRAME_PIECES } from "./frame";
import { chooseHarbor, classicPlan, closestClassicPlan, suggestedPlan, type HarborPlan } from "./harborPlan";

type Truth = { coast: number; type: HarborType }[];

const orders = <T>(items: readonly T[]): T[][] =>
  items.length === 0
    ? [[]]
    : items.flatMap((item) => orders(items.filter((other) => other !== item)).map((rest) => [item, ...rest]));

const FRAMES: Truth[] = orders(FRAME_PIECES).map((pieces) =>
  pieces.flatMap((piece, side) => piece.map(({ offset, type }) => ({ coast: 5 * side + offset, type }))),
);
const CLASSIC: Truth = SLOT_COASTS.map((coast, slot) => ({ coast, type: BOX_HARBORS[slot] }));

const placesOf = (truth: Truth) =>
  suggestedPlan(truth.map(({ coast }) => ({ coast, type: null, confidence: 1 })));
const shown = (plan: HarborPlan) => fillHarbors(plan).map(({ coast, type }) => ({ coast, type }));
const typeAt = (harbors: ReturnType<typeof shown>, at: number) =>
  harbors.find(({ coast }) => coast === at)?.type;

/** Answers wherever the chooser goes. */
function followChooser(start: HarborPlan, truth: Truth) {
  let [plan, choices] = [start, 0];
  let at = nextHarborToSet(fillHarbors(plan));
  while (at !== null) {
    plan = chooseHarbor(plan, at, typeAt(truth, at) as HarborType);
    assert.ok(++choices <= 9, "the chooser goes round in circles");
    at = nextHarborToSet(fillHarbors(plan), at);
  }
  return { plan, choices };
}

test("each of the 720 standard frames takes four type choices from its suggested places", () => {
  assert.equal(FRAMES.length, 720);
  for (const truth of FRAMES) {
    const { plan, choices } = followChooser(placesOf(truth), truth);
    assert.equal(choices, 4);
    assert.deepEqual(shown(plan), truth);
  }
});

test("without suggestions, a standard frame takes at most four type choices in any order of taps", () => {
  const random = seededRandom(1);
  for (const truth of FRAMES) {
    let [plan, choices] = [suggestedPlan([]), 0];
    for (const { coast, type } of shuffled(truth, random)) {
      if (typeAt(shown(plan), coast)) continue;
      const implied = addImpliedHarbor(plan, coast);
      if (!implied) choices++;
      plan = implied ?? chooseHarbor(plan, coast, type);
    }
    assert.ok(choices <= 4);
    assert.deepEqual(shown(plan), truth);
  }
});

test("only the player's own choices count as chosen", () => {
  const { plan } = followChooser(placesOf(CLASSIC), CLASSIC);
  const chosen = fillHarbors(plan).filter((harbor) => harbor.chosen);
  assert.deepEqual(
    chosen.map(({ coast }) => coast),
    [3, 7, 13, 17],
  );
});

test("any valid arrangement can be entered over any suggestion, by overriding and removing", () => {
  // Nine harbors two apart leave twelve coast positions to share out among the gaps.
  const arrangements = fc
    .tuple(
      fc.array(fc.nat(12), { minLength: 9, maxLength: 9 }),
      fc.shuffledSubarray([...BOX_HARBORS], { minLength: 9 }),
      fc.nat(29),
    )
    .map(([slack, types, turn]) =>
      slack
        .sort((a, b) => a - b)
        .map((extra, rank) => ({ coast: (2 * rank + extra + turn) % 30, type: types[rank] }))
        .sort((a, b) => a.coast - b.coast),
    );
  fc.assert(
    fc.property(arrangements, fc.constantFrom([], ...FRAMES), (truth, suggested) => {
      let plan = truth.reduce((so, { coast, type }) => chooseHarbor(so, coast, type), placesOf(suggested));
      for (const { coast } of fillHarbors(plan)) if (!typeAt(truth, coast)) plan = removeHarbor(plan, coast);
      assert.deepEqual(shown(plan), truth);
      assert.deepEqual(draftHarborMismatches(fillHarbors(plan)), []);
    }),
    { seed: 1 },
  );
});

test("a loose token withdraws the types that the frame gave, and keeps the places", () => {
  const suggested = suggestedPlan(
    SLOT_COASTS.map((coast) => ({ coast, type: coast % 5 === 0 ? "generic3" : null, confidence: 1 })),
  );
  const plan = chooseHarbor(suggested, 3, "ore");
  assert.equal(typeAt(shown(suggested), 0), "generic3");
  assert.deepEqual(
    shown(plan),
    SLOT_COASTS.map((coast) => ({ coast, type: coast === 3 ? "ore" : null })),
  );
});

test("with loose tokens, the last type in the box fills the rest", () => {
  const types = ["ore", "wood", "wheat", "sheep", "brick", ...Array(4).fill("generic3")] as HarborType[];
  const truth = SLOT_COASTS.map((coast, slot) => ({ coast, type: types[slot] }));
  const { plan, choices } = followChooser(chooseHarbor(placesOf(truth), 0, "ore"), truth);
  assert.equal(choices, 4);
  assert.deepEqual(shown(plan), truth);
});

test("a type chosen twice is kept, and the chooser goes to its twin", () => {
  const harbors = fillHarbors(chooseHarbor(chooseHarbor(placesOf(CLASSIC), 3, "wheat"), 13, "wheat"));
  assert.equal(harborsLeft(harbors, "wheat"), -1);
  assert.equal(nextHarborToSet(harbors, 13), 3);
});

test("a removed harbor is not filled in again, until it is put back", () => {
  const removed = removeHarbor(classicPlan(0), 10);
  assert.deepEqual(
    shown(removed),
    CLASSIC.filter(({ coast }) => coast !== 10),
  );
  assert.deepEqual(shown(addImpliedHarbor(removed, 10) ?? removed), CLASSIC);
});

test("a moved harbor keeps its type, and replaces one that it would touch", () => {
  const ore = fillHarbors(classicPlan(0))[2];
  assert.deepEqual(shown(moveHarbor(classicPlan(0), ore, 6))[2], { coast: 6, type: "ore" });
  const crowded = shown(moveHarbor(classicPlan(0), ore, 29));
  assert.deepEqual([typeAt(crowded, 29), typeAt(crowded, 0), crowded.length], ["ore", undefined, 8]);
});

test("the classic frame is valid at every turn, and comes round after six", () => {
  assert.deepEqual(shown(classicPlan(0)), CLASSIC);
  assert.deepEqual(classicPlan(6), classicPlan(0));
  for (let turn = 0; turn < 6; turn++) {
    assert.equal(typeAt(shown(classicPlan(turn)), 3 + 5 * turn), "wheat");
    assert.deepEqual(draftHarborMismatches(fillHarbors(classicPlan(turn))), []);
  }
});

test("overriding any harbor of the classic frame never leaves a type in excess", () => {
  for (const { coast } of CLASSIC) {
    for (const type of HARBOR_TYPES) {
      const harbors = fillHarbors(chooseHarbor(classicPlan(0), coast, type));
      assert.equal(typeAt(harbors, coast), type);
      assert.deepEqual(draftHarborMismatches(harbors), []);
    }
  }
});

test("a type read from the photo is used only when the reading is sure", () => {
  const read = (confidence: number) => suggestedPlan([{ coast: 2, type: "ore", confidence }]);
  assert.deepEqual(fillHarbors(read(0.8)), [{ coast: 2, type: "ore", chosen: false }]);
  assert.deepEqual(fillHarbors(read(0.79)), [{ coast: 2, type: null, chosen: false }]);
});

test("the classic frame starts at the turn that fits the one harbor in view", () => {
  for (let turn = 0; turn < 6; turn++) {
    const seen = fillHarbors(chooseHarbor(suggestedPlan([]), (7 + 5 * turn) % 30, "ore"));
    assert.deepEqual(closestClassicPlan(seen), classicPlan(turn));
  }
});

test("a place without a type is a mismatch, even beside nine that match the box", () => {
  const tenth = { coast: 15, type: null, chosen: false };
  assert.deepEqual(draftHarborMismatches([...fillHarbors(classicPlan(0)), tenth]), [
    "1 harbor without a type",
  ]);
});

test("moving a harbor off the frame keeps what was filled in elsewhere", () => {
  const { plan } = followChooser(placesOf(CLASSIC), CLASSIC);
  assert.deepEqual(
    shown(moveHarbor(plan, fillHarbors(plan)[2], 6)),
    CLASSIC.map(({ coast, type }) => ({ coast: coast === 7 ? 6 : coast, type })),
  );
});

test("once wrongly suggested places are put right, four choices still set the frame", () => {
  const sides = [FRAME_PIECES[1], FRAME_PIECES[3]];
  const truth = [
    ...sides.flatMap((piece, side) => piece.map(({ offset, type }) => ({ coast: 5 * side + offset, type }))),
    ...CLASSIC.slice(3),
  ];
  let plan = removeHarbor(placesOf(CLASSIC), 0);
  plan = moveHarbor(plan, fillHarbors(plan)[0], 2);
  plan = moveHarbor(plan, fillHarbors(plan)[1], 8);
  const answered = followChooser(plan, truth);
  assert.equal(answered.choices, 4);
  assert.deepEqual(shown(answered.plan), truth);
});
