import { COAST, offshore, type Point } from "@island/shared";
import type { Mark } from "./marks";
import { closeness, indexOfMax, median } from "./statistics";

/** How far off its coastal edge a sign lies, and how far it strays along it. */
const REACH = { least: 0.2, usual: 0.5, most: 1.55 };
const DRIFT = 0.25;
/** How much the reach differs among the signs of one board. */
const REACH_SPREAD = 0.3;
const LEAST_APPEAL = 0.03;

/** The marks that may be the sign of a harbor at this coast position. */
export function signsOff(
  marks: readonly Mark[],
  coast: number,
): { mark: Mark; reach: number; appeal: number }[] {
  const { x, y, outward } = COAST[coast];
  return marks.flatMap((mark) => {
    const reach = (mark.x - x) * outward.x + (mark.y - y) * outward.y;
    const drift = (mark.x - x) * outward.y - (mark.y - y) * outward.x;
    const near = reach > REACH.least && reach < REACH.most && Math.abs(drift) < 2 * DRIFT;
    return near ? [{ mark, reach, appeal: mark.strength * closeness(drift, DRIFT) }] : [];
  });
}

/** Where each harbor's sign lies: on the best mark about as far out as the others, or failing one, just that far. */
export function locateSigns(marks: readonly Mark[], harbors: readonly { coast: number }[]): Point[] {
  const candidates = harbors.map(({ coast }) => signsOff(marks, coast));
  const reaches = candidates.flatMap(
    (signs) => signs[indexOfMax(signs.map(({ appeal }) => appeal))]?.reach ?? [],
  );
  const usual = median(reaches) || REACH.usual;
  return candidates.map((signs, rank) => {
    const appeals = signs.map(({ reach, appeal }) => appeal * closeness(reach - usual, REACH_SPREAD));
    return Math.max(...appeals) > LEAST_APPEAL
      ? signs[indexOfMax(appeals)].mark
      : offshore(harbors[rank].coast, usual);
  });
}
