import { isInRange } from '@/domain/days';

import type { RecordRow, RecordTable } from '../../../server/store/store';
import { takeWithinBytes } from '../../../server/sync/recordRows';
import { updateRow, type MemoryRows } from './rows';

export function createRecordTable(rows: MemoryRows): RecordTable {
  function selectRecords(userId: string, isMatch: (record: RecordRow) => boolean): RecordRow[] {
    return [...(rows.records.get(userId)?.values() ?? [])]
      .filter(isMatch)
      .sort((left, right) => left.stamp - right.stamp);
  }

  return {
    async upsert(userId, records, totals) {
      const recordsByKey = rows.records.get(userId) ?? new Map<string, RecordRow>();
      for (const record of records) recordsByKey.set(record.key, record);
      rows.records.set(userId, recordsByKey);
      updateRow(rows.users, userId, totals);
    },
    findHeaders: async (userId, keys) =>
      keys
        .flatMap((key) => rows.records.get(userId)?.get(key) ?? [])
        .map(({ key, updatedAt, stamp, byteCount }) => ({ key, updatedAt, stamp, byteCount })),
    async readPage(userId, { afterStamp, maxCount, maxBytes }) {
      const records = selectRecords(userId, ({ stamp }) => stamp > afterStamp).slice(0, maxCount);
      return takeWithinBytes(records, maxBytes).map(({ stamp, json }) => ({ stamp, json }));
    },
    listSizesByDate: async (userId, { tableName, range, limit }) =>
      selectRecords(userId, ({ date }) => date !== null && isInRange(date, range))
        .filter((record) => record.tableName === tableName)
        .slice(0, limit)
        .map(({ stamp, byteCount }) => ({ stamp, byteCount })),
    countAfter: async (userId, stamp) =>
      selectRecords(userId, (record) => record.stamp > stamp).length,
    async readJson(userId, stamps) {
      const stampSet = new Set(stamps);
      return selectRecords(userId, ({ stamp }) => stampSet.has(stamp)).map(({ json }) => json);
    },
  };
}
