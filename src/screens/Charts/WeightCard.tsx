import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PeriodControl, useCardPeriod } from '@/components/charts/PeriodControl';
import { TimeSeriesChart } from '@/components/charts/TimeSeriesChart';
import { QueryView } from '@/components/QueryView';
import { Statistic, StatisticGrid } from '@/components/Statistic';
import { hasTrend } from '@/domain/charts/timeSeries';
import type { Period } from '@/domain/periods';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { useWeightHistory } from '@/hooks/health/useCharts';
import { formatDay } from '@/locales/formatDay';
import { formatWeight, formatWeightChange } from '@/locales/formatHealth';
import type { WeightHistory } from '@/workflows/charts/histories';
import { createWeightChart } from '@/workflows/charts/weightChart';

const WeightTrend = memo(function WeightTrend({ history }: { history: WeightHistory }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unitSystem = useUnitSystem();
  const chart = createWeightChart(history, unitSystem);
  const first = history.weighIns[0];
  const latest = history.weighIns.at(-1);

  return (
    <>
      {first && latest && (
        <StatisticGrid>
          <Statistic
            label={t('trends.weight.latest')}
            value={formatWeight(latest.kg, unitSystem)}
            note={formatDay(latest.date)}
          />
          {first !== latest && (
            <Statistic
              label={t('trends.weight.change')}
              value={formatWeightChange(first.kg, latest.kg, unitSystem)}
              note={t('trends.weight.since', { date: formatDay(first.date) })}
            />
          )}
        </StatisticGrid>
      )}
      <TimeSeriesChart chart={chart} />
      {!hasTrend(chart) && (
        <Button
          variant="tonal"
          label={t('trends.weight.add')}
          onPress={() => navigation.navigate('WeighIn')}
        />
      )}
    </>
  );
});

export const WeightCard = memo(function WeightCard({
  screenPeriod,
}: {
  screenPeriod: Period;
}): ReactNode {
  const { t } = useTranslation();
  const period = useCardPeriod(screenPeriod);
  const query = useWeightHistory(period.value);
  return (
    <Card title={t('measures.weight')}>
      <PeriodControl label={t('trends.weight.range')} {...period} />
      <QueryView query={query}>{(history) => <WeightTrend history={history} />}</QueryView>
    </Card>
  );
});
