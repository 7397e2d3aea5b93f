import { coastOf, COAST, harborName, TILES, type Harbor, type Point, type TileFace } from "@island/shared";
import { badgePlace } from "./frame";

/** Rows of tiles lie this far apart, so a finger that explores the island is nearly always on one. */
const TILE_SIDE = 1.5;

export interface SpokenPart extends Point {
  id: string;
  label: string;
  /** Of the square in which a finger finds it, in tile radii: 1 unless given. */
  side?: number;
  /** A button, which taps the board here for a screen reader or a keyboard. */
  pressable?: boolean;
}

export function describeTile({ index, terrain, number }: TileFace): string {
  return `Tile ${index + 1}: ${terrain}${number === null ? "" : ` ${number}`}`;
}

/** What a screen reader says for each tile and harbor, and where it lies. */
export function spokenParts(tiles: readonly TileFace[], harbors: readonly Harbor[]): SpokenPart[] {
  return [
    ...tiles.map((tile) => {
      const { x, y } = TILES[tile.index];
      return { x, y, side: TILE_SIDE, id: `tile-${tile.index}`, label: describeTile(tile) };
    }),
    ...harbors.map((harbor) => {
      const coast = coastOf(harbor);
      const label = `Harbor: ${harborName(harbor.type)}, beside tile ${COAST[coast].tiles[0] + 1}`;
      return { ...badgePlace(coast), id: `harbor-${coast}`, label };
    }),
  ];
}
