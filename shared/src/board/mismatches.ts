import { TILES } from "./geometry";
import { coastOf, coastsTouch, harborNoun } from "./harbors";
import { BOX_HARBORS, BOX_TERRAINS, BOX_TOKENS, countOf, type HarborType } from "./pieces";
import type { Harbor, Layout, TileFace } from "./schema";

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

const COUNT_WORDS = ["No", "One", "Two", "Three", "Four", "Five", "Six", "Seven", "Eight", "Nine", "Ten"];

/** Starts a sentence, such as "Three 10s", where a digit would be taken for part of the name. */
export function spelledOut(count: number, noun: string): string {
  return `${COUNT_WORDS[count] ?? count} ${noun}${count === 1 ? "" : "s"}`;
}

function spelledMismatch(count: number, noun: string, expected: number): string {
  return `${spelledOut(count, noun)}, expected ${expected > 0 ? COUNT_WORDS[expected].toLowerCase() : "none"}`;
}

/** What is in surplus comes first, since that is what lies on the table. */
function againstBox<T>(
  found: readonly T[],
  box: readonly T[],
  describe: (count: number, item: T, expected: number) => string,
): string[] {
  return [...new Set([...box, ...found])]
    .map((item) => ({ item, count: countOf(found, item), expected: countOf(box, item) }))
    .filter(({ count, expected }) => count !== expected)
    .sort((a, b) => Math.sign(b.count - b.expected) - Math.sign(a.count - a.expected))
    .map(({ count, item, expected }) => describe(count, item, expected));
}

function unless(holds: boolean, message: string): string[] {
  return holds ? [] : [message];
}

export function tileMismatches(tiles: readonly TileFace[]): string[] {
  const terrains = tiles.map((tile) => tile.terrain);
  const numbers = tiles.flatMap((tile) => tile.number ?? []);
  const bare = tiles.filter((tile) => tile.terrain !== "desert" && tile.number === null).length;
  return [
    ...unless(tiles.length === TILES.length, `${counted(tiles.length, "tile")}, expected ${TILES.length}`),
    ...unless(
      new Set(tiles.map((tile) => tile.index)).size === tiles.length,
      "Two tiles are in the same place",
    ),
    ...againstBox(
      terrains,
      BOX_TERRAINS,
      (count, terrain, expected) => `${counted(count, terrain)}, expected ${expected}`,
    ),
    ...againstBox(numbers, BOX_TOKENS, (count, number, expected) =>
      spelledMismatch(count, `${number}`, expected),
    ),
    ...unless(
      tiles.every((tile) => tile.terrain !== "desert" || tile.number === null),
      "The desert has a number, expected none",
    ),
    ...unless(bare === 0, `${counted(bare, "tile")} without a number, expected only the desert`),
  ];
}

export function harborMismatches(harbors: readonly Harbor[]): string[] {
  const types = harbors.map((harbor) => harbor.type);
  const coasts = harbors.map(coastOf);
  const describe = (count: number, type: HarborType, expected: number): string =>
    spelledMismatch(count, harborNoun(type), expected);
  return [
    ...unless(
      harbors.length === BOX_HARBORS.length,
      `${counted(harbors.length, "harbor")}, expected ${BOX_HARBORS.length}`,
    ),
    ...againstBox(types, BOX_HARBORS, describe),
    ...unless(
      new Set(harbors.map((harbor) => harbor.slot)).size === harbors.length,
      "Two harbors have the same slot",
    ),
    ...unless(
      coasts.every((coast, rank) => !coasts.slice(0, rank).some((other) => coastsTouch(coast, other))),
      "Two harbors share a corner",
    ),
  ];
}

/** Every way in which a layout differs from the box's set, worded for a player. Empty when it is valid. */
export function boardMismatches({ tiles, harbors }: Layout): string[] {
  return [...tileMismatches(tiles), ...harborMismatches(harbors)];
}
