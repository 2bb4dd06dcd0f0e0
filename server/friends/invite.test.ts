import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';

import { MAX_FRIENDSHIP_COUNT } from '@/domain/api/limits';

import { createFriendship, createTestBackend } from '../../test/support/backend';

let store, ann, bob;

beforeEach(async () => {
  const backend = await createTestBackend();
  store = backend.store;
  [ann, bob] = await Promise.all(['ann', 'bob'].map(backend.guest.registerUser));
});

async function listStates(user) {
  return (await user.call('listFriendships')).friendships.map(({ state }) => state);
}

async function assertStates(expectedForAnn, expectedForBob) {
  assert.deepEqual(
    [await listStates(ann), await listStates(bob)],
    [expectedForAnn, expectedForBob],
  );
}

function inviteBob() {
  return ann.call('inviteFriend', { username: 'Bob' });
}

async function insertRequestsUpToLimit(columns) {
  for (let index = 0; index < MAX_FRIENDSHIP_COUNT; index += 1) {
    const id = randomUUID();
    await store.friendships.insert({
      id,
      inviterId: id,
      inviteeId: id,
      isAccepted: false,
      ...columns,
    });
  }
}

test('an invitation is outgoing for the inviter and incoming for the invitee', async () => {
  const { id, state } = await inviteBob();
  assert.equal(state, 'pending_out');
  assert.deepEqual((await bob.call('listFriendships')).friendships, [
    { id, friendUserId: ann.userId, friendUsername: 'ann', state: 'pending_in' },
  ]);
});

test('a repeated invitation returns the existing request', async () => {
  assert.deepEqual(await inviteBob(), await inviteBob());
});

test('inviting someone who has sent a request accepts it', async () => {
  await bob.call('inviteFriend', { username: 'ann' });
  assert.equal((await inviteBob()).state, 'accepted');
  await assertStates(['accepted'], ['accepted']);
});

test('accepting is safe to repeat', async () => {
  await bob.call('respondToInvite', { id: await createFriendship(ann, bob), accept: true });
  await assertStates(['accepted'], ['accepted']);
});

test('declining removes the request for both users', async () => {
  await bob.call('respondToInvite', { id: (await inviteBob()).id, accept: false });
  await assertStates([], []);
});

test('the inviter cannot accept their own request', async () => {
  const { id } = await inviteBob();
  assert.equal(await ann.getErrorCode('respondToInvite', { id, accept: true }), 'notFound');
});

test('the inviter can withdraw a request', async () => {
  await ann.call('removeFriendship', { id: (await inviteBob()).id });
  await assertStates([], []);
});

test('removing a friend ends the friendship for both users', async () => {
  await bob.call('removeFriendship', { id: await createFriendship(ann, bob) });
  await assertStates([], []);
});

test('an unknown username cannot be invited', async () => {
  assert.equal(await ann.getErrorCode('inviteFriend', { username: 'nobody' }), 'notFound');
});

test('users cannot invite themselves', async () => {
  assert.equal(await ann.getErrorCode('inviteFriend', { username: 'ann' }), 'cannotInviteSelf');
});

test('a user at the limit cannot invite', async () => {
  await insertRequestsUpToLimit({ inviterId: ann.userId });
  await assert.rejects(inviteBob(), /413.*tooManyFriends/);
});

test('a user at the limit cannot accept', async () => {
  await insertRequestsUpToLimit({ inviterId: bob.userId });
  const { id } = await inviteBob();
  assert.equal(await bob.getErrorCode('respondToInvite', { id, accept: true }), 'tooManyFriends');
});

test('a user at the limit of received requests cannot be invited', async () => {
  await insertRequestsUpToLimit({ inviteeId: bob.userId });
  await assert.rejects(inviteBob(), /tooManyFriends/);
});

test('received requests do not stop a user from inviting', async () => {
  await insertRequestsUpToLimit({ inviteeId: ann.userId });
  assert.equal((await inviteBob()).state, 'pending_out');
});
