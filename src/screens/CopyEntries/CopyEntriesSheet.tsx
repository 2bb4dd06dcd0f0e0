import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FormDateField } from '@/components/fields/FormFields';
import { MealControl } from '@/components/fields/MealControl';
import { Sheet } from '@/components/layout/Sheet';
import { SheetQueryView } from '@/components/layout/SheetQueryView';
import { Text } from '@/components/Text';
import { addDays, getLoggableRange, type Day } from '@/domain/days';
import type { LogEntry } from '@/domain/diary/logEntry';
import { mealSchema, type Meal } from '@/domain/diary/meals';
import { createDayField } from '@/domain/text/fieldSchemas';
import { selectDay, useSelectedDay, useToday } from '@/hooks/diary/useDays';
import { useCopyLogEntries, useDayEntries } from '@/hooks/diary/useLogEntries';
import { useReturnToDayLog } from '@/hooks/ui/useCloseScreen';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { getEntryName } from '@/locales/formatAmount';
import { formatRelativeDay } from '@/locales/formatDay';

interface CopyFormProps {
  title: string;
  sourceDay: Day;
  /** undefined copies the whole day, each entry to its own meal. */
  sourceMeal: Meal | undefined;
  dayEntries: readonly LogEntry[];
}

function CopyForm({ title, sourceDay, sourceMeal, dayEntries }: CopyFormProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const copyLogEntries = useCopyLogEntries();
  const returnToDayLog = useReturnToDayLog();
  const [meal, setMeal] = useState(sourceMeal);
  const range = getLoggableRange(today);
  const { control, handleSubmit } = useSchemaForm(z.object({ date: createDayField(range) }), {
    date: sourceDay === today ? addDays(today, 1) : today,
  });
  const entries = dayEntries.filter((entry) => !sourceMeal || entry.meal === sourceMeal);

  const submitCopy = handleSubmit(async ({ date }) => {
    if (!(await copyLogEntries(entries, { date, meal }))) return;
    selectDay(date);
    returnToDayLog();
  });

  if (entries.length === 0) {
    return (
      <Sheet title={title}>
        <EmptyState icon="content-copy" title={t('diary.copy.empty')} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      subtitle={formatRelativeDay(sourceDay, today)}
      footer={
        <Button label={t('diary.copy.submit', { count: entries.length })} onPress={submitCopy} />
      }
    >
      <Text color="textSecondary" numberOfLines={4}>
        {entries.map(getEntryName).join(' · ')}
      </Text>
      <FormDateField
        control={control}
        name="date"
        label={t('diary.copy.targetDate')}
        range={range}
      />
      {meal && <MealControl value={meal} onChange={setMeal} />}
    </Sheet>
  );
}

export function CopyEntriesSheet({
  route,
}: StaticScreenProps<{ meal?: Meal } | undefined>): ReactNode {
  const { t } = useTranslation();
  // Fixed when the sheet opens, because copying selects the target day.
  const [day] = useState(useSelectedDay());
  const query = useDayEntries(day);
  const meal = mealSchema.safeParse(route.params?.meal).data;
  const title = meal
    ? t('diary.copy.meal', { meal: t(`common.meals.${meal}`) })
    : t('diary.copy.day');
  return (
    <SheetQueryView title={title} query={query}>
      {(entries) => (
        <CopyForm title={title} sourceDay={day} sourceMeal={meal} dayEntries={entries} />
      )}
    </SheetQueryView>
  );
}
