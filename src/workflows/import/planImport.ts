import { selectRecords } from '@/db/recordQueries';
import { readRecordVersions } from '@/db/recordVersions';
import { summarizeRecords, type RecordSummary } from '@/domain/records/recordSummary';
import { formatRecordKey } from '@/domain/records/recordVersion';
import type { SqlReader } from '@/sql/connection';

import { processInBatches, scaleProgress, type ProgressListener } from '../batchProcessing';
import { readRows, type ImportReading, type NumberedRecord, type ReadOptions } from './readRows';
import { getIdPrefix, getNaturalId, getSubjectKey, hasSameFigures } from './recordIdentity';
import type { SkippedRow } from './skippedRows';
import type { ImportSource } from './splitTables';
import type { RowRecord } from './tableFormat';

type IdentifiedRecord = RowRecord & { id: string };

/** What an import would do to this device. */
export interface ImportPlan extends Omit<ImportReading, 'records'> {
  fileName: string;
  newRecords: IdentifiedRecord[];
  summary: RecordSummary;
  /** The number of new food entries that have no cholesterol figure. */
  unknownCholesterolCount: number;
}

/** Returns the stored records of the tables and days of `records`, by subject key. */
async function readCandidates(
  reader: SqlReader,
  records: readonly RowRecord[],
): Promise<Map<string, IdentifiedRecord[]>> {
  const daysJson = JSON.stringify([...new Set(records.map(({ data }) => data.date))]);
  const candidates = new Map<string, IdentifiedRecord[]>();
  for (const table of new Set(records.map((record) => record.table))) {
    const clause = 'AND date IN (SELECT value FROM json_each(?))';
    for (const data of await selectRecords(reader, table, clause, [daysJson])) {
      const record = { table, id: data.id, data } as IdentifiedRecord;
      const key = getSubjectKey(record);
      if (!candidates.has(key)) candidates.set(key, []);
      candidates.get(key)?.push(record);
    }
  }
  return candidates;
}

/** Pairs each of `records` with a stored record of the same content, using each at most once. */
async function matchStoredRecords(
  reader: SqlReader,
  records: readonly NumberedRecord[],
  onProgress: ProgressListener,
): Promise<{ matchedKeys: Set<string>; duplicates: SkippedRow[]; unmatched: NumberedRecord[] }> {
  const matchedKeys = new Set<string>();
  const duplicates: SkippedRow[] = [];
  const unmatched: NumberedRecord[] = [];

  await processInBatches(records, { onProgress }, async (batch) => {
    const candidates = await readCandidates(reader, batch);
    for (const record of batch) {
      const match = candidates
        .get(getSubjectKey(record))
        ?.find(
          (stored) => !matchedKeys.has(formatRecordKey(stored)) && hasSameFigures(record, stored),
        );
      if (match) {
        matchedKeys.add(formatRecordKey(match));
        duplicates.push({ rowNumber: record.rowNumber, reason: 'duplicate' });
      } else {
        unmatched.push(record);
      }
    }
  });
  return { matchedKeys, duplicates, unmatched };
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
  newRecords: readonly NumberedRecord[],
): SkippedRow[] {
  const newRowNumbers = new Set(newRecords.map(({ rowNumber }) => rowNumber));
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
  // In date order, so that a batch needs the stored records of only a few days.
  records.sort(
    ({ data: left }, { data: right }) =>
      Number(left.date > right.date) - Number(left.date < right.date),
  );
  const { matchedKeys, duplicates, unmatched } = await matchStoredRecords(
    reader,
    records,
    scaleProgress(onProgress, 0.5, 0.8),
  );

  // A row whose id is in use was imported before, and has since been edited here or in the tracker.
  const allocateId = createIdAllocator(matchedKeys);
  const newRecordsByKey = new Map<string, IdentifiedRecord & NumberedRecord>();
  const batchOptions = { onProgress: scaleProgress(onProgress, 0.8, 1) };
  await processInBatches(unmatched, batchOptions, async (batch) => {
    const identified = batch.map((record) => ({
      ...record,
      id: getNaturalId(record) ?? allocateId(record),
    }));
    const storedVersions = await readRecordVersions(reader, identified);
    for (const record of identified) {
      const key = formatRecordKey(record);
      if (storedVersions.get(key)?.data || newRecordsByKey.has(key)) {
        const reason = record.table === 'dayNotes' ? 'noteExists' : 'changed';
        duplicates.push({ rowNumber: record.rowNumber, reason });
      } else {
        newRecordsByKey.set(key, record);
      }
    }
  });

  const newRecords = [...newRecordsByKey.values()];
  return {
    ...reading,
    fileName: source.fileName,
    // Rows that need the user's attention come before those that are only repeats.
    skippedRows: [...reading.skippedRows, ...listRepeatedRows(duplicates, newRecords)],
    newRecords,
    summary: summarizeRecords(newRecords),
    unknownCholesterolCount: newRecords.filter(lacksCholesterol).length,
  };
}
