import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MEALS } from '@/domain/diary/meals';
import { sumNutrient } from '@/domain/diary/totals';
import type { DayPlan, MealPlan } from '@/domain/planning/dayPlan';
import type { PlanItem } from '@/domain/planning/planItem';
import { formatAmount } from '@/locales/formatAmount';
import { formatNutrientTotal } from '@/locales/formatNutrient';
import { formatMealSlot } from '@/locales/formatPlan';

import { DaySummary } from './DaySummary';
import { LoggedLabel, LogMealButton } from './LogMealButton';

const DAY_COLUMN_CLASSES = 'w-[24%] px-4';
const MEAL_COLUMN_CLASSES = 'w-[19%] border-l border-hairline';

function ItemTile({ item, children }: { item: PlanItem; children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('PlanItem', { id: item.id })}
      className="min-h-12 gap-0.5 rounded-field bg-field px-3 py-2"
    >
      <Text variant="strong" numberOfLines={2}>
        {item.food.name}
      </Text>
      <View className="flex-row justify-between gap-2">
        <Text variant="caption" color="textMuted" numberOfLines={1} className="shrink">
          {formatAmount(item.amount)}
        </Text>
        <Text variant="label" color="cholesterol">
          {formatNutrientTotal('cholesterolMg', sumNutrient([item], 'cholesterolMg'))}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}

function MealCell({ mealPlan }: { mealPlan: MealPlan }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { slot, items, loggedItemIds, status } = mealPlan;
  const isEmpty = status === 'empty';
  return (
    <View
      role="cell"
      aria-label={formatMealSlot(slot)}
      className={`${MEAL_COLUMN_CLASSES} gap-1 p-1.5`}
    >
      {items.map((item) => (
        <ItemTile key={item.id} item={item}>
          {status === 'planned' && loggedItemIds.includes(item.id) && <LoggedLabel />}
        </ItemTile>
      ))}
      <View className={`flex-row justify-between ${isEmpty ? 'grow' : 'mt-auto'}`}>
        <LogMealButton mealPlan={mealPlan} />
        <Touchable
          aria-label={t('planner.meal.add', { slot: formatMealSlot(slot) })}
          onPress={() => navigation.navigate('AddToPlan', { day: slot.date, meal: slot.meal })}
          className={`min-h-12 min-w-12 items-center justify-center rounded-field ${isEmpty ? 'grow' : ''}`}
        >
          <Icon name="plus" color="textMuted" />
        </Touchable>
      </View>
    </View>
  );
}

/** The week grid for wide windows: a row per day and a column per meal. */
export function WeekGrid({ days }: { days: readonly DayPlan[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="table"
      aria-label={t('planner.week.label')}
      className="overflow-hidden rounded-card border border-hairline bg-card"
    >
      <View role="row" className="flex-row">
        <View role="columnheader" aria-label={t('common.date')} className={DAY_COLUMN_CLASSES} />
        {MEALS.map((meal) => (
          <View key={meal} role="columnheader" className={`${MEAL_COLUMN_CLASSES} px-4 py-3`}>
            <Text variant="overline" color="textMuted">
              {t(`common.meals.${meal}`)}
            </Text>
          </View>
        ))}
      </View>
      {days.map((dayPlan, index) => (
        <View key={index} role="row" className="flex-row border-t border-hairline">
          <View role="rowheader" className={DAY_COLUMN_CLASSES}>
            <DaySummary dayPlan={dayPlan} />
          </View>
          {dayPlan.meals.map((mealPlan) => (
            <MealCell key={mealPlan.slot.meal} mealPlan={mealPlan} />
          ))}
        </View>
      ))}
    </View>
  );
}
