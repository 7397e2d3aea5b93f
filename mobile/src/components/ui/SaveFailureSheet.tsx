import type { ReactElement } from "react";
import { useStorageStatus } from "@/store/persistedStore";
import { Sheet } from "./Sheet";
import { Txt } from "./Txt";

export function SaveFailureSheet(): ReactElement | null {
  const saveFailed = useStorageStatus((status) => status.saveFailed);
  if (!saveFailed) return null;
  return (
    <Sheet title="Not saved" onClose={() => useStorageStatus.setState({ saveFailed: false })}>
      <Txt>
        Your last change could not be saved, and will be gone if you close the app. Free some space on this
        phone.
      </Txt>
    </Sheet>
  );
}
