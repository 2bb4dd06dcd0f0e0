import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createApi } from './createApi';

const tokenStore = { getRequestHeaders: async () => ({ authorization: 'Bearer token' }) };

function createApiWithReply(status, data) {
  const requests = [];
  async function adapter(config) {
    requests.push(config);
    return { status, data, config };
  }
  return { requests, api: createApi({ baseUrl: '', tokenStore, adapter }) };
}

test('a request carries the token and a 10 s timeout', async () => {
  const { api, requests } = createApiWithReply(204, '');

  await api.sendRequest('signOut');

  assert.equal(requests[0].headers.authorization, 'Bearer token');
  assert.equal(requests[0].timeout, 10_000);
});

test('a path parameter is escaped', async () => {
  const { api, requests } = createApiWithReply(204, '');

  await api.sendRequest('removeFriendship', { id: 'a/b?c' });

  assert.equal(requests[0].url, '/friends/a%2Fb%3Fc');
});

test("a refusal rejects with the server's code", async () => {
  const { api } = createApiWithReply(404, { code: 'notFound', message: 'No such product' });

  await assert.rejects(api.sendRequest('findProduct', { code: '12345670' }), { code: 'notFound' });
});

for (const [name, status] of [
  ['getAccount', 200],
  ['signOut', 200],
  ['getAccount', 401],
]) {
  test(`a proxy's ${status} page in reply to ${name} rejects with invalidReply`, async () => {
    const { api } = createApiWithReply(status, '<html>Accept the Wi-Fi terms</html>');

    await assert.rejects(api.sendRequest(name), { code: 'invalidReply' });
  });
}

test('a request without a reply rejects with offline', async () => {
  const adapter = () => Promise.reject(new Error('Network Error'));
  const api = createApi({ baseUrl: '', tokenStore, adapter });

  await assert.rejects(api.sendRequest('getAccount'), { code: 'offline' });
});

test('a build without a server address rejects with noServer', async () => {
  const adapter = () => assert.fail('Unexpected request');
  const api = createApi({ baseUrl: null, tokenStore, adapter });

  await assert.rejects(api.sendRequest('getAccount'), { code: 'noServer' });
});
