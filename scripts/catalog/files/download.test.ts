import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';

import { createSourceDirectory } from '../../../test/support/sourceFiles';
import { downloadFile } from './download';

const CONTENT = 'name,kcal\nEgg,143\n';
const CONTENT_SHA256 = createHash('sha256').update(CONTENT).digest('hex');

async function startServer(context, handleRequest = (_request, response) => response.end(CONTENT)) {
  const handler = context.mock.fn(handleRequest);
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => server.close().closeAllConnections());
  const directory = createSourceDirectory();
  const url = `http://127.0.0.1:${server.address().port}/foods`;
  return {
    directory,
    handler,
    download: (sha256, onProgress = () => {}) =>
      downloadFile({ url, fileName: 'foods.csv', sha256 }, directory, onProgress),
  };
}

test('saves a file with the expected hash', async (context) => {
  const { download } = await startServer(context);
  assert.equal(readFileSync(await download(CONTENT_SHA256), 'utf8'), CONTENT);
});

test('reports progress up to the total size', async (context) => {
  const { download } = await startServer(context);
  const onProgress = context.mock.fn();
  await download(undefined, onProgress);
  assert.deepEqual(onProgress.mock.calls.at(-1).arguments, [CONTENT.length, CONTENT.length]);
});

test('follows a redirect', async (context) => {
  const { download } = await startServer(context, (request, response) =>
    request.url === '/foods'
      ? response.writeHead(302, { Location: '/storage' }).end()
      : response.end(CONTENT),
  );
  assert.equal(readFileSync(await download(), 'utf8'), CONTENT);
});

test('does not request a cached file again', async (context) => {
  const { download, handler } = await startServer(context);
  await download(CONTENT_SHA256);
  await download(CONTENT_SHA256);
  assert.equal(handler.mock.callCount(), 1);
});

test('replaces a damaged cached file', async (context) => {
  const { download, directory } = await startServer(context);
  writeFileSync(path.join(directory, 'foods.csv'), 'damaged');
  assert.equal(readFileSync(await download(CONTENT_SHA256), 'utf8'), CONTENT);
});

test('rejects a wrong hash and caches nothing', async (context) => {
  const { download, directory } = await startServer(context);
  await assert.rejects(download('0'.repeat(64)), /SHA-256 is \w+; expected 0{64}/);
  assert.deepEqual(readdirSync(directory), []);
});

test('rejects an interrupted transfer and caches nothing', async (context) => {
  const { download, directory } = await startServer(context, (_request, response) => {
    response.writeHead(200, { 'Content-Length': 1000 }).write(CONTENT, () => response.destroy());
  });
  await assert.rejects(download(), /Cannot download/);
  assert.deepEqual(readdirSync(directory), []);
});

test('names the status of a failed request', async (context) => {
  const { download } = await startServer(context, (_request, response) =>
    response.writeHead(404).end(),
  );
  await assert.rejects(download(), /\/foods: HTTP status 404/);
});

test('rejects a web page sent in place of the file', async (context) => {
  const { download } = await startServer(context, (_request, response) =>
    response.writeHead(200, { 'Content-Type': 'text/html' }).end('<p>Sign in</p>'),
  );
  await assert.rejects(download(), /web page/);
});
