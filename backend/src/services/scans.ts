import {
  ApiError,
  quotaExhausted,
  requireValidBoard,
  requireValidHandles,
  scanNotFound,
  type Board,
  type ScanJob,
} from "@island/shared";
import { z } from "zod";
import type { Db } from "../db/database";
import {
  findPhoto,
  findScan,
  findScanByKey,
  insertScan,
  markConfirmed,
  type ScanRow,
} from "../repositories/scans";
import type { Caller } from "../repositories/tokens";
import type { RecognitionTask } from "../workers/task";
import type { Context } from "./context";
import { photoCutoff } from "./expiry";
import { chargeScan, readQuota } from "./quota";
import { asCaller } from "./sessions";

export interface ScanUpload extends RecognitionTask {
  idempotencyKey?: string;
}

const scanIdSchema = z.uuid();

function toJob(scan: ScanRow, now: Date): ScanJob {
  const { id, corners, fittedCorners, status, suggestions, harborSuggestions, reason } = scan;
  const imageUrl = scan.hasPhoto && scan.createdAt > photoCutoff(now) ? `/scans/${id}/image` : null;
  return {
    id,
    imageUrl,
    corners,
    fittedCorners: fittedCorners ?? undefined,
    status,
    suggestions,
    harborSuggestions,
    reason: reason ?? undefined,
  };
}

/** `abandoned` fires when the caller has gone. A scan whose result nobody would see is not charged. */
export async function createScan(
  context: Context,
  caller: Caller,
  { image, corners, idempotencyKey }: ScanUpload,
  abandoned: AbortSignal,
): Promise<ScanJob> {
  const findEarlier = async (tx: Db, ownerId: string): Promise<ScanRow | undefined> =>
    idempotencyKey ? findScanByKey(tx, ownerId, idempotencyKey) : undefined;

  // Read before the key: the other way round, a twin request could finish in between and get this one refused.
  const { remaining, isGuest } = await readQuota(context, caller);
  const earlier = await asCaller(context, caller, findEarlier);
  if (earlier) return toJob(earlier, context.now());
  if (remaining === 0) throw quotaExhausted(isGuest);
  requireValidHandles(corners);

  const recognition = await context.recognition.recognise({ image, corners }, abandoned);
  abandoned.throwIfAborted();

  const scan = await asCaller(context, caller, async (tx, ownerId) => {
    const twin = await findEarlier(tx, ownerId);
    if (twin) return twin;
    if (recognition.status === "review") await chargeScan(context, tx, caller);
    return insertScan(tx, { ...recognition, corners, idempotencyKey, ownerId, createdAt: context.now() });
  });
  return toJob(scan, context.now());
}

export async function readScan({ db, now }: Context, ownerId: string, id: string): Promise<ScanJob> {
  const scan = scanIdSchema.safeParse(id).success && (await findScan(db, ownerId, id));
  if (!scan) throw scanNotFound();
  return toJob(scan, now());
}

export async function readPhoto({ db, now }: Context, ownerId: string, id: string): Promise<Uint8Array> {
  const photo = scanIdSchema.safeParse(id).success && (await findPhoto(db, ownerId, id, photoCutoff(now())));
  if (!photo) throw new ApiError("not_found", "Photo not found");
  return photo;
}

/** A failed scan may be confirmed too, since its tiles can be entered by hand. It stays failed, and free. */
export async function confirmScan(
  context: Context,
  ownerId: string,
  id: string,
  board: Board,
): Promise<Board> {
  await readScan(context, ownerId, id);
  requireValidBoard(board);
  await markConfirmed(context.db, ownerId, id);
  return { ...board, source: "scan" };
}
