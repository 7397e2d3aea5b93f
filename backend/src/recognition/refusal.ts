import { distance, nearestIndex, TILES } from "@island/shared";

import type { Mark, Survey } from "./marks";
import type { Reading } from "./reading";
import { mean, median } from "./statistics";
import { countLegible, countSeen } from "./tokens";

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
const CLEAR_MARK = 0.3;
const MIN_TILES = 15;
/** A sea tile may be marked as a tile too, but more faintly than this share of the usual strength. */
const LAND_SHARE = 0.8;
/** The sign of a harbor can pass for a number. The smallest larger island has ten more tokens. */
const MAX_NUMBERS_BEYOND = 4;
const MIN_TOKENS = 11;
const MIN_LEGIBLE = 8;

function gapToLattice(mark: Mark): number {
  return distance(mark, TILES[nearestIndex(TILES, mark)]);
}

/** The tokens that seem to lie on tiles outside the 19, when there are enough of them to be worth reading. */
export function tokensBeyond({ centres, tokens }: Survey): Mark[] {
  const land = LAND_SHARE * median(centres.slice(0, TILES.length).map(({ strength }) => strength));
  const outer = centres.filter((centre) => centre.strength > land && gapToLattice(centre) > 1.3);
  const found = tokens.filter(
    (token) => token.strength > CLEAR_MARK && outer.some((centre) => distance(token, centre) < 0.6),
  );
  return found.length > MAX_NUMBERS_BEYOND ? found.slice(0, TILES.length) : [];
}

function faultOf(
  island: Survey,
  readings: readonly Reading[],
  beyond: readonly Reading[],
): keyof typeof REFUSALS | null {
  const tiles = island.centres.filter((centre) => centre.strength > CLEAR_MARK && gapToLattice(centre) < 0.2);
  if (tiles.length < MIN_TILES) return "noIsland";
  if (countLegible(beyond) > MAX_NUMBERS_BEYOND) return "tooLarge";
  if (countLegible(readings) >= MIN_LEGIBLE && countSeen(readings) >= MIN_TOKENS) return null;
  const discs = island.tokens.filter((token) => token.strength > CLEAR_MARK && gapToLattice(token) < 0.8);
  return discs.length < MIN_TOKENS ? "noTokens" : "blurred";
}

/** Why the photo cannot be read, worded for the player, or null when it can. */
export function refusalOf(
  island: Survey,
  readings: readonly Reading[],
  beyond: readonly Reading[],
): string | null {
  const fault = faultOf(island, readings, beyond);
  const level = mean(island.light);
  // A level of 0 means that the handles hold none of the photo.
  if (level > 0 && level < (fault ? DIM_LEVEL : DARK_LEVEL)) return REFUSALS.dark;
  return fault && REFUSALS[fault];
}
