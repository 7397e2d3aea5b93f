import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { generateLayout } from "../board/generate";
import { BOX_TERRAINS, BOX_TOKENS, HARBOR_TYPES, TERRAINS, TOKEN_NUMBERS } from "../board/pieces";
import { DEFAULT_OPTIONS } from "../board/schema";
import { seededRandom } from "../random";
import { classicPlan } from "./harborEdits";
import { chosenHarbor, draftHarborMismatches, isKnown } from "./harborPlan";
import { piecesChanged, repairHarbors, repairTiles } from "./repair";
import { draftTileMismatches, draftTiles, setNumber, setTerrain, type DraftTile } from "./tileEdits";

/** The box in order: forests 2 3 3 4, pastures 4 5 5 6, fields 6 8 8 9, hills 9 10 10, mountains, the desert. */
const BOX = draftTiles(
  BOX_TERRAINS.map((terrain, index) => ({
    index,
    terrain,
    number: BOX_TOKENS.at(index) ?? null,
    confidence: 1,
  })),
);
const HARBORS = classicPlan(0).places.filter(isKnown);

const changes = (tiles: DraftTile[], first?: number) =>
  repairTiles(tiles, first)
    .filter((tile) => tile !== tiles[tile.index])
    .map(({ index, terrain, number }) => `${index}: ${terrain} ${number}`);

const strayPiece = fc.oneof(
  fc.record({ terrain: fc.constantFrom(...TERRAINS) }),
  fc.record({ number: fc.constantFrom(null, ...TOKEN_NUMBERS) }),
);

test("any tiles become the box's set, and no legal set is fewer pieces away", () => {
  const strays = fc.array(fc.tuple(fc.nat(18), strayPiece), { maxLength: 12 });
  fc.assert(
    fc.property(fc.nat(), strays, fc.option(fc.nat(18), { nil: undefined }), (seed, mixedIn, first) => {
      const { tiles } = generateLayout(DEFAULT_OPTIONS, seededRandom(seed));
      const legal = draftTiles(tiles.map((tile) => ({ ...tile, confidence: 1 })));
      const mixed = [...legal];
      for (const [index, piece] of mixedIn) mixed[index] = { ...mixed[index], ...piece };

      const repaired = repairTiles(mixed, first);
      assert.deepEqual(draftTileMismatches(repaired), []);
      assert.ok(piecesChanged(mixed, repaired) <= piecesChanged(mixed, legal));
      assert.deepEqual(repairTiles(repaired), repaired);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("of three 10s, one on the coast changes, unless another is doubtful or is asked for", () => {
  const mixed = setNumber(BOX, 3, 10);
  const doubted = mixed.map((tile) => ({ ...tile, doubtful: tile.index === 13 }));
  assert.deepEqual(changes(mixed), ["3: forest 4"]);
  assert.deepEqual(changes(doubted), ["13: hill 4"]);
  assert.deepEqual(changes(doubted, 14), ["14: hill 4"]);
  assert.deepEqual(changes(mixed, 0), ["3: forest 4"]);
});

test("each stray token becomes the missing one with the nearest odds", () => {
  assert.deepEqual(changes(setNumber(setNumber(BOX, 0, 8), 7, 12), 7), ["0: forest 6", "7: pasture 2"]);
});

test("a second desert, no desert and a hidden token each take one tile to mend", () => {
  assert.deepEqual(changes(setTerrain(BOX, 1, "desert"), 1), ["1: forest 3"]);
  assert.deepEqual(changes(setNumber(setTerrain(BOX, 18, "forest"), 18, 12)), ["18: desert null"]);
  assert.deepEqual(changes(BOX.map((tile) => (tile.index === 9 ? { ...tile, number: null } : tile))), [
    "9: field 8",
  ]);
});

test("any nine harbors become the box's mix, and no legal mix is fewer changes away", () => {
  const strays = fc.array(fc.tuple(fc.nat(8), fc.constantFrom(...HARBOR_TYPES)));
  fc.assert(
    fc.property(strays, fc.nat(29), (mixedIn, first) => {
      const mixed = [...HARBORS];
      for (const [at, type] of mixedIn) mixed[at] = { ...mixed[at], type };
      const away = (harbors: typeof mixed) =>
        harbors.filter(({ type }, at) => type !== mixed[at].type).length;

      const repaired = repairHarbors(mixed, first);
      assert.deepEqual(draftHarborMismatches(repaired), []);
      assert.ok(away(repaired) <= away(HARBORS));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("of ten harbors, the surplus one that is asked for goes", () => {
  const ten = [...HARBORS, chosenHarbor(15, "ore")];
  assert.deepEqual(repairHarbors(ten, 15), HARBORS);
  assert.deepEqual(
    repairHarbors(ten, 7).flatMap(({ coast, type }) => (type === "ore" ? coast : [])),
    [15],
  );
});
