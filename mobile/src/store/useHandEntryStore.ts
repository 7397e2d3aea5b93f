import { z } from "zod";
import { editsOfReading, editsSchema } from "@/lib/scan/edits";
import { EDIT_STEPS } from "@/lib/scan/steps";
import { createPersistedStore } from "./persistedStore";

const BLANK = { ...editsOfReading(null), step: EDIT_STEPS[0] };

/** A board that is being entered without a photo. */
export const useHandEntryStore = createPersistedStore(
  "hand-entry",
  editsSchema.extend({ step: z.enum(EDIT_STEPS) }),
  BLANK,
);

export function clearHandEntry(): void {
  useHandEntryStore.setState(BLANK);
}
