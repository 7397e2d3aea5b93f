import { z } from "zod";
import { TILES } from "../board/geometry";
import { counted, tileMismatches } from "../board/mismatches";
import { BOX_TERRAINS, BOX_TOKENS, countOf, type Terrain } from "../board/pieces";
import { makeTile, tileFaceSchema, type Tile } from "../board/schema";
import { SURE_CONFIDENCE, type TileSuggestion } from "./schema";

/** A tile under review. It has no terrain until one is read or entered. */
export const draftTileSchema = tileFaceSchema.extend({
  terrain: tileFaceSchema.shape.terrain.nullable(),
  /** Read with low confidence, and not yet looked at by the player. */
  doubtful: z.boolean(),
});

export type DraftTile = z.infer<typeof draftTileSchema>;
export type TilePart = "terrain" | "number";

/** The 19 tiles as suggested. Without suggestions they are blank, to be entered by hand. */
export function draftTiles(suggestions: readonly TileSuggestion[]): DraftTile[] {
  return TILES.map((_, index) => {
    const read = suggestions.find((suggestion) => suggestion.index === index);
    return read
      ? { index, terrain: read.terrain, number: read.number, doubtful: read.confidence < SURE_CONFIDENCE }
      : { index, terrain: null, number: null, doubtful: false };
  });
}

/** How many tiles of this terrain the box still holds; negative when the board has too many. */
export function terrainsLeft(tiles: readonly DraftTile[], terrain: Terrain): number {
  return countOf(BOX_TERRAINS, terrain) - tiles.filter((tile) => tile.terrain === terrain).length;
}

/** How many tokens of this number the box still holds; negative when the board has too many. */
export function tokensLeft(tiles: readonly DraftTile[], number: number): number {
  return countOf(BOX_TOKENS, number) - tiles.filter((tile) => tile.number === number).length;
}

export function isEntered({ terrain, number }: DraftTile): boolean {
  return terrain === "desert" || (terrain !== null && number !== null);
}

/** Whether the tile shows a piece of which the board has more than the box. */
export function isSurplus(tiles: readonly DraftTile[], { terrain, number }: DraftTile): boolean {
  return (
    (terrain !== null && terrainsLeft(tiles, terrain) < 0) ||
    (number !== null && tokensLeft(tiles, number) < 0)
  );
}

function edit(tiles: readonly DraftTile[], index: number, change: Partial<DraftTile>): DraftTile[] {
  return tiles.map((tile) => (tile.index === index ? { ...tile, ...change, doubtful: false } : tile));
}

export function acceptTile(tiles: readonly DraftTile[], index: number): DraftTile[] {
  return edit(tiles, index, {});
}

/** A desert gives its token back to the box, and takes it again on becoming land if no other is left. */
export function setTerrain(tiles: readonly DraftTile[], index: number, terrain: Terrain): DraftTile[] {
  if (terrain === "desert") return edit(tiles, index, { terrain, number: null });
  const spare = BOX_TOKENS.filter((number) => tokensLeft(tiles, number) > 0);
  const regains = tiles[index].terrain === "desert" && new Set(spare).size === 1;
  return edit(tiles, index, regains ? { terrain, number: spare[0] } : { terrain });
}

export function setNumber(tiles: readonly DraftTile[], index: number, number: number): DraftTile[] {
  return edit(tiles, index, { number });
}

/** The desert holds no token, so it can change places with another tile only as a whole. */
export function swapsWhole(tiles: readonly DraftTile[], a: number, b: number): boolean {
  return tiles[a].terrain === "desert" || tiles[b].terrain === "desert";
}

/** Exchanges one part of two tiles. A token follows its terrain off the desert's place; terrain never follows a token. */
export function swapTiles(tiles: readonly DraftTile[], a: number, b: number, part: TilePart): DraftTile[] {
  const whole = swapsWhole(tiles, a, b);
  if (whole && part === "number") return [...tiles];
  const taken = ({ terrain, number }: DraftTile): Partial<DraftTile> => {
    if (whole) return { terrain, number };
    return part === "terrain" ? { terrain } : { number };
  };
  return edit(edit(tiles, a, taken(tiles[b])), b, taken(tiles[a]));
}

/** The next tile in reading order that is doubtful or unfinished, wrapping round. Never `after` itself. */
export function nextTileToCheck(tiles: readonly DraftTile[], after = -1): number | null {
  const waiting = tiles.filter((tile) => tile.index !== after && (tile.doubtful || !isEntered(tile)));
  return (waiting.find((tile) => tile.index > after) ?? waiting.at(0))?.index ?? null;
}

/** The tiles that have a terrain. */
export function enteredTiles(tiles: readonly DraftTile[]): Tile[] {
  return tiles.flatMap(({ index, terrain, number }) => (terrain ? makeTile(index, terrain, number) : []));
}

/** While tiles are blank most pieces are missing, which says nothing, so only the blanks are counted then. */
export function draftTileMismatches(tiles: readonly DraftTile[]): string[] {
  const entered = enteredTiles(tiles);
  const blank = tiles.length - entered.length;
  return blank > 0 ? [`${counted(blank, "tile")} still to enter`] : tileMismatches(entered);
}
