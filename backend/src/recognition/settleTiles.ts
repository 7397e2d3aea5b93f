import {
  BOX_TERRAINS,
  BOX_TOKENS,
  countOf,
  TERRAINS,
  TOKEN_NUMBERS,
  type TileSuggestion,
} from "@island/shared";
import { judgeDeals, likelyDeals, roundConfidence, type Verdict } from "./deal";
import { shares } from "./statistics";
import { NO_TOKEN } from "./tokens";

/** What one tile looks like, before the box's set is considered. */
export interface TileChances {
  /** By TERRAINS. */
  terrain: number[];
  /** By TOKEN_NUMBERS, then no token. */
  token: number[];
}

const DESERT = TERRAINS.indexOf("desert");
const TERRAIN_STOCK = TERRAINS.map((terrain) => countOf(BOX_TERRAINS, terrain));
const TOKEN_STOCK = TOKEN_NUMBERS.map((number) => countOf(BOX_TOKENS, number));

/** How often a producing tile shows no token, and how often the desert seems to show one. */
const HIDDEN_TOKEN = 0.03;
const PHANTOM_TOKEN = 0.005;

function terrainLooks({ terrain, token }: TileChances): number[] {
  const [bare, numbered] = [token[NO_TOKEN], 1 - token[NO_TOKEN]];
  return shares(
    terrain.map(
      (chance, kind) =>
        chance * (kind === DESERT ? bare + PHANTOM_TOKEN * numbered : numbered + HIDDEN_TOKEN * bare),
    ),
  );
}

function numberLooks({ token }: TileChances): number[] {
  return TOKEN_NUMBERS.map((_, kind) => token[kind] + token[NO_TOKEN] / TOKEN_NUMBERS.length);
}

function settle(looks: readonly number[][], stock: readonly number[]): Verdict[] {
  return judgeDeals(likelyDeals(looks, stock), looks, stock);
}

/** The tiles as they lie. The box's set settles doubtful pieces, and never overrules a clear one. */
export function settleTiles(tiles: readonly TileChances[]): TileSuggestion[] {
  const terrains = settle(tiles.map(terrainLooks), TERRAIN_STOCK);
  const producing = [...tiles.keys()].filter((index) => terrains[index].kind !== DESERT);
  const numbers = settle(
    producing.map((index) => numberLooks(tiles[index])),
    TOKEN_STOCK,
  );
  return terrains.map(({ kind, confidence }, index) => {
    const number = kind === DESERT ? null : numbers[producing.indexOf(index)];
    return {
      index,
      terrain: TERRAINS[kind],
      number: number && TOKEN_NUMBERS[number.kind],
      confidence: roundConfidence(confidence * (number?.confidence ?? 1)),
    };
  });
}
