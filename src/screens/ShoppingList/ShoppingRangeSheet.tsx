import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/fields/ChipGroup';
import { CustomDateFields } from '@/components/fields/DateRangeField';
import { Sheet } from '@/components/layout/Sheet';
import { SheetQueryView } from '@/components/layout/SheetQueryView';
import { Notice } from '@/components/Notice';
import { PremiumGate } from '@/components/PremiumGate';
import { Text } from '@/components/Text';
import {
  addDays,
  DAYS_PER_WEEK,
  getLoggableRange,
  getWeekRange,
  shiftRange,
  type Day,
  type DayRange,
} from '@/domain/days';
import { resolveRange } from '@/domain/periods';
import { isShoppingRangeTooLong, MAX_SHOPPING_DAY_COUNT } from '@/domain/planning/shoppingItem';
import { useFirstWeekday, useToday } from '@/hooks/diary/useDays';
import { useRouteDay } from '@/hooks/planning/usePlan';
import { useSaveShoppingRange, useShoppingList } from '@/hooks/planning/useShoppingList';
import { formatDayRange } from '@/locales/formatDayRange';

import { PlanItemCount } from '../MealPlanner/PlanItemCount';

interface RangePresetsProps {
  value: DayRange;
  onChange(range: DayRange): void;
}

function RangePresets({ value, onChange }: RangePresetsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const currentWeek = getWeekRange(today, useFirstWeekday());
  const choices = [
    { label: t('planner.week.current'), value: currentWeek },
    { label: t('planner.week.next'), value: shiftRange(currentWeek, DAYS_PER_WEEK) },
    {
      label: t('shopping.range.nextSevenDays'),
      value: { start: today, end: addDays(today, DAYS_PER_WEEK - 1) },
    },
  ];
  // `ChipGroup` compares by identity.
  const selectedPreset = choices
    .map((choice) => choice.value)
    .find(({ start, end }) => start === value.start && end === value.end);
  return (
    <ChipGroup
      label={t('dateRange.label')}
      choices={choices}
      value={selectedPreset ?? value}
      onChange={onChange}
    />
  );
}

function RangeForm({ initialRange }: { initialRange: DayRange }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const saveRange = useSaveShoppingRange();
  const [dates, setDates] = useState(initialRange);
  const limits = getLoggableRange(today);
  const areDatesValid = resolveRange(dates, today, limits) !== null;
  const isTooLong = areDatesValid && isShoppingRangeTooLong(dates);
  const canSubmit = areDatesValid && !isTooLong;

  async function submitRange(): Promise<void> {
    const message = t('shopping.range.saved', { range: formatDayRange(dates) });
    if (await saveRange(dates, message)) navigation.dispatch(StackActions.popTo('ShoppingList'));
  }

  return (
    <Sheet
      title={t('shopping.range.title')}
      footer={
        <Button label={t('shopping.range.submit')} isDisabled={!canSubmit} onPress={submitRange} />
      }
    >
      <Text color="textSecondary">{t('shopping.range.hint')}</Text>
      <RangePresets value={dates} onChange={setDates} />
      <CustomDateFields limits={limits} value={dates} onChange={setDates} />
      {canSubmit && <PlanItemCount range={dates} />}
      {isTooLong && (
        <Notice
          isError
          message={t('shopping.range.tooLong', { maxDayCount: MAX_SHOPPING_DAY_COUNT })}
        />
      )}
    </Sheet>
  );
}

/** Opens on the week of the route's `day` if given, and otherwise on the list's current range. */
export function ShoppingRangeSheet({
  route,
}: StaticScreenProps<{ day?: Day } | undefined>): ReactNode {
  const { t } = useTranslation();
  const routeDay = route.params?.day;
  const week = getWeekRange(useRouteDay(routeDay), useFirstWeekday());
  const query = useShoppingList();
  const title = t('shopping.range.title');
  return (
    <PremiumGate frame={Sheet} title={title}>
      <SheetQueryView title={title} query={query}>
        {({ range }) => <RangeForm initialRange={routeDay ? week : (range ?? week)} />}
      </SheetQueryView>
    </PremiumGate>
  );
}
