import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { queryClient } from "@/store/api";
import { resumeOutbox } from "@/store/outbox";
import { saveBoard } from "@/store/useBoardStore";
import { discardDraft } from "@/store/useScanDraftStore";
import { useSessionStore } from "@/store/useSessionStore";
import { quotaQuery } from "./useQuota";

/** The work that belongs to no screen. It starts once the stored state is `ready`. */
export function useUpkeep(ready: boolean): void {
  useEffect(() => {
    if (!ready) return;
    saveBoard();
    resumeOutbox();
    // Any call keeps an account's token from expiring, and finds one that has died.
    if (useSessionStore.getState().account) queryClient.query(quotaQuery).catch(() => undefined);
  }, [ready]);

  // Back in the foreground, what is on screen is fetched again and the outbox goes on.
  useEffect(() => {
    const watch = AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
    return () => watch.remove();
  }, []);

  // Any call may be the one to learn that a deletion went through.
  useEffect(
    () =>
      useSessionStore.subscribe(({ ended }, before) => {
        if (before.account && ended?.cause === "deleted") discardDraft();
      }),
    [],
  );
}
