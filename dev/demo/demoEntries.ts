import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type { Day } from '@/domain/days';
import { MEALS, type Meal } from '@/domain/diary/meals';
import { getDefaultAmount } from '@/domain/food/amounts';
import type { Food } from '@/domain/food/food';
import type { RecordChange } from '@/domain/records/tables';

import { listDishItems, NEW_MENU, OLD_MENU, type Dish } from './menus';

const RANDOM_SEED = 7;
/** The share of meals from the old menu falls from the first of these to the second. */
const INITIAL_OLD_MENU_PERCENT = 80;
const FINAL_OLD_MENU_PERCENT = 10;
const DAYS_BETWEEN_GAPS = 19;

function createDishEntries(
  dish: Dish,
  date: Day,
  meal: Meal,
  foods: readonly Food[],
): RecordChange[] {
  return listDishItems(dish).map(({ foodId, quantity }, index) => {
    const food = foods.find(({ id }) => id === foodId);
    if (!food) throw new Error(`The catalogue has no food with id ${foodId}`);
    const amount = { ...getDefaultAmount(food), quantity };
    return {
      table: 'logEntries',
      id: `demo:${date}:${meal}:${index}`,
      data: { kind: 'food', date, meal, food, amount, createdAt: `${date}T00:00:00.000Z` },
    };
  });
}

/** Logs meals on most of `days`, always including the last. The diet improves over time. */
export function createDemoEntries(days: readonly Day[], foods: readonly Food[]): RecordChange[] {
  const random = xoroshiro128plus(RANDOM_SEED);
  return days.flatMap((date, dayIndex) => {
    if ((days.length - dayIndex) % DAYS_BETWEEN_GAPS === 0) return [];
    const progress = dayIndex / days.length;
    const oldMenuPercent =
      INITIAL_OLD_MENU_PERCENT * (1 - progress) + FINAL_OLD_MENU_PERCENT * progress;

    return MEALS.flatMap((meal) => {
      const dishes = (uniformInt(random, 0, 99) < oldMenuPercent ? OLD_MENU : NEW_MENU)[meal];
      const dish = dishes[uniformInt(random, 0, dishes.length - 1)] ?? {};
      return createDishEntries(dish, date, meal, foods);
    });
  });
}
