import { layoutKey } from "@island/shared";
import { z } from "zod";
import { atFirstStep, editsAtStepSchema, editsOfLayout, editsOfReading } from "@/lib/scan/edits";
import { createPersistedStore } from "./persistedStore";
import { useBoardStore } from "./useBoardStore";

/** Changes to a board that are not confirmed yet. `original` is the key of the layout that they started from. */
export const useCorrectionStore = createPersistedStore(
  "correction",
  editsAtStepSchema.extend({ original: z.string().nullable() }),
  { ...atFirstStep(editsOfReading(null)), original: null },
);

/** Starts again from the present board. */
export function restartCorrection(): void {
  const { board } = useBoardStore.getState();
  useCorrectionStore.setState({ ...atFirstStep(editsOfLayout(board)), original: layoutKey(board) });
}
