import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { ChipGroup } from '@/components/fields/ChipGroup';
import { FormDateField, FormTextField } from '@/components/fields/FormFields';
import { FormActions } from '@/components/FormActions';
import { Sheet } from '@/components/layout/Sheet';
import { Text } from '@/components/Text';
import type { PressHandler } from '@/components/Touchable';
import { getLoggableRange, type Day } from '@/domain/days';
import { calculateExerciseKcal, MINUTES_RANGE } from '@/domain/exercise/exercise';
import { createDayField, createNumberField } from '@/domain/text/fieldSchemas';
import { formatNumber } from '@/domain/text/formatNumber';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { useToday } from '@/hooks/diary/useDays';
import { useWeightOnDay } from '@/hooks/health/useWeightOnDay';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { formatMinutes, formatWeight } from '@/locales/formatHealth';
import { formatNutrient } from '@/locales/formatNutrient';

const PRESET_MINUTES = [15, 30, 45, 60];
const minutesField = createNumberField(MINUTES_RANGE);

export interface ExerciseAmount {
  date: Day;
  minutes: number;
  kcal: number;
}

interface ExerciseEntryFormProps {
  initial: { name: string; met: number; date: Day; minutes: number };
  /** Used if no weigh-in is stored. */
  fallbackWeightKg: number;
  saveLabel?: string;
  onSave(amount: ExerciseAmount, toastMessage: string): Promise<void>;
  onDelete: PressHandler | null;
}

export function ExerciseEntryForm({
  initial,
  fallbackWeightKg,
  saveLabel,
  onSave,
  onDelete,
}: ExerciseEntryFormProps): ReactNode {
  const { t } = useTranslation();
  const { name, met } = initial;
  const unitSystem = useUnitSystem();
  const dateRange = getLoggableRange(useToday());
  const { control, formState, handleSubmit, setValue, watch } = useSchemaForm(
    z.object({ minutes: minutesField, date: createDayField(dateRange) }),
    { minutes: String(initial.minutes), date: initial.date },
  );
  const weightKg = useWeightOnDay(watch('date')).data?.kg ?? fallbackWeightKg;
  const validMinutes = minutesField.safeParse(watch('minutes')).data;

  const submitEntry = handleSubmit(({ date, minutes }) =>
    onSave(
      { date, minutes, kcal: calculateExerciseKcal(met, weightKg, minutes) },
      t('exercise.saved', { name, minutes: formatMinutes(minutes) }),
    ),
  );

  return (
    <Sheet
      title={name}
      hasUnsavedChanges={formState.isDirty}
      footer={<FormActions saveLabel={saveLabel} onSave={submitEntry} onDelete={onDelete} />}
    >
      <FormTextField
        control={control}
        name="minutes"
        label={t('exercise.minutes')}
        numeric="decimal"
        onSubmitEditing={() => submitEntry()}
      />
      <ChipGroup
        label={t('exercise.presets')}
        choices={PRESET_MINUTES.map((value) => ({ value, label: formatMinutes(value) }))}
        value={validMinutes}
        onChange={(minutes) =>
          setValue('minutes', String(minutes), { shouldDirty: true, shouldValidate: true })
        }
      />
      <View accessible className="gap-0.5 rounded-row bg-field p-4">
        <Text variant="label" color="calories">
          {t('exercise.burned')}
        </Text>
        <Text variant="heading">
          {formatNutrient(
            'kcal',
            validMinutes && calculateExerciseKcal(met, weightKg, validMinutes),
          )}
        </Text>
        <Text color="textMuted">
          {t('exercise.basis', {
            met: formatNumber(met, 2),
            weight: formatWeight(weightKg, unitSystem),
          })}
        </Text>
      </View>
      <FormDateField control={control} name="date" label={t('common.date')} range={dateRange} />
    </Sheet>
  );
}
