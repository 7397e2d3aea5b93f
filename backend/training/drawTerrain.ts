import { HEX_CORNERS, RESOURCE_OF, type Point, type Terrain } from "@island/shared";
import { createCanvas, type Canvas } from "@napi-rs/canvas";
import { ORIGIN } from "../src/recognition/patches";
import {
  colourBetween,
  css,
  lighter,
  line,
  outline,
  oval,
  placed,
  polygon,
  trace,
  type Brush,
  type Colour,
} from "./brush";
import { drawResource } from "./drawResource";
import type { Edition } from "./edition";
import type { Sampler } from "./sampler";

/** Wide enough to hold any edition's idea of each terrain. */
const GROUNDS: Record<Terrain, [Colour, Colour]> = {
  forest: [
    [72, 25, 16],
    [150, 60, 35],
  ],
  pasture: [
    [68, 38, 40],
    [102, 70, 58],
  ],
  field: [
    [38, 58, 47],
    [53, 90, 64],
  ],
  hill: [
    [10, 38, 32],
    [29, 72, 56],
  ],
  mountain: [
    [190, 2, 36],
    [290, 19, 64],
  ],
  desert: [
    [35, 28, 54],
    [50, 66, 74],
  ],
};

/** Early editions and screens use flatter, lighter colours for these. */
const LIGHT_GROUNDS: Record<Terrain, [Colour, Colour]> = {
  ...GROUNDS,
  forest: [
    [92, 28, 28],
    [150, 75, 42],
  ],
  pasture: [
    [64, 50, 38],
    [95, 85, 62],
  ],
  field: [
    [43, 70, 42],
    [56, 95, 62],
  ],
  hill: [
    [10, 35, 48],
    [32, 78, 68],
  ],
  mountain: [
    [150, 0, 52],
    [290, 10, 78],
  ],
};

interface Painter {
  brush: Brush;
  sampler: Sampler;
  ground: Colour;
}

function somewhere(sampler: Sampler): Point {
  return sampler.around(ORIGIN, 0.9 * Math.sqrt(sampler.random()));
}

function tint({ sampler, ground }: Painter, contrast: number): Colour {
  return [
    ground[0] + sampler.normal(contrast / 2.5),
    ground[1] + sampler.normal(4),
    ground[2] + sampler.normal(contrast),
  ];
}

function dabs(painter: Painter, count: number, size: number, contrast: number, stretch = 1): void {
  const { brush, sampler } = painter;
  const grain = sampler.angle();
  for (let dab = 0; dab < count; dab++) {
    const radius = size * sampler.between(0.5, 1.5);
    const fill = css(tint(painter, contrast), sampler.between(0.3, 0.8));
    oval(brush, fill, somewhere(sampler), radius * stretch, radius, grain + sampler.normal(0.3));
  }
}

function facets(painter: Painter, count: number, size: number, contrast: number): void {
  const { brush, sampler } = painter;
  for (let facet = 0; facet < count; facet++) {
    const at = somewhere(sampler);
    const reach = size * sampler.between(0.3, 1.3);
    polygon(
      brush,
      css(tint(painter, contrast), 0.8),
      [0, 1, 2, 3].map(() => sampler.near(at, reach)),
    );
  }
}

/** A few clumps of something else: flocks, bushes, ponds, bare earth. */
function clumps({ brush, sampler }: Painter, colour: Colour, count: number, size: number): void {
  for (let clump = sampler.between(-1, count); clump > 0; clump--) {
    const at = somewhere(sampler);
    for (let speck = 0; speck < 9; speck++) {
      const fill = css(lighter(colour, sampler.normal(6)), 0.8);
      oval(brush, fill, sampler.near(at, 0.09), size * sampler.between(0.6, 1.6), size, sampler.angle());
    }
  }
}

const DETAILS: Record<Terrain, (painter: Painter) => void> = {
  forest(painter) {
    const { sampler } = painter;
    dabs(painter, 220, sampler.between(0.03, 0.08), sampler.between(5, 13), sampler.between(1, 2));
    clumps(painter, [sampler.between(20, 75), 45, 36], 3, 0.03);
  },
  pasture(painter) {
    const { sampler } = painter;
    dabs(painter, 50, 0.04, sampler.between(2, 8), 4);
    clumps(painter, [60, 15, 85], 4, sampler.between(0.012, 0.03));
    clumps(painter, [sampler.between(50, 130), 40, 27], 3, 0.022);
  },
  field(painter) {
    const { brush, sampler, ground } = painter;
    const ploughed = sampler.between(0, 0.55);
    for (let plot = 0; plot < 7; plot++) {
      const colour: Colour = sampler.chance(ploughed)
        ? [ground[0] - 9, ground[1] - 18, ground[2] - 15]
        : tint(painter, 5);
      const [half, gap] = [sampler.between(0.2, 0.42), sampler.between(0.045, 0.1)];
      const furrow = css(lighter(colour, -sampler.between(3, 16)), 0.7);
      placed(brush, somewhere(sampler), sampler.angle(), () => {
        brush.fillStyle = css(colour);
        brush.fillRect(-half, -half, 2 * half, 2 * half);
        for (let y = -half; y < half; y += gap) line(brush, furrow, { x: -half, y }, { x: half, y }, gap / 3);
      });
    }
    dabs(painter, 50, 0.022, sampler.between(4, 18));
    clumps(painter, [sampler.between(25, 95), 45, 30], 2, 0.025);
  },
  hill(painter) {
    const { sampler, ground } = painter;
    facets(painter, 40, 0.14, sampler.between(3, 12));
    dabs(painter, 90, 0.025, sampler.between(4, 14), 2.5);
    clumps(painter, lighter(ground, -18), 3, 0.05);
    if (sampler.chance(0.35)) clumps(painter, [sampler.between(60, 100), 45, 42], 7, 0.045);
  },
  mountain(painter) {
    const { sampler } = painter;
    if (sampler.chance(0.4)) clumps(painter, [sampler.between(40, 120), 28, 42], 8, 0.07);
    facets(painter, 90, sampler.between(0.07, 0.16), sampler.between(8, 19));
    clumps(painter, [45, 20, 86], 4, 0.025);
  },
  desert(painter) {
    const { sampler } = painter;
    dabs(painter, 40, 0.04, sampler.between(2, 8), 5);
    if (sampler.chance(0.25)) facets({ ...painter, ground: [38, 15, 50] }, 18, 0.1, 10);
    clumps(painter, [sampler.between(30, 190), 30, 40], 1.5, 0.015);
  },
};

/** Early editions leave most of a tile plain: treetops with dark gaps, or a few streaks and bushes. */
function sparseDetails(terrain: Terrain, painter: Painter): void {
  const { brush, sampler, ground } = painter;
  if (terrain === "forest") {
    const crown = sampler.between(0.04, 0.07);
    for (let tree = 0; tree < 170; tree++) {
      oval(brush, css(tint(painter, 5)), somewhere(sampler), crown);
      outline(brush, css(lighter(ground, -22), 0.8), 0.025);
    }
  } else if (terrain === "mountain") {
    dabs({ ...painter, ground: lighter(ground, -30) }, 45, 0.025, 14, 5);
  } else if (terrain === "hill") {
    dabs({ ...painter, ground: [ground[0] - 8, 48, 36] }, sampler.between(15, 50), 0.028, 9, 4);
  } else if (terrain === "pasture") {
    dabs(
      {
        ...painter,
        ground: sampler.pick<Colour>([
          [120, 45, 22],
          [60, 15, 85],
        ]),
      },
      14,
      0.045,
      4,
    );
  } else {
    dabs({ ...painter, ground: lighter(ground, -15) }, 30, 0.01, 8, 5);
  }
}

/** A screen shows a flat colour with an emblem of its resource. */
function emblem(terrain: Terrain, { brush, sampler, ground }: Painter): void {
  const resource = RESOURCE_OF[terrain];
  if (!resource || sampler.chance(0.25)) return;
  placed(brush, { x: 0, y: -sampler.between(0.4, 0.58) }, 0, () => {
    const size = sampler.between(0.18, 0.3);
    brush.scale(size, size);
    const ink = sampler.chance(0.6) ? lighter(ground, sampler.pick([-20, 35])) : undefined;
    drawResource(brush, resource, { ink, paper: ground }, sampler);
  });
}

/** One tile's face, on a square two tile radii wide. */
export function drawTerrain(
  terrain: Terrain,
  { art, border }: Edition,
  pixelsPerRadius: number,
  sampler: Sampler,
): Canvas {
  const size = 2 * Math.ceil(pixelsPerRadius);
  const canvas = createCanvas(size, size);
  const brush = canvas.getContext("2d");
  brush.setTransform(size / 2, 0, 0, size / 2, size / 2, size / 2);
  const grounds = art === "painted" ? GROUNDS : LIGHT_GROUNDS;
  const painter = { brush, sampler, ground: colourBetween(...grounds[terrain], sampler) };
  polygon(brush, css(painter.ground), HEX_CORNERS, 0.99);
  brush.globalCompositeOperation = "source-atop";
  if (art === "flat") emblem(terrain, painter);
  else {
    dabs(painter, 14, 0.28, 4);
    if (art === "painted") DETAILS[terrain](painter);
    else sparseDetails(terrain, painter);
  }
  if (sampler.chance(0.15))
    oval(brush, css(lighter(painter.ground, 10), 0.7), ORIGIN, sampler.between(0.25, 0.42));
  trace(brush, HEX_CORNERS);
  for (let step = 0; step < 5; step++)
    outline(brush, css(border.sand, step === 0 ? 1 : 0.2), 2 * (border.width + (border.fade * step) / 4));
  if (sampler.chance(0.5)) {
    trace(brush, HEX_CORNERS, 1 - border.width / 0.866);
    outline(brush, css(lighter(painter.ground, -8), 0.45), 0.02);
  }
  return canvas;
}
