import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { ENDPOINTS } from '@/domain/api/endpoints';
import { MAX_BODY_BYTES } from '@/domain/api/limits';

import { buildRequest, createTestBackend, createVersion, PASSWORD } from '../test/support/backend';

let app, store, guest, logLines;

async function rejectMail({ to }) {
  throw new Error(`Mailbox ${to} is full`);
}

beforeEach(async () => {
  logLines = [];
  const log = { level: 'info', stream: { write: (line) => logLines.push(line) } };
  ({ app, store, guest } = await createTestBackend({ log, providers: { sendMail: rejectMail } }));
});

test('the OpenAPI description has an operation for every endpoint', async () => {
  const { paths } = (await app.inject('/openapi.json')).json();
  const operations = Object.values(paths).flatMap(Object.values);
  assert.deepEqual(
    operations.map(({ operationId }) => operationId).sort(),
    Object.keys(ENDPOINTS).sort(),
  );
});

test('the OpenAPI description includes the field rules', async () => {
  const { paths } = (await app.inject('/openapi.json')).json();
  const { schema } = paths['/auth/register'].post.requestBody.content['application/json'];
  assert.equal(schema.properties.password.minLength, 8);
});

test('a body over the limit gets a 413', async () => {
  const { status, body } = await guest.send('signIn', { password: 'x'.repeat(MAX_BODY_BYTES) });
  assert.deepEqual([status, body.code], [413, 'tooLarge']);
});

const MALFORMED_REQUESTS = {
  'truncated JSON': { body: '{"username":' },
  'a null body': { body: 'null' },
  'a form body': { headers: { 'content-type': 'application/x-www-form-urlencoded' } },
  'an invalid URL escape': { method: 'GET', url: '/barcode/%zz' },
};
for (const [description, overrides] of Object.entries(MALFORMED_REQUESTS)) {
  test(`a request with ${description} gets a 400`, async () => {
    const response = await app.inject({ ...buildRequest('signIn', {}), ...overrides });
    assert.deepEqual([response.statusCode, response.json().code], [400, 'invalidRequest']);
  });
}

test('API replies are not cacheable', async () => {
  const ann = await guest.registerUser('ann');
  assert.equal((await ann.send('pullRecords')).headers['cache-control'], 'no-store');
});

test('an internal error is logged without row values and hidden from the client', async (t) => {
  const error = Object.assign(new Error('disk full'), { detail: 'Key (email)=(ann@example.com)' });
  t.mock.method(store.products, 'find', () => Promise.reject(error));
  const { body } = await guest.send('findProduct', { code: '011110201065' });
  assert.deepEqual(body, { code: 'internal', message: 'Internal server error' });
  assert.match(logLines.join(''), /disk full/);
  assert.doesNotMatch(logLines.join(''), /ann@example/);
});

test('the log holds no personal data', async () => {
  const user = await guest.registerUser('annabel');
  await user.pushRecords([createVersion('private note')]);
  await user.send('addAddress', { address: 'lee@example.com', password: PASSWORD });
  await user.call('findProduct', { code: '011110201065' });

  const log = logLines.join('');
  assert.match(log, /Mailbox \[redacted\] is full/);
  const values = ['annabel', 'private', 'lee@', '011110201065', '127.0.0.1', PASSWORD, user.token];
  assert.deepEqual(
    values.filter((value) => log.includes(value)),
    [],
  );
});
