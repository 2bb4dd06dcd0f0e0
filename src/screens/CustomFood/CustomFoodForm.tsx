import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { FormTextField } from '@/components/fields/FormFields';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { FormActions } from '@/components/FormActions';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import type { Meal } from '@/domain/diary/meals';
import type { Food } from '@/domain/food/food';
import { LABEL_FORMATS, listMissingFigures, type LabelFormat } from '@/domain/label/figures';
import { createCustomFood, type LabelText } from '@/domain/label/label';
import { convertLabelText, omitEmptyFields } from '@/domain/label/labelText';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';

import { LabelFiguresCard, MissingFiguresCard } from './FigureCards';
import { labelFormSchema } from './labelForm';
import { ServingCard } from './ServingCard';
import { useCustomFoodEditor } from './useCustomFoodEditor';

interface CustomFoodFormProps {
  initialText: LabelText;
  /** The custom food to overwrite, or another food to save a copy of. */
  original?: Food;
  scannedBarcode?: string;
  meal: Meal | undefined;
}

export function CustomFoodForm({
  initialText,
  original,
  scannedBarcode,
  meal,
}: CustomFoodFormProps): ReactNode {
  const { t } = useTranslation();
  const isEditing = original?.source === 'custom';
  const { saveFood, deleteFood } = useCustomFoodEditor(isEditing ? original : null, meal);
  const form = useSchemaForm(labelFormSchema, initialText);
  const { control, setFocus } = form;
  const format = useWatch({ control, name: 'format' });

  const hasErrors = Object.keys(form.formState.errors).length > 0;
  const missingKeys = original ? listMissingFigures(original) : [];
  const newFoodTitle = t(original ? 'customFood.addFromLabel' : 'customFood.create');

  function changeFormat(newFormat: LabelFormat): void {
    if (newFormat === format) return;
    // An existing food's figures are right, so they are converted. A new food's figures were
    // copied from the pack under the wrong format, so they stay as typed.
    const text = original
      ? convertLabelText(form.getValues(), newFormat)
      : { ...form.getValues(), format: newFormat };
    form.reset(text, { keepDefaultValues: true, keepFieldsRef: true });
  }

  const submitFood = form.handleSubmit((label) =>
    saveFood({
      ...createCustomFood(label, original ?? { barcode: scannedBarcode }),
      labelText: omitEmptyFields(form.getValues()),
    }),
  );

  return (
    <Screen
      title={isEditing ? t('customFood.edit') : newFoodTitle}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <>
          {hasErrors && <Notice isError message={t('customFood.notSaved')} />}
          <FormActions onSave={submitFood} onDelete={deleteFood} />
        </>
      }
    >
      {missingKeys.length > 0 && (
        <MissingFiguresCard
          control={control}
          setFocus={setFocus}
          figureKeys={missingKeys}
          onSubmit={submitFood}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('customFood.name')}
        autoFocus={initialText.name === ''}
      />
      <FormTextField control={control} name="brand" label={t('customFood.brand')} />
      <FormTextField
        control={control}
        name="barcode"
        label={t('customFood.barcode')}
        inputMode="numeric"
      />
      <FieldFrame label={t('customFood.format.label')}>
        <SegmentedControl
          label={t('customFood.format.label')}
          choices={LABEL_FORMATS.map((value) => ({
            value,
            label: t(`customFood.format.${value}`),
          }))}
          value={format}
          onChange={changeFormat}
        />
      </FieldFrame>
      <ServingCard control={control} format={format} />
      <LabelFiguresCard control={control} setFocus={setFocus} excludedKeys={missingKeys} />
    </Screen>
  );
}
