import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readInBatches, writeInBatches } from './batchProcessing';

const ITEMS = [1, 2, 3, 4, 5];

test('readInBatches processes every row once, in order', async () => {
  const processedRows = [];
  await readInBatches(ITEMS, {
    batchSize: 2,
    readRows: async (batch) => batch,
    processRows: (rows) => processedRows.push(...rows),
  });
  assert.deepEqual(processedRows, ITEMS);
});

test('writeInBatches writes every row once, in order', async () => {
  const writtenRows = [];
  await writeInBatches(ITEMS, {
    batchSize: 2,
    createRows: (batch) => batch,
    writeRows: async (rows) => writtenRows.push(...rows),
  });
  assert.deepEqual(writtenRows, ITEMS);
});

test('writeInBatches starts no write after one has failed', async () => {
  const attemptedRows = [];
  async function writeRows(rows) {
    attemptedRows.push(...rows);
    if (rows.length > 0) throw new Error('disk is full');
  }
  await assert.rejects(
    writeInBatches(ITEMS, { batchSize: 2, createRows: (batch) => batch, writeRows }),
  );
  assert.deepEqual(attemptedRows, [1, 2]);
});
