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

export interface Swap {
  from: number;
  part: TilePart;
}

export interface ReviewStatus {
  mood: "good" | "caution" | "danger" | "info";
  title: string;
  lines: string[];
}

export function reviewStatus(tiles: readonly DraftTile[]): ReviewStatus {
  const blank = tiles.filter((tile) => tile.terrain === null).length;
  const doubtful = tiles.filter((tile) => tile.doubtful).length;
  const mismatches = draftTileMismatches(tiles);
  const toCheck = `${counted(doubtful, "tile")} to check`;
  if (blank > 0) {
    const hint = "Tap a tile in the photo, or Next to go through them in order.";
    return { mood: "info", title: mismatches[0], lines: [hint] };
  }
  if (mismatches.length > 0) {
    return {
      mood: "danger",
      title: `Doesn't match${doubtful > 0 ? `, ${toCheck}` : " the box yet"}`,
      lines: mismatches,
    };
  }
  if (doubtful > 0) {
    return {
      mood: "caution",
      title: toCheck,
      lines: ["Outlined tiles were hard to read. Next shows each beside its photo."],
    };
  }
  return {
    mood: "good",
    title: "All 19 tiles match the box",
    lines: ["Compare with the photo, and tap any tile to change it."],
  };
}

export function swapPrompt(tiles: readonly DraftTile[], { from, part }: Swap): ReviewStatus {
  const piece = tiles[from][part] ?? `empty ${part}`;
  return { mood: "info", title: `Swap the ${piece} with…`, lines: ["Tap the other tile."] };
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
