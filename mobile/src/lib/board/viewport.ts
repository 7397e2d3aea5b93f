import type { Point, Size } from "@island/shared";

const MAX_ZOOM = 4;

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

export function toBoardSpace(viewport: Viewport, touch: Point, view: Size): Point {
  "worklet";
  const unit = fittedUnit(view) * viewport.zoom;
  return {
    x: (touch.x - view.width / 2 - viewport.x) / unit,
    y: (touch.y - view.height / 2 - viewport.y) / unit,
  };
}
