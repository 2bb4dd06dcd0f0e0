import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openTestDatabase } from '../../test/support/database';
import { saveProfileFields } from './profile';
import { listRecords } from './recordQueries';

test('only changed profile fields are written', async () => {
  const database = await openTestDatabase();
  await database.runTransaction((transaction) =>
    saveProfileFields(transaction, { name: null, sex: 'female' }),
  );
  assert.deepEqual(await listRecords(database, 'profileFields'), [{ id: 'sex', value: 'female' }]);
});
