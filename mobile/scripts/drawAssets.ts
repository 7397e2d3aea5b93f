// Renders the board's artwork to the PNG files in assets/. Run it after changing an icon or a terrain colour.
import { TERRAINS, type Point, type Terrain } from "@island/shared";
import sharp from "sharp";
import { hexOutline, ICON_BOX, TERRAIN_ICONS } from "../src/lib/board/artwork";
import { boardColor, color, terrainColor } from "../src/theme";

function render(name: string, pixels: number, span: number, shapes: string): Promise<unknown> {
  const box = `${-span / 2} ${-span / 2} ${span} ${span}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${box}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).png({ palette: true }).toFile(`assets/${name}.png`);
}

function icon(terrain: Terrain, { x, y }: Point): string {
  const place = `translate(${x - 0.5} ${y - 0.5}) scale(${1 / ICON_BOX})`;
  return `<path d="${TERRAIN_ICONS[terrain]}" fill="${terrainColor[terrain].ink}" transform="${place}"/>`;
}

function hexagon(at: Point, radius: number, fill: string): string {
  return `<path d="${hexOutline(at, radius)}" fill="${fill}" stroke="${fill}" stroke-width="0.2" stroke-linejoin="round"/>`;
}

const MARK_TILES: [Terrain, Point][] = [
  ["forest", { x: 0, y: -0.8 }],
  ["field", { x: -0.866, y: 0.7 }],
  ["hill", { x: 0.866, y: 0.7 }],
];

const mark = [
  ...MARK_TILES.map(([, at]) => hexagon(at, 1.02, boardColor.sand)),
  ...MARK_TILES.map(([terrain, at]) => hexagon(at, 0.82, terrainColor[terrain].fill) + icon(terrain, at)),
].join("");

void Promise.all([
  render("icon", 1024, 5, `<rect x="-3" y="-3" width="6" height="6" fill="${color.accent}"/>${mark}`),
  render("mark", 1024, 7.6, mark),
  ...TERRAINS.map((terrain) => render(`icons/${terrain}`, 120, 1, icon(terrain, { x: 0, y: 0 }))),
]);
