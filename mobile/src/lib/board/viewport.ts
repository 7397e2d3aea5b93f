import type { Point, Size } from "@island/shared";

const MAX_ZOOM = 4;
/** Room around a point that is brought into view, in tile radii: enough for a corner's three roads. */
const REVEAL_MARGIN = 1;

/** The island with its harbors, in tile radii. */
export const BOARD_EXTENT = { width: 11.1, height: 9.9 };

/** The zoom, and how far in pixels the board's centre lies from the view's. */
export interface Viewport extends Point {
  zoom: number;
}

export const WHOLE_BOARD: Viewport = { zoom: 1, x: 0, y: 0 };

/** Pixels per tile radius when the whole board just fits. */
export function fittedUnit(view: Size): number {
  "worklet";
  return Math.min(view.width / BOARD_EXTENT.width, view.height / BOARD_EXTENT.height);
}

/** Moves the board, but never pulls its edge inside the view. */
export function panned(viewport: Viewport, by: Point, view: Size): Viewport {
  "worklet";
  const unit = fittedUnit(view) * viewport.zoom;
  const slackX = Math.max(0, (BOARD_EXTENT.width * unit - view.width) / 2);
  const slackY = Math.max(0, (BOARD_EXTENT.height * unit - view.height) / 2);
  return {
    zoom: viewport.zoom,
    x: Math.min(slackX, Math.max(-slackX, viewport.x + by.x)),
    y: Math.min(slackY, Math.max(-slackY, viewport.y + by.y)),
  };
}

/** Zooms around a point of the view, which keeps showing the same place. */
export function zoomed(viewport: Viewport, factor: number, focus: Point, view: Size): Viewport {
  "worklet";
  const zoom = Math.min(MAX_ZOOM, Math.max(1, viewport.zoom * factor));
  const growth = zoom / viewport.zoom - 1;
  const by = {
    x: (viewport.x + view.width / 2 - focus.x) * growth,
    y: (viewport.y + view.height / 2 - focus.y) * growth,
  };
  return panned({ zoom, x: viewport.x, y: viewport.y }, by, view);
}

/** The least move that shows all these points of the board, zooming out only if they do not fit. */
export function revealing(viewport: Viewport, points: readonly Point[], view: Size): Viewport {
  const span = (axis: keyof Point): [number, number] => {
    const places = points.map((point) => point[axis]);
    return [Math.min(...places) - REVEAL_MARGIN, Math.max(...places) + REVEAL_MARGIN];
  };
  const [[left, right], [top, bottom]] = [span("x"), span("y")];
  const closest = Math.min(view.width / (right - left), view.height / (bottom - top)) / fittedUnit(view);
  const zoom = Math.max(1, Math.min(viewport.zoom, closest));
  const unit = fittedUnit(view) * zoom;
  const nearest = (offset: number, from: number, to: number, length: number): number =>
    Math.min(length / 2 - to * unit, Math.max(-length / 2 - from * unit, offset));
  const place = {
    x: nearest(viewport.x, left, right, view.width),
    y: nearest(viewport.y, top, bottom, view.height),
  };
  return panned({ ...WHOLE_BOARD, zoom }, place, view);
}

export function toBoardSpace(viewport: Viewport, touch: Point, view: Size): Point {
  "worklet";
  const unit = fittedUnit(view) * viewport.zoom;
  return {
    x: (touch.x - view.width / 2 - viewport.x) / unit,
    y: (touch.y - view.height / 2 - viewport.y) / unit,
  };
}
