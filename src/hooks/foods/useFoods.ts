import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Food } from '@/domain/food/food';
import type { FoodLibrary } from '@/domain/food/library';
import {
  findFoodById,
  listCustomFoods,
  readSavedFoods,
  type SavedFoods,
} from '@/workflows/foods/foodLibrary';

import { useFoodHistory } from './useFoodHistory';
import { useFoodQuery } from './useFoodQuery';

interface FoodLookup {
  food: Food | null;
  /** While false, a null `food` may yet be found in the catalogue. */
  hasSearchedCatalog: boolean;
}

/** While another `id` loads, the data is that of the previous one. */
export function useFood(id: string): UseQueryResult<FoodLookup> {
  return useFoodQuery(['food', id], ['foods'], async (sources) => ({
    food: await findFoodById(sources, id),
    hasSearchedCatalog: sources.catalog !== undefined,
  }));
}

export function useCustomFoods(): UseQueryResult<Food[]> {
  return useFoodQuery(['customFoods'], ['foods'], listCustomFoods);
}

/**
 * Returns undefined while loading. The history is a snapshot that is renewed only when the saved
 * foods change, so that logging a food from a list does not reorder that list.
 */
export function useFoodLibrary(): FoodLibrary | undefined {
  const { data: history, isStale } = useFoodHistory();
  const { data: savedFoods } = useFoodQuery(['savedFoods'], ['foods', 'favorites'], readSavedFoods);
  const [snapshot, setSnapshot] = useState<{ savedFoods: SavedFoods; library: FoodLibrary }>();
  if (history && !isStale && savedFoods && savedFoods !== snapshot?.savedFoods) {
    setSnapshot({ savedFoods, library: { history, ...savedFoods } });
  }
  return snapshot?.library;
}
