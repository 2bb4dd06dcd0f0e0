import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { inspect } from 'node:util';

import { BROWSER_HEADER } from '@/domain/api/endpoint';

import { createTestBackend, PASSWORD, signInBrowser } from '../../test/support/backend';
import { DAY_MS } from '../durations';

let store, guest, advanceTime, ann;

beforeEach(async () => {
  ({ store, guest, advanceTime } = await createTestBackend());
  ann = await guest.registerUser('ann');
});

test('the store holds neither the token nor the password', () => {
  const dump = inspect(store.createSnapshot(), { depth: null });
  assert.ok(dump.includes(ann.userId));
  assert.ok(!dump.includes(ann.token) && !dump.includes(PASSWORD));
});

test('signing out revokes only that session', async () => {
  const secondDevice = await guest.signInUser('ann');
  await ann.call('signOut');
  assert.equal((await ann.send('getAccount')).status, 401);
  assert.equal((await secondDevice.send('getAccount')).status, 200);
});

test('a session expires after 90 days without use', async () => {
  advanceTime(90 * DAY_MS);
  assert.equal(await ann.getErrorCode('getAccount'), 'unauthorized');
});

test('using a session extends its expiry', async () => {
  advanceTime(89 * DAY_MS);
  await ann.call('getAccount');
  advanceTime(89 * DAY_MS);
  assert.equal((await ann.send('getAccount')).status, 200);
});

test('a browser receives its token only as an HttpOnly, Secure, same-site cookie', async () => {
  const browser = guest.withHeaders({ [BROWSER_HEADER]: '1' });
  const { headers, body } = await browser.send('signIn', { username: 'ann', password: PASSWORD });
  assert.equal(body.token, null);
  assert.match(headers['set-cookie'], /^__Host-.*; HttpOnly; Secure; SameSite=Strict$/);
});

test('the cookie authenticates a request that has the browser header', async () => {
  const browser = await signInBrowser(guest, 'ann');
  assert.equal((await browser.call('getAccount')).userId, ann.userId);
});

test('the cookie is ignored without the browser header, as in a cross-site form post', async () => {
  const { cookie } = (await signInBrowser(guest, 'ann')).headers;
  assert.equal(await guest.withHeaders({ cookie }).getErrorCode('signOut'), 'unauthorized');
});

test('signing out clears the cookie', async () => {
  const browser = await signInBrowser(guest, 'ann');
  assert.match((await browser.send('signOut')).headers['set-cookie'], /session=; Max-Age=0/);
});
