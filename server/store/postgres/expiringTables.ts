import { sql } from 'kysely';

import type { CodeTable, CounterTable, SessionTable } from '../store';
import type { Database } from './database';

export const EXPIRING_TABLES = ['sessions', 'codes', 'counters'] as const;

export function createSessionTable(database: Database): SessionTable {
  return {
    async insert(session) {
      await database.insertInto('sessions').values(session).execute();
    },
    async findWithUser(tokenHash) {
      const row = await database
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .selectAll('users')
        .select(['isBrowser', 'expiresAt'])
        .where('tokenHash', '=', tokenHash)
        .executeTakeFirst();
      if (!row) return undefined;
      const { isBrowser, expiresAt, ...user } = row;
      return { tokenHash, isBrowser, expiresAt, user };
    },
    async setExpiry(tokenHash, expiresAt) {
      await database
        .updateTable('sessions')
        .set({ expiresAt })
        .where('tokenHash', '=', tokenHash)
        .execute();
    },
    async delete(tokenHash) {
      await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
    },
    async deleteByUser(userId, exceptTokenHash) {
      await database
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .where('tokenHash', 'is distinct from', exceptTokenHash ?? null)
        .execute();
    },
  };
}

export function createCodeTable(database: Database): CodeTable {
  return {
    async upsert(code) {
      await database
        .insertInto('codes')
        .values(code)
        .onConflict((conflict) => conflict.column('key').doUpdateSet(code))
        .execute();
    },
    incrementAttempts: (key) =>
      database
        .updateTable('codes')
        .set('attemptCount', (build) => build('attemptCount', '+', 1))
        .where('key', '=', key)
        .returningAll()
        .executeTakeFirst(),
    async deleteMatching(key, codeHash) {
      const result = await database
        .deleteFrom('codes')
        .where((where) => where.and({ key, codeHash }))
        .executeTakeFirst();
      return result.numDeletedRows === 1n;
    },
  };
}

export function createCounterTable(database: Database): CounterTable {
  return {
    increment(key, now, expiresAt) {
      const isActive = sql`counters.expires_at > ${now}`;
      return database
        .insertInto('counters')
        .values({ key, count: 1, expiresAt })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet({
            count: sql`CASE WHEN ${isActive} THEN counters.count + 1 ELSE 1 END`,
            expiresAt: sql`CASE WHEN ${isActive} THEN counters.expires_at ELSE excluded.expires_at END`,
          }),
        )
        .returningAll()
        .executeTakeFirstOrThrow();
    },
  };
}
