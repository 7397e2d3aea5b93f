import { nextTileToCheck, swapTiles, type DraftTile, type Point, type TilePart } from "@island/shared";
import { useState } from "react";
import { changedTile, completes, tileAt, type Swap } from "@/lib/scan/review";
import { haptics } from "@/services/haptics";
import { editTiles, markTileChecked, undoTileEdit, useScanEditsStore } from "@/store/useScanEditsStore";
import { useAndroidBack } from "./useAndroidBack";

export interface TileReview {
  tiles: DraftTile[];
  /** The tile whose sheet is open. */
  open: number | null;
  swap: Swap | null;
  /** Where `goOn` leads, or null when no other tile waits. */
  next: number | null;
  canUndo: boolean;
  tapBoard: (point: Point) => void;
  change: (tiles: DraftTile[]) => void;
  goOn: () => void;
  startSwap: (part: TilePart) => void;
  /** Closes the sheet, or gives up the swap. */
  dismiss: () => void;
  undo: () => void;
}

export function useTileReview(): TileReview {
  const { now: tiles, past } = useScanEditsStore((state) => state.tiles);
  const [open, setOpen] = useState<number | null>(null);
  const [swap, setSwap] = useState<Swap | null>(null);
  const next = nextTileToCheck(tiles, open ?? undefined);

  function dismiss(): void {
    setOpen(null);
    setSwap(null);
  }
  useAndroidBack(swap !== null, dismiss);

  return {
    tiles,
    open,
    swap,
    next,
    canUndo: past.length > 0,
    dismiss,
    tapBoard(point) {
      const index = tileAt(point);
      if (index === null) return;
      haptics.tick();
      if (!swap) return setOpen(index);
      if (index !== swap.from) editTiles(swapTiles(tiles, swap.from, index, swap.part));
      setSwap(null);
    },
    change(changed) {
      editTiles(changed);
      // Entering a board by hand then takes two taps a tile, with no Next between.
      if (open !== null && completes(tiles[open], changed[open])) setOpen(next);
    },
    goOn() {
      if (open !== null) markTileChecked(open);
      setOpen(next);
    },
    startSwap(part) {
      if (open !== null) setSwap({ from: open, part });
      setOpen(null);
    },
    undo() {
      const restored = changedTile(tiles, past.at(-1) ?? tiles);
      if (open !== null) setOpen(restored ?? open);
      undoTileEdit();
    },
  };
}
