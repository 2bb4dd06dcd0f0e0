import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { recordFoodView } from '@/db/recentViews';
import type { Food } from '@/domain/food/food';
import { listRecentFoods } from '@/workflows/foods/foodLibrary';

import { useServices } from '../app/useServices';
import { useFoodQuery } from './useFoodQuery';

export function useRecentFoods(): UseQueryResult<Food[]> {
  return useFoodQuery(['recentFoods'], ['recentViews', 'foods'], listRecentFoods);
}

/** Puts `food` first in Recent. A failure loses nothing that the user made, so it is only logged. */
export function useRecordFoodView(food: Food): void {
  const { database } = useServices();
  useEffect(() => {
    database
      .runTransaction((transaction) => recordFoodView(transaction, food))
      .catch((error) => console.warn(`Recording the view of food ${food.id} failed:`, error));
  }, [database, food]);
}
