import { COAST, HEX_CORNERS, offshore, SIDE_LENGTH, TILES, VERTICES } from "@island/shared";
import { ORIGIN } from "../src/recognition/patches";
import { css, lighter, line, outline, oval, placed, polygon, type Brush } from "./brush";
import type { Edition } from "./edition";
import type { Sampler } from "./sampler";

/** The centre of a sea tile lies this far off the coast. */
export const SEA_TILE_REACH = Math.sqrt(3) / 2;

const FRAME_OUTLINE = HEX_CORNERS.map(({ x, y }) => ({ x: y, y: x }));

function drawWaves(brush: Brush, { water }: Edition, sampler: Sampler): void {
  for (let wave = 0; wave < 120; wave++) {
    const at = sampler.around(ORIGIN, sampler.between(4, 5));
    const fill = css(lighter(water, sampler.normal(9)), 0.4);
    oval(brush, fill, at, sampler.between(0.05, 0.25), 0.02, sampler.normal(0.3));
  }
}

function drawSeaTiles(brush: Brush, { water, border }: Edition, sampler: Sampler): void {
  const [edge, width] = sampler.chance(0.5)
    ? [border.sand, 2 * border.width]
    : [lighter(water, sampler.normal(20)), 0.025];
  const shallows = css(lighter(water, 30), sampler.between(0, 0.2));
  for (const coast of COAST.keys())
    placed(brush, offshore(coast, SEA_TILE_REACH), 0, () => {
      polygon(brush, css(lighter(water, sampler.normal(3))), HEX_CORNERS);
      outline(brush, css(edge), width);
      const at = sampler.around(ORIGIN, 0.3);
      for (const radius of [0.35, 0.5, 0.62]) oval(brush, shallows, at, radius);
    });
}

function drawShore(brush: Brush, { water, border: { sand } }: Edition, sampler: Sampler): void {
  const [surf, beach, rocky] = [
    sampler.between(0, 0.25),
    sampler.between(0, 0.24),
    sampler.between(-0.3, 0.5),
  ];
  for (const scale of [1.2, 1.35, 1.5])
    for (const tile of TILES.filter(({ neighbours }) => neighbours.length < 6))
      placed(brush, tile, 0, () => polygon(brush, css(lighter(water, 28), surf), HEX_CORNERS, scale));
  COAST.forEach((site, coast) => {
    const [from, to] = site.vertices.map((vertex) => VERTICES[vertex]);
    line(brush, css(sand), from, to, 2 * beach);
    for (const end of [from, to]) oval(brush, css(sand), end, beach);
    for (let cove = 0; cove < 3; cove++)
      oval(brush, css(sand), sampler.near(site, 0.14), beach * sampler.random());
    if (!sampler.chance(rocky)) return;
    const reef = sampler.near(offshore(coast, beach), 0.12);
    for (let rock = 0; rock < 6; rock++)
      oval(
        brush,
        css([50, 20, sampler.between(20, 60)]),
        sampler.near(reef, 0.05),
        sampler.between(0.015, 0.045),
      );
  });
}

/** The jigsaw joints between the frame's pieces. */
function drawJoints(brush: Brush, { water }: Edition, sampler: Sampler): void {
  const gap = css(lighter(water, -25), sampler.between(0.1, 0.9));
  for (let coast = SIDE_LENGTH - 1; coast < COAST.length; coast += SIDE_LENGTH) {
    const { x, y } = COAST[coast].outward;
    placed(brush, COAST[coast], Math.atan2(y, x) - Math.PI / 6, () => {
      brush.beginPath();
      brush.moveTo(0, 0);
      brush.arc(0.6, 0.15, 0.17, -2.2, -0.9, true);
      brush.lineTo(1.25, 0);
      outline(brush, gap, 0.02);
    });
  }
}

/** The water around the island. On a screen it goes on out to `reach`. */
export function drawSea(brush: Brush, edition: Edition, reach: number, sampler: Sampler): void {
  const { sea, water } = edition;
  if (sea !== "tiles" || sampler.chance(0.25))
    polygon(brush, css(water), FRAME_OUTLINE, sea === "frame" ? sampler.between(5.8, 6.3) : 2 * reach);
  if (sea === "tiles") drawSeaTiles(brush, edition, sampler);
  if (sea !== "screen") drawWaves(brush, edition, sampler);
  if (sea !== "tiles") drawShore(brush, edition, sampler);
  if (sea === "frame") drawJoints(brush, edition, sampler);
}
