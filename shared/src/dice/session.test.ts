import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { diceSessionSchema, startDiceSession, tallyRolls, withoutLastRoll, withRoll } from "./session";

const NOW = new Date("2027-01-06T19:30:00Z");
const EMPTY = startDiceSession("manual", NOW);
const anyTotals = fc.array(fc.integer({ min: 2, max: 12 }), { maxLength: 200 });
const sessionOf = (totals: number[]) =>
  totals.reduce((session, total) => withRoll(session, total, NOW), EMPTY);

test("three eights and a two are counted under their totals", () => {
  assert.deepEqual(
    tallyRolls(sessionOf([8, 8, 2, 8]).rolls).map(({ count }) => count),
    [1, 0, 0, 0, 0, 0, 3, 0, 0, 0, 0],
  );
});

test("in 36 rolls, each total is expected once for each way to roll it", () => {
  assert.deepEqual(
    tallyRolls(sessionOf(Array(36).fill(7)).rolls).map(({ expected }) => expected),
    [1, 2, 3, 4, 5, 6, 5, 4, 3, 2, 1],
  );
});

test("an app roll keeps its faces", () => {
  assert.deepEqual(withRoll(EMPTY, [6, 3], NOW).rolls, [{ total: 9, dice: [6, 3], at: NOW.toISOString() }]);
});

test("a result that two dice cannot give is refused", () => {
  for (const total of [1, 13, 7.5, NaN]) assert.throws(() => withRoll(EMPTY, total, NOW));
  assert.throws(() => withRoll(EMPTY, [0, 7], NOW));
});

test("undo takes back exactly the last roll, and nothing from an empty session", () => {
  assert.deepEqual(withoutLastRoll(EMPTY), EMPTY);
  fc.assert(
    fc.property(anyTotals, (totals) => {
      assert.deepEqual(withoutLastRoll(sessionOf([...totals, 5])), sessionOf(totals));
    }),
    { seed: 1 },
  );
});

test("a session survives being stored as JSON", () => {
  const session = withRoll(sessionOf([2, 12]), [1, 4], NOW);
  assert.deepEqual(diceSessionSchema.parse(JSON.parse(JSON.stringify(session))), session);
});
