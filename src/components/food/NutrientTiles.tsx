import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EntryContent } from '@/domain/diary/logEntry';
import { sumNutrient, type NutrientTotal } from '@/domain/diary/totals';
import { NUTRIENTS, type NutrientKey } from '@/domain/nutrients';
import { useLayout } from '@/hooks/ui/useLayout';
import { formatNutrientValue, getNutrientName } from '@/locales/formatNutrient';
import { getNutrientColor } from '@/theme/seriesColors';

import { Text } from '../Text';
import { describeNutrient, HEADLINE_NUTRIENT_KEYS } from './headlineNutrients';

function NutrientTile(props: { nutrientKey: NutrientKey; total: NutrientTotal }): ReactNode {
  const { nutrientKey, total } = props;
  const { amount, unknownCount } = total;
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  return (
    <View
      accessible
      role="group"
      aria-label={describeNutrient(nutrientKey, total)}
      className={`items-center gap-0.5 rounded-row bg-field py-2.5 ${isCompact ? 'w-full flex-row-reverse flex-wrap justify-between px-3' : 'flex-1 justify-end px-1'}`}
    >
      <Text variant="figure" className="text-center">
        {amount !== null && unknownCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('diary.progress.atLeast') + (isCompact ? ' ' : '\n')}
          </Text>
        )}
        {formatNutrientValue(nutrientKey, amount)}
        {amount !== null && (
          <Text variant="strong" color="textSecondary">
            {' '}
            {NUTRIENTS[nutrientKey].unit}
          </Text>
        )}
      </Text>
      <Text variant="label" color={getNutrientColor(nutrientKey)} className="text-center">
        {getNutrientName(nutrientKey)}
      </Text>
    </View>
  );
}

/** The cholesterol, saturated fat and calories in `entries`. */
export function NutrientTiles({ entries }: { entries: readonly EntryContent[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {HEADLINE_NUTRIENT_KEYS.map((key) => (
        <NutrientTile key={key} nutrientKey={key} total={sumNutrient(entries, key)} />
      ))}
    </View>
  );
}
