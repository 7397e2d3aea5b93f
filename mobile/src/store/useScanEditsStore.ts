import type { ScanJob } from "@island/shared";
import { z } from "zod";
import { editsOfReading, editsSchema } from "@/lib/scan/edits";
import { editsFromVersionOne } from "@/lib/scan/migrations";
import { createPersistedStore } from "./persistedStore";

const scanEditsSchema = editsSchema.extend({
  /** The reading that the edits started from; null when the tiles are entered by hand. */
  jobId: z.string().nullable(),
});

function startingEdits(job: ScanJob | null): z.output<typeof scanEditsSchema> {
  return { ...editsOfReading(job), jobId: job?.id ?? null };
}

export const useScanEditsStore = createPersistedStore("scan-edits", scanEditsSchema, startingEdits(null), [
  editsFromVersionOne,
]);

/** Starts from the job's suggestions, or from blank tiles. Coming back to the same job keeps its edits. */
export function beginEdits(job: ScanJob | null): void {
  const edits = startingEdits(job?.status === "failed" ? null : job);
  if (edits.jobId !== useScanEditsStore.getState().jobId) useScanEditsStore.setState(edits);
}

export function clearEdits(): void {
  useScanEditsStore.setState(startingEdits(null));
}
