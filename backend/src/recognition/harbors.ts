import { COAST, distance, HARBOR_TYPES } from "@island/shared";
import type { Island } from "./align";
import { examineCoast, placeHarbors, type HarborPlace } from "./coast";
import type { Net } from "./nets";
import { isShown, signPatch } from "./patches";
import { readPieces } from "./reading";
import { locateSigns } from "./signs";

/** The sign net's last class, after the six types. */
export const NO_SIGN = HARBOR_TYPES.length;

export interface HarborReading extends HarborPlace {
  /** For each of HARBOR_TYPES, then for no sign. */
  sign: number[];
  /** How far off the coast the sign lies. */
  reach: number;
}

const OUT_OF_VIEW = [...HARBOR_TYPES.map(() => 0), 1];
const CLEAR_AT_A_GLANCE = 0.9;

/** Nine harbors, or none where the photo shows too few to tell. */
export async function readHarbors(net: Net, island: Island): Promise<HarborReading[]> {
  const places = placeHarbors(examineCoast(island));
  const signs = locateSigns(island.signs, places);
  const shown = signs.filter((at) => isShown(island.view, at));
  const readings = await readPieces(net, shown, CLEAR_AT_A_GLANCE, (at, turn) => signPatch(island, at, turn));
  return places.map((place, rank) => ({
    ...place,
    sign: readings.find(({ at }) => at === signs[rank])?.chances ?? OUT_OF_VIEW,
    reach: distance(signs[rank], COAST[place.coast]),
  }));
}
