import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { seededRandom } from "../random";
import { generateLayout } from "./generate";
import { EDGES } from "./geometry";
import { boardMismatches } from "./mismatches";
import { BOX_HARBORS, countOf } from "./pieces";
import { DEFAULT_OPTIONS, DESERT_RULES } from "./schema";

const EVERY_TILE = [...Array(19).keys()];
const ALLOWED = {
  any: EVERY_TILE,
  center: [9],
  notCenter: EVERY_TILE.filter((tile) => tile !== 9),
  edge: [0, 1, 2, 3, 6, 7, 11, 12, 15, 16, 17, 18],
};

const desertOf = ({ tiles }) => tiles.findIndex((tile) => tile.terrain === "desert");

const touchingReds = ({ tiles }) =>
  EDGES.map((edge) =>
    edge.tiles
      .map((tile) => tiles[tile].number)
      .sort()
      .join("-"),
  ).filter((pair) => ["6-6", "6-8", "8-8"].includes(pair));

function sample(options, count) {
  const random = seededRandom(7);
  return Array.from({ length: count }, () => generateLayout({ ...DEFAULT_OPTIONS, ...options }, random));
}

/** Within four standard deviations of what a fair deal gives. */
function assertFair(draws, value, chance) {
  const spread = 4 * Math.sqrt(draws.length * chance * (1 - chance));
  assert.ok(
    Math.abs(countOf(draws, value) - draws.length * chance) <= spread,
    `${value} is not spread evenly`,
  );
}

for (const desert of DESERT_RULES) {
  for (const shuffleHarbors of [false, true]) {
    for (const allowAdjacent68 of [false, true]) {
      const options = { desert, shuffleHarbors, allowAdjacent68 };
      test(`every board is valid and obeys ${JSON.stringify(options)}`, () => {
        const obeys = (seed) => {
          const layout = generateLayout(options, seededRandom(seed));
          assert.deepEqual(boardMismatches(layout), []);
          assert.ok(ALLOWED[desert].includes(desertOf(layout)));
          if (!allowAdjacent68) assert.deepEqual(touchingReds(layout), []);
          if (!shuffleHarbors)
            assert.deepEqual(
              layout.harbors.map((harbor) => harbor.type),
              BOX_HARBORS,
            );
        };
        fc.assert(fc.property(fc.integer(), obeys), { seed: 1 });
      });
    }
  }

  test(`the desert is spread evenly over its places under "${desert}"`, () => {
    const deserts = sample({ desert }, 4000).map(desertOf);
    for (const place of ALLOWED[desert]) assertFair(deserts, place, 1 / ALLOWED[desert].length);
  });
}

test("6-6, 6-8 and 8-8 all occur once reds may touch", () => {
  assert.deepEqual(
    new Set(sample({ allowAdjacent68: true }, 100).flatMap(touchingReds)),
    new Set(["6-6", "6-8", "8-8"]),
  );
});

test("shuffled harbors are spread evenly over the slots", () => {
  const layouts = sample({ shuffleHarbors: true }, 4000);
  for (const slot of BOX_HARBORS.keys()) {
    const types = layouts.map((layout) => layout.harbors[slot].type);
    for (const type of new Set(BOX_HARBORS)) assertFair(types, type, countOf(BOX_HARBORS, type) / 9);
  }
});

test("after 500 failed deals a fixed valid pattern is used, wherever the desert is", () => {
  for (const desert of DESERT_RULES) {
    ALLOWED[desert].forEach((place, rank) => {
      let draws = 0;
      // The first draw picks the desert. After it nothing is shuffled, which leaves 6, 6, 8, 8 in a row.
      const rigged = () => (draws++ === 0 ? (rank + 0.5) / ALLOWED[desert].length : 0.999);
      const layout = generateLayout({ ...DEFAULT_OPTIONS, desert }, rigged);
      assert.equal(draws, 1 + 17 + 500 * 17);
      assert.equal(desertOf(layout), place);
      assert.deepEqual([...boardMismatches(layout), ...touchingReds(layout)], []);
    });
  }
});
