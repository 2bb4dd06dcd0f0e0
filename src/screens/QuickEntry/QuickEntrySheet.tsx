import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { MealControl } from '@/components/fields/MealControl';
import { Sheet } from '@/components/layout/Sheet';
import type { Meal } from '@/domain/diary/meals';
import { useSelectedDay, useToday } from '@/hooks/diary/useDays';
import { useAddLogEntries } from '@/hooks/diary/useLogEntries';
import { useMealState } from '@/hooks/diary/useMealState';
import { useReturnToDayLog } from '@/hooks/ui/useCloseScreen';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { formatRelativeDay } from '@/locales/formatDay';

import { QuickEntryFields, quickEntryFormSchema } from './QuickEntryFields';

export function QuickEntrySheet({
  route,
}: StaticScreenProps<{ meal?: Meal } | undefined>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const date = useSelectedDay();
  const [meal, setMeal] = useMealState(route.params?.meal);
  const addLogEntries = useAddLogEntries();
  const returnToDayLog = useReturnToDayLog();
  const { control, formState, handleSubmit } = useSchemaForm(quickEntryFormSchema, {
    quickCholesterolMg: '',
    label: '',
  });

  const submitEntry = handleSubmit(async (values) => {
    if (await addLogEntries([{ kind: 'quick', date, meal, ...values }])) returnToDayLog();
  });

  return (
    <Sheet
      title={t('quickEntry.title')}
      subtitle={formatRelativeDay(date, today)}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('food.addToLog')} onPress={submitEntry} />}
    >
      <QuickEntryFields control={control} autoFocus onSubmit={submitEntry} />
      <MealControl value={meal} onChange={setMeal} />
    </Sheet>
  );
}
