import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { seededRandom } from "../random";
import { generateLayout } from "./generate";
import { EDGES, TILES, VERTICES } from "./geometry";
import { boardMismatches } from "./mismatches";
import { BOX_HARBORS, countOf, TERRAINS, TOKEN_NUMBERS } from "./pieces";
import { boardOptionsSchema, DEFAULT_OPTIONS, DESERT_RULES } from "./schema";

const EVERY_TILE = [...Array(19).keys()];
const ALLOWED = {
  any: EVERY_TILE,
  center: [9],
  notCenter: EVERY_TILE.filter((tile) => tile !== 9),
  edge: [0, 1, 2, 3, 6, 7, 11, 12, 15, 16, 17, 18],
};

const desertOf = ({ tiles }) => tiles.findIndex((tile) => tile.terrain === "desert");

const PRODUCING = TERRAINS.filter((terrain) => terrain !== "desert");

const EVERY_COMBINATION = DESERT_RULES.flatMap((desert) =>
  [...Array(8).keys()].map((bits) => ({
    desert,
    shuffleHarbors: Boolean(bits & 1),
    allowAdjacent68: Boolean(bits & 2),
    balanced: Boolean(bits & 4),
  })),
);

const touchingReds = ({ tiles }) =>
  EDGES.map((edge) =>
    edge.tiles
      .map((tile) => tiles[tile].number)
      .sort()
      .join("-"),
  ).filter((pair) => ["6-6", "6-8", "8-8"].includes(pair));

const pipsOn = (tiles) => tiles.reduce((sum, tile) => sum + tile.pips, 0);

function joinedTo(start, tiles) {
  const group = new Set([start.index]);
  for (const tile of group) {
    for (const other of TILES[tile].neighbours) if (tiles[other].terrain === start.terrain) group.add(other);
  }
  return group.size;
}

/** The rules of balance that a layout breaks, worked out apart from the generator's own checks. */
function imbalances({ tiles }) {
  const at = (site) => site.tiles.map((tile) => tiles[tile]);
  const shares = PRODUCING.map((terrain) => tiles.filter((tile) => tile.terrain === terrain));
  const broken = {
    twins: EDGES.map(at).some(([a, b]) => a.number === b?.number),
    clump: tiles.some((tile) => joinedTo(tile, tiles) > 2),
    richVertex: VERTICES.some((vertex) => pipsOn(at(vertex)) > 12),
    starved: shares.some((share) => pipsOn(share) < 2.5 * share.length),
    glutted: shares.some((share) => pipsOn(share) > 4 * share.length),
    threeReds: shares.some((share) => share.filter((tile) => tile.pips === 5).length > 2),
  };
  return Object.keys(broken).filter((rule) => broken[rule]);
}

function assertObeys(options, layout) {
  assert.deepEqual(boardMismatches(layout), []);
  assert.ok(ALLOWED[options.desert].includes(desertOf(layout)));
  if (!options.allowAdjacent68) assert.deepEqual(touchingReds(layout), []);
  if (options.balanced) assert.deepEqual(imbalances(layout), []);
  if (!options.shuffleHarbors)
    assert.deepEqual(
      layout.harbors.map((harbor) => harbor.type),
      BOX_HARBORS,
    );
}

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

for (const options of EVERY_COMBINATION) {
  const named = JSON.stringify(options);

  test(`every board is valid and obeys ${named}`, () => {
    const obeys = (seed) => assertObeys(options, generateLayout(options, seededRandom(seed)));
    fc.assert(fc.property(fc.integer(), obeys), { seed: 1 });
  });

  test(`a source that repeats a few values breaks no rule of ${named}`, () => {
    const draw = fc.oneof(
      fc.constantFrom(0, 0.5, 1 - Number.EPSILON),
      fc.nat(999).map((value) => value / 1000),
    );
    const obeys = (values) => {
      let draws = 0;
      assertObeys(
        options,
        generateLayout(options, () => values[draws++ % values.length]),
      );
    };
    fc.assert(fc.property(fc.array(draw, { minLength: 1, maxLength: 4 }), obeys), { seed: 1, numRuns: 40 });
  });

  test(`deserts, terrains and numbers reach every tile that ${named} allows`, () => {
    const layouts = sample(options, 1000);
    const deserts = layouts.map(desertOf);
    const places = ALLOWED[options.desert];
    for (const place of places) assertFair(deserts, place, 1 / places.length);
    for (const index of options.desert === "center" ? ALLOWED.notCenter : EVERY_TILE) {
      const seen = layouts.map(({ tiles }) => tiles[index]).filter((tile) => tile.terrain !== "desert");
      assert.deepEqual(new Set(seen.map((tile) => tile.terrain)), new Set(PRODUCING));
      assert.deepEqual(new Set(seen.map((tile) => tile.number)), new Set(TOKEN_NUMBERS));
    }
  });
}

test("balanced boards repeat neither their numbers nor their terrains, even from a tossed coin", () => {
  const fair = seededRandom(3);
  const coin = () => (fair() < 0.5 ? 0 : 0.5);
  for (const random of [fair, coin]) {
    const options = { ...DEFAULT_OPTIONS, desert: "center", balanced: true };
    const layouts = Array.from({ length: 500 }, () => generateLayout(options, random));
    for (const face of ["number", "terrain"]) {
      assert.equal(new Set(layouts.map(({ tiles }) => tiles.map((tile) => tile[face]).join())).size, 500);
    }
  }
});

test("a balanced board uses all the room that its rules leave", () => {
  const layouts = sample({ balanced: true, allowAdjacent68: true }, 300);
  assert.deepEqual(new Set(layouts.flatMap(touchingReds)), new Set(["6-8"]));
  assert.ok(layouts.some(({ tiles }) => joinedTo(tiles[0], tiles) === 2));
  const forests = layouts.map(({ tiles }) => pipsOn(tiles.filter((tile) => tile.terrain === "forest")));
  assert.deepEqual([Math.min(...forests), Math.max(...forests)], [10, 16]);
});

test("options without the field are plain, and plain boards break each rule of balance", () => {
  const stored = { desert: "any", shuffleHarbors: false, allowAdjacent68: false };
  const layouts = sample(boardOptionsSchema.parse(stored), 200);
  assert.deepEqual(layouts, sample({ balanced: false }, 200));
  assert.equal(new Set(layouts.flatMap(imbalances)).size, 6);
});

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
