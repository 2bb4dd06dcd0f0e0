import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { FormTextField } from '@/components/fields/FormFields';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { measureUnitSchema } from '@/domain/food/amounts';
import type { LabelFormat } from '@/domain/label/figures';
import { useLayout } from '@/hooks/ui/useLayout';
import { getUnitName } from '@/locales/formatAmount';

import type { LabelControl } from './labelForm';

interface ServingCardProps {
  control: LabelControl;
  format: LabelFormat;
}

export function ServingCard({ control, format }: ServingCardProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const units = measureUnitSchema.options.map((value) => ({ value, label: getUnitName(value) }));
  return (
    <Card title={t(`customFood.serving.title.${format}`)}>
      <View className={`gap-3 ${isCompact ? '' : 'flex-row'}`}>
        <FormTextField
          control={control}
          name="servingQuantity"
          label={t('customFood.serving.quantity')}
          numeric="fraction"
          className={isCompact ? '' : 'w-[28%]'}
        />
        <FormTextField
          control={control}
          name="servingName"
          label={t('customFood.serving.name')}
          placeholder={t('customFood.serving.namePlaceholder')}
          autoCapitalize="none"
          className={isCompact ? '' : 'flex-1'}
        />
      </View>
      <Controller
        control={control}
        name="sizeUnit"
        render={({ field }) => (
          <>
            <FormTextField
              control={control}
              name="servingSize"
              label={t('customFood.serving.size')}
              placeholder={t('customFood.serving.sizePlaceholder')}
              unit={getUnitName(field.value)}
              numeric="fraction"
            />
            <SegmentedControl
              label={t('customFood.serving.sizeUnit')}
              choices={units}
              value={field.value}
              onChange={field.onChange}
            />
          </>
        )}
      />
    </Card>
  );
}
