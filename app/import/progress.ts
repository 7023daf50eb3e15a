/**
 * Receives the completed fraction, from 0 to 1. The work waits for the returned promise, so the
 * listener can let the screen render first, or reject to cancel.
 */
export type ProgressListener = (fraction: number) => Promise<void> | void;

const BATCH_SIZE = 1000;

export async function forEachWithProgress<T>(
  items: readonly T[],
  onItem: (item: T) => void,
  onProgress: ProgressListener,
): Promise<void> {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    items.slice(index, index + BATCH_SIZE).forEach(onItem);
    await onProgress(Math.min(1, (index + BATCH_SIZE) / items.length));
  }
}
