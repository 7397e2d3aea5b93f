import { HEX_CORNERS, type Point, type Resource, type Terrain } from "@island/shared";

// The project's own drawings, as SVG path data. Every part winds clockwise, so that overlaps fill.

export const ICON_BOX = 24;

export const TERRAIN_OF: Record<Resource, Terrain> = {
  wood: "forest",
  sheep: "pasture",
  wheat: "field",
  brick: "hill",
  ore: "mountain",
};

function disc(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 0 1 ${2 * radius} 0a${radius} ${radius} 0 0 1 ${-2 * radius} 0Z`;
}

function block(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

function grainPair(y: number): string {
  return `M11.6 ${y}q-7 0-7-6q7 0 7 6ZM12.4 ${y}q0-6 7-6q0 6-7 6Z`;
}

export const TERRAIN_ICONS: Record<Terrain, string> = {
  forest: "M12 0L17.5 7.5H15L20 13.5H17L22 19.5H13.8V24H10.2V19.5H2L7 13.5H4L9 7.5H6.5Z",
  pasture: [
    disc(4.2, 11.5, 4),
    disc(8, 8, 4),
    disc(13, 8.4, 3.8),
    disc(8, 14, 4),
    disc(13.6, 13.2, 4.4),
    block(5.6, 16, 2.2, 6),
    block(13, 16, 2.2, 6),
    "M16 5.6Q19.6 2.4 22 6.4L23.8 10.2Q24 12.8 21 12.4Q16.6 11 16 5.6Z",
  ].join(""),
  field: [
    block(11.2, 7, 1.6, 17),
    grainPair(11),
    grainPair(16),
    grainPair(21),
    "M12 7.6q-4-3.8 0-7.6q4 3.8 0 7.6Z",
  ].join(""),
  hill: [
    block(6.6, 3, 10.8, 5),
    block(0.4, 9.4, 10.9, 5),
    block(12.7, 9.4, 10.9, 5),
    block(0.4, 15.8, 4.8, 5),
    block(6.6, 15.8, 10.8, 5),
    block(18.8, 15.8, 4.8, 5),
  ].join(""),
  mountain:
    "M9.5 2L12.8 8L11 9.6L9.4 7.8L7.8 9.6L6.4 8.2ZM5.7 9.7L7.9 11.8L9.4 10.1L10.9 11.7L13.5 9.3L15 12L17.5 8L24 21H0Z",
  desert:
    "M9.6 3.4a2.4 2.4 0 0 1 4.8 0V11.4H17V6.8a1.8 1.8 0 0 1 3.6 0V12q0 3-3 3H14.4V23H9.6V18H6.4q-3 0-3-3V9.8a1.8 1.8 0 0 1 3.6 0V14.4H9.6Z",
};

export function hexOutline(centre: Point, radius = 1): string {
  return `M${HEX_CORNERS.map(({ x, y }) => `${centre.x + x * radius} ${centre.y + y * radius}`).join("L")}Z`;
}
