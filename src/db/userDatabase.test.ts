import assert from 'node:assert/strict';
import { test } from 'node:test';

import { commitChanges, openTestDatabase } from '../../test/support/database';
import { findRecord } from './recordQueries';
import { readRecordVersions, writeRecordVersions } from './recordVersions';

const NOTE_KEY = { table: 'dayNotes', id: '2027-01-04' };
const DELETE_NOTE = { ...NOTE_KEY, data: null };

function createNoteChange(text) {
  return { ...NOTE_KEY, data: { date: NOTE_KEY.id, text } };
}

async function readNoteVersion(database) {
  const [version] = (await readRecordVersions(database, [NOTE_KEY])).values();
  return version;
}

function listQueuedOperations(database) {
  return database.selectRows('SELECT record_id AS id, op FROM sync_queue');
}

test('the sync queue holds one row per record, for its latest change', async () => {
  const database = await openTestDatabase();
  await commitChanges(database, [createNoteChange('first')]);
  await commitChanges(database, [DELETE_NOTE]);
  assert.deepEqual(await listQueuedOperations(database), [{ id: NOTE_KEY.id, op: 'delete' }]);
});

test('a delete leaves a tombstone', async () => {
  const database = await openTestDatabase();
  await commitChanges(database, [createNoteChange('first')]);
  await commitChanges(database, [DELETE_NOTE]);
  assert.equal((await readNoteVersion(database)).data, null);
});

test('the changes returned by a delete restore the record', async () => {
  const database = await openTestDatabase();
  await commitChanges(database, [createNoteChange('first')]);
  await commitChanges(database, await commitChanges(database, [DELETE_NOTE]));
  assert.equal((await findRecord(database, 'dayNotes', NOTE_KEY.id)).text, 'first');
});

test('an edit is timestamped after the version it replaces when the clock moves back', async () => {
  let now = new Date('2027-01-04T12:00:00.000Z');
  const database = await openTestDatabase({ getCurrentTime: () => now });
  await commitChanges(database, [createNoteChange('first')]);
  now = new Date('2027-01-03T12:00:00.000Z');
  await commitChanges(database, [createNoteChange('second')]);
  assert.equal((await readNoteVersion(database)).updatedAt, '2027-01-04T12:00:00.001Z');
});

test('an edit preserves fields defined by a newer release', async () => {
  const database = await openTestDatabase();
  const data = { date: NOTE_KEY.id, text: 'first', mood: 4 };
  await database.runTransaction((transaction) =>
    writeRecordVersions(transaction, [
      { ...NOTE_KEY, updatedAt: '2027-01-04T00:00:00.000Z', data },
    ]),
  );
  await commitChanges(database, [createNoteChange('second')]);
  assert.deepEqual((await readNoteVersion(database)).data, { ...data, text: 'second' });
});

test('data that fails its schema is rejected', async () => {
  const database = await openTestDatabase();
  await assert.rejects(commitChanges(database, [createNoteChange('x'.repeat(2001))]), /too_big/);
});

test('a failed transaction leaves neither the record nor its queue row', async () => {
  const database = await openTestDatabase();
  await assert.rejects(
    database.runTransaction(async (transaction) => {
      await transaction.applyChanges([createNoteChange('first')]);
      throw new Error('injected failure');
    }),
  );
  assert.deepEqual(
    [await readNoteVersion(database), await listQueuedOperations(database)],
    [undefined, []],
  );
});

test('a query waits for an open transaction instead of reading its writes', async () => {
  const database = await openTestDatabase();
  let concurrentRead;
  await assert.rejects(
    database.runTransaction(async (transaction) => {
      await transaction.applyChanges([createNoteChange('uncommitted')]);
      concurrentRead = findRecord(database, 'dayNotes', NOTE_KEY.id);
      throw new Error('injected failure');
    }),
  );
  assert.equal(await concurrentRead, null);
});

test('listeners receive the tables that a commit changed', async () => {
  const database = await openTestDatabase();
  const notifications = [];
  database.subscribeToCommits((tables) => notifications.push([...tables]));
  await commitChanges(database, [createNoteChange('first')]);
  assert.deepEqual(notifications, [['dayNotes', 'syncQueue']]);
});
