import { splitIntoBatches } from '@/sql/batches';

/** Receives the completed fraction of a job, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const MAX_BLOCKING_MS = 30;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Maps the progress of one stage onto the part of a job from `start` to `end`. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}

interface BatchOptions {
  onProgress?: ProgressListener;
  batchSize?: number;
}

/** Calls `processBatch` on successive slices of `items`, and lets the UI run between them. */
export async function processInBatches<Item>(
  items: readonly Item[],
  { onProgress, batchSize }: BatchOptions,
  processBatch: (batch: Item[]) => void | Promise<void>,
): Promise<void> {
  const batches = splitIntoBatches(items, batchSize);
  let lastYieldMs = performance.now();
  for (const [index, batch] of batches.entries()) {
    await processBatch(batch);
    onProgress?.((index + 1) / batches.length);
    if (performance.now() - lastYieldMs > MAX_BLOCKING_MS) {
      await yieldToEventLoop();
      lastYieldMs = performance.now();
    }
  }
}
