import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormDateField, FormTextField } from '@/components/fields/FormFields';
import { FormActions } from '@/components/FormActions';
import { UnitField } from '@/components/health/UnitField';
import { Sheet } from '@/components/layout/Sheet';
import { Text } from '@/components/Text';
import type { PressHandler } from '@/components/Touchable';
import { getLoggableRange, type Day } from '@/domain/days';
import {
  VITALS,
  type VitalKey,
  type VitalMeasurement,
  type VitalUnit,
} from '@/domain/health/vitals';
import { formatFieldNumber } from '@/domain/text/formatNumber';
import { useRequirePremium } from '@/hooks/account/usePremium';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { useToday } from '@/hooks/diary/useDays';
import { useLayout } from '@/hooks/ui/useLayout';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { getHealthUnitName, getVitalName } from '@/locales/formatHealth';

import { createVitalFormSchema, type DatedMeasurement } from './vitalFormSchema';

interface VitalFormProps {
  /** A target has no date field. */
  kind: 'reading' | 'target';
  vital: VitalKey;
  stored: (VitalMeasurement & { date?: Day }) | null;
  onSave(measurement: DatedMeasurement): Promise<void>;
  onDelete: PressHandler;
}

/** Saving needs Premium. Reading and deleting do not. */
export function VitalForm({ kind, vital, stored, onSave, onDelete }: VitalFormProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const unitSystem = useUnitSystem();
  const { isCompact } = useLayout();
  const requirePremium = useRequirePremium();
  const { us, metric, conversion, hasDiastolic } = VITALS[vital];
  const initialUnit = stored?.unit ?? VITALS[vital][unitSystem].unit;
  const [unit, setUnit] = useState(initialUnit);
  const { control, formState, handleSubmit, clearErrors, setFocus } = useSchemaForm(
    createVitalFormSchema(vital, unit, today),
    {
      value: formatFieldNumber(stored?.value),
      diastolic: formatFieldNumber(stored?.diastolic),
      date: stored?.date ?? today,
    },
  );

  function submitMeasurement(): void {
    requirePremium(handleSubmit(onSave));
  }

  function changeUnit(newUnit: VitalUnit): void {
    setUnit(newUnit);
    clearErrors();
  }

  const numberFieldProps = {
    control,
    unit: getHealthUnitName(unit),
    numeric: 'decimal',
    className: isCompact ? 'w-full' : 'w-2/5 grow',
  } as const;

  return (
    <Sheet
      title={t(stored ? `vitals.${kind}.edit` : `vitals.${kind}.add`)}
      subtitle={getVitalName(vital)}
      hasUnsavedChanges={formState.isDirty || unit !== initialUnit}
      footer={<FormActions onSave={submitMeasurement} onDelete={stored && onDelete} />}
    >
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        <FormTextField
          {...numberFieldProps}
          name="value"
          label={hasDiastolic ? t('vitals.systolic') : getVitalName(vital)}
          autoFocus={!stored}
          onSubmitEditing={hasDiastolic ? () => setFocus('diastolic') : submitMeasurement}
        />
        {hasDiastolic && (
          <FormTextField
            {...numberFieldProps}
            name="diastolic"
            label={t('vitals.diastolic')}
            onSubmitEditing={submitMeasurement}
          />
        )}
      </View>
      {us.unit !== metric.unit && (
        <UnitField
          label={t('health.unit')}
          hint={conversion ? undefined : t('vitals.notConverted')}
          units={[us.unit, metric.unit]}
          value={unit}
          onChange={changeUnit}
        />
      )}
      {kind === 'reading' ? (
        <FormDateField
          control={control}
          name="date"
          label={t('common.date')}
          range={getLoggableRange(today)}
        />
      ) : (
        <Text color="textMuted">{t('vitals.target.hint')}</Text>
      )}
    </Sheet>
  );
}
