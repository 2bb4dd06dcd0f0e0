import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { BarRow } from '@/components/charts/BarRow';
import { Text } from '@/components/Text';
import { listTopSources } from '@/domain/intake/topSources';
import { useChartNutrient } from '@/hooks/useCharts';
import { formatPercent, getSourceName } from '@/locales/formatIntake';
import { formatNutrient, getNutrientName } from '@/locales/formatNutrient';
import { getNutrientColor } from '@/theme/seriesColors';
import type { IntakeHistory } from '@/workflows/charts/histories';

export const TopSourcesCard = memo(function TopSourcesCard({
  history,
}: {
  history: IntakeHistory;
}): ReactNode {
  const { t } = useTranslation();
  const nutrientKey = useChartNutrient();
  const color = getNutrientColor(nutrientKey);
  const sources = listTopSources(history.entries, nutrientKey);
  if (sources.length === 0) return null;

  return (
    <Card
      title={t('trends.sources.title')}
      action={
        <Text variant="label" color={color}>
          {getNutrientName(nutrientKey)}
        </Text>
      }
    >
      <View role="list" className="gap-4">
        {sources.map(({ id, entry, entryCount, amount, percent }) => (
          <BarRow
            key={id}
            title={getSourceName(entry)}
            value={formatPercent(percent)}
            fill={percent / 100}
            color={color}
            note={t('trends.sources.detail', {
              count: entryCount,
              amount: formatNutrient(nutrientKey, amount),
            })}
          />
        ))}
      </View>
    </Card>
  );
});
