import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listNutrientKeys } from '@/domain/nutrients';

import { openTestDatabase } from '../../test/support/database';
import { loadBundledTables } from './bundledTables';
import { readReferenceIntakes } from './referenceIntakes';

const TODAY = '2027-01-09';
const EMPTY_PROFILE = { sex: null, age: null };
const WOMAN_AGED_50 = { sex: 'female', age: { years: 50, statedOn: TODAY } };

async function readReferences(profile, day = TODAY) {
  const database = await openTestDatabase();
  await loadBundledTables(database);
  return readReferenceIntakes(database, profile, day);
}

test('every vitamin and mineral has a reference', async () => {
  const references = await readReferences(EMPTY_PROFILE);
  const keys = [...listNutrientKeys('vitamins'), ...listNutrientKeys('minerals')];
  assert.deepEqual(
    keys.filter((key) => !references[key]),
    [],
  );
});

test('the reference moves to the next age band as the user ages', async () => {
  assert.equal((await readReferences(WOMAN_AGED_50)).ironMg.amount, 18);
  assert.equal((await readReferences(WOMAN_AGED_50, '2028-01-09')).ironMg.amount, 8);
});

test("the reference is that of the profile's sex", async () => {
  assert.equal((await readReferences(WOMAN_AGED_50)).thiaminMg.amount, 1.1);
});

test('without a profile the reference is the higher adult value', async () => {
  assert.deepEqual((await readReferences(EMPTY_PROFILE)).vitaminCMg, { kind: 'RDA', amount: 90 });
});

test('sodium is compared with its limit, not its adequate intake', async () => {
  assert.deepEqual((await readReferences(WOMAN_AGED_50)).sodiumMg, { kind: 'limit', amount: 2300 });
});
