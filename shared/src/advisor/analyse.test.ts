import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { generateLayout } from "../board/generate";
import { VERTICES } from "../board/geometry";
import { rankedHarbors, SLOT_COASTS } from "../board/harbors";
import { pickOne, seededRandom } from "../random";
import { advisedRoad, analyse } from "./analyse";
import { blockedBy, placementMismatches } from "./placements";
import { analysisResultSchema, type AnalysisRequest } from "./schema";
import { EXAMPLE_BOARD, turnsAt } from "./testing/examples";
import { referenceAnalysis } from "./testing/reference";
import { adviceSteps, roadHeading } from "./wording";

/** Any board, with its harbors anywhere, at any point of a setup played at random. */
const requests = fc
  .tuple(fc.integer(), fc.constantFrom(3 as const, 4 as const), fc.nat(8), fc.nat(29), fc.boolean())
  .map(([seed, players, turns, harborShift, roadIsOwed]): AnalysisRequest => {
    const random = seededRandom(seed);
    const layout = generateLayout({ desert: "any", shuffleHarbors: true, allowAdjacent68: true }, random);
    const harbors = rankedHarbors(
      layout.harbors.map(({ slot, type }) => ({ type, coast: (SLOT_COASTS[slot] + harborShift) % 30 })),
    );
    const taken: number[] = [];
    while (taken.length < Math.min(turns, 2 * players)) {
      const blocked = blockedBy(turnsAt(taken));
      taken.push(
        pickOne(
          [...VERTICES.keys()].filter((id) => !blocked[id]),
          random,
        ),
      );
    }
    const placements = turnsAt(taken, players);
    if (roadIsOwed && taken.length > 0) placements[taken.length - 1].edgeId = null;
    return { board: { ...EXAMPLE_BOARD, tiles: layout.tiles, harbors }, placements, players };
  });

test("spots, pairs and seat plans equal the brute-force reference", () => {
  fc.assert(
    fc.property(requests, (request) => {
      const { spots, pairs, seatPlans } = analyse(request);
      assert.deepEqual(
        {
          spots: spots.map((spot) => ({ ...spot, resources: [...spot.resources].sort() })),
          pairs: pairs.map(({ a, b, score }) => ({ a, b, score })),
          seatPlans,
        },
        referenceAnalysis(request),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("there are always ten free spots, six pairs and advice in words for each seat", () => {
  fc.assert(
    fc.property(requests, (request) => {
      assert.deepEqual(placementMismatches(request.placements, request.players), []);
      const result = analyse(request);
      assert.deepEqual(analysisResultSchema.parse(result), result);
      assert.deepEqual([result.spots.length, result.pairs.length], [10, 6]);
      assert.equal(result.recommended, result.pairs[0]);
      assert.equal(Object.keys(result.seatAdvice).length, request.players);
      assert.doesNotMatch(Object.values(result.seatAdvice).join(), /undefined|null|NaN| {2}| [.,]/);
      assert.deepEqual(analyse({ ...request, placements: [...request.placements].reverse() }), result);
    }),
    { seed: 2, numRuns: 300 },
  );
});

const advise = (placements = turnsAt([])) => analyse({ board: EXAMPLE_BOARD, placements, players: 4 });

test("a pair earns 2 for each resource that its second spot adds, and ties go by rank", () => {
  const { pairs } = advise();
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

test("first-turn advice says what goes, what to take, the road and the second spot", () => {
  assert.equal(
    advise().seatAdvice[2],
    "Expect the 6-9-10 to go before your turn. Take the 8-4-10 on brick, wood and ore. " +
      "Point its road south-east, toward the 8-12 on brick and wood. " +
      "Your second spot is likely the 9-10-12 on sheep, ore and wood, which adds sheep.",
  );
});

test("second-turn advice leads with what completes the first settlement", () => {
  assert.match(
    advise(turnsAt([12, 14, 39, 41])).seatAdvice[4],
    /^Complete your 6-9-3 with the 9-4-3 on brick, wood and wheat, which adds brick and wood\./,
  );
});

test("a seat that owes a road hears about it first, and a finished seat hears what it has", () => {
  const owing = advise([{ order: 1, seat: 1, vertexId: 12, edgeId: null }]).seatAdvice;
  assert.match(owing[1], /^Point your road north-east, toward the 6-3 on wood and wheat\./);
  assert.match(owing[2], /^Take /);
  const { seatAdvice, seatPlans } = advise(turnsAt([12, 14, 39, 41, 13]));
  assert.match(
    seatAdvice[4],
    /^Both of your settlements are placed\. Gives wood, sheep, wheat and brick, but no ore/,
  );
  assert.deepEqual(seatPlans[4], { picks: [], takenBefore: [] });
});

test("advice splits into steps that lose no word, and names the road that is drawn", () => {
  const subjects = (advice) => adviceSteps(advice).map(({ about }) => about);
  assert.deepEqual(subjects(advise().seatAdvice[2]), ["gone", "next", "road", "later"]);
  assert.deepEqual(subjects(advise(turnsAt([12, 14, 39, 41])).seatAdvice[1]), ["next", "road", "gone"]);
  fc.assert(
    fc.property(requests, (request) => {
      const { seatAdvice } = analyse(request);
      for (const advice of Object.values(seatAdvice)) {
        assert.equal(
          adviceSteps(advice)
            .map(({ text }) => text)
            .join(" "),
          advice,
        );
      }
      const last = request.placements.at(-1);
      const road = advisedRoad(request);
      if (last?.edgeId !== null) return assert.equal(road, null);
      assert.ok(seatAdvice[last.seat].startsWith(`Point your road ${roadHeading(last.vertexId, road)},`));
    }),
    { seed: 3, numRuns: 100 },
  );
});
