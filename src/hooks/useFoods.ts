import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { Food } from '@/domain/food/food';
import type { FoodLibrary } from '@/domain/food/library';
import { findFoodById, listCustomFoods, readFoodLibrary } from '@/workflows/foods/foodLibrary';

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
 * Loads once per mount and ignores later changes to `logEntries`, so that logging a food from a
 * list does not reorder that list.
 */
export function useFoodLibrary(): UseQueryResult<FoodLibrary> {
  return useFoodQuery(['foodLibrary', useId()], ['foods', 'favorites'], readFoodLibrary);
}
