import type { FoodCategory } from '@/domain/food/categories';

import type { IconName } from '../Icon';

export const CATEGORY_ICONS: Record<FoodCategory, IconName> = {
  fruit: 'food-apple',
  vegetables: 'carrot',
  dairyAndEggs: 'fridge',
  meat: 'food-steak',
  poultry: 'food-drumstick',
  seafood: 'fish',
  legumes: 'seed',
  nutsAndSeeds: 'peanut',
  bakery: 'bread-slice',
  cereals: 'bowl',
  grainsAndPasta: 'pasta',
  fatsAndOils: 'water',
  soups: 'pot-steam',
  saucesAndCondiments: 'soy-sauce',
  meals: 'food-variant',
  snacks: 'popcorn',
  sweets: 'cupcake',
  drinks: 'cup',
  bakingAndSpices: 'shaker-outline',
  babyFood: 'baby-bottle',
  restaurants: 'storefront',
  other: 'silverware-fork-knife',
};
