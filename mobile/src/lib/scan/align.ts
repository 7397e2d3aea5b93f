import { HANDLE_FAULT_MESSAGES, handleFault } from "@island/shared";
import type { Question } from "../question";
import { sameHandles, type ScanDraft, startingHandles } from "./draft";

export interface AlignView {
  hint: { mood: "info" | "good" | "danger"; title: string; message: string };
  blocked: boolean;
  canReset: boolean;
  /** Once there are tiles, Continue returns to them and never uploads. */
  continueUploads: boolean;
  offersRereading: boolean;
}

export const REREAD_QUESTION: Question = {
  title: "Read the photo again?",
  message: "A new reading uses one scan, and replaces the tiles and harbors you have now.",
  confirm: "Use one scan",
};

export const READING_HINT: AlignView["hint"] = {
  mood: "info",
  title: "Reading your board",
  message: "The photo is cropped to the island. A failed reading is free.",
};

const WHERE = "A handle belongs on the middle of each corner tile's outer edge.";

function hintFor({ corners, found, job, reviewedCorners }: ScanDraft): AlignView["hint"] {
  const fault = handleFault(corners);
  if (fault)
    return { mood: "danger", title: "Fix the handles to continue", message: HANDLE_FAULT_MESSAGES[fault] };
  if (reviewedCorners)
    return {
      mood: "good",
      title: "Your tiles are kept",
      message: "Moving the handles changes only how the photo is straightened.",
    };
  if (found && !job && sameHandles(corners, found)) {
    return {
      mood: "good",
      title: "Island found",
      message: "If the grid is off, drag it or one of its handles.",
    };
  }
  return { mood: "info", title: "Fit the grid to the tiles", message: WHERE };
}

export function alignView(draft: ScanDraft): AlignView {
  const { corners, job, reviewedCorners } = draft;
  const offersRereading =
    reviewedCorners !== null && (job?.status !== "review" || !sameHandles(corners, reviewedCorners));
  return {
    hint: hintFor(draft),
    blocked: handleFault(corners) !== null,
    canReset: !sameHandles(corners, startingHandles(draft)),
    continueUploads: reviewedCorners === null,
    offersRereading,
  };
}

/** The words and the bar's length. The bar stops short of full, since the reading takes a time of its own. */
export function progressView(sent: number | null): { label: string; fraction: number } {
  if (sent === null) return { label: "Preparing photo…", fraction: 0.08 };
  if (sent < 1) return { label: `Uploading ${Math.round(sent * 100)}%`, fraction: 0.15 + 0.65 * sent };
  return { label: "Reading tiles…", fraction: 0.92 };
}
