import { sql } from 'kysely';

import type { Store, Tables } from '../store';
import {
  createFriendshipTable,
  createPurchaseTable,
  createUserTable,
  lockUser,
} from './accountTables';
import { connectDatabase, type Database } from './database';
import {
  createCodeTable,
  createCounterTable,
  createSessionTable,
  EXPIRING_TABLES,
} from './expiringTables';
import { migrateDatabase } from './migrate';
import { createProductTable } from './productTable';
import { createRecordTable } from './recordTable';

function createTables(database: Database): Tables {
  return {
    users: createUserTable(database),
    sessions: createSessionTable(database),
    codes: createCodeTable(database),
    records: createRecordTable(database),
    friendships: createFriendshipTable(database),
    purchases: createPurchaseTable(database),
    products: createProductTable(database),
    counters: createCounterTable(database),
  };
}

/** Connects to `databaseUrl` and applies any pending migrations. */
export async function openPostgresStore(databaseUrl: string): Promise<Store> {
  const database = connectDatabase(databaseUrl);
  try {
    await migrateDatabase(database);
  } catch (error) {
    await database.destroy();
    throw new Error(`Cannot open the PostgreSQL database: ${String(error)}`, { cause: error });
  }

  return {
    ...createTables(database),
    withUserLock: (userId, action) =>
      database.transaction().execute(async (transaction) => {
        const user = await lockUser(transaction, userId);
        return action(createTables(transaction), user);
      }),
    async deleteUser(userId) {
      await database.deleteFrom('users').where('id', '=', userId).execute();
    },
    async deleteExpiredRows(now) {
      for (const table of EXPIRING_TABLES) {
        await database.deleteFrom(table).where('expiresAt', '<=', now).execute();
      }
    },
    async checkConnection() {
      await sql`SELECT 1`.execute(database);
    },
    close: () => database.destroy(),
  };
}
