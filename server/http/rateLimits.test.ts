import assert from 'node:assert/strict';
import { test } from 'node:test';

import { TEST_LOGINS } from '../../dev/backend/testLogins';
import { createTestBackend, createVersion, PASSWORD } from '../../test/support/backend';
import { MINUTE_MS } from '../durations';
import { DEFAULT_RATE_LIMITS } from './rateLimits';

const ONCE_A_MINUTE = { maxCount: 1, windowMs: MINUTE_MS };
const SIGN_IN = ['signIn', { username: 'nobody', password: PASSWORD }];
const REQUEST_CODE = ['requestCode', { address: 'nobody@example.com' }];
const FIND_PRODUCT = ['findProduct', { code: '011110201065' }];

const LIMITED_CALLS = {
  requestsPerUser: ['getAccount'],
  registrationsPerIp: ['register', { username: 'ann', password: PASSWORD }],
  signInsPerIp: SIGN_IN,
  signInsPerUsernameAndIp: SIGN_IN,
  signInsPerUsername: SIGN_IN,
  passwordChecksPerUser: ['deleteAccount', { password: 'wrong' }],
  codesPerIp: REQUEST_CODE,
  codesPerAddress: REQUEST_CODE,
  codeAttemptsPerAddress: ['verifyCode', { address: 'nobody@example.com', code: '000000' }],
  invitesPerUser: ['inviteFriend', { username: 'nobody' }],
  comparisonsPerUser: ['compareFriends'],
  receiptsPerUser: ['redeemReceipt', { receipt: 'forged' }],
  barcodesPerIp: FIND_PRODUCT,
};

for (const name of Object.keys(DEFAULT_RATE_LIMITS)) {
  test(`exceeding ${name} gets a 429`, async () => {
    const { guest, advanceTime } = await createTestBackend({
      rateLimits: { [name]: ONCE_A_MINUTE },
    });
    const user = await guest.signInUser(TEST_LOGINS.free.username, TEST_LOGINS.free.password);
    advanceTime(MINUTE_MS);
    assert.notEqual((await user.send(...LIMITED_CALLS[name])).status, 429);
    assert.equal((await user.send(...LIMITED_CALLS[name])).status, 429);
  });
}

test('pulls that return records count towards requestsPerUser', async () => {
  const { guest } = await createTestBackend({ rateLimits: { requestsPerUser: ONCE_A_MINUTE } });
  const ann = await guest.registerUser('ann');
  await ann.pushRecords([createVersion('a')]);
  assert.equal(await ann.getErrorCode('pullRecords'), 'rateLimited');
});

function createLimitedBackend(options = {}) {
  return createTestBackend({ rateLimits: { barcodesPerIp: ONCE_A_MINUTE }, ...options });
}

async function collectStatuses(guest, forwardedForValues) {
  const statuses = [];
  for (const value of forwardedForValues) {
    const caller = guest.withHeaders({ 'x-forwarded-for': value });
    statuses.push((await caller.send(...FIND_PRODUCT)).status);
  }
  return statuses;
}

test('a request succeeds after the delay in Retry-After', async () => {
  const { guest, advanceTime } = await createLimitedBackend();
  await guest.call(...FIND_PRODUCT);
  advanceTime(15_000);
  assert.equal((await guest.send(...FIND_PRODUCT)).headers['retry-after'], '45');
  advanceTime(45_000);
  assert.equal((await guest.send(...FIND_PRODUCT)).status, 200);
});

test('X-Forwarded-For is ignored by default', async () => {
  const { guest } = await createLimitedBackend();
  assert.deepEqual(await collectStatuses(guest, ['192.0.2.1', '192.0.2.2']), [200, 429]);
});

test('behind a trusted proxy, the limit applies to the address that the proxy appended', async () => {
  const { guest } = await createLimitedBackend({ trustedProxies: '127.0.0.1' });
  const values = ['192.0.2.1', '192.0.2.2', '192.0.2.99, 192.0.2.1'];
  assert.deepEqual(await collectStatuses(guest, values), [200, 200, 429]);
});

test('IPv6 addresses in one /64 share a limit', async () => {
  const { guest } = await createLimitedBackend({ trustedProxies: '127.0.0.1' });
  const values = ['2001:db8::1', '2001:db8:0:1::1', '2001:db8::2'];
  assert.deepEqual(await collectStatuses(guest, values), [200, 200, 429]);
});

test('an IPv4-mapped IPv6 address counts as its IPv4 address', async () => {
  const { guest } = await createLimitedBackend({ trustedProxies: '127.0.0.1' });
  const values = ['::ffff:192.0.2.1', '::ffff:192.0.2.2', '192.0.2.1'];
  assert.deepEqual(await collectStatuses(guest, values), [200, 200, 429]);
});
