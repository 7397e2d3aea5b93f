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
import type { Dice } from "./dice";
import { drawHarbors, drawPieces, drawRobber, drawSea, drawTable } from "./drawSurroundings";
import { drawTerrain, type Border } from "./drawTerrain";
import { drawToken, inventTokenStyle } from "./drawToken";

/** The canvas reaches this many tile radii from the island's centre. */
export const SCENE_REACH = 7;

/** Where a tile's token, or the robber in its stead, lies. */
export interface Spot extends Point {
  /** Null where no number shows. */
  number: number | null;
}

/** A board of an imagined edition, seen from straight above. */
export interface Scene {
  canvas: Canvas;
  layout: Layout;
  spots: Spot[];
}

function framedHarbors(dice: Dice): Harbor[] {
  return rankedHarbors(
    shuffled(FRAME_PIECES, dice.random).flatMap((piece, side) =>
      piece.map(({ offset, type }) => ({ coast: side * SIDE_LENGTH + offset, type })),
    ),
  );
}

function scatteredHarbors(harbors: readonly Harbor[], dice: Dice): Harbor[] {
  const coasts: number[] = [];
  for (const coast of shuffled([...COAST.keys()], dice.random))
    if (!coasts.some((other) => coastsTouch(coast, other))) coasts.push(coast);
  return rankedHarbors(harbors.map(({ type }, slot) => ({ type, coast: coasts[slot] })));
}

function drawTiles(brush: Brush, layout: Layout, border: Border, pixelsPerRadius: number, dice: Dice): void {
  const faces = TERRAINS.map((terrain) => drawTerrain(terrain, border, pixelsPerRadius, dice));
  const seam = css(lighter(border.sand, -dice.between(8, 60)));
  for (const site of TILES) placed(brush, site, 0, () => polygon(brush, seam, HEX_CORNERS, 1.015));
  for (const { index, terrain } of layout.tiles) {
    const turn = (Math.floor(dice.between(0, 6)) * Math.PI) / 3 + dice.normal(0.006);
    placed(brush, dice.near(TILES[index], 0.006), turn, () =>
      brush.drawImage(faces[TERRAINS.indexOf(terrain)], -1, -1, 2, 2),
    );
  }
}

function drawTokens(brush: Brush, layout: Layout, untidy: boolean, dice: Dice): Spot[] {
  const boxStyle = inventTokenStyle(dice);
  const lean = dice.around(ORIGIN, dice.between(0.005, untidy ? 0.05 : 0.025));
  const scatter = untidy ? dice.between(0.04, 0.24) : 0.05;
  return layout.tiles.map(({ index, number }) => {
    const at = dice.around(TILES[index], Math.min(0.68, Math.abs(dice.normal(1.4 * scatter))));
    const robber = (foot: Point): void => drawRobber(brush, foot, dice.near(foot, untidy ? 0.2 : 0.08), dice);
    if (number === null || (untidy && dice.chance(0.02))) {
      if (dice.chance(0.7)) robber(at);
      return { ...at, number: null };
    }
    // Mixing styles within a board gives the reader more variety for the cost of drawing one.
    drawToken(brush, at, number, untidy ? inventTokenStyle(dice) : boxStyle, lean, dice);
    if (untidy && dice.chance(0.04)) {
      robber(dice.near(at, 0.03));
      return { ...at, number: null };
    }
    if (untidy && dice.chance(0.04)) {
      const foot = dice.around(at, dice.between(0.3, 0.55));
      drawRobber(brush, foot, dice.near(foot, 0.07), dice);
    }
    return { ...at, number };
  });
}

/** An untidy scene has clutter, pieces, strayed and hidden tokens, and sometimes no standard frame. */
export function drawScene(pixelsPerRadius: number, untidy: boolean, dice: Dice): Scene {
  const size = Math.round(2 * SCENE_REACH * pixelsPerRadius);
  const canvas = createCanvas(size, size);
  const brush = canvas.getContext("2d");
  const scale = size / (2 * SCENE_REACH);
  brush.setTransform(scale, 0, 0, scale, size / 2, size / 2);

  const dealt = generateLayout({ desert: "any", shuffleHarbors: false, allowAdjacent68: false }, dice.random);
  const harbors = untidy && dice.chance(0.7) ? scatteredHarbors(dealt.harbors, dice) : framedHarbors(dice);
  const layout = { tiles: dealt.tiles, harbors };
  const border = {
    sand: colourBetween([32, 35, 60], [52, 72, 82], dice),
    width: dice.between(0.04, 0.13),
    fade: dice.chance(0.5) ? dice.between(0.03, 0.16) : 0,
  };

  drawTable(brush, SCENE_REACH, untidy, dice);
  drawSea(brush, border.sand, untidy && dice.chance(0.12), dice);
  drawHarbors(brush, harbors.map(coastOf), dice);
  drawTiles(brush, layout, border, pixelsPerRadius, dice);
  if (untidy && dice.chance(0.6)) drawPieces(brush, dice.between(8, 60), dice);
  return { canvas, layout, spots: drawTokens(brush, layout, untidy, dice) };
}
