import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/fields/FormFields';
import { QUICK_CHOLESTEROL_RANGE } from '@/domain/diary/logEntry';
import { MAX_FOOD_NAME_LENGTH } from '@/domain/food/food';
import { NUTRIENTS } from '@/domain/nutrients';
import { createNumberField, createOptionalTextField } from '@/domain/text/fieldSchemas';
import { getNutrientName } from '@/locales/formatNutrient';

export const quickEntryFormSchema = z.object({
  quickCholesterolMg: createNumberField(QUICK_CHOLESTEROL_RANGE),
  label: createOptionalTextField(MAX_FOOD_NAME_LENGTH),
});

type FormSchema = typeof quickEntryFormSchema;

interface QuickEntryFieldsProps {
  control: Control<z.input<FormSchema>, unknown, z.output<FormSchema>>;
  autoFocus?: boolean;
  onSubmit(): void;
}

/** The fields of `quickEntryFormSchema`. */
export function QuickEntryFields({
  control,
  autoFocus,
  onSubmit,
}: QuickEntryFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="quickCholesterolMg"
        label={getNutrientName('cholesterolMg')}
        unit={NUTRIENTS.cholesterolMg.unit}
        numeric="decimal"
        autoFocus={autoFocus}
        onSubmitEditing={() => onSubmit()}
      />
      <FormTextField
        control={control}
        name="label"
        label={t('quickEntry.label')}
        placeholder={t('quickEntry.labelPlaceholder')}
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
