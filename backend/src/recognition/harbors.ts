import { BOX_HARBORS, countOf, HARBOR_TYPES, type HarborSuggestion } from "@island/shared";
import type { Island } from "./align";
import { examineCoast, placeHarbors, type HarborPlace } from "./coast";
import { judgeDeals, likelyDeals, roundConfidence, weighDeal } from "./deal";
import { printedOrders } from "./frames";
import type { Net } from "./nets";
import { isShown, signPatch } from "./patches";
import { readPieces } from "./reading";
import { locateSigns } from "./signs";
import { mean, shares } from "./statistics";

/** The sign net's last class, after the six types. */
export const NO_SIGN = HARBOR_TYPES.length;

export interface HarborReading extends HarborPlace {
  /** For each of HARBOR_TYPES, then for no sign. */
  sign: number[];
}

const STOCK = HARBOR_TYPES.map((type) => countOf(BOX_HARBORS, type));
const OUT_OF_VIEW = [...HARBOR_TYPES.map(() => 0), 1];
/** The odds of an order that the frame's pieces print, against any one order of loose harbors. */
const PRINTED_ODDS = 300;
/** A sign that looks less like the print than this is a loose token on top of it. */
const RULED_OUT = 0.005;
const HALF_TRUST_PUZZLEMENT = 0.2;

/** Nine harbors, or none where the photo shows too few to tell. */
export async function readHarbors(net: Net, island: Island): Promise<HarborReading[]> {
  const places = placeHarbors(examineCoast(island));
  const signs = locateSigns(island.signs, places);
  const shown = signs.filter((at) => isShown(island.view, at));
  const readings = await readPieces(net, shown, (at, turn) => signPatch(island, at, turn));
  return places.map((place, rank) => ({
    ...place,
    sign: readings.find(({ at }) => at === signs[rank])?.chances ?? OUT_OF_VIEW,
  }));
}

/**
 * Each sign's chances by type. Where many of a board's signs puzzle the net, the edition is strange to it or the
 * photo is poor, and it errs even where it is sure. So all of that board's readings are softened.
 */
function looksOf(harbors: readonly HarborReading[]): number[][] {
  const seen = harbors.filter(({ sign }) => sign[NO_SIGN] < 0.5);
  const puzzlement = mean(seen.map(({ sign }) => 1 - Math.max(...sign))) || 0;
  const trust = 1 / (1 + (puzzlement / HALF_TRUST_PUZZLEMENT) ** 2);
  return harbors.map(({ sign }) =>
    shares(HARBOR_TYPES.map((_, kind) => (sign[kind] + sign[NO_SIGN] / HARBOR_TYPES.length) ** trust)),
  );
}

/** The harbors as they lie. The box's set and the frame's print settle doubtful signs, and never overrule a clear one. */
export function settleHarbors(harbors: readonly HarborReading[]): HarborSuggestion[] {
  const looks = looksOf(harbors);
  const printed = printedOrders(harbors.map(({ coast }) => coast))
    .map((types) => types.map((type) => HARBOR_TYPES.indexOf(type)))
    .filter((kinds) => kinds.every((kind, rank) => looks[rank][kind] > RULED_OUT))
    .map((kinds) => ({ kinds, weight: PRINTED_ODDS * weighDeal(looks, kinds) }));
  return judgeDeals([...printed, ...likelyDeals(looks, STOCK)], looks, STOCK).map(
    ({ kind, confidence }, rank) => ({
      coast: harbors[rank].coast,
      // With no sign to see, a type that is more likely wrong than right would only mislead.
      type: harbors[rank].sign[NO_SIGN] > 0.5 && confidence < 0.5 ? null : HARBOR_TYPES[kind],
      confidence: roundConfidence(confidence * harbors[rank].chance),
    }),
  );
}
