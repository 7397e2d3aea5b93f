import type { HarborType } from "@island/shared";
import { ORIGIN } from "../src/recognition/patches";
import {
  colourBetween,
  css,
  lighter,
  line,
  outline,
  oval,
  placed,
  plaque,
  type Brush,
  type Colour,
} from "./brush";
import { drawResource } from "./drawResource";
import type { Edition } from "./edition";
import { FONTS, print, setFont } from "./lettering";
import type { Sampler } from "./sampler";

/** Lengths other than `radius` are in sign radii. */
export interface SignStyle {
  /** What the picture is printed on. */
  ground: "sail" | "disc" | "plaque" | "water";
  radius: number;
  paper: Colour;
  ink: Colour;
  oneColour: boolean;
  font: string;
  pictureSize: number;
  /** Where the rate stands: 1 under the picture, -1 over it, or 0 for nowhere. */
  rateSide: number;
  rateHeight: number;
  /** Whether a 3:1 harbor has "?" for its picture. */
  questioning: boolean;
}

const GROUNDS: Record<Edition["sea"], SignStyle["ground"][]> = {
  frame: ["sail", "sail", "sail", "sail", "sail", "water", "water", "disc"],
  tiles: ["disc", "disc", "disc", "disc", "sail", "water"],
  screen: ["sail", "sail", "disc", "plaque"],
};

/** A large sign that a person reads at a glance. */
export const PLAIN_SIGN: SignStyle = {
  ground: "disc",
  radius: 0.32,
  paper: [45, 40, 90],
  ink: [30, 15, 14],
  oneColour: false,
  font: "lato-900",
  pictureSize: 0.55,
  rateSide: 1,
  rateHeight: 0.36,
  questioning: false,
};

export function inventSignStyle({ sea }: Edition, sampler: Sampler): SignStyle {
  const ground = sampler.pick(GROUNDS[sea]);
  const rateSide = sampler.chance(ground === "disc" ? 0.55 : 0.08) ? 0 : sampler.pick([1, 1, -1]);
  return {
    ground,
    radius:
      sea === "frame"
        ? sampler.between(0.17, 0.28) * (ground === "sail" ? 1 : 1.2)
        : sampler.between(0.22, 0.42),
    paper: colourBetween([28, 0, ground === "water" ? 85 : 70], [55, 60, 97], sampler),
    ink: colourBetween([0, 0, 5], [40, 45, 30], sampler),
    oneColour: ground !== "water" && sampler.chance(sea === "screen" ? 0.55 : 0.03),
    font: sampler.pick(FONTS),
    pictureSize: rateSide ? sampler.between(0.42, 0.7) : sampler.between(0.55, 0.85),
    rateSide,
    rateHeight: sampler.between(0.25, 0.48),
    questioning: ground !== "water" && sampler.chance(0.6),
  };
}

function drawShip(brush: Brush, paper: Colour, sampler: Sampler): void {
  const timber = colourBetween([8, 20, 24], [42, 65, 56], sampler);
  const length = sampler.between(0.8, 1.5);
  placed(brush, ORIGIN, sampler.normal(0.55), () => {
    const keel = { x: sampler.normal(0.25), y: sampler.between(0.9, 1.2) };
    oval(brush, css(timber), keel, length, sampler.between(0.3, 0.5));
    outline(brush, css(lighter(timber, sampler.normal(25)), 0.7), 0.1);
    for (let plank = 0; plank < 6; plank++)
      oval(
        brush,
        css(lighter(timber, sampler.normal(16))),
        { x: keel.x + sampler.normal(length / 3), y: keel.y + sampler.normal(0.12) },
        0.35,
        0.07,
        sampler.normal(0.4),
      );
  });
  line(brush, css(lighter(timber, -10)), ORIGIN, { x: 0, y: -sampler.between(1, 1.5) }, 0.07);
  const [half, belly] = [sampler.between(0.7, 1), sampler.normal(0.25)];
  const [a, b, c, d] = [
    [-0.9, -1],
    [0.9, -1],
    [1, 0.95],
    [-1, 0.95],
  ].map(([x, y]) => sampler.near({ x: x * half, y }, 0.07));
  brush.beginPath();
  brush.moveTo(a.x, a.y);
  brush.lineTo(b.x, b.y);
  brush.quadraticCurveTo(half * 1.15 + belly, 0, c.x, c.y);
  brush.quadraticCurveTo(0, sampler.between(0.7, 1.4), d.x, d.y);
  brush.quadraticCurveTo(-half * 1.15 + belly, 0, a.x, a.y);
  const lit = sampler.around(ORIGIN, 1.1);
  const cloth = brush.createLinearGradient(0, 0, lit.x, lit.y);
  cloth.addColorStop(0, css(paper));
  cloth.addColorStop(1, css(lighter(paper, -sampler.between(0, 24))));
  brush.fillStyle = cloth;
  brush.fill();
}

function drawGround(brush: Brush, { ground, paper }: SignStyle, sampler: Sampler): void {
  if (ground === "water") return oval(brush, css(paper, sampler.between(0, 0.25)), ORIGIN, 0.7, 0.45);
  if (ground === "sail") drawShip(brush, paper, sampler);
  else plaque(brush, css(paper), 1.05, 1.05, ground === "disc" ? 1.05 : 0.25);
  outline(brush, css(lighter(paper, -45), sampler.between(0, 0.7)), sampler.between(0.03, 0.1));
}

/** A harbor's sign, upright around the origin. */
export function drawSign(brush: Brush, type: HarborType, style: SignStyle, sampler: Sampler): void {
  const { ground, paper, ink, pictureSize, rateSide, rateHeight } = style;
  const generic = type === "generic3";
  brush.scale(style.radius, style.radius);
  drawGround(brush, style, sampler);
  setFont(brush, style.font);
  brush.fillStyle = css(ink);
  if (generic && !style.questioning) {
    print(brush, "3:1", sampler.normal(0.08), sampler.between(0.42, 0.8));
    return;
  }
  if (rateSide)
    print(
      brush,
      generic ? "3:1" : "2:1",
      rateSide * (generic ? 0.45 : 0.6),
      rateHeight * (generic ? 1.3 : 1),
    );
  const y = -rateSide * sampler.between(0.2, 0.38);
  if (generic) print(brush, "?", 1.4 * y, pictureSize * (rateSide ? 1.15 : 1.8));
  else
    placed(brush, { x: 0, y }, sampler.normal(0.12), () => {
      brush.scale(pictureSize, pictureSize);
      drawResource(
        brush,
        type,
        { paper, ink: style.oneColour ? ink : undefined, halo: ground === "water" },
        sampler,
      );
    });
}
