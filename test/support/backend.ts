import assert from 'node:assert/strict';

import { BROWSER_HEADER } from '@/domain/api/endpoint';
import { ENDPOINTS } from '@/domain/api/endpoints';

import { createDevBackend } from '../../dev/backend/createDevBackend';

export const PASSWORD = 'correct horse';
export const START_TIME = '2027-01-10T12:00:00.000Z';

/** Converts a call of an endpoint into options that both `inject` and `fetch` accept. */
export function buildRequest(name, input, headers = {}) {
  const { method, path, input: { location } = {} } = ENDPOINTS[name];
  if (location === 'body') {
    const jsonHeaders = { 'content-type': 'application/json', ...headers };
    return { method, url: path, headers: jsonHeaders, body: JSON.stringify(input) };
  }
  const query = location === 'query' ? `?${new URLSearchParams(input)}` : '';
  return { method, url: path.replace(/:(\w+)/, (_, key) => input[key]) + query, headers };
}

/**
 * Wraps `sendRequest`, which resolves to `{ status, headers, body }`. `call` expects success and
 * returns the reply; `getErrorCode` expects failure.
 */
function createCaller(sendRequest, headers = {}) {
  const send = (name, input) => sendRequest(buildRequest(name, input, headers));
  const caller = {
    headers,
    send,
    async call(name, input) {
      const { status, body } = await send(name, input);
      if (status >= 300) assert.fail(`${name} failed with ${status}: ${JSON.stringify(body)}`);
      ENDPOINTS[name].reply?.parse(body);
      return body;
    },
    async getErrorCode(name, input) {
      const { status, body } = await send(name, input);
      assert.ok(status >= 400, `${name} succeeded with ${status}`);
      return body.code;
    },
    withHeaders: (extraHeaders) => createCaller(sendRequest, { ...headers, ...extraHeaders }),
    /** Returns a caller for the session of a sign-in reply. */
    withSession({ token, account }) {
      const user = caller.withHeaders({ authorization: `Bearer ${token}` });
      const { userId, username } = account;
      return {
        ...user,
        token,
        account,
        userId,
        username,
        pushRecords: (records, timeZone = 'UTC') =>
          user.call('pushRecords', { userId, timeZone, records }),
        pullRecords: (query = {}) => user.call('pullRecords', query),
      };
    },
    registerUser: async (username) =>
      caller.withSession(await caller.call('register', { username, password: PASSWORD })),
    signInUser: async (username, password = PASSWORD) =>
      caller.withSession(await caller.call('signIn', { username, password })),
  };
  return caller;
}

/** Returns a guest caller for a server that listens at `baseUrl`. */
export function createHttpCaller(baseUrl) {
  return createCaller(async ({ url, ...options }) => {
    const response = await fetch(baseUrl + url, options);
    const body = response.status === 204 ? undefined : await response.json();
    return { status: response.status, headers: Object.fromEntries(response.headers), body };
  });
}

/** Creates the real routes with a clock that stands at `START_TIME` until a test advances it. */
export async function createTestBackend(options = {}) {
  let nowMs = Date.parse(START_TIME);
  const backend = await createDevBackend({
    getCurrentTime: () => new Date(nowMs),
    printLine: () => {},
    ...options,
  });
  const readLatestCode = (address) => backend.mailbox.listMessages(address)[0].code;
  return {
    ...backend,
    guest: createCaller(async (request) => {
      const response = await backend.app.inject(request);
      const body = response.statusCode === 204 ? undefined : response.json();
      return { status: response.statusCode, headers: response.headers, body };
    }),
    advanceTime(durationMs) {
      nowMs += durationMs;
    },
    readLatestCode,
    async addVerifiedAddress(user, address) {
      await user.call('addAddress', { address, password: PASSWORD });
      return user.call('verifyAddress', { address, code: readLatestCode(address) });
    },
  };
}

export function createVersion(id, overrides = {}) {
  return { table: 'dayNotes', id, updatedAt: START_TIME, data: { text: id }, ...overrides };
}

/** Returns the id of the accepted friendship. */
export async function createFriendship(inviter, invitee) {
  const { id } = await inviter.call('inviteFriend', { username: invitee.username });
  await invitee.call('respondToInvite', { id, accept: true });
  return id;
}

/** Returns a caller that authenticates with the session cookie. */
export async function signInBrowser(guest, username) {
  const browser = guest.withHeaders({ [BROWSER_HEADER]: '1' });
  const { headers } = await browser.send('signIn', { username, password: PASSWORD });
  return browser.withHeaders({ cookie: headers['set-cookie'].split(';')[0] });
}
