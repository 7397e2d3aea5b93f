import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useFocusEffect } from "expo-router";
import { useCallback, useId } from "react";
import { AppState } from "react-native";

let lastRequest = Promise.resolve();

/** In order, so that no release overtakes its lock. A refusal, as by a browser without https, is no failure. */
function request(change: () => Promise<void>): void {
  lastRequest = lastRequest.then(change).catch(() => undefined);
}

/** Keeps the display on while this screen is in front. `useKeepAwake` would also while it lies under another. */
export function useScreenAwake(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      const hold = (): void => request(() => activateKeepAwakeAsync(tag));
      hold();
      // A browser drops the lock whenever its tab is hidden.
      const returning = AppState.addEventListener("change", (state) => state === "active" && hold());
      return () => {
        returning.remove();
        request(() => deactivateKeepAwake(tag));
      };
    }, [tag]),
  );
}
