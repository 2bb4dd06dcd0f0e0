import type { DayRange } from '../days';
import type { RecordVersion } from './recordVersion';

/** What a file or a device holds. */
export interface RecordSummary {
  countsByTable: Record<string, number>;
  /** null if no record has a date. */
  range: DayRange | null;
}

/** Returns the range from the earliest to the latest of the strings among `dates`. */
export function findEnclosingRange(dates: readonly unknown[]): DayRange | null {
  const days = [...new Set(dates)].filter((date) => typeof date === 'string').sort();
  const [start, end] = [days[0], days.at(-1)];
  return start && end ? { start, end } : null;
}

export function summarizeRecords(
  records: readonly Pick<RecordVersion, 'table' | 'data'>[],
): RecordSummary {
  const counts = new Map<string, number>();
  for (const { table } of records) counts.set(table, (counts.get(table) ?? 0) + 1);
  return {
    countsByTable: Object.fromEntries(counts),
    range: findEnclosingRange(records.map(({ data }) => data?.date)),
  };
}

export function countRecords({ countsByTable }: RecordSummary): number {
  return Object.values(countsByTable).reduce((sum, count) => sum + count, 0);
}
