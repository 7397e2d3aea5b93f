import assert from "node:assert/strict";
import { test } from "node:test";
import { cornerReport } from "./cornerReport";
import { surveySites } from "./spots";
import { adviseExample, EXAMPLE_BOARD, turnsAt } from "./testing/examples";

const sites = surveySites(EXAMPLE_BOARD);
const advice = adviseExample();

test("every corner's lines add up to its score", () => {
  for (const site of sites) {
    const { score, lines } = cornerReport(advice, site);
    assert.equal(score, site.score);
    assert.equal(
      lines.reduce((sum, { points }) => sum + Number(points.replace("−", "-")), 0),
      score,
    );
  }
  assert.deepEqual(cornerReport(advice, sites[18]).lines, [
    { label: "Pips, 4 + 3", points: "+7" },
    { label: "2 different resources × 1.5", points: "+3" },
    { label: "Beside the desert", points: "−3" },
  ]);
});

test("a corner is compared with the best free one", () => {
  const atRank = (rank) => cornerReport(advice, sites[advice.ranking[rank - 1]]).comparison;
  assert.equal(atRank(1), "Top score of 54 free corners");
  assert.equal(atRank(2), "2nd of 54 free corners, 1 behind the best");
  assert.deepEqual(
    [3, 4, 11, 13, 21, 30].map((rank) => atRank(rank).split(" ")[0]),
    ["3rd", "4th", "11th", "13th", "21st", "30th"],
  );
  const { rank, comparison } = cornerReport(adviseExample(turnsAt([12])), sites[8]);
  assert.deepEqual([rank, comparison], [null, "No longer free"]);
});
