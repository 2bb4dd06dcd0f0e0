import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { FormTextField } from '@/components/fields/FormFields';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import type { Meal } from '@/domain/diary/meals';
import type { Food } from '@/domain/food/food';
import { LABEL_FORMATS, listMissingFigures, type LabelFormat } from '@/domain/label/figures';
import { createCustomFood, type LabelText } from '@/domain/label/label';
import { convertLabelText, omitEmptyFields } from '@/domain/label/labelText';
import { markAfterSave, useCloseScreen } from '@/hooks/useCloseScreen';
import { useSaveRecord } from '@/hooks/useRecords';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useServices } from '@/hooks/useServices';

import { DeleteFoodButton } from './DeleteFoodButton';
import { LabelFiguresCard, MissingFiguresCard } from './FigureCards';
import { labelFormSchema } from './labelForm';
import { ServingCard } from './ServingCard';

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
  const navigation = useNavigation();
  const { database } = useServices();
  const closeScreen = useCloseScreen();
  const saveFood = useSaveRecord('foods');
  const form = useSchemaForm(labelFormSchema, initialText);
  const { control, setFocus } = form;
  const format = useWatch({ control, name: 'format' });

  const isEditing = original?.source === 'custom';
  const [foodId] = useState(() => (isEditing ? original.id : database.createId()));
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

  const submitFood = form.handleSubmit(async (label) => {
    const data = {
      ...createCustomFood(label, original ?? { barcode: scannedBarcode }),
      labelText: omitEmptyFields(form.getValues()),
    };
    if (!(await saveFood({ id: foodId, data }, t('customFood.saved', { name: data.name })))) return;
    if (meal) {
      navigation.dispatch(markAfterSave(StackActions.popTo('FoodDetail', { foodId, meal })));
    } else {
      closeScreen();
    }
  });

  return (
    <Screen
      title={isEditing ? t('customFood.edit') : newFoodTitle}
      actions={isEditing && <DeleteFoodButton food={original} />}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t('common.save')} onPress={submitFood} />}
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
