import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculateNutrients, getDefaultAmount } from '@/domain/food/amounts';
import { foodSchema } from '@/domain/food/food';

import { collectItems } from '../../../test/support/sourceFiles';
import { EVERYDAY_PORTIONS } from '../portions/everydayPortions';
import { readSr28Foods } from './sr28';

const foodsPromise = collectItems(readSr28Foods()).then((items) => items.map(({ food }) => food));

async function findFood(foodNumber) {
  return (await foodsPromise).find(({ id }) => id === `sr28:${foodNumber}`);
}

test('reads 8,789 valid foods', async () => {
  assert.equal(foodSchema.array().parse(await foodsPromise).length, 8789);
});

test('maps the nutrients of a raw egg', async () => {
  const { cholesterolMg, vitaminB12Mcg, seleniumMcg, folateMcg } = (await findFood('01123'))
    .nutrients;
  assert.deepEqual([cholesterolMg, vitaminB12Mcg, seleniumMcg, folateMcg], [372, 0.89, 30.7, 47]);
});

test('the usual amount of a raw egg is one large, with 186 mg of cholesterol', async () => {
  const food = await findFood('01123');
  const amount = getDefaultAmount(food);
  assert.deepEqual(amount, { quantity: 1, unit: { name: 'large', size: 50 } });
  assert.equal(calculateNutrients({ food, amount }).cholesterolMg, 186);
});

test('a nutrient that SR28 does not give is unknown', async () => {
  assert.equal('transFatG' in (await findFood('01123')).nutrients, false);
  assert.ok((await foodsPromise).some(({ nutrients }) => !('cholesterolMg' in nutrients)));
});

test("a generic food keeps USDA's name and has no brand", async () => {
  const { name, brand } = await findFood('01123');
  assert.deepEqual([name, brand], ['Egg, whole, raw, fresh', null]);
});

test("a chain's food is filed under the chain in ordinary case", async () => {
  const { name, brand, category } = await findFood('21237');
  assert.deepEqual([name, brand, category], ['Big Mac', "McDonald's", 'restaurants']);
});

test('everyday foods lead with their natural portion', async () => {
  assert.deepEqual((await findFood('09040')).portions[0], { name: 'medium', size: 118 });
  assert.deepEqual((await findFood('11215')).portions[0], { name: 'clove', size: 3 });
  assert.deepEqual((await findFood('01001')).portions[0], { name: 'tbsp', size: 14.2 });
});

test('the everyday table covers at least 200 existing foods with distinct portion names', async () => {
  const foodNumbers = Object.keys(EVERYDAY_PORTIONS);
  assert.ok(foodNumbers.length >= 200);
  for (const foodNumber of foodNumbers) {
    const names = (await findFood(foodNumber)).portions.map(({ name }) => name);
    assert.deepEqual(names, [...new Set(names)], foodNumber);
  }
});
