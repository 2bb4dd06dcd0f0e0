import { isLowerBound, type NutrientTotal } from '@/domain/diary/totals';
import { NUTRIENTS, type NutrientKey } from '@/domain/nutrients';
import { formatMeasurement } from '@/domain/text/formatNumber';

import { i18n } from './i18n';

type OptionalAmount = number | null | undefined;

export function getNutrientName(key: NutrientKey): string {
  return i18n.t(`nutrients.names.${key}`);
}

/** Returns `186`, or a dash for an unknown amount. */
export function formatNutrientValue(key: NutrientKey, amount: OptionalAmount): string {
  if (typeof amount !== 'number') return i18n.t('common.unknownValue');
  return formatMeasurement(amount, NUTRIENTS[key].displayDecimals);
}

/** Returns `186 mg`, or a dash for an unknown amount. */
export function formatNutrient(key: NutrientKey, amount: OptionalAmount): string {
  const value = formatNutrientValue(key, amount);
  return typeof amount === 'number' ? `${value} ${NUTRIENTS[key].unit}` : value;
}

/** Returns `186 mg`, `at least 186 mg` when some foods lack the figure, or a dash. */
export function formatNutrientTotal(key: NutrientKey, total: NutrientTotal): string {
  const amount = formatNutrient(key, total.amount);
  return isLowerBound(total) ? i18n.t('nutrients.atLeast', { amount }) : amount;
}

/** Returns `2 foods have no figure`, or null for a complete total. */
export function formatUnknownFoods({ unknownCount }: NutrientTotal): string | null {
  return unknownCount > 0 ? i18n.t('nutrients.unknownFoods', { count: unknownCount }) : null;
}
