/** The editor's steps, which also serve a board that is entered by hand or corrected. */
export const EDIT_STEPS = ["review", "ports", "confirm"] as const;
export const DRAFT_STEPS = ["align", ...EDIT_STEPS] as const;
export const SCAN_STEPS = ["start", ...DRAFT_STEPS] as const;

export type EditStep = (typeof EDIT_STEPS)[number];
export type DraftStep = (typeof DRAFT_STEPS)[number];
export type ScanStep = (typeof SCAN_STEPS)[number];

export const STEP_NAMES: Record<ScanStep, string> = {
  start: "Photo",
  align: "Align",
  review: "Review",
  ports: "Ports",
  confirm: "Confirm",
};
