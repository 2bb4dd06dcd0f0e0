import type { SqlReader, SqlValue } from './connection';

/**
 * Returns the parsed values of the `json` column of the query `sql`, in its order. They leave the
 * database's thread as one string, which is far cheaper than a row at a time.
 */
export async function selectJsonRows<Row>(
  reader: SqlReader,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row[]> {
  // SQLite keeps the ORDER BY of a subquery that feeds group_concat.
  const [row] = await reader.selectRows<{ items: string | null }>(
    `SELECT group_concat(json) AS items FROM (${sql})`,
    parameters,
  );
  return JSON.parse(`[${row?.items ?? ''}]`);
}
