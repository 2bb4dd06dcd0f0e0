import type { RecordRow, RecordTable } from '../store';
import { runStatement, type Database } from './database';

/** In the order of the arrays in `UPSERT_RECORDS`. */
const RECORD_FIELDS = [
  'key',
  'tableName',
  'stamp',
  'byteCount',
  'date',
  'updatedAt',
  'json',
] as const satisfies readonly (keyof RecordRow)[];

const UPSERT_RECORDS = `
  WITH totals AS (
    UPDATE users SET last_stamp = $2, record_count = $3, record_bytes = $4 WHERE id = $1
  )
  INSERT INTO records (user_id, key, table_name, stamp, byte_count, date, updated_at, json)
  SELECT $1, * FROM unnest(
    $5::text[], $6::text[], $7::bigint[], $8::integer[], $9::text[], $10::text[], $11::text[]
  )
  ON CONFLICT (user_id, key) DO UPDATE SET
    stamp = excluded.stamp,
    byte_count = excluded.byte_count,
    date = excluded.date,
    updated_at = excluded.updated_at,
    json = excluded.json`;

/**
 * Diaries differ in size by orders of magnitude, and PostgreSQL plans for the average one. Given
 * `key = any(...)`, it may scan all of a user's rows; `LATERAL (... LIMIT 1)` makes it probe the
 * index once per key.
 */
export function createRecordTable(database: Database): RecordTable {
  return {
    async upsert(userId, records, { lastStamp, recordCount, recordBytes }) {
      const columns = RECORD_FIELDS.map((field) => records.map((row) => row[field]));
      const parameters = [userId, lastStamp, recordCount, recordBytes, ...columns];
      await runStatement(database, UPSERT_RECORDS, parameters);
    },

    findHeaders: (userId, keys) =>
      runStatement(
        database,
        `SELECT record.* FROM unnest($2::text[]) AS requested, LATERAL (
          SELECT key, updated_at, stamp, byte_count FROM records
          WHERE user_id = $1 AND key = requested LIMIT 1
        ) AS record`,
        [userId, keys],
      ),

    async readJson(userId, stamps) {
      const rows = await runStatement<Pick<RecordRow, 'json'>>(
        database,
        `SELECT record.json FROM unnest($2::bigint[]) AS requested, LATERAL (
          SELECT json FROM records WHERE user_id = $1 AND stamp = requested LIMIT 1
        ) AS record
        ORDER BY requested`,
        [userId, stamps],
      );
      return rows.map((row) => row.json);
    },

    // The page's end is found from the index alone, so no JSON beyond it is read.
    readPage: (userId, { afterStamp, maxCount, maxBytes }) =>
      runStatement(
        database,
        `WITH sizes AS (
          SELECT stamp, sum(byte_count) OVER (ORDER BY stamp) AS total_bytes FROM records
          WHERE user_id = $1 AND stamp > $2
          ORDER BY stamp LIMIT $3
        )
        SELECT stamp, json FROM records
        WHERE user_id = $1 AND stamp > $2
          AND stamp <= (SELECT max(stamp) FROM sizes WHERE total_bytes <= $4)
        ORDER BY stamp`,
        [userId, afterStamp, maxCount, maxBytes],
      ),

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
