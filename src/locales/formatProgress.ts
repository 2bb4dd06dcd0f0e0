import { calculateProgress, getDayStatus } from '@/domain/diary/progress';
import type { NutrientTotal } from '@/domain/diary/totals';
import { NUTRIENTS } from '@/domain/nutrients';
import { roundToDecimals } from '@/domain/text/formatNumber';

import { formatNutrient } from './formatNutrient';
import { i18n } from './i18n';

/** Returns `114 mg remaining` or `over by 36 mg`, as a bound if some foods lack the figure. */
export function formatCholesterolBalance(total: NutrientTotal, goalMg: number): string {
  const status = getDayStatus(total, goalMg);
  if (status === 'unknown') return i18n.t('diary.progress.unknown');

  const eatenMg = total.amount ?? 0;
  const isPartial = total.unknownCount > 0;
  if (status === 'over') {
    const amount = formatNutrient('cholesterolMg', calculateProgress(eatenMg, goalMg).excess);
    return i18n.t(isPartial ? 'diary.progress.overAtLeast' : 'diary.progress.over', { amount });
  }

  // Subtracts the displayed total, so that 46.5 of 300 reads as 47 and 253, not 47 and 254.
  const displayedMg = roundToDecimals(eatenMg, NUTRIENTS.cholesterolMg.displayDecimals);
  const amount = formatNutrient('cholesterolMg', calculateProgress(displayedMg, goalMg).remaining);
  return i18n.t(isPartial ? 'diary.progress.remainingAtMost' : 'diary.progress.remaining', {
    amount,
  });
}
