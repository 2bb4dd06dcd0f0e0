import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/fields/FormFields';
import { Heading, Text } from '@/components/Text';
import {
  getFigureUnit,
  listOtherFigureKeys,
  PRINTED_FIGURE_KEYS,
  type FigureKey,
} from '@/domain/label/figures';
import { isVolumeUnit } from '@/domain/label/label';
import { useLayout } from '@/hooks/ui/useLayout';
import { getUnitName } from '@/locales/formatAmount';
import { getFigureName } from '@/locales/formatLabel';

import type { LabelControl } from './labelForm';

interface FormProps {
  control: LabelControl;
  setFocus(key: FigureKey): void;
}

interface FigureFieldsProps extends FormProps {
  figureKeys: readonly FigureKey[];
  autoFocus?: boolean;
  /** Called by Enter in the last field. In the others, Enter moves to the next field. */
  onSubmit?(): unknown;
}

/** Returns the amount that the figures describe: `Per serving (28 g)` or `Per 100 ml`. */
function useReferenceTitle(control: LabelControl): string {
  const { t } = useTranslation();
  const [format, size, unit] = useWatch({ control, name: ['format', 'servingSize', 'sizeUnit'] });
  if (format === 'eu') {
    return t('customFood.per100', { unit: getUnitName(isVolumeUnit(unit) ? 'ml' : 'g') });
  }
  return size === ''
    ? t('customFood.perServing')
    : t('customFood.perSizedServing', { size, unit: getUnitName(unit) });
}

function FigureFields({
  control,
  setFocus,
  figureKeys,
  autoFocus,
  onSubmit,
}: FigureFieldsProps): ReactNode {
  const { isCompact } = useLayout();

  function getEnterKeyProps(nextKey: FigureKey | undefined): TextInputProps {
    return nextKey
      ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextKey) }
      : { enterKeyHint: 'done', onSubmitEditing: () => onSubmit?.() };
  }

  return (
    <View className="-mx-1 flex-row flex-wrap gap-y-3">
      {figureKeys.map((key, index) => (
        <FormTextField
          key={key}
          control={control}
          name={key}
          label={getFigureName(key)}
          unit={getFigureUnit(key)}
          numeric="decimal"
          autoFocus={autoFocus && index === 0}
          {...getEnterKeyProps(figureKeys[index + 1])}
          className={`px-1 ${isCompact ? 'w-full' : 'w-1/2 min-w-[150px] grow'}`}
        />
      ))}
    </View>
  );
}

/** Puts the figures that a product lacks at the top of the form, so correcting it is quick. */
export function MissingFiguresCard(props: FigureFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={useReferenceTitle(props.control)}>
      <FigureFields autoFocus {...props} />
      <Text color="textMuted">{t('customFood.correctionHint')}</Text>
    </Card>
  );
}

export function LabelFiguresCard({
  excludedKeys,
  ...form
}: FormProps & { excludedKeys: readonly FigureKey[] }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const format = useWatch({ control, name: 'format' });
  const printedKeys = PRINTED_FIGURE_KEYS[format].filter((key) => !excludedKeys.includes(key));
  const otherKeys = listOtherFigureKeys(format).filter((key) => !excludedKeys.includes(key));

  // A filled field is never hidden, because it is saved and may have an error to show.
  const hasOtherFigures = useWatch({ control, name: otherKeys }).some(Boolean);
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasOtherFigures && !isExpanded) setIsExpanded(true);

  return (
    <Card title={useReferenceTitle(control)}>
      <Text color="textMuted">{t('customFood.emptyIsUnknown')}</Text>
      <FigureFields figureKeys={printedKeys} {...form} />
      {otherKeys.includes('cholesterolMg') && (
        <Text color="textMuted">{t('customFood.noCholesterolLine')}</Text>
      )}
      {isExpanded ? (
        <>
          <Heading className="mt-2">{t('customFood.otherNutrients')}</Heading>
          <FigureFields figureKeys={otherKeys} {...form} />
        </>
      ) : (
        <Button
          variant="tonal"
          icon="chevron-down"
          label={t('customFood.otherNutrients')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
