import { ApiError, type Point, type Quota, type ScanJob } from "@island/shared";
import { useEffect, useRef, useState } from "react";
import { afterOneScan } from "@/lib/scan/allowance";
import { sameHandles, type ScanDraft } from "@/lib/scan/draft";
import { answeredCorners, fittedHandles, uploadToRepeat } from "@/lib/scan/upload";
import { haptics } from "@/services/haptics";
import { newId } from "@/services/newId";
import { withUpload } from "@/services/photoEncoding";
import { api, queryClient } from "@/store/api";
import { beginReview, updateDraft } from "@/store/useScanDraftStore";
import { QUOTA_KEY, quotaQuery } from "./useQuota";

export type UploadState =
  | { phase: "idle" }
  /** `sent` is the fraction uploaded, or null while the photo is prepared. */
  | { phase: "busy"; sent: number | null }
  | { phase: "unread"; job: ScanJob }
  | { phase: "error"; error: unknown };

interface Reading {
  job: ScanJob;
  /** The handles as the server fitted them, in the draft's photo. */
  corners: Point[];
}

async function checkAllowance(): Promise<void> {
  const { remaining } = await queryClient.query({ ...quotaQuery, staleTime: "static" });
  if (remaining === 0) throw new ApiError("quota_exhausted", "No scan is left.");
}

async function readPhoto(
  draft: ScanDraft,
  signal: AbortSignal,
  onProgress: (sent: number) => void,
): Promise<Reading> {
  const repeated = uploadToRepeat(draft);
  // A repeat may be the very upload that used the last scan, and the server answers it for free.
  if (!repeated) await checkAllowance();
  const attempt = repeated ?? { key: newId(), triedCorners: [draft.corners] };
  const job = await withUpload(draft.photo, draft.corners, (prepared) => {
    if (signal.aborted) throw new Error("The upload was cancelled.");
    updateDraft({ unanswered: attempt });
    onProgress(0);
    return api.uploadScan({ ...prepared, idempotencyKey: attempt.key, onProgress, signal });
  });
  const answered = answeredCorners(draft.photo, attempt.triedCorners, job);
  // That failure may be the answer to the earlier handles, so the present ones get a try of their own.
  if (job.status === "failed" && !sameHandles(answered, draft.corners)) {
    return readPhoto({ ...draft, unanswered: null }, signal, onProgress);
  }
  if (job.status !== "failed" && !repeated)
    queryClient.setQueryData<Quota>(QUOTA_KEY, (quota) => quota && afterOneScan(quota));
  return { job, corners: fittedHandles(draft.photo, answered, job) };
}

/** Has the draft's photo read, and moves on to Review. `stop` cancels the upload or dismisses its outcome. */
export function useScanUpload(draft: ScanDraft): {
  upload: UploadState;
  start: () => Promise<void>;
  stop: () => void;
} {
  const [upload, setUpload] = useState<UploadState>({ phase: "idle" });
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  function finish({ job, corners }: Reading): void {
    if (job.status === "failed") {
      // Tiles from an earlier reading keep the job that they came from.
      updateDraft({ unanswered: null, job: draft.reviewedCorners ? draft.job : job });
      setUpload({ phase: "unread", job });
      haptics.refusal();
    } else {
      beginReview(job, corners);
      updateDraft({ unanswered: null });
      haptics.success();
    }
  }

  async function start(): Promise<void> {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    setUpload({ phase: "busy", sent: null });
    try {
      const reading = await readPhoto(draft, signal, (sent) =>
        setUpload((now) => (now.phase === "busy" ? { ...now, sent } : now)),
      );
      if (!signal.aborted) finish(reading);
    } catch (error) {
      if (signal.aborted) return;
      // The server looks a key up before the allowance, so this one was never charged.
      if (error instanceof ApiError && error.code === "quota_exhausted") updateDraft({ unanswered: null });
      setUpload({ phase: "error", error });
      haptics.refusal();
    } finally {
      void queryClient.invalidateQueries({ queryKey: QUOTA_KEY });
    }
  }

  function stop(): void {
    running.current?.abort();
    setUpload({ phase: "idle" });
  }

  return { upload, start, stop };
}
