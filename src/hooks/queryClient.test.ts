import assert from 'node:assert/strict';
import { test } from 'node:test';

import { QueryObserver } from '@tanstack/react-query';

import { listRecords } from '@/db/recordQueries';

import { commitChanges, openTestDatabase } from '../../test/support/database';
import { createQueryClient, LOCAL_QUERY_OPTIONS } from './queryClient';

const NOTE_CHANGE = {
  table: 'dayNotes',
  id: '2027-01-04',
  data: { date: '2027-01-04', text: 'Ate out' },
};

function waitForData(observer) {
  return new Promise((resolve) => {
    observer.subscribe(({ data, isFetching }) => {
      if (data !== undefined && !isFetching) resolve(data);
    });
  });
}

test("a commit during a query's first load reruns the query", async () => {
  const database = await openTestDatabase();
  let loadCount = 0;
  const observer = new QueryObserver(createQueryClient(database), {
    ...LOCAL_QUERY_OPTIONS,
    gcTime: Infinity,
    queryKey: ['noteCount'],
    meta: { tables: ['dayNotes'] },
    async queryFn() {
      const notes = await listRecords(database, 'dayNotes');
      loadCount += 1;
      if (loadCount === 1) await commitChanges(database, [NOTE_CHANGE]);
      return notes.length;
    },
  });

  assert.equal(await waitForData(observer), 1);
});
