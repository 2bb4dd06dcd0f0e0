import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { openTestDatabase } from '../../test/support/database';
import { importText, undoLatestTransfer } from '../../test/support/dataFiles';
import { wipeRecords } from './recordRemoval';

test('after a wipe the file holds no text of records that were deleted before it', async (context) => {
  const directory = mkdtempSync(path.join(tmpdir(), 'lipidary-wipe-'));
  context.after(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, 'user.db');
  const database = await openTestDatabase({ path: filePath });
  const rows = '2024-03-04,Private food,1 cup\n'.repeat(2000);
  await importText(database, `Day,Food Name,Amount\n${rows}`);
  await undoLatestTransfer(database, 'import');

  await database.runTransaction(wipeRecords);

  assert.equal(readFileSync(filePath).includes('Private food'), false);
});
