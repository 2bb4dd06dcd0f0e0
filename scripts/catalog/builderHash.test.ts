import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createSourceDirectory } from '../../test/support/sourceFiles';
import { calculateBuilderHash } from './builderHash';

function hashBuilderWithImport(importedCode) {
  const directory = createSourceDirectory();
  const builderPath = path.join(directory, 'builder.ts');
  writeFileSync(builderPath, "export { SCORE } from './scores';");
  writeFileSync(path.join(directory, 'scores.ts'), importedCode);
  return calculateBuilderHash([builderPath]);
}

test('the hash changes with the code of an imported module', async () => {
  assert.notEqual(
    await hashBuilderWithImport('export const SCORE = 1;'),
    await hashBuilderWithImport('export const SCORE = 2;'),
  );
});

test('the hash ignores comments', async () => {
  assert.equal(
    await hashBuilderWithImport('export const SCORE = 1;'),
    await hashBuilderWithImport('/** A comment. */ export const SCORE = 1;'),
  );
});
