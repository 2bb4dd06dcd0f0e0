import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { sumNutrient } from '@/domain/diary/totals';

import { openTestDatabase } from '../../test/support/database';
import { getSamplePath, listLiveVersions, undoLatestTransfer } from '../../test/support/dataFiles';
import { readDeviceState } from './deviceState';
import { listRecentCopies } from './recentViews';
import { listRecordsInRange } from './recordQueries';
import { isReadable } from './recordVersions';
import { listReplacedNotes } from './replacedNotes';
import { listWaitingRows } from './syncQueue';
import { listTransfers } from './transfers';

/** better-sqlite3 opens a buffer as an in-memory copy, so migrations leave the file unchanged. */
function openSample(version) {
  return openTestDatabase({ path: readFileSync(getSamplePath(`device-v${version}.db`)) });
}

for (const version of [1, 2]) {
  test(`a version ${version} database has readable records in all 20 of its tables`, async () => {
    const records = await listLiveVersions(await openSample(version));
    assert.deepEqual(
      records.filter((record) => !isReadable(record)),
      [],
    );
    assert.equal(new Set(records.map(({ table }) => table)).size, 20);
  });

  test(`a version ${version} database keeps a day's total`, async () => {
    const range = { start: '2026-06-01', end: '2026-06-01' };
    const entries = await listRecordsInRange(await openSample(version), 'logEntries', range);
    assert.equal(sumNutrient(entries, 'cholesterolMg').amount, 372 + 28);
  });

  test(`a version ${version} database keeps its unsent changes`, async () => {
    const rows = await listWaitingRows(await openSample(version), 10);
    assert.deepEqual(
      rows.map(({ id }) => id),
      ['logEntries-1', 'logEntries-3'],
    );
  });

  test(`a version ${version} database keeps the data that does not sync`, async () => {
    const database = await openSample(version);
    assert.equal((await readDeviceState(database, 'account')).username, 'zoe');
    assert.equal((await readDeviceState(database, 'sync')).owner.username, 'zoe');
    assert.equal((await listRecentCopies(database))[0].name, 'Egg, whole, raw, fresh');
    assert.equal((await listReplacedNotes(database))[0].text, '+1 walk, felt "fine"');
    assert.equal((await listTransfers(database, 'restore')).length, 1);
  });

  test(`a version ${version} database can undo its restore, except for later edits`, async () => {
    const database = await openSample(version);
    await undoLatestTransfer(database, 'restore');
    const tables = (await listLiveVersions(database)).map(({ table }) => table);
    assert.ok(!tables.includes('lipidResults'));
    assert.ok(tables.includes('dayNotes'));
  });
}
