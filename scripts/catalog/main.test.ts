import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';

import { createSourceDirectory, writeBrandedArchive } from '../../test/support/sourceFiles';

function runCatalogCommand(directory) {
  const args = [
    '--import',
    'tsx',
    path.join(__dirname, 'main.ts'),
    '--from',
    directory,
    '--out',
    directory,
  ];
  return spawnSync(process.execPath, args, { encoding: 'utf8' });
}

test('--from builds from the files present and reports what is missing, kept and dropped', async () => {
  const directory = createSourceDirectory();
  await writeBrandedArchive([{}, {}], directory);
  const { status, stdout } = runCatalogCommand(directory);
  assert.equal(status, 0);
  assert.match(stdout, /Missing from .*: menuStat \(menustat\.csv\)/);
  assert.match(stdout, /branded\s+1 {2}kept\s+1 {2}dropped: superseded by a later label/);
  assert.match(stdout, /8,790 foods/);
});

test('--from fails on a directory without source files', () => {
  const { status, stderr } = runCatalogCommand(createSourceDirectory());
  assert.equal(status, 1);
  assert.match(stderr, /contains no source file/);
});
