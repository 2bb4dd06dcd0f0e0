import type { DayRange } from '@/domain/days';
import type { StoredRecord, TableName } from '@/domain/records/tables';
import type { SqlReader, SqlValue } from '@/sql/connection';
import { selectJsonRows } from '@/sql/jsonRows';

/** Selects live records of `table`. `clauses` continues the WHERE clause, and may sort and limit. */
export async function selectRecords<Table extends TableName>(
  reader: SqlReader,
  table: Table,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<StoredRecord<Table>[]> {
  const rows = await selectJsonRows<[id: string, data: object]>(
    reader,
    `SELECT format('[%s,%s]', json_quote(id), data) AS json
     FROM records WHERE table_name = ? AND data IS NOT NULL ${clauses}`,
    [table, ...parameters],
  );
  return rows.map(([id, data]) => Object.assign(data, { id }) as StoredRecord<Table>);
}

export async function findRecord<Table extends TableName>(
  reader: SqlReader,
  table: Table,
  id: string,
): Promise<StoredRecord<Table> | null> {
  const [record] = await selectRecords(reader, table, 'AND id = ?', [id]);
  return record ?? null;
}

export function findRecordsByIds<Table extends TableName>(
  reader: SqlReader,
  table: Table,
  ids: readonly string[],
): Promise<StoredRecord<Table>[]> {
  const clause = 'AND id IN (SELECT value FROM json_each(?))';
  return selectRecords(reader, table, clause, [JSON.stringify(ids)]);
}

/** Returns every live record of `table`, oldest date first. */
export function listRecords<Table extends TableName>(
  reader: SqlReader,
  table: Table,
): Promise<StoredRecord<Table>[]> {
  return selectRecords(reader, table, 'ORDER BY date');
}

/** Returns the live records of `table` whose `date` is in `range`, oldest first. */
export function listRecordsInRange<Table extends TableName>(
  reader: SqlReader,
  table: Table,
  range: DayRange,
): Promise<StoredRecord<Table>[]> {
  return selectRecords(reader, table, 'AND date BETWEEN ? AND ? ORDER BY date', [
    range.start,
    range.end,
  ]);
}
