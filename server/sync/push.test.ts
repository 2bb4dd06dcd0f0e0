import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import * as limits from '@/domain/api/limits';

import { createTestBackend, createVersion } from '../../test/support/backend';

const EARLIER = '2027-01-10T08:00:00.000Z';
const LATER = '2027-01-10T13:00:00.000Z';
let store, guest, ann;

beforeEach(async () => {
  ({ store, guest } = await createTestBackend());
  ann = await guest.registerUser('ann');
});

async function assertStored(expected) {
  assert.deepEqual((await ann.pullRecords()).records, expected);
}

test('a newer version replaces the stored one', async () => {
  const tombstone = createVersion('a', { updatedAt: LATER, data: null });
  await ann.pushRecords([createVersion('a')]);
  await ann.pushRecords([tombstone]);
  await assertStored([tombstone]);
});

test('an older version is answered with the winner', async () => {
  await ann.pushRecords([createVersion('a')]);
  const { winners } = await ann.pushRecords([createVersion('a', { updatedAt: EARLIER })]);
  assert.deepEqual(winners, [createVersion('a')]);
  await assertStored([createVersion('a')]);
});

test('a tie has the same winner in either order of arrival', async () => {
  const [loser, winner] = [{ data: { text: 'x' } }, { data: { text: 'y' } }];
  await ann.pushRecords([createVersion('a', winner), createVersion('b', loser)]);
  await ann.pushRecords([createVersion('a', loser), createVersion('b', winner)]);
  await assertStored([createVersion('a', winner), createVersion('b', winner)]);
});

test('a repeated push has no winners and gives other devices nothing to pull', async () => {
  await ann.pushRecords([createVersion('a')]);
  const { nextSince } = await ann.pullRecords();
  assert.deepEqual((await ann.pushRecords([createVersion('a')])).winners, []);
  assert.deepEqual((await ann.pullRecords({ since: nextSince })).records, []);
});

test('of two versions of a record in one push, the newer is stored', async () => {
  await ann.pushRecords([createVersion('a'), createVersion('a', { updatedAt: EARLIER })]);
  await assertStored([createVersion('a')]);
});

test('an unknown table with unknown fields is stored unchanged', async () => {
  const version = createVersion('a', { table: 'sleep', data: { stages: [{ rem: 1.5 }], date: 7 } });
  await ann.pushRecords([createVersion('a'), version]);
  await assertStored([createVersion('a'), version]);
});

const INVALID_VERSIONS = [
  ['an empty id', 'invalidKey', { id: '' }],
  ['a long id', 'invalidKey', { id: 'x'.repeat(limits.MAX_RECORD_ID_LENGTH + 1) }],
  ['a table name with a slash', 'invalidKey', { table: 'day/notes' }],
  ['a date as updatedAt', 'invalidTimestamp', { updatedAt: '2027-01-10' }],
  ['too many bytes', 'tooLarge', { data: { text: 'é'.repeat(limits.MAX_RECORD_BYTES / 2) } }],
  ['deep nesting', 'tooDeep', { data: { list: JSON.parse('['.repeat(32) + ']'.repeat(32)) } }],
];
for (const [description, reason, overrides] of INVALID_VERSIONS) {
  test(`a record with ${description} is refused without blocking the rest`, async () => {
    const invalid = createVersion('a', overrides);
    const { refusals } = await ann.pushRecords([invalid, createVersion('b')]);
    assert.deepEqual(refusals, [{ table: invalid.table, id: invalid.id, reason }]);
    await assertStored([createVersion('b')]);
  });
}

test('a __proto__ key is dropped without blocking the push', async () => {
  await ann.pushRecords([createVersion('a', { data: JSON.parse('{"text":"a","__proto__":{}}') })]);
  await assertStored([createVersion('a')]);
});

for (const usage of [
  { recordBytes: limits.MAX_ACCOUNT_BYTES },
  { recordCount: limits.MAX_ACCOUNT_RECORD_COUNT },
]) {
  test(`an account at its ${Object.keys(usage)} limit refuses a new record but accepts a delete`, async () => {
    const tombstone = createVersion('a', { updatedAt: LATER, data: null });
    await ann.pushRecords([createVersion('a')]);
    await store.users.update(ann.userId, usage);
    const { refusals } = await ann.pushRecords([createVersion('b'), tombstone]);
    assert.deepEqual(refusals, [{ table: 'dayNotes', id: 'b', reason: 'accountFull' }]);
    await assertStored([tombstone]);
  });

  test(`an account at its ${Object.keys(usage)} limit answers a push of new records with a 413`, async () => {
    await store.users.update(ann.userId, usage);
    await assert.rejects(ann.pushRecords([createVersion('a')]), /413.*accountFull/);
  });
}

test('the account totals count only the current version of each record', async () => {
  const tombstone = createVersion('a', { updatedAt: LATER, data: null });
  await ann.pushRecords([createVersion('a')]);
  await ann.pushRecords([tombstone]);
  const { recordCount, recordBytes } = await store.users.findBy('username', 'ann');
  assert.deepEqual([recordCount, recordBytes], [1, JSON.stringify(tombstone).length]);
});

test('a push of too many records gets a 413', async () => {
  const records = Array.from({ length: limits.MAX_PUSH_RECORD_COUNT + 1 }, () =>
    createVersion('a'),
  );
  await assert.rejects(ann.pushRecords(records), /413.*tooLarge/);
});

test('a push of too many bytes gets a 413', async () => {
  const data = { text: 'x'.repeat(limits.MAX_PUSH_BODY_BYTES) };
  await assert.rejects(ann.pushRecords([createVersion('a', { data })]), /413.*tooLarge/);
});

test('a push whose winners would exceed the reply limit gets a 413', async () => {
  const data = { text: 'x'.repeat(250_000) };
  const ids = Array.from(
    { length: Math.ceil(limits.MAX_WINNER_BYTES / 250_000) },
    (_, index) => `${index}`,
  );
  for (const id of ids) await ann.pushRecords([createVersion(id, { data })]);
  const losers = ids.map((id) => createVersion(id, { updatedAt: EARLIER }));
  await assert.rejects(ann.pushRecords(losers), /413.*tooLarge/);
});

test("records prepared for another account are not stored in the session's", async () => {
  const { userId } = await guest.registerUser('bob');
  const input = { userId, timeZone: 'UTC', records: [createVersion('a')] };
  assert.equal(await ann.getErrorCode('pushRecords', input), 'wrongAccount');
  await assertStored([]);
});

test('an unknown time zone does not replace the stored one or fail the push', async () => {
  await ann.pushRecords([], 'Europe/Berlin');
  await ann.pushRecords([], 'Mars/Olympus\0');
  assert.equal((await store.users.findBy('username', 'ann')).timeZone, 'Europe/Berlin');
});
