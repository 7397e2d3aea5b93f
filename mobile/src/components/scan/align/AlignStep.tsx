import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePhotoIsLost } from "@/hooks/useDraftImage";
import { useQuota } from "@/hooks/useQuota";
import { useScanUpload } from "@/hooks/useScanUpload";
import { alignView, READING_HINT, REREAD_QUESTION } from "@/lib/scan/align";
import { refusalOf } from "@/lib/scan/allowance";
import type { ScanDraft } from "@/lib/scan/draft";
import { ask } from "@/store/useQuestionStore";
import { beginReview, closeDraft, goToStep } from "@/store/useScanDraftStore";
import { useSessionStore } from "@/store/useSessionStore";
import { space } from "@/theme";
import { Button } from "../../ui/Button";
import { FailureNotice } from "../../ui/FailureNotice";
import { Notice } from "../../ui/Notice";
import { ScanPage } from "../ScanPage";
import { RefusalActions, RefusalCard } from "../start/Refusal";
import { StepBody } from "../start/StepBody";
import { AlignStage } from "./AlignStage";
import { UnreadSheet } from "./UnreadSheet";
import { UploadProgress } from "./UploadProgress";

const TITLE = "Align the grid";

function WithoutReading({ draft }: { draft: ScanDraft }): ReactElement {
  return draft.reviewedCorners ? (
    <Button label="Keep my tiles" look="plain" onPress={() => goToStep("review")} />
  ) : (
    <Button label="Enter by hand" look="plain" onPress={() => beginReview(draft.job, draft.corners)} />
  );
}

export function AlignStep({ draft }: { draft: ScanDraft }): ReactElement {
  const { upload, start, stop } = useScanUpload(draft);
  const quota = useQuota().data;
  const signedIn = useSessionStore((session) => session.account !== null);
  const photoIsLost = usePhotoIsLost(draft);
  const { hint, blocked, canReset, continueUploads, offersRereading } = alignView(draft);
  const read = (): void => void start();
  const byHand = <WithoutReading draft={draft} />;

  if (photoIsLost) {
    return (
      <ScanPage
        step="align"
        title={TITLE}
        footer={
          <>
            <Button label="Use a new photo" onPress={closeDraft} />
            {draft.reviewedCorners && byHand}
          </>
        }
      >
        <StepBody>
          <Notice mood="caution" title="The photo is gone" message="It is no longer stored on this phone." />
        </StepBody>
      </ScanPage>
    );
  }

  const refusal = upload.phase === "error" && refusalOf(upload.error, quota, signedIn);
  if (refusal) {
    return (
      <ScanPage
        step="align"
        title={TITLE}
        onBack={stop}
        footer={
          <>
            <RefusalActions refusal={refusal} onRetry={read} />
            {byHand}
          </>
        }
      >
        <StepBody>
          <RefusalCard refusal={refusal} note="Your photo and handles are kept." />
        </StepBody>
      </ScanPage>
    );
  }

  const busy = upload.phase === "busy";
  const failed = upload.phase === "error" && !blocked;
  const footer = (
    <>
      <View style={styles.hint}>
        {failed ? (
          <FailureNotice error={upload.error} onRetry={read} />
        ) : (
          <Notice {...(busy ? READING_HINT : hint)} />
        )}
      </View>
      {failed ? (
        byHand
      ) : busy ? (
        <UploadProgress sent={upload.sent} onCancel={stop} />
      ) : (
        <View style={styles.actions}>
          {offersRereading && (
            <Button
              label="Read again"
              look="secondary"
              disabled={blocked}
              onPress={() => void ask(REREAD_QUESTION).then((agreed) => agreed && read())}
              style={styles.action}
            />
          )}
          <Button
            label="Continue"
            disabled={blocked}
            onPress={continueUploads ? read : () => goToStep("review")}
            style={styles.action}
          />
        </View>
      )}
    </>
  );

  return (
    <>
      <ScanPage step="align" title={TITLE} footer={footer} onBack={busy ? stop : undefined}>
        <AlignStage draft={draft} canReset={canReset} reading={busy} />
      </ScanPage>
      {upload.phase === "unread" && <UnreadSheet job={upload.job} byHand={byHand} onClose={stop} />}
    </>
  );
}

const styles = StyleSheet.create({
  // As tall as the longest hint, so that the photo holds still when the hint changes.
  hint: { minHeight: 81, justifyContent: "center" },
  actions: { flexDirection: "row", gap: space.sm },
  action: { flex: 1 },
});
