import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FoodRow } from '@/components/food/FoodRow';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/layout/Screen';
import { ListGroupCell } from '@/components/ListGroupCell';
import { QueryView } from '@/components/QueryView';
import type { Recipe } from '@/domain/recipes/recipe';
import { createServingEntry } from '@/domain/recipes/recipeFood';
import { useRequirePremium } from '@/hooks/account/usePremium';
import { useRecords } from '@/hooks/database/useRecords';

function RecipeRow({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { food, amount } = useMemo(() => createServingEntry(recipe), [recipe]);
  return (
    <FoodRow
      food={food}
      amount={amount}
      onPress={() => navigation.navigate('RecipeBuilder', { id: recipe.id })}
      trailing={
        <IconButton
          isFilled
          icon="plus"
          label={t('recipes.log', { name: recipe.name })}
          onPress={() => navigation.navigate('FoodDetail', { foodId: recipe.id })}
        />
      }
    />
  );
}

export function RecipesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirePremium = useRequirePremium();
  const createButton = (
    <Button
      label={t('recipes.create')}
      onPress={() => requirePremium(() => navigation.navigate('RecipeBuilder'))}
    />
  );
  return (
    <Screen title={t('recipes.title')} isScrollable={false} footer={createButton}>
      <QueryView query={useRecords('recipes')}>
        {(recipes) => (
          <FlatList
            data={[...recipes].sort((left, right) => left.name.localeCompare(right.name))}
            renderItem={({ item, index }) => (
              <ListGroupCell index={index} rowCount={recipes.length}>
                <View className="px-4">
                  <RecipeRow recipe={item} />
                </View>
              </ListGroupCell>
            )}
            contentContainerClassName="pb-20"
            ListEmptyComponent={
              <EmptyState
                icon="pot-steam-outline"
                title={t('recipes.empty.title')}
                message={t('recipes.empty.message')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
