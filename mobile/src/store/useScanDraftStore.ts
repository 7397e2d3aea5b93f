import type { Point, ScanJob } from "@island/shared";
import { z } from "zod";
import { create } from "zustand";
import { type ScanDraft, scanDraftSchema } from "@/lib/scan/draft";
import { draftFromVersionOne } from "@/lib/scan/migrations";
import type { DraftStep } from "@/lib/scan/steps";
import { removePhoto } from "@/services/photoFiles";
import { createPersistedStore } from "./persistedStore";
import { beginEdits, clearEdits } from "./useScanEditsStore";

export const useScanDraftStore = createPersistedStore(
  "scan-draft",
  z.object({ draft: scanDraftSchema.nullable() }),
  { draft: null },
  [draftFromVersionOne],
);

/** Whether Scan shows the draft's step or Start. It is not stored, so each visit begins with the offer to resume. */
export const useScanVisitStore = create(() => ({ draftIsOpen: false }));

export function updateDraft(change: Partial<ScanDraft>): void {
  useScanDraftStore.setState(({ draft }) => ({ draft: draft && { ...draft, ...change } }));
}

export function goToStep(step: DraftStep): void {
  updateDraft({ step });
}

export function moveHandles(corners: Point[]): void {
  updateDraft({ corners });
}

/** Starts Review afresh, from a reading or, without one, from blank tiles. */
export function beginReview(job: ScanJob | null, corners: Point[]): void {
  beginEdits(job);
  updateDraft({ job, corners, reviewedCorners: corners, step: "review" });
}

export function openDraft(): void {
  useScanVisitStore.setState({ draftIsOpen: true });
}

export function closeDraft(): void {
  useScanVisitStore.setState({ draftIsOpen: false });
}

function setDraft(draft: ScanDraft | null): void {
  useScanDraftStore.setState({ draft });
  useScanVisitStore.setState({ draftIsOpen: draft !== null });
  clearEdits();
}

/** Ends a confirmed draft. Its photo stays, since it now belongs to the board. */
export function finishDraft(): void {
  setDraft(null);
}

export function replaceDraft(draft: ScanDraft | null): void {
  const before = useScanDraftStore.getState().draft;
  setDraft(draft);
  // A photo left behind only takes up room, which is no reason to disturb the player.
  if (before) removePhoto(before.photo.name).catch(() => undefined);
}

export function discardDraft(): void {
  replaceDraft(null);
}
