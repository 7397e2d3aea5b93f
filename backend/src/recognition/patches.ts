// What each net is shown. Training cuts its examples with these same functions.
import {
  boardToHandles,
  compose,
  composeAll,
  HANDLE_POINTS,
  project,
  rotation,
  scaling,
  translation,
  type Homography,
  type Point,
} from "@island/shared";
import type { Photo } from "./photo";
import { resample } from "./resample";

/** A photo with the map from board space to its pixels. */
export interface View {
  photo: Photo;
  map: Homography;
}

/** A view with its land's mean colour. */
export interface LitView {
  view: View;
  light: number[];
}

/** A square of `size` pixels that reaches `reach` tile radii from its centre. */
export interface Window {
  size: number;
  reach: number;
}

export const ISLAND_WINDOW: Window = { size: 184, reach: 6 };
export const TILE_WINDOW: Window = { size: 40, reach: 1 };
const SIGN_WINDOW: Window = { size: 40, reach: 0.36 };
const TOKEN_WINDOW: Window = { size: 32, reach: 0.3 };

export const ORIGIN: Point = { x: 0, y: 0 };

/** Keeps the logarithm of a dark pixel from magnifying its noise. */
const BLACK_LEVEL = 10;
const MAX_INPUT = 5;
const logLevel = (level: number): number => 2 * Math.log(level + BLACK_LEVEL);
/** In quarter steps. */
const LOG_LEVELS = Float32Array.from({ length: 1024 }, (_, step) => logLevel(step / 4));

/** Null when the handles, in fractions of the photo, settle no map. */
export function viewThrough(photo: Photo, corners: readonly Point[]): View | null {
  const map = boardToHandles(corners);
  return map && { photo, map: compose(scaling(photo.width, photo.height), map) };
}

/** The view's six handles, in fractions of the photo. */
export function handlesOf({ photo, map }: View): Point[] {
  return HANDLE_POINTS.map((handle) => {
    const { x, y } = project(map, handle);
    return { x: x / photo.width, y: y / photo.height };
  });
}

/** Where a pixel's middle lies relative to the window's centre, in tile radii. */
export function pixelPlace({ size, reach }: Window, pixel: number): Point {
  const step = (2 * reach) / size;
  return { x: ((pixel % size) + 0.5) * step - reach, y: (Math.floor(pixel / size) + 0.5) * step - reach };
}

export function pixelsWhere(window: Window, holds: (place: Point) => boolean): number[] {
  return Array.from({ length: window.size ** 2 }, (_, pixel) => pixel).filter((pixel) =>
    holds(pixelPlace(window, pixel)),
  );
}

const ISLAND_LAND = pixelsWhere(ISLAND_WINDOW, ({ x, y }) => Math.hypot(x, y) < 3.7);
const TOKEN_FACE = pixelsWhere(TOKEN_WINDOW, ({ x, y }) => Math.hypot(x, y) < 0.23);

/** The window's three colour planes around `centre`, turned by `turn` radians. */
export function cut({ photo, map }: View, { size, reach }: Window, centre: Point, turn = 0): Float32Array {
  const toWindow = compose(translation({ x: -reach, y: -reach }), scaling((2 * reach) / size));
  return resample(photo, composeAll(map, translation(centre), rotation(turn), toWindow), size, size);
}

/** Whether the photo shows this point of the board. */
export function isShown({ photo, map }: View, point: Point): boolean {
  const { x, y } = project(map, point);
  return x > 0 && y > 0 && x < photo.width && y < photo.height;
}

/** Each plane's mean over those of `pixels` that the photo shows. */
function meanColour(planes: Float32Array, pixels: readonly number[]): number[] {
  return [0, 1, 2].map((channel) => {
    const start = (channel * planes.length) / 3;
    let sum = 0;
    let count = 0;
    for (const pixel of pixels) {
      if (Number.isNaN(planes[start + pixel])) continue;
      sum += planes[start + pixel];
      count++;
    }
    return sum / Math.max(count, 1);
  });
}

/** The mean colour of an island window's land. Every box holds the same tiles, so this measures the light. */
export function landColour(island: Float32Array): number[] {
  return meanColour(island, ISLAND_LAND);
}

/** Log colour relative to `light`, which cancels exposure and colour casts. Unseen pixels become 0. */
export function relativeTo(light: readonly number[], planes: Float32Array): Float32Array {
  const area = planes.length / 3;
  const relative = new Float32Array(planes.length);
  for (let channel = 0; channel < 3; channel++) {
    const base = Math.fround(logLevel(light[channel]));
    for (let at = channel * area; at < (channel + 1) * area; at++)
      if (planes[at] >= 0) relative[at] = LOG_LEVELS[(4 * planes[at] + 0.5) | 0] - base;
  }
  return relative;
}

export function tilePatch({ view, light }: LitView, centre: Point): Float32Array {
  return relativeTo(light, cut(view, TILE_WINDOW, centre));
}

export function signPatch({ view, light }: LitView, centre: Point, turn = 0): Float32Array {
  return relativeTo(light, cut(view, SIGN_WINDOW, centre, turn));
}

/** A token, balanced and stretched by its own face so that print under glare regains its contrast. */
export function tokenPatch(view: View, centre: Point, turn = 0): Float32Array {
  const planes = cut(view, TOKEN_WINDOW, centre, turn);
  const area = planes.length / 3;
  let energy = 0;
  meanColour(planes, TOKEN_FACE).forEach((level, channel) => {
    const plane = planes.subarray(channel * area, (channel + 1) * area);
    for (let at = 0; at < area; at++) plane[at] = (plane[at] - level) / (level + BLACK_LEVEL) || 0;
    for (const pixel of TOKEN_FACE) energy += plane[pixel] ** 2;
  });
  const spread = Math.sqrt(energy / (3 * TOKEN_FACE.length)) + 0.02;
  for (let at = 0; at < planes.length; at++)
    planes[at] = Math.max(-MAX_INPUT, Math.min(MAX_INPUT, planes[at] / spread));
  return planes;
}
