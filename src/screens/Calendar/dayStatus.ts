import type { IconName } from '@/components/Icon';
import type { DayProgress } from '@/domain/diary/dayProgress';
import type { DayStatus } from '@/domain/diary/progress';
import { isLowerBound, type NutrientTotal } from '@/domain/diary/totals';
import { formatDay } from '@/locales/formatDay';
import {
  formatNutrientTotal,
  formatNutrientValue,
  formatUnknownFoods,
} from '@/locales/formatNutrient';
import { i18n } from '@/locales/i18n';
import type { ColorName } from '@/theme/tokens';

/** A partial day is neutral: the missing figures could put it on either side of the goal. */
export const STATUS_STYLES: Record<DayStatus, { color: ColorName; icon: IconName | null }> = {
  none: { color: 'textMuted', icon: null },
  under: { color: 'withinGoal', icon: 'check-bold' },
  over: { color: 'overGoal', icon: 'triangle' },
  partial: { color: 'textSecondary', icon: 'circle-half-full' },
  unknown: { color: 'textSecondary', icon: 'help' },
};

/** Returns a day's label for screen readers: `Monday 4 January 2027, Under goal, 186 mg`. */
export function describeDayProgress({ day, status, total }: DayProgress): string {
  const parts = [
    formatDay(day, 'full'),
    i18n.t(`diary.statuses.${status}`),
    total.amount !== null && formatNutrientTotal('cholesterolMg', total),
    formatUnknownFoods(total),
  ];
  return parts.filter(Boolean).join(', ');
}

/** Returns a day's cholesterol without its unit, marked if it is a lower bound. */
export function formatCellTotal(total: NutrientTotal): string {
  const amount = formatNutrientValue('cholesterolMg', total.amount);
  return isLowerBound(total) ? i18n.t('diary.calendar.lowerBound', { amount }) : amount;
}
