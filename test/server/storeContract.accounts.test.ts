import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { createUserRow } from '../../server/account/users';
import { describeEachStore, insertUsers } from '../support/serverStores';

describeEachStore((getStore) => {
  let store, ann, bob;

  beforeEach(async () => {
    store = getStore();
    [ann, bob] = await insertUsers(store, 2);
  });

  function createRequest(inviter, invitee) {
    return { id: randomUUID(), inviterId: inviter.id, inviteeId: invitee.id, isAccepted: false };
  }

  test('a user is found by id and by username', async () => {
    assert.deepEqual(await store.users.findByIds([ann.id, randomUUID()]), [ann]);
    assert.deepEqual(await store.users.findBy('username', ann.username), ann);
  });

  test('an empty id list finds no users', async () => {
    assert.deepEqual(await store.users.findByIds([]), []);
  });

  test('of concurrent inserts of one username, one succeeds', async () => {
    const rows = [createUserRow('carl', 'hash'), createUserRow('carl', 'hash')];
    assert.deepEqual((await Promise.all(rows.map(store.users.insert))).sort(), [false, true]);
  });

  test('an update changes the given columns of one user', async () => {
    const changes = { premiumUntil: new Date(1), lastStamp: 2 ** 45, shareWithFriends: true };
    await store.users.update(ann.id, changes);
    assert.deepEqual(await store.users.findByIds([ann.id]), [{ ...ann, ...changes }]);
    assert.deepEqual(await store.users.findByIds([bob.id]), [bob]);
  });

  for (const channel of ['email', 'sms']) {
    test(`an ${channel} address belongs to one user at a time`, async () => {
      assert.equal(await store.users.setAddress(ann.id, channel, 'address'), true);
      assert.equal(await store.users.setAddress(ann.id, channel, 'address'), true);
      assert.equal(await store.users.setAddress(bob.id, channel, 'address'), false);
      await store.users.setAddress(ann.id, channel, null);
      assert.equal(await store.users.setAddress(bob.id, channel, 'address'), true);
      assert.equal((await store.users.findBy(channel, 'address')).id, bob.id);
    });
  }

  test('setEpochForAll updates every user', async () => {
    const epoch = randomUUID();
    await store.users.setEpochForAll(epoch);
    const users = await store.users.findByIds([ann.id, bob.id]);
    assert.deepEqual(
      users.map((user) => user.epoch),
      [epoch, epoch],
    );
  });

  test('the user lock serializes read-modify-write actions', async () => {
    const incrementCount = () =>
      store.withUserLock(ann.id, async (tables, { recordCount }) => {
        await setImmediate();
        await tables.users.update(ann.id, { recordCount: recordCount + 1 });
      });
    await Promise.all(Array.from({ length: 30 }, incrementCount));
    assert.equal((await store.users.findBy('username', ann.username)).recordCount, 30);
  });

  test("one user's lock does not block another's", async () => {
    const readBob = () => store.withUserLock(bob.id, async (_tables, user) => user);
    assert.deepEqual(await store.withUserLock(ann.id, readBob), bob);
  });

  test('an action that throws releases the lock', async () => {
    await assert.rejects(store.withUserLock(ann.id, () => Promise.reject(new Error('failed'))));
    assert.equal(await store.withUserLock(ann.id, async () => 'acquired'), 'acquired');
  });

  test('locking an unknown user passes no row', async () => {
    assert.equal(await store.withUserLock(randomUUID(), async (_tables, user) => user), undefined);
  });

  test('two users have at most one friendship, in either direction', async () => {
    const request = createRequest(ann, bob);
    await store.friendships.insert(request);
    await store.friendships.insert(createRequest(bob, ann));
    assert.deepEqual(await store.friendships.listByUser(ann.id), [request]);
    assert.deepEqual(await store.friendships.listByUser(bob.id), [request]);
  });

  test('markAccepted and delete each change one friendship', async () => {
    const requests = (await insertUsers(store, 3)).map((user) => createRequest(ann, user));
    await Promise.all(requests.map(store.friendships.insert));
    await store.friendships.markAccepted(requests[0].id);
    await store.friendships.delete(requests[1].id);
    assert.deepEqual(
      new Set(await store.friendships.listByUser(ann.id)),
      new Set([{ ...requests[0], isAccepted: true }, requests[2]]),
    );
  });

  test('of concurrent claims of one purchase, one succeeds', async () => {
    const claims = [ann, bob].map((user) =>
      store.purchases.claim({ id: 'first', userId: user.id }),
    );
    assert.deepEqual((await Promise.all(claims)).sort(), [false, true]);
  });

  test('the owner of a purchase can claim it again', async () => {
    await store.purchases.claim({ id: 'second', userId: ann.id });
    assert.equal(await store.purchases.claim({ id: 'second', userId: ann.id }), true);
  });

  test('deleting a user deletes their friendships and purchases', async () => {
    await store.friendships.insert(createRequest(bob, ann));
    await store.purchases.claim({ id: 'third', userId: ann.id });
    await store.deleteUser(ann.id);
    assert.deepEqual(await store.users.findByIds([ann.id, bob.id]), [bob]);
    assert.deepEqual(await store.friendships.listByUser(bob.id), []);
    assert.equal(await store.purchases.claim({ id: 'third', userId: bob.id }), true);
  });
});
