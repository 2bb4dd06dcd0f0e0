import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findRecord, listRecords } from '@/db/recordQueries';
import { writeRecordVersions } from '@/db/recordVersions';
import { listReplacedNotes } from '@/db/replacedNotes';

import { DAY_MS, MINUTE_MS } from '../../../server/durations';
import {
  createNote,
  editRecords,
  interceptNextRequest,
  listNoteTexts,
  listServerNoteTexts,
  NOTE_DATE,
  openGuestDevice,
  openSyncedDevice,
  pushRawRecords,
  server,
  signIn,
  syncInOrder,
} from '../../../test/support/sync';

async function openTwoDevices() {
  return [await openSyncedDevice(), await openSyncedDevice()];
}

async function listReplacedTexts(device) {
  return (await listReplacedNotes(device.database)).map(({ text }) => text);
}

test('an edit made offline and pushed late reaches a device that synced meanwhile', async () => {
  const [first, second] = await openTwoDevices();
  const weighIn = { date: NOTE_DATE, kg: 80, createdAt: '2026-03-02T08:00:00.000Z' };
  await editRecords(first, { table: 'weightEntries', id: 'weigh-in', data: weighIn });
  await editRecords(second, createNote('logged later'));

  await syncInOrder(second, second, first, second);

  for (const device of [first, second]) {
    assert.deepEqual(
      (await device.listVersions()).map(({ id }) => id),
      [NOTE_DATE, 'weigh-in'],
    );
  }
});

for (const [name, earlierErrorMs, laterErrorMs] of [
  ['the earlier one came from a clock a day ahead', DAY_MS, 0],
  ['it came from a clock a day behind', 0, -DAY_MS],
]) {
  test(`the later edit wins although ${name}`, async () => {
    const [first, second] = await openTwoDevices();
    first.faults.clockErrorMs = earlierErrorMs;
    second.faults.clockErrorMs = laterErrorMs;
    await editRecords(first, createNote('earlier'));
    await editRecords(second, createNote('later'));

    await syncInOrder(first, second);

    assert.deepEqual(await listServerNoteTexts(), ['later']);
  });
}

test('an edit is not sent with a future time after the clock has been set right', async () => {
  const device = await openSyncedDevice();
  device.faults.clockErrorMs = DAY_MS;
  await editRecords(device, createNote('first'));
  await editRecords(device, createNote('second'));
  device.faults.clockErrorMs = 0;

  await syncInOrder(device);

  const [{ updatedAt }] = await device.listVersions();
  assert.equal(Date.parse(updatedAt), server.clock.nowMs);
});

for (const [name, editErrorMs, syncErrorMs] of [
  ['a slow clock is set right', -DAY_MS, 0],
  ['a right clock is moved forward', 0, DAY_MS],
]) {
  test(`an edit keeps its true time if ${name} before it is sent`, async () => {
    const device = await openGuestDevice();
    device.faults.clockErrorMs = editErrorMs;
    await signIn(device);
    await editRecords(device, createNote('edited'));
    const editTimeMs = server.clock.nowMs;
    server.clock.nowMs += MINUTE_MS;
    device.faults.clockErrorMs = syncErrorMs;

    await device.restart();
    await syncInOrder(device);

    const [{ updatedAt }] = await device.listVersions();
    assert.equal(Date.parse(updatedAt), editTimeMs);
  });
}

test('an edit made while the clock was briefly slow is not dated before the previous sync', async () => {
  const device = await openSyncedDevice();
  const syncTimeMs = server.clock.nowMs;
  device.faults.clockErrorMs = -DAY_MS;
  await editRecords(device, createNote('edited'));
  device.faults.clockErrorMs = 0;

  await syncInOrder(device);

  const [{ updatedAt }] = await device.listVersions();
  assert.equal(Date.parse(updatedAt), syncTimeMs);
});

test('an edit beats the version that it replaces even if that is dated in the future', async () => {
  const device = await openSyncedDevice();
  await pushRawRecords(device, { ...createNote('future'), updatedAt: '2030-01-01T00:00:00Z' });
  await syncInOrder(device);

  await editRecords(device, createNote('edited'));
  await syncInOrder(device);

  assert.deepEqual(await listServerNoteTexts(), ['edited']);
});

test('a push that loses stores the winner from the reply', async () => {
  const device = await openSyncedDevice();
  await editRecords(device, createNote('loser'));
  interceptNextRequest(device, '/sync/push', (send) =>
    pushRawRecords(device, createNote('winner')).then(send),
  );

  await syncInOrder(device);

  assert.deepEqual(await listNoteTexts(device), ['winner']);
});

for (const [name, winningText, isPushedFirst, expectedTexts] of [
  ['keeps unsent note text that loses', 'other', false, ['mine']],
  ['keeps sent note text that loses', 'other', true, ['mine']],
  ['keeps note text that loses to a delete', null, false, ['mine']],
  ['keeps no copy of note text that the winner contains', 'mine, and more', true, []],
]) {
  test(`the writing device ${name}`, async () => {
    const [writer, other] = await openTwoDevices();
    await editRecords(writer, createNote('mine'));
    if (isPushedFirst) await syncInOrder(writer, writer);
    await editRecords(other, createNote(winningText));

    await syncInOrder(other, writer);

    assert.deepEqual(await listReplacedTexts(writer), expectedTexts);
  });
}

test('a device keeps no copy of note text that it only received', async () => {
  const device = await openSyncedDevice();

  for (const text of ['first', 'second']) {
    await pushRawRecords(device, createNote(text));
    await syncInOrder(device);
  }

  assert.deepEqual(await listReplacedTexts(device), []);
});

test('an edit preserves a field that only a newer release knows', async () => {
  const device = await openSyncedDevice();
  const note = createNote('original');
  await pushRawRecords(device, { ...note, data: { ...note.data, mood: 4 } });
  await syncInOrder(device);

  await editRecords(device, createNote('edited'));
  await syncInOrder(device);

  const { database } = await openSyncedDevice();
  const { text, mood } = await findRecord(database, 'dayNotes', NOTE_DATE);
  assert.deepEqual({ text, mood }, { text: 'edited', mood: 4 });
});

const UNKNOWN_TABLE_RECORD = { table: 'sleep', id: 'night', data: { hours: 7 } };
const UNREADABLE_RECORD = {
  table: 'logEntries',
  id: 'entry',
  data: { date: NOTE_DATE, kind: 'x' },
};

test('a pulled record that fails its schema is hidden from queries', async () => {
  const device = await openSyncedDevice();
  await pushRawRecords(device, UNREADABLE_RECORD);

  await syncInOrder(device);

  assert.deepEqual(await listRecords(device.database, 'logEntries'), []);
});

test('records that this release cannot read return to a restored server intact', async () => {
  const device = await openSyncedDevice();
  const backup = server.store.createSnapshot();
  await pushRawRecords(device, UNREADABLE_RECORD, UNKNOWN_TABLE_RECORD);
  await syncInOrder(device);

  await server.restoreBackup(backup);
  await syncInOrder(device);

  const versions = await (await openSyncedDevice()).listVersions();
  assert.deepEqual(
    versions.map(({ updatedAt, ...record }) => record),
    [UNREADABLE_RECORD, UNKNOWN_TABLE_RECORD],
  );
});

test('a record that an earlier release could not read appears after an upgrade', async () => {
  const device = await openSyncedDevice();
  const version = { ...createNote('now readable'), updatedAt: '2026-01-01T00:00:00.000Z' };
  await device.database.runTransaction((transaction) =>
    writeRecordVersions(transaction, [version], { isReadable: () => false }),
  );

  await syncInOrder(device);

  assert.deepEqual(await listNoteTexts(device), ['now readable']);
});
