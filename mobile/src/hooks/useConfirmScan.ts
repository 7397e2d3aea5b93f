import { DEFAULT_OPTIONS, type Board, type Layout, type ScanJob } from "@island/shared";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { ConnectionError } from "@/lib/failure";
import { haptics } from "@/services/haptics";
import { goToBoard } from "@/services/navigation";
import { newId } from "@/services/newId";
import { api } from "@/store/api";
import { replaceBoard } from "@/store/useBoardStore";
import { discardDraft } from "@/store/useScanDraftStore";

/** With the default back-off this rides out about three minutes of bad wifi. */
const REPORT_RETRIES = 10;

/** Puts the scanned layout on the table and ends the scan. */
export function useConfirmScan(job: ScanJob | null): (layout: Layout) => Promise<void> {
  const underWay = useRef(false);
  // Never awaited, and its failure never shown: it only has the server delete a photo that expires anyway.
  const { mutate: report } = useMutation({
    mutationFn: ({ id, board }: { id: string; board: Board }) => api.confirmScan(id, board),
    retry: (failures, error) => error instanceof ConnectionError && failures < REPORT_RETRIES,
  });

  return async (layout) => {
    if (underWay.current) return;
    const createdAt = new Date().toISOString();
    const board: Board = { ...layout, id: newId(), source: "scan", options: DEFAULT_OPTIONS, createdAt };
    underWay.current = true;
    underWay.current = await replaceBoard(board);
    if (!underWay.current) return;
    if (job?.status === "review") report({ id: job.id, board });
    haptics.success();
    goToBoard();
    discardDraft();
  };
}
