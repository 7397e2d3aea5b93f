import {
  counted,
  distance,
  draftTileMismatches,
  isEntered,
  isSurplus,
  nearestIndex,
  TILES,
  type DraftTile,
  type Point,
  type TilePart,
} from "@island/shared";
import { describeTile, type SpokenPart } from "../board/spoken";
import { capitalised, tileName } from "./words";

export interface Swap {
  part: TilePart;
  /** The player has just tried to swap a number with the desert. */
  refused: boolean;
}

export interface ReviewStatus {
  mood: "good" | "caution" | "danger" | "info";
  title: string;
  lines: string[];
}

export interface TilePrompt {
  title: string;
  note: string;
  alarming: boolean;
}

/** What Review says once no tile waits for an answer. */
export function reviewSummary(tiles: readonly DraftTile[]): ReviewStatus {
  const mismatches = draftTileMismatches(tiles);
  if (mismatches.length === 0)
    return { mood: "good", title: "All 19 tiles match the box", lines: ["Tap any tile to change it."] };
  const advice = "Tap a tile that is wrong. If your table is like this, continue.";
  return { mood: "danger", title: "Tiles don't match the box", lines: [...mismatches, advice] };
}

/** A plain tile is asked about too if it is one of too many, which the note then explains. */
export function tileQuestion(tiles: readonly DraftTile[], index: number): TilePrompt {
  const count = `${counted(tiles.filter((tile) => tile.doubtful).length, "tile")} to check`;
  return {
    title: `${capitalised(tileName(tiles[index]))}.\nIs that right?`,
    note: isSurplus(tiles, tiles[index]) ? `One of too many\n${count}` : count,
    alarming: false,
  };
}

function keysTitle(tile: DraftTile): string {
  const name = capitalised(tileName(tile));
  if (isEntered(tile)) return name;
  return `${name || `Tile ${tile.index + 1}`}. Which ${tile.terrain ? "number" : "terrain"}?`;
}

/** What stands over the terrain and number keys. */
export function keysPrompt(tiles: readonly DraftTile[], index: number): TilePrompt {
  const title = keysTitle(tiles[index]);
  const toGo = tiles.filter((tile) => !isEntered(tile)).length;
  if (toGo > 0) return { title, note: `${counted(toGo, "tile")} to go`, alarming: false };
  const mismatch = draftTileMismatches(tiles).at(0);
  return { title, note: mismatch ?? "Choose what lies on the table", alarming: mismatch !== undefined };
}

export function swapPrompt(tile: DraftTile, { part, refused }: Swap): ReviewStatus {
  if (refused || tile[part] === null) {
    const lines = ["To move the desert itself, choose Terrain."];
    return { mood: "caution", title: "The desert takes no number", lines };
  }
  return { mood: "info", title: `Swap the ${tile[part]} with…`, lines: ["Tap the other tile."] };
}

/** The tile under a tap, or null out at sea. */
export function tileAt(point: Point): number | null {
  const index = nearestIndex(TILES, point);
  return distance(TILES[index], point) <= 1.1 ? index : null;
}

/** The first tile whose terrain or number differs. */
export function changedTile(before: readonly DraftTile[], after: readonly DraftTile[]): number | null {
  const differs = ({ index, terrain, number }: DraftTile): boolean =>
    terrain !== after[index].terrain || number !== after[index].number;
  return before.find(differs)?.index ?? null;
}

/** Whether an edit has just given a tile the last part that it lacked. */
export function completes(before: DraftTile, after: DraftTile): boolean {
  return !isEntered(before) && isEntered(after);
}

export function spokenTiles(tiles: readonly DraftTile[]): SpokenPart[] {
  return tiles.map((tile) => {
    const { index, terrain, number, doubtful } = tile;
    const { x, y } = TILES[index];
    const face = terrain ? describeTile({ index, terrain, number }) : `Tile ${index + 1}: not entered`;
    const notes = [doubtful && "to check", isSurplus(tiles, tile) && "one of too many"];
    return { x, y, id: `tile-${index}`, label: [face, ...notes.filter(Boolean)].join(", "), pressable: true };
  });
}
