import assert from 'node:assert/strict';
import { test } from 'node:test';

import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { listRecords } from '@/db/recordQueries';

import { commitChanges, openTestDatabase } from '../../../test/support/database';
import { LOCAL_QUERY_OPTIONS, refetchOnCommits, waitForFirstRefetch } from './queryClient';

const NOTE_CHANGE = {
  table: 'dayNotes',
  id: '2027-01-04',
  data: { date: '2027-01-04', text: 'Ate out' },
};

function createQueryClient(database) {
  const queryClient = new QueryClient();
  refetchOnCommits(queryClient, database);
  return queryClient;
}

function waitForData(observer) {
  return new Promise((resolve) => {
    observer.subscribe(({ data, isFetching }) => {
      if (data !== undefined && !isFetching) resolve(data);
    });
  });
}

function observeNotes(queryClient, queryFn, priority) {
  return new QueryObserver(queryClient, {
    ...LOCAL_QUERY_OPTIONS,
    gcTime: Infinity,
    queryKey: ['notes'],
    meta: { tables: ['dayNotes'], priority },
    queryFn,
  });
}

test("a commit during a query's first load reruns the query", async () => {
  const database = await openTestDatabase();
  let loadCount = 0;
  const observer = observeNotes(createQueryClient(database), async () => {
    const notes = await listRecords(database, 'dayNotes');
    loadCount += 1;
    if (loadCount === 1) await commitChanges(database, [NOTE_CHANGE]);
    return notes.length;
  });

  assert.equal(await waitForData(observer), 1);
});

test('a low-priority query reruns after a delay', async () => {
  const database = await openTestDatabase();
  const queryClient = createQueryClient(database);
  const observer = observeNotes(queryClient, () => listRecords(database, 'dayNotes'), 'low');
  await waitForData(observer);

  await commitChanges(database, [NOTE_CHANGE]);

  assert.equal(observer.getCurrentResult().isFetching, false);
  assert.equal((await waitForData(observer)).length, 1);
});

test('waitForFirstRefetch resolves once the committed rows are in the cache', async () => {
  const database = await openTestDatabase();
  const queryClient = createQueryClient(database);
  const observer = observeNotes(queryClient, () => listRecords(database, 'dayNotes'));
  await waitForData(observer);

  await commitChanges(database, [NOTE_CHANGE]);
  await waitForFirstRefetch(queryClient);

  assert.equal(observer.getCurrentResult().data.length, 1);
});

test('waitForFirstRefetch resolves when the refetch fails', async () => {
  const database = await openTestDatabase();
  const queryClient = createQueryClient(database);
  observeNotes(queryClient, () => database.selectRows('SELECT * FROM missing')).subscribe(() => {});

  await assert.doesNotReject(waitForFirstRefetch(queryClient));
});

test('waitForFirstRefetch resolves when the refetch never settles', async () => {
  const queryClient = createQueryClient(await openTestDatabase());
  observeNotes(queryClient, () => new Promise(() => {})).subscribe(() => {});

  await assert.doesNotReject(waitForFirstRefetch(queryClient));
});
