import { pickOne, reseeded, shuffled, type Random } from "../random";
import { numbersAreBalanced, terrainsAreBalanced, type TileNumbers } from "./balance";
import { CENTRE_TILE, TILES } from "./geometry";
import { BOX_HARBORS, BOX_TERRAINS, BOX_TOKENS, isRed, type Terrain } from "./pieces";
import { makeTile, type BoardOptions, type DesertRule, type Layout } from "./schema";

/** By tile. */
interface Deal {
  terrains: Terrain[];
  numbers: TileNumbers;
}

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

function fixedTokens(desert: number): TileNumbers {
  const numbers = [...FIXED_PATTERN];
  numbers[CENTRE_TILE] = FIXED_PATTERN[desert];
  numbers[desert] = null;
  return numbers;
}

function redsTouch(numbers: TileNumbers): boolean {
  return numbers.some(
    (number, tile) => isRed(number) && TILES[tile].neighbours.some((other) => isRed(numbers[other])),
  );
}

function dealTerrains(desert: number, random: Random): Terrain[] {
  const terrains = shuffled<Terrain>(PRODUCING_TERRAINS, random);
  terrains.splice(desert, 0, "desert");
  return terrains;
}

function dealTokens(desert: number, random: Random): TileNumbers {
  const numbers = shuffled<number | null>(BOX_TOKENS, random);
  numbers.splice(desert, 0, null);
  return numbers;
}

function dealPlain(desert: number, redsMayTouch: boolean, random: Random): Deal {
  const terrains = dealTerrains(desert, random);
  for (let deal = 0; deal < MAX_DEALS; deal++) {
    const numbers = dealTokens(desert, random);
    if (redsMayTouch || !redsTouch(numbers)) return { terrains, numbers };
  }
  return { terrains, numbers: fixedTokens(desert) };
}

/** Has no fixed pattern to fall back on, so it ends only with a fair source. */
function dealBalanced(desert: number, redsMayTouch: boolean, random: Random): Deal {
  let numbers: TileNumbers;
  let terrains: Terrain[];
  do numbers = dealTokens(desert, random);
  while (!numbersAreBalanced(numbers) || (!redsMayTouch && redsTouch(numbers)));
  do terrains = dealTerrains(desert, random);
  while (!terrainsAreBalanced(terrains, numbers));
  return { terrains, numbers };
}

export function generateLayout(options: BoardOptions, source: Random): Layout {
  const [deal, random] = options.balanced ? [dealBalanced, reseeded(source)] : [dealPlain, source];
  const desert = pickOne(DESERT_PLACES[options.desert], random);
  const { terrains, numbers } = deal(desert, options.allowAdjacent68, random);
  const harborTypes = options.shuffleHarbors ? shuffled(BOX_HARBORS, random) : BOX_HARBORS;
  return {
    tiles: terrains.map((terrain, index) => makeTile(index, terrain, numbers[index])),
    harbors: harborTypes.map((type, slot) => ({ slot, type })),
  };
}
