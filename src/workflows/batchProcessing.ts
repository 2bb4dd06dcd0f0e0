import { splitIntoBatches } from '@/sql/batches';

/** Receives the completed fraction of a job, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const MAX_BLOCKING_MS = 30;

/** Shared by all stages of a job, so that two stages in a row do not block for twice as long. */
let lastYieldMs = 0;

async function yieldToEventLoop(): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  lastYieldMs = performance.now();
}

/** Lets the UI run, unless that was last done less than `MAX_BLOCKING_MS` ago. */
export async function yieldIfDue(): Promise<void> {
  if (performance.now() - lastYieldMs >= MAX_BLOCKING_MS) await yieldToEventLoop();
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
  await yieldIfDue();
  for (const [index, batch] of batches.entries()) {
    await processBatch(batch);
    onProgress?.((index + 1) / batches.length);
    await yieldIfDue();
  }
}

/** Yields first, so that `query` has reached the database's thread before `compute` blocks this one. */
function computeDuringQuery<Result, Value>(
  query: Promise<Result>,
  compute: () => Value,
): Promise<[Result, Value]> {
  return Promise.all([query, yieldToEventLoop().then(compute)]);
}

interface ReadStages<Item, Row> extends BatchOptions {
  readRows(batch: Item[]): Promise<Row[]>;
  processRows(rows: Row[]): void;
}

/** Processes the rows of each slice of `items` while the database reads those of the next. */
export async function readInBatches<Item, Row>(
  items: readonly Item[],
  { readRows, processRows, ...options }: ReadStages<Item, Row>,
): Promise<void> {
  let rows: Row[] = [];
  await processInBatches(items, options, async (batch) => {
    [rows] = await computeDuringQuery(readRows(batch), () => processRows(rows));
  });
  processRows(rows);
}

interface WriteStages<Item, Row> extends BatchOptions {
  createRows(batch: Item[]): Row[];
  writeRows(rows: Row[]): Promise<void>;
}

/** Creates the rows of each slice of `items` while the database writes those of the previous one. */
export async function writeInBatches<Item, Row>(
  items: readonly Item[],
  { createRows, writeRows, ...options }: WriteStages<Item, Row>,
): Promise<void> {
  let rows: Row[] = [];
  await processInBatches(items, options, async (batch) => {
    [, rows] = await computeDuringQuery(writeRows(rows), () => createRows(batch));
  });
  await writeRows(rows);
}
