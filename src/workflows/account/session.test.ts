import assert from 'node:assert/strict';
import { test } from 'node:test';

import { countQueueRows } from '@/db/syncQueue';

import {
  createNote,
  editRecords,
  interceptNextRequest,
  listNoteTexts,
  openGuestDevice,
  openSyncedDevice,
  runBeforeNextReply,
  server,
  syncInOrder,
} from '../../../test/support/sync';
import { deleteAccount, signOut } from './signOut';

function revokeSessions({ session }) {
  return server.store.sessions.deleteByUser(session.account.getValue().userId);
}

test('the account is known after a restart without a request', async () => {
  const device = await openSyncedDevice('maria');
  device.faults.adapter = () => assert.fail('Unexpected request');

  await device.restart();

  assert.equal(device.session.account.getValue().username, 'maria');
});

test('a 401 signs out and keeps local records', async () => {
  const device = await openSyncedDevice();
  await editRecords(device, createNote('kept'));
  await revokeSessions(device);

  await assert.rejects(syncInOrder(device), { code: 'unauthorized' });

  assert.equal(device.session.account.getValue(), null);
  assert.equal(device.session.hasExpired.getValue(), true);
  assert.deepEqual(await listNoteTexts(device), ['kept']);
});

test("an earlier session's late 401 does not end the current session", async () => {
  const device = await openSyncedDevice('maria');
  await revokeSessions(device);
  runBeforeNextReply(device, '/account', async () =>
    device.session.start(await server.createSession('maria')),
  );

  await assert.rejects(device.session.sendRequest('getAccount'), { code: 'sessionEnded' });

  assert.equal(device.session.account.getValue().username, 'maria');
});

test('signing out revokes the session on the server', async () => {
  await signOut(await openSyncedDevice());

  assert.equal(server.store.createSnapshot().sessions.size, 0);
});

test('signing out offline forgets the account and its token', async () => {
  const device = await openSyncedDevice();
  interceptNextRequest(device, '/auth/logout', () => Promise.reject(new Error('Offline')));

  await signOut(device);
  await device.restart();

  assert.equal(device.session.account.getValue(), null);
  assert.deepEqual(await device.tokenStore.getRequestHeaders(), {});
});

test('after the account is deleted, every local record counts as unsent', async () => {
  const device = await openGuestDevice();
  const credentials = { username: 'maria', password: 'correct horse' };
  await device.session.start(await device.session.sendRequest('register', credentials));
  await editRecords(device, createNote('kept'));
  await syncInOrder(device);

  await deleteAccount(device, credentials.password);

  assert.deepEqual(await listNoteTexts(device), ['kept']);
  assert.equal((await countQueueRows(device.database)).waitingCount, 1);
});
