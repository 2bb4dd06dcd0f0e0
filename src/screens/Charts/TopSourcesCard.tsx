import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { AfterFirstPaint } from '@/components/AfterFirstPaint';
import { Card } from '@/components/Card';
import { BarRow } from '@/components/charts/BarRow';
import { Text } from '@/components/Text';
import { listTopSources, type NutrientSource } from '@/domain/intake/topSources';
import type { NutrientKey } from '@/domain/nutrients';
import { useChartNutrient } from '@/hooks/health/useCharts';
import { formatPercent, getSourceName } from '@/locales/formatIntake';
import { formatNutrient, getNutrientName } from '@/locales/formatNutrient';
import { getNutrientColor } from '@/theme/seriesColors';
import type { IntakeHistory } from '@/workflows/charts/histories';

import { SourceSwaps } from './SourceSwaps';

/** After a change of range, the other cards render before the search for swaps starts. */
const SWAP_DELAY_MS = 150;

function SourceRow({
  source,
  nutrientKey,
}: {
  source: NutrientSource;
  nutrientKey: NutrientKey;
}): ReactNode {
  const { t } = useTranslation();
  const amount = formatNutrient(nutrientKey, source.amount);
  return (
    <BarRow
      title={getSourceName(source.entry)}
      value={formatPercent(source.percent)}
      fill={source.percent / 100}
      color={getNutrientColor(nutrientKey)}
      note={t('trends.sources.detail', {
        count: source.entryCount,
        amount: source.isPartial ? t('nutrients.atLeast', { amount }) : amount,
      })}
    />
  );
}

export const TopSourcesCard = memo(function TopSourcesCard({
  history,
}: {
  history: IntakeHistory;
}): ReactNode {
  const { t } = useTranslation();
  const nutrientKey = useChartNutrient();
  const [settledStart] = useDebounce(history.range.start, SWAP_DELAY_MS);
  const sources = listTopSources(history.entries, nutrientKey);
  if (sources.length === 0) return null;

  return (
    <Card
      title={t('trends.sources.title')}
      action={
        <Text variant="label" color={getNutrientColor(nutrientKey)}>
          {getNutrientName(nutrientKey)}
        </Text>
      }
    >
      <View role="list" className="gap-4">
        {sources.map((source) => (
          <SourceRow key={source.id} source={source} nutrientKey={nutrientKey} />
        ))}
      </View>
      {settledStart === history.range.start && (
        <AfterFirstPaint>
          <SourceSwaps sources={sources} nutrientKey={nutrientKey} />
        </AfterFirstPaint>
      )}
    </Card>
  );
});
