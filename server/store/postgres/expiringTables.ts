import DataLoader from 'dataloader';

import type { CodeTable, CounterRow, CounterTable, Session, SessionTable, UserRow } from '../store';
import { USER_COLUMNS } from './accountTables';
import { runStatement, type Database } from './database';

export const EXPIRING_TABLES = ['sessions', 'codes', 'counters'] as const;

async function findSessions(
  database: Database,
  tokenHashes: readonly string[],
): Promise<(Session | undefined)[]> {
  const rows = await runStatement<UserRow & Omit<Session, 'user'>>(
    database,
    `SELECT token_hash, is_browser, expires_at, ${USER_COLUMNS}
      FROM sessions JOIN users ON users.id = sessions.user_id
      WHERE token_hash = any($1)`,
    [tokenHashes],
  );
  const sessions = new Map<string, Session>();
  for (const { tokenHash, isBrowser, expiresAt, ...user } of rows) {
    sessions.set(tokenHash, { tokenHash, isBrowser, expiresAt, user });
  }
  return tokenHashes.map((tokenHash) => sessions.get(tokenHash));
}

export function createSessionTable(database: Database): SessionTable {
  // Requests that arrive in one event loop iteration share a query. Nothing is cached.
  const sessionLoader = new DataLoader(
    (tokenHashes: readonly string[]) => findSessions(database, tokenHashes),
    { cache: false, batchScheduleFn: setImmediate },
  );
  return {
    async insert(session) {
      await database.insertInto('sessions').values(session).execute();
    },
    findWithUser: (tokenHash) => sessionLoader.load(tokenHash),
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
        .returning(['key', 'userId', 'codeHash', 'attemptCount', 'expiresAt'])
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
    async increment(key, now, expiresAt) {
      const [counter] = await runStatement<CounterRow>(
        database,
        `INSERT INTO counters AS stored (key, count, expires_at) VALUES ($1, 1, $2)
          ON CONFLICT (key) DO UPDATE SET
            count = CASE WHEN stored.expires_at > $3 THEN stored.count + 1 ELSE 1 END,
            expires_at = CASE WHEN stored.expires_at > $3
              THEN stored.expires_at ELSE excluded.expires_at END
          RETURNING key, count, expires_at`,
        [key, expiresAt, now],
      );
      if (!counter) throw new Error('The upsert into counters returned no row');
      return counter;
    },
  };
}
