import { randomUUID } from 'node:crypto';
import { after, before, describe } from 'node:test';

import { createMemoryStore } from '../../dev/backend/memoryStore/memoryStore';
import { createTemporaryDatabase } from '../../scripts/server/temporaryDatabase';
import { createUserRow } from '../../server/account/users';
import { openPostgresStore } from '../../server/store/postgres/postgresStore';

/** Declares the same suite for each store. The tests of a suite share its store. */
export function describeEachStore(declareTests) {
  describe('in-memory store', () => {
    const store = createMemoryStore();
    declareTests(() => store);
  });

  describe('PostgreSQL store', () => {
    let database, store;
    before(async () => {
      database = await createTemporaryDatabase();
      store = await openPostgresStore(database.url);
    });
    after(async () => {
      await store?.close();
      await database?.drop();
    });
    declareTests(() => store);
  });
}

export function createUniqueUsername() {
  return randomUUID().slice(0, 18);
}

export async function insertUsers(store, userCount) {
  const users = Array.from({ length: userCount }, () =>
    createUserRow(createUniqueUsername(), 'hash'),
  );
  await Promise.all(users.map(store.users.insert));
  return users;
}
