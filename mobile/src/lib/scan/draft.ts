import {
  cornersSchema,
  HANDLE_POINTS,
  nearestIndex,
  type Point,
  scanJobSchema,
  type Size,
} from "@island/shared";
import { z } from "zod";

export const DRAFT_STEPS = ["align", "review", "ports", "confirm"] as const;
export type DraftStep = (typeof DRAFT_STEPS)[number];

export const scanDraftSchema = z.object({
  id: z.string(),
  /** The upright, stored photo. */
  photo: z.object({ name: z.string(), width: z.number(), height: z.number() }),
  /** The six handles, as fractions of the photo. */
  corners: cornersSchema,
  /** Where the island was found in the photo, if it was. */
  found: cornersSchema.nullable(),
  /** An upload that has had no answer. It may have been charged, so its key is used until one comes. */
  unanswered: z.object({ key: z.string(), corners: cornersSchema }).nullable(),
  /** Null or failed when the tiles are entered by hand. */
  job: scanJobSchema.nullable(),
  /** Where the handles stood when Review began, or null before that. */
  reviewedAt: cornersSchema.nullable(),
  step: z.enum(DRAFT_STEPS),
});

export type ScanDraft = z.infer<typeof scanDraftSchema>;
export type DraftPhoto = ScanDraft["photo"];
/** A stored photo with the handles that straighten it. */
export type AlignedPhoto = DraftPhoto & Pick<ScanDraft, "corners">;

/** A regular hexagon in the middle of the photo, with room around it for the harbors. */
export function centredHandles({ width, height }: Size): Point[] {
  const unit = Math.min(width, height) / 11;
  return HANDLE_POINTS.map(({ x, y }) => ({ x: 0.5 + (x * unit) / width, y: 0.5 + (y * unit) / height }));
}

export function startingHandles({ found, photo }: Pick<ScanDraft, "found" | "photo">): Point[] {
  return found ?? centredHandles(photo);
}

export function newDraft(id: string, photo: DraftPhoto, found: Point[] | null): ScanDraft {
  const corners = startingHandles({ found, photo });
  return { id, photo, corners, found, unanswered: null, job: null, reviewedAt: null, step: "align" };
}

export function sameHandles(a: readonly Point[], b: readonly Point[]): boolean {
  return a.every(({ x, y }, index) => x === b[index].x && y === b[index].y);
}

/** The unanswered upload whose reading would still fit the handles: tile 0 must be the same tile. */
export function uploadToRepeat({ unanswered, corners }: ScanDraft): ScanDraft["unanswered"] {
  return unanswered && nearestIndex(corners, unanswered.corners[0]) === 0 ? unanswered : null;
}
