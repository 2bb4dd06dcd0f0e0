import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/fields/FormFields';
import { MealControl } from '@/components/fields/MealControl';
import { Sheet } from '@/components/layout/Sheet';
import { QUICK_CHOLESTEROL_RANGE } from '@/domain/diary/logEntry';
import type { Meal } from '@/domain/diary/meals';
import { MAX_FOOD_NAME_LENGTH } from '@/domain/food/food';
import { NUTRIENTS } from '@/domain/nutrients';
import { createNumberField, createOptionalTextField } from '@/domain/text/fieldSchemas';
import { useReturnToDayLog } from '@/hooks/useCloseScreen';
import { useSelectedDay, useToday } from '@/hooks/useDays';
import { useAddLogEntries } from '@/hooks/useLogEntries';
import { useMealState } from '@/hooks/useMealState';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatRelativeDay } from '@/locales/formatDay';
import { getNutrientName } from '@/locales/formatNutrient';

const formSchema = z.object({
  quickCholesterolMg: createNumberField(QUICK_CHOLESTEROL_RANGE),
  label: createOptionalTextField(MAX_FOOD_NAME_LENGTH),
});

export function QuickEntrySheet({
  route,
}: StaticScreenProps<{ meal?: Meal } | undefined>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const date = useSelectedDay();
  const [meal, setMeal] = useMealState(route.params?.meal);
  const addLogEntries = useAddLogEntries();
  const returnToDayLog = useReturnToDayLog();
  const { control, formState, handleSubmit } = useSchemaForm(formSchema, {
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
      <FormTextField
        control={control}
        name="quickCholesterolMg"
        label={getNutrientName('cholesterolMg')}
        unit={NUTRIENTS.cholesterolMg.unit}
        numeric="decimal"
        autoFocus
        onSubmitEditing={() => submitEntry()}
      />
      <FormTextField
        control={control}
        name="label"
        label={t('quickEntry.label')}
        placeholder={t('quickEntry.labelPlaceholder')}
        onSubmitEditing={() => submitEntry()}
      />
      <MealControl value={meal} onChange={setMeal} />
    </Sheet>
  );
}
