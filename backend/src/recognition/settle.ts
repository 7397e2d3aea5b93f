import {
  BOX_TERRAINS,
  BOX_TOKENS,
  countOf,
  TERRAINS,
  TOKEN_NUMBERS,
  type TileSuggestion,
} from "@island/shared";
import { Deal } from "./deal";
import { indexOfMax } from "./statistics";
import { NO_TOKEN } from "./tokens";

/** What one tile looks like, before the box's set is considered. */
export interface TileChances {
  /** By TERRAINS. */
  terrain: number[];
  /** By TOKEN_NUMBERS, then no token. */
  token: number[];
}

const DESERT = TERRAINS.indexOf("desert");
const TERRAIN_DEAL = new Deal(TERRAINS.map((terrain) => countOf(BOX_TERRAINS, terrain)));
const TOKEN_DEAL = new Deal([...TOKEN_NUMBERS.map((number) => countOf(BOX_TOKENS, number)), 1]);

/** No reading rules anything out beyond this. */
const LEAST_CHANCE = 5e-4;
/** How readily a producing tile shows no token, against the desert. */
const HIDDEN_TOKEN = 0.02;
/** A choice with less support in the tile's own looks was inferred, and its confidence is capped for Review. */
const MIN_SUPPORT = 0.45;
const INFERRED_CONFIDENCE = 0.6;
/** A choice with less support than this overrules a clear reading. */
const OVERRULED = 0.05;

function tokenWeights({ token }: TileChances): number[] {
  return token.map(
    (chance, label) => chance + LEAST_CHANCE + (label === NO_TOKEN ? 0 : HIDDEN_TOKEN * token[NO_TOKEN]),
  );
}

function scaleKind(weights: readonly number[][], kind: number, factors: readonly number[]): number[][] {
  return weights.map((row, tile) => row.with(kind, row[kind] * factors[tile]));
}

/** The likeliest board that the box can make, with each tile's chance of being right. */
export function settleBoard(tiles: readonly TileChances[]): TileSuggestion[] {
  const terrains = tiles.map(({ terrain }) => terrain.map((chance) => chance + LEAST_CHANCE));
  const tokens = tiles.map(tokenWeights);

  // The two deals meet only in where the desert lies, so each passes the other its view of that.
  const desertByTokens = TOKEN_DEAL.chances(tokens).map((row) => row[NO_TOKEN]);
  const terrainOdds = TERRAIN_DEAL.chances(scaleKind(terrains, DESERT, desertByTokens));
  const desertByTerrain = terrainOdds.map((row, tile) => row[DESERT] / desertByTokens[tile]);
  const tokenOdds = TOKEN_DEAL.chances(scaleKind(tokens, NO_TOKEN, desertByTerrain));

  const desert = indexOfMax(terrainOdds.map((row) => row[DESERT]));
  const onlyThere = tiles.map((_, tile) => Number(tile === desert));
  const kinds = TERRAIN_DEAL.best(scaleKind(terrains, DESERT, onlyThere));
  const labels = TOKEN_DEAL.best(scaleKind(tokens, NO_TOKEN, onlyThere));

  const terrainLooks = tiles.map(({ terrain }, tile) => terrain[kinds[tile]]);
  const tokenLooks = tiles.map(({ token }, tile) => token[labels[tile]]);
  // A clear reading that the set overrules hints at pieces from another box. Then the set vouches for nothing.
  const mixedTerrain = terrainLooks.some((chance) => chance < OVERRULED);
  const mixedTokens = tiles.some(({ token }, tile) => token[NO_TOKEN] < 0.5 && tokenLooks[tile] < OVERRULED);

  return tiles.map((_, index) => {
    const terrain = Math.min(terrainOdds[index][kinds[index]], mixedTerrain ? terrainLooks[index] : 1);
    const token = Math.min(tokenOdds[index][labels[index]], mixedTokens ? tokenLooks[index] : 1);
    const inferred = Math.min(terrainLooks[index], tokenLooks[index]) < MIN_SUPPORT;
    const confidence = Math.min(
      index === desert ? Math.min(terrain, token) : terrain * token,
      inferred ? INFERRED_CONFIDENCE : 1,
    );
    return {
      index,
      terrain: TERRAINS[kinds[index]],
      number: index === desert ? null : TOKEN_NUMBERS[labels[index]],
      confidence: Math.floor(confidence * 1000) / 1000,
    };
  });
}
