import type { SqlValue } from './connection';

/** Rows per multi-row statement; keeps the parameter count far below SQLite's limit of 32,766. */
const ROWS_PER_STATEMENT = 500;

export function splitIntoBatches<Item>(
  items: readonly Item[],
  batchSize = ROWS_PER_STATEMENT,
): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Returns `(?, ?), (?, ?)` with one placeholder per value in `rows`. */
export function formatPlaceholderRows(rows: readonly (readonly SqlValue[])[]): string {
  return rows.map((row) => `(${row.map(() => '?').join(', ')})`).join(', ');
}
