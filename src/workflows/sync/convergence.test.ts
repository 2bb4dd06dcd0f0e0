import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { checkConvergence } from '../../../dev/simulation/convergence';

test('three devices end with identical tables, each record at its newest version', async () => {
  const result = await checkConvergence(100, 1);

  assert.equal(result.failed, false, `${fc.defaultReportMessage(result)}\n${result.errorInstance}`);
});
