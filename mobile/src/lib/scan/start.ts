import type { Question } from "../question";
import type { ScanDraft } from "./draft";

export type PickerState = "idle" | "opening" | "denied" | "noCamera" | "unreadable";

export const PICKER_PROBLEMS: Partial<Record<PickerState, { title: string; message: string }>> = {
  denied: {
    title: "The camera is off for this app",
    message: "Choose a photo from your library, or allow the camera in Settings.",
  },
  noCamera: { title: "The camera didn't open", message: "Choose a photo from your library instead." },
  unreadable: {
    title: "That photo couldn't be opened",
    message: "It may be damaged, or the phone may be full. Try another JPEG or PNG.",
  },
};

/** Whether giving up the draft would lose tiles, or a scan that may have been charged. */
export function holdsWork({ reviewedCorners, unanswered }: ScanDraft): boolean {
  return reviewedCorners !== null || unanswered !== null;
}

function whatIsLost({ reviewedCorners, unanswered, job }: ScanDraft): string {
  if (job?.status === "review")
    return "Its photo, tiles and harbors will be lost, and the scan it used is not given back.";
  if (reviewedCorners) return "Its photo, tiles and harbors will be lost.";
  if (unanswered)
    return "Its photo may have been read already. Resuming gets that reading at no further cost.";
  return "Its photo will be lost. It has used none of your scans.";
}

export function lossQuestion(draft: ScanDraft, confirm: string): Question {
  return { title: "Give up your unfinished scan?", message: whatIsLost(draft), confirm, destructive: true };
}

/** After a failed reading the player has come for a new photo, so resuming steps back. */
export function resumeComesFirst(draft: ScanDraft): boolean {
  return holdsWork(draft) || draft.job?.status !== "failed";
}
