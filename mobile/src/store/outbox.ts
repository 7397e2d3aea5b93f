import { ApiError, boardSchema, type Board } from "@island/shared";
import { z } from "zod";
import { soundItems } from "@/lib/salvage";
import { api } from "./api";
import { createPersistedStore } from "./persistedStore";

const errandSchema = z.object({ kind: z.literal("confirmScan"), jobId: z.string(), board: boardSchema });

/** Calls that nobody waits for, kept until the server has had them. */
export const useOutboxStore = createPersistedStore(
  "outbox",
  z.object({ errands: soundItems(errandSchema) }),
  {
    errands: [],
  },
);

async function sendOutbox(): Promise<void> {
  for (const errand of useOutboxStore.getState().errands) {
    try {
      await api.confirmScan(errand.jobId, errand.board);
    } catch (error) {
      if (!(error instanceof ApiError)) return;
    }
    useOutboxStore.setState(({ errands }) => ({ errands: errands.filter((other) => other !== errand) }));
  }
}

/** Has the server delete its copy of the scan's photo. */
export function reportConfirmedScan(jobId: string, board: Board): void {
  useOutboxStore.setState(({ errands }) => ({
    errands: [...errands, { kind: "confirmScan", jobId, board }],
  }));
  void sendOutbox();
}
