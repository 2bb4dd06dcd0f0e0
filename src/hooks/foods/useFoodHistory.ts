import type { UseQueryResult } from '@tanstack/react-query';

import type { FoodHistoryItem } from '@/domain/food/history';
import { readFoodHistory } from '@/workflows/foods/foodHistory';

import { useFoodQuery } from './useFoodQuery';

/** The recently logged foods, most often logged first. */
export function useFoodHistory(): UseQueryResult<FoodHistoryItem[]> {
  return useFoodQuery(['foodHistory'], ['logEntries', 'foods'], readFoodHistory, {
    priority: 'low',
  });
}
