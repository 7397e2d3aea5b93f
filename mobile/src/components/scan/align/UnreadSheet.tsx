import type { ScanJob } from "@island/shared";
import type { ReactElement, ReactNode } from "react";
import { closeDraft } from "@/store/useScanDraftStore";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { Sheet } from "../../ui/Sheet";
import { Txt } from "../../ui/Txt";

interface UnreadSheetProps {
  job: ScanJob;
  /** The button that goes on without a reading. */
  byHand: ReactNode;
  onClose: () => void;
}

/** A failed recognition: why, that it was free, and the three ways on. */
export function UnreadSheet({ job, byHand, onClose }: UnreadSheetProps): ReactElement {
  const ways = (
    <>
      <Button label="Align again" icon="move" onPress={onClose} />
      <Button label="Retake the photo" icon="camera-outline" look="secondary" onPress={closeDraft} />
      {byHand}
    </>
  );
  return (
    <Sheet title="Couldn't read the board" onClose={onClose} footer={ways}>
      <Txt>{job.reason ?? "No board of 19 tiles was found between the handles."}</Txt>
      <Notice mood="good" title="That try was free" message="It didn't use any of your scans." />
    </Sheet>
  );
}
