import type { Point } from "@island/shared";
import sharp, { type Sharp } from "sharp";
import type { Photo } from "../src/recognition/photo";
import type { Dice } from "./dice";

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
  noise?: number;
}

const MIDDLE = { x: 0.5, y: 0.5 };

export function mildLighting(dice: Dice): Lighting {
  return {
    gain: [1, dice.between(0.95, 1), dice.between(0.86, 1)],
    shadow: { through: MIDDLE, angle: dice.angle(), softness: 0.9, gain: [0.8, 0.8, 0.8] },
    noise: 3,
  };
}

export function harshLighting(dice: Dice): Lighting {
  const cast = dice.chance(0.35) ? 0.28 : 0.08;
  const exposure = dice.chance(0.25) ? dice.between(0.25, 0.7) : dice.between(0.7, 1.2);
  const warmth = dice.normal(cast) + cast / 2;
  const shade = dice.between(0.3, 1);
  const tinted = (level: number, spread: number): number[] =>
    [0, 1, 2].map(() => level * Math.exp(dice.normal(spread)));
  const gain = [0.4 * warmth, dice.normal(cast / 2), -1.2 * warmth].map(
    (shift) => exposure * Math.exp(shift),
  );
  return {
    gain,
    saturation: dice.between(0.6, 1.45),
    gamma: Math.exp(dice.normal(0.2)),
    shadow: {
      through: dice.near(MIDDLE, 0.15),
      angle: dice.angle(),
      softness: dice.pick([0.01, 0.05, 0.3, 0.8]),
      gain: tinted(shade, 0.07),
    },
    glare: dice.chance(0.55)
      ? {
          at: dice.near(MIDDLE, 0.2),
          radius: dice.between(0.06, 0.35),
          strength: dice.between(0.2, 0.85),
          colour: dice.chance(0.5)
            ? tinted(245, 0.05)
            : gain.map((level) => 255 * Math.sqrt(level / Math.max(...gain))),
          sparkle: dice.between(0, 0.35),
        }
      : undefined,
    noise: dice.between(0, 9) * Math.sqrt(exposure),
  };
}

export function relight({ pixels, width, height }: Photo, lighting: Lighting, dice: Dice): Photo {
  const { gain = [1, 1, 1], saturation = 1, gamma = 1, shadow, glare, noise = 0 } = lighting;
  const curve = Float32Array.from({ length: 256 }, (_, level) => 255 * (level / 255) ** gamma);
  const [cos, sin] = [Math.cos(shadow?.angle ?? 0), Math.sin(shadow?.angle ?? 0)];
  const lit = new Uint8ClampedArray(pixels.length);
  for (let at = 0; at < pixels.length; at += 3) {
    const x = ((at / 3) % width) / width;
    const y = at / 3 / width / height;
    const side = shadow ? ((x - shadow.through.x) * cos + (y - shadow.through.y) * sin) / shadow.softness : 0;
    const shade = Math.max(0, Math.min(1, 0.5 + side));
    const grain = dice.random() + dice.random() - 1;
    const away = glare ? ((x - glare.at.x) ** 2 + (y - glare.at.y) ** 2) / glare.radius ** 2 : 0;
    const wash = glare ? glare.strength * Math.exp(-away) * (1 + glare.sparkle * grain) : 0;
    const grey = (curve[pixels[at]] + curve[pixels[at + 1]] + curve[pixels[at + 2]]) / 3;
    for (let channel = 0; channel < 3; channel++) {
      let level = (grey + saturation * (curve[pixels[at + channel]] - grey)) * gain[channel];
      if (shadow) level *= 1 + shade * (shadow.gain[channel] - 1);
      if (glare) level += wash * (glare.colour[channel] - level);
      lit[at + channel] = level + noise * (2 * grain + dice.random() - 0.5);
    }
  }
  return { pixels: new Uint8Array(lit.buffer), width, height };
}

export function encoder({ pixels, width, height }: Photo): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}
