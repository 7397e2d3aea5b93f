import {
  BOX_HARBORS,
  COAST,
  distance,
  FRAME_PIECES,
  harborName,
  harborsLeft,
  nearestIndex,
  offshore,
  SIDE_LENGTH,
  type HarborPlace,
  type HarborType,
  type Point,
} from "@island/shared";
import type { SpokenPart } from "../board/spoken";
import { capitalised } from "./stock";
import { PRINTED_HARBOR_REACH } from "./straighten";

/** A harbor's badge lies inland, so that it hides nothing of the harbor in the photo. */
export const BADGE_REACH = -0.46;

/** Beyond this from every coast position, a tap chooses none. */
const TAP_RANGE = 1.3;
const HARBOR_TAP_RANGE = 0.5;

const FRAME_OFFSETS = FRAME_PIECES.flat().map(({ offset }) => offset);

interface Target extends Point {
  coast: number;
}

function targets(coasts: readonly number[], reach: number): Target[] {
  return coasts.map((coast) => ({ ...offshore(coast, reach), coast }));
}

const ALL_COASTS = COAST.map((_, coast) => coast);
const FRAME_COASTS = ALL_COASTS.filter((coast) => FRAME_OFFSETS.includes(coast % SIDE_LENGTH));

// Two coast positions face each bay, so a tap on its water goes to the one at which frames have harbors.
const COAST_TARGETS = [...targets(ALL_COASTS, 0), ...targets(FRAME_COASTS, PRINTED_HARBOR_REACH)];

function coastWithin(range: number, among: readonly Target[], point: Point): number | null {
  const nearest = among.at(nearestIndex(among, point));
  return nearest && distance(nearest, point) <= range ? nearest.coast : null;
}

/** The coast position that a tap means. A harbor's badge and its picture count as the harbor. */
export function coastAt(point: Point, harbors: readonly HarborPlace[]): number | null {
  const coasts = harbors.map(({ coast }) => coast);
  const harborTargets = [...targets(coasts, BADGE_REACH), ...targets(coasts, PRINTED_HARBOR_REACH)];
  return coastWithin(HARBOR_TAP_RANGE, harborTargets, point) ?? coastWithin(TAP_RANGE, COAST_TARGETS, point);
}

export function isFilledIn({ type, chosen }: HarborPlace): boolean {
  return type !== null && !chosen;
}

export function shortHarborName(type: HarborType): string {
  return type === "generic3" ? harborName(type) : capitalised(type);
}

export function harborCount(harbors: readonly HarborPlace[]): string {
  return `${harbors.filter((harbor) => harbor.type).length} of ${BOX_HARBORS.length}`;
}

/** The harbors whose crops are shown side by side: those filled in, which no one has checked, or else all. */
export function harborsToCheck(harbors: readonly HarborPlace[]): readonly HarborPlace[] {
  return harbors.some(isFilledIn) ? harbors.filter(isFilledIn) : harbors;
}

/** What the panel asks of the player, with a coast position selected or none. */
export function portsPrompt(harbors: readonly HarborPlace[], selected: number | null): string {
  if (selected !== null) {
    const harbor = harbors.find(({ coast }) => coast === selected);
    if (!harbor) return "Add a harbor here?";
    if (!harbor.type) return "Which harbor is this?";
    if (harborsLeft(harbors, harbor.type) < 0) return `Too many of ${harborName(harbor.type)}`;
    return `${harbor.chosen ? "You chose" : "Filled in as"} ${harborName(harbor.type)}`;
  }
  if (harbors.length < BOX_HARBORS.length)
    return `Tap ${harbors.length > 0 ? "another" : "a"} harbor in the photo`;
  if (harbors.length > BOX_HARBORS.length) return "Too many: remove one";
  if (harbors.some(({ type }) => !type)) return "Tap a harbor marked ?";
  if (harbors.some(({ type }) => type && harborsLeft(harbors, type) < 0)) return "Change one marked in red";
  const filled = harbors.filter(isFilledIn).length;
  return filled > 0 ? `Check the ${filled} filled in` : "All harbors are set";
}

export function describeHarbor(harbor: HarborPlace | undefined): string {
  if (!harbor) return "no harbor";
  if (!harbor.type) return "type not set";
  return `${harborName(harbor.type)}, ${harbor.chosen ? "chosen" : "filled in"}`;
}

export function spokenCoast(harbors: readonly HarborPlace[]): SpokenPart[] {
  return COAST.map(({ x, y, tiles }, coast) => {
    const harbor = describeHarbor(harbors.find((place) => place.coast === coast));
    const label = `Coast ${coast + 1}, beside tile ${tiles[0] + 1}: ${harbor}`;
    return { x, y, id: `coast-${coast}`, label, pressable: true };
  });
}

/** A tall screen has room to spare under the photo, which goes to a larger magnifier. */
export function panelLayout(screenHeight: number): { height: number; columns: number } {
  return screenHeight >= 780 ? { height: 148, columns: 2 } : { height: 92, columns: 3 };
}

/** How many crops share the strip's width. With more than five, one is cut off to show that it scrolls. */
export function cropsInView(count: number): number {
  return count > 5 ? 4.5 : 5;
}
