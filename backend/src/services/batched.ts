import DataLoader from "dataloader";

/**
 * Calls made in one turn of the event loop share one statement. Nothing is cached, so a sign-out or a deletion takes
 * effect on every instance at once.
 */
export function batched<K, V>(answerAll: (keys: readonly K[]) => Promise<V[]>): (key: K) => Promise<V> {
  const loader = new DataLoader(answerAll, {
    cache: false,
    batchScheduleFn: setImmediate,
    maxBatchSize: 500,
  });
  return (key) => loader.load(key);
}
