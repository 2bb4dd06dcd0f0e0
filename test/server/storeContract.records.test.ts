import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { describeEachStore, insertUsers } from '../support/serverStores';

const updatedAt = '2027-01-10T12:00:00.000Z';
const TOTALS = { lastStamp: 3, recordCount: 4, recordBytes: 30 };

function createRow(key, stamp, overrides = {}) {
  return {
    key,
    stamp,
    updatedAt,
    byteCount: 10,
    tableName: 'logEntries',
    date: null,
    json: key,
    ...overrides,
  };
}

function listStamps(sizes) {
  return sizes.map(({ stamp }) => stamp);
}

describeEachStore((getStore) => {
  let store, records, userId, otherUserId;

  beforeEach(async () => {
    store = getStore();
    records = store.records;
    [userId, otherUserId] = (await insertUsers(store, 2)).map(({ id }) => id);
    // Has the key, stamp and date of rows in the tests, so it shows in any query that ignores the user.
    await records.upsert(otherUserId, [createRow('a', 2, { date: '2027-01-05' })], TOTALS);
    await records.upsert(userId, [createRow('a', 3), createRow('b', 1), createRow('c', 2)], TOTALS);
  });

  test('findHeaders returns the headers of the keys that exist', async () => {
    const expected = [{ key: 'a', stamp: 3, updatedAt, byteCount: 10 }];
    assert.deepEqual(await records.findHeaders(userId, ['a', 'missing']), expected);
  });

  test('empty key and stamp lists match nothing', async () => {
    assert.deepEqual(await records.findHeaders(userId, []), []);
    assert.deepEqual(await records.readJson(userId, []), []);
  });

  test('upsert replaces the row that has the same key', async () => {
    const header = { key: 'a', stamp: 2 ** 45, updatedAt: 'later', byteCount: 20 };
    await records.upsert(
      userId,
      [createRow('a', header.stamp, { ...header, json: 'new' })],
      TOTALS,
    );
    assert.deepEqual(await records.findHeaders(userId, ['a']), [header]);
    assert.deepEqual(await records.readJson(userId, [3, header.stamp]), ['new']);
  });

  test("upsert sets the totals of the records' user only", async () => {
    await records.upsert(userId, [createRow('d', 5)], {
      lastStamp: 5,
      recordCount: 6,
      recordBytes: 7,
    });
    const [user] = await store.users.findByIds([userId]);
    const [otherUser] = await store.users.findByIds([otherUserId]);
    assert.deepEqual([user.lastStamp, user.recordCount, user.recordBytes], [5, 6, 7]);
    assert.equal(otherUser.lastStamp, TOTALS.lastStamp);
  });

  function readPage(bounds) {
    return records.readPage(userId, { afterStamp: 0, maxCount: 10, maxBytes: 100, ...bounds });
  }

  test('readPage excludes the given stamp and orders by stamp', async () => {
    assert.deepEqual(await readPage({ afterStamp: 1 }), [
      { stamp: 2, json: 'c' },
      { stamp: 3, json: 'a' },
    ]);
  });

  test('readPage stops at maxCount', async () => {
    assert.deepEqual(listStamps(await readPage({ maxCount: 2 })), [1, 2]);
  });

  test('readPage stops before it exceeds maxBytes', async () => {
    assert.deepEqual(listStamps(await readPage({ maxBytes: 19 })), [1]);
    assert.deepEqual(listStamps(await readPage({ maxBytes: 20 })), [1, 2]);
  });

  test('countAfter excludes the given stamp', async () => {
    assert.equal(await records.countAfter(userId, 1), 2);
  });

  test('readJson orders by stamp', async () => {
    assert.deepEqual(await records.readJson(userId, [3, 2]), ['c', 'a']);
  });

  test('listSizesByDate selects one table and includes both ends of the range', async () => {
    await records.upsert(
      userId,
      [
        createRow('a', 4, { date: '2027-01-04' }),
        createRow('b', 5, { date: '2027-01-10' }),
        createRow('d', 6, { date: '2027-01-11' }),
        createRow('e', 7, { date: '2027-01-05', tableName: 'weightEntries' }),
      ],
      TOTALS,
    );
    const range = { start: '2027-01-04', end: '2027-01-10' };
    const sizes = await records.listSizesByDate(userId, {
      tableName: 'logEntries',
      range,
      limit: 9,
    });
    assert.deepEqual(listStamps(sizes), [4, 5]);
  });

  test('deleting a user deletes only their records', async () => {
    await store.deleteUser(userId);
    assert.equal(await records.countAfter(userId, 0), 0);
    assert.equal(await records.countAfter(otherUserId, 0), 1);
  });

  test('upserting a product replaces the one with the same barcode', async () => {
    await store.products.upsert([{ barcode: '1', json: 'old' }]);
    await store.products.upsert([{ barcode: '1', json: 'new' }]);
    assert.deepEqual(await store.products.find('1'), { barcode: '1', json: 'new' });
  });

  test('an unknown barcode finds no product', async () => {
    assert.equal(await store.products.find('2'), undefined);
  });
});
