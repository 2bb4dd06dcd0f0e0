import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { findStandIns } from './standIns';

test('reports project modules under dev/ and ignores library directories of that name', async (context) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'lipidary-'));
  context.after(() => rm(directory, { recursive: true }));
  const sourceMapPath = path.join(directory, 'bundle.js.map');
  const sources = ['/App.tsx', '/dev/billing.ts', '/node_modules/library/dev/index.js'];
  await writeFile(sourceMapPath, JSON.stringify({ sources }));

  assert.deepEqual(await findStandIns(sourceMapPath), ['/dev/billing.ts']);
});
