import {
  cropToPhoto,
  distance,
  handleFault,
  nearestIndex,
  planUpload,
  type Point,
  type ScanJob,
  type Size,
} from "@island/shared";
import { sameHandles, type ScanDraft } from "./draft";

/** The unanswered upload with the present handles as a further try, if its reading would fit them: tile 0 must be the same tile. */
export function uploadToRepeat({ unanswered, corners }: ScanDraft): ScanDraft["unanswered"] {
  if (!unanswered || nearestIndex(corners, unanswered.triedCorners[0][0]) !== 0) return null;
  const earlier = unanswered.triedCorners.filter((tried) => !sameHandles(tried, corners));
  return { ...unanswered, triedCorners: [...earlier, corners] };
}

/** A repeated key is answered with the first try that arrived, and each try was cropped by its own handles. */
export function answeredCorners(photo: Size, triedCorners: Point[][], job: ScanJob): Point[] {
  const misfits = triedCorners.map((tried) =>
    Math.max(...planUpload(photo, tried).corners.map((sent, index) => distance(sent, job.corners[index]))),
  );
  return triedCorners[misfits.indexOf(Math.min(...misfits))];
}

/** The handles as the server corrected them, as fractions of the whole photo. */
export function fittedHandles(photo: Size, answered: Point[], { fittedCorners }: ScanJob): Point[] {
  const fitted = fittedCorners && cropToPhoto(photo, answered, fittedCorners);
  return fitted && !handleFault(fitted) ? fitted : answered;
}
