import { DRAFT_STEPS, type DraftStep } from "./draft";

export const SCAN_STEPS = ["start", ...DRAFT_STEPS] as const;
export type ScanStep = (typeof SCAN_STEPS)[number];

export const STEP_NAMES: Record<ScanStep, string> = {
  start: "Photo",
  align: "Align",
  review: "Review",
  ports: "Ports",
  confirm: "Confirm",
};

export function stepPosition(step: ScanStep): string {
  return `Step ${SCAN_STEPS.indexOf(step) + 1} of ${SCAN_STEPS.length}`;
}

export function stepBefore(step: DraftStep): ScanStep {
  return SCAN_STEPS[SCAN_STEPS.indexOf(step) - 1];
}
