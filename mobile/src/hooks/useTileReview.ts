import {
  acceptTile,
  isEntered,
  nextTileToCheck,
  swapsWhole,
  swapTiles,
  type DraftTile,
  type Point,
  type TilePart,
} from "@island/shared";
import { useState } from "react";
import { useStore } from "zustand";
import { changedTile, completes, tileAt, type Swap } from "@/lib/scan/review";
import { haptics } from "@/services/haptics";
import { editTiles, undoEdit, type EditsStore } from "@/store/editActions";
import { useAndroidBack } from "./useAndroidBack";

/** What Review is doing: asking about a tile, showing the keys for one, swapping one, or none of these. */
export type ReviewFocus =
  | { mode: "summary"; index?: undefined }
  | { mode: "question" | "keys"; index: number }
  | { mode: "swap"; index: number; swap: Swap };

export interface TileReview {
  tiles: DraftTile[];
  focus: ReviewFocus;
  canUndo: boolean;
  tapBoard: (point: Point) => void;
  open: (index: number) => void;
  change: (index: number, after: DraftTile[]) => void;
  accept: (index: number) => void;
  /** Starts a swap of this part, or gives it up. */
  swapPart: (part: TilePart | null) => void;
  undo: () => void;
}

function focusOf(tiles: readonly DraftTile[], opened: number | null, swap: Swap | null): ReviewFocus {
  if (opened !== null) return swap ? { mode: "swap", index: opened, swap } : { mode: "keys", index: opened };
  const index = nextTileToCheck(tiles);
  if (index === null) return { mode: "summary" };
  return { mode: isEntered(tiles[index]) ? "question" : "keys", index };
}

export function useTileReview(store: EditsStore): TileReview {
  const { now: tiles, past } = useStore(store, (edits) => edits.tiles);
  const [opened, setOpened] = useState<number | null>(null);
  const [swap, setSwap] = useState<Swap | null>(null);
  const focus = focusOf(tiles, opened, swap);

  function open(index: number | null): void {
    setOpened(index);
    setSwap(null);
  }
  useAndroidBack(opened !== null && isEntered(tiles[opened]), () => open(null));

  return {
    tiles,
    focus,
    canUndo: past.length > 0,
    open,
    tapBoard(point) {
      const index = tileAt(point);
      if (index === null) return;
      haptics.tick();
      if (focus.mode !== "swap" || index === focus.index) return open(index);
      const { part } = focus.swap;
      if (part === "number" && swapsWhole(tiles, focus.index, index)) return setSwap({ part, refused: true });
      editTiles(store, swapTiles(tiles, focus.index, index, part));
      open(null);
    },
    change(index, after) {
      editTiles(store, after);
      if (!completes(tiles[index], after[index])) return;
      // Entering a board by hand then takes two taps a tile, with nothing between.
      const next = nextTileToCheck(after, index);
      open(next !== null && !isEntered(after[next]) ? next : null);
    },
    accept(index) {
      editTiles(store, acceptTile(tiles, index));
      open(null);
    },
    swapPart: (part) => setSwap(part && { part, refused: false }),
    undo() {
      open(focus.mode === "keys" ? changedTile(tiles, past.at(-1) ?? tiles) : null);
      undoEdit(store, "tiles");
    },
  };
}
