import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { MAX_RECORD_BYTES } from '@/domain/api/limits';
import { foodLineSchema, getLineGrams, MAX_LINE_LENGTH } from '@/domain/recipes/foodLine';
import { MAX_RECIPE_LINE_COUNT } from '@/domain/recipes/recipe';
import { formatLineFlag } from '@/locales/formatLines';

import { openStarterCatalog } from '../../../test/support/starterCatalog';
import { createCatalogSources } from './lineSources';
import { readLines } from './readLines';
import { readTypedMeal } from './typedMeal';

const sourcesPromise = openStarterCatalog().then(({ catalog }) => createCatalogSources(catalog));

async function readRecipe(text) {
  return readLines(await sourcesPromise, text, 'recipe');
}

async function readMeal(text) {
  return readTypedMeal(await sourcesPromise, text);
}

for (const [text, expectedName, expectedGrams] of [
  ['2 large eggs', /^Egg, whole, raw/, 100],
  ['1½ cups skim milk', /^Milk, nonfat, fluid/, 367.5],
  ['1 tbsp olive oil', /^Oil, olive/, 13.5],
  ['200g salmon, skin off', /^Fish, salmon.*raw/, 200],
  ['1 (15 oz) can black beans, drained', /^Beans, black.*canned/, 425.2],
  ['2-3 cloves garlic, minced', /^Garlic, raw/, 7.5],
  ['half a banana', /^Bananas, raw/, 59],
  ['1 cup rice', /^Rice, white.*raw/, 185],
  ['1 cup cooked rice', /^Rice, white.*cooked/, 158],
  ['100 ml whole milk', /^Milk, whole/, 103.1],
  ['1 tsp pepper', /^Spices, pepper, black/, 2.3],
  ['10 cherry tomatoes', /^Tomatoes, red/, 170],
  ['1 tbsp vegetable oil', /^Oil, soybean/, 13.6],
  ['1/4 cup mayonnaise', /mayonnaise, regular/, 55],
  ['1 cup coconut milk', /coconut milk, canned/, 226],
  ['1 cup semi-sweet chocolate chips', /^Candies, semisweet chocolate$/, 168],
  ['1 chicken stock cube', /broth cubes, dry$/, 4.8],
  ['3 eggs (whites only)', /^Egg, white/, 99],
  ['2 eggs (just the whites)', /^Egg, white/, 66],
  ['whites of 3 eggs', /^Egg, white/, 99],
  ['2 eggs (white)', /^Egg, whole/, 100],
  ['2 white eggs', /^Egg, whole/, 100],
  ['2 eggs, yolks removed', /^Egg, white/, 66],
  ['2 eggs with no yolks', /^Egg, white/, 66],
  ['2 large eggs (yolks only)', /^Egg, yolk/, 34],
  ['1 can chopped tomatoes in juice', /^Tomatoes.*canned/, 412.5],
  ['1 can tuna in oil', /^Fish, tuna.*in oil/, 178],
  ['1 cup butter lettuce', /^Lettuce, butterhead/, 55],
  ['400g can chickpeas, drained', /solids and liquids/, 400],
]) {
  test(`"${text}" is ${expectedGrams} g of ${expectedName}`, async () => {
    const [line, ...otherLines] = await readRecipe(text);
    assert.match(line.food.name, expectedName);
    assert.equal(Number(getLineGrams(line).toFixed(1)), expectedGrams);
    assert.deepEqual(otherLines, []);
  });
}

for (const [text, expectedStatuses] of [
  ['2 cups xqzzyv', ['unmatched']],
  ['salt and pepper to taste', ['unweighed', 'unweighed']],
  ['1 cup oats, sliced banana', ['weighed', 'unweighed']],
  ['1 bunch butter', ['unweighed']],
  ['100 g mushrooms sauteed in butter', ['weighed', 'unweighed']],
  ['100 g tuna in olive oil, drained', ['weighed']],
  ['1 lemon, zested', ['unweighed']],
  ['0 eggs', ['unweighed']],
  ['999999 kg butter', ['unweighed']],
  ['For the sauce:\n\n• 1 egg\n2. 1 tbsp butter', ['heading', 'weighed', 'weighed']],
  ['1 onion, peeled and cut into 8 wedges', ['weighed']],
]) {
  test(`${JSON.stringify(text)} is ${expectedStatuses.join(', ')}`, async () => {
    assert.deepEqual(
      (await readRecipe(text)).map(({ status }) => status),
      expectedStatuses,
    );
  });
}

test('a line past the length limit is flagged without being read', async () => {
  const [line] = await readRecipe('1 egg, '.repeat(1000));
  assert.equal(line.status, 'unmatched');
});

test('a recipe of the maximum length fits in a synced record', async () => {
  const [line] = await readRecipe('1 tomato');
  const lines = Array(MAX_RECIPE_LINE_COUNT).fill({ ...line, text: '€'.repeat(MAX_LINE_LENGTH) });
  assert.ok(Buffer.byteLength(JSON.stringify(lines)) < MAX_RECORD_BYTES);
});

test('a can of fish in tomatoes is not weighed as a can of tomatoes', async () => {
  const [line] = await readRecipe('1 can sardines in tomatoes');
  assert.notEqual(getLineGrams(line), 412.5);
});

test('a match that lacks a typed word is doubtful', async () => {
  const [line] = await readRecipe('1 cup xqzzyv milk');
  assert.deepEqual(line.doubts, ['food']);
});

for (const [text, expectedName, expectedGrams, expectedFatName] of [
  ['2 eggs fried in butter', /^Egg, whole, cooked, fried/, 92, /^Butter/],
  ['2 eggs, fried in a little butter', /^Egg, whole, cooked, fried/, 92, /^Butter/],
  ['2 eggs (fried in butter)', /^Egg, whole, cooked, fried/, 92, /^Butter/],
  ['200 g chicken breast cooked in olive oil', /^Chicken.*breast/, 200, /^Oil, olive/],
]) {
  test(`the fat of "${text}" is listed as not counted`, async () => {
    const [foodLine, fatLine] = await readMeal(text);
    assert.match(foodLine.food.name, expectedName);
    assert.equal(getLineGrams(foodLine), expectedGrams);
    assert.match(fatLine.food.name, expectedFatName);
    assert.equal(formatLineFlag(fatLine), 'Not counted: enter an amount');
  });
}

test('a cooking fat with a typed amount is counted', async () => {
  const lines = await readRecipe('2 eggs fried in 10 g butter');
  assert.deepEqual(lines.map(getLineGrams), [100, 10]);
});

for (const text of ['150 g chicken breast fried in 1 tbsp oil', '1 onion fried in ghee']) {
  test(`"${text}" does not match a food that already includes frying fat`, async () => {
    const [foodLine] = await readMeal(text);
    assert.doesNotMatch(foodLine.food.name, /fried|sauteed/i);
  });
}

test('any line gives at least one valid result', async () => {
  const fragment = fc.constantFrom(
    '2',
    '1/0',
    '½',
    '1e9',
    'cup',
    'g',
    '(',
    ')',
    ',',
    'and',
    'or',
    'half',
    'can',
    '"',
    '%',
    'constructor',
  );
  const lineText = fc.array(fc.oneof(fragment, fc.string({ maxLength: 4 })), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(lineText, async (fragments) => {
      const lines = await readRecipe(`${fragments.join(' ')} egg`);
      foodLineSchema.array().min(1).parse(lines);
    }),
    { seed: 6, numRuns: 150 },
  );
});

for (const [text, expectedTexts] of [
  ['170 g greek yogurt, 2 tsp honey', ['170 g greek yogurt', '2 tsp honey']],
  ['2 eggs and a slice of toast with butter', ['2 eggs', 'a slice of toast', 'butter']],
  ['1 cup mac and cheese and an apple', ['1 cup mac and cheese', 'an apple']],
  ['spaghetti and meatballs, 1,5 cups milk', ['spaghetti and meatballs', '1,5 cups milk']],
  ['two and a half cups of milk', ['two and a half cups of milk']],
  ['coffee with half and half', ['coffee', 'half and half']],
  ['eggs and bacon', ['eggs', 'bacon']],
  ['2 eggs, toast', ['2 eggs', 'toast']],
  ['2 eggs 2 slices of bacon a banana', ['2 eggs', '2 slices of bacon', 'a banana']],
  ['1 lb 2 oz salmon', ['1 lb 2 oz salmon']],
  ['2 eggs and toast with no butter', ['2 eggs', 'toast with no butter']],
  ['a cup of coffee, no sugar', ['a cup of coffee, no sugar']],
  ['for lunch I had two eggs and toast', ['for lunch I had two eggs', 'toast']],
  ['2 eggs w/ bacon', ['2 eggs', 'bacon']],
  ['avocado toast', ['avocado', 'toast']],
  ['2 eggs, scrambled', ['2 eggs, scrambled']],
]) {
  test(`the meal "${text}" has ${expectedTexts.length} food(s)`, async () => {
    assert.deepEqual(
      (await readMeal(text)).map((line) => line.text),
      expectedTexts,
    );
  });
}

for (const query of [
  'egg, whole, raw',
  '2% milk',
  '7 up',
  '3 musketeers',
  'mac and cheese',
  'cheese, cheddar',
  '6" sub',
]) {
  test(`the search "${query}" is not a meal`, async () => {
    assert.deepEqual(await readMeal(query), []);
  });
}

for (const text of [
  'an egg white omelette',
  '2 boiled eggs no yolk',
  '2 hard boiled eggs, whites only',
]) {
  test(`the meal "${text}" counts no whole egg`, async () => {
    const [line] = await readMeal(`${text} and a banana`);
    assert.doesNotMatch(line.food?.name ?? '', /^Egg, whole/);
  });
}

test("a meal's rice is cooked", async () => {
  const [line] = await readMeal('1 cup rice');
  assert.match(line.food.name, /^Rice.*cooked/);
});

test("a meal's food without an amount is marked as assumed", async () => {
  const [, butter] = await readMeal('1 bagel with butter');
  assert.deepEqual(butter.doubts, ['amount']);
});

for (const [text, expectedIsTrace] of [
  ['pepper to taste', true],
  ['2 bay leaves', true],
  ['2 sprigs thyme', true],
  ['1 cinnamon stick', true],
  ['salt to taste', false],
  ['1 jar paprika', false],
  ['butter to taste', false],
]) {
  test(`isTrace is ${expectedIsTrace} for "${text}"`, async () => {
    const [line] = await readRecipe(text);
    assert.equal(line.isTrace, expectedIsTrace);
  });
}

test('"fish and chips" is battered fish and french fries', async () => {
  const [fish, chips] = await readMeal('fish and chips');
  assert.match(fish.food.name, /fish.*battered/);
  assert.match(chips.food.name, /french frie/);
});

test('a name with a US and a British meaning is doubtful', async () => {
  const [line] = await readMeal('1 oz chips');
  assert.deepEqual(line.doubts, ['food']);
});

test('milk in coffee is an assumed 2 tbsp', async () => {
  const [, milk] = await readMeal('a coffee with milk');
  assert.deepEqual([getLineGrams(milk), milk.doubts], [30, ['amount']]);
});

test('an excluded ingredient is not taken as the food', async () => {
  const [line] = await readMeal('a cup of coffee without sugar');
  assert.match(line.food.name, /coffee, brewed/);
});

for (const [context, text, expectedGrams] of [
  ['recipe', '2 cans black beans', 825],
  ['recipe', 'a handful of spinach', 30],
  ['recipe', 'a handful of blueberries', 74],
  ['recipe', '1 inch ginger', 9],
  ['recipe', '1 pork tenderloin', 505],
  ['meal', 'a bag of crisps', 32.5],
  ['meal', 'an orange juice', 248],
]) {
  test(`"${text}" in a ${context} is an assumed ${expectedGrams} g`, async () => {
    const [line] = await readLines(await sourcesPromise, text, context);
    assert.deepEqual([getLineGrams(line), line.doubts], [expectedGrams, ['amount']]);
  });
}

test("a can's stated size is not replaced by the standard one", async () => {
  const [line] = await readRecipe('1 can black beans (200 g)');
  assert.equal(getLineGrams(line), 200);
});

test('zest and juice share the fruit that follows them', async () => {
  const lines = await readRecipe('zest and juice of 1 lemon');
  assert.deepEqual(
    lines.map(({ food }) => food.name),
    ['Lemon peel, raw', 'Lemon juice, raw'],
  );
});
