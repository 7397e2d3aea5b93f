import assert from "node:assert/strict";
import { test } from "node:test";
import { analyse } from "./analyse";
import { roadHeading, spotText } from "./names";
import { surveySites } from "./spots";
import { adviseExample, turnsAt } from "./testing/examples";
import { forAnySetup } from "./testing/setups";

test("first-turn advice says what goes, what to take, the road, the second spot, why, and the catch", () => {
  const { seatAdvice } = adviseExample();
  assert.equal(
    seatAdvice[2],
    "Expect the 6-9-3 (wood, brick, wheat) to go before your turn. Take the 8-4-10 (brick, wood, ore). " +
      "Point its road south-west, toward the 8 (brick) at the 3:1 harbor in the upper south-west. " +
      "Your second spot is likely the 5-4-11 (sheep, wood, wheat). " +
      "Why: wood and brick for early roads; all five resources. The catch: only 2 pips of wheat.",
  );
  assert.match(seatAdvice[1], /toward the 9-4 \(brick, wood\)\. Seat 3 and seat 4 may head there too\./);
  assert.match(seatAdvice[4], / Then take the 5-4-11 \(ore, wood, wheat\)\./);
});

test("a seat with one settlement hears what completes it, and a finished seat what it has", () => {
  assert.match(
    adviseExample(turnsAt([12, 14, 39, 41])).seatAdvice[4],
    /^Pair the 6-9-3 \(sheep, sheep, wheat\) with the 9-4-3 \(brick, wood, wheat\)\./,
  );
  assert.match(
    adviseExample(turnsAt([12, 14, 39, 41, 13])).seatAdvice[4],
    /^Both of your settlements are placed\. Gives wood, sheep, wheat and brick, but no ore/,
  );
});

test("the words name the plan's own spots, after any road that is owed", () => {
  forAnySetup({ seed: 1, numRuns: 150 }, (request) => {
    const sites = surveySites(request.board);
    const { seatAdvice, seatPlans } = analyse(request);
    for (const [seat, { picks, takenBefore, roads }] of Object.entries(seatPlans)) {
      for (const vertexId of [...takenBefore, ...picks.map((pick) => pick.vertexId)]) {
        assert.ok(seatAdvice[seat].includes(spotText(sites, vertexId)));
      }
      const heading = roads[0] && roadHeading(request.placements.at(-1).vertexId, roads[0].edgeId);
      assert.equal(seatAdvice[seat].match(/^Point your road ([a-z-]+)/)?.[1], heading);
    }
  });
});
