import { getLocalDay } from '@/domain/days';

import { createDemoDiary } from '../../dev/demo/demoDiary';
import { DEMO_FOOD_IDS } from '../../dev/demo/menus';
import { readSr28Foods } from '../../scripts/catalog/readers/sr28';

/** Returns the record changes of the demo diary that ends on `today`. */
export async function createDemoRecords(today = getLocalDay(new Date())) {
  const foods = [];
  for await (const { food } of readSr28Foods()) {
    if (DEMO_FOOD_IDS.includes(food.id)) foods.push(food);
  }
  return createDemoDiary(today, foods);
}
