import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/layout/Screen';
import { PremiumGate } from '@/components/PremiumGate';
import { QueryView } from '@/components/QueryView';
import type { WeekPlan } from '@/db/planItems';
import { countDaysBetween, getWeekRange, isInRange, type Day } from '@/domain/days';
import { useFirstWeekday, useToday } from '@/hooks/diary/useDays';
import { useRouteDay, useWeekPlan } from '@/hooks/planning/usePlan';
import { useLayout } from '@/hooks/ui/useLayout';

import { DayMeals } from './DayMeals';
import { WeekGrid } from './WeekGrid';
import { WeekNotices } from './WeekNotices';
import { WeekOverview } from './WeekOverview';
import { WeekSwitcher } from './WeekSwitcher';

function WeekActions({ week }: { week: WeekPlan }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const day = week.range.start;
  if (week.days.every(({ items }) => items.length === 0)) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="tonal"
        className="grow"
        icon="content-copy"
        label={t('planner.copy.week.title')}
        onPress={() => navigation.navigate('CopyPlan', { day, scope: 'week' })}
      />
      <Button
        variant="tonal"
        className="grow"
        icon="cart-outline"
        label={t('shopping.range.title')}
        onPress={() => navigation.navigate('ShoppingRange', { day })}
      />
    </View>
  );
}

function MealPlanner({ selectedDay }: { selectedDay: Day }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasTwoColumns } = useLayout();
  const today = useToday();
  const range = getWeekRange(selectedDay, useFirstWeekday());
  const query = useWeekPlan(range);
  // An index, because the query holds the previous week's data while `range` loads.
  const selectedIndex = countDaysBetween(range.start, selectedDay);

  function selectPlanDay(day: Day): void {
    navigation.dispatch(CommonActions.setParams({ day }));
  }

  function renderWeek(week: WeekPlan): ReactNode {
    const switcher = (
      <WeekSwitcher range={week.range} selectedDay={selectedDay} onSelect={selectPlanDay} />
    );
    if (hasTwoColumns) {
      return (
        <>
          <View className="flex-row items-center justify-between">
            <View className="w-1/3">{switcher}</View>
            <WeekActions week={week} />
          </View>
          <WeekNotices week={week} />
          <WeekGrid days={week.days} />
        </>
      );
    }
    const dayPlan = week.days[selectedIndex];
    return (
      <>
        <View className="gap-2">
          {switcher}
          <WeekOverview days={week.days} selectedIndex={selectedIndex} onSelect={selectPlanDay} />
        </View>
        <WeekActions week={week} />
        <WeekNotices week={week} />
        {dayPlan && <DayMeals dayPlan={dayPlan} />}
      </>
    );
  }

  const currentWeekButton = !isInRange(today, range) && (
    <Button
      variant="text"
      label={t('common.days.today')}
      accessibilityLabel={t('diary.goToToday')}
      onPress={() => selectPlanDay(today)}
    />
  );

  return (
    <Screen title={t('planner.title')} isWide={hasTwoColumns} actions={currentWeekButton}>
      <QueryView query={query}>{renderWeek}</QueryView>
    </Screen>
  );
}

export function MealPlannerScreen({
  route,
}: StaticScreenProps<{ day?: Day } | undefined>): ReactNode {
  const { t } = useTranslation();
  const selectedDay = useRouteDay(route.params?.day);
  return (
    <PremiumGate frame={Screen} title={t('planner.title')}>
      <MealPlanner selectedDay={selectedDay} />
    </PremiumGate>
  );
}
