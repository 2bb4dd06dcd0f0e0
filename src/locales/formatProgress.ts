import type { NutrientGoal } from '@/domain/intake/nutrientGoals';
import { calculateProgress, getDayStatus } from '@/domain/diary/progress';
import type { NutrientTotal } from '@/domain/diary/totals';
import { NUTRIENTS } from '@/domain/nutrients';
import { roundToDecimals } from '@/domain/text/formatNumber';

import { formatNutrient } from './formatNutrient';
import { i18n } from './i18n';

/** Returns `114 mg remaining`, `over by 36 mg` or `8 g to go`, as a bound if some foods lack the figure. */
export function formatGoalBalance(total: NutrientTotal, goal: NutrientGoal): string {
  const { nutrientKey, dailyTarget, direction } = goal;
  const eaten = total.amount ?? 0;
  const isPartial = total.unknownCount > 0;
  const { excess, remaining } = calculateProgress(eaten, dailyTarget);
  if (direction === 'minimum' && remaining === 0) return i18n.t('nutrientGoals.reached');
  if (excess > 0) {
    const amount = formatNutrient(nutrientKey, excess);
    return i18n.t(isPartial ? 'diary.progress.overAtLeast' : 'diary.progress.over', { amount });
  }

  // Subtracts the displayed total, so that 46.5 of 300 reads as 47 and 253, not 47 and 254.
  const displayed = roundToDecimals(eaten, NUTRIENTS[nutrientKey].displayDecimals);
  const amount = formatNutrient(nutrientKey, calculateProgress(displayed, dailyTarget).remaining);
  if (direction === 'minimum')
    return i18n.t(isPartial ? 'nutrientGoals.toGoAtMost' : 'nutrientGoals.toGo', { amount });
  return i18n.t(isPartial ? 'diary.progress.remainingAtMost' : 'diary.progress.remaining', {
    amount,
  });
}

export function formatCholesterolBalance(total: NutrientTotal, goalMg: number): string {
  if (getDayStatus(total, goalMg) === 'unknown') return i18n.t('diary.progress.unknown');
  return formatGoalBalance(total, {
    nutrientKey: 'cholesterolMg',
    dailyTarget: goalMg,
    direction: 'limit',
  });
}
