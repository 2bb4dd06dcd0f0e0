import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { ENDPOINTS } from '@/domain/api/endpoints';

import { createTestBackend, PASSWORD, signInBrowser } from '../../test/support/backend';
import { DAY_MS } from '../durations';

const FIRST_EXPIRY = '2027-01-20T12:00:00.000Z';
const RENEWED_EXPIRY = '2027-02-20T12:00:00.000Z';
const PURCHASES = {
  first: { purchaseId: 'subscription-1', premiumUntil: new Date(FIRST_EXPIRY) },
  renewal: { purchaseId: 'subscription-1', premiumUntil: new Date(RENEWED_EXPIRY) },
};

async function checkReceipt(receipt) {
  if (receipt === 'timeout') throw new Error('App store timeout');
  return PURCHASES[receipt] ?? null;
}

let guest, advanceTime, ann;

beforeEach(async () => {
  const options = { providers: { checkReceipt }, requiresPremiumForWeb: true, log: undefined };
  ({ guest, advanceTime } = await createTestBackend(options));
  ann = await guest.registerUser('ann');
});

async function redeemReceipts(user, receipts) {
  for (const receipt of receipts) await user.call('redeemReceipt', { receipt });
  return (await user.call('getAccount')).premiumUntil;
}

test('a valid receipt sets premiumUntil', async () => {
  assert.equal(await redeemReceipts(ann, ['first']), FIRST_EXPIRY);
});

test('a renewal extends premiumUntil', async () => {
  assert.equal(await redeemReceipts(ann, ['first', 'renewal']), RENEWED_EXPIRY);
});

test('an older receipt does not shorten premiumUntil', async () => {
  assert.equal(await redeemReceipts(ann, ['renewal', 'first']), RENEWED_EXPIRY);
});

test('an invalid receipt is refused', async () => {
  assert.equal(await ann.getErrorCode('redeemReceipt', { receipt: 'forged' }), 'invalidReceipt');
});

test('a failure of the receipt check is not reported as an invalid receipt', async () => {
  assert.equal(await ann.getErrorCode('redeemReceipt', { receipt: 'timeout' }), 'unavailable');
});

test('a server without a receipt check refuses every receipt', async () => {
  const backend = await createTestBackend({ providers: {} });
  const bob = await backend.guest.registerUser('bob');
  assert.equal(await bob.getErrorCode('redeemReceipt', { receipt: 'first' }), 'notConfigured');
});

test('no receipt of a purchase serves a second account', async () => {
  await redeemReceipts(ann, ['first']);
  const bob = await guest.registerUser('bob');
  assert.equal(await bob.getErrorCode('redeemReceipt', { receipt: 'renewal' }), 'receiptInUse');
  assert.equal((await bob.call('getAccount')).premiumUntil, null);
});

test('deleting an account releases its purchase', async () => {
  await redeemReceipts(ann, ['first']);
  await ann.call('deleteAccount', { password: PASSWORD });
  assert.equal(await redeemReceipts(await guest.registerUser('ann'), ['first']), FIRST_EXPIRY);
});

test('a premiumUntil sent by the client is ignored', async () => {
  await ann.call('updateAccount', { shareWithFriends: true, premiumUntil: RENEWED_EXPIRY });
  assert.equal((await ann.call('getAccount')).premiumUntil, null);
});

for (const [name, { path }] of Object.entries(ENDPOINTS)) {
  if (!/^\/(sync|friends)/.test(path)) continue;
  test(`${name} refuses a browser session without Premium`, async () => {
    const browser = await signInBrowser(guest, 'ann');
    assert.equal(await browser.getErrorCode(name, {}), 'premiumRequired');
  });
}

test('a browser session without Premium can read its account', async () => {
  const browser = await signInBrowser(guest, 'ann');
  assert.equal((await browser.call('getAccount')).premiumUntil, null);
});

test('a browser session has access to data until Premium expires', async () => {
  const browser = await signInBrowser(guest, 'ann');
  await redeemReceipts(ann, ['first']);
  assert.equal((await browser.send('pullRecords')).status, 200);
  advanceTime(10 * DAY_MS);
  assert.equal(await browser.getErrorCode('pullRecords'), 'premiumRequired');
});

test("a browser session's token still requires Premium when sent as a bearer token", async () => {
  const token = (await signInBrowser(guest, 'ann')).headers.cookie.split('=')[1];
  const caller = guest.withHeaders({ authorization: `Bearer ${token}` });
  assert.equal(await caller.getErrorCode('pullRecords'), 'premiumRequired');
});

test('a phone session syncs without Premium', async () => {
  assert.equal((await ann.send('pullRecords')).status, 200);
});
