import { type Box, HANDLE_RANGE, nearestIndex, distance, type Point, type Size } from "@island/shared";

// Where the photo lies on Align's stage is a Box in points. Gestures call these on the UI thread.

/** A touch this near to a handle takes it. Any other moves the whole grid. */
const GRAB_RADIUS = 36;
export const WHOLE_GRID = -1;
export const LOUPE_RADIUS = 56;

/** Keeps a handle's whole touch target on the stage. */
const EDGE = 24;
const ISLAND_MARGIN = 0.07;
const LOUPE_GAP = 108;

function clamp(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(max, Math.max(min, value));
}

export function onStage(view: Box, { x, y }: Point): Point {
  "worklet";
  return { x: view.x + x * view.width, y: view.y + y * view.height };
}

function boundsOf(points: readonly Point[]): Box {
  "worklet";
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** Places the photo so that every handle can be reached, close up on the island or with all of it in view. */
export function fitView(stage: Size, photo: Size, corners: readonly Point[], closeUp: boolean): Box {
  const photoCorners = [
    { x: 0, y: 0 },
    { x: 1, y: 1 },
  ];
  const shown = boundsOf(closeUp ? corners : [...corners, ...photoCorners]);
  const spread = closeUp ? 1 + 2 * ISLAND_MARGIN : 1;
  const scale = Math.min(
    Math.max(1, stage.width - 2 * EDGE) / (Math.max(shown.width, 0.1) * spread * photo.width),
    Math.max(1, stage.height - 2 * EDGE) / (Math.max(shown.height, 0.1) * spread * photo.height),
  );
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    x: stage.width / 2 - (shown.x + shown.width / 2) * width,
    y: stage.height / 2 - (shown.y + shown.height / 2) * height,
    width,
    height,
  };
}

export function withinReach(stage: Size, view: Box, corners: readonly Point[]): boolean {
  const { x, y, width, height } = boundsOf(corners.map((corner) => onStage(view, corner)));
  return Math.min(x, y, stage.width - x - width, stage.height - y - height) >= EDGE - 1;
}

/** The index of the handle that a touch takes, or `WHOLE_GRID`. */
export function grabbed(view: Box, corners: readonly Point[], touch: Point): number {
  "worklet";
  const handles = corners.map((corner) => onStage(view, corner));
  const nearest = nearestIndex(handles, touch);
  return distance(handles[nearest], touch) <= GRAB_RADIUS ? nearest : WHOLE_GRID;
}

/** The handles after `held` has moved by `shift` points. At the range's limit the grid stops, and keeps its shape. */
export function dragged(view: Box, corners: readonly Point[], held: number, shift: Point): Point[] {
  "worklet";
  const { x, y, width, height } = boundsOf(held === WHOLE_GRID ? corners : [corners[held]]);
  const { min, max } = HANDLE_RANGE;
  const across = clamp(shift.x / view.width, min - x, max - x - width);
  const down = clamp(shift.y / view.height, min - y, max - y - height);
  return corners.map((corner, index) =>
    held === WHOLE_GRID || held === index
      ? { x: clamp(corner.x + across, min, max), y: clamp(corner.y + down, min, max) }
      : corner,
  );
}

/** The magnifier floats above the finger, and swings aside where the stage's top leaves no room. */
export function loupeCentre(stage: Size, handle: Point): Point {
  "worklet";
  const inset = LOUPE_RADIUS + 8;
  const y = clamp(handle.y - LOUPE_GAP, inset, stage.height - inset);
  const aside = Math.sqrt(Math.max(0, LOUPE_GAP ** 2 - Math.max(0, handle.y - y) ** 2));
  const x = handle.x + (handle.x < stage.width / 2 ? aside : -aside);
  return { x: clamp(x, inset, stage.width - inset), y };
}
