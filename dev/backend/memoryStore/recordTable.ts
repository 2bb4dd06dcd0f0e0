import { isInRange } from '@/domain/days';

import type { RecordRow, RecordSize, RecordTable } from '../../../server/store/store';
import type { MemoryRows } from './rows';

function selectSize({ stamp, byteCount }: RecordRow): RecordSize {
  return { stamp, byteCount };
}

export function createRecordTable(rows: MemoryRows): RecordTable {
  function selectRecords(userId: string, isMatch: (record: RecordRow) => boolean): RecordRow[] {
    return [...(rows.records.get(userId)?.values() ?? [])]
      .filter(isMatch)
      .sort((left, right) => left.stamp - right.stamp);
  }

  return {
    async upsert(userId, records) {
      const recordsByKey = rows.records.get(userId) ?? new Map<string, RecordRow>();
      for (const record of records) recordsByKey.set(record.key, record);
      rows.records.set(userId, recordsByKey);
    },
    findHeaders: async (userId, keys) =>
      keys
        .flatMap((key) => rows.records.get(userId)?.get(key) ?? [])
        .map(({ key, updatedAt, stamp, byteCount }) => ({ key, updatedAt, stamp, byteCount })),
    listSizesAfter: async (userId, stamp, limit) =>
      selectRecords(userId, (record) => record.stamp > stamp)
        .slice(0, limit)
        .map(selectSize),
    listSizesByDate: async (userId, { tableName, range, limit }) =>
      selectRecords(userId, ({ date }) => date !== null && isInRange(date, range))
        .filter((record) => record.tableName === tableName)
        .slice(0, limit)
        .map(selectSize),
    countAfter: async (userId, stamp) =>
      selectRecords(userId, (record) => record.stamp > stamp).length,
    async readJson(userId, stamps) {
      const stampSet = new Set(stamps);
      return selectRecords(userId, ({ stamp }) => stampSet.has(stamp)).map(({ json }) => json);
    },
  };
}
