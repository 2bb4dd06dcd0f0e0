import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { openUserDatabase, type UserDatabase } from '@/db/userDatabase';

import { createExpoConnection } from './expoConnection';

const DATABASE_NAME = 'lipidary.db';

export async function openDeviceDatabase(): Promise<UserDatabase> {
  return openUserDatabase(createExpoConnection(await openDatabaseAsync(DATABASE_NAME)), {
    createId: randomUUID,
    getCurrentTime: () => new Date(),
  });
}
