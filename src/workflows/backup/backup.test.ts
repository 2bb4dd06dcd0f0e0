import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { writeDeviceState } from '@/db/deviceState';
import { listRecords } from '@/db/recordQueries';
import { mergeRemoteVersions, revalidateUnreadableRecords } from '@/db/remoteVersions';
import { listTransfers } from '@/db/transfers';
import { getBaseTarget } from '@/domain/diary/goals';
import { sumNutrient } from '@/domain/diary/totals';

import { PREMIUM_ACCOUNT } from '../../../test/support/accounts';
import { commitChanges, openTestDatabase } from '../../../test/support/database';
import {
  createBackupText,
  createIncomingFile,
  listLiveVersions,
  openDatabaseWith,
  readSample,
  restoreText,
  undoLatestTransfer,
} from '../../../test/support/dataFiles';
import { diaryArbitrary } from '../../../test/support/diaryArbitraries';
import { createFoodEntry, createQuickEntry, EGG } from '../../../test/support/foods';
import { createWeighIn } from '../../../test/support/healthRecords';
import { createCholesterolGoalRecord, createEntryRecords } from '../../../test/support/logEntries';
import { readBackup } from './readBackup';

const EGG_ENTRIES = createEntryRecords([
  createFoodEntry({ food: EGG }),
  createFoodEntry({ food: EGG }),
]);

function createWeight(id, kg) {
  return { table: 'weightEntries', id, data: kg === null ? null : createWeighIn({ kg }) };
}

async function readWeights(database) {
  const weighIns = await listRecords(database, 'weightEntries');
  return Object.fromEntries(weighIns.map(({ id, kg }) => [id, kg]));
}

async function restoreOnNewDevice(text) {
  const database = await openTestDatabase();
  await restoreText({ database }, text);
  return database;
}

test('any diary survives backup and restore whole', async () => {
  const property = fc.asyncProperty(diaryArbitrary, async (changes) => {
    const original = await openDatabaseWith(changes);
    const restored = await restoreOnNewDevice(await createBackupText(original));
    assert.deepEqual(await listLiveVersions(restored), await listLiveVersions(original));
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});

test("a newer release's tables, fields and unreadable records survive", async () => {
  const original = await openTestDatabase();
  const updatedAt = '2027-01-01T00:00:00.000Z';
  await original.runTransaction((transaction) =>
    mergeRemoteVersions(transaction, [
      { table: 'sleepEntries', id: 'a', updatedAt, data: { hours: 7, food: 'none' } },
      { table: 'weightEntries', id: 'b', updatedAt, data: createWeighIn({ scale: 'bathroom' }) },
      { table: 'logEntries', id: 'c', updatedAt, data: { kind: 'photo', food: { name: 'Soup' } } },
    ]),
  );

  const restored = await restoreOnNewDevice(await createBackupText(original));

  assert.equal((await listLiveVersions(restored)).length, 3);
  assert.deepEqual(await listLiveVersions(restored), await listLiveVersions(original));
});

test('a backup holds nothing of the account', async () => {
  const getCurrentTime = () => new Date('2027-01-01T00:00:00Z');
  const database = await openTestDatabase({ getCurrentTime });
  await commitChanges(database, EGG_ENTRIES);
  const guestText = await createBackupText(database);

  await database.runTransaction((transaction) =>
    writeDeviceState(transaction, 'account', PREMIUM_ACCOUNT),
  );

  assert.equal(await createBackupText(database), guestText);
});

test('a food that many entries share is stored once', async () => {
  const text = await createBackupText(await openDatabaseWith(EGG_ENTRIES));
  assert.equal(text.split(EGG.name).length - 1, 1);
});

test('a restore brings back deleted records and keeps newer records and edits', async () => {
  const database = await openDatabaseWith([
    createWeight('deleted', 80),
    createWeight('edited', 81),
  ]);
  const text = await createBackupText(database);
  await commitChanges(database, [
    createWeight('deleted', null),
    createWeight('edited', 91),
    createWeight('added', 92),
  ]);

  const result = await restoreText({ database }, text);

  assert.deepEqual(result, { restoredCount: 1, keptCount: 1 });
  assert.deepEqual(await readWeights(database), { deleted: 80, edited: 91, added: 92 });
});

test('going back to the safety copy undoes a restore, except for later edits', async () => {
  const database = await openTestDatabase({ getCurrentTime: () => new Date('2020-01-01') });
  await commitChanges(database, [createWeight('replaced', 70)]);
  const source = await openDatabaseWith(
    ['replaced', 'added', 'edited'].map((id) => createWeight(id, 80)),
  );
  await restoreText({ database }, await createBackupText(source));
  await commitChanges(database, [createWeight('edited', 90)]);
  assert.deepEqual(await readWeights(database), { replaced: 80, added: 80, edited: 90 });

  await undoLatestTransfer(database, 'restore');

  assert.deepEqual(await readWeights(database), { replaced: 70, edited: 90 });
  assert.deepEqual(await listTransfers(database, 'restore'), []);
});

test('going back also removes a restored record that an upgrade made readable', async () => {
  const source = await openDatabaseWith([createWeight('added', 80)]);
  const database = await restoreOnNewDevice(await createBackupText(source));
  await database.runExclusive((connection) =>
    connection.runScript('UPDATE records SET unreadable_data = data, data = NULL'),
  );
  await database.runTransaction(revalidateUnreadableRecords);

  await undoLatestTransfer(database, 'restore');

  assert.deepEqual(await listLiveVersions(database), []);
});

test('a restore that fails after writing its first batch changes nothing', async () => {
  const entries = createEntryRecords(Array.from({ length: 1200 }, () => createQuickEntry(1)));
  const text = await createBackupText(await openDatabaseWith(entries));
  const database = await openTestDatabase();
  await database.runExclusive((connection) =>
    connection.runScript(`CREATE TRIGGER fail_write AFTER INSERT ON records WHEN new.rowid > 600
      BEGIN SELECT RAISE(ABORT, 'Disk full'); END`),
  );

  await assert.rejects(restoreText({ database }, text), /Disk full/);
  assert.deepEqual(await listLiveVersions(database), []);
  assert.deepEqual(await listTransfers(database, 'restore'), []);
});

for (const startDate of ['2026-01-01', '2027-01-09']) {
  test(`a new installation's goal gives way to the backup's goal of ${startDate}`, async () => {
    const source = await openDatabaseWith([
      createCholesterolGoalRecord(200, startDate),
      ...EGG_ENTRIES,
    ]);
    const database = await openDatabaseWith([createCholesterolGoalRecord(300, '2027-01-09')]);

    const result = await restoreText({ database }, await createBackupText(source));

    const goals = await listRecords(database, 'goals');
    assert.equal(getBaseTarget(goals, 'cholesterolMg', '2027-01-09'), 200);
    assert.deepEqual(result, { restoredCount: 3, keptCount: 0 });
  });
}

test('a backup that is cut off at any character is rejected as cut off', async () => {
  const text = (await createBackupText(await openDatabaseWith(EGG_ENTRIES))).trimEnd();
  for (let length = 1; length < text.length; length += 1) {
    await assert.rejects(readBackup(createIncomingFile(text.slice(0, length))), /cut off/);
  }
});

for (const [name, transformText, expectedMessage] of [
  ['an empty file', () => '\n', /is empty/],
  ['a CSV file', () => 'Date,Weight\n2026-01-01,80\n', /not a Lipidary backup/],
  ["another app's JSON", () => '{"format":"other","version":1}', /not a Lipidary backup/],
  ['a newer backup', (text) => text.replace('"version":1', '"version":2'), /newer version/],
  ['an invalid record', (text) => text.replace(':372', ':"372"'), /damaged at line 2/],
  [
    'an invalid entry of a shared food',
    (text) => text.replace(/"meal"(?=.*foodIndex)/, '"x"'),
    /damaged at line 3/,
  ],
  ['a missing food', (text) => text.replace('"foodIndex":0', '"foodIndex":1'), /damaged at line 3/],
  ['a repeated id', (text) => text.replace('entry-1', 'entry-0'), /damaged at line 3/],
]) {
  test(`${name} is rejected with its cause`, async () => {
    const text = transformText(await createBackupText(await openDatabaseWith(EGG_ENTRIES)));
    await assert.rejects(readBackup(createIncomingFile(text)), expectedMessage);
  });
}

test('the stored sample of format version 1 still restores', async () => {
  const database = await restoreOnNewDevice(readSample('backup-v1.jsonl'));
  const entries = await listRecords(database, 'logEntries');

  assert.equal((await listLiveVersions(database)).length, 12);
  assert.equal(sumNutrient(entries, 'cholesterolMg').amount, 968.4);
});
