import { type ReactElement, useEffect } from "react";
import { useConfirmation } from "@/hooks/useConfirmation";
import { confirmScan } from "@/store/confirmActions";
import { closeDraft, goToStep, useScanDraftStore, useScanVisitStore } from "@/store/useScanDraftStore";
import { useScanEditsStore } from "@/store/useScanEditsStore";
import { useSessionStore } from "@/store/useSessionStore";
import { AlignStep } from "./align/AlignStep";
import { BoardEditor } from "./BoardEditor";
import { SCAN_FRAME } from "./ScanPage";
import { StartStep } from "./start/StartStep";

export function ScanScreen(): ReactElement | null {
  const draft = useScanDraftStore((state) => state.draft);
  const draftIsOpen = useScanVisitStore((visit) => visit.draftIsOpen);
  const owner = useSessionStore((session) => session.account?.token);
  const { confirmed, confirm } = useConfirmation((layout) => draft && confirmScan(draft, layout));
  useEffect(() => closeDraft, []);

  if (confirmed) return null;
  if (!draft || !draftIsOpen) return <StartStep draft={draft} />;
  // Signing in starts Align afresh, which drops a refusal that was meant for the guest.
  if (draft.step === "align") return <AlignStep key={`${draft.id} ${owner}`} draft={draft} />;
  return (
    <BoardEditor
      store={useScanEditsStore}
      photo={{ ...draft.photo, corners: draft.corners }}
      verb={draft.job?.status === "review" ? "Check" : "Enter"}
      frame={SCAN_FRAME}
      step={draft.step}
      onStep={goToStep}
      onLeave={() => goToStep("align")}
      onConfirm={confirm}
    />
  );
}
