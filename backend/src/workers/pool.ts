import { ApiError } from "@island/shared";
import pLimit from "p-limit";
import type { Logger } from "pino";
import { Piscina } from "piscina";
import { RECOGNITION_WORKER } from "../paths";
import type { Recognition } from "../recognition/recogniser";
import type { RecognitionTask, TaskOutcome } from "./task";

export const MAX_WAITING_SCANS = 24;
const PHOTO_TIMEOUT_MS = 20_000;

export interface PoolOptions {
  threads: number;
  filename?: string;
  /** Called as a worker takes up a photo. The worker is replaced if the signal fires before it is done. */
  startDeadline?: () => AbortSignal;
}

export interface RecognitionPool {
  /** A task whose signal fires while it waits is dropped. */
  recognise(task: RecognitionTask, signal: AbortSignal): Promise<Recognition>;
  isReady(): boolean;
  close(): Promise<void>;
}

export function recogniserBusy(): ApiError {
  return new ApiError("recogniser_busy", "Many boards are being read right now. Try again in a moment.");
}

export async function startRecognitionPool(
  {
    threads,
    filename = RECOGNITION_WORKER,
    startDeadline = () => AbortSignal.timeout(PHOTO_TIMEOUT_MS),
  }: PoolOptions,
  log: Logger,
): Promise<RecognitionPool> {
  const workers = new Piscina<RecognitionTask | null, TaskOutcome>({
    filename,
    // Each holds its own nets, so the others start once scans overlap. Ending one would give no memory back.
    minThreads: 1,
    maxThreads: threads,
    idleTimeout: Infinity,
    execArgv: [],
    recordTiming: false,
    // By default a worker lets short-lived buffers pile up, which costs some 50 MB.
    resourceLimits: { maxYoungGenerationSizeMb: 6 },
  });
  workers.on("error", (error) => log.error({ error }, "A recognition worker died while idle"));
  await workers.run(null);

  // Tasks wait here and not in piscina, so that the time limit measures work and never waiting.
  const inTurn = pLimit(threads);

  async function run(task: RecognitionTask): Promise<TaskOutcome> {
    try {
      return await workers.run(task, { signal: startDeadline() });
    } catch (error) {
      log.error({ error }, "A recognition worker failed");
      throw new ApiError("unavailable", "The photo could not be read just now. No scan was used. Try again.");
    }
  }

  return {
    async recognise(task, signal) {
      if (inTurn.pendingCount >= MAX_WAITING_SCANS) throw recogniserBusy();
      const outcome = await inTurn(() => {
        signal.throwIfAborted();
        return run(task);
      });
      if (outcome.status === "refused") throw new ApiError(outcome.code, outcome.message);
      return outcome;
    },
    isReady: () => workers.threads.length > 0,
    close: () => workers.destroy(),
  };
}
