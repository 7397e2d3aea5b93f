import { distance, project, type Homography } from "@island/shared";
import type { Photo } from "./photo";

const MAX_TAPS = 3;

/** How many samples along each axis keep an output pixel from aliasing. */
function tapsFor(map: Homography, width: number, height: number): number {
  const [x, y] = [width / 2, height / 2];
  const middle = project(map, { x, y });
  const stretch = Math.max(
    distance(middle, project(map, { x: x + 1, y })),
    distance(middle, project(map, { x, y: y + 1 })),
  );
  return Math.min(MAX_TAPS, Math.max(1, Math.round(stretch / 1.6)));
}

/**
 * The photo seen through `map`, which takes output pixels to the photo's: a red, a green and a blue plane.
 * A pixel that falls outside the photo is NaN.
 */
export function resample(photo: Photo, map: Homography, width: number, height: number): Float32Array {
  const { pixels } = photo;
  const [a, b, c, d, e, f, g, h, i] = map;
  const area = width * height;
  const planes = new Float32Array(3 * area);
  const taps = tapsFor(map, width, height);
  const [lastX, lastY, stride] = [photo.width - 1, photo.height - 1, 3 * photo.width];
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      let red = 0;
      let green = 0;
      let blue = 0;
      let count = 0;
      for (let down = 0.5; down < taps; down++) {
        for (let across = 0.5; across < taps; across++) {
          const x = column + across / taps;
          const y = row + down / taps;
          const scale = 1 / (g * x + h * y + i);
          const u = (a * x + b * y + c) * scale - 0.5;
          const v = (d * x + e * y + f) * scale - 0.5;
          if (!(u >= 0 && v >= 0 && u < lastX && v < lastY)) continue;
          const right = u - (u | 0);
          const low = v - (v | 0);
          const top = (v | 0) * stride + (u | 0) * 3;
          const bottom = top + stride;
          const se = right * low;
          const ne = right - se;
          const sw = low - se;
          const nw = 1 - right - sw;
          red += nw * pixels[top] + ne * pixels[top + 3] + sw * pixels[bottom] + se * pixels[bottom + 3];
          green +=
            nw * pixels[top + 1] + ne * pixels[top + 4] + sw * pixels[bottom + 1] + se * pixels[bottom + 4];
          blue +=
            nw * pixels[top + 2] + ne * pixels[top + 5] + sw * pixels[bottom + 2] + se * pixels[bottom + 5];
          count++;
        }
      }
      const at = row * width + column;
      planes[at] = red / count;
      planes[at + area] = green / count;
      planes[at + 2 * area] = blue / count;
    }
  }
  return planes;
}
