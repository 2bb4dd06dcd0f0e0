import { readRecordStamps } from '@/db/recordVersions';
import { summarizeRecords, type RecordSummary } from '@/domain/records/recordSummary';
import { formatRecordKey } from '@/domain/records/recordVersion';
import type { SqlReader } from '@/sql/connection';

import { processInBatches, scaleProgress, type ProgressListener } from '../batchProcessing';
import { readRows, type ImportReading, type NumberedRecord, type ReadOptions } from './readRows';
import { getIdPrefix, getNaturalId } from './recordIdentity';
import type { SkippedRow } from './skippedRows';
import type { ImportSource } from './splitTables';
import { matchStoredRecords } from './storedMatches';
import type { IdentifiedRecord, RowRecord } from './tableFormat';

/** What an import would do to this device. */
export interface ImportPlan extends Omit<ImportReading, 'records'> {
  fileName: string;
  newRecords: IdentifiedRecord[];
  summary: RecordSummary;
  /** The number of new food entries that have no cholesterol figure. */
  unknownCholesterolCount: number;
}

/** The returned function gives each record an id that is not among `matchedKeys` or given before. */
function createIdAllocator(matchedKeys: ReadonlySet<string>): (record: NumberedRecord) => string {
  const usedKeys = new Set(matchedKeys);
  const lastOccurrences = new Map<string, number>();

  function reserveId(table: string, id: string): boolean {
    const key = formatRecordKey({ table, id });
    if (usedKeys.has(key)) return false;
    usedKeys.add(key);
    return true;
  }

  return (record) => {
    if (record.exportedId && reserveId(record.table, record.exportedId)) return record.exportedId;
    const prefix = getIdPrefix(record);
    let occurrence = lastOccurrences.get(prefix) ?? 0;
    let id: string;
    do {
      occurrence += 1;
      id = `${prefix}:${occurrence}`;
    } while (!reserveId(record.table, id));
    lastOccurrences.set(prefix, occurrence);
    return id;
  };
}

/** A row can hold two records, such as a panel and a weight, and is listed once. */
function listRepeatedRows(
  duplicates: readonly SkippedRow[],
  newRowNumbers: ReadonlySet<number>,
): SkippedRow[] {
  return [...new Map(duplicates.map((row) => [row.rowNumber, row])).values()]
    .sort((left, right) => left.rowNumber - right.rowNumber)
    .map((row) => (newRowNumbers.has(row.rowNumber) ? { ...row, reason: 'partlyNew' } : row));
}

function lacksCholesterol({ table, data }: RowRecord): boolean {
  return (
    table === 'logEntries' && data.kind === 'food' && !('cholesterolMg' in data.food.nutrients)
  );
}

/** Reads `source` and finds the records that the device does not hold yet. It writes nothing. */
export async function planImport(
  reader: SqlReader,
  source: ImportSource,
  options: ReadOptions,
  onProgress?: ProgressListener,
): Promise<ImportPlan> {
  const { records, ...reading } = await readRows(
    source,
    options,
    scaleProgress(onProgress, 0, 0.5),
  );
  records.sort(
    ({ data: left }, { data: right }) =>
      Number(left.date > right.date) - Number(left.date < right.date),
  );
  const { matchedKeys, reasonsByRecord } = await matchStoredRecords(
    reader,
    records,
    scaleProgress(onProgress, 0.5, 0.8),
  );
  const unmatched = records.filter((record) => !reasonsByRecord.has(record));
  const duplicates = records.flatMap((record): SkippedRow[] => {
    const reason = reasonsByRecord.get(record);
    return reason ? [{ rowNumber: record.rowNumber, reason }] : [];
  });

  // A row whose id is in use was imported before, and has since been edited here or in the tracker.
  const allocateId = createIdAllocator(matchedKeys);
  const newRecordsByKey = new Map<string, IdentifiedRecord & NumberedRecord>();
  const batchOptions = { onProgress: scaleProgress(onProgress, 0.8, 1) };
  await processInBatches(unmatched, batchOptions, async (batch) => {
    const identified = batch.map((record) => ({
      ...record,
      id: getNaturalId(record) ?? allocateId(record),
    }));
    const stamps = await readRecordStamps(reader, identified);
    for (const record of identified) {
      const key = formatRecordKey(record);
      if (stamps.get(key)?.isDeleted === 0 || newRecordsByKey.has(key)) {
        const reason = record.table === 'dayNotes' ? 'noteExists' : 'changed';
        duplicates.push({ rowNumber: record.rowNumber, reason });
      } else {
        newRecordsByKey.set(key, record);
      }
    }
  });

  const newRecords = [...newRecordsByKey.values()];
  const newRowNumbers = new Set(newRecords.map(({ rowNumber }) => rowNumber));
  return {
    ...reading,
    fileName: source.fileName,
    // Rows that need the user's attention come before those that are only repeats.
    skippedRows: [...reading.skippedRows, ...listRepeatedRows(duplicates, newRowNumbers)],
    omittedCells: reading.omittedCells.filter(({ rowNumber }) => newRowNumbers.has(rowNumber)),
    newRecords,
    summary: summarizeRecords(newRecords),
    unknownCholesterolCount: newRecords.filter(lacksCholesterol).length,
  };
}
