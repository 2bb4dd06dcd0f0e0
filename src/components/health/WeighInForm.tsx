import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getLoggableRange } from '@/domain/days';
import {
  convertWeightFromKg,
  convertWeightToKg,
  getWeightRange,
  getWeightUnit,
  WEIGHT_UNITS,
  type WeightEntryData,
  type WeightUnit,
} from '@/domain/health/weightEntry';
import { createDayField, createNumberField } from '@/domain/text/fieldSchemas';
import { formatFieldNumber } from '@/domain/text/formatNumber';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { useToday } from '@/hooks/diary/useDays';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { getHealthUnitName } from '@/locales/formatHealth';

import { FormDateField, FormTextField } from '../fields/FormFields';
import { FormActions } from '../FormActions';
import { Sheet } from '../layout/Sheet';
import type { PressHandler } from '../Touchable';
import { UnitField } from './UnitField';

interface WeighInFormProps {
  entry: WeightEntryData | null;
  title: string;
  subtitle?: string;
  saveLabel?: string;
  onSave(data: WeightEntryData): Promise<unknown>;
  onDelete: PressHandler | null;
}

/** A sheet that adds or edits a weigh-in. */
export function WeighInForm({
  entry,
  saveLabel,
  onSave,
  onDelete,
  ...titles
}: WeighInFormProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const dateRange = getLoggableRange(today);
  const [unit, setUnit] = useState(getWeightUnit(useUnitSystem()));
  const [createdAt] = useState(() => entry?.createdAt ?? new Date().toISOString());

  function getStoredText(textUnit: WeightUnit): string {
    return formatFieldNumber(entry && convertWeightFromKg(entry.kg, textUnit), 2);
  }

  const { control, formState, handleSubmit, getValues, resetField, clearErrors } = useSchemaForm(
    z.object({ weight: createNumberField(getWeightRange(unit)), date: createDayField(dateRange) }),
    { weight: getStoredText(unit), date: entry?.date ?? today },
  );

  function changeUnit(newUnit: WeightUnit): void {
    // A stored weight is converted. A newly typed number is kept, and read in `newUnit`.
    if (getValues('weight') === getStoredText(unit)) {
      resetField('weight', { defaultValue: getStoredText(newUnit) });
    }
    clearErrors('weight');
    setUnit(newUnit);
  }

  const submitWeighIn = handleSubmit(({ weight, date }) => {
    // The field's text is rounded, so an unedited weight keeps its stored value.
    const isUnedited = entry && getValues('weight') === getStoredText(unit);
    return onSave({ date, createdAt, kg: isUnedited ? entry.kg : convertWeightToKg(weight, unit) });
  });

  return (
    <Sheet
      {...titles}
      hasUnsavedChanges={formState.isDirty}
      footer={<FormActions saveLabel={saveLabel} onSave={submitWeighIn} onDelete={onDelete} />}
    >
      <FormTextField
        control={control}
        name="weight"
        label={t('measures.weight')}
        unit={getHealthUnitName(unit)}
        numeric="decimal"
        autoFocus={!entry}
        onSubmitEditing={() => submitWeighIn()}
      />
      <UnitField label={t('health.unit')} units={WEIGHT_UNITS} value={unit} onChange={changeUnit} />
      <FormDateField control={control} name="date" label={t('common.date')} range={dateRange} />
    </Sheet>
  );
}
