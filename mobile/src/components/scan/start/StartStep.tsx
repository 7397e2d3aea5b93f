import type { ReactElement } from "react";
import { useQuota } from "@/hooks/useQuota";
import { startRefusal } from "@/lib/scan/allowance";
import type { ScanDraft } from "@/lib/scan/draft";
import { resumeComesFirst } from "@/lib/scan/start";
import { openDraft } from "@/store/useScanDraftStore";
import { useSessionStore } from "@/store/useSessionStore";
import { Button } from "../../ui/Button";
import { FailureNotice } from "../../ui/FailureNotice";
import { ScanPage } from "../ScanPage";
import { DraftCard } from "./DraftCard";
import { RefusalActions, RefusalCard } from "./Refusal";
import { SourceButtons } from "./SourceButtons";
import { StepBody } from "./StepBody";
import { TipCard } from "./TipCard";

const TITLE = "Scan a board";

/** A draft is offered whatever the allowance says. A photo can be taken offline, and read later. */
export function StartStep({ draft }: { draft: ScanDraft | null }): ReactElement {
  const quota = useQuota();
  const signedIn = useSessionStore((session) => session.account !== null);
  const refusal = startRefusal(quota.error, quota.data, signedIn);
  const retry = (): void => void quota.refetch();

  if (refusal && !draft) {
    return (
      <ScanPage step="start" title={TITLE} footer={<RefusalActions refusal={refusal} onRetry={retry} />}>
        <StepBody>
          <RefusalCard refusal={refusal} />
        </StepBody>
      </ScanPage>
    );
  }

  const resuming = draft !== null && (refusal !== null || resumeComesFirst(draft));
  const footer = (
    <>
      {!refusal && <SourceButtons leading={!resuming} />}
      {draft && <Button label="Resume" look={resuming ? "primary" : "plain"} onPress={openDraft} />}
    </>
  );
  return (
    <ScanPage step="start" title={TITLE} footer={footer}>
      <StepBody>
        {resuming ? <DraftCard draft={draft} /> : <TipCard />}
        {quota.isError && !resuming && <FailureNotice error={quota.error} onRetry={retry} />}
      </StepBody>
    </ScanPage>
  );
}
