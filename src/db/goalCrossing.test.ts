import assert from 'node:assert/strict';
import { test } from 'node:test';

import { commitChanges, openTestDatabase } from '../../test/support/database';
import { createQuickEntry } from '../../test/support/foods';
import { createCholesterolGoalRecord, createEntryRecords } from '../../test/support/logEntries';
import { detectGoalCrossing } from './goalCrossing';

async function detectAfterWrite(storedEntries, id, data) {
  const database = await openTestDatabase();
  await commitChanges(database, [
    createCholesterolGoalRecord(200, '2027-01-01'),
    ...createEntryRecords(storedEntries),
  ]);
  return detectGoalCrossing(
    database,
    await commitChanges(database, [{ table: 'logEntries', id, data }]),
  );
}

test('a new entry that exceeds the goal crosses it', async () => {
  assert.equal(await detectAfterWrite([createQuickEntry(186)], 'new', createQuickEntry(15)), true);
});

test('reaching the goal exactly does not cross it', async () => {
  assert.equal(await detectAfterWrite([createQuickEntry(186)], 'new', createQuickEntry(14)), false);
});

test('a day that is already over its goal does not cross it again', async () => {
  assert.equal(
    await detectAfterWrite([createQuickEntry(250)], 'entry-0', createQuickEntry(260)),
    false,
  );
});

test('an edit that exceeds the goal crosses it', async () => {
  assert.equal(
    await detectAfterWrite([createQuickEntry(186)], 'entry-0', createQuickEntry(201)),
    true,
  );
});

test('moving an entry crosses the goal of the target day', async () => {
  const movedEntry = createQuickEntry(250, { date: '2027-01-05' });
  assert.equal(await detectAfterWrite([createQuickEntry(250)], 'entry-0', movedEntry), true);
});
