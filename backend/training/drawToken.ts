import { isRed, pipsOf, type Point } from "@island/shared";
import { ORIGIN } from "../src/recognition/patches";
import { colourBetween, css, lighter, line, oval, placed, plaque, type Brush, type Colour } from "./brush";
import { FONTS, print, setFont } from "./lettering";
import type { Sampler } from "./sampler";

/** Lengths other than `radius` are in token radii. */
export interface TokenStyle {
  font: string;
  radius: number;
  face: Colour;
  black: Colour;
  red: Colour;
  marks: "pips" | "dot" | "underline";
  lettered: boolean;
  height: number;
  /** How much smaller the rarest numbers are printed. */
  taper: number;
  narrowing: number;
  pipRadius: number;
  ringed: boolean;
  square: boolean;
}

export function inventTokenStyle(onScreen: boolean, sampler: Sampler): TokenStyle {
  const marks = sampler.pick(["pips", "pips", "pips", "pips", "dot", "dot", "dot", "underline"] as const);
  const lettered = sampler.chance(marks === "pips" ? 0.35 : 0.12);
  const tallest = lettered ? 0.88 : marks === "pips" ? 1.12 : 1.35;
  return {
    font: sampler.pick(FONTS),
    radius: onScreen ? sampler.between(0.27, 0.4) : sampler.between(0.24, 0.33),
    face: onScreen
      ? colourBetween([30, 0, 82], [56, 50, 100], sampler)
      : colourBetween([30, 20, 64], [56, 72, 93], sampler),
    black: colourBetween([0, 0, 4], [140, onScreen ? 90 : 20, 22], sampler),
    red: colourBetween([-14, 55, 33], [12, 90, 54], sampler),
    marks,
    lettered,
    height: tallest * sampler.between(0.76, 1),
    taper: sampler.chance(0.35) ? 0 : sampler.between(0.15, 0.5),
    narrowing: sampler.between(0.8, 1.1),
    pipRadius: sampler.between(0.045, 0.08),
    ringed: sampler.chance(0.12),
    square: onScreen && sampler.chance(0.5),
  };
}

function printFace(brush: Brush, number: number, style: TokenStyle, sampler: Sampler): void {
  const ink = css(isRed(number) ? style.red : style.black);
  const pips = pipsOf(number);
  const height = style.height * (1 - (style.taper * (5 - pips)) / 4);
  const middle = (style.marks === "pips" ? -0.12 : 0) + (style.lettered ? 0.12 : 0) + sampler.normal(0.03);
  const foot = middle + height / 2;
  setFont(brush, style.font);
  brush.fillStyle = ink;
  const width = print(brush, String(number), middle, height, style.narrowing);
  if (style.lettered) {
    brush.fillStyle = sampler.chance(0.5) ? ink : css(style.black);
    print(brush, sampler.pick([..."ABCDEFGHIJKLMNOPQR"]), middle - height / 2 - 0.24, 0.25, 1);
  }
  if (style.marks === "pips") {
    const y = foot + sampler.between(0.14, 0.24);
    for (let pip = 0; pip < pips; pip++)
      oval(brush, ink, { x: (pip - (pips - 1) / 2) * 2.7 * style.pipRadius, y }, style.pipRadius);
  } else if (number === 6 || number === 9) {
    if (style.marks === "dot")
      oval(brush, ink, { x: width / 2 + 0.1, y: foot - 0.08 }, sampler.between(0.08, 0.12));
    else line(brush, ink, { x: -width / 2, y: foot + 0.13 }, { x: width / 2, y: foot + 0.13 }, 0.08);
  }
}

/** `lean` is where the token's edge and shadow fall. */
export function drawToken(
  brush: Brush,
  at: Point,
  number: number,
  style: TokenStyle,
  lean: Point,
  sampler: Sampler,
): void {
  const { radius, face } = style;
  const below = (depth: number): Point => ({ x: at.x + lean.x * depth, y: at.y + lean.y * depth });
  const turn = sampler.angle();
  const blank = (fill: string, centre: Point, half: number): void =>
    placed(brush, centre, turn, () => plaque(brush, fill, half, half, style.square ? half / 4 : half));
  blank(css([0, 0, 0], sampler.between(0.1, 0.5)), below(1.7), radius * 1.03);
  blank(css(lighter(face, -sampler.between(5, 45))), below(1), radius);
  blank(css(face), at, radius);
  placed(brush, at, turn, () => {
    brush.scale(radius, radius);
    if (style.ringed) {
      oval(brush, css(lighter(face, -35)), ORIGIN, 0.97);
      oval(brush, css(face), ORIGIN, 0.9);
    }
    printFace(brush, number, style, sampler);
  });
}
