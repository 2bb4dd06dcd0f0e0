import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';

import { readCsvTable } from './csvTable';

async function readNames(chunks, record = () => {}) {
  const table = {
    name: 'foods.csv',
    openStream: async () => Readable.from(chunks, { objectMode: false }),
  };
  const names = [];
  await readCsvTable(table, ['name'], record, (getField) => names.push(getField('name')));
  return names;
}

test('finds a column in any position or letter case', async () => {
  assert.deepEqual(await readNames(['id, NAME\n1,Egg\n']), ['Egg']);
});

test('ignores a byte-order mark before a quoted header', async () => {
  assert.deepEqual(await readNames(['\ufeff"name","id"\r\n"Egg","1"\r\n']), ['Egg']);
});

test('reads the same rows wherever a chunk ends', async () => {
  const header = '"id","name"\r\n"0","Egg"\r\n';
  const bytes = Buffer.from(`${header}"1","Crème, 9"" pie"\r\n"2","two\nlines"\r\n`);
  for (let index = header.length; index < bytes.length; index += 1) {
    assert.deepEqual(await readNames([bytes.subarray(0, index), bytes.subarray(index)]), [
      'Egg',
      'Crème, 9" pie',
      'two\nlines',
    ]);
  }
});

test('drops and records a row with the wrong number of fields', async (context) => {
  const record = context.mock.fn();
  assert.deepEqual(await readNames(['name,kcal\nEgg, raw,143\nMilk,61\n'], record), ['Milk']);
  assert.deepEqual(record.mock.calls[0].arguments, [
    'dropped',
    'wrong number of fields in foods.csv',
  ]);
});

test('names a missing column', async () => {
  await assert.rejects(readNames(['title\nEgg\n']), /foods\.csv lacks the columns name/);
});

test('rejects an empty file', async () => {
  await assert.rejects(readNames([]), /foods\.csv is empty/);
});
