import { BOX_HARBORS, countOf, HARBOR_TYPES, RESOURCES, type HarborSuggestion } from "@island/shared";
import { doubtCrowds, judgeDeals, likelyDeals, roundConfidence, weighDeal, type Deal } from "./deal";
import { printedOrders } from "./frames";
import { NO_SIGN, type HarborReading } from "./harbors";
import { mean, shares } from "./statistics";

const STOCK = HARBOR_TYPES.map((type) => countOf(BOX_HARBORS, type));
/** The puzzlement at which the net is half trusted. Few real signs off a frame have taught it, and they vary more. */
const HALF_TRUST = { framed: 0.27, frameless: 0.1 };
/** Signs that lie further out are on sea tiles or a screen. */
const FRAME_REACH = 0.85;
/** The odds of an order that the frame's pieces print, against any one order of loose harbors. */
const PRINTED_ODDS = 300;
/** A sign that looks less like the print than this is a loose token on top of it. */
const RULED_OUT = 0.005;

function isFramed(harbors: readonly HarborReading[]): boolean {
  return harbors.filter(({ reach }) => reach > FRAME_REACH).length < harbors.length / 3;
}

/**
 * Each sign's chances by type. Where many of a board's signs puzzle the net, the edition is strange to it or the
 * photo is poor, and it errs even where it is sure. So all of that board's readings are softened.
 */
function looksOf(harbors: readonly HarborReading[]): number[][] {
  const doubts = harbors.filter(({ sign }) => sign[NO_SIGN] < 0.5).map(({ sign }) => 1 - Math.max(...sign));
  // "3:1" is plain in any edition, so the four clearest signs say nothing about this one.
  const puzzlement = mean(doubts.sort((a, b) => b - a).slice(0, RESOURCES.length)) || 0;
  const trust = 1 / (1 + (puzzlement / HALF_TRUST[isFramed(harbors) ? "framed" : "frameless"]) ** 2);
  return harbors.map(({ sign }) =>
    shares(HARBOR_TYPES.map((_, kind) => (sign[kind] + sign[NO_SIGN] / HARBOR_TYPES.length) ** trust)),
  );
}

/** The orders that a frame could be showing. */
function printedDeals(harbors: readonly HarborReading[], looks: readonly number[][]): Deal[] {
  if (!isFramed(harbors)) return [];
  return printedOrders(harbors.map(({ coast }) => coast))
    .map((types) => types.map((type) => HARBOR_TYPES.indexOf(type)))
    .filter((kinds) => kinds.every((kind, rank) => looks[rank][kind] > RULED_OUT))
    .map((kinds) => ({ kinds, weight: PRINTED_ODDS * weighDeal(looks, kinds) }));
}

/** The harbors as they lie. The box's set and the frame's print settle doubtful signs, and never overrule a clear one. */
export function settleHarbors(harbors: readonly HarborReading[]): HarborSuggestion[] {
  const looks = looksOf(harbors);
  const printed = printedDeals(harbors, looks);
  const verdicts = judgeDeals([...printed, ...likelyDeals(looks, STOCK)], looks, STOCK);
  const asPrinted = printed.some(({ kinds }) => verdicts.every(({ kind }, rank) => kind === kinds[rank]));
  return (asPrinted ? verdicts : doubtCrowds(verdicts, looks, STOCK)).map(({ kind, confidence }, rank) => {
    const { coast, chance, sign } = harbors[rank];
    return {
      coast,
      // With no sign to see, a type that is more likely wrong than right would only mislead.
      type: sign[NO_SIGN] > 0.5 && confidence < 0.5 ? null : HARBOR_TYPES[kind],
      confidence: roundConfidence(chance * confidence),
    };
  });
}
