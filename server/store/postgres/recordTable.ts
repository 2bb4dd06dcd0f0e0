import { sql } from 'kysely';

import type { RecordHeader, RecordRow, RecordTable } from '../store';
import { selectRows, type Database } from './database';

/**
 * Diaries differ in size by orders of magnitude, and PostgreSQL plans for the average one. Given
 * `key = any(...)`, it may scan all of a user's rows; `LATERAL (... LIMIT 1)` makes it probe the
 * index once per key.
 */
export function createRecordTable(database: Database): RecordTable {
  return {
    async upsert(userId, records) {
      const listColumn = (name: keyof RecordRow): unknown[] => records.map((row) => row[name]);
      await sql`
        INSERT INTO records (user_id, key, table_name, stamp, byte_count, date, updated_at, json)
        SELECT ${userId}, * FROM unnest(
          ${listColumn('key')}::text[],
          ${listColumn('tableName')}::text[],
          ${listColumn('stamp')}::bigint[],
          ${listColumn('byteCount')}::integer[],
          ${listColumn('date')}::text[],
          ${listColumn('updatedAt')}::text[],
          ${listColumn('json')}::text[]
        )
        ON CONFLICT (user_id, key) DO UPDATE SET
          stamp = excluded.stamp,
          byte_count = excluded.byte_count,
          date = excluded.date,
          updated_at = excluded.updated_at,
          json = excluded.json
      `.execute(database);
    },

    async findHeaders(userId, keys) {
      return selectRows<RecordHeader>(
        database,
        sql`SELECT record.* FROM unnest(${keys}::text[]) AS requested, LATERAL (
          SELECT key, updated_at, stamp, byte_count FROM records
          WHERE user_id = ${userId} AND key = requested LIMIT 1
        ) AS record`,
      );
    },

    async readJson(userId, stamps) {
      const rows = await selectRows<Pick<RecordRow, 'json'>>(
        database,
        sql`SELECT record.json FROM unnest(${stamps}::bigint[]) AS requested, LATERAL (
          SELECT json FROM records WHERE user_id = ${userId} AND stamp = requested LIMIT 1
        ) AS record
        ORDER BY requested`,
      );
      return rows.map((row) => row.json);
    },

    async readPage(userId, { afterStamp, maxCount, maxBytes }) {
      // The page's end is found from the index alone, so no JSON beyond it is read.
      return selectRows<Pick<RecordRow, 'stamp' | 'json'>>(
        database,
        sql`WITH sizes AS (
          SELECT stamp, sum(byte_count) OVER (ORDER BY stamp) AS total_bytes FROM records
          WHERE user_id = ${userId} AND stamp > ${afterStamp}
          ORDER BY stamp LIMIT ${maxCount}
        )
        SELECT stamp, json FROM records
        WHERE user_id = ${userId} AND stamp > ${afterStamp}
          AND stamp <= (SELECT max(stamp) FROM sizes WHERE total_bytes <= ${maxBytes})
        ORDER BY stamp`,
      );
    },

    listSizesByDate: (userId, { tableName, range, limit }) =>
      database
        .selectFrom('records')
        .select(['stamp', 'byteCount'])
        .where((where) => where.and({ userId, tableName }))
        .where((where) => where.between('date', range.start, range.end))
        .orderBy('date')
        .limit(limit)
        .execute(),

    async countAfter(userId, stamp) {
      const { count } = await database
        .selectFrom('records')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .where('userId', '=', userId)
        .where('stamp', '>', stamp)
        .executeTakeFirstOrThrow();
      return count;
    },
  };
}
