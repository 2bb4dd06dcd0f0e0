import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormChoiceField, FormDateField, FormTextField } from '@/components/fields/FormFields';
import { FormActions } from '@/components/FormActions';
import { Screen } from '@/components/layout/Screen';
import { RecordLoader } from '@/components/RecordLoader';
import { getLoggableRange } from '@/domain/days';
import { MEDICINE_KINDS, type Medicine } from '@/domain/health/medicine';
import { useRecordEditor } from '@/hooks/database/useRecordEditor';
import { useToday } from '@/hooks/diary/useDays';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';

import { createMedicineFormSchema, getMedicineFormValues } from './medicineFormSchema';

function MedicineForm({ medicine }: { medicine: Medicine | null }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const dateRange = getLoggableRange(today);
  const { saveAndClose, deleteAndClose } = useRecordEditor('medicines', medicine?.id);
  const { control, formState, handleSubmit, watch } = useSchemaForm(
    createMedicineFormSchema(today),
    getMedicineFormValues(medicine, today),
  );
  const stopDate = watch('stopDate');

  const submitMedicine = handleSubmit((data) =>
    saveAndClose(data, t('health.medicine.saved', { name: data.name })),
  );
  const deleteMedicine =
    medicine && (() => deleteAndClose(t('health.medicine.deleted', { name: medicine.name })));

  return (
    <Screen
      title={t(medicine ? 'health.medicine.edit' : 'health.medicine.add')}
      hasUnsavedChanges={formState.isDirty}
      footer={<FormActions onSave={submitMedicine} onDelete={deleteMedicine} />}
    >
      <FormChoiceField
        control={control}
        name="kind"
        label={t('health.medicine.kind')}
        choices={MEDICINE_KINDS.map((kind) => ({
          value: kind,
          label: t(`measures.medicineKinds.${kind}`),
        }))}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('health.medicine.name')}
        placeholder={t('health.medicine.namePlaceholder')}
        autoCorrect={false}
        onSubmitEditing={() => submitMedicine()}
      />
      <FormTextField
        control={control}
        name="dose"
        label={t('health.medicine.dose')}
        placeholder={t('health.medicine.dosePlaceholder')}
        hint={t('health.medicine.doseHint')}
        onSubmitEditing={() => submitMedicine()}
      />
      <FormDateField
        control={control}
        name="startDate"
        label={t('health.medicine.startDate')}
        range={dateRange}
      />
      <FormChoiceField
        control={control}
        name="stopDate"
        label={t('health.medicine.status')}
        choices={[
          { value: null, label: t('health.medicine.taking') },
          { value: stopDate ?? today, label: t('health.medicine.stopped') },
        ]}
      />
      {stopDate !== null && (
        <FormDateField
          control={control}
          name="stopDate"
          label={t('health.medicine.stopDate')}
          range={dateRange}
        />
      )}
    </Screen>
  );
}

export function MedicineFormScreen({
  route,
}: StaticScreenProps<{ id?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordLoader
      table="medicines"
      id={route.params?.id}
      frame={Screen}
      title={t('health.medicine.edit')}
    >
      {(medicine) => <MedicineForm medicine={medicine} />}
    </RecordLoader>
  );
}
