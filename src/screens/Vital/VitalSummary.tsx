import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PeriodControl } from '@/components/charts/PeriodControl';
import { TimeSeriesChart } from '@/components/charts/TimeSeriesChart';
import { TargetStatusLabel } from '@/components/health/TargetStatusLabel';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { VitalHistory } from '@/db/vitalReadings';
import type { DayRange } from '@/domain/days';
import { getVitalStatus } from '@/domain/health/vitals';
import { getPeriodRange, type Period } from '@/domain/periods';
import { useRequirePremium } from '@/hooks/account/usePremium';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { useToday } from '@/hooks/diary/useDays';
import { formatDay } from '@/locales/formatDay';
import { formatVital, formatVitalTarget } from '@/locales/formatHealth';
import { createVitalChart } from '@/workflows/health/vitalChart';

const PERIODS: Period[] = ['month', 'quarter', 'year', 'all'];

interface VitalTrendProps {
  history: VitalHistory;
  /** From the first reading to the latest. */
  fullRange: DayRange;
}

function VitalTrend({ history, fullRange }: VitalTrendProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const unitSystem = useUnitSystem();
  const [period, setPeriod] = useState<Period>('all');
  const range = period === 'all' ? fullRange : getPeriodRange(period, today);
  const chart = createVitalChart(history, range, unitSystem);

  return (
    <>
      <PeriodControl
        label={t('vitals.chartRange')}
        periods={PERIODS}
        value={period}
        onChange={setPeriod}
      />
      <TimeSeriesChart chart={chart} />
      {chart.omittedCount > 0 && (
        <Notice message={t('vitals.otherUnit', { count: chart.omittedCount })} />
      )}
    </>
  );
}

export function VitalSummary({ history }: { history: VitalHistory }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirePremium = useRequirePremium();
  const unitSystem = useUnitSystem();
  const { vital, readings, target } = history;
  const first = readings[0];
  const latest = readings.at(-1);
  const status = latest && target && getVitalStatus(latest, target);

  function openTarget(): void {
    navigation.navigate('VitalTarget', { vital });
  }

  return (
    <Card className="mb-4">
      <View accessible className="gap-0.5">
        {latest && (
          <>
            <Text color="textMuted">{t('vitals.latest', { date: formatDay(latest.date) })}</Text>
            <Text variant="heading">{formatVital(latest, unitSystem)}</Text>
          </>
        )}
        {status ? <TargetStatusLabel status={status} /> : null}
        <Text color="textSecondary">
          {target
            ? t('health.target', { amount: formatVitalTarget(target, unitSystem) })
            : t('vitals.target.none')}
        </Text>
        {latest && target && !status && (
          <Text color="textMuted">{t('vitals.target.otherUnit')}</Text>
        )}
      </View>
      {first && latest && (
        <VitalTrend history={history} fullRange={{ start: first.date, end: latest.date }} />
      )}
      <Button
        variant="tonal"
        icon="flag-outline"
        label={t(target ? 'vitals.target.edit' : 'vitals.target.add')}
        onPress={target ? openTarget : () => requirePremium(openTarget)}
      />
    </Card>
  );
}
