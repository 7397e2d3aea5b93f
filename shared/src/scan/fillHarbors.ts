import { HARBOR_TYPES, type HarborType } from "../board/pieces";
import { FRAME_PIECES, SIDE_LENGTH, type FramePiece } from "./frame";
import { harborsLeft, isKnown, type HarborPlace, type HarborPlan } from "./harborPlan";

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

/** The further places at which all of the frames have a harbor. */
function sharedPlaces(places: readonly HarborPlace[], frames: readonly Frame[]): HarborPlace[] {
  return (frames.at(0) ?? []).flatMap((_, coast) =>
    frames.every((frame) => frame[coast]) && !places.some((place) => place.coast === coast)
      ? { coast, type: null, origin: "implied", doubtful: true }
      : [],
  );
}

function sharedType(frames: readonly Frame[], coast: number): HarborType | null {
  const type = frames.at(0)?.[coast];
  return type && frames.every((frame) => frame[coast] === type) ? type : null;
}

/** The one type that the box has left, if it has just enough of it for the harbors that are not known. */
function lastType(harbors: readonly HarborPlace[]): HarborType | null {
  const unknown = harbors.filter((harbor) => !isKnown(harbor)).length;
  const left = HARBOR_TYPES.filter((type) => harborsLeft(harbors, type) !== 0);
  return left.length === 1 && harborsLeft(harbors, left[0]) === unknown ? left[0] : null;
}

/**
 * The plan's harbors, clockwise, with what follows from it. The box's last type settles a harbor whose place
 * is sure. Whatever the frame suggests stays doubtful, since a loose token may cover any printed sign.
 */
export function fillHarbors({ places, cleared }: HarborPlan): HarborPlace[] {
  const known = places.filter(isKnown);
  const byPlace = standardFrames().filter(
    (frame) => places.every(({ coast }) => frame[coast]) && cleared.every((coast) => !frame[coast]),
  );
  const byType = byPlace.filter((frame) => known.every(({ coast, type }) => frame[coast] === type));
  const harbors = [...places, ...sharedPlaces(places, byPlace)].sort((a, b) => a.coast - b.coast);
  const last = lastType(harbors);

  return harbors.map((harbor): HarborPlace => {
    if (harbor.type) return harbor;
    if (last) return { ...harbor, type: last, origin: "implied" };
    const type = sharedType(byType, harbor.coast);
    return type ? { ...harbor, type, origin: "implied", doubtful: true } : { ...harbor, type };
  });
}
