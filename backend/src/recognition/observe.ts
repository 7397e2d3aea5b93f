import type { HarborSuggestion, Point, TileSuggestion } from "@island/shared";
import { alignIsland } from "./align";
import { examineCoast, suggestHarbors, type CoastEvidence } from "./harbors";
import type { Nets } from "./nets";
import { handlesOf, viewThrough } from "./patches";
import type { Photo } from "./photo";
import { refusalOf, REFUSALS, tokensBeyond } from "./refusal";
import { settleBoard } from "./settle";
import { examineTerrain, terrainChances, type TerrainEvidence, type TerrainWeights } from "./terrain";
import { readPlaces, readTokens, type TokenReading } from "./tokens";

/** All that is measured in a photo. Nothing fitted on real photos has touched it yet. */
export interface Observation {
  tokens: TokenReading[];
  terrain: TerrainEvidence[];
  coast: CoastEvidence[];
  fittedCorners: Point[];
}

export interface Suggestions {
  suggestions: TileSuggestion[];
  harborSuggestions: HarborSuggestion[];
  /** The handles as the tiles themselves place them. */
  fittedCorners: Point[];
}

export async function observeBoard(
  nets: Nets,
  photo: Photo,
  corners: readonly Point[],
): Promise<Observation | { reason: string }> {
  const view = viewThrough(photo, corners);
  if (!view) return { reason: REFUSALS.noIsland };
  const island = await alignIsland(nets.survey, view);
  const tokens = await readTokens(nets.reader, island.view, island.tokens);
  const beyond = await readPlaces(nets.reader, island.view, tokensBeyond(island));
  const reason = refusalOf(island, tokens, beyond);
  if (reason) return { reason };
  const terrain = await examineTerrain(
    nets.terrain,
    island,
    tokens.map(({ at }) => at),
  );
  return { tokens, terrain, coast: examineCoast(island), fittedCorners: handlesOf(island.view) };
}

export function suggestBoard(
  { tokens, terrain, coast, fittedCorners }: Observation,
  weights: TerrainWeights,
): Suggestions {
  const tiles = tokens.map(({ chances }, tile) => ({
    token: chances,
    terrain: terrainChances(weights, terrain[tile]),
  }));
  return { suggestions: settleBoard(tiles), harborSuggestions: suggestHarbors(coast), fittedCorners };
}
