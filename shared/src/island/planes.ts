/** One value per pixel, row by row. */
export interface Plane {
  values: Float32Array;
  width: number;
  height: number;
}

/** What tells the parts of a board apart. All are logarithms, so their differences ignore exposure and cast. */
export interface Planes {
  /** High on number tokens: every terrain is dark in blue, even a yellow field. */
  paleness: Plane;
  /** High on the sand around each tile. */
  brightness: Plane;
  /** High on the sea. */
  blueness: Plane;
}

// Keeps the noise of dark pixels from counting as contrast.
const BLACK_LEVEL = 16;
const LOG = Float32Array.from({ length: 256 }, (_, level) => Math.log(level + BLACK_LEVEL));

function blankPlane(width: number, height: number): Plane {
  return { values: new Float32Array(width * height), width, height };
}

/** The planes of a picture, lightly blurred. */
export function splitPlanes(rgba: Uint8Array | Uint8ClampedArray, width: number, height: number): Planes {
  const [paleness, brightness, blueness] = [0, 1, 2].map(() => blankPlane(width, height));
  const pale = paleness.values;
  const bright = brightness.values;
  const blue = blueness.values;
  for (let pixel = 0, count = width * height; pixel < count; pixel++) {
    const r = LOG[rgba[4 * pixel]];
    const g = LOG[rgba[4 * pixel + 1]];
    const b = LOG[rgba[4 * pixel + 2]];
    pale[pixel] = b;
    bright[pixel] = 0.4 * r + 0.3 * (g + b);
    blue[pixel] = b - r;
  }
  return { paleness: blurred(paleness), brightness: blurred(brightness), blueness: blurred(blueness) };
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
