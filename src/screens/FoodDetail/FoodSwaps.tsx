import type { ReactNode } from 'react';

import { SwapList } from '@/components/food/SwapList';
import type { Meal } from '@/domain/diary/meals';
import type { FoodAmount } from '@/domain/food/amounts';
import { useSwaps } from '@/hooks/foods/useSwaps';

export function FoodSwaps({ original, meal }: { original: FoodAmount; meal: Meal }): ReactNode {
  const swaps = useSwaps(original);
  return <SwapList items={swaps.map((swap) => ({ swap }))} meal={meal} />;
}
