import { COAST, VERTICES } from "../board/geometry";
import { coastOf } from "../board/harbors";
import { isRed, RESOURCES, type HarborType, type Resource } from "../board/pieces";
import { productionOf, yieldOf, type Production, type Yield } from "../board/production";
import type { Layout } from "../board/schema";
import type { ScoreParts, Spot } from "./schema";

/** What each part of a score is worth. A pip is worth 1. */
export const POINTS = {
  resource: 1.5,
  matchingHarbor: 2,
  genericHarbor: 1,
  desert: -3,
  newResource: 2,
} as const;

/** A spot with all that its score and its name are made of. */
export interface Site extends Spot {
  /** The likeliest number first. */
  yields: Yield[];
  production: Production;
  /** How many of its numbers are a 6 or an 8. */
  reds: number;
  scoreParts: ScoreParts;
  /** One bit for each of `resources`. */
  resourceBits: number;
}

function harborPointsOf(harbor: HarborType | null, resources: readonly Resource[]): number {
  if (harbor === "generic3") return POINTS.genericHarbor;
  return harbor !== null && resources.includes(harbor) ? POINTS.matchingHarbor : 0;
}

export function totalScore(parts: ScoreParts): number {
  return parts.reduce((sum, points) => sum + points);
}

export function totalPips(sites: readonly Site[]): number {
  return sites.reduce((sum, site) => sum + site.pips, 0);
}

function surveyVertex(tiles: readonly (Yield | null)[], vertexId: number, harbor: HarborType | null): Site {
  const yields: Yield[] = [];
  let besideDesert = false;
  for (const index of VERTICES[vertexId].tiles) {
    const tile = tiles[index];
    if (tile === null) {
      besideDesert = true;
      continue;
    }
    let place = yields.length;
    for (; place > 0 && yields[place - 1].pips < tile.pips; place--) yields[place] = yields[place - 1];
    yields[place] = tile;
  }

  const resources: Resource[] = [];
  let resourceBits = 0;
  let pips = 0;
  let reds = 0;
  for (const tile of yields) {
    if (!resources.includes(tile.resource)) resources.push(tile.resource);
    resourceBits |= 1 << RESOURCES.indexOf(tile.resource);
    pips += tile.pips;
    if (isRed(tile.number)) reds++;
  }
  const scoreParts: ScoreParts = [
    pips,
    POINTS.resource * resources.length,
    harborPointsOf(harbor, resources),
    besideDesert ? POINTS.desert : 0,
  ];
  const score = totalScore(scoreParts);
  const production = productionOf([{ yields }]);
  return {
    vertexId,
    score,
    pips,
    resources,
    harbor,
    yields,
    production,
    reds,
    scoreParts,
    resourceBits,
  };
}

/** All 54 spots of a valid layout, by vertex id. */
export function surveySites(layout: Layout): Site[] {
  const harborAt = Array<HarborType | null>(VERTICES.length).fill(null);
  for (const harbor of layout.harbors) {
    for (const vertexId of COAST[coastOf(harbor)].vertices) harborAt[vertexId] = harbor.type;
  }
  const tiles = layout.tiles.map(yieldOf);
  return harborAt.map((harbor, vertexId) => surveyVertex(tiles, vertexId, harbor));
}

export function rankSites(sites: readonly Site[]): Site[] {
  return [...sites].sort(
    (a, b) =>
      b.score - a.score ||
      b.pips - a.pips ||
      b.resources.length - a.resources.length ||
      a.vertexId - b.vertexId,
  );
}

/** The most that one spot can earn for new resources: it touches three tiles. */
export const MAX_VARIETY_BONUS = 3 * POINTS.newResource;

/** How many resources `site` adds to those in `heldBits`. */
export function newResourceCount(heldBits: number, site: Site): number {
  let count = 0;
  for (let added = site.resourceBits & ~heldBits; added !== 0; added &= added - 1) count++;
  return count;
}
