import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { checkConvergence } from '../../../dev/simulation/convergence';

test('three devices end with identical tables, each record at its newest version', async () => {
  const result = await checkConvergence(100, 1);

  assert.equal(result.failed, false, `${fc.defaultReportMessage(result)}\n${result.errorInstance}`);
});

test('an edit during a prefetch that a new epoch abandons is kept', async () => {
  const createEdit = (recordIndex) => ({ recordIndex, isDelete: false });
  const createSync = (...faults) => ({ kind: 'sync', faults, pageSize: 1 });
  const concurrentEdit = { kind: 'concurrentEdit', edit: createEdit(0) };
  const steps = [
    { deviceIndex: 0, action: createSync() },
    { deviceIndex: 1, action: { kind: 'edit', edit: createEdit(0) } },
    { deviceIndex: 1, action: { kind: 'edit', edit: createEdit(1) } },
    { deviceIndex: 1, action: createSync({ kind: 'serverRestore' }) },
    {
      deviceIndex: 0,
      action: createSync({ kind: 'none' }, concurrentEdit, { kind: 'lostRequest' }),
    },
  ];
  const result = await checkConvergence(1, 1, [[{ clockErrorsMs: [0, 0, 0], steps }]]);
  assert.equal(result.errorInstance, null);
});
