import type { Homography } from "../scan/homography";
import { ISLAND_RADIUS } from "./perspective";
import type { Plane, Planes } from "./planes";

const GRID_LENGTH = 80;
/** Where land may end and sea begin, from the picture's warmest colour to its bluest. */
const SEA_LEVELS = [0.3, 0.45, 0.6, 0.75];
/** Of the picture's area. */
const MIN_ISLAND_SHARE = 0.01;
const BLUEST_SHARE = 0.99;

function bluenessGrid({ red, blue, width, height }: Planes, stride: number): Plane {
  const columns = Math.floor(width / stride);
  const rows = Math.floor(height / stride);
  const kept = new Float32Array(columns * rows);
  const middle = (stride >> 1) * (width + 1);
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      const at = middle + stride * (row * width + column);
      kept[row * columns + column] = blue[at] - red[at];
    }
  }
  return { values: kept, width: columns, height: rows };
}

/** Marks land with sea on both sides, in its row or its column. A gap in the frame then lets no table in. */
function landBetweenSeas({ values, width, height }: Plane, seaLevel: number): Uint8Array {
  const land = new Uint8Array(values.length);
  function markLine(first: number, last: number, stride: number): void {
    while (first < last && values[first] < seaLevel) first += stride;
    while (first < last && values[last] < seaLevel) last -= stride;
    for (let at = first; at < last; at += stride) if (values[at] < seaLevel) land[at] = 1;
  }
  for (let row = 1; row < height - 1; row++) markLine(row * width, (row + 1) * width - 1, 1);
  for (let column = 1; column < width - 1; column++) markLine(column, (height - 1) * width + column, width);
  return land;
}

/** The cells of the two largest connected parts. It clears the mask, whose border must be empty. */
function largestRegions(mask: Uint8Array, width: number): number[][] {
  const sides = [-1, 1, -width, width];
  const regions: number[][] = [];
  for (let start = mask.indexOf(1); start >= 0; start = mask.indexOf(1, start)) {
    const region = [start];
    mask[start] = 0;
    for (let next = 0; next < region.length; next++) {
      for (let side = 0; side < 4; side++) {
        const at = region[next] + sides[side];
        if (!mask[at]) continue;
        mask[at] = 0;
        region.push(at);
      }
    }
    if (region.length >= MIN_ISLAND_SHARE * mask.length) regions.push(region);
  }
  return regions.sort((a, b) => b.length - a.length).slice(0, 2);
}

/** The affine map that gives the island a region's centre and spread. */
function matchMoments(region: readonly number[], width: number, stride: number): Homography {
  let [x, y, xx, xy, yy] = [0, 0, 0, 0, 0];
  for (let index = 0; index < region.length; index++) {
    const column = region[index] % width;
    const row = (region[index] - column) / width;
    x += column;
    y += row;
    xx += column * column;
    xy += column * row;
    yy += row * row;
  }
  const count = region.length;
  x /= count;
  y /= count;
  // A disc's standard deviation is half its radius.
  const scale = (2 * stride) / ISLAND_RADIUS;
  const across = Math.sqrt(xx / count - x * x);
  const skew = (xy / count - x * y) / across;
  const down = Math.sqrt(yy / count - y * y - skew * skew);
  return [scale * across, 0, (x + 0.5) * stride, scale * skew, scale * down, (y + 0.5) * stride, 0, 0, 1];
}

/** The outline of each large stretch of land that the sea surrounds. */
export function findLandmasses(planes: Planes): Homography[] {
  const stride = Math.ceil(Math.max(planes.width, planes.height) / GRID_LENGTH);
  const grid = bluenessGrid(planes, stride);
  const sorted = bluenessGrid(planes, 2 * stride).values.sort();
  const [warmest, bluest] = [0.02, BLUEST_SHARE].map((share) => sorted[Math.floor(share * sorted.length)]);
  return SEA_LEVELS.flatMap((level) =>
    largestRegions(landBetweenSeas(grid, warmest + level * (bluest - warmest)), grid.width),
  ).map((region) => matchMoments(region, grid.width, stride));
}
