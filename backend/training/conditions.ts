import type { Point } from "@island/shared";
import type { Photo } from "../src/recognition/photo";
import { mean } from "../src/recognition/statistics";
import { encoder, harshLighting, mildLighting, relight, type Lighting } from "./lighting";
import type { Sampler } from "./sampler";

export interface Condition {
  /** The handles' error, in tile radii, and how often it is drawn for each photo. */
  slip: number;
  draws: number;
  spoil?: (photo: Photo, corners: readonly Point[], sampler: Sampler) => Promise<Uint8Array>;
  /** Whether the photo is cut down around the slipped handles, as the app does before it uploads. */
  cropped?: boolean;
}

function lit(lighting: (middle: Point, span: number, sampler: Sampler) => Lighting): Condition {
  return {
    slip: 0.3,
    draws: 1,
    spoil(photo, corners, sampler) {
      const middle = { x: mean(corners.map(({ x }) => x)), y: mean(corners.map(({ y }) => y)) };
      const span = mean(corners.map(({ x, y }) => Math.hypot(x - middle.x, y - middle.y)));
      return encoder(relight(photo, lighting(middle, span, sampler), sampler))
        .jpeg({ quality: 85 })
        .toBuffer();
    },
  };
}

export const CONDITIONS = {
  taken: { slip: 0.2, draws: 3 },
  cropped: { slip: 0.2, draws: 3, cropped: true },
  sloppy: { slip: 0.3, draws: 1 },
  shadow: lit((through, _, sampler) => ({
    shadow: { through, angle: sampler.angle(), softness: 0.03, gain: [0.4, 0.4, 0.45] },
  })),
  glare: lit((middle, span, sampler) => ({
    glare: {
      at: sampler.around(middle, span * sampler.between(0, 0.7)),
      radius: 0.4 * span,
      strength: 0.75,
      colour: [255, 255, 255],
      sparkle: 0,
    },
  })),
  dim: lit(() => ({ gain: [0.5, 0.38, 0.22], noise: 4 })),
  small: {
    slip: 0.3,
    draws: 1,
    spoil: (photo) =>
      encoder(photo)
        .resize(900, 900, { fit: "inside", withoutEnlargement: true })
        .jpeg({ quality: 55 })
        .toBuffer(),
  },
} satisfies Record<string, Condition>;

/** The photo as a worse camera might have taken it, in any light. */
export async function spoilAnyhow(photo: Photo, sampler: Sampler): Promise<Uint8Array> {
  const size = Math.round(sampler.between(650, 1400));
  const { data, info } = await encoder(photo)
    .resize(size, size, { fit: "inside", withoutEnlargement: true })
    .blur(sampler.chance(0.3) && { sigma: sampler.between(0.5, 1.1), minAmplitude: 0.05 })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const lighting = sampler.chance(0.75) ? harshLighting(sampler) : mildLighting(sampler);
  return encoder(relight({ pixels: data, ...info }, lighting, sampler))
    .jpeg({ quality: Math.round(sampler.between(50, 92)), optimiseCoding: false })
    .toBuffer();
}
