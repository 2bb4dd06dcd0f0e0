import assert from 'node:assert/strict';
import { test } from 'node:test';

import { cleanLabelNutrients } from './labelNutrients';

function cleanNutrients(nutrients, overrides = {}) {
  return cleanLabelNutrients(
    {
      name: 'Snack',
      category: 'snacks',
      basis: '100g',
      servingsPerBasis: 1,
      nutrients,
      ...overrides,
    },
    () => {},
  );
}

test('keeps the high cholesterol of foods that have it', () => {
  assert.deepEqual(cleanNutrients({ cholesterolMg: 2300 }, { name: 'Dried Egg Yolk' }), {
    cholesterolMg: 2300,
  });
});

test('limits per 100 g do not apply to a serving', () => {
  const nutrients = { kcal: 2470, fatG: 112, cholesterolMg: 900 };
  assert.deepEqual(cleanNutrients(nutrients, { basis: 'serving' }), nutrients);
});

test('100 ml of syrup can hold more than 100 g of carbohydrate', () => {
  assert.deepEqual(cleanNutrients({ carbG: 113 }, { basis: '100ml' }), { carbG: 113 });
});

test('removes iron entered in the wrong unit', () => {
  assert.deepEqual(cleanNutrients({ ironMg: 1800 }), {});
});

test('removes sodium that no serving of a drink can hold', () => {
  assert.deepEqual(
    cleanNutrients({ sodiumMg: 9000 }, { category: 'drinks', servingsPerBasis: 0.3 }),
    {},
  );
});

test('removes saturated fat above total fat', () => {
  assert.deepEqual(cleanNutrients({ fatG: 5, satFatG: 25 }), { fatG: 5 });
});

test('removes energy and fat that contradict each other', () => {
  assert.deepEqual(cleanNutrients({ kcal: 100, fatG: 50, carbG: 5 }), { carbG: 5 });
});

test('removes a zero for energy beside stated fat', () => {
  assert.deepEqual(cleanNutrients({ kcal: 0, fatG: 20 }), { fatG: 20 });
});

test('removes macronutrients that cannot supply the energy', () => {
  assert.deepEqual(
    cleanNutrients({ kcal: 560, fatG: 0.1, carbG: 25, proteinG: 19, sodiumMg: 10 }),
    { sodiumMg: 10 },
  );
});

test('keeps the energy that a drink has from alcohol', () => {
  const nutrients = { kcal: 83, fatG: 0, carbG: 2.6, proteinG: 0 };
  assert.deepEqual(cleanNutrients(nutrients, { category: 'drinks' }), nutrients);
});

test('cooking spray is not recorded as free of fat', () => {
  assert.deepEqual(
    cleanNutrients(
      { kcal: 0, fatG: 0, satFatG: 0, sodiumMg: 0 },
      { category: 'fatsAndOils', servingsPerBasis: 400 },
    ),
    { sodiumMg: 0 },
  );
});

const MENU_ITEM = { category: 'restaurants', basis: 'serving' };

test('removes zero cholesterol from a meat dish', () => {
  const overrides = { ...MENU_ITEM, name: 'Chopped Steak' };
  assert.deepEqual(cleanNutrients({ proteinG: 27, cholesterolMg: 0 }, overrides), { proteinG: 27 });
});

test('keeps zero cholesterol in an imitation of meat', () => {
  const nutrients = { proteinG: 27, cholesterolMg: 0 };
  assert.deepEqual(
    cleanNutrients(nutrients, { ...MENU_ITEM, name: 'Vegan Steak Bake' }),
    nutrients,
  );
});

test('removes cholesterol from a drink without protein or fat', () => {
  const overrides = { ...MENU_ITEM, name: 'Mojito' };
  assert.deepEqual(cleanNutrients({ proteinG: 0, fatG: 0, cholesterolMg: 85 }, overrides), {
    proteinG: 0,
    fatG: 0,
  });
});
