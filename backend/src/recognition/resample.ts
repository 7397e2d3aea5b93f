import { distance, project, type Homography } from "@island/shared";
import type { Photo } from "./photo";

/** How many samples keep an output pixel from aliasing. Five or ten make a square grid that is turned off the axes. */
function tapsFor(map: Homography, width: number, height: number): number {
  const [x, y] = [width / 2, height / 2];
  const middle = project(map, { x, y });
  const stretch = Math.max(
    distance(middle, project(map, { x: x + 1, y })),
    distance(middle, project(map, { x, y: y + 1 })),
  );
  if (stretch < 2.4) return 1;
  return stretch < 4 ? 5 : 10;
}

/** Each output pixel is blended from the four pixels around its middle. */
function interpolate(photo: Photo, map: Homography, width: number, height: number): Float32Array {
  const { pixels } = photo;
  const [a, b, c, d, e, f, g, h, i] = Float64Array.from(map);
  const area = width * height;
  const planes = new Float32Array(3 * area).fill(NaN);
  const [lastX, lastY, stride] = [photo.width - 1, photo.height - 1, 3 * photo.width];
  for (let y = 0.5, at = 0; y < height; y++) {
    for (let x = 0.5; x < width; x++, at++) {
      const scale = 1 / (g * x + h * y + i);
      const u = (a * x + b * y + c) * scale - 0.5;
      const v = (d * x + e * y + f) * scale - 0.5;
      if (!(u >= 0 && v >= 0 && u < lastX && v < lastY)) continue;
      const right = u - (u | 0);
      const low = v - (v | 0);
      for (let channel = 0, top = (v | 0) * stride + (u | 0) * 3; channel < 3; channel++, top++) {
        const upper = pixels[top] + right * (pixels[top + 3] - pixels[top]);
        const lower = pixels[top + stride] + right * (pixels[top + stride + 3] - pixels[top + stride]);
        planes[at + channel * area] = upper + low * (lower - upper);
      }
    }
  }
  return planes;
}

/** Each output pixel is the mean of `taps` pixels spread over it, no two in one row or column. */
function average(photo: Photo, map: Homography, width: number, height: number, taps: number): Float32Array {
  const { pixels, width: columns, height: rows } = photo;
  const [a, b, c, d, e, f, g, h, i] = Float64Array.from(map);
  const area = width * height;
  const planes = new Float32Array(3 * area);
  const across = Float64Array.from({ length: taps }, (_, tap) => (tap + 0.5) / taps);
  const down = across.map((_, tap) => across[(3 * tap + 1) % taps]);
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++, at++) {
      let red = 0;
      let green = 0;
      let blue = 0;
      let count = 0;
      for (let tap = 0; tap < taps; tap++) {
        const x = column + across[tap];
        const y = row + down[tap];
        const scale = 1 / (g * x + h * y + i);
        const u = (a * x + b * y + c) * scale;
        const v = (d * x + e * y + f) * scale;
        if (!(u >= 0 && v >= 0 && u < columns && v < rows)) continue;
        const pixel = 3 * ((v | 0) * columns + (u | 0));
        red += pixels[pixel];
        green += pixels[pixel + 1];
        blue += pixels[pixel + 2];
        count++;
      }
      const share = 1 / count;
      planes[at] = red * share;
      planes[at + area] = green * share;
      planes[at + 2 * area] = blue * share;
    }
  }
  return planes;
}

/**
 * The photo seen through `map`, which takes output pixels to the photo's: a red, a green and a blue plane.
 * A pixel that falls outside the photo is NaN.
 */
export function resample(photo: Photo, map: Homography, width: number, height: number): Float32Array {
  const taps = tapsFor(map, width, height);
  return taps > 1 ? average(photo, map, width, height, taps) : interpolate(photo, map, width, height);
}
