import {
  COAST,
  coastOf,
  coastsTouch,
  FRAME_PIECES,
  generateLayout,
  HEX_CORNERS,
  rankedHarbors,
  shuffled,
  SIDE_LENGTH,
  TERRAINS,
  TILES,
  type Harbor,
  type Layout,
  type Point,
} from "@island/shared";
import { createCanvas, type Canvas } from "@napi-rs/canvas";
import { ORIGIN } from "../src/recognition/patches";
import { colourBetween, css, lighter, placed, polygon, type Brush } from "./brush";
import type { Sampler } from "./sampler";
import { drawHarbors, drawPieces, drawRobber, drawSea, drawTable } from "./drawSurroundings";
import { drawTerrain, type Border } from "./drawTerrain";
import { drawToken, inventTokenStyle } from "./drawToken";

/** The canvas reaches this many tile radii from the island's centre. */
export const SCENE_REACH = 7;

/** Where a tile's token, or the robber in its stead, lies. */
export interface TokenPlace extends Point {
  /** Null where no number shows. */
  number: number | null;
}

/** A board of an imagined edition, seen from straight above. */
export interface Scene {
  canvas: Canvas;
  layout: Layout;
  tokenPlaces: TokenPlace[];
}

function framedHarbors(sampler: Sampler): Harbor[] {
  return rankedHarbors(
    shuffled(FRAME_PIECES, sampler.random).flatMap((piece, side) =>
      piece.map(({ offset, type }) => ({ coast: side * SIDE_LENGTH + offset, type })),
    ),
  );
}

function scatteredHarbors(harbors: readonly Harbor[], sampler: Sampler): Harbor[] {
  const coasts: number[] = [];
  for (const coast of shuffled([...COAST.keys()], sampler.random))
    if (!coasts.some((other) => coastsTouch(coast, other))) coasts.push(coast);
  return rankedHarbors(harbors.map(({ type }, slot) => ({ type, coast: coasts[slot] })));
}

function drawTiles(
  brush: Brush,
  layout: Layout,
  border: Border,
  pixelsPerRadius: number,
  sampler: Sampler,
): void {
  const faces = TERRAINS.map((terrain) => drawTerrain(terrain, border, pixelsPerRadius, sampler));
  const seam = css(lighter(border.sand, -sampler.between(8, 60)));
  for (const site of TILES) placed(brush, site, 0, () => polygon(brush, seam, HEX_CORNERS, 1.015));
  for (const { index, terrain } of layout.tiles) {
    const turn = (Math.floor(sampler.between(0, 6)) * Math.PI) / 3 + sampler.normal(0.006);
    placed(brush, sampler.near(TILES[index], 0.006), turn, () =>
      brush.drawImage(faces[TERRAINS.indexOf(terrain)], -1, -1, 2, 2),
    );
  }
}

function drawTokens(brush: Brush, layout: Layout, untidy: boolean, sampler: Sampler): TokenPlace[] {
  const boxStyle = inventTokenStyle(sampler);
  const lean = sampler.around(ORIGIN, sampler.between(0.005, untidy ? 0.05 : 0.025));
  const scatter = untidy ? sampler.between(0.04, 0.24) : 0.05;
  return layout.tiles.map(({ index, number }) => {
    const at = sampler.around(TILES[index], Math.min(0.68, Math.abs(sampler.normal(1.4 * scatter))));
    const robber = (foot: Point): void =>
      drawRobber(brush, foot, sampler.near(foot, untidy ? 0.2 : 0.08), sampler);
    if (number === null || (untidy && sampler.chance(0.02))) {
      if (sampler.chance(0.7)) robber(at);
      return { ...at, number: null };
    }
    // Mixing styles within a board gives the reader more variety for the cost of drawing one.
    drawToken(brush, at, number, untidy ? inventTokenStyle(sampler) : boxStyle, lean, sampler);
    if (untidy && sampler.chance(0.04)) {
      robber(sampler.near(at, 0.03));
      return { ...at, number: null };
    }
    if (untidy && sampler.chance(0.04)) {
      const foot = sampler.around(at, sampler.between(0.3, 0.55));
      drawRobber(brush, foot, sampler.near(foot, 0.07), sampler);
    }
    return { ...at, number };
  });
}

/** An untidy scene has clutter, pieces, strayed and hidden tokens, and sometimes no standard frame. */
export function drawScene(pixelsPerRadius: number, untidy: boolean, sampler: Sampler): Scene {
  const size = Math.round(2 * SCENE_REACH * pixelsPerRadius);
  const canvas = createCanvas(size, size);
  const brush = canvas.getContext("2d");
  const scale = size / (2 * SCENE_REACH);
  brush.setTransform(scale, 0, 0, scale, size / 2, size / 2);

  const dealt = generateLayout(
    { desert: "any", shuffleHarbors: false, allowAdjacent68: false },
    sampler.random,
  );
  const harbors =
    untidy && sampler.chance(0.7) ? scatteredHarbors(dealt.harbors, sampler) : framedHarbors(sampler);
  const layout = { tiles: dealt.tiles, harbors };
  const border = {
    sand: colourBetween([32, 35, 60], [52, 72, 82], sampler),
    width: sampler.between(0.04, 0.13),
    fade: sampler.chance(0.5) ? sampler.between(0.03, 0.16) : 0,
  };

  drawTable(brush, SCENE_REACH, untidy, sampler);
  drawSea(brush, border.sand, untidy && sampler.chance(0.12), sampler);
  drawHarbors(brush, harbors.map(coastOf), sampler);
  drawTiles(brush, layout, border, pixelsPerRadius, sampler);
  if (untidy && sampler.chance(0.6)) drawPieces(brush, sampler.between(8, 60), sampler);
  return { canvas, layout, tokenPlaces: drawTokens(brush, layout, untidy, sampler) };
}
