import type { ReactNode } from 'react';

import type { FoodCategory } from '@/domain/food/categories';

import { IconDisc, type IconName } from '../Icon';

export const CATEGORY_ICONS: Record<FoodCategory, IconName> = {
  fruit: 'food-apple',
  vegetables: 'carrot',
  dairyAndEggs: 'egg',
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

export function CategoryIcon(props: { category: FoodCategory; size?: number }): ReactNode {
  return <IconDisc name={CATEGORY_ICONS[props.category]} size={props.size} />;
}
