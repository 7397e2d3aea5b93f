import {
  COAST,
  coastsTouch,
  FRAME_PIECES,
  generateLayout,
  HEX_CORNERS,
  rankedHarbors,
  shuffled,
  TERRAINS,
  TILES,
  type Harbor,
  type Layout,
  type Point,
} from "@island/shared";
import { createCanvas, type Canvas } from "@napi-rs/canvas";
import { joinPieces } from "../src/recognition/frames";
import { ORIGIN } from "../src/recognition/patches";
import { css, lighter, placed, polygon, type Brush } from "./brush";
import { drawHarbors } from "./drawHarbors";
import { drawSea } from "./drawSea";
import { drawPieces, drawRobber, drawStrays, drawTable, drawVertexRings } from "./drawSurroundings";
import { drawTerrain } from "./drawTerrain";
import { drawToken, inventTokenStyle } from "./drawToken";
import { inventEdition, type Edition } from "./edition";
import type { Sampler } from "./sampler";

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
  /** Where each harbor's sign lies. */
  signPlaces: Point[];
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
  edition: Edition,
  pixelsPerRadius: number,
  sampler: Sampler,
): void {
  const faces = TERRAINS.map((terrain) => drawTerrain(terrain, edition, pixelsPerRadius, sampler));
  const seam = css(lighter(edition.border.sand, -sampler.between(8, 60)));
  for (const site of TILES) placed(brush, site, 0, () => polygon(brush, seam, HEX_CORNERS, 1.015));
  for (const { index, terrain } of layout.tiles) {
    const turn = (Math.floor(sampler.between(0, 6)) * Math.PI) / 3 + sampler.normal(0.006);
    placed(brush, sampler.near(TILES[index], 0.006), turn, () =>
      brush.drawImage(faces[TERRAINS.indexOf(terrain)], -1, -1, 2, 2),
    );
  }
}

function drawTokens(
  brush: Brush,
  layout: Layout,
  { sea }: Edition,
  untidy: boolean,
  sampler: Sampler,
): TokenPlace[] {
  const onScreen = sea === "screen";
  const boxStyle = inventTokenStyle(onScreen, sampler);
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
    drawToken(brush, at, number, untidy ? inventTokenStyle(onScreen, sampler) : boxStyle, lean, sampler);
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
    untidy && sampler.chance(0.7)
      ? scatteredHarbors(dealt.harbors, sampler)
      : rankedHarbors(joinPieces(shuffled(FRAME_PIECES, sampler.random)));
  const layout = { tiles: dealt.tiles, harbors };
  const edition = inventEdition(untidy, sampler);

  drawTable(brush, SCENE_REACH, untidy, sampler);
  drawSea(brush, edition, SCENE_REACH, sampler);
  if (untidy && sampler.chance(0.4)) drawStrays(brush, sampler.between(1, 14), sampler);
  const signPlaces = drawHarbors(brush, harbors, edition, untidy, sampler);
  drawTiles(brush, layout, edition, pixelsPerRadius, sampler);
  if (edition.sea === "screen" && sampler.chance(0.35)) drawVertexRings(brush, sampler);
  if (untidy && sampler.chance(0.6)) drawPieces(brush, sampler.between(8, 60), sampler);
  return { canvas, layout, signPlaces, tokenPlaces: drawTokens(brush, layout, edition, untidy, sampler) };
}
