/** Shoppers' categories, in Browse order. Labels are in `locales/en/food.ts`. */
export const FOOD_CATEGORIES = [
  'fruit',
  'vegetables',
  'dairyAndEggs',
  'meat',
  'poultry',
  'seafood',
  'legumes',
  'nutsAndSeeds',
  'bakery',
  'cereals',
  'grainsAndPasta',
  'fatsAndOils',
  'soups',
  'saucesAndCondiments',
  'meals',
  'snacks',
  'sweets',
  'drinks',
  'bakingAndSpices',
  'babyFood',
  'restaurants',
  'other',
] as const;

export type FoodCategory = (typeof FOOD_CATEGORIES)[number];
