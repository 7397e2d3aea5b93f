import { pickOne, shuffled, type Random } from "../random";
import { CENTRE_TILE, TILES } from "./geometry";
import { BOX_HARBORS, BOX_TERRAINS, BOX_TOKENS, isRed } from "./pieces";
import { makeTile, type BoardOptions, type DesertRule, type Layout } from "./schema";

const MAX_DEALS = 500;
const ALL_TILES = TILES.map((_, index) => index);
const PRODUCING_TERRAINS = BOX_TERRAINS.filter((terrain) => terrain !== "desert");

const DESERT_PLACES: Record<DesertRule, readonly number[]> = {
  any: ALL_TILES,
  center: [CENTRE_TILE],
  notCenter: ALL_TILES.filter((index) => index !== CENTRE_TILE),
  edge: ALL_TILES.filter((index) => TILES[index].neighbours.length < 6),
};

/** Tokens by tile with the desert at the centre. Reds lie on corner tiles, so none of them touches the centre. */
const FIXED_PATTERN = [6, 3, 8, 10, 9, 4, 5, 11, 5, null, 11, 2, 4, 10, 9, 3, 8, 12, 6];

function fixedTokens(desert: number): (number | null)[] {
  const numbers = [...FIXED_PATTERN];
  numbers[CENTRE_TILE] = FIXED_PATTERN[desert];
  numbers[desert] = null;
  return numbers;
}

function withDesert<T, D>(items: T[], desert: number, filler: D): (T | D)[] {
  return [...items.slice(0, desert), filler, ...items.slice(desert)];
}

function redsTouch(numbers: readonly (number | null)[]): boolean {
  return numbers.some(
    (number, tile) => isRed(number) && TILES[tile].neighbours.some((other) => isRed(numbers[other])),
  );
}

function dealTokens(desert: number, allowTouching: boolean, random: Random): (number | null)[] {
  for (let deal = 0; deal < MAX_DEALS; deal++) {
    const numbers = withDesert(shuffled(BOX_TOKENS, random), desert, null);
    if (allowTouching || !redsTouch(numbers)) return numbers;
  }
  return fixedTokens(desert);
}

export function generateLayout(options: BoardOptions, random: Random): Layout {
  const desert = pickOne(DESERT_PLACES[options.desert], random);
  const terrains = withDesert(shuffled(PRODUCING_TERRAINS, random), desert, "desert" as const);
  const numbers = dealTokens(desert, options.allowAdjacent68, random);
  const harborTypes = options.shuffleHarbors ? shuffled(BOX_HARBORS, random) : BOX_HARBORS;
  return {
    tiles: terrains.map((terrain, index) => makeTile(index, terrain, numbers[index])),
    harbors: harborTypes.map((type, slot) => ({ slot, type })),
  };
}
