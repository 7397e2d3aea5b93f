import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import type { Tables } from "@/lib/recent/tables";
import { useBoardStore } from "@/store/useBoardStore";

const ignoreChanges = () => (): void => undefined;

/** Follows the boards only while this screen is in front. Under Analysis it would repaint at every placement. */
export function useTablesWhileInFront(): Tables {
  return useSyncExternalStore(
    useIsFocused() ? useBoardStore.subscribe : ignoreChanges,
    useBoardStore.getState,
  );
}
