import { router } from "expo-router";
import { useEffect } from "react";
import { recoverPendingPhoto } from "@/store/scanPhoto";

/** Android may kill the app while its camera is open. This carries on with the photo once `ready`. */
export function usePendingPhoto(ready: boolean): void {
  useEffect(() => {
    if (!ready) return;
    recoverPendingPhoto().then(
      (recovered) => recovered && router.navigate("/scan"),
      // An unreadable photo is taken again from Scan, where the player is going anyway.
      () => router.navigate("/scan"),
    );
  }, [ready]);
}
