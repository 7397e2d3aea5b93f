import { distance, TILES, type Point } from "@island/shared";
import { mean, median, quantiles } from "./statistics";
import { pixelPlace, pixelsWhere, TILE_WINDOW } from "./patches";

const AREA = TILE_WINDOW.size ** 2;
const TOKEN_CLEARANCE = 0.38;
const SPREAD_FLOOR = 1e-3;
const MAX_SCORE = 3.5;

/** The distance from a tile's centre toward its nearest side, which lies at 0.87. */
function hexDistance({ x, y }: Point): number {
  return Math.max(Math.abs(x), Math.abs(x) / 2 + (Math.abs(y) * Math.sqrt(3)) / 2);
}

const PLACES = Array.from({ length: AREA }, (_, pixel) => pixelPlace(TILE_WINDOW, pixel));
/** Every third pixel tells as much as all of them. */
const INSIDE = pixelsWhere(TILE_WINDOW, (place) => hexDistance(place) < 0.66).filter(
  (pixel) => pixel % 3 === 0,
);
const BORDER = pixelsWhere(TILE_WINDOW, (place) => Math.abs(hexDistance(place) - 0.86) < 0.08);

/** Brightness, red against green, and green against blue, from planes of log colour. */
function opponentPlanes(patch: Float32Array): Float32Array[] {
  const planes = [0, 1, 2].map(() => new Float32Array(AREA));
  for (let at = 0; at < AREA; at++) {
    planes[0][at] = (patch[at] + patch[AREA + at] + patch[2 * AREA + at]) / 3;
    planes[1][at] = patch[at] - patch[AREA + at];
    planes[2][at] = patch[AREA + at] - patch[2 * AREA + at];
  }
  return planes;
}

function roughness(plane: Float32Array, pixels: readonly number[], gap: number): number {
  const below = gap * TILE_WINDOW.size;
  const steps = pixels.map(
    (at) => Math.abs(plane[at] - plane[at + gap]) + Math.abs(plane[at] - plane[at + below]),
  );
  return Math.log(median(steps) + 0.02);
}

/**
 * A tile's colour and texture, plain and relative to its own sand border, which shares its light.
 * `token` is relative to the tile's centre. A feature that the photo does not show is NaN.
 */
export function describeTile(patch: Float32Array, token: Point): number[] {
  const planes = opponentPlanes(patch);
  const [brightness] = planes;
  const shown = (pixel: number): boolean => patch[pixel] !== 0;
  const inside = INSIDE.filter((pixel) => shown(pixel) && distance(PLACES[pixel], token) > TOKEN_CLEARANCE);
  const border = BORDER.filter(shown);
  // Seams, roads and houses are darker than the sand, and sparkles brighter.
  const [dim, bright] = quantiles(
    border.map((pixel) => brightness[pixel]),
    [0.5, 0.9],
  );
  const sand = border.filter((pixel) => brightness[pixel] >= dim && brightness[pixel] <= bright);

  const levels = planes.map((plane) =>
    quantiles(
      inside.map((pixel) => plane[pixel]),
      [0.2, 0.5, 0.8],
    ),
  );
  const sandLevels = planes.map((plane) => median(sand.map((pixel) => plane[pixel])));
  const fromSand = levels.map((three, plane) => three.map((level) => level - sandLevels[plane]));
  // Glare shrinks every difference from the sand alike, so their proportions outlast it.
  const contrast = Math.hypot(...fromSand.map(([, middle]) => middle)) + 0.15;
  const textures = [roughness(brightness, inside, 1), roughness(brightness, inside, 3)];
  return [
    ...levels.map(([, middle]) => middle),
    ...fromSand.flat(),
    ...fromSand.flat().map((difference) => difference / contrast),
    ...levels.map(([low, , high]) => Math.log(high - low + 0.03)),
    ...textures,
    Math.log(contrast),
  ];
}

/** Each feature as a standard score among the board's tiles, which cancels much of the edition and the camera. */
export function standardise(tiles: readonly number[][]): number[][] {
  const columns = tiles[0].map((_, feature) => {
    const values = tiles.map((tile) => tile[feature]).filter(Number.isFinite);
    const centre = mean(values);
    return { centre, spread: Math.sqrt(mean(values.map((value) => (value - centre) ** 2))) + SPREAD_FLOOR };
  });
  return tiles.map((tile) =>
    columns.map(({ centre, spread }, feature) =>
      Math.max(-MAX_SCORE, Math.min(MAX_SCORE, (tile[feature] - centre) / spread || 0)),
    ),
  );
}

/** The features of the 19 tiles, from their patches and where on the board their tokens lie. */
export function describeTiles(patches: readonly Float32Array[], tokens: readonly Point[]): number[][] {
  return standardise(
    TILES.map(({ x, y }, tile) =>
      describeTile(patches[tile], { x: tokens[tile].x - x, y: tokens[tile].y - y }),
    ),
  );
}
