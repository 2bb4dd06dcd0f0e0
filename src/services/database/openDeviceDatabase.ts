import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { openUserDatabase, type UserDatabase } from '@/db/userDatabase';

import { acquireDatabaseLock } from './databaseLock';
import { createExpoConnection } from './expoConnection';

const DATABASE_NAME = 'lipidary.db';

export async function openDeviceDatabase(onBlocked: () => void): Promise<UserDatabase> {
  await acquireDatabaseLock(onBlocked);
  return openUserDatabase(createExpoConnection(await openDatabaseAsync(DATABASE_NAME)), {
    createId: randomUUID,
    getCurrentTime: () => new Date(),
  });
}
