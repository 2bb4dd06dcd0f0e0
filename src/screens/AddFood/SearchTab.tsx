import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { FoodActions } from '@/components/food/FoodList';
import { FoodSearchList } from '@/components/food/FoodSearchList';
import type { Meal } from '@/domain/diary/meals';
import { MAX_FOOD_NAME_LENGTH } from '@/domain/food/food';
import { useTypedMeal } from '@/hooks/foods/useTypedMeal';

import { LogTypedMealButton, TypedMealReview } from './TypedMealReview';

interface SearchTabProps extends FoodActions {
  meal: Meal;
  text: string;
}

export function SearchTab({ meal, text, ...actions }: SearchTabProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const typedMeal = useTypedMeal(text);

  function createFood(): void {
    navigation.navigate('CustomFood', { name: text.trim().slice(0, MAX_FOOD_NAME_LENGTH), meal });
  }

  return (
    <>
      <FoodSearchList
        acceptsMeal
        text={text}
        header={typedMeal && <TypedMealReview typedMeal={typedMeal} />}
        noMatchActions={
          <Button variant="secondary" label={t('customFood.create')} onPress={createFood} />
        }
        {...actions}
      />
      {typedMeal && <LogTypedMealButton typedMeal={typedMeal} meal={meal} />}
    </>
  );
}
