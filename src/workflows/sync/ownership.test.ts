import assert from 'node:assert/strict';
import { test } from 'node:test';

import { saveGoals } from '@/db/goals';
import { listRecords } from '@/db/recordQueries';
import { wipeRecords } from '@/db/recordRemoval';
import { createBaseGoals, getBaseTarget } from '@/domain/diary/goals';

import {
  createNote,
  editRecords,
  listNoteTexts,
  listServerNoteTexts,
  openGuestDevice,
  openSyncedDevice,
  pushRawRecords,
  runBeforeNextReply,
  server,
  signIn,
  syncInOrder,
} from '../../../test/support/sync';
import { signOut } from '../account/signOut';
import { claimRecords, findOwnershipConflict } from './ownership';

function findConflict({ database, session }) {
  return findOwnershipConflict(database, session.account.getValue().userId);
}

async function agreeToUpload(device) {
  const account = device.session.account.getValue();
  await device.database.runTransaction((transaction) => claimRecords(transaction, account));
  await syncInOrder(device);
}

function setCholesterolGoal(device, cholesterolMg, startDate) {
  server.clock.nowMs += 1000;
  const goals = createBaseGoals({ cholesterolMg, kcal: 2000 }, startDate);
  return device.database.runTransaction((transaction) => saveGoals(transaction, goals));
}

async function getCholesterolGoal(device) {
  return getBaseTarget(await listRecords(device.database, 'goals'), 'cholesterolMg', '2026-12-31');
}

async function openOnboardedGuestDevice(cholesterolMg, startDate) {
  const device = await openGuestDevice();
  await setCholesterolGoal(device, cholesterolMg, startDate);
  return device;
}

/** Maria leaves one synced and one unsent note, and Omar then signs in. */
async function openSharedDevice() {
  const device = await openSyncedDevice('maria');
  await editRecords(device, createNote('synced', '2026-03-01'));
  await syncInOrder(device, device);
  await editRecords(device, createNote('unsent'));
  await signOut(device);
  await signIn(device, 'omar');
  return device;
}

test('guest records join the first account without a question', async () => {
  const device = await openGuestDevice();
  await editRecords(device, createNote('guest'));

  await signIn(device);

  assert.deepEqual(await listServerNoteTexts(), ['guest']);
});

test("a guest's deleted note does not delete the account's note of that date", async () => {
  await pushRawRecords(await openSyncedDevice(), createNote('account'));
  const device = await openGuestDevice();
  await editRecords(device, createNote(null));

  await signIn(device);

  assert.deepEqual(await listNoteTexts(device), ['account']);
});

test("onboarding's goals join an account that has none", async () => {
  await signIn(await openOnboardedGuestDevice(180, '2026-01-01'));

  assert.equal(await getCholesterolGoal(await openSyncedDevice()), 180);
});

for (const startDate of ['2026-01-01', '2026-03-02']) {
  test(`onboarding's goals of ${startDate} do not displace the account's of 2026-01-01`, async () => {
    const first = await openOnboardedGuestDevice(180, '2026-01-01');
    await signIn(first);
    const second = await openOnboardedGuestDevice(300, startDate);

    await signIn(second);
    await syncInOrder(first);

    assert.deepEqual(
      [await getCholesterolGoal(first), await getCholesterolGoal(second)],
      [180, 180],
    );
  });
}

test('a goal that a guest set on a day after onboarding joins the account', async () => {
  await signIn(await openOnboardedGuestDevice(180, '2026-01-01'));
  const device = await openOnboardedGuestDevice(300, '2026-02-01');
  await setCholesterolGoal(device, 150, '2026-03-01');

  await signIn(device);

  assert.equal(await getCholesterolGoal(await openSyncedDevice()), 150);
});

test("another account's records are not uploaded without consent, even after a restart", async () => {
  const device = await openSharedDevice();

  await device.restart();
  await syncInOrder(device);

  assert.deepEqual(await findConflict(device), { otherUsername: 'maria', unsentCount: 1 });
  assert.deepEqual(await listServerNoteTexts('omar'), []);
});

test('with consent, a device uploads all its records and pulls from the start', async () => {
  await pushRawRecords(await openSyncedDevice('omar'), createNote('older', '2026-01-01'));
  const device = await openSharedDevice();

  await agreeToUpload(device);

  assert.deepEqual(await listNoteTexts(device), ['older', 'synced', 'unsent']);
  assert.deepEqual(await listServerNoteTexts('omar'), ['older', 'synced', 'unsent']);
});

test("starting clean uploads nothing and leaves the other account's server copy", async () => {
  const device = await openSharedDevice();

  await device.database.runTransaction(wipeRecords);
  await syncInOrder(device);

  assert.deepEqual(await listServerNoteTexts('omar'), []);
  assert.deepEqual(await listServerNoteTexts('maria'), ['synced']);
});

test('uploading what was written since the user signed out requires consent', async () => {
  const device = await openSyncedDevice();
  await signOut(device);
  await editRecords(device, createNote('signed out'));

  await signIn(device);
  assert.deepEqual(await findConflict(device), { otherUsername: null, unsentCount: 1 });
  assert.deepEqual(await listServerNoteTexts(), []);

  await agreeToUpload(device);
  assert.deepEqual(await listServerNoteTexts(), ['signed out']);
});

test('records made before a deliberate sign-out upload to the same account unasked', async () => {
  const device = await openSyncedDevice();
  await editRecords(device, createNote('unsent'));
  await signOut(device);

  await signIn(device);

  assert.deepEqual(await listServerNoteTexts(), ['unsent']);
});

test('records made after a session expired upload to the same account unasked', async () => {
  const device = await openSyncedDevice();
  await device.session.end('expired');
  await editRecords(device, createNote('expired'));

  await signIn(device);

  assert.deepEqual(await listServerNoteTexts(), ['expired']);
});

test('a reply requested under another account is discarded', async () => {
  const device = await openSyncedDevice('maria');
  await pushRawRecords(device, createNote('private'));
  runBeforeNextReply(device, '/sync/pull', async () => {
    await signOut(device);
    await device.session.start(await server.createSession('omar'));
  });

  await assert.rejects(syncInOrder(device), { code: 'sessionEnded' });

  assert.deepEqual(await listNoteTexts(device), []);
});

test("a reply for a user other than the device's is discarded and ends the session", async () => {
  await pushRawRecords(await openSyncedDevice('omar'), createNote('private'));
  const device = await openSyncedDevice('maria');
  await device.tokenStore.saveToken((await server.createSession('omar')).token);

  await assert.rejects(syncInOrder(device), { code: 'sessionEnded' });

  assert.deepEqual(await listNoteTexts(device), []);
  assert.equal(device.session.account.getValue(), null);
});
