import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';

import { describeEachStore, insertUsers } from '../support/serverStores';

const [NOW, EXPIRY, LATER_EXPIRY] = [1000, 2000, 3000].map((timeMs) => new Date(timeMs));

describeEachStore((getStore) => {
  let store, ann, bob;

  beforeEach(async () => {
    store = getStore();
    [ann, bob] = await insertUsers(store, 2);
  });

  async function insertSession(user, expiresAt = EXPIRY) {
    const tokenHash = randomUUID();
    await store.sessions.insert({ tokenHash, userId: user.id, isBrowser: true, expiresAt });
    return tokenHash;
  }

  async function checkSessionsExist(tokenHashes) {
    return (await Promise.all(tokenHashes.map(store.sessions.findWithUser))).map(Boolean);
  }

  async function upsertCode(overrides = {}) {
    const code = {
      key: randomUUID(),
      userId: ann.id,
      codeHash: 'hash',
      attemptCount: 0,
      expiresAt: EXPIRY,
      ...overrides,
    };
    await store.codes.upsert(code);
    return code;
  }

  test('a session is found with its user and current expiry', async () => {
    const tokenHash = await insertSession(ann);
    await store.sessions.setExpiry(tokenHash, LATER_EXPIRY);
    const expected = { tokenHash, isBrowser: true, expiresAt: LATER_EXPIRY, user: ann };
    assert.deepEqual(await store.sessions.findWithUser(tokenHash), expected);
  });

  test('delete removes one session', async () => {
    const tokenHashes = [await insertSession(ann), await insertSession(ann)];
    await store.sessions.delete(tokenHashes[0]);
    assert.deepEqual(await checkSessionsExist(tokenHashes), [false, true]);
  });

  test("deleteByUser removes only that user's sessions", async () => {
    const tokenHashes = [await insertSession(ann), await insertSession(bob)];
    await store.sessions.deleteByUser(ann.id);
    assert.deepEqual(await checkSessionsExist(tokenHashes), [false, true]);
  });

  test('deleteByUser keeps the excepted session', async () => {
    const tokenHashes = [await insertSession(ann), await insertSession(ann)];
    await store.sessions.deleteByUser(ann.id, tokenHashes[1]);
    assert.deepEqual(await checkSessionsExist(tokenHashes), [false, true]);
  });

  test('upserting a code replaces its hash and attempt count', async () => {
    const { key } = await upsertCode({ attemptCount: 4 });
    const code = await upsertCode({ key, userId: null, codeHash: 'new hash' });
    assert.deepEqual(await store.codes.incrementAttempts(key), { ...code, attemptCount: 1 });
  });

  test('concurrent attempts at a code each get their own count', async () => {
    const { key } = await upsertCode();
    const rows = await Promise.all([key, key, key].map(store.codes.incrementAttempts));
    assert.deepEqual(rows.map((row) => row.attemptCount).sort(), [1, 2, 3]);
  });

  test('a code is not deleted with the wrong hash', async () => {
    assert.equal(await store.codes.deleteMatching((await upsertCode()).key, 'wrong'), false);
  });

  test('of concurrent deletes of one code, one succeeds', async () => {
    const { key, codeHash } = await upsertCode();
    const deletes = Array.from({ length: 2 }, () => store.codes.deleteMatching(key, codeHash));
    assert.deepEqual((await Promise.all(deletes)).sort(), [false, true]);
  });

  test('concurrent increments of a counter each get their own count', async () => {
    const increments = Array.from({ length: 3 }, () =>
      store.counters.increment(ann.id, NOW, EXPIRY),
    );
    assert.deepEqual((await Promise.all(increments)).map(({ count }) => count).sort(), [1, 2, 3]);
  });

  test('an active counter keeps its expiry', async () => {
    await store.counters.increment(ann.id, NOW, EXPIRY);
    const counter = await store.counters.increment(ann.id, NOW, LATER_EXPIRY);
    assert.deepEqual(counter, { key: ann.id, count: 2, expiresAt: EXPIRY });
  });

  test('an expired counter restarts', async () => {
    await store.counters.increment(ann.id, NOW, EXPIRY);
    const counter = await store.counters.increment(ann.id, EXPIRY, LATER_EXPIRY);
    assert.deepEqual(counter, { key: ann.id, count: 1, expiresAt: LATER_EXPIRY });
  });

  test('deleteExpiredRows removes expired sessions, codes and counters', async () => {
    const tokenHashes = [await insertSession(ann), await insertSession(ann, LATER_EXPIRY)];
    const { key } = await upsertCode();
    await store.counters.increment(ann.id, NOW, EXPIRY);
    await store.deleteExpiredRows(EXPIRY);
    assert.deepEqual(await checkSessionsExist(tokenHashes), [false, true]);
    assert.equal(await store.codes.incrementAttempts(key), undefined);
    assert.equal((await store.counters.increment(ann.id, NOW, EXPIRY)).count, 1);
  });

  test('deleting a user deletes their sessions and codes', async () => {
    const tokenHashes = [await insertSession(ann), await insertSession(bob)];
    const { key } = await upsertCode();
    await store.deleteUser(ann.id);
    assert.deepEqual(await checkSessionsExist(tokenHashes), [false, true]);
    assert.equal(await store.codes.incrementAttempts(key), undefined);
  });
});
