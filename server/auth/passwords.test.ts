import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { createTestBackend, PASSWORD } from '../../test/support/backend';

const NEW_PASSWORD = 'battery staple';
let store, guest, ann;

beforeEach(async () => {
  ({ store, guest } = await createTestBackend());
  ann = await guest.registerUser('Ann');
});

test('a new account has no Premium, no addresses and sharing off', async () => {
  assert.deepEqual(await ann.call('getAccount'), {
    userId: ann.userId,
    username: 'ann',
    premiumUntil: null,
    shareWithFriends: false,
    addresses: { email: null, sms: null },
  });
});

test('the password is stored as an argon2id hash', async () => {
  assert.match((await store.users.findBy('username', 'ann')).passwordHash, /^\$argon2id\$/);
});

test('a username is taken in every letter case', async () => {
  const code = await guest.getErrorCode('register', { username: 'ANN', password: PASSWORD });
  assert.equal(code, 'usernameTaken');
});

test('a short password is refused with the name of the field', async () => {
  const { status, body } = await guest.send('register', { username: 'bob', password: 'short' });
  assert.equal(status, 400);
  assert.match(body.message, /password/);
});

test('the password signs in to the same account with a new token', async () => {
  const secondDevice = await guest.signInUser('ann');
  assert.equal(secondDevice.userId, ann.userId);
  assert.notEqual(secondDevice.token, ann.token);
});

test('a wrong password and an unknown username get the same reply', async () => {
  const known = await guest.send('signIn', { username: 'ann', password: 'wrong' });
  const unknown = await guest.send('signIn', { username: 'nobody', password: 'wrong' });
  assert.equal(known.body.code, 'invalidCredentials');
  assert.deepEqual([known.status, known.body], [unknown.status, unknown.body]);
});

test('after a password change only the new password signs in', async () => {
  await ann.call('changePassword', { password: PASSWORD, newPassword: NEW_PASSWORD });
  await assert.rejects(guest.signInUser('ann', PASSWORD), /invalidCredentials/);
  assert.equal((await guest.signInUser('ann', NEW_PASSWORD)).userId, ann.userId);
});

test('a password change revokes every session but its own', async () => {
  const secondDevice = await guest.signInUser('ann');
  await ann.call('changePassword', { password: PASSWORD, newPassword: NEW_PASSWORD });
  assert.equal(await secondDevice.getErrorCode('getAccount'), 'unauthorized');
  assert.equal((await ann.send('getAccount')).status, 200);
});

test('a sign-in fails if the password changes while it is being verified', async (t) => {
  const staleUser = await store.users.findBy('username', 'ann');
  await ann.call('changePassword', { password: PASSWORD, newPassword: NEW_PASSWORD });
  t.mock.method(store.users, 'findBy', async () => staleUser);
  await assert.rejects(guest.signInUser('ann', PASSWORD), /invalidCredentials/);
});

for (const name of ['changePassword', 'addAddress', 'deleteAccount']) {
  test(`${name} refuses a wrong password without ending the session`, async () => {
    const input = { password: 'wrong', newPassword: NEW_PASSWORD, address: 'ann@example.com' };
    const { status, body } = await ann.send(name, input);
    assert.deepEqual([status, body.code], [403, 'wrongPassword']);
    assert.equal((await ann.send('getAccount')).status, 200);
  });
}
