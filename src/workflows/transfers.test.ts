import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listRecords } from '@/db/recordQueries';

import {
  createBackupText,
  createExportText,
  importText,
  restoreText,
  undoLatestTransfer,
} from '../../test/support/dataFiles';
import { createWeighIn } from '../../test/support/healthRecords';
import {
  createNote,
  editRecords,
  interceptNextRequest,
  listNoteTexts,
  listServerNoteTexts,
  openGuestDevice,
  openSyncedDevice,
  server,
  signIn,
  syncInOrder,
} from '../../test/support/sync';
import { signOut } from './account/signOut';

const WEIGHT_CSV = 'Date,Weight (kg)\n2026-03-01,80\n';

async function editAndSync(device, ...changes) {
  await editRecords(device, ...changes);
  await syncInOrder(device);
  server.clock.nowMs += 60_000;
}

/** Returns a synced device with one note, and its backup. */
async function createBackedUpDevice() {
  const device = await openSyncedDevice();
  await editAndSync(device, createNote('backed up'));
  return { device, backupText: await createBackupText(device.database) };
}

async function listWeights({ database }) {
  return (await listRecords(database, 'weightEntries')).map(({ kg }) => kg);
}

test('a record that another device deleted comes back, and stays back after a sync', async () => {
  const { device, backupText } = await createBackedUpDevice();
  const other = await openSyncedDevice();
  await editAndSync(other, createNote(null));

  await restoreText(device, backupText);
  await syncInOrder(device, other, device);

  assert.deepEqual(await listNoteTexts(device), ['backed up']);
  assert.deepEqual(await listNoteTexts(other), ['backed up']);
});

test('a deleted record that a guest restores stays back after signing in', async () => {
  const { device, backupText } = await createBackedUpDevice();
  await editAndSync(device, createNote(null));
  const guest = await openGuestDevice();

  await restoreText(guest, backupText);
  await signIn(guest);

  assert.deepEqual(await listNoteTexts(guest), ['backed up']);
  assert.deepEqual(await listServerNoteTexts(), ['backed up']);
});

test("a deletion made after a guest's restore still applies", async () => {
  const { device, backupText } = await createBackedUpDevice();
  const guest = await openGuestDevice();
  await restoreText(guest, backupText);

  await editAndSync(device, createNote(null));
  await signIn(guest);

  assert.deepEqual(await listNoteTexts(guest), []);
});

test("the account's newer edit survives a guest's restore", async () => {
  const { device, backupText } = await createBackedUpDevice();
  await editAndSync(device, createNote('edited'));
  const guest = await openGuestDevice();

  await restoreText(guest, backupText);
  await signIn(guest);

  assert.deepEqual(await listNoteTexts(guest), ['edited']);
});

test('a signed-in restore that cannot pull first changes nothing', async () => {
  const { device, backupText } = await createBackedUpDevice();
  await editAndSync(device, createNote(null));
  interceptNextRequest(device, '/sync/pull', () => Promise.reject(new Error('Network Error')));

  await assert.rejects(restoreText(device, backupText));

  assert.deepEqual(await listNoteTexts(device), []);
});

test('going back after signing in keeps the records that the account already had', async () => {
  const { device } = await createBackedUpDevice();
  await editRecords(device, createNote('never synced', '2026-03-03'));
  const guest = await openGuestDevice();
  await restoreText(guest, await createBackupText(device.database));
  await signIn(guest);

  await undoLatestTransfer(guest.database, 'restore');
  await syncInOrder(guest);

  assert.deepEqual(await listServerNoteTexts(), ['backed up']);
});

test('going back while signed out deletes nothing from the account', async () => {
  const signedOut = await openSyncedDevice();
  await signOut(signedOut);
  const { backupText } = await createBackedUpDevice();
  await restoreText(signedOut, backupText);

  await undoLatestTransfer(signedOut.database, 'restore');
  await signIn(signedOut);

  assert.deepEqual(await listNoteTexts(signedOut), ['backed up']);
});

test("importing a file on a second device doubles nothing and keeps the first's edit", async () => {
  const [first, second] = [await openSyncedDevice(), await openSyncedDevice()];
  const [record] = (await importText(first.database, WEIGHT_CSV)).newRecords;
  await editAndSync(first, { ...record, data: { ...record.data, kg: 81 } });

  await importText(second.database, WEIGHT_CSV);
  await syncInOrder(second, first);

  assert.deepEqual([await listWeights(first), await listWeights(second)], [[81], [81]]);
});

test("a guest who imports the account's export and then signs in doubles nothing", async () => {
  const device = await openSyncedDevice();
  await editAndSync(device, {
    table: 'weightEntries',
    id: 'weigh-in',
    data: createWeighIn({ kg: 80 }),
  });
  const guest = await openGuestDevice();

  await importText(guest.database, await createExportText(device.database));
  await signIn(guest);

  assert.deepEqual(await listWeights(guest), [80]);
});

test('undoing a synced import removes its records from other devices', async () => {
  const [first, second] = [await openSyncedDevice(), await openSyncedDevice()];
  await importText(first.database, WEIGHT_CSV);
  await syncInOrder(first, first, second);
  assert.deepEqual(await listWeights(second), [80]);

  await undoLatestTransfer(first.database, 'import');
  await syncInOrder(first, second);

  assert.deepEqual(await listWeights(second), []);
});
