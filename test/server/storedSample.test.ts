import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { createTemporaryDatabase, runQuery } from '../../scripts/server/temporaryDatabase';
import { createTestBackend } from '../support/backend';
import { readSample } from '../support/dataFiles';

let database, backend, user;

before(async () => {
  database = await createTemporaryDatabase();
  await runQuery(database.url, readSample('server-v1.sql'));
  backend = await createTestBackend({ databaseUrl: database.url });
  user = await backend.guest.signInUser('zoe', 'correct horse');
});

after(async () => {
  await backend?.app.close();
  await database?.drop();
});

test("a version 1 database keeps a user's Premium", () => {
  assert.equal(user.account.premiumUntil, '2099-12-31T12:00:00.000Z');
});

test("a version 1 database keeps a user's records", async () => {
  const { records } = await user.pullRecords();
  assert.equal(records.length, 23);
  assert.deepEqual(records.find(({ table }) => table === 'profileFields').data, { value: 'Zoë' });
});

test("a version 1 database keeps a user's friends", async () => {
  const { friendships } = await user.call('listFriendships');
  assert.deepEqual(
    friendships.map(({ friendUsername, state }) => [friendUsername, state]),
    [['ben', 'accepted']],
  );
});
