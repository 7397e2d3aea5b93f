import { distance, nearestIndex, TILES } from "@island/shared";

import type { Mark, Survey } from "./marks";
import { mean } from "./numbers";
import { countLegible, countSeen, type TokenReading } from "./tokens";

export const REFUSALS = {
  dark: "The photo is too dark to read. Turn on a light and take it again.",
  noIsland:
    "The handles are not on an island of 19 tiles. Put each one on the outer edge of a corner tile, with the whole island in view.",
  tooLarge: "This board has more than 19 tiles. Only the standard island can be scanned.",
  noTokens: "Too few number tokens can be seen. Lay them face up on the tiles and take the photo again.",
  blurred: "The numbers are too blurred to read. Move closer, hold still and take the photo again.",
};

/** Below the first level, of 255, darkness takes the blame for any fault. Below the second, no colour is left. */
const DIM_LEVEL = 25;
const DARK_LEVEL = 8;
const MIN_TILES = 13;
const MAX_TILES_BEYOND = 2;
const MIN_TOKENS = 11;
const MIN_LEGIBLE = 8;

function gapToLattice(mark: Mark): number {
  return distance(mark, TILES[nearestIndex(TILES, mark)]);
}

function countTiles({ centres, tokens }: Survey): { on: number; beyond: number } {
  const clear = centres.filter(({ strength }) => strength > 0.3);
  const hasToken = (centre: Mark): boolean =>
    tokens.some((token) => token.strength > 0.4 && distance(token, centre) < 0.5);
  return {
    on: clear.filter((centre) => gapToLattice(centre) < 0.2).length,
    // Loose sea tiles ring some islands, but they carry no tokens.
    beyond: clear.filter((centre) => gapToLattice(centre) > 1.3 && hasToken(centre)).length,
  };
}

function faultOf(island: Survey, readings: readonly TokenReading[]): keyof typeof REFUSALS | null {
  const { on, beyond } = countTiles(island);
  if (on < MIN_TILES) return "noIsland";
  // Handles that are off by a whole row leave tiles outside too, but no more than the box holds.
  if (beyond > MAX_TILES_BEYOND) return on + beyond > TILES.length + 1 ? "tooLarge" : "noIsland";
  if (countLegible(readings) >= MIN_LEGIBLE && countSeen(readings) >= MIN_TOKENS) return null;
  const discs = island.tokens.filter((token) => token.strength > 0.3 && gapToLattice(token) < 0.8);
  return discs.length < MIN_TOKENS ? "noTokens" : "blurred";
}

/** Why the photo cannot be read, worded for the player, or null when it can. */
export function refusalOf(island: Survey, readings: readonly TokenReading[]): string | null {
  const fault = faultOf(island, readings);
  const level = mean(island.light);
  // A level of 0 means that the handles hold none of the photo.
  if (level > 0 && level < (fault ? DIM_LEVEL : DARK_LEVEL)) return REFUSALS.dark;
  return fault && REFUSALS[fault];
}
