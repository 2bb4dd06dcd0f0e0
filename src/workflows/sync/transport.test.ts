import assert from 'node:assert/strict';
import { test } from 'node:test';

import { countQueueRows } from '@/db/syncQueue';
import { listRefusedRecords } from '@/db/syncRefusals';
import { MAX_ACCOUNT_BYTES, MAX_PUSH_BODY_BYTES, MAX_RECORD_ID_LENGTH } from '@/domain/api/limits';

import {
  createNote,
  editRecords,
  listNoteTexts,
  listServerNoteTexts,
  openGuestDevice,
  openSyncedDevice,
  runBeforeNextReply,
  server,
  signIn,
  syncInOrder,
} from '../../../test/support/sync';
import { wipeDevice } from '../account/signOut';

const LARGE_RECORD_COUNT = 4500;

function createProfileField(id, value) {
  return { table: 'profileFields', id, data: { value } };
}

async function uploadLargeDiary() {
  const device = await openSyncedDevice();
  const changes = Array.from({ length: LARGE_RECORD_COUNT }, (_, index) =>
    createProfileField(`field-${index}`, index),
  );
  await editRecords(device, ...changes);
  await syncInOrder(device);
}

function recordRequests(device) {
  const requests = [];
  device.faults.adapter = (config) => {
    requests.push(config);
    return server.adapter(config);
  };
  return requests;
}

test('a pull of several pages reports its progress', async () => {
  await uploadLargeDiary();
  const device = await openGuestDevice();
  const reports = [];
  device.sync.progress.subscribe(() => reports.push(device.sync.progress.getValue()));

  await signIn(device);

  assert.deepEqual(reports, [
    { direction: 'pull', completedCount: 2000, totalCount: LARGE_RECORD_COUNT },
    { direction: 'pull', completedCount: 4000, totalCount: LARGE_RECORD_COUNT },
    null,
  ]);
});

test('a pull of several pages reports each changed table once', async () => {
  await uploadLargeDiary();
  const device = await openGuestDevice();
  const reportedTables = [];
  device.database.subscribeToCommits((tables) => reportedTables.push(...tables));

  await signIn(device);

  assert.equal(reportedTables.filter((table) => table === 'profileFields').length, 1);
});

test('an interrupted pull resumes after its last stored page', async () => {
  await uploadLargeDiary();
  const device = await openGuestDevice();
  device.faults.adapter = (config) =>
    config.params.since ? Promise.reject(new Error('Lost')) : server.adapter(config);
  await assert.rejects(signIn(device), { code: 'offline' });
  await device.restart();
  const requests = recordRequests(device);

  await syncInOrder(device);

  assert.equal(requests.length, 2);
  assert.equal((await device.listVersions()).length, LARGE_RECORD_COUNT);
});

test('simultaneous calls with nothing to transfer share one request', async () => {
  const device = await openSyncedDevice();
  const requests = recordRequests(device);

  await Promise.all([device.sync.syncRecords(), device.sync.syncRecords()]);

  assert.deepEqual(
    requests.map(({ url }) => url),
    ['/sync/pull'],
  );
});

test('a record edited while its push is in flight is pushed again', async () => {
  const device = await openSyncedDevice();
  await editRecords(device, createNote('sent'));
  runBeforeNextReply(device, '/sync/push', () => editRecords(device, createNote('edited')));

  await syncInOrder(device);

  assert.deepEqual(await listServerNoteTexts(), ['edited']);
});

test('a record stays queued if the reply to its push is lost', async () => {
  const device = await openSyncedDevice();
  await editRecords(device, createNote('sent'));
  runBeforeNextReply(device, '/sync/push', () => Promise.reject(new Error('Lost')));

  await assert.rejects(syncInOrder(device), { code: 'offline' });

  assert.deepEqual(await countQueueRows(device.database), { waitingCount: 1, refusedCount: 0 });
});

for (const [reason, change] of [
  ['invalidKey', createProfileField('x'.repeat(MAX_RECORD_ID_LENGTH + 1), 1)],
  ['tooLarge', createProfileField('name', 'x'.repeat(MAX_PUSH_BODY_BYTES))],
]) {
  test(`a record refused as ${reason} is reported and blocks no other`, async () => {
    const device = await openSyncedDevice();
    await editRecords(device, change, createNote('accepted'));

    await syncInOrder(device);

    const refusedRecords = await listRefusedRecords(device.database, 10);
    assert.deepEqual(
      refusedRecords.map((record) => record.reason),
      [reason],
    );
    assert.deepEqual(await listServerNoteTexts(), ['accepted']);
  });
}

/** Returns a device with one synced note, whose account then refused a second note as full. */
async function openDeviceWithFullAccount() {
  const device = await openSyncedDevice();
  await editRecords(device, createNote('synced'));
  await syncInOrder(device);
  const { userId } = device.session.account.getValue();
  await server.store.users.update(userId, { recordBytes: MAX_ACCOUNT_BYTES });
  await editRecords(device, createNote('refused', '2026-03-03'));
  await syncInOrder(device);
  return device;
}

test('a record that does not fit in the account is reported as refused', async () => {
  const device = await openDeviceWithFullAccount();

  const refusedRecords = await listRefusedRecords(device.database, 10);

  assert.deepEqual(
    refusedRecords.map(({ id, reason }) => [id, reason]),
    [['2026-03-03', 'accountFull']],
  );
});

test('a full account still syncs a delete', async () => {
  const device = await openDeviceWithFullAccount();
  await editRecords(device, createNote(null));

  await syncInOrder(device);

  assert.deepEqual(await listServerNoteTexts(), []);
});

test('a wiped device deletes nothing on the server and pulls everything again', async () => {
  const device = await openSyncedDevice();
  await editRecords(device, createNote('synced'));
  await syncInOrder(device, device);

  await wipeDevice(device);
  assert.deepEqual(await device.listVersions(), []);
  await signIn(device);

  assert.deepEqual(await listNoteTexts(device), ['synced']);
});
