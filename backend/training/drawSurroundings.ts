import { EDGES, VERTICES, type Point } from "@island/shared";
import { ORIGIN } from "../src/recognition/patches";
import {
  along,
  anyColour,
  colourBetween,
  css,
  lighter,
  line,
  outline,
  oval,
  polygon,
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

/** Roads and houses, as in a game under way. */
export function drawPieces(brush: Brush, count: number, sampler: Sampler): void {
  for (let piece = 0; piece < count; piece++) {
    const colour = sampler.pick(PLAYER_COLOURS);
    const [from, to] = sampler.pick(EDGES).vertices.map((vertex) => VERTICES[vertex]);
    const onEdge = (share: number): Point => sampler.near(along(from, to, share), 0.04);
    line(brush, css(colour), onEdge(0.2), onEdge(0.8), sampler.between(0.1, 0.17));
    if (sampler.chance(0.5)) continue;
    if (sampler.chance(0.3)) oval(brush, css(colour), onEdge(0), sampler.between(0.15, 0.25));
    else line(brush, css(colour), onEdge(-0.16), onEdge(0.16), sampler.between(0.22, 0.36));
    oval(brush, css(lighter(colour, sampler.normal(12))), onEdge(0), 0.12, 0.06, sampler.angle());
  }
}

/** Spare pieces and dice, left on the sea. */
export function drawStrays(brush: Brush, count: number, sampler: Sampler): void {
  for (let stray = 0; stray < count; stray++) {
    const at = sampler.around(ORIGIN, sampler.between(4.6, 5.8));
    line(
      brush,
      css(sampler.pick(PLAYER_COLOURS)),
      at,
      sampler.around(at, sampler.between(0.25, 0.55)),
      sampler.between(0.1, 0.36),
    );
  }
}

/** The rings with which a screen offers every vertex. */
export function drawVertexRings(brush: Brush, sampler: Sampler): void {
  const [fill, radius] = [css(anyColour(sampler), sampler.between(0.3, 0.9)), sampler.between(0.1, 0.26)];
  for (const vertex of VERTICES) {
    oval(brush, fill, vertex, radius);
    outline(brush, css([0, 0, 10], 0.5), 0.02);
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
