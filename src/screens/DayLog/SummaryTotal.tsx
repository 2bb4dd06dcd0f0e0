import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { LogEntry } from '@/domain/diary/logEntry';
import { calculateProgress } from '@/domain/diary/progress';
import { sumNutrient } from '@/domain/diary/totals';
import { NUTRIENTS, type NutrientKey } from '@/domain/nutrients';
import { formatNumber } from '@/domain/text/formatNumber';
import { useLayout } from '@/hooks/ui/useLayout';
import {
  formatNutrient,
  formatNutrientValue,
  formatUnknownFoods,
  getNutrientName,
} from '@/locales/formatNutrient';
import { getNutrientColor } from '@/theme/seriesColors';

interface SummaryTotalProps {
  nutrientKey: NutrientKey;
  entries: readonly LogEntry[];
  target?: number;
}

export function SummaryTotal({ nutrientKey, entries, target }: SummaryTotalProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const color = getNutrientColor(nutrientKey);
  const total = sumNutrient(entries, nutrientKey);
  const amount = entries.length === 0 ? 0 : total.amount;
  const unknownFoods = formatUnknownFoods(total);
  const hasTarget = target !== undefined;

  return (
    <View accessible className={`px-2 ${isCompact ? 'w-full' : 'w-1/2'}`}>
      <Text variant="label" color={color}>
        {getNutrientName(nutrientKey)}
      </Text>
      <Text variant="title">
        {amount !== null && unknownFoods && (
          <Text variant="caption" color="textMuted">
            {t('diary.progress.atLeast')}{' '}
          </Text>
        )}
        {hasTarget ? formatNutrientValue(nutrientKey, amount) : formatNutrient(nutrientKey, amount)}
        {hasTarget && (
          <Text variant="caption" color="textMuted">
            {' '}
            {t('diary.summary.ofTarget', {
              target: formatNumber(target),
              unit: NUTRIENTS[nutrientKey].unit,
            })}
          </Text>
        )}
      </Text>
      {/* The height is reserved, so that logging a food does not move the controls below. */}
      <View className="mt-auto min-h-4 justify-center">
        {unknownFoods && (
          <Text variant="caption" color="textMuted">
            {unknownFoods}
          </Text>
        )}
        {!unknownFoods && hasTarget && (
          <ProgressBar
            fill={calculateProgress(amount ?? 0, target).fill}
            color={color}
            height={4}
          />
        )}
      </View>
    </View>
  );
}
