import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormChoiceField, FormTextField } from '@/components/fields/FormFields';
import { FormActions } from '@/components/FormActions';
import { Sheet } from '@/components/layout/Sheet';
import { RecordLoader } from '@/components/RecordLoader';
import { MET_RANGE, type Exercise } from '@/domain/exercise/exercise';
import { createNumberField, createTextField } from '@/domain/text/fieldSchemas';
import { formatFieldNumber } from '@/domain/text/formatNumber';
import { useRecordEditor } from '@/hooks/database/useRecordEditor';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';

const MAX_NAME_LENGTH = 80;

/** A value within each customary class: light is under 3 MET, and vigorous from 6. */
const EFFORT_METS = { light: 2.5, moderate: 4.5, vigorous: 8 };
const EFFORTS = ['light', 'moderate', 'vigorous'] as const;

const formSchema = z.object({
  name: createTextField(MAX_NAME_LENGTH),
  met: createNumberField(MET_RANGE),
});

interface CustomExerciseFormProps {
  exercise: Exercise | null;
  initialName: string;
}

function CustomExerciseForm({ exercise, initialName }: CustomExerciseFormProps): ReactNode {
  const { t } = useTranslation();
  const { saveAndClose, deleteAndClose } = useRecordEditor('exercises', exercise?.id);
  const { control, formState, handleSubmit } = useSchemaForm(formSchema, {
    name: exercise?.name ?? initialName,
    met: formatFieldNumber(exercise?.met ?? EFFORT_METS.moderate),
  });

  const submitExercise = handleSubmit((data) =>
    saveAndClose(data, t('exercise.custom.saved', { name: data.name })),
  );
  const deleteExercise =
    exercise && (() => deleteAndClose(t('exercise.deleted', { name: exercise.name })));

  return (
    <Sheet
      title={t(exercise ? 'exercise.custom.edit' : 'exercise.custom.create')}
      hasUnsavedChanges={formState.isDirty}
      footer={<FormActions onSave={submitExercise} onDelete={deleteExercise} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('exercise.custom.name')}
        autoFocus={!exercise}
        onSubmitEditing={() => submitExercise()}
      />
      <FormChoiceField
        control={control}
        name="met"
        label={t('exercise.custom.effort')}
        choices={EFFORTS.map((effort) => ({
          value: formatFieldNumber(EFFORT_METS[effort]),
          label: t(`exercise.custom.efforts.${effort}`),
        }))}
      />
      <FormTextField
        control={control}
        name="met"
        label={t('exercise.custom.met')}
        hint={t('exercise.custom.metHint')}
        numeric="decimal"
        onSubmitEditing={() => submitExercise()}
      />
    </Sheet>
  );
}

export function CustomExerciseSheet({
  route,
}: StaticScreenProps<{ id?: string; name?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordLoader
      table="exercises"
      id={route.params?.id}
      frame={Sheet}
      title={t('exercise.custom.edit')}
    >
      {(exercise) => (
        <CustomExerciseForm exercise={exercise} initialName={route.params?.name ?? ''} />
      )}
    </RecordLoader>
  );
}
