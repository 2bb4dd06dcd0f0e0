import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/fields/FormFields';
import { FormActions } from '@/components/FormActions';
import { Screen } from '@/components/layout/Screen';
import { QueryView } from '@/components/QueryView';
import { Text } from '@/components/Text';
import type { HealthTargetEdit, HealthTargets } from '@/domain/health/targets';
import { useRequirePremium } from '@/hooks/account/usePremium';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { useHealthTargets, useSaveHealthTargets } from '@/hooks/health/useHealthTargets';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';

import { listTargetFields } from './targetFields';

function HealthTargetsForm({ targets }: { targets: HealthTargets }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const requirePremium = useRequirePremium();
  const saveHealthTargets = useSaveHealthTargets();
  const closeScreen = useCloseScreen();
  const [fields] = useState(() => listTargetFields(targets, unitSystem));
  const { control, formState, handleSubmit, getValues } = useSchemaForm(
    z.object(Object.fromEntries(fields.map(({ key, schema }) => [key, schema]))),
    Object.fromEntries(fields.map(({ key, initialText }) => [key, initialText])),
  );
  const storedFields = fields.filter(({ key }) => key in targets);

  async function saveAndClose(edits: HealthTargetEdit[], toastMessage: string): Promise<void> {
    if (await saveHealthTargets(edits, toastMessage)) closeScreen();
  }

  const saveTargets = handleSubmit((values) => {
    // A field's text is rounded, so an unedited target keeps its stored value.
    const editedFields = fields.filter(({ key, initialText }) => getValues(key) !== initialText);
    const edits = editedFields.map(({ key }) => ({ key, value: values[key] ?? null }));
    return saveAndClose(edits, t('vitals.targets.saved'));
  });

  function deleteTargets(): Promise<void> {
    const edits = storedFields.map(({ key }) => ({ key, value: null }));
    return saveAndClose(edits, t('vitals.targets.deleted'));
  }

  return (
    <Screen
      title={t('vitals.targets.title')}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <FormActions
          onSave={() => requirePremium(saveTargets)}
          onDelete={storedFields.length > 0 ? deleteTargets : null}
        />
      }
    >
      <Text color="textSecondary">{t('vitals.targets.introduction')}</Text>
      {fields.map(({ key, label, unit }) => (
        <FormTextField
          key={key}
          control={control}
          name={key}
          label={label}
          unit={unit}
          numeric="decimal"
          onSubmitEditing={() => requirePremium(saveTargets)}
        />
      ))}
    </Screen>
  );
}

export function HealthTargetsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useHealthTargets();
  if (query.data) return <HealthTargetsForm targets={query.data} />;
  return (
    <Screen title={t('vitals.targets.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
