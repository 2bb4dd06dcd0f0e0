import assert from 'node:assert/strict';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { compressWebBuild } from '../../scripts/build/compressWebBuild';
import { createTestBackend } from '../../test/support/backend';

const INDEX_HTML = '<!doctype html><title>Lipidary</title>';
const BUNDLE_NAME = 'index-0123456789abcdef0123456789abcdef.js';
const BUNDLE = 'console.log("Lipidary");'.repeat(500);
const PAGE_HEADERS = { accept: 'text/html,*/*', 'sec-fetch-mode': 'navigate' };

let temporaryDirectory, webDirectory, app;

before(async () => {
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'lipidary-web-'));
  webDirectory = path.join(temporaryDirectory, 'web');
  await mkdir(webDirectory);
  await writeFile(path.join(temporaryDirectory, 'outside.txt'), 'outside');
  await writeFile(path.join(webDirectory, 'index.html'), INDEX_HTML);
  await writeFile(path.join(webDirectory, BUNDLE_NAME), BUNDLE);
  await compressWebBuild(webDirectory);
  await writeFile(path.join(webDirectory, 'uncompressed.js'), BUNDLE);
  ({ app } = await createTestBackend({ webDirectory }));
});

after(() => rm(temporaryDirectory, { recursive: true }));

for (const url of ['/', '/log/2027-01-10?quantity=1.5', '/friends', '/account', '/health']) {
  test(`navigating to ${url} gets index.html, which must be revalidated`, async () => {
    const { statusCode, body, headers } = await app.inject({ url, headers: PAGE_HEADERS });
    assert.deepEqual([statusCode, body, headers['cache-control']], [200, INDEX_HTML, 'no-cache']);
  });
}

test('a JSON request reaches the API at a path that is also a screen', async () => {
  const response = await app.inject({ url: '/friends', headers: { accept: 'application/json' } });
  assert.equal(response.json().code, 'unauthorized');
});

test('a monitor that accepts HTML gets the health check rather than the Health screen', async () => {
  const response = await app.inject({ url: '/health', headers: { accept: 'text/html,*/*' } });
  assert.deepEqual(response.json(), { status: 'ok' });
});

test('a missing file gets a 404 rather than index.html', async () => {
  assert.equal((await app.inject({ url: '/missing.js', headers: PAGE_HEADERS })).statusCode, 404);
});

test('a file outside the web directory is not served', async () => {
  const { statusCode } = await app.inject('/..%2foutside.txt');
  assert.ok(statusCode === 400 || statusCode === 404);
});

test('a file with a content hash is cached as immutable', async () => {
  const { headers } = await app.inject(`/${BUNDLE_NAME}`);
  assert.equal(headers['cache-control'], 'public, max-age=31536000, immutable');
});

test('a precompressed file is served as stored', async () => {
  const response = await app.inject({
    url: `/${BUNDLE_NAME}`,
    headers: { 'accept-encoding': 'br' },
  });
  assert.equal(response.headers['content-encoding'], 'br');
  assert.match(response.headers['content-type'], /javascript/);
  assert.deepEqual(
    response.rawPayload,
    await readFile(path.join(webDirectory, `${BUNDLE_NAME}.br`)),
  );
});

test('a file without a precompressed copy is compressed per request', async () => {
  const response = await app.inject({
    url: '/uncompressed.js',
    headers: { 'accept-encoding': 'gzip' },
  });
  assert.equal(gunzipSync(response.rawPayload).toString(), BUNDLE);
});

test("the page's policy allows only same-origin scripts and WebAssembly", async () => {
  const { headers } = await app.inject({ url: '/charts', headers: PAGE_HEADERS });
  assert.match(
    headers['content-security-policy'],
    /^default-src 'none';script-src 'self' 'wasm-unsafe-eval';/,
  );
});
