import type { Point } from "../board/geometry";
import { blurred, shrunk, type Plane, type Planes } from "./planes";

/** A pale, roundish patch that may be a number token. In pixels. */
export interface Disc extends Point {
  contrast: number;
}

/** Discs of about one size, clearest first. */
export interface DiscLayer {
  /** Of the tokens that it would hold, in pixels. */
  radius: number;
  discs: Disc[];
}

const SIZE_STEP = Math.SQRT2;
/** A token's radius, and that of the ring of terrain around it, in the pixels of the layer that suits it. */
const TOKEN_RADIUS = 1.8;
const RING_RADIUS = 3;
/** Layers of these lengths suit islands from a third of the picture's length to more than all of it. */
const LAYER_LENGTH = { min: 25, max: 250 };
const DISCS_PER_LAYER = 40;

/** Eight pixels around one, as steps through the plane's values. */
function ringSteps(across: number, down: number, width: number): number[] {
  return Array.from({ length: 8 }, (_, side) => {
    const angle = (side * Math.PI) / 4;
    return Math.round(down * Math.sin(angle)) * width + Math.round(across * Math.cos(angle));
  });
}

/** How far a pixel stands above a ring. Unevenness marks down sand borders, roads and the edges of things. */
function contrastWith(ring: number[], values: Float32Array, at: number): number {
  let sum = 0;
  let squares = 0;
  for (let side = 0; side < 8; side++) {
    const drop = values[at] - values[at + ring[side]];
    sum += drop;
    squares += drop * drop;
  }
  return (sum - 1.5 * Math.sqrt(8 * squares - sum * sum)) / 8;
}

function discsIn({ values, width, height }: Plane, scale: number): Disc[] {
  const round = ringSteps(RING_RADIUS, RING_RADIUS, width);
  const slanted = ringSteps(RING_RADIUS, RING_RADIUS - 1, width);
  const discs: Disc[] = [];
  for (let y = RING_RADIUS; y < height - RING_RADIUS; y++) {
    for (let x = RING_RADIUS, at = y * width + x; x < width - RING_RADIUS; x++, at++) {
      const value = values[at];
      const left = values[at - 1];
      const right = values[at + 1];
      if (value <= left || value < right) continue;
      const above = values[at - width];
      const below = values[at + width];
      if (value <= above || value < below) continue;
      const contrast = Math.max(contrastWith(round, values, at), contrastWith(slanted, values, at));
      if (!(contrast > 0.01)) continue;
      discs.push({
        x: (x + 0.5 + peakOffset(left, value, right)) * scale,
        y: (y + 0.5 + peakOffset(above, value, below)) * scale,
        contrast,
      });
    }
  }
  return discs.sort((a, b) => b.contrast - a.contrast).slice(0, DISCS_PER_LAYER);
}

/** Where the parabola through three neighbouring values peaks, from the middle one. */
function peakOffset(before: number, peak: number, after: number): number {
  return (after - before) / (2 * (2 * peak - before - after));
}

/** The discs of each size that a token could have, seen in blue: every terrain is dark in it, even a field. */
export function findDiscs({ blue, width, height }: Planes): DiscLayer[] {
  const layers: DiscLayer[] = [];
  let plane: Plane = { values: blue, width, height };
  for (let scale = 1; Math.max(plane.width, plane.height) >= LAYER_LENGTH.min; scale *= SIZE_STEP) {
    if (Math.min(plane.width, plane.height) <= 2 * RING_RADIUS) break;
    if (Math.max(plane.width, plane.height) <= LAYER_LENGTH.max)
      layers.push({ radius: TOKEN_RADIUS * scale, discs: discsIn(plane, scale) });
    plane = blurred(shrunk(plane, SIZE_STEP));
  }
  return layers;
}
