import type { ReactNode } from 'react';

import { SwapList } from '@/components/food/SwapList';
import type { NutrientSource } from '@/domain/intake/topSources';
import type { NutrientKey } from '@/domain/nutrients';
import { useSourceSwaps } from '@/hooks/foods/useSwaps';

interface SourceSwapsProps {
  sources: readonly NutrientSource[];
  nutrientKey: NutrientKey;
}

/** Swaps for the largest sources, each in the amount that was last logged. */
export function SourceSwaps({ sources, nutrientKey }: SourceSwapsProps): ReactNode {
  const foodAmounts = sources.flatMap(({ entry }) =>
    entry.kind === 'food' ? { food: entry.food, amount: entry.amount } : [],
  );
  return <SwapList items={useSourceSwaps(foodAmounts, nutrientKey)} />;
}
