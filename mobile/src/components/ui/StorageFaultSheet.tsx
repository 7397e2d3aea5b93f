import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { dismissFault, loadStores, saveAgain, type StorageFault } from "@/store/storage";
import { Button } from "./Button";
import { Notice } from "./Notice";
import { Sheet } from "./Sheet";
import { Txt } from "./Txt";

const FAULTS = {
  unread: {
    title: "Can't read saved data",
    message: "Nothing has been erased. If you go on without it, what you change now may not be saved.",
    retry: loadStores,
  },
  newer: {
    title: "Saved by a newer version",
    message:
      "Update Island Setup to open what is saved here. Nothing has been erased. Until then, what you change may not be saved.",
    retry: loadStores,
  },
  damaged: {
    title: "Saved data is damaged",
    message:
      "A part of it cannot be opened. If you go on, that part is set aside, and the rest stays as it is.",
    retry: loadStores,
  },
  unsaved: {
    title: "Not saved",
    message:
      "Your last change could not be saved, and will be gone if you close the app. Free some space on this phone, and it is saved by itself.",
    retry: saveAgain,
  },
};

export function StorageFaultSheet({ fault }: { fault: StorageFault }): ReactElement {
  const { title, message, retry } = FAULTS[fault];
  const attempt = useMutation({ mutationFn: retry });
  return (
    <Sheet
      title={title}
      onClose={dismissFault}
      footer={
        <>
          <Button label="Retry" busy={attempt.isPending} onPress={attempt.mutate} />
          <Button label="Go on anyway" look="plain" onPress={dismissFault} />
        </>
      }
    >
      <Txt>{message}</Txt>
      {/* An attempt that works takes the whole sheet away. */}
      {attempt.isSuccess && <Notice mood="caution" title="That didn't help" />}
    </Sheet>
  );
}
