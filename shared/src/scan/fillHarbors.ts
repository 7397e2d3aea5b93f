import { coastsTouch, rankedHarbors } from "../board/harbors";
import { counted, harborMismatches } from "../board/mismatches";
import { BOX_HARBORS, countOf, HARBOR_TYPES, type HarborType } from "../board/pieces";
import type { Harbor } from "../board/schema";
import { FRAME_PIECES, SIDE_LENGTH, type FramePiece } from "./frame";
import { placeHarbor, type HarborPlace, type HarborPlan } from "./harborPlan";

/** The harbor at each coast position of an assembled frame. */
type Frame = readonly (HarborType | undefined)[];

function assemble(pieces: readonly FramePiece[]): Frame[] {
  if (pieces.length === 0) return [[]];
  return pieces.flatMap((piece) => {
    const side = Array.from(
      { length: SIDE_LENGTH },
      (_, at) => piece.find(({ offset }) => offset === at)?.type,
    );
    return assemble(pieces.filter((other) => other !== piece)).map((rest) => [...side, ...rest]);
  });
}

let assembled: Frame[] | undefined;

/** The pieces in all 720 orders, built on first use so that the app starts without them. */
function standardFrames(): Frame[] {
  return (assembled ??= assemble(FRAME_PIECES));
}

/** How many harbors of this type the box still holds; negative when the board has too many. */
export function harborsLeft(harbors: readonly HarborPlace[], type: HarborType): number {
  return countOf(BOX_HARBORS, type) - harbors.filter((harbor) => harbor.type === type).length;
}

/** A type that the player did not choose gives way once the box has run out of it. */
function withinBox(places: readonly HarborPlace[]): HarborPlace[] {
  const kept = places.filter((place) => place.chosen);
  for (const place of places.filter(({ chosen }) => !chosen)) {
    kept.push(place.type && harborsLeft(kept, place.type) > 0 ? place : { ...place, type: null });
  }
  return kept;
}

/** The places, and any other at which all of the frames have a harbor. */
function withSharedPlaces(places: readonly HarborPlace[], frames: readonly Frame[]): HarborPlace[] {
  const shared = (frames.at(0) ?? []).flatMap((_, coast) =>
    frames.every((frame) => frame[coast]) && !places.some((place) => place.coast === coast) ? [coast] : [],
  );
  return [...places, ...shared.map((coast) => ({ coast, type: null, chosen: false }))];
}

function sharedType(frames: readonly Frame[], coast: number): HarborType | null {
  const type = frames.at(0)?.[coast];
  return type && frames.every((frame) => frame[coast] === type) ? type : null;
}

/** With nine places and one type left in the box, that type fills the rest, frame or no frame. */
function byElimination(harbors: HarborPlace[]): HarborPlace[] {
  const unset = harbors.filter((harbor) => harbor.type === null).length;
  const last = HARBOR_TYPES.filter((type) => harborsLeft(harbors, type) !== 0);
  if (last.length !== 1 || harborsLeft(harbors, last[0]) !== unset) return harbors;
  return harbors.map((harbor) => ({ ...harbor, type: harbor.type ?? last[0] }));
}

/**
 * The plan's harbors, clockwise, with every place and type on which all the frames that fit it agree.
 * Loose tokens lie on a frame's places, so the places still follow when the types fit no frame.
 */
export function fillHarbors(plan: HarborPlan): HarborPlace[] {
  const known = withinBox(plan.places);
  const byPlace = standardFrames().filter(
    (frame) => known.every(({ coast }) => frame[coast]) && plan.cleared.every((coast) => !frame[coast]),
  );
  const byType = byPlace.filter((frame) => known.every(({ coast, type }) => !type || frame[coast] === type));
  const harbors = withSharedPlaces(known, byPlace)
    .map((place) => ({ ...place, type: place.type ?? sharedType(byType, place.coast) }))
    .sort((a, b) => a.coast - b.coast);
  return byElimination(harbors);
}

/** The plan with a harbor added at a free coast position, if its type follows and need not be asked for. */
export function addImpliedHarbor(plan: HarborPlan, coast: number): HarborPlan | null {
  if (fillHarbors(plan).some((harbor) => coastsTouch(harbor.coast, coast))) return null;
  const added = placeHarbor(plan, { coast, type: null, chosen: false });
  return fillHarbors(added).some((harbor) => harbor.coast === coast && harbor.type) ? added : null;
}

/** The other harbors stay as they are shown, although they may no longer fit a frame. */
export function removeHarbor(plan: HarborPlan, coast: number): HarborPlan {
  return {
    ...plan,
    places: fillHarbors(plan).filter((place) => place.coast !== coast),
    cleared: [...new Set([...plan.cleared, coast])],
  };
}

export function moveHarbor(plan: HarborPlan, harbor: HarborPlace, to: number): HarborPlan {
  return placeHarbor(removeHarbor(plan, harbor.coast), { ...harbor, coast: to });
}

/** Where the chooser goes after `after`: to a harbor of a type in excess, or else to the next unset one. */
export function nextHarborToSet(harbors: readonly HarborPlace[], after = -1): number | null {
  const others = harbors.filter(({ coast }) => coast !== after);
  const surplus = others.filter(({ type }) => type && harborsLeft(harbors, type) < 0);
  const waiting = surplus.length > 0 ? surplus : others.filter(({ type }) => type === null);
  return (waiting.find(({ coast }) => coast > after) ?? waiting.at(0))?.coast ?? null;
}

/** The harbors that have a type, as a Board holds them. */
export function typedHarbors(harbors: readonly HarborPlace[]): Harbor[] {
  return rankedHarbors(harbors.flatMap(({ coast, type }) => (type ? { coast, type } : [])));
}

export function draftHarborMismatches(harbors: readonly HarborPlace[]): string[] {
  const typed = typedHarbors(harbors);
  const unset = harbors.length - typed.length;
  return [...(unset > 0 ? [`${counted(unset, "harbor")} without a type`] : []), ...harborMismatches(typed)];
}
