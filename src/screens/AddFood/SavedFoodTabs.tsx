import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FoodList, type FoodActions } from '@/components/food/FoodList';
import type { IconName } from '@/components/Icon';
import { QueryView } from '@/components/QueryView';
import type { Food } from '@/domain/food/food';
import { useFavoriteFoods } from '@/hooks/foods/useFavorites';
import { useCustomFoods } from '@/hooks/foods/useFoods';
import { useRecentFoods } from '@/hooks/foods/useRecentFoods';

const EMPTY_STATE_ICONS = {
  recent: 'history',
  favorites: 'heart-outline',
  custom: 'pencil-outline',
} satisfies Record<string, IconName>;

interface SavedFoodListProps extends FoodActions {
  tab: keyof typeof EMPTY_STATE_ICONS;
  query: UseQueryResult<Food[]>;
  header?: ReactElement;
}

function SavedFoodList({ tab, query, ...listProps }: SavedFoodListProps): ReactNode {
  const { t } = useTranslation();
  const emptyState = (
    <EmptyState
      icon={EMPTY_STATE_ICONS[tab]}
      title={t(`addFood.empty.${tab}.title`)}
      message={t(`addFood.empty.${tab}.message`)}
    />
  );
  return (
    <QueryView query={query}>
      {(foods) => (
        <FoodList items={foods} footer={foods.length === 0 ? emptyState : null} {...listProps} />
      )}
    </QueryView>
  );
}

export function RecentTab(actions: FoodActions): ReactNode {
  return <SavedFoodList tab="recent" query={useRecentFoods()} {...actions} />;
}

export function FavoritesTab(actions: FoodActions): ReactNode {
  return <SavedFoodList tab="favorites" query={useFavoriteFoods()} {...actions} />;
}

export function CustomTab(actions: FoodActions): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createButton = (
    <Button
      variant="tonal"
      icon="plus"
      className="my-3"
      label={t('customFood.create')}
      onPress={() => navigation.navigate('CustomFood')}
    />
  );
  return <SavedFoodList tab="custom" query={useCustomFoods()} header={createButton} {...actions} />;
}
