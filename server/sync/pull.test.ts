import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { createTestBackend, createVersion, START_TIME } from '../../test/support/backend';
import { DAY_MS } from '../durations';
import { rotateEpoch } from './epoch';

let store, advanceTime, ann;

beforeEach(async () => {
  const backend = await createTestBackend();
  ({ store, advanceTime } = backend);
  ann = await backend.guest.registerUser('ann');
});

function summarizePage({ records, remainingCount }) {
  return { ids: records.map(({ id }) => id), remainingCount };
}

test('pages follow each other and count the remaining records', async () => {
  await ann.pushRecords(['a', 'b', 'c'].map((id) => createVersion(id)));
  const first = await ann.pullRecords({ limit: 2 });
  const second = await ann.pullRecords({ limit: 2, since: first.nextSince });
  assert.deepEqual(summarizePage(first), { ids: ['a', 'b'], remainingCount: 1 });
  assert.deepEqual(summarizePage(second), { ids: ['c'], remainingCount: 0 });
});

test('a page of large records ends at 3 MiB', async () => {
  const data = { text: 'x'.repeat(250_000) };
  for (let index = 0; index < 14; index += 1)
    await ann.pushRecords([createVersion(`${index}`, { data })]);
  const { records, remainingCount } = await ann.pullRecords();
  assert.deepEqual([records.length, remainingCount], [12, 2]);
});

test('an offline edit that is pushed late is pulled, although its updatedAt precedes the cursor', async () => {
  await ann.pushRecords([createVersion('a')]);
  const { nextSince } = await ann.pullRecords();
  const lateEdit = createVersion('b', { updatedAt: '2027-01-10T08:00:00.000Z' });
  await ann.pushRecords([lateEdit]);
  assert.deepEqual((await ann.pullRecords({ since: nextSince })).records, [lateEdit]);
});

test("a record is pulled even if the server's clock moved back before it was stored", async () => {
  await ann.pushRecords([createVersion('a')]);
  const { nextSince } = await ann.pullRecords();
  advanceTime(-DAY_MS);
  await ann.pushRecords([createVersion('b')]);
  assert.deepEqual((await ann.pullRecords({ since: nextSince })).records, [createVersion('b')]);
});

test('a record that is replaced between two pages arrives on a later page', async () => {
  await ann.pushRecords([createVersion('a'), createVersion('b')]);
  const { nextSince } = await ann.pullRecords({ limit: 1 });
  await ann.pushRecords([createVersion('a', { updatedAt: '2027-01-10T13:00:00.000Z' })]);
  const page = await ann.pullRecords({ since: nextSince });
  assert.deepEqual(summarizePage(page), { ids: ['b', 'a'], remainingCount: 0 });
});

test('a pull with nothing new does not query the records table', async (t) => {
  await ann.pushRecords([createVersion('a')]);
  const { nextSince } = await ann.pullRecords();
  for (const name of Object.keys(store.records)) {
    t.mock.method(store.records, name, () => assert.fail(`Unexpected call of records.${name}`));
  }
  assert.equal((await ann.pullRecords({ since: nextSince })).nextSince, nextSince);
});

test("push and pull replies carry the server's time", async () => {
  assert.equal((await ann.pushRecords([])).serverTime, START_TIME);
  assert.equal((await ann.pullRecords()).serverTime, START_TIME);
});

test('push and pull replies carry the new epoch after a rotation', async () => {
  const previous = await ann.pullRecords();
  await rotateEpoch(store);
  const { epoch } = await ann.pullRecords();
  assert.notEqual(epoch, previous.epoch);
  assert.equal((await ann.pushRecords([])).epoch, epoch);
});

for (const query of [{ since: 'yesterday' }, { limit: 0 }, { limit: 2001 }]) {
  test(`the query ${JSON.stringify(query)} is refused`, async () => {
    assert.equal(await ann.getErrorCode('pullRecords', query), 'invalidRequest');
  });
}
