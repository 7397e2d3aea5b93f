import { ApiError, HANDLE_FAULT_MESSAGES, handleFault, type Board, type ScanJob } from "@island/shared";
import { z } from "zod";
import type { Db } from "../db/database";
import type { Owner } from "../repositories/owners";
import {
  findPhoto,
  findScan,
  findScanByKey,
  insertScan,
  markConfirmed,
  type ScanRow,
} from "../repositories/scans";
import type { RecognitionTask } from "../workers/task";
import { requireValidBoard } from "./boards";
import type { Context } from "./context";
import { photoCutoff } from "./expiry";
import { chargeScan, quotaExhausted, readQuota } from "./quota";
import { asOwner } from "./sessions";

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
  owner: Owner,
  { image, corners, idempotencyKey }: ScanUpload,
  abandoned: AbortSignal,
): Promise<ScanJob> {
  const findEarlier = async (db: Db): Promise<ScanRow | undefined> =>
    idempotencyKey ? findScanByKey(db, owner.id, idempotencyKey) : undefined;

  // Read before the key: the other way round, a twin request could finish in between and get this one refused.
  const { remaining } = await readQuota(context, owner);
  const earlier = await findEarlier(context.db);
  if (earlier) return toJob(earlier, context.now());
  if (remaining === 0) throw quotaExhausted(owner);

  const fault = handleFault(corners);
  if (fault)
    throw new ApiError("invalid_handles", HANDLE_FAULT_MESSAGES[fault], [HANDLE_FAULT_MESSAGES[fault]]);

  const recognition = await context.recognition.recognise({ image, corners }, abandoned);
  abandoned.throwIfAborted();

  const scan = await asOwner(context, owner.id, async (tx) => {
    const twin = await findEarlier(tx);
    if (twin) return twin;
    if (recognition.status === "review") await chargeScan(context, tx, owner);
    return insertScan(tx, {
      ...recognition,
      corners,
      idempotencyKey,
      ownerId: owner.id,
      createdAt: context.now(),
    });
  });
  return toJob(scan, context.now());
}

export async function readScan({ db, now }: Context, ownerId: string, id: string): Promise<ScanJob> {
  const scan = scanIdSchema.safeParse(id).success && (await findScan(db, ownerId, id));
  if (!scan) throw new ApiError("not_found", "Scan not found");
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
