import { sql } from 'kysely';

import type { RecordTable } from '../store';
import { matchAny, type Database } from './database';

export function createRecordTable(database: Database): RecordTable {
  const selectRecords = database.selectFrom('records');
  const selectSizes = selectRecords.select(['stamp', 'byteCount']).orderBy('stamp');
  return {
    async upsert(userId, records) {
      await database
        .insertInto('records')
        .values(records.map((record) => ({ userId, ...record })))
        .onConflict((conflict) =>
          conflict.columns(['userId', 'key']).doUpdateSet({
            stamp: sql`excluded.stamp`,
            byteCount: sql`excluded.byte_count`,
            date: sql`excluded.date`,
            updatedAt: sql`excluded.updated_at`,
            json: sql`excluded.json`,
          }),
        )
        .execute();
    },
    findHeaders: (userId, keys) =>
      selectRecords
        .select(['key', 'updatedAt', 'stamp', 'byteCount'])
        .where('userId', '=', userId)
        .where('key', '=', matchAny(keys))
        .execute(),
    listSizesAfter: (userId, stamp, limit) =>
      selectSizes.where('userId', '=', userId).where('stamp', '>', stamp).limit(limit).execute(),
    listSizesByDate: (userId, { tableName, range, limit }) =>
      selectSizes
        .where((where) => where.and({ userId, tableName }))
        .where((where) => where.between('date', range.start, range.end))
        .limit(limit)
        .execute(),
    async countAfter(userId, stamp) {
      const { count } = await selectRecords
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .where('userId', '=', userId)
        .where('stamp', '>', stamp)
        .executeTakeFirstOrThrow();
      return count;
    },
    async readJson(userId, stamps) {
      const rows = await selectRecords
        .select('json')
        .where('userId', '=', userId)
        .where('stamp', '=', matchAny(stamps))
        .orderBy('stamp')
        .execute();
      return rows.map((row) => row.json);
    },
  };
}
