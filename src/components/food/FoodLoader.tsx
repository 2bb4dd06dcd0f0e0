import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Food } from '@/domain/food/food';
import { useFood } from '@/hooks/foods/useFoods';

import { EmptyState } from '../EmptyState';
import { QueryView } from '../QueryView';
import { CatalogStatus } from './CatalogStatus';

interface FoodLoaderProps {
  foodId: string;
  /** Puts the reason why the food is unavailable in the route's `Sheet` or `Screen`. */
  renderUnavailable(reason: ReactNode): ReactNode;
  children(food: Food): ReactNode;
}

/** Renders a route once its food has loaded. */
export function FoodLoader({ foodId, renderUnavailable, children }: FoodLoaderProps): ReactNode {
  const { t } = useTranslation();
  const query = useFood(foodId);
  const food = query.data?.food;
  const isPreviousFood = query.isPlaceholderData && food && food.id !== foodId;
  if (query.isPending || isPreviousFood) return null;
  if (food) return children(food);

  return renderUnavailable(
    <QueryView query={query}>
      {({ hasSearchedCatalog }) =>
        hasSearchedCatalog ? (
          <EmptyState icon="food-off-outline" title={t('foodDetail.missing')} />
        ) : (
          <CatalogStatus />
        )
      }
    </QueryView>,
  );
}
