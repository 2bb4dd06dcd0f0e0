import type { Day, DayRange } from '@/domain/days';
import type { TableName } from '@/domain/records/tables';
import { findEnclosingRange, type RecordSummary } from '@/domain/records/recordSummary';
import type { SqlReader } from '@/sql/connection';

/** Summarises the live records; with `filter`, only those of its tables and dates. */
export async function readRecordSummary(
  reader: SqlReader,
  filter?: { range: DayRange; tables: readonly TableName[] },
): Promise<RecordSummary> {
  const filterClause =
    'AND date BETWEEN ? AND ? AND table_name IN (SELECT value FROM json_each(?))';
  const rows = await reader.selectRows<{
    table: string;
    recordCount: number;
    firstDay: Day | null;
    lastDay: Day | null;
  }>(
    `SELECT table_name AS "table", count(*) AS recordCount, min(date) AS firstDay,
       max(date) AS lastDay
     FROM records INDEXED BY records_by_date
     WHERE data IS NOT NULL ${filter ? filterClause : ''} GROUP BY table_name`,
    filter ? [filter.range.start, filter.range.end, JSON.stringify(filter.tables)] : [],
  );
  return {
    countsByTable: Object.fromEntries(rows.map((row) => [row.table, row.recordCount])),
    range: findEnclosingRange(rows.flatMap((row) => [row.firstDay, row.lastDay])),
  };
}

/** Returns the days in `range` on which `table` has a live record, in order. */
export async function listRecordDays(
  reader: SqlReader,
  table: TableName,
  range: DayRange,
): Promise<Day[]> {
  const rows = await reader.selectRows<{ date: Day }>(
    `SELECT DISTINCT date FROM records
     WHERE table_name = ? AND data IS NOT NULL AND date BETWEEN ? AND ? ORDER BY date`,
    [table, range.start, range.end],
  );
  return rows.map(({ date }) => date);
}
