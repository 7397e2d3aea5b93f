import type { Nets } from "../src/recognition/nets";
import { observeBoard, type Observation } from "../src/recognition/observe";
import { decodePhoto, type Photo } from "../src/recognition/photo";
import type { Point } from "@island/shared";
import { mean } from "../src/recognition/statistics";
import { Sampler } from "./sampler";
import type { LabelledPhoto } from "./labelledPhotos";
import { encoder, relight, type Lighting } from "./lighting";
import { slipHandles } from "./slip";

export interface Condition {
  slip: number;
  spoil?: (photo: Photo, corners: readonly Point[], sampler: Sampler) => Promise<Uint8Array>;
}

export interface Sighting {
  photo: Omit<LabelledPhoto, "image">;
  /** Null where the scan failed. */
  observation: Observation | null;
}

function lit(lighting: (middle: Point, span: number, sampler: Sampler) => Lighting): Condition {
  return {
    slip: 0.3,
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
  "as taken": { slip: 0.2 },
  "slip 0.3": { slip: 0.3 },
  "half in shadow": lit((through, _, sampler) => ({
    shadow: { through, angle: sampler.angle(), softness: 0.03, gain: [0.4, 0.4, 0.45] },
  })),
  "glare patch": lit((middle, span, sampler) => ({
    glare: {
      at: sampler.around(middle, span * sampler.between(0, 0.7)),
      radius: 0.4 * span,
      strength: 0.75,
      colour: [255, 255, 255],
      sparkle: 0,
    },
  })),
  "dim warm light": lit(() => ({ gain: [0.5, 0.38, 0.22], noise: 4 })),
  "900 px, quality 55": {
    slip: 0.3,
    spoil: (photo) =>
      encoder(photo)
        .resize(900, 900, { fit: "inside", withoutEnlargement: true })
        .jpeg({ quality: 55 })
        .toBuffer(),
  },
} satisfies Record<string, Condition>;

/** Looks at each photo once, under the condition. */
export async function sightPhotos(
  nets: Nets,
  photos: readonly LabelledPhoto[],
  { slip, spoil }: Condition,
  seed: number,
): Promise<Sighting[]> {
  const sampler = new Sampler(seed);
  const sightings: Sighting[] = [];
  for (const { image, ...photo } of photos) {
    let picture = await decodePhoto(image);
    if (spoil) picture = await decodePhoto(await spoil(picture, photo.corners, sampler));
    const seen = await observeBoard(nets, picture, slipHandles(photo.corners, slip, sampler));
    sightings.push({ photo, observation: "reason" in seen ? null : seen });
  }
  return sightings;
}
