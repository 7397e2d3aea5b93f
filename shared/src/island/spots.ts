import type { Point } from "../board/geometry";
import { blurred, shrunk, type Plane } from "./planes";

/** A pale, roundish patch that may be a number token. In pixels. */
export interface Spot extends Point {
  contrast: number;
}

/** Spots of about one size, clearest first. */
export interface SpotLayer {
  /** Of the tokens that it would hold, in pixels. */
  radius: number;
  spots: Spot[];
}

const SIZE_STEP = Math.SQRT2;
/** A token's radius, and that of the ring of terrain around it, in the pixels of the layer that suits it. */
const TOKEN_RADIUS = 1.8;
const RING_RADIUS = 3;
/** Layers of these lengths suit islands from a third of the picture's length to more than all of it. */
const LAYER_LENGTH = { min: 50, max: 250 };
const SPOTS_PER_LAYER = 40;

/** Peaks within an even, darker ring. The unevenness marks down sand borders, roads and the edges of things. */
function spotsIn({ values, width, height }: Plane, scale: number): Spot[] {
  const ring = Array.from({ length: 8 }, (_, side) => {
    const angle = (side * Math.PI) / 4;
    return Math.round(RING_RADIUS * Math.sin(angle)) * width + Math.round(RING_RADIUS * Math.cos(angle));
  });
  const spots: Spot[] = [];
  for (let y = RING_RADIUS; y < height - RING_RADIUS; y++) {
    for (let x = RING_RADIUS, at = y * width + x; x < width - RING_RADIUS; x++, at++) {
      const value = values[at];
      const left = values[at - 1];
      const right = values[at + 1];
      if (value <= left || value < right) continue;
      const above = values[at - width];
      const below = values[at + width];
      if (value <= above || value < below) continue;
      let sum = 0;
      let squares = 0;
      for (let side = 0; side < 8; side++) {
        const drop = value - values[at + ring[side]];
        sum += drop;
        squares += drop * drop;
      }
      const contrast = (sum - 1.5 * Math.sqrt(8 * squares - sum * sum)) / 8;
      if (!(contrast > 0.01)) continue;
      spots.push({
        x: (x + 0.5 + peakOffset(left, value, right)) * scale,
        y: (y + 0.5 + peakOffset(above, value, below)) * scale,
        contrast,
      });
    }
  }
  return spots.sort((a, b) => b.contrast - a.contrast).slice(0, SPOTS_PER_LAYER);
}

/** Where the parabola through three neighbouring values peaks, from the middle one. */
function peakOffset(before: number, peak: number, after: number): number {
  return (after - before) / (2 * (2 * peak - before - after));
}

/** The spots of each size that a token could have, given the blurred paleness. */
export function findSpots(paleness: Plane): SpotLayer[] {
  const layers: SpotLayer[] = [];
  let plane = paleness;
  for (let scale = 1; Math.max(plane.width, plane.height) >= LAYER_LENGTH.min; scale *= SIZE_STEP) {
    if (Math.max(plane.width, plane.height) <= LAYER_LENGTH.max)
      layers.push({ radius: TOKEN_RADIUS * scale, spots: spotsIn(plane, scale) });
    plane = blurred(shrunk(plane, SIZE_STEP));
  }
  return layers;
}
