import { listRecordDays } from '@/db/recordCounts';
import { selectRecords } from '@/db/recordQueries';
import { ALL_DAYS, type Day } from '@/domain/days';
import { formatRecordKey } from '@/domain/records/recordVersion';
import type { SqlReader } from '@/sql/connection';

import { processInBatches, type ProgressListener } from '../batchProcessing';
import { getSubjectKey, hasSameFigures, isSameBloodTest } from './recordIdentity';
import type { SkipReason } from './skippedRows';
import type { IdentifiedRecord, RowRecord } from './tableFormat';

interface StoredMatches {
  /** The `formatRecordKey` of each stored record that was paired. */
  matchedKeys: Set<string>;
  /** Why each imported record that was paired is skipped. */
  reasonsByRecord: Map<RowRecord, SkipReason>;
}

/** Returns those of `records` whose table has a stored record on their day. */
async function filterByStoredDays(
  reader: SqlReader,
  records: readonly RowRecord[],
): Promise<RowRecord[]> {
  const daysByTable = new Map<string, Set<Day>>();
  for (const table of new Set(records.map((record) => record.table))) {
    daysByTable.set(table, new Set(await listRecordDays(reader, table, ALL_DAYS)));
  }
  return records.filter(({ table, data }) => daysByTable.get(table)?.has(data.date));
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

/**
 * Pairs each of `records` with a stored record of the same content, using each at most once.
 * `records` should be in date order, so that a batch needs the stored records of only a few days.
 */
export async function matchStoredRecords(
  reader: SqlReader,
  records: readonly RowRecord[],
  onProgress: ProgressListener,
): Promise<StoredMatches> {
  const matchedKeys = new Set<string>();
  const reasonsByRecord = new Map<RowRecord, SkipReason>();

  await processInBatches(
    await filterByStoredDays(reader, records),
    { onProgress },
    async (batch) => {
      const candidates = await readCandidates(reader, batch);
      for (const record of batch) {
        const unpaired = candidates
          .get(getSubjectKey(record))
          ?.filter((stored) => !matchedKeys.has(formatRecordKey(stored)));
        const duplicate = unpaired?.find((stored) => hasSameFigures(record, stored));
        const match = duplicate ?? unpaired?.find((stored) => isSameBloodTest(record, stored));
        if (!match) continue;
        matchedKeys.add(formatRecordKey(match));
        reasonsByRecord.set(record, duplicate ? 'duplicate' : 'changed');
      }
    },
  );
  return { matchedKeys, reasonsByRecord };
}
