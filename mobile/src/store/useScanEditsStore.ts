import {
  acceptTile,
  draftTiles,
  draftTileSchema,
  harborPlanSchema,
  suggestedPlan,
  TILES,
  type DraftTile,
  type HarborPlan,
  type ScanJob,
} from "@island/shared";
import { z } from "zod";
import { edited, undoableSchema, undone } from "@/lib/scan/undoable";
import { createPersistedStore } from "./persistedStore";

const editsSchema = z.object({
  /** The reading that the edits started from; null when the tiles are entered by hand. */
  jobId: z.string().nullable(),
  tiles: undoableSchema(z.array(draftTileSchema).length(TILES.length)),
  harbors: undoableSchema(harborPlanSchema),
});

function startingEdits(job: ScanJob | null): z.output<typeof editsSchema> {
  return {
    jobId: job?.id ?? null,
    tiles: { now: draftTiles(job?.suggestions ?? []), past: [] },
    harbors: { now: suggestedPlan(job?.harborSuggestions ?? []), past: [] },
  };
}

export const useScanEditsStore = createPersistedStore("scan-edits", editsSchema, startingEdits(null));

/** Starts from the job's suggestions, or from blank tiles. Coming back to the same job keeps its edits. */
export function beginEdits(job: ScanJob | null): void {
  const edits = startingEdits(job?.status === "failed" ? null : job);
  if (edits.jobId !== useScanEditsStore.getState().jobId) useScanEditsStore.setState(edits);
}

export function clearEdits(): void {
  useScanEditsStore.setState(startingEdits(null));
}

export function editTiles(next: DraftTile[]): void {
  useScanEditsStore.setState(({ tiles }) => ({ tiles: edited(tiles, next) }));
}

/** Looking at a tile is no edit, so Undo does not take it back. */
export function markTileChecked(index: number): void {
  useScanEditsStore.setState(({ tiles: { now, past } }) => ({
    tiles: { now: acceptTile(now, index), past: past.map((tiles) => acceptTile(tiles, index)) },
  }));
}

export function undoTileEdit(): void {
  useScanEditsStore.setState(({ tiles }) => ({ tiles: undone(tiles) }));
}

export function editHarbors(next: HarborPlan): void {
  useScanEditsStore.setState(({ harbors }) => ({ harbors: edited(harbors, next) }));
}

export function undoHarborEdit(): void {
  useScanEditsStore.setState(({ harbors }) => ({ harbors: undone(harbors) }));
}
