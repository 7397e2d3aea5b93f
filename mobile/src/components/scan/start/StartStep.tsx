import { router } from "expo-router";
import type { ReactElement } from "react";
import { useQuota } from "@/hooks/useQuota";
import { startRefusal } from "@/lib/scan/allowance";
import type { ScanDraft } from "@/lib/scan/draft";
import { resumeComesFirst } from "@/lib/scan/start";
import { openDraft } from "@/store/useScanDraftStore";
import { useSessionStore } from "@/store/useSessionStore";
import { Button } from "../../ui/Button";
import { FailureNotice } from "../../ui/FailureNotice";
import { FooterButton, FooterRow } from "../edit/FooterRow";
import { ScanPage } from "../ScanPage";
import { DraftCard } from "./DraftCard";
import { RefusalActions, RefusalCard, RefusalNotice } from "./Refusal";
import { SourceButtons } from "./SourceButtons";
import { StepBody } from "./StepBody";
import { TipCard } from "./TipCard";

const TITLE = "Scan a board";
const BY_HAND = { label: "Enter by hand", onPress: () => router.push("/enter") };

/** A draft and hand entry are offered whatever the allowance says. A photo can be taken offline, and read later. */
export function StartStep({ draft }: { draft: ScanDraft | null }): ReactElement {
  const quota = useQuota();
  const signedIn = useSessionStore((session) => session.account !== null);
  const refusal = startRefusal(quota.error, quota.data, signedIn);
  const retry = (): void => void quota.refetch();

  if (refusal && !draft) {
    const footer = (
      <>
        <RefusalActions refusal={refusal} onRetry={retry} />
        <Button {...BY_HAND} look={refusal.remedy === "wait" ? "primary" : "plain"} />
      </>
    );
    return (
      <ScanPage step="start" title={TITLE} footer={footer}>
        <StepBody>
          <RefusalCard refusal={refusal} note="Entering a board by hand is always free." />
        </StepBody>
      </ScanPage>
    );
  }

  const resuming = draft !== null && (refusal !== null || resumeComesFirst(draft));
  const footer = (
    <>
      {!refusal && <SourceButtons leading={!resuming} />}
      <FooterRow>
        <FooterButton {...BY_HAND} look={resuming ? "secondary" : "plain"} compact={!resuming} />
        {draft && (
          <FooterButton
            label="Resume"
            look={resuming ? "primary" : "plain"}
            compact={!resuming}
            onPress={openDraft}
          />
        )}
      </FooterRow>
    </>
  );
  return (
    <ScanPage step="start" title={TITLE} footer={footer}>
      <StepBody>
        {refusal && <RefusalNotice refusal={refusal} onRetry={retry} />}
        {quota.isError && !resuming && <FailureNotice error={quota.error} onRetry={retry} />}
        {resuming ? <DraftCard draft={draft} /> : <TipCard />}
      </StepBody>
    </ScanPage>
  );
}
