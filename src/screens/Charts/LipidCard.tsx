import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PeriodControl, useCardPeriod } from '@/components/charts/PeriodControl';
import { TimeSeriesChart } from '@/components/charts/TimeSeriesChart';
import { QueryView } from '@/components/QueryView';
import { Statistic, StatisticGrid } from '@/components/Statistic';
import { Text } from '@/components/Text';
import { hasTrend } from '@/domain/charts/timeSeries';
import { calculateLipidFigures } from '@/domain/health/lipidFigures';
import { getLipidUnit, LIPID_KEYS, type LipidResult } from '@/domain/health/lipidResult';
import type { Period } from '@/domain/periods';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { useLipidHistory } from '@/hooks/health/useCharts';
import { formatDay } from '@/locales/formatDay';
import { getHealthUnitName } from '@/locales/formatHealth';
import { formatLipidValue, getLipidName } from '@/locales/formatLipid';
import { LIPID_COLORS } from '@/theme/seriesColors';
import type { LipidHistory } from '@/workflows/charts/histories';
import { createLipidChart } from '@/workflows/charts/lipidChart';

function LatestPanel({ panel }: { panel: LipidResult }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const unit = getHealthUnitName(getLipidUnit(unitSystem));
  const figures = calculateLipidFigures(panel);
  return (
    <>
      <Text color="textMuted">
        {t('trends.lipids.latest', { date: formatDay(panel.date), unit })}
      </Text>
      <StatisticGrid>
        {LIPID_KEYS.map((key) => (
          <Statistic
            key={key}
            label={getLipidName(key, figures.isLdlCalculated)}
            labelColor={LIPID_COLORS[key]}
            value={formatLipidValue(key, figures[key], unitSystem)}
          />
        ))}
      </StatisticGrid>
    </>
  );
}

const LipidTrend = memo(function LipidTrend({ history }: { history: LipidHistory }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chart = createLipidChart(history, useUnitSystem());
  const latestPanel = history.panels.at(-1);
  return (
    <>
      {latestPanel && <LatestPanel panel={latestPanel} />}
      <TimeSeriesChart chart={chart} />
      {!hasTrend(chart) && (
        <Button
          variant="tonal"
          label={t('trends.lipids.add')}
          onPress={() => navigation.navigate('LipidPanelForm')}
        />
      )}
    </>
  );
});

export const LipidCard = memo(function LipidCard({
  screenPeriod,
}: {
  screenPeriod: Period;
}): ReactNode {
  const { t } = useTranslation();
  // Panels are months apart, so the screen's period rarely holds two.
  const period = useCardPeriod(screenPeriod, 'all');
  const query = useLipidHistory(period.value);
  return (
    <Card title={t('trends.lipids.title')}>
      <PeriodControl label={t('trends.lipids.range')} {...period} />
      <QueryView query={query}>{(history) => <LipidTrend history={history} />}</QueryView>
    </Card>
  );
});
