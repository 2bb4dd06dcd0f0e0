import type { DailyGoal } from '@/domain/diary/goals';
import type { EntryContent } from '@/domain/diary/logEntry';
import type { NutrientTotal } from '@/domain/diary/totals';
import type { ReferenceIntake } from '@/domain/intake/referenceIntakes';
import type { NutrientKey } from '@/domain/nutrients';
import { formatMeasurement, formatNumber } from '@/domain/text/formatNumber';

import { formatBrandedName, getEntryName } from './formatAmount';
import { formatNutrient } from './formatNutrient';
import { i18n } from './i18n';

export function formatPercent(percent: number, maxDecimals = 0): string {
  return i18n.t('intake.percent', { value: formatMeasurement(percent, maxDecimals) });
}

/** Returns `3 of 120 foods have no figure`, or says that all or none have one. */
export function formatCompleteness({ amount, knownCount, unknownCount }: NutrientTotal): string {
  if (amount === null) return i18n.t('intake.noFigures');
  if (unknownCount === 0) return i18n.t('intake.complete');
  return i18n.t('intake.incomplete', {
    count: unknownCount,
    unknown: formatNumber(unknownCount),
    total: formatNumber(knownCount + unknownCount),
  });
}

/** Returns `Up to 300 mg` or `30 g or more`. */
export function formatGoal(key: NutrientKey, { dailyTarget, direction }: DailyGoal): string {
  return i18n.t(`intake.goalAmount.${direction}`, { amount: formatNutrient(key, dailyTarget) });
}

/** Returns `RDA 90 mg` or `Limit 2,300 mg`. */
export function formatReferenceIntake(key: NutrientKey, { kind, amount }: ReferenceIntake): string {
  return i18n.t('intake.reference', {
    kind: i18n.t(`intake.referenceKinds.${kind}`),
    amount: formatNutrient(key, amount),
  });
}

/** Returns the entry's name, followed by its brand if it has one. */
export function getSourceName(entry: EntryContent): string {
  return entry.kind === 'food' ? formatBrandedName(entry.food) : getEntryName(entry);
}
