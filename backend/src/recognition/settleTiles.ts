import {
  BOX_TERRAINS,
  BOX_TOKENS,
  countOf,
  TERRAINS,
  TOKEN_NUMBERS,
  type TileSuggestion,
} from "@island/shared";
import { doubtCrowds, judgeDeals, likelyDeals, roundConfidence, type Verdict } from "./deal";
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
/** What hides a token, be it the robber, glare or the photo's edge, may make its tile look like any other. */
const DISGUISED_TILE = 0.02;
/** A board without a desert needs a spare token as well as a spare tile. */
const NO_DESERT_ODDS = 1 / 8;

function terrainLooks({ terrain, token }: TileChances): number[] {
  const [bare, numbered] = [token[NO_TOKEN], 1 - token[NO_TOKEN]];
  const [asDesert, asProducing] = [bare + PHANTOM_TOKEN * numbered, numbered + HIDDEN_TOKEN * bare];
  return shares(
    terrain.map(
      (chance, kind) => (chance + DISGUISED_TILE * bare) * (kind === DESERT ? asDesert : asProducing),
    ),
  );
}

function numberLooks({ token }: TileChances): number[] {
  return TOKEN_NUMBERS.map((_, kind) => token[kind] + token[NO_TOKEN] / TOKEN_NUMBERS.length);
}

function settleTerrains(tiles: readonly TileChances[]): Verdict[] {
  const looks = tiles.map(terrainLooks);
  const deals = likelyDeals(looks, TERRAIN_STOCK).map(({ kinds, weight }) => ({
    kinds,
    weight: kinds.includes(DESERT) ? weight : NO_DESERT_ODDS * weight,
  }));
  return doubtCrowds(judgeDeals(deals, looks, TERRAIN_STOCK), looks, TERRAIN_STOCK);
}

function settleNumbers(tiles: readonly TileChances[]): Verdict[] {
  const looks = tiles.map(numberLooks);
  return judgeDeals(likelyDeals(looks, TOKEN_STOCK), looks, TOKEN_STOCK);
}

/** The tiles as they lie. The box's set settles doubtful pieces, and never overrules a clear one. */
export function settleTiles(tiles: readonly TileChances[]): TileSuggestion[] {
  const terrains = settleTerrains(tiles);
  const producing = [...tiles.keys()].filter((index) => terrains[index].kind !== DESERT);
  const numbers = settleNumbers(producing.map((index) => tiles[index]));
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
