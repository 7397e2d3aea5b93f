import {
  COAST,
  coastOf,
  isRed,
  pipsOf,
  TILES,
  VERTICES,
  type Harbor,
  type Point,
  type Terrain,
  type TileFace,
} from "@island/shared";
import type { SkCanvas, SkFont } from "@shopify/react-native-skia";
import { hexOutline, ICON_BOX, TERRAIN_ICONS, TERRAIN_OF } from "@/lib/board/artwork";
import { badgePlace, BEACH, HARBOR_BADGE } from "@/lib/board/frame";
import { boardColor, color, terrainColor } from "@/theme";
import { centredOrigin, drawShape, paintOf, placed } from "./brush";

const ORIGIN = { x: 0, y: 0 };
const TOKEN = { y: 0.19, radius: 0.5 };
const BADGE_RIM = 0.04;
const PIP_GAP = 0.135;
const TILE_FACE = hexOutline(ORIGIN, 0.87);

/** Each coast edge ends at the vertex that it shares with the next. */
const SHORELINE = `M${COAST.map((edge, coast) => {
  const next = COAST[(coast + 1) % COAST.length];
  const { x, y } = VERTICES[edge.vertices[next.vertices.includes(edge.vertices[0]) ? 0 : 1]];
  return `${x} ${y}`;
}).join("L")}Z`;

/** Wavelets in staggered rows, clear of the island and its harbors. */
const WAVES = Array.from({ length: 7 * 13 }, (_, index) => {
  const row = Math.floor(index / 7) - 6;
  return { x: ((index % 7) - 3 + (row % 2) / 2) * 2.8, y: row * 1.55 };
})
  .filter(({ x, y }) => Math.hypot(x, y) > 5.9)
  .map(({ x, y }) => `M${x - 0.45} ${y}q.15 .2 .3 0q.15 .2 .3 0q.15 .2 .3 0`)
  .join("");

export function paintText(
  canvas: SkCanvas,
  font: SkFont,
  text: string,
  y: number,
  size: number,
  colour: string,
): void {
  const origin = centredOrigin(font, text);
  placed(canvas, { x: 0, y }, size / font.getSize(), () =>
    canvas.drawText(text, origin.x, origin.y, paintOf(colour), font),
  );
}

export function paintIcon(canvas: SkCanvas, terrain: Terrain, y: number, size: number): void {
  placed(canvas, { x: -size / 2, y: y - size / 2 }, size / ICON_BOX, () =>
    drawShape(canvas, TERRAIN_ICONS[terrain], paintOf(terrainColor[terrain].ink)),
  );
}

function paintToken(canvas: SkCanvas, font: SkFont, number: number): void {
  const ink = isRed(number) ? boardColor.red : color.ink;
  const pips = pipsOf(number);
  canvas.drawCircle(0, TOKEN.y + 0.04, TOKEN.radius, paintOf(boardColor.tokenShadow));
  canvas.drawCircle(0, TOKEN.y, TOKEN.radius, paintOf(boardColor.token));
  paintText(canvas, font, String(number), TOKEN.y - 0.08, number > 9 ? 0.56 : 0.64, ink);
  for (let pip = 0; pip < pips; pip++) {
    canvas.drawCircle((pip - (pips - 1) / 2) * PIP_GAP, TOKEN.y + 0.28, 0.05, paintOf(ink));
  }
}

function paintTile(canvas: SkCanvas, font: SkFont, { terrain, number }: TileFace): void {
  const { fill } = terrainColor[terrain];
  drawShape(canvas, TILE_FACE, paintOf(fill));
  drawShape(canvas, TILE_FACE, paintOf(fill, 0.14));
  if (number === null) return paintIcon(canvas, terrain, 0, 0.9);
  paintIcon(canvas, terrain, -0.57, 0.46);
  paintToken(canvas, font, number);
}

function paintPiers(canvas: SkCanvas, coast: number, badge: Point): void {
  for (const vertex of COAST[coast].vertices) {
    const { x, y } = VERTICES[vertex];
    canvas.drawLine(x, y, badge.x, badge.y, paintOf(boardColor.pier, 0.11));
    canvas.drawCircle(x, y, 0.1, paintOf(boardColor.pier));
  }
}

export function paintBadge(canvas: SkCanvas, font: SkFont, { type }: Pick<Harbor, "type">): void {
  canvas.drawCircle(0, 0, HARBOR_BADGE.radius, paintOf(boardColor.token));
  if (type === "generic3") return paintText(canvas, font, "3:1", 0, 0.4, color.ink);
  const terrain = TERRAIN_OF[type];
  canvas.drawCircle(0, 0, HARBOR_BADGE.radius - BADGE_RIM, paintOf(terrainColor[terrain].fill));
  paintIcon(canvas, terrain, -0.17, 0.4);
  paintText(canvas, font, "2:1", 0.2, 0.3, terrainColor[terrain].ink);
}

/** Paints in board space, with no sea behind. Without tiles it paints the harbors alone, as over a photo. */
export function paintBoard(
  canvas: SkCanvas,
  font: SkFont,
  tiles: readonly TileFace[],
  harbors: readonly Harbor[],
): void {
  if (tiles.length > 0) {
    drawShape(canvas, WAVES, paintOf(boardColor.shallows, 0.07));
    drawShape(canvas, SHORELINE, paintOf(boardColor.shallows, 0.9));
    drawShape(canvas, SHORELINE, paintOf(boardColor.shore, 2 * BEACH));
    drawShape(canvas, SHORELINE, paintOf(boardColor.sand, 0.22));
    drawShape(canvas, SHORELINE, paintOf(boardColor.sand));
  }
  for (const tile of tiles) placed(canvas, TILES[tile.index], 1, () => paintTile(canvas, font, tile));
  for (const harbor of harbors) {
    const coast = coastOf(harbor);
    const badge = badgePlace(coast);
    paintPiers(canvas, coast, badge);
    placed(canvas, badge, 1, () => paintBadge(canvas, font, harbor));
  }
}
