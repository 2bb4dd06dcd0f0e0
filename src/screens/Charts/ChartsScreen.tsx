import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodControl } from '@/components/charts/PeriodControl';
import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { QueryView } from '@/components/QueryView';
import type { Period } from '@/domain/periods';
import { useIntakeOverview } from '@/hooks/health/useCharts';
import { useLayout } from '@/hooks/ui/useLayout';
import type { IntakeOverview } from '@/workflows/charts/histories';

import { LipidCard } from './LipidCard';
import { MacroCard } from './MacroCard';
import { NutrientCard } from './NutrientCard';
import { ReferenceIntakeCard } from './ReferenceIntakeCard';
import { SaturatedFatCard } from './SaturatedFatCard';
import { TopSourcesCard } from './TopSourcesCard';
import { WeightCard } from './WeightCard';

const PERIODS: Period[] = ['week', 'month', 'quarter'];

/** Keeps a period's data loaded, so that choosing it does not wait for the database. */
function PeriodPrefetch({ period }: { period: Period }): ReactNode {
  useIntakeOverview(period);
  return null;
}

const ChartCards = memo(function ChartCards({
  history,
  period,
}: {
  history: IntakeOverview;
  period: Period;
}): ReactNode {
  const { hasTwoColumns } = useLayout();
  // The first two cards fill a phone's screen, so the rest render after those have painted.
  const deferredHistory = useDeferredValue<IntakeOverview | null>(history, null);
  const deferredPeriod = useDeferredValue(period);

  const energyCards = deferredHistory && (
    <>
      <SaturatedFatCard history={deferredHistory} />
      <MacroCard history={deferredHistory} />
    </>
  );
  const bodyCards = deferredHistory && (
    <>
      <LipidCard screenPeriod={deferredPeriod} />
      <WeightCard screenPeriod={deferredPeriod} />
    </>
  );

  return (
    <>
      <Columns
        primary={
          <>
            <NutrientCard history={history} />
            {hasTwoColumns && bodyCards}
          </>
        }
        secondary={
          <>
            <TopSourcesCard history={history} />
            {energyCards}
            {!hasTwoColumns && bodyCards}
          </>
        }
      />
      {deferredHistory && <ReferenceIntakeCard history={deferredHistory} />}
    </>
  );
});

export function ChartsScreen(): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>('week');
  const query = useIntakeOverview(period);
  const canPrefetch = query.isFetched && !query.isFetching;
  return (
    <Screen isWide title={t('shell.tabs.Charts')}>
      <PeriodControl
        label={t('dateRange.label')}
        periods={PERIODS}
        value={period}
        onChange={setPeriod}
      />
      <QueryView query={query}>
        {(history) => <ChartCards history={history} period={period} />}
      </QueryView>
      {canPrefetch && PERIODS.map((value) => <PeriodPrefetch key={value} period={value} />)}
    </Screen>
  );
}
