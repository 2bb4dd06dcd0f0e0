import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TimeSeriesChart } from '@/components/charts/TimeSeriesChart';
import { Notice } from '@/components/Notice';
import { Statistic, StatisticGrid } from '@/components/Statistic';
import { isBaseGoalKey, type DailyGoal } from '@/domain/diary/goals';
import { averageNutrient, sumNutrientByDay } from '@/domain/diary/totals';
import type { Day } from '@/domain/days';
import { countGoalDays, filterAvailableGoals, resolveGoal } from '@/domain/intake/nutrientGoals';
import { isReferenceEstimated } from '@/domain/intake/referenceIntakes';
import type { NutrientKey } from '@/domain/nutrients';
import { useIsPremium, useRequirePremium } from '@/hooks/account/usePremium';
import { useChartNutrient } from '@/hooks/health/useCharts';
import { formatCompleteness } from '@/locales/formatIntake';
import { formatNutrient, formatNutrientTotal, getNutrientName } from '@/locales/formatNutrient';
import type { IntakeOverview } from '@/workflows/charts/histories';
import { createNutrientChart } from '@/workflows/charts/nutrientChart';

interface NutrientStatisticProps {
  history: IntakeOverview;
  nutrientKey: NutrientKey;
}

function AverageStatistic({ history, nutrientKey }: NutrientStatisticProps): ReactNode {
  const { t } = useTranslation();
  const average = averageNutrient(history.entries, nutrientKey, history.range.end);
  const noteLines = [
    average.dayCount > 0 && t('intake.coveredDays', { count: average.dayCount }),
    history.entries.length > 0 ? formatCompleteness(average) : t('trends.nothingLogged'),
  ];
  return (
    <Statistic
      label={t('trends.average')}
      value={formatNutrientTotal(nutrientKey, average)}
      note={noteLines.filter(Boolean).join('\n')}
    />
  );
}

function ReferenceStatistic({ history, nutrientKey }: NutrientStatisticProps): ReactNode {
  const { t } = useTranslation();
  const reference = history.references[nutrientKey];
  if (!reference) return null;
  const isEstimated = reference.kind !== 'limit' && isReferenceEstimated(history.profile);
  return (
    <Statistic
      label={t(`trends.referenceKinds.${reference.kind}`)}
      value={formatNutrient(nutrientKey, reference.amount)}
      note={isEstimated ? t('trends.references.estimated') : null}
    />
  );
}

export const NutrientCard = memo(function NutrientCard({
  history,
}: {
  history: IntakeOverview;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirePremium = useRequirePremium();
  const nutrientKey = useChartNutrient();
  const goals = filterAvailableGoals(history.goals, useIsPremium());

  const getGoal = (day: Day): DailyGoal | null => resolveGoal(goals, nutrientKey, day);
  const currentGoal = getGoal(history.range.end);
  const totals = sumNutrientByDay(history.entries, nutrientKey);
  const hasKnownDay = totals.some(({ amount }) => amount !== null);
  const lacksFigures = !hasKnownDay && totals.some(({ unknownCount }) => unknownCount > 0);

  return (
    <Card
      title={getNutrientName(nutrientKey)}
      action={
        <Button
          variant="tonal"
          icon="unfold-more-horizontal"
          label={t('trends.changeNutrient')}
          accessibilityLabel={t('trends.changeNutrientLabel')}
          onPress={() => navigation.navigate('ChartNutrient')}
        />
      }
    >
      <StatisticGrid>
        <AverageStatistic history={history} nutrientKey={nutrientKey} />
        {currentGoal && hasKnownDay ? (
          <Statistic
            label={t(`trends.goalDays.${currentGoal.direction}`)}
            value={t('trends.dayFraction', countGoalDays(totals, getGoal, currentGoal.direction))}
            note={t('trends.currentGoal', {
              amount: formatNutrient(nutrientKey, currentGoal.dailyTarget),
            })}
          />
        ) : (
          <ReferenceStatistic history={history} nutrientKey={nutrientKey} />
        )}
      </StatisticGrid>
      {lacksFigures ? (
        <Notice message={t('trends.noFigures')} />
      ) : (
        <TimeSeriesChart chart={createNutrientChart(nutrientKey, totals, goals, history.range)} />
      )}
      {!isBaseGoalKey(nutrientKey) && (
        <Button
          variant="tonal"
          icon="flag-outline"
          label={t(currentGoal ? 'nutrientGoals.change' : 'nutrientGoals.set')}
          onPress={() => requirePremium(() => navigation.navigate('NutrientGoal', { nutrientKey }))}
        />
      )}
    </Card>
  );
});
