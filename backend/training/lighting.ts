import type { Point } from "@island/shared";
import sharp, { type Sharp } from "sharp";
import type { Photo } from "../src/recognition/photo";
import type { Sampler } from "./sampler";

/** What the room and the camera do to a picture. Places and lengths are in fractions of its size. */
export interface Lighting {
  /** Multiplies red, green and blue. */
  gain?: readonly number[];
  saturation?: number;
  gamma?: number;
  /** Everything on one side of a line is multiplied by `gain`. */
  shadow?: { through: Point; angle: number; softness: number; gain: readonly number[] };
  /** A reflection, which washes colours toward `colour`. */
  glare?: { at: Point; radius: number; strength: number; colour: readonly number[]; sparkle: number };
  /** What black becomes, through haze or a photo filter. */
  veil?: readonly number[];
  /** The stripes of a photographed screen: waves across and down the picture, and their depth. */
  moire?: { waves: Point; depth: number };
  noise?: number;
}

const MIDDLE = { x: 0.5, y: 0.5 };

export function mildLighting(sampler: Sampler): Lighting {
  return {
    gain: [1, sampler.between(0.95, 1), sampler.between(0.86, 1)],
    shadow: { through: MIDDLE, angle: sampler.angle(), softness: 0.9, gain: [0.8, 0.8, 0.8] },
    noise: 3,
  };
}

export function harshLighting(sampler: Sampler): Lighting {
  const cast = sampler.chance(0.35) ? 0.28 : 0.08;
  const exposure = sampler.chance(0.25) ? sampler.between(0.25, 0.7) : sampler.between(0.7, 1.3);
  const warmth = sampler.normal(cast) + cast / 2;
  const shade = sampler.between(0.3, 1);
  const tinted = (level: number, spread: number): number[] =>
    [0, 1, 2].map(() => level * Math.exp(sampler.normal(spread)));
  const gain = [0.4 * warmth, sampler.normal(cast / 2), -1.2 * warmth].map(
    (shift) => exposure * Math.exp(shift),
  );
  return {
    gain,
    saturation: sampler.between(0.6, 1.45),
    gamma: Math.exp(sampler.normal(0.2)),
    shadow: {
      through: sampler.near(MIDDLE, 0.15),
      angle: sampler.angle(),
      softness: sampler.pick([0.01, 0.05, 0.3, 0.8]),
      gain: tinted(shade, 0.07),
    },
    glare: sampler.chance(0.55)
      ? {
          at: sampler.near(MIDDLE, 0.2),
          radius: sampler.between(0.06, 0.35),
          strength: sampler.between(0.2, 0.85),
          colour: sampler.chance(0.5)
            ? tinted(245, 0.05)
            : gain.map((level) => 255 * Math.sqrt(level / Math.max(...gain))),
          sparkle: sampler.between(0, 0.35),
        }
      : undefined,
    veil: sampler.chance(0.25) ? tinted(sampler.between(10, 55) * exposure, 0.45) : undefined,
    moire: sampler.chance(0.06)
      ? { waves: sampler.around(MIDDLE, sampler.between(15, 120)), depth: sampler.between(0.04, 0.14) }
      : undefined,
    noise: sampler.between(0, 9) * Math.sqrt(exposure),
  };
}

export function relight({ pixels, width, height }: Photo, lighting: Lighting, sampler: Sampler): Photo {
  const { gain = [1, 1, 1], saturation = 1, gamma = 1, shadow, glare, veil, moire, noise = 0 } = lighting;
  const curve = Float32Array.from({ length: 256 }, (_, level) => 255 * (level / 255) ** gamma);
  const [cos, sin] = [Math.cos(shadow?.angle ?? 0), Math.sin(shadow?.angle ?? 0)];
  const lit = new Uint8ClampedArray(pixels.length);
  for (let at = 0; at < pixels.length; at += 3) {
    const x = ((at / 3) % width) / width;
    const y = at / 3 / width / height;
    const side = shadow ? ((x - shadow.through.x) * cos + (y - shadow.through.y) * sin) / shadow.softness : 0;
    const shade = Math.max(0, Math.min(1, 0.5 + side));
    const grain = sampler.random() + sampler.random() - 1;
    const away = glare ? ((x - glare.at.x) ** 2 + (y - glare.at.y) ** 2) / glare.radius ** 2 : 0;
    const wash = glare ? glare.strength * Math.exp(-away) * (1 + glare.sparkle * grain) : 0;
    const stripe = moire
      ? 1 + moire.depth * Math.sin(2 * Math.PI * (x * moire.waves.x + y * moire.waves.y))
      : 1;
    const grey = (curve[pixels[at]] + curve[pixels[at + 1]] + curve[pixels[at + 2]]) / 3;
    for (let channel = 0; channel < 3; channel++) {
      let level = (grey + saturation * (curve[pixels[at + channel]] - grey)) * gain[channel] * stripe;
      if (shadow) level *= 1 + shade * (shadow.gain[channel] - 1);
      if (glare) level += wash * (glare.colour[channel] - level);
      if (veil) level += veil[channel] * (1 - level / 255);
      lit[at + channel] = level + noise * (2 * grain + sampler.random() - 0.5);
    }
  }
  return { pixels: new Uint8Array(lit.buffer), width, height };
}

export function encoder({ pixels, width, height }: Photo): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}
