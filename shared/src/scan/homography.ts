import type { Point } from "../board/geometry";

// Marked as worklets because the app runs them on the UI thread while a handle is dragged.

/** A 3x3 perspective map, row by row. */
export type Homography = number[];

export function project(map: Homography, { x, y }: Point): Point {
  "worklet";
  const depth = map[6] * x + map[7] * y + map[8];
  return { x: (map[0] * x + map[1] * y + map[2]) / depth, y: (map[3] * x + map[4] * y + map[5]) / depth };
}

/** The map that applies `inner` and then `outer`. */
export function compose(outer: Homography, inner: Homography): Homography {
  "worklet";
  return outer.map((_, cell) => {
    const column = cell % 3;
    const row = cell - column;
    return (
      outer[row] * inner[column] + outer[row + 1] * inner[column + 3] + outer[row + 2] * inner[column + 6]
    );
  });
}

export function invert([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  "worklet";
  const adjugate = [
    e * i - f * h,
    c * h - b * i,
    b * f - c * e,
    f * g - d * i,
    a * i - c * g,
    c * d - a * f,
    d * h - e * g,
    b * g - a * h,
    a * e - b * d,
  ];
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map((value) => value / determinant);
}

/** Gauss-Jordan elimination of an augmented, positive definite system. Null when it is singular. */
function solve(rows: number[][]): number[] | null {
  "worklet";
  const size = rows.length;
  for (let pivot = 0; pivot < size; pivot++) {
    if (!(rows[pivot][pivot] > 1e-12)) return null;
    for (let row = 0; row < size; row++) {
      if (row === pivot) continue;
      const factor = rows[row][pivot] / rows[pivot][pivot];
      for (let column = pivot; column <= size; column++) rows[row][column] -= factor * rows[pivot][column];
    }
  }
  return rows.map((row, index) => row[size] / row[index]);
}

/** The weighted least-squares map from four or more points to their images. Null when they do not settle one. */
export function fitHomography(
  from: readonly Point[],
  to: readonly Point[],
  weights?: readonly number[],
): Homography | null {
  "worklet";
  const normal = [0, 1, 2, 3, 4, 5, 6, 7].map(() => [0, 0, 0, 0, 0, 0, 0, 0, 0]);
  for (let index = 0; index < from.length; index++) {
    const { x, y } = from[index];
    const { x: u, y: v } = to[index];
    const weight = weights ? weights[index] : 1;
    const across = [x, y, 1, 0, 0, 0, -u * x, -u * y, u];
    const down = [0, 0, 0, x, y, 1, -v * x, -v * y, v];
    for (let row = 0; row < 8; row++) {
      for (let column = 0; column < 9; column++) {
        normal[row][column] += weight * (across[row] * across[column] + down[row] * down[column]);
      }
    }
  }
  const solution = solve(normal);
  return solution && solution.concat(1);
}
