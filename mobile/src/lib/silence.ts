const SILENCE_MS = 15_000;
/** 10 KB/s. */
const SLOWEST_BYTES_PER_MS = 10;

export interface SilenceWatch {
  /** The request has moved: some of its reply has come, or this many bytes of it have been sent so far. */
  moved(sentBytes?: number): void;
  stop(): void;
}

/**
 * Calls `onSilence` once a request has not moved for 15 seconds. Bytes count as sent when the socket's buffer takes
 * them, which may be a whole photo at once, so they also get the time that they need on the slowest wire.
 */
export function watchSilence(onSilence: () => void): SilenceWatch {
  const startedAt = Date.now();
  let timer = setTimeout(onSilence, SILENCE_MS);
  return {
    moved(sentBytes = 0) {
      const untilDrained = startedAt + sentBytes / SLOWEST_BYTES_PER_MS - Date.now();
      clearTimeout(timer);
      timer = setTimeout(onSilence, Math.max(SILENCE_MS, untilDrained));
    },
    stop: () => clearTimeout(timer),
  };
}
