import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { FormChoiceField, FormDateField, FormTextField } from '@/components/fields/FormFields';
import { FormActions } from '@/components/FormActions';
import { UnitField } from '@/components/health/UnitField';
import { Screen } from '@/components/layout/Screen';
import { RecordLoader } from '@/components/RecordLoader';
import { getLoggableRange } from '@/domain/days';
import { findUnitMismatch } from '@/domain/health/lipidInput';
import {
  getLipidUnit,
  LIPID_KEYS,
  LIPID_UNITS,
  type LipidResult,
  type LipidUnit,
} from '@/domain/health/lipidResult';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { useRecordEditor } from '@/hooks/database/useRecordEditor';
import { useToday } from '@/hooks/diary/useDays';
import { useLayout } from '@/hooks/ui/useLayout';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { formatDay } from '@/locales/formatDay';
import { getHealthUnitName } from '@/locales/formatHealth';
import { getLipidName } from '@/locales/formatLipid';

import { createPanelFormSchema, getPanelFormValues } from './panelFormSchema';
import { UnitQuestion } from './UnitQuestion';

function LipidPanelForm({ panel }: { panel: LipidResult | null }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { isCompact } = useLayout();
  const unitSystem = useUnitSystem();
  const { saveAndClose, deleteAndClose } = useRecordEditor('lipidResults', panel?.id);
  const initialUnit = panel?.enteredUnit ?? getLipidUnit(unitSystem);
  const [unit, setUnit] = useState(initialUnit);
  const [isAskingUnit, setIsAskingUnit] = useState(false);
  const { control, formState, handleSubmit, clearErrors, watch } = useSchemaForm(
    createPanelFormSchema(unit, today),
    getPanelFormValues(panel, today),
  );
  const texts = watch();
  const mismatchedKey = findUnitMismatch(texts, unit);

  const savePanel = handleSubmit((data) =>
    saveAndClose(data, t('health.panel.saved', { date: formatDay(data.date) })),
  );

  async function submitPanel(): Promise<void> {
    setIsAskingUnit(mismatchedKey !== undefined);
    if (mismatchedKey) Keyboard.dismiss();
    else await savePanel();
  }

  function changeUnit(newUnit: LipidUnit): void {
    setUnit(newUnit);
    clearErrors();
  }

  const deletePanel =
    panel && (() => deleteAndClose(t('health.panel.deleted', { date: formatDay(panel.date) })));

  const footer = (
    <>
      {isAskingUnit && mismatchedKey && (
        <UnitQuestion
          lipidKey={mismatchedKey}
          text={texts[mismatchedKey]}
          unit={unit}
          onChangeUnit={changeUnit}
          onSave={savePanel}
        />
      )}
      <FormActions onSave={submitPanel} onDelete={deletePanel} />
    </>
  );

  return (
    <Screen
      title={t(panel ? 'health.panel.edit' : 'health.panel.add')}
      hasUnsavedChanges={formState.isDirty || unit !== initialUnit}
      footer={footer}
    >
      <FormDateField
        control={control}
        name="date"
        label={t('health.panel.date')}
        range={getLoggableRange(today)}
      />
      <UnitField
        label={t('health.panel.unit')}
        hint={t('health.panel.valuesHint')}
        units={LIPID_UNITS}
        value={unit}
        onChange={changeUnit}
      />
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        {LIPID_KEYS.map((key) => (
          <FormTextField
            key={key}
            control={control}
            name={key}
            label={getLipidName(key)}
            unit={getHealthUnitName(unit)}
            numeric="decimal"
            className={isCompact ? 'w-full' : 'w-2/5 grow'}
            onSubmitEditing={submitPanel}
          />
        ))}
      </View>
      <FormChoiceField
        control={control}
        name="isFasting"
        label={t('health.panel.fasting')}
        choices={[
          { value: true, label: t('health.panel.fastingChoices.yes') },
          { value: false, label: t('health.panel.fastingChoices.no') },
          { value: null, label: t('health.panel.fastingChoices.unknown') },
        ]}
      />
      <FormTextField control={control} name="note" label={t('health.panel.note')} multiline />
    </Screen>
  );
}

export function LipidPanelFormScreen({
  route,
}: StaticScreenProps<{ id?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordLoader
      table="lipidResults"
      id={route.params?.id}
      frame={Screen}
      title={t('health.panel.edit')}
    >
      {(panel) => <LipidPanelForm panel={panel} />}
    </RecordLoader>
  );
}
