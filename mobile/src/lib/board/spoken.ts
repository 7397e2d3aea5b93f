import {
  coastOf,
  COAST,
  harborName,
  offshore,
  TILES,
  type Harbor,
  type Point,
  type TileFace,
} from "@island/shared";

/** How far out to sea a harbor's badge lies, in tile radii. */
export const HARBOR_REACH = 0.64;

export interface SpokenPart extends Point {
  id: string;
  label: string;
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
      return { x, y, id: `tile-${tile.index}`, label: describeTile(tile) };
    }),
    ...harbors.map((harbor) => {
      const coast = coastOf(harbor);
      const label = `Harbor: ${harborName(harbor.type)}, beside tile ${COAST[coast].tiles[0] + 1}`;
      return { ...offshore(coast, HARBOR_REACH), id: `harbor-${coast}`, label };
    }),
  ];
}
