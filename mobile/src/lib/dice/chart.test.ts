import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { chartColumns } from "./chart";

const columnsOf = (totals: number[]) => chartColumns(totals.map((total) => ({ total, at: "" })));

test("counts and expectations share one scale, which the tallest bar fills", () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 2, max: 12 }), { minLength: 1, maxLength: 150 }), (totals) => {
      const columns = columnsOf(totals);
      assert.equal(Math.max(...columns.flatMap((column) => [column.countHeight, column.expectedHeight])), 1);
      for (const { count, expected, countHeight, expectedHeight } of columns)
        assert.ok(Math.abs(countHeight * expected - expectedHeight * count) < 1e-9);
    }),
    { seed: 1 },
  );
});

test("an empty chart has no counts, and the shape of fair dice", () => {
  const columns = columnsOf([]);
  assert.ok(columns.every(({ countHeight }) => countHeight === 0));
  assert.deepEqual(
    columns.map(({ expectedHeight }) => Math.round(expectedHeight / columns[0].expectedHeight)),
    [1, 2, 3, 4, 5, 6, 5, 4, 3, 2, 1],
  );
});

test("a column is spoken with its count and its expectation", () => {
  assert.equal(columnsOf([8, 8, 8, 2])[6].spoken, "Total 8: rolled 3, expected 0.6");
});
