import { DEFAULT_OPTIONS, type Board, type Layout } from "@island/shared";
import type { ScanDraft } from "@/lib/scan/draft";
import { newId } from "@/services/newId";
import { reportConfirmedScan } from "./outbox";
import { correctBoard, replaceBoard } from "./useBoardStore";
import { restartCorrection } from "./useCorrectionStore";
import { clearHandEntry } from "./useHandEntryStore";
import { finishDraft } from "./useScanDraftStore";

function boardOnTheTable(layout: Layout): Board {
  return {
    ...layout,
    id: newId(),
    source: "scan",
    options: DEFAULT_OPTIONS,
    createdAt: new Date().toISOString(),
  };
}

export function confirmScan({ photo, corners, job }: ScanDraft, layout: Layout): void {
  const board = boardOnTheTable(layout);
  replaceBoard(board, { ...photo, corners });
  if (job?.status === "review") reportConfirmedScan(job.id, board);
  finishDraft();
}

export function confirmHandEntry(layout: Layout): void {
  replaceBoard(boardOnTheTable(layout));
  clearHandEntry();
}

export function confirmCorrection(layout: Layout): void {
  correctBoard(layout);
  restartCorrection();
}
