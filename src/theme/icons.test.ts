import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { ICON_CODE_POINTS } from './icons';

test('each icon has the code point that Material Design Icons assigns to its name', () => {
  const stylesheet = readFileSync(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');
  const rules = stylesheet.matchAll(/\.mdi-([\w-]+)::before \{\s*content: "\\(\w+)"/g);
  const expected = new Map([...rules].map(([, name, hex]) => [name, Number(`0x${hex}`)]));

  for (const [name, codePoint] of Object.entries(ICON_CODE_POINTS)) {
    assert.equal(codePoint, expected.get(name), name);
  }
});
