import assert from "node:assert/strict";
import { test } from "node:test";
import { HARBOR_TYPES, SLOT_COASTS, SURE_CONFIDENCE } from "@island/shared";
import { settleHarbors } from "./settleHarbors";

const PRINTED = ["generic3", "wheat", "ore", "generic3", "sheep", "generic3", "generic3", "brick", "wood"];
const LOOSE = ["ore", "generic3", "sheep", "wood", "generic3", "brick", "generic3", "generic3", "wheat"];

const looking = (chances: Record<string, number>) =>
  [...HARBOR_TYPES, "none"].map((type) => chances[type] ?? 1e-4);

/** Each harbor's type, with "?" where the app would ask. */
function settle(types: string[], changes = {}, reach = 0.55) {
  const harbors = types.map((type, rank) => ({
    coast: SLOT_COASTS[rank],
    chance: 1,
    reach,
    sign: looking({ [type]: 0.999 }),
    ...changes[rank],
  }));
  return settleHarbors(harbors).map(
    ({ type, confidence }) => `${type}${confidence < SURE_CONFIDENCE ? "?" : ""}`,
  );
}

test("clear signs are read as they lie, printed or on loose tokens that cover the print", () => {
  assert.deepEqual(settle(PRINTED), PRINTED);
  assert.deepEqual(settle(LOOSE), LOOSE);
});

test("one loose token over the print makes a surplus, which is shown and asked about", () => {
  const sign = looking({ ore: 0.998 });
  assert.deepEqual(settle(PRINTED, { 0: { sign } }), PRINTED.with(0, "ore?").with(2, "ore?"));
});

test("a strange picture that passes for 3:1 puts every 3:1 in doubt", () => {
  const read = settle(LOOSE, { 8: { sign: looking({ generic3: 0.9995 }) } });
  assert.deepEqual(
    read.filter((type) => !type.endsWith("?")),
    ["ore", "sheep", "wood", "brick"],
  );
});

test("a hidden sign is filled in from the set, and asked about", () => {
  assert.deepEqual(settle(LOOSE, { 3: { sign: looking({ none: 1 }) } }), LOOSE.with(3, "wood?"));
});

test("a hidden sign that could be any of several gets no type", () => {
  const hidden = { sign: looking({ none: 1 }) };
  assert.deepEqual(
    settle(LOOSE, { 0: hidden, 2: hidden, 3: hidden }),
    LOOSE.with(0, "null?").with(2, "null?").with(3, "null?"),
  );
});

test("the frame's print settles two alike signs, but not among loose tokens or on sea tiles", () => {
  const [sheep, ore] = [
    { sign: looking({ sheep: 0.6, ore: 0.4 }) },
    { sign: looking({ sheep: 0.4, ore: 0.6 }) },
  ];
  assert.deepEqual(settle(PRINTED, { 4: sheep, 2: ore }), PRINTED);
  assert.deepEqual(settle(PRINTED, { 4: sheep, 2: ore }, 0.9), PRINTED.with(4, "sheep?").with(2, "ore?"));
  assert.deepEqual(settle(LOOSE, { 2: sheep, 0: ore }), LOOSE.with(2, "sheep?").with(0, "ore?"));
});

test("a clear sign at a doubtful place is asked about", () => {
  assert.deepEqual(settle(PRINTED, { 1: { chance: 0.7 } }), PRINTED.with(1, "wheat?"));
});

test("among signs that puzzle the net, one that it favours is not trusted", () => {
  const puzzling = { sign: looking({ wood: 0.34, ore: 0.3, brick: 0.3, sheep: 0.06 }) };
  const favoured = { sign: looking({ sheep: 0.85, wood: 0.05, ore: 0.05, brick: 0.05 }) };
  assert.equal(settle(LOOSE, { 0: puzzling, 3: puzzling, 5: puzzling, 2: favoured })[2], "sheep?");
});

test("on sea tiles, two pictures that the net only leans toward are not trusted, since they may be swapped", () => {
  const leaning = {
    3: { sign: looking({ wood: 0.7, wheat: 0.3 }) },
    8: { sign: looking({ wheat: 0.72, wood: 0.28 }) },
  };
  assert.deepEqual(settle(LOOSE, leaning), LOOSE);
  assert.deepEqual(settle(LOOSE, leaning, 0.9), LOOSE.with(3, "wood?").with(8, "wheat?"));
});

test("no harbors give no suggestions", () => {
  assert.deepEqual(settleHarbors([]), []);
});
