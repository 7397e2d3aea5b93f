import assert from "node:assert/strict";
import { test } from "node:test";
import { SURE_CONFIDENCE } from "@island/shared";
import fc from "fast-check";
import { judgeDeals, likelyDeals, roundConfidence } from "./deal";

const STOCK = [2, 1, 2];

const clearly = (kind: number) => STOCK.map((_, other) => (other === kind ? 0.9998 : 1e-4));
const settle = (looks: number[][]) => judgeDeals(likelyDeals(looks, STOCK), looks, STOCK);
const outcomeOf = (looks: number[][]) =>
  settle(looks)
    .map(({ kind, confidence }) => `${kind}${confidence < SURE_CONFIDENCE ? "?" : ""}`)
    .join(" ");

test("clear pieces are never overruled, whatever the box holds", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2), { minLength: 5, maxLength: 5 }), (kinds) => {
      assert.deepEqual(
        settle(kinds.map(clearly)).map(({ kind }) => kind),
        kinds,
      );
    }),
    { seed: 1 },
  );
});

test("vague pieces always make the box's set", () => {
  const row = fc.array(fc.double({ min: 0.1, max: 0.6, noNaN: true }), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(fc.array(row, { minLength: 5, maxLength: 5 }), (looks) => {
      assert.deepEqual(
        settle(looks)
          .map(({ kind }) => kind)
          .sort(),
        [0, 0, 1, 2, 2],
      );
    }),
    { seed: 1 },
  );
});

test("the set makes a likely piece sure, and only suggests one that it had to infer", () => {
  const others = [0, 0, 2, 2].map(clearly);
  assert.equal(outcomeOf([...others, [0.35, 0.6, 0.05]]), "0 0 2 2 1");
  assert.equal(outcomeOf([...others, [0.65, 0.3, 0.05]]), "0 0 2 2 1?");
});

test("two pieces that could change places are both in doubt", () => {
  assert.equal(outcomeOf([...[0, 2, 2].map(clearly), [0.6, 0.4, 0], [0.4, 0.6, 0]]), "0 2 2 0? 1?");
});

test("rounding never makes a piece sure", () => {
  assert.ok(roundConfidence(SURE_CONFIDENCE - 1e-6) < SURE_CONFIDENCE);
});
