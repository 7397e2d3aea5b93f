import { type ReactElement, useEffect } from "react";
import { closeDraft, useScanDraftStore, useScanVisitStore } from "@/store/useScanDraftStore";
import { useSessionStore } from "@/store/useSessionStore";
import { AlignStep } from "./align/AlignStep";
import { ConfirmStep } from "./confirm/ConfirmStep";
import { PortsStep } from "./ports/PortsStep";
import { ReviewStep } from "./review/ReviewStep";
import { StartStep } from "./start/StartStep";

const STEPS = { align: AlignStep, review: ReviewStep, ports: PortsStep, confirm: ConfirmStep };

export function ScanScreen(): ReactElement {
  const draft = useScanDraftStore((state) => state.draft);
  const draftIsOpen = useScanVisitStore((visit) => visit.draftIsOpen);
  const owner = useSessionStore((session) => session.account?.token);
  useEffect(() => closeDraft, []);

  if (!draft || !draftIsOpen) return <StartStep draft={draft} />;
  const Step = STEPS[draft.step];
  // Signing in starts the step afresh, which drops a refusal that was meant for the guest.
  return <Step key={`${draft.id} ${owner}`} draft={draft} />;
}
