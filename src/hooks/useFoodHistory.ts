import type { UseQueryResult } from '@tanstack/react-query';

import type { FoodHistoryItem } from '@/domain/food/history';
import { readFoodHistory } from '@/workflows/foods/foodHistory';

import { useCatalog } from './useCatalog';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The recently logged foods, most often logged first. It does not wait for the catalogue. */
export function useFoodHistory(): UseQueryResult<FoodHistoryItem[]> {
  const { data: catalog } = useCatalog();
  return useDatabaseQuery({
    key: ['foodHistory', catalog?.info.version],
    tables: ['logEntries', 'foods'],
    load: (reader) => readFoodHistory({ reader, catalog }),
    keepsPreviousData: true,
  });
}
