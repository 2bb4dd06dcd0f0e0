import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { BarRow } from '@/components/charts/BarRow';
import type { Day } from '@/domain/days';
import type { Goal } from '@/domain/diary/goals';
import type { LogEntry } from '@/domain/diary/logEntry';
import { calculateProgress, getDayStatus } from '@/domain/diary/progress';
import { sumNutrient, type NutrientTotal } from '@/domain/diary/totals';
import {
  isThresholdCrossed,
  listPremiumGoals,
  type NutrientGoal,
} from '@/domain/intake/nutrientGoals';
import { useIsPremium } from '@/hooks/account/usePremium';
import {
  formatNutrient,
  formatNutrientValue,
  formatUnknownFoods,
  getNutrientName,
} from '@/locales/formatNutrient';
import { formatGoalBalance } from '@/locales/formatProgress';
import { BAR_COLORS } from '@/theme/seriesColors';
import type { ColorName } from '@/theme/tokens';

const EMPTY_DAY_TOTAL: NutrientTotal = { amount: 0, knownCount: 0, unknownCount: 0 };

function getBarColor(total: NutrientTotal, goal: NutrientGoal): ColorName {
  if (goal.direction === 'limit') return BAR_COLORS[getDayStatus(total, goal.dailyTarget)];
  return isThresholdCrossed(total.amount ?? 0, goal) ? 'withinGoal' : 'textSecondary';
}

function GoalProgressRow({
  goal,
  entries,
}: {
  goal: NutrientGoal;
  entries: readonly LogEntry[];
}): ReactNode {
  const { t } = useTranslation();
  const { nutrientKey, dailyTarget } = goal;
  const total = entries.length > 0 ? sumNutrient(entries, nutrientKey) : EMPTY_DAY_TOTAL;
  const unknownFoods = total.amount === null ? null : formatUnknownFoods(total);
  const balance = total.amount === null ? t('intake.noFigures') : formatGoalBalance(total, goal);
  const fraction = `${formatNutrientValue(nutrientKey, total.amount)} / ${formatNutrient(nutrientKey, dailyTarget)}`;
  return (
    <BarRow
      title={getNutrientName(nutrientKey)}
      value={unknownFoods ? t('nutrients.atLeast', { amount: fraction }) : fraction}
      fill={total.amount === null ? null : calculateProgress(total.amount, dailyTarget).fill}
      color={getBarColor(total, goal)}
      note={[balance, unknownFoods].filter(Boolean).join(' · ')}
    />
  );
}

interface NutrientGoalsSectionProps {
  day: Day;
  entries: readonly LogEntry[];
  goals: readonly Goal[];
}

export function NutrientGoalsSection({
  day,
  entries,
  goals,
}: NutrientGoalsSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dayGoals = useIsPremium() ? listPremiumGoals(goals, day) : [];
  if (dayGoals.length === 0) return null;

  return (
    <Card
      title={t('nutrientGoals.title')}
      action={
        <Button
          variant="text"
          className="-my-3 -mr-3"
          label={t('common.edit')}
          accessibilityLabel={t('nutrientGoals.editLabel')}
          onPress={() => navigation.navigate('NutrientGoals')}
        />
      }
    >
      <View role="list" className="gap-4">
        {dayGoals.map((goal) => (
          <GoalProgressRow key={goal.nutrientKey} goal={goal} entries={entries} />
        ))}
      </View>
    </Card>
  );
}
