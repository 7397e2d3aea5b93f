import { COAST, VERTICES } from "../board/geometry";
import { coastOf } from "../board/harbors";
import { pipsOf, RESOURCE_OF, RESOURCES, type HarborType, type Resource } from "../board/pieces";
import type { Layout } from "../board/schema";
import type { Spot } from "./schema";

/** What each part of a score is worth. A pip is worth 1. */
export const POINTS = {
  resource: 1.5,
  matchingHarbor: 2,
  genericHarbor: 1,
  desert: -3,
  newResource: 2,
} as const;

/** A producing tile beside a spot. */
interface Yield {
  number: number;
  pips: number;
  resource: Resource;
}

/** A spot with all that its score and its name are made of. */
export interface Site extends Spot {
  /** The likeliest number first. */
  yields: Yield[];
  besideDesert: boolean;
  harborPoints: number;
  /** One bit for each of `resources`. */
  resourceBits: number;
}

function harborPointsOf(harbor: HarborType | null, resources: readonly Resource[]): number {
  if (harbor === "generic3") return POINTS.genericHarbor;
  return harbor !== null && resources.includes(harbor) ? POINTS.matchingHarbor : 0;
}

function surveyVertex({ tiles }: Layout, vertexId: number, harbor: HarborType | null): Site {
  const yields: Yield[] = [];
  let besideDesert = false;
  for (const index of VERTICES[vertexId].tiles) {
    const { terrain, number } = tiles[index];
    const resource = RESOURCE_OF[terrain];
    if (resource === null || number === null) {
      besideDesert = true;
      continue;
    }
    const pips = pipsOf(number);
    let place = yields.length;
    for (; place > 0 && yields[place - 1].pips < pips; place--) yields[place] = yields[place - 1];
    yields[place] = { number, pips, resource };
  }

  const resources: Resource[] = [];
  let resourceBits = 0;
  let pips = 0;
  for (const tile of yields) {
    if (!resources.includes(tile.resource)) resources.push(tile.resource);
    resourceBits |= 1 << RESOURCES.indexOf(tile.resource);
    pips += tile.pips;
  }
  const harborPoints = harborPointsOf(harbor, resources);
  const score = pips + POINTS.resource * resources.length + harborPoints + (besideDesert ? POINTS.desert : 0);
  return { vertexId, score, pips, resources, harbor, yields, besideDesert, harborPoints, resourceBits };
}

/** All 54 spots of a valid layout, by vertex id. */
export function surveySites(layout: Layout): Site[] {
  const harborAt = Array<HarborType | null>(VERTICES.length).fill(null);
  for (const harbor of layout.harbors) {
    for (const vertexId of COAST[coastOf(harbor)].vertices) harborAt[vertexId] = harbor.type;
  }
  return harborAt.map((harbor, vertexId) => surveyVertex(layout, vertexId, harbor));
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

/** The points for the resources that `site` adds to those in `heldBits`. */
export function varietyBonus(heldBits: number, site: Site): number {
  let bonus = 0;
  for (let added = site.resourceBits & ~heldBits; added !== 0; added &= added - 1)
    bonus += POINTS.newResource;
  return bonus;
}

/** Pips of each resource that the spots give together. */
export function productionOf(sites: readonly Site[]): Record<Resource, number> {
  const production = { wood: 0, sheep: 0, wheat: 0, brick: 0, ore: 0 };
  for (const site of sites) for (const { resource, pips } of site.yields) production[resource] += pips;
  return production;
}
