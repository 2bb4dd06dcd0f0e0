import type { DailyAverage } from '@/domain/diary/totals';
import type { LipidResultData } from '@/domain/health/lipidResult';
import { NUTRIENTS, type NutrientKey } from '@/domain/nutrients';

import { formatDay } from './formatDay';
import { formatDifference } from './formatHealth';
import { formatFasting } from './formatLipid';
import { i18n } from './i18n';

/** Returns `4 Jan 2027 · Fasting`, or only the date if fasting is not stated. */
export function formatPanelCaption({ date, isFasting }: LipidResultData): string {
  return [formatDay(date), formatFasting(isFasting)].filter(Boolean).join(' · ');
}

/** Returns `−85 mg`, or null if either average is a lower bound: their difference is unknown. */
export function formatAverageChange(
  key: NutrientKey,
  before: DailyAverage,
  after: DailyAverage,
): string | null {
  if (before.amount === null || after.amount === null) return null;
  if (before.unknownCount + after.unknownCount > 0) return null;
  const { displayDecimals, unit } = NUTRIENTS[key];
  return `${formatDifference(before.amount, after.amount, displayDecimals)} ${unit}`;
}

/** Returns `Averages of 20 and 26 days · 2 foods have no figure` for one or two averages. */
export function formatAverageCoverage(averages: readonly DailyAverage[]): string | null {
  const [first, second] = averages;
  if (!first) return null;

  const firstCount = first.dayCount;
  const days = second
    ? i18n.t('health.comparison.pairedAverages', { firstCount, secondCount: second.dayCount })
    : i18n.t('health.comparison.singleAverage', { firstCount });
  const count = first.unknownCount + (second?.unknownCount ?? 0);
  return count === 0 ? days : `${days} · ${i18n.t('nutrients.unknownFoods', { count })}`;
}
