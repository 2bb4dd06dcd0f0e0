import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { FoodList, type FoodActions } from '@/components/food/FoodList';
import { FoodPicker } from '@/components/food/FoodPicker';
import { QueryView } from '@/components/QueryView';
import type { Food } from '@/domain/food/food';
import { useRecords } from '@/hooks/database/useRecords';

const SOURCES = ['foods', 'recipes'] as const;

function RecipeList(actions: FoodActions): ReactNode {
  const { t } = useTranslation();

  function renderRecipes(foods: readonly Food[]): ReactNode {
    const recipeFoods = foods
      .filter(({ source }) => source === 'recipe')
      .sort((left, right) => left.name.localeCompare(right.name));
    if (recipeFoods.length > 0) return <FoodList items={recipeFoods} {...actions} />;
    return (
      <EmptyState
        icon="pot-steam-outline"
        title={t('planner.add.noRecipes')}
        message={t('planner.add.noRecipesHint')}
      />
    );
  }

  return <QueryView query={useRecords('foods')}>{renderRecipes}</QueryView>;
}

/** Food search, or the list of the user's recipes. */
export function PlanFoodPicker(actions: FoodActions): ReactNode {
  const { t } = useTranslation();
  const [source, setSource] = useState<(typeof SOURCES)[number]>('foods');
  return (
    <>
      <View className="px-5 pb-3">
        <SegmentedControl
          label={t('planner.add.source')}
          choices={SOURCES.map((value) => ({ value, label: t(`planner.add.sources.${value}`) }))}
          value={source}
          onChange={setSource}
        />
      </View>
      {source === 'foods' ? <FoodPicker {...actions} /> : <RecipeList {...actions} />}
    </>
  );
}
