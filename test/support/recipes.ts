import { createGenericFood } from './catalog';
import { EGG } from './foods';

/** USDA SR28 food 02047, per 100 g. */
export const SALT = createGenericFood('Salt, table', {
  category: 'bakingAndSpices',
  nutrients: { cholesterolMg: 0, satFatG: 0, kcal: 0, sodiumMg: 38758 },
  portions: [{ name: 'tsp', size: 6 }],
});

export function createWeighedLine(food, grams) {
  const amount = { quantity: grams, unit: 'g' };
  return { status: 'weighed', text: `${grams} g ${food.name}`, food, amount, doubts: [] };
}

/** Returns recipe data. By default a serving is 50 g of egg, which has 186 mg of cholesterol. */
export function createRecipe({ extraLines = [], ...overrides } = {}) {
  const lines = [createWeighedLine(EGG, 100), ...extraLines];
  return { name: 'Omelette', servings: 2, lines, ...overrides };
}
