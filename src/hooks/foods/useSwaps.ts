import { skipToken, useQuery } from '@tanstack/react-query';

import type { FoodAmount } from '@/domain/food/amounts';
import type { NutrientKey } from '@/domain/nutrients';
import { findSwapFoods } from '@/workflows/swaps/findSwaps';
import { findSourceSwaps, type SourceSwap } from '@/workflows/swaps/sourceSwaps';
import { createSwap, type Swap } from '@/workflows/swaps/swap';

import { LOCAL_QUERY_OPTIONS } from '../database/queryClient';
import { useCatalog } from './useCatalog';

/** Empty while loading. A change of amount rescales the swaps without another query. */
export function useSwaps(original: FoodAmount): Swap[] {
  const { data: catalog } = useCatalog();
  const { data: foods = [] } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['swapFoods', original.food, catalog?.info.version],
    queryFn: catalog ? () => findSwapFoods(catalog, original.food) : skipToken,
  });
  return foods.flatMap((food) => createSwap(original, food) ?? []);
}

/** Empty while loading. */
export function useSourceSwaps(
  sources: readonly FoodAmount[],
  nutrientKey: NutrientKey,
): SourceSwap[] {
  const { data: catalog } = useCatalog();
  const { data: sourceSwaps = [] } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['sourceSwaps', sources, nutrientKey, catalog?.info.version],
    queryFn: catalog ? () => findSourceSwaps(catalog, sources, nutrientKey) : skipToken,
  });
  return sourceSwaps;
}
