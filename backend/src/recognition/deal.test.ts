import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { Deal } from "./deal";
import { sum } from "./statistics";

const STOCK = [2, 1, 2];

function everyDeal(stock: number[]): number[][] {
  if (sum(stock) === 0) return [[]];
  return stock.flatMap((count, kind) =>
    count ? everyDeal(stock.with(kind, count - 1)).map((rest) => [kind, ...rest]) : [],
  );
}

test("chances and the best deal agree with trying every deal", () => {
  const row = fc.array(fc.double({ min: 1e-4, max: 1, noNaN: true }), { minLength: 3, maxLength: 3 });
  const [deal, deals] = [new Deal(STOCK), everyDeal(STOCK)];
  fc.assert(
    fc.property(fc.array(row, { minLength: 5, maxLength: 5 }), (weights) => {
      const weigh = (kinds: number[]) =>
        kinds.reduce((product, kind, tile) => product * weights[tile][kind], 1);
      assert.ok(weigh(deal.best(weights)) / Math.max(...deals.map(weigh)) > 1 - 1e-9);
      deal.chances(weights).forEach((chances, tile) =>
        chances.forEach((chance, kind) => {
          const expected =
            sum(deals.filter((kinds) => kinds[tile] === kind).map(weigh)) / sum(deals.map(weigh));
          assert.ok(Math.abs(chance - expected) < 1e-9);
        }),
      );
    }),
    { seed: 1 },
  );
});
