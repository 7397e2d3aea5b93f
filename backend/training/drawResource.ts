// Small pictures of the five resources, each about two units wide, and never twice the same.
import type { Point, Resource } from "@island/shared";
import { ORIGIN } from "../src/recognition/patches";
import {
  along,
  colourBetween,
  css,
  lighter,
  outline,
  polygon,
  trace,
  type Brush,
  type Colour,
} from "./brush";
import type { Sampler } from "./sampler";

interface Shape {
  points: Point[];
  colour: Colour;
  /** Shading, which gets no outline and which a one-colour print leaves out. */
  shading?: boolean;
}

export interface Printing {
  /** Set for a print in one colour. */
  ink?: Colour;
  paper: Colour;
  /** A pale glow, which sets a picture off from open water. */
  halo?: boolean;
}

function times<T>(count: number, make: (index: number) => T | T[]): T[] {
  return Array.from({ length: count }, (_, index) => index).flatMap(make);
}

function blob(colour: Colour, { x, y }: Point, wide: number, tall = wide, corners = 10): Shape {
  const step = (2 * Math.PI) / corners;
  return {
    colour,
    points: times(corners, (at) => ({
      x: x + wide * Math.cos(at * step),
      y: y + tall * Math.sin(at * step),
    })),
  };
}

function bar(colour: Colour, from: Point, to: Point, width: number): Shape {
  const scale = width / 2 / Math.hypot(to.x - from.x, to.y - from.y);
  const beside = ({ x, y }: Point, side: number): Point => ({
    x: x + side * scale * (to.y - from.y),
    y: y - side * scale * (to.x - from.x),
  });
  return { colour, points: [beside(from, 1), beside(to, 1), beside(to, -1), beside(from, -1)] };
}

function shading(shape: Shape): Shape {
  return { ...shape, shading: true };
}

function roughened(shape: Shape, spread: number, sampler: Sampler): Shape {
  return { ...shape, points: shape.points.map((point) => sampler.near(point, spread)) };
}

/** The middles of things piled in centred rows, the bottom row first. */
function pile(rows: readonly number[], width: number, height: number): Point[] {
  return rows.flatMap((count, row) =>
    times(count, (at) => ({ x: (at - (count - 1) / 2) * width, y: ((rows.length - 1) / 2 - row) * height })),
  );
}

function logs(sampler: Sampler): Shape[] {
  const bark = colourBetween([14, 28, 17], [42, 62, 42], sampler);
  const sawn = sampler.chance(0.75) ? colourBetween([32, 40, 55], [52, 75, 80], sampler) : lighter(bark, 14);
  const rows = sampler.pick([[1], [2], [3], [2, 1], [2, 1], [3, 2], [3, 2], [3, 2, 1]]);
  const girth = sampler.between(0.55, 0.75) / Math.sqrt(rows[0]);
  const half = { x: sampler.between(0.4, 0.7), y: -sampler.between(0.15, 0.45) };
  const sheen = lighter(bark, sampler.between(4, 24));
  return pile(rows, 0.85 * girth, 0.85 * girth).flatMap(({ x, y }) => {
    const end = (side: number, lift = 0): Point => ({
      x: x + side * half.x,
      y: y + 0.3 * x + side * half.y - lift,
    });
    return [
      bar(lighter(bark, sampler.normal(4)), end(-1), end(1), girth),
      shading(bar(sheen, end(-1, girth / 4), end(1, girth / 4), girth / 3)),
      blob(sawn, end(-1), girth * 0.42, girth / 2),
    ];
  });
}

function fir(sampler: Sampler): Shape[] {
  const needles = colourBetween([95, 35, 18], [150, 70, 42], sampler);
  const spread = sampler.between(0.6, 0.85);
  const tiers = [0, 1, 2].map((tier) => {
    const [x, y] = [spread * (1 - tier / 4), 0.6 - 0.45 * tier];
    return {
      colour: needles,
      points: [
        { x: -x, y },
        { x, y },
        { x: 0, y: y - 0.8 },
      ],
    };
  });
  return [bar([25, 45, 26], ORIGIN, { x: 0, y: 1 }, 0.25), ...tiers];
}

function sheep(sampler: Sampler): Shape[] {
  const wool = sampler.chance(0.5)
    ? colourBetween([30, 0, 66], [60, 25, 96], sampler)
    : colourBetween([38, 6, 32], [68, 36, 60], sampler);
  const skin = lighter(wool, -sampler.between(0, wool[2] * 0.8));
  const [wide, tall, hoof] = [
    sampler.between(0.65, 0.85),
    sampler.between(0.38, 0.55),
    sampler.between(0.65, 0.9),
  ];
  const head = { x: -wide * sampler.between(0.75, 1.1), y: sampler.between(-0.65, 0.15) };
  const grass = blob(
    colourBetween([65, 30, 24], [120, 55, 48], sampler),
    { x: 0, y: hoof + 0.05 },
    0.9,
    0.17,
  );
  return [
    ...(sampler.chance(0.45) ? [shading(roughened(grass, 0.05, sampler))] : []),
    ...[-0.7, -0.4, 0.45, 0.75].map((share) =>
      bar(
        skin,
        { x: share * wide, y: 0 },
        sampler.near({ x: share * wide, y: hoof }, 0.04),
        sampler.between(0.1, 0.18),
      ),
    ),
    roughened(blob(wool, ORIGIN, wide, tall, 14), 0.03, sampler),
    shading(blob(lighter(wool, -sampler.between(4, 22)), { x: 0, y: tall / 2 }, wide * 0.75, tall / 2)),
    ...times(5, () => shading(blob(lighter(wool, sampler.normal(8)), sampler.near(ORIGIN, 0.2), 0.14))),
    blob(sampler.pick([wool, skin]), head, 0.3, 0.24),
    blob(skin, { x: head.x + 0.22, y: head.y - 0.15 }, 0.14, 0.08),
  ];
}

function straw(sampler: Sampler): Colour {
  return colourBetween([32, 45, 40], [54, 95, 64], sampler);
}

function sheaf(sampler: Sampler): Shape[] {
  const gold = straw(sampler);
  const [crown, foot, waist] = [
    sampler.between(0.35, 0.8),
    sampler.between(0.2, 0.6),
    sampler.between(0, 0.35),
  ];
  const stem = lighter(gold, -sampler.between(0, 14));
  const stalks = times(9, (stalk) => {
    const side = stalk / 4 - 1;
    const tie = { x: 0.13 * side, y: waist };
    const ear = sampler.near({ x: crown * side, y: -0.85 + 0.35 * side ** 2 }, 0.06);
    return [
      bar(lighter(stem, sampler.normal(5)), tie, { x: foot * side, y: 1 - 0.1 * side ** 2 }, 0.16),
      bar(lighter(gold, sampler.normal(5)), tie, ear, 0.15),
      blob(lighter(gold, sampler.normal(7)), ear, 0.14, 0.22, 6),
    ];
  });
  return [...stalks, bar(lighter(gold, -20), { x: -0.22, y: waist }, { x: 0.22, y: waist }, 0.12)];
}

function ears(sampler: Sampler): Shape[] {
  const gold = straw(sampler);
  const [root, girth] = [{ x: sampler.normal(0.25), y: 1 }, sampler.between(0.11, 0.26)];
  return sampler.pick([[0.2], [-0.4, 0.5], [-0.7, 0, 0.7]]).flatMap((lean) => {
    const tip = { x: lean, y: -0.9 };
    const grains = times(8, (grain) => {
      const from = along(root, tip, 0.4 + 0.16 * (grain >> 1));
      return bar(gold, from, { x: from.x + (grain % 2 ? 0.3 : -0.3), y: from.y - 0.3 }, girth);
    });
    const leaf = bar(gold, root, { x: sampler.pick([-0.8, 0.8]), y: sampler.between(0, 0.5) }, girth);
    return [bar(gold, root, tip, 0.12), ...grains, ...(sampler.chance(0.5) ? [leaf] : [])];
  });
}

function bricks(sampler: Sampler): Shape[] {
  const clay = colourBetween([-4, 38, 32], [24, 85, 58], sampler);
  const heaped = sampler.chance(0.5);
  const rows = sampler.pick(
    heaped
      ? [
          [2, 3, 2],
          [3, 2],
          [2, 3, 1],
        ]
      : [
          [2, 1],
          [3, 2],
          [3, 2, 1],
          [2, 3, 2],
          [2, 3, 2],
          [2, 2],
        ],
  );
  const length = 1.9 / Math.max(...rows);
  const height = length * sampler.between(0.42, 0.62);
  return pile(rows, length * (heaped ? 0.9 : 1.06), height * (heaped ? 0.85 : 1.12)).flatMap((middle) => {
    const { x, y } = sampler.near(middle, heaped ? 0.06 : 0.005);
    const slope = heaped ? sampler.normal(0.15) : 0;
    const end = (side: number, drop = 0): Point => ({
      x: x + (side * length) / 2,
      y: y + side * slope + drop,
    });
    return [
      bar(lighter(clay, sampler.normal(5)), end(-1), end(1), height),
      shading(
        bar(
          lighter(clay, -sampler.between(3, 22)),
          end(-1, height * 0.38),
          end(1, height * 0.38),
          height / 4,
        ),
      ),
    ];
  });
}

function rocks(sampler: Sampler): Shape[] {
  const stone: Colour = [
    sampler.pick([40, 55, 70, 150, 220, 260]),
    sampler.between(0, 19),
    sampler.between(18, 56),
  ];
  const rows = sampler.pick([[1], [1], [1], [1], [2, 1], [3, 2], [3, 1]]);
  const wide = sampler.between(0.8, 1.05) / rows[0] ** 0.9;
  const tall = wide * sampler.between(rows[0] > 1 ? 0.8 : 0.5, 0.95);
  const [contrast, grain] = [sampler.between(6, 22), sampler.around(ORIGIN, wide / 3)];
  return pile(rows, 1.8 * wide, 1.5 * tall).flatMap((middle) => [
    roughened(blob(lighter(stone, sampler.normal(4)), middle, wide, tall, 8), wide / 10, sampler),
    ...times(Math.ceil(16 / rows[0] ** 2), () => {
      const { x, y } = sampler.around(ORIGIN, 0.7 * Math.sqrt(sampler.random()));
      const end = (side: number): Point =>
        sampler.near(
          { x: middle.x + x * wide + side * grain.x, y: middle.y + y * tall + (side * grain.y) / 2 },
          wide / 12,
        );
      return shading(
        bar(
          lighter(stone, sampler.normal(contrast) - 10 * y),
          end(-0.7),
          end(0.7),
          wide * sampler.between(0.08, 0.3),
        ),
      );
    }),
  ]);
}

/** Boxes mostly paint the first of each pair. One-colour emblems favour the second. */
const SUBJECTS: Record<Resource, ((sampler: Sampler) => Shape[])[]> = {
  wood: [logs, fir],
  sheep: [sheep, sheep],
  wheat: [sheaf, ears],
  brick: [bricks, bricks],
  ore: [rocks, rocks],
};

export function drawResource(
  brush: Brush,
  resource: Resource,
  { ink, paper, halo }: Printing,
  sampler: Sampler,
): void {
  const shapes = SUBJECTS[resource][Number(sampler.chance(ink ? 0.7 : 0.1))](sampler);
  const edge = ink
    ? css(paper, resource === "wheat" ? 0 : sampler.between(0, 0.8))
    : css([30, 20, 12], Math.max(0, sampler.between(-0.2, resource === "wheat" ? 0.3 : 0.8)));
  brush.save();
  brush.scale(sampler.pick([-1, 1]), sampler.between(0.85, 1.1));
  brush.lineJoin = "round";
  for (const { points } of halo ? shapes.filter((shape) => !shape.shading) : []) {
    trace(brush, points);
    outline(brush, css(paper, 0.55), 0.36);
  }
  for (const shape of shapes) {
    if (ink && shape.shading) continue;
    polygon(brush, css(ink ?? shape.colour), shape.points);
    if (!shape.shading) outline(brush, edge, 0.06);
  }
  brush.restore();
}
