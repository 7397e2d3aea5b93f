import type { Point, Size } from "@island/shared";
import { frameAround, type Frame } from "./frame";

const MAX_ZOOM = 4;
/** Room around a point that is brought into view, in tile radii: enough for a corner's three roads. */
const REVEAL_RADIUS = 1;

/** A view, the frame that just fits in it, and the pixels per tile radius at which it does. */
export interface Fit {
  view: Size;
  frame: Frame;
  unit: number;
}

/** The zoom, and how far in pixels the frame's middle lies from the view's. */
export interface Viewport extends Point {
  zoom: number;
}

type Transform = [{ translateX: number }, { translateY: number }, { scale: number }];

export const WHOLE_BOARD: Viewport = { zoom: 1, x: 0, y: 0 };

export function fitted(frame: Frame, view: Size): Fit {
  return { view, frame, unit: Math.min(view.width / frame.width, view.height / frame.height) };
}

/** From board space to the view's pixels. */
export function boardTransform({ x, y, zoom }: Viewport, { view, frame, unit }: Fit): Transform {
  "worklet";
  const scale = unit * zoom;
  return [
    { translateX: view.width / 2 + x - frame.x * scale },
    { translateY: view.height / 2 + y - frame.y * scale },
    { scale },
  ];
}

export function toBoardSpace(viewport: Viewport, touch: Point, fit: Fit): Point {
  "worklet";
  const [{ translateX }, { translateY }, { scale }] = boardTransform(viewport, fit);
  return { x: (touch.x - translateX) / scale, y: (touch.y - translateY) / scale };
}

/** Moves the board, but never pulls its edge inside the view. */
export function panned(viewport: Viewport, by: Point, { view, frame, unit }: Fit): Viewport {
  "worklet";
  const slackX = Math.max(0, (frame.width * unit * viewport.zoom - view.width) / 2);
  const slackY = Math.max(0, (frame.height * unit * viewport.zoom - view.height) / 2);
  return {
    zoom: viewport.zoom,
    x: Math.min(slackX, Math.max(-slackX, viewport.x + by.x)),
    y: Math.min(slackY, Math.max(-slackY, viewport.y + by.y)),
  };
}

/** Zooms around a point of the view, which keeps showing the same place. */
export function zoomed(viewport: Viewport, factor: number, focus: Point, fit: Fit): Viewport {
  "worklet";
  const zoom = Math.min(MAX_ZOOM, Math.max(1, viewport.zoom * factor));
  const growth = zoom / viewport.zoom - 1;
  const by = {
    x: (viewport.x + fit.view.width / 2 - focus.x) * growth,
    y: (viewport.y + fit.view.height / 2 - focus.y) * growth,
  };
  return panned({ zoom, x: viewport.x, y: viewport.y }, by, fit);
}

/** The least move that shows all these points of the board, zooming out only if they do not fit. */
export function revealing(viewport: Viewport, points: readonly Point[], fit: Fit): Viewport {
  const { view, frame, unit } = fit;
  const wanted = frameAround(points.map(({ x, y }) => ({ x, y, radius: REVEAL_RADIUS })));
  const zoom = Math.max(1, Math.min(viewport.zoom, fitted(wanted, view).unit / unit));
  const nearest = (axis: keyof Point, side: keyof Size): number => {
    const centred = (frame[axis] - wanted[axis]) * unit * zoom;
    const slack = Math.max(0, (view[side] - wanted[side] * unit * zoom) / 2);
    return Math.min(centred + slack, Math.max(centred - slack, viewport[axis]));
  };
  return panned({ ...WHOLE_BOARD, zoom }, { x: nearest("x", "width"), y: nearest("y", "height") }, fit);
}
