import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { openUserDatabase, type UserDatabase } from '@/db/userDatabase';
import type { SqlConnection } from '@/sql/connection';

import { acquireDatabaseLock } from './databaseLock';

const DATABASE_NAME = 'lipidary.db';

async function openExpoConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
    async runStatement(sql, parameters = []) {
      await database.runAsync(sql, [...parameters]);
    },
    runScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}

export async function openDeviceDatabase(onBlocked: () => void): Promise<UserDatabase> {
  await acquireDatabaseLock(onBlocked);
  return openUserDatabase(await openExpoConnection(), {
    createId: randomUUID,
    getCurrentTime: () => new Date(),
  });
}
