import type { Size } from "../scan/crop";

/** One value per pixel, row by row. */
export interface Plane {
  values: Float32Array;
  width: number;
  height: number;
}

export type Rgba = Uint8Array | Uint8ClampedArray;

/** The logarithm of each colour, so that differences between pixels ignore exposure and cast. */
export interface Planes extends Size {
  red: Float32Array;
  green: Float32Array;
  blue: Float32Array;
}

const LEVEL_SAMPLES = 1009;
/** Of a colour's range. It keeps the noise of dark pixels from counting as contrast. */
const NOISE_FLOOR = 0.1;
const MIN_RANGE = 24;

function blankPlane(width: number, height: number): Plane {
  return { values: new Float32Array(width * height), width, height };
}

/** The logarithm of each level of a colour, counted from the picture's darkest so that haze cancels too. */
function logarithms(rgba: Rgba, channel: number): Float32Array {
  const stride = rgba.length / 4 / LEVEL_SAMPLES;
  const levels = new Uint8Array(LEVEL_SAMPLES)
    .map((_, at) => rgba[4 * Math.floor(at * stride) + channel])
    .sort();
  const [darkest, lightest] = [0.005, 0.99].map((share) => levels[Math.floor(share * LEVEL_SAMPLES)]);
  const floor = NOISE_FLOOR * Math.max(MIN_RANGE, lightest - darkest);
  return new Float32Array(256).map((_, level) => Math.log(Math.max(0, level - darkest) + floor));
}

/** The planes of a picture, lightly blurred. */
export function splitPlanes(rgba: Rgba, width: number, height: number): Planes {
  const [red, green, blue] = [0, 1, 2].map((channel) => {
    const log = logarithms(rgba, channel);
    const values = new Float32Array(width * height);
    for (let pixel = 0, count = values.length; pixel < count; pixel++)
      values[pixel] = log[rgba[4 * pixel + channel]];
    return blurred({ values, width, height }).values;
  });
  return { red, green, blue, width, height };
}

/** A 3x3 binomial blur that repeats the border. */
export function blurred({ values, width, height }: Plane): Plane {
  const result = blankPlane(width, height);
  const out = result.values;
  for (let y = 0; y < height; y++) {
    const row = y * width;
    const above = y > 0 ? row - width : row;
    const below = y < height - 1 ? row + width : row;
    let middle = values[above] + 2 * values[row] + values[below];
    let left = middle;
    for (let x = 0; x < width; x++) {
      const next = x + 1;
      const right =
        next < width ? values[above + next] + 2 * values[row + next] + values[below + next] : middle;
      out[row + x] = (left + 2 * middle + right) / 16;
      left = middle;
      middle = right;
    }
  }
  return result;
}

/** The plane at 1/`factor` of its size, interpolated. Blur it first, and keep `factor` from 1 to 2. */
export function shrunk({ values, width, height }: Plane, factor: number): Plane {
  const columns = Math.floor((width - 1) / factor);
  const rows = Math.floor((height - 1) / factor);
  const result = blankPlane(columns, rows);
  const out = result.values;
  for (let row = 0; row < rows; row++) {
    const y = (row + 0.5) * factor - 0.5;
    const start = (y | 0) * width;
    const down = y - (y | 0);
    for (let column = 0; column < columns; column++) {
      const x = (column + 0.5) * factor - 0.5;
      const at = start + (x | 0);
      const across = x - (x | 0);
      const top = values[at] + across * (values[at + 1] - values[at]);
      const bottom = values[at + width] + across * (values[at + width + 1] - values[at + width]);
      out[row * columns + column] = top + down * (bottom - top);
    }
  }
  return result;
}
