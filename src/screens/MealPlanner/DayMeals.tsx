import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AfterFirstPaint } from '@/components/AfterFirstPaint';
import { EntryRow } from '@/components/diary/EntryRow';
import { MealCard } from '@/components/diary/MealCard';
import type { DayPlan, MealPlan } from '@/domain/planning/dayPlan';
import { useDeletePlanItem } from '@/hooks/planning/usePlan';
import { formatMealSlot } from '@/locales/formatPlan';

import { DaySummary } from './DaySummary';
import { LoggedLabel, LogMealButton } from './LogMealButton';

function PlannedMeal({ mealPlan }: { mealPlan: MealPlan }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletePlanItem = useDeletePlanItem();
  const { slot, items, loggedItemIds, status } = mealPlan;
  return (
    <MealCard
      meal={slot.meal}
      entries={items}
      titleAction={<LogMealButton mealPlan={mealPlan} />}
      addLabel={t('planner.meal.add', { slot: formatMealSlot(slot) })}
      onAdd={() => navigation.navigate('AddToPlan', { day: slot.date, meal: slot.meal })}
    >
      {items.map((item) => (
        <EntryRow
          key={item.id}
          entry={item}
          onPress={() => navigation.navigate('PlanItem', { id: item.id })}
          onDelete={() => deletePlanItem(item)}
        >
          {status === 'planned' && loggedItemIds.includes(item.id) && <LoggedLabel />}
        </EntryRow>
      ))}
    </MealCard>
  );
}

export function DayMeals({ dayPlan }: { dayPlan: DayPlan }): ReactNode {
  const [firstMeal, ...laterMeals] = dayPlan.meals.map((mealPlan) => (
    <PlannedMeal key={mealPlan.slot.meal} mealPlan={mealPlan} />
  ));
  return (
    <View className="gap-3">
      <View className="rounded-card border border-hairline bg-card px-5 py-1">
        <DaySummary dayPlan={dayPlan} />
      </View>
      {firstMeal}
      <AfterFirstPaint>{laterMeals}</AfterFirstPaint>
    </View>
  );
}
