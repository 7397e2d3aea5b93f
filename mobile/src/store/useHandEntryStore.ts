import { atFirstStep, editsAtStepSchema, editsOfReading } from "@/lib/scan/edits";
import { createPersistedStore } from "./persistedStore";

const BLANK = atFirstStep(editsOfReading(null));

/** A board that is being entered without a photo. */
export const useHandEntryStore = createPersistedStore("hand-entry", editsAtStepSchema, BLANK);

export function clearHandEntry(): void {
  useHandEntryStore.setState(BLANK);
}
