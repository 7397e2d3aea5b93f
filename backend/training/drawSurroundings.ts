import { COAST, EDGES, HEX_CORNERS, offshore, TILES, VERTICES, type Point } from "@island/shared";
import { ORIGIN } from "../src/recognition/patches";
import {
  anyColour,
  colourBetween,
  css,
  lighter,
  line,
  oval,
  placed,
  polygon,
  trace,
  type Brush,
  type Colour,
} from "./brush";
import type { Sampler } from "./sampler";

const PLAYER_COLOURS: Colour[] = [
  [355, 75, 42],
  [218, 70, 32],
  [28, 90, 52],
  [45, 25, 90],
  [130, 50, 30],
  [22, 50, 25],
];
const ROBBER_COLOURS: Colour[] = [
  [0, 0, 8],
  [0, 0, 12],
  [40, 5, 45],
  [220, 5, 62],
  [40, 25, 68],
];
const FRAME_OUTLINE = HEX_CORNERS.map(({ x, y }) => ({ x: y, y: x }));

/** Wood grain, cards, dice and crumbs, out to `reach`. */
export function drawTable(brush: Brush, reach: number, cluttered: boolean, sampler: Sampler): void {
  const table = cluttered ? anyColour(sampler) : colourBetween([22, 30, 25], [34, 45, 48], sampler);
  brush.fillStyle = css(table);
  brush.fillRect(-reach, -reach, 2 * reach, 2 * reach);
  for (let streak = 0; streak < 40; streak++) {
    const y = sampler.between(-reach, reach);
    const stroke = css(lighter(table, sampler.normal(6)), 0.5);
    line(
      brush,
      stroke,
      { x: -reach, y },
      { x: reach, y: y + sampler.normal(0.2) },
      sampler.between(0.02, 0.2),
    );
  }
  for (let thing = 0; cluttered && thing < 40; thing++) {
    const at = sampler.around(ORIGIN, sampler.between(5.2, 7.5));
    polygon(
      brush,
      css(anyColour(sampler)),
      [0, 1, 2, 3].map(() => sampler.near(at, 0.4)),
    );
  }
}

export function drawSea(brush: Brush, sand: Colour, tiled: boolean, sampler: Sampler): void {
  const sea = colourBetween([192, 45, 34], [220, 90, 60], sampler);
  polygon(brush, css(sea), FRAME_OUTLINE, sampler.between(5.8, 6.3));
  for (let wave = 0; wave < 120; wave++) {
    const at = sampler.around(ORIGIN, sampler.between(4, 5.1));
    oval(
      brush,
      css(lighter(sea, sampler.normal(8)), 0.4),
      at,
      sampler.between(0.05, 0.25),
      0.025,
      sampler.normal(0.3),
    );
  }
  if (tiled) {
    // Early editions ring the island with loose sea tiles.
    brush.strokeStyle = css(sampler.pick([sand, lighter(sea, -25)]));
    brush.lineWidth = sampler.between(0.02, 0.15);
    COAST.forEach((_, coast) =>
      placed(brush, offshore(coast, Math.sqrt(3) / 2), 0, () => {
        trace(brush, HEX_CORNERS);
        brush.stroke();
      }),
    );
    return;
  }
  const [surf, beach] = [sampler.between(0, 0.25), sampler.between(0, 0.2)];
  for (const scale of [1.2, 1.35, 1.5])
    for (const tile of TILES.filter(({ neighbours }) => neighbours.length < 6))
      placed(brush, tile, 0, () => polygon(brush, css(lighter(sea, 28), surf), HEX_CORNERS, scale));
  for (const site of COAST) {
    const [from, to] = site.vertices.map((vertex) => VERTICES[vertex]);
    line(brush, css(sand), from, to, 2 * beach);
    for (let cove = 0; cove < 4; cove++)
      oval(brush, css(sand), sampler.near(site, 0.16), beach * sampler.random());
  }
}

/** Two jetties and a ship or a round sign at each of the coast positions. */
export function drawHarbors(brush: Brush, coasts: readonly number[], sampler: Sampler): void {
  const timber = colourBetween([22, 15, 22], [45, 55, 68], sampler);
  const sail = colourBetween([30, 5, 72], [55, 50, 95], sampler);
  const [size, reach, round] = [
    sampler.between(0.13, 0.28),
    sampler.between(0.5, 0.85),
    sampler.chance(0.25),
  ];
  const [jetty, plank] = [sampler.between(0.4, 0.75), sampler.between(0.06, 0.14)];
  for (const coast of coasts) {
    const at = sampler.near(offshore(coast, reach), 0.06);
    for (const { x, y } of COAST[coast].vertices.map((vertex) => VERTICES[vertex])) {
      const end = sampler.near({ x: x + (at.x - x) * jetty, y: y + (at.y - y) * jetty }, 0.05);
      line(brush, css(timber), { x, y }, end, plank);
    }
    placed(brush, at, sampler.angle(), () => {
      brush.scale(size, size);
      if (round) oval(brush, css(sail), ORIGIN, 1.3);
      else {
        oval(brush, css(lighter(timber, -12)), { x: 0, y: 0.9 }, 1.4, 0.45);
        polygon(
          brush,
          css(sail),
          [
            [-0.9, -1],
            [0.9, -1],
            [1, 0.8],
            [-1, 0.8],
          ].map(([x, y]) => sampler.near({ x, y }, 0.1)),
        );
      }
      oval(brush, css(anyColour(sampler)), { x: 0, y: -0.3 }, 0.45, 0.32);
      line(brush, css([0, 0, 20], 0.7), { x: -0.45, y: 0.4 }, { x: 0.45, y: 0.4 }, 0.25);
    });
  }
}

/** Roads and houses, as in a game under way. */
export function drawPieces(brush: Brush, count: number, sampler: Sampler): void {
  for (let piece = 0; piece < count; piece++) {
    const colour = sampler.pick(PLAYER_COLOURS);
    const [from, to] = sampler.pick(EDGES).vertices.map((vertex) => VERTICES[vertex]);
    const along = (share: number): Point =>
      sampler.near({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }, 0.04);
    line(brush, css(colour), along(0.2), along(0.8), sampler.between(0.1, 0.17));
    if (sampler.chance(0.5)) continue;
    if (sampler.chance(0.3)) oval(brush, css(colour), along(0), sampler.between(0.15, 0.25));
    else line(brush, css(colour), along(-0.16), along(0.16), sampler.between(0.22, 0.36));
    oval(brush, css(lighter(colour, sampler.normal(12))), along(0), 0.12, 0.06, sampler.angle());
  }
}

/** A pawn standing on `foot`, which the camera sees leaning toward `head`. */
export function drawRobber(brush: Brush, foot: Point, head: Point, sampler: Sampler): void {
  const colour = sampler.pick(sampler.chance(0.8) ? ROBBER_COLOURS : PLAYER_COLOURS);
  const girth = sampler.between(0.16, 0.22);
  const waist = { x: (foot.x + head.x) / 2, y: (foot.y + head.y) / 2 };
  oval(brush, css([0, 0, 0], 0.25), sampler.near(foot, 0.08), girth * 1.7, girth, sampler.angle());
  oval(brush, css(lighter(colour, -5)), foot, girth);
  oval(brush, css(colour), waist, girth * 0.95);
  oval(brush, css(lighter(colour, 6)), head, girth * 0.65);
  oval(brush, css(lighter(colour, 30), 0.6), sampler.near(head, 0.03), girth * 0.25);
}
