import { useState } from 'react';

import { getMealAtTime, MEALS, type Meal } from '@/domain/diary/meals';

/** The meal to log to. It starts as the route's `meal` if that is valid, else by the time of day. */
export function useMealState(routeMeal: string | undefined): [Meal, (meal: Meal) => void] {
  return useState(() => MEALS.find((meal) => meal === routeMeal) ?? getMealAtTime(new Date()));
}
