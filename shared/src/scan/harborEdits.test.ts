import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { SLOT_COASTS } from "../board/harbors";
import { BOX_HARBORS, type HarborType } from "../board/pieces";
import { fillHarbors } from "./fillHarbors";
import { FRAME_PIECES } from "./frame";
import {
  chooseHarbor,
  classicPlan,
  closestClassicTurn,
  harborsReplacedBy,
  moveHarbor,
  nextHarborToCheck,
  removeHarbor,
} from "./harborEdits";
import { draftHarborMismatches, isKnown, suggestedPlan, type HarborPlan } from "./harborPlan";

type Truth = { coast: number; type: HarborType }[];

const CLASSIC: Truth = SLOT_COASTS.map((coast, slot) => ({ coast, type: BOX_HARBORS[slot] }));

const mixes = fc.shuffledSubarray([...BOX_HARBORS], { minLength: 9 });
const frames = fc
  .shuffledSubarray([...FRAME_PIECES], { minLength: 6 })
  .map((pieces) =>
    pieces.flatMap((piece, side) => piece.map(({ offset, type }) => ({ coast: 5 * side + offset, type }))),
  );
const looseTokens = fc
  .tuple(frames, mixes)
  .map(([frame, types]) => frame.map(({ coast }, rank) => ({ coast, type: types[rank] })));
// Nine harbors two apart leave twelve coast positions to share out among the gaps.
const anywhere = fc
  .tuple(fc.array(fc.nat(12), { minLength: 9, maxLength: 9 }), mixes, fc.nat(29))
  .map(([slack, types, turn]) =>
    slack
      .sort((a, b) => a - b)
      .map((extra, rank) => ({ coast: (2 * rank + extra + turn) % 30, type: types[rank] }))
      .sort((a, b) => a.coast - b.coast),
  );

const read = (truth: Truth, doubtful: number[] = []) =>
  suggestedPlan(
    truth.map((harbor) => ({ ...harbor, confidence: doubtful.includes(harbor.coast) ? 0.79 : 0.8 })),
  );
const placesOf = (truth: Truth) =>
  suggestedPlan(truth.map(({ coast }) => ({ coast, type: null, confidence: 1 })));
const shown = (plan: HarborPlan) => fillHarbors(plan).map(({ coast, type }) => ({ coast, type }));
const at = (plan: HarborPlan, wanted: number) => fillHarbors(plan).find(({ coast }) => coast === wanted);
const knownCount = (plan: HarborPlan) => fillHarbors(plan).filter(isKnown).length;

/** Answers only what is asked, and taps a missing harbor when nothing is. Fails if the count of known ones falls. */
function answerTruthfully(start: HarborPlan, truth: Truth) {
  let [plan, taps, asked] = [start, 0, nextHarborToCheck(fillHarbors(start))];
  while (asked !== null || fillHarbors(plan).length < 9) {
    const coast = asked ?? truth.find((harbor) => !at(plan, harbor.coast)).coast;
    const type = truth.find((harbor) => harbor.coast === coast)?.type;
    const before = knownCount(plan);
    plan = type ? chooseHarbor(plan, coast, type) : removeHarbor(plan, coast);
    assert.ok(knownCount(plan) >= before + (type ? 1 : 0), "a right answer lowered the count");
    taps += asked === null ? 2 : 1;
    assert.ok(taps < 40, "the questions go round in circles");
    asked = nextHarborToCheck(fillHarbors(plan), coast);
  }
  return { plan, taps };
}

test("nine sure readings leave nothing to ask, whatever the frame would print there", () => {
  fc.assert(
    fc.property(fc.oneof(looseTokens, anywhere), (truth) => {
      assert.equal(nextHarborToCheck(fillHarbors(read(truth))), null);
      assert.deepEqual(shown(read(truth)), truth);
    }),
    { seed: 1 },
  );
});

test("with loose tokens, a right answer never lowers the count, and no board ends wrong unasked", () => {
  fc.assert(
    fc.property(looseTokens, (truth) => {
      const { plan, taps } = answerTruthfully(placesOf(truth), truth);
      assert.deepEqual(shown(plan), truth);
      assert.ok(taps <= 8);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("any arrangement ends right, from nothing or over any doubtful reading", () => {
  fc.assert(
    fc.property(fc.oneof(looseTokens, anywhere), fc.oneof(fc.constant([]), looseTokens), (truth, guessed) => {
      const start = read(
        guessed,
        guessed.map(({ coast }) => coast),
      );
      const { plan } = answerTruthfully(start, truth);
      assert.deepEqual(shown(plan), truth);
      assert.deepEqual(draftHarborMismatches(fillHarbors(plan)), []);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("by hand, the frame offers the places that follow, so that nine harbors take at most 14 taps", () => {
  fc.assert(
    fc.property(frames, (truth) => answerTruthfully(suggestedPlan([]), truth).taps <= 14),
    { seed: 1 },
  );
});

test("each harbor keeps whether it was read, implied or chosen", () => {
  const blurred = read(CLASSIC).places.map((place) =>
    [3, 7].includes(place.coast) ? { ...place, type: null } : place,
  );
  const plan = chooseHarbor({ places: blurred, cleared: [] }, 3, "wheat");
  assert.deepEqual(fillHarbors(plan).slice(0, 3), [
    { coast: 0, type: "generic3", origin: "read", doubtful: false },
    { coast: 3, type: "wheat", origin: "chosen", doubtful: false },
    { coast: 7, type: "ore", origin: "implied", doubtful: false },
  ]);
});

test("a doubtful reading is asked about even when the box leaves it one type, since its place may be wrong", () => {
  const harbors = fillHarbors(read(CLASSIC, [13]));
  assert.equal(nextHarborToCheck(harbors), 13);
  assert.deepEqual(draftHarborMismatches(harbors), ["One harbor still needs checking"]);
});

test("a guess gives way to an answer, and a sure reading does not", () => {
  assert.deepEqual(at(chooseHarbor(read(CLASSIC, [3, 7]), 3, "ore"), 7), {
    coast: 7,
    type: "wheat",
    origin: "implied",
    doubtful: true,
  });
  const twice = chooseHarbor(read(CLASSIC), 3, "ore");
  assert.equal(draftHarborMismatches(fillHarbors(twice))[0], "Two ore harbors, expected one");
  assert.equal(nextHarborToCheck(fillHarbors(twice), 3), 7);
  assert.equal(nextHarborToCheck(fillHarbors(chooseHarbor(twice, 7, "ore")), 7), null);
});

test("in a mixed set, agreeing to one ore leaves the other as it was read", () => {
  const types = BOX_HARBORS.with(1, "ore");
  const plan = suggestedPlan(
    SLOT_COASTS.map((coast, slot) => ({
      coast,
      type: types[slot],
      confidence: types[slot] === "ore" ? 0.6 : 1,
    })),
  );
  const other = fillHarbors(chooseHarbor(plan, 3, "ore"))[2];
  assert.deepEqual(other, { coast: 7, type: "ore", origin: "read", doubtful: true });
});

test("unfinished harbors are described by what they still need", () => {
  const three = [0, 10, 20].reduce((plan, coast) => chooseHarbor(plan, coast, "generic3"), placesOf(CLASSIC));
  assert.deepEqual(draftHarborMismatches(fillHarbors(three)), ["Six harbors still need a type"]);
  assert.deepEqual(draftHarborMismatches([]), ["Nine harbors still need a place"]);
  assert.equal(knownCount(placesOf(CLASSIC)), 0);
});

test("a removed harbor is not guessed again", () => {
  assert.deepEqual(
    shown(removeHarbor(classicPlan(0), 10)),
    CLASSIC.filter(({ coast }) => coast !== 10),
  );
});

test("a move or an added harbor never drops another: the one in the way is named", () => {
  const plan = read(CLASSIC);
  assert.deepEqual(moveHarbor(plan, at(plan, 7), 29), { inTheWay: at(plan, 0) });
  assert.deepEqual(shown(moveHarbor(plan, at(plan, 7), 6).plan)[2], { coast: 6, type: "ore" });
  assert.deepEqual(chooseHarbor(plan, 1, "ore"), plan);
  fc.assert(
    fc.property(
      looseTokens,
      fc.integer({ min: 1, max: 9 }),
      fc.nat(),
      fc.nat(29),
      (truth, given, rank, to) => {
        const partly = read(truth.slice(0, given));
        const harbors = fillHarbors(partly);
        const harbor = harbors[rank % harbors.length];
        const moved = moveHarbor(partly, harbor, to).plan;
        if (!moved) return;
        for (const { coast } of harbors) assert.ok(at(moved, coast === harbor.coast ? to : coast));
        assert.ok(knownCount(moved) >= knownCount(partly));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test("the classic frame is valid at every turn, and starts at the one that fits the harbor in view", () => {
  assert.deepEqual(shown(classicPlan(6)), CLASSIC);
  for (let turn = 0; turn < 6; turn++) {
    assert.deepEqual(draftHarborMismatches(fillHarbors(classicPlan(turn))), []);
    assert.equal(closestClassicTurn(fillHarbors(read([{ coast: (7 + 5 * turn) % 30, type: "ore" }]))), turn);
  }
});

test("the classic frame names the known harbors that it would replace", () => {
  const swapped = chooseHarbor(chooseHarbor(read(CLASSIC, [13]), 3, "ore"), 7, "wheat");
  assert.deepEqual(
    harborsReplacedBy(classicPlan(0), fillHarbors(swapped)).map(({ coast }) => coast),
    [3, 7],
  );
});
