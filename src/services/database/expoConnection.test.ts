import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createExpoConnection } from './expoConnection';

/** Like a native statement, it has one set of bindings. Its rows are the bound parameters. */
async function prepareAsync() {
  let boundParameters;
  return {
    async executeAsync(parameters) {
      boundParameters = parameters;
      return { getAllAsync: async () => boundParameters };
    },
  };
}

test('concurrent queries that share a cached statement each return their own rows', async () => {
  const connection = createExpoConnection({ prepareAsync });
  await connection.selectRows('SELECT ?', [0]);

  const results = await Promise.all(
    [1, 2].map((value) => connection.selectRows('SELECT ?', [value])),
  );

  assert.deepEqual(results, [[1], [2]]);
});

test('a script waits for the statement that was started before it', async () => {
  const calls = [];
  const connection = createExpoConnection({
    prepareAsync: async (sql) => ({
      executeAsync: async () => ({ getAllAsync: async () => calls.push(sql) }),
    }),
    execAsync: async (sql) => calls.push(sql),
  });

  await Promise.all([connection.runStatement('INSERT'), connection.runScript('ROLLBACK')]);

  assert.deepEqual(calls, ['INSERT', 'ROLLBACK']);
});
