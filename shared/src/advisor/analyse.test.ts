import assert from "node:assert/strict";
import { test } from "node:test";
import { analyse } from "./analyse";
import { placementMismatches } from "./placements";
import { analysisResultSchema } from "./schema";
import { adviseExample } from "./testing/examples";
import { referenceAnalysis } from "./testing/reference";
import { forAnySetup } from "./testing/setups";

test("spots and pairs equal the brute-force reference", () => {
  forAnySetup({ seed: 1, numRuns: 400 }, (request) => {
    const { spots, pairs, ranking } = analyse(request);
    assert.deepEqual(
      {
        spots: spots.map((spot) => ({ ...spot, resources: [...spot.resources].sort() })),
        pairs: pairs.map(({ a, b, score }) => ({ a, b, score })),
        ranking,
      },
      referenceAnalysis(request),
    );
  });
});

test("there are always ten free spots, six pairs and advice in words for each seat", () => {
  forAnySetup({ seed: 2, numRuns: 200 }, (request) => {
    assert.deepEqual(placementMismatches(request.placements, request.players), []);
    const result = analyse(request);
    assert.deepEqual(analysisResultSchema.parse(result), result);
    assert.deepEqual([result.spots.length, result.pairs.length], [10, 6]);
    assert.equal(result.recommended, result.pairs[0]);
    assert.equal(Object.keys(result.seatAdvice).length, request.players);
    assert.doesNotMatch(Object.values(result.seatAdvice).join(), /undefined|null|NaN| {2}| [.,]/);
    assert.deepEqual(analyse({ ...request, placements: [...request.placements].reverse() }), result);
  });
});

test("a pair earns 2 for each resource that its second spot adds, and ties go by rank", () => {
  const { pairs } = adviseExample();
  assert.deepEqual(pairs[0], {
    a: 12,
    b: 9,
    score: 16.5 + 14.5 + 2 * 2,
    note: "Gives all five resources. 22 pips, strongest in wood.",
  });
  assert.deepEqual(
    pairs.slice(1, 4).map(({ a, b, score }) => [a, b, score]),
    [
      [12, 39, 34],
      [12, 19, 34],
      [8, 34, 34],
    ],
  );
  assert.match(pairs[1].note, /^Gives wood, sheep, brick and ore, but no wheat\./);
});
