import type { HarborSuggestion, Point, TileSuggestion } from "@island/shared";
import { alignIsland } from "./align";
import { readHarbors, type HarborReading } from "./harbors";
import type { Nets } from "./nets";
import { handlesOf, viewThrough } from "./patches";
import type { Photo } from "./photo";
import type { Reading } from "./reading";
import { refusalOf, REFUSALS, tokensBeyond } from "./refusal";
import { settleHarbors } from "./settleHarbors";
import { settleTiles } from "./settleTiles";
import { examineTerrain, terrainChances, type TerrainVotes } from "./terrain";
import { readPlaces, readTokens } from "./tokens";

/** All that is measured in a photo, before the box's set is considered. */
export interface Observation {
  tokens: Reading[];
  terrain: TerrainVotes[];
  harbors: HarborReading[];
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
  const tokens = await readTokens(nets.token, island.view, island.tokens);
  const beyond = await readPlaces(nets.token, island.view, tokensBeyond(island));
  const reason = refusalOf(island, tokens, beyond);
  if (reason) return { reason };
  const terrain = await examineTerrain(
    nets,
    island,
    tokens.map(({ at }) => at),
  );
  return {
    tokens,
    terrain,
    harbors: await readHarbors(nets.sign, island),
    fittedCorners: handlesOf(island.view),
  };
}

export function suggestBoard({ tokens, terrain, harbors, fittedCorners }: Observation): Suggestions {
  const tiles = tokens.map(({ chances }, tile) => ({
    token: chances,
    terrain: terrainChances(terrain[tile]),
  }));
  return { suggestions: settleTiles(tiles), harborSuggestions: settleHarbors(harbors), fittedCorners };
}
