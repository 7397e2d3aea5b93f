import { layoutKey } from "@island/shared";
import { z } from "zod";
import { editsOfLayout, editsOfReading, editsSchema } from "@/lib/scan/edits";
import { EDIT_STEPS } from "@/lib/scan/steps";
import { createPersistedStore } from "./persistedStore";
import { useBoardStore } from "./useBoardStore";

/** Changes to a board that are not confirmed yet. `original` is the key of the layout that they started from. */
export const useCorrectionStore = createPersistedStore(
  "correction",
  editsSchema.extend({ step: z.enum(EDIT_STEPS), original: z.string().nullable() }),
  { ...editsOfReading(null), step: EDIT_STEPS[0], original: null },
);

/** Starts again from the present board. */
export function restartCorrection(): void {
  const { board } = useBoardStore.getState();
  useCorrectionStore.setState({ ...editsOfLayout(board), step: EDIT_STEPS[0], original: layoutKey(board) });
}
