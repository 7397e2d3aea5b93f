import { compose, invert, offshore, project, TILES, type Point } from "@island/shared";
import { HARBOR_MARK_REACH, MARK_WINDOW } from "../src/recognition/marks";
import {
  cut,
  handlesOf,
  ISLAND_WINDOW,
  isShown,
  landColour,
  ORIGIN,
  relativeTo,
  viewThrough,
  type View,
} from "../src/recognition/patches";
import type { Example } from "./examples";
import type { Sampler } from "./sampler";
import { slipHandles } from "./slip";

interface Places {
  tokens: readonly Point[];
  coasts: readonly number[];
  signs: readonly Point[];
}

/** A soft dot at each of the points that the photo shows. */
function heatMap(points: readonly Point[], view: View, spread: number): number[] {
  const { size, reach } = MARK_WINDOW;
  const step = (2 * reach) / size;
  const heat = Array<number>(size * size).fill(0);
  for (const point of points.filter((place) => isShown(view, place))) {
    const [column, row] = [point.x, point.y].map((place) => (place + reach) / step - 0.5);
    for (let down = Math.max(0, Math.ceil(row - 5)); down < Math.min(size, row + 5); down++)
      for (let across = Math.max(0, Math.ceil(column - 5)); across < Math.min(size, column + 5); across++) {
        const away = (Math.hypot(across - column, down - row) * step) / spread;
        heat[down * size + across] = Math.max(heat[down * size + across], 255 * Math.exp(-(away ** 2) / 2));
      }
  }
  return heat;
}

/** The island through slipped handles, with the four heat maps that the survey net should give. */
export function surveyExample(truth: View, { tokens, coasts, signs }: Places, sampler: Sampler): Example {
  const view =
    viewThrough(truth.photo, slipHandles(handlesOf(truth), sampler.between(0.1, 0.4), sampler)) ?? truth;
  const toView = compose(invert(view.map), truth.map);
  const island = cut(view, ISLAND_WINDOW, ORIGIN);
  const mark = (points: readonly Point[], spread: number): number[] =>
    heatMap(
      points.map((point) => project(toView, point)),
      view,
      spread,
    );
  const harbors = coasts.map((coast) => offshore(coast, HARBOR_MARK_REACH));
  return {
    net: "survey",
    input: relativeTo(landColour(island), island),
    target: Uint8Array.from(
      mark(TILES, 0.18).concat(mark(tokens, 0.13), mark(harbors, 0.18), mark(signs, 0.14)),
    ),
  };
}
