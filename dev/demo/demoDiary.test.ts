import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listRecords } from '@/db/recordQueries';

import { commitChanges, openTestDatabase } from '../../test/support/database';
import { createDemoRecords } from '../../test/support/demoDiary';

test('the demo diary stores six months of catalogue foods that end today', async () => {
  const database = await openTestDatabase();
  await commitChanges(database, await createDemoRecords('2027-01-09'));
  const entries = await listRecords(database, 'logEntries');
  assert.deepEqual([entries[0].date, entries.at(-1).date], ['2026-07-11', '2027-01-09']);
});
