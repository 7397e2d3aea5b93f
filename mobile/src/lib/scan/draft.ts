import { cornersSchema, HANDLE_POINTS, type Point, scanJobSchema, type Size } from "@island/shared";
import { z } from "zod";
import { DRAFT_STEPS } from "./steps";

export const scanDraftSchema = z.object({
  id: z.string(),
  /** The upright, stored photo. */
  photo: z.object({ name: z.string(), width: z.number(), height: z.number() }),
  /** The six handles, as fractions of the photo. A reading moves them to where the server fitted them. */
  corners: cornersSchema,
  /** Where the island was found in the photo, if it was. */
  found: cornersSchema.nullable(),
  /** An upload that has had no answer. It may have been charged, so its key is used until one comes. */
  unanswered: z.object({ key: z.string(), triedCorners: z.array(cornersSchema).min(1) }).nullable(),
  /** Null or failed when the tiles are entered by hand. */
  job: scanJobSchema.nullable(),
  /** Where the handles stood when Review began, or null before that. */
  reviewedCorners: cornersSchema.nullable(),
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

/** Where Reset puts the handles. The server's fit is better than the phone's first guess. */
export function startingHandles({ reviewedCorners, found, photo }: ScanDraft): Point[] {
  return reviewedCorners ?? found ?? centredHandles(photo);
}

export function newDraft(id: string, photo: DraftPhoto, found: Point[] | null): ScanDraft {
  const corners = found ?? centredHandles(photo);
  return { id, photo, corners, found, unanswered: null, job: null, reviewedCorners: null, step: "align" };
}

export function sameHandles(a: readonly Point[], b: readonly Point[]): boolean {
  return a.every(({ x, y }, index) => x === b[index].x && y === b[index].y);
}
