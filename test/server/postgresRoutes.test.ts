import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { MAX_PUSH_RECORD_COUNT, MAX_RECORD_ID_LENGTH } from '@/domain/api/limits';

import { createDevReceipt } from '../../dev/backend/receipts';
import { createTemporaryDatabase, runQuery } from '../../scripts/server/temporaryDatabase';
import { DEFAULT_RATE_LIMITS } from '../../server/http/rateLimits';
import { createFriendship, createTestBackend, createVersion, PASSWORD } from '../support/backend';
import { createUniqueUsername } from '../support/serverStores';

let database, backend;

before(async () => {
  database = await createTemporaryDatabase();
  backend = await createTestBackend({ databaseUrl: database.url, rateLimits: DEFAULT_RATE_LIMITS });
});

after(async () => {
  await backend?.app.close();
  await database?.drop();
});

function registerUser() {
  return backend.guest.registerUser(createUniqueUsername());
}

/** Searches every column of every table, so that a table added later is covered too. */
async function listTablesContaining(values) {
  const tables = await runQuery(
    database.url,
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`,
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const query = `SELECT 1 FROM ${tablename} AS item WHERE item::text LIKE ANY($1)`;
    const rows = await runQuery(database.url, query, [values.map((value) => `%${value}%`)]);
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}

test('NUL, lone surrogates and SQL syntax survive in ids, keys and values', async () => {
  const user = await registerUser();
  const texts = [
    '\0',
    '\ud800',
    '\udc00',
    '\ufffd',
    '🥚',
    `'); --`,
    '{"a,b"}\\',
    '\ud800'.repeat(MAX_RECORD_ID_LENGTH),
  ];
  const records = texts.map((text) => createVersion(text, { data: { [text]: text, date: text } }));
  await user.pushRecords(records);
  const { winners } = await user.pushRecords(records.map((record) => ({ ...record, data: null })));
  assert.deepEqual(winners, records);
  assert.deepEqual((await user.pullRecords()).records, records);
});

test('a push of the maximum record count is stored', async () => {
  const user = await registerUser();
  const records = Array.from({ length: MAX_PUSH_RECORD_COUNT }, (_, index) =>
    createVersion(`${index}`),
  );
  await user.pushRecords(records);
  assert.deepEqual((await user.pullRecords()).records, records);
});

test('two users who invite each other at the same time become friends once', async () => {
  const [ann, bob] = [await registerUser(), await registerUser()];
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await Promise.all([
      ann.call('inviteFriend', { username: bob.username }),
      bob.call('inviteFriend', { username: ann.username }),
    ]);
    const { friendships } = await ann.call('listFriendships');
    assert.deepEqual(
      friendships.map(({ state }) => state),
      ['accepted'],
    );
    await ann.call('removeFriendship', { id: friendships[0].id });
  }
});

test("deleting an account removes the user's rows from every table", async () => {
  const user = await registerUser();
  const address = 'deleted@example.com';
  await backend.addVerifiedAddress(user, address);
  await backend.guest.call('requestCode', { address });
  await user.pushRecords([createVersion('note')]);
  await user.call('redeemReceipt', { receipt: createDevReceipt('purchase') });
  await createFriendship(user, await registerUser());
  await createFriendship(await registerUser(), user);
  const identifiers = [user.userId, user.username, address];
  const populatedTables = ['codes', 'friendships', 'purchases', 'records', 'sessions', 'users'];
  assert.deepEqual(await listTablesContaining(identifiers), populatedTables);

  await user.call('deleteAccount', { password: PASSWORD });

  assert.deepEqual(await listTablesContaining(identifiers), []);
});
