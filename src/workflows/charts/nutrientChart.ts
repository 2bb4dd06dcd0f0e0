import {
  listGoalSteps,
  type ChartPoint,
  type GoalLine,
  type TimeSeries,
} from '@/domain/charts/timeSeries';
import type { DayRange } from '@/domain/days';
import type { DailyGoal, Goal } from '@/domain/diary/goals';
import type { DailyTotal } from '@/domain/diary/totals';
import { resolveGoal } from '@/domain/intake/nutrientGoals';
import { NUTRIENTS, type NutrientKey } from '@/domain/nutrients';
import {
  formatNutrient,
  formatNutrientTotal,
  formatUnknownFoods,
  getNutrientName,
} from '@/locales/formatNutrient';
import { i18n } from '@/locales/i18n';
import { getNutrientColor } from '@/theme/seriesColors';
import type { ColorName } from '@/theme/tokens';

function listPoints(key: NutrientKey, totals: readonly DailyTotal[]): ChartPoint[] {
  return totals.flatMap((total): ChartPoint[] => {
    const { date, amount: value, unknownCount } = total;
    if (value === null) return [];
    if (unknownCount === 0) return [{ date, value }];
    const formatText = (): string =>
      `${formatNutrientTotal(key, total)} (${formatUnknownFoods(total)})`;
    return [{ date, value, formatText, isInexact: true }];
  });
}

function formatGoalLabel(
  key: NutrientKey,
  latestGoal: DailyGoal | null,
  hasChanged: boolean,
): string {
  if (!latestGoal) return i18n.t('intake.endedGoal');
  const amount = formatNutrient(key, latestGoal.dailyTarget);
  return i18n.t(hasChanged ? 'intake.changedGoal' : `intake.goalLine.${latestGoal.direction}`, {
    amount,
  });
}

function listGoalLines(
  key: NutrientKey,
  goals: readonly Goal[],
  range: DayRange,
): GoalLine<ColorName>[] {
  const steps = listGoalSteps(range, (day) => resolveGoal(goals, key, day)?.dailyTarget ?? null);
  if (steps.length === 0) return [];

  const label = formatGoalLabel(key, resolveGoal(goals, key, range.end), steps.length > 1);
  return [{ label, color: 'textSecondary', steps }];
}

/** A nutrient's daily totals against the goal of each day. */
export function createNutrientChart(
  key: NutrientKey,
  totals: readonly DailyTotal[],
  goals: readonly Goal[],
  range: DayRange,
): TimeSeries<ColorName> {
  return {
    title: getNutrientName(key),
    unit: NUTRIENTS[key].unit,
    range,
    isDaily: true,
    series: [
      {
        label: i18n.t('intake.dailyTotal'),
        color: getNutrientColor(key),
        points: listPoints(key, totals),
      },
    ],
    goals: listGoalLines(key, goals, range),
    inexactLabel: i18n.t('intake.partialDay'),
    formatValue: (value) => formatNutrient(key, value),
  };
}
