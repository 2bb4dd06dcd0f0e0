import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Button } from '@/components/Button';
import { MealControl } from '@/components/fields/MealControl';
import type { FoodActions } from '@/components/food/FoodList';
import { Sheet } from '@/components/layout/Sheet';
import type { Meal } from '@/domain/diary/meals';
import type { FoodAmount } from '@/domain/food/amounts';
import { createFirstPaintHook } from '@/hooks/app/createFirstPaintHook';
import { useSelectedDay, useToday } from '@/hooks/diary/useDays';
import { useAddLogEntries } from '@/hooks/diary/useLogEntries';
import { useMealState } from '@/hooks/diary/useMealState';
import { useLayout } from '@/hooks/ui/useLayout';
import { dismissToast } from '@/hooks/ui/useToast';
import { formatRelativeDay } from '@/locales/formatDay';

import { BrowseTab } from './BrowseTab';
import { FoodTabBar, type FoodTab } from './FoodTabBar';
import { CustomTab, FavoritesTab, RecentTab } from './SavedFoodTabs';
import { SearchBar } from './SearchBar';
import { SearchTab } from './SearchTab';

const useHasOpened = createFirstPaintHook();

/** The callbacks keep their identity, so typing does not re-render every row. */
function useFoodActions(meal: Meal): FoodActions {
  const navigation = useNavigation();
  const date = useSelectedDay();
  const addLogEntries = useAddLogEntries();
  return {
    onSelect: useLatestCallback(({ food }: FoodAmount) => {
      Keyboard.dismiss();
      navigation.navigate('FoodDetail', { foodId: food.id, meal });
    }),
    onAdd: useLatestCallback((selection: FoodAmount) =>
      addLogEntries([{ kind: 'food', date, meal, ...selection }]),
    ),
  };
}

export function AddFoodSheet({ route }: StaticScreenProps<{ meal?: Meal } | undefined>): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const dayName = formatRelativeDay(useSelectedDay(), useToday());
  const [meal, setMeal] = useMealState(route.params?.meal);
  const [isChoosingMeal, setIsChoosingMeal] = useState(false);
  const [tab, setTab] = useState<FoodTab>('search');
  const [text, setText] = useState('');
  const hasOpened = useHasOpened();
  const actions = useFoodActions(meal);
  const searchText = tab === 'search' ? text : '';
  // With large text, the tab bar and a toast would leave no height for the search results.
  const hasTabBar = !isCompact || searchText === '';

  function chooseMeal(chosenMeal: Meal): void {
    setMeal(chosenMeal);
    setIsChoosingMeal(false);
  }

  function changeText(newText: string): void {
    setText(newText);
    setTab('search');
    if (isCompact) dismissToast();
  }

  function changeTab(newTab: FoodTab): void {
    setTab(newTab);
    if (newTab !== 'search') Keyboard.dismiss();
  }

  const mealName = t(`common.meals.${meal}`);
  const mealButton = (
    <Button
      variant="tonal"
      icon={isChoosingMeal ? 'chevron-up' : 'chevron-down'}
      label={mealName}
      accessibilityLabel={t('addFood.changeMeal', { meal: mealName })}
      onPress={() => setIsChoosingMeal(!isChoosingMeal)}
    />
  );

  return (
    <Sheet
      isTall
      isScrollable={false}
      title={t('addFood.title')}
      subtitle={dayName}
      actions={!isCompact && mealButton}
    >
      <View className="gap-2 px-5">
        {isCompact && mealButton}
        {isChoosingMeal && <MealControl value={meal} onChange={chooseMeal} />}
        <SearchBar meal={meal} text={searchText} onChangeText={changeText} />
      </View>
      {hasOpened && (
        <>
          {hasTabBar && <FoodTabBar value={tab} onChange={changeTab} />}
          {tab === 'search' && <SearchTab meal={meal} text={text} {...actions} />}
          {tab === 'browse' && <BrowseTab {...actions} />}
          {tab === 'recent' && <RecentTab {...actions} />}
          {tab === 'favorites' && <FavoritesTab {...actions} />}
          {tab === 'custom' && <CustomTab {...actions} />}
        </>
      )}
    </Sheet>
  );
}
