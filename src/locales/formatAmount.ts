import type { EntryContent } from '@/domain/diary/logEntry';
import {
  getBaseQuantity,
  getBaseUnit,
  isMeasureUnit,
  type Amount,
  type AmountUnit,
  type FoodAmount,
} from '@/domain/food/amounts';
import type { Food } from '@/domain/food/food';
import { formatNumber } from '@/domain/text/formatNumber';

import { pluralizePortionName } from './en/portionPlurals';
import { i18n } from './i18n';

export function getUnitName(unit: AmountUnit): string {
  return isMeasureUnit(unit) ? i18n.t(`food.units.${unit}`) : unit.name;
}

/** Returns the amount as chosen: `3 slices`, `0.25 cup` or `150 ml`. */
export function formatAmount({ quantity, unit }: Amount, maxDecimals = 3): string {
  const isPlural = !isMeasureUnit(unit) && quantity > 1;
  const name = isPlural ? pluralizePortionName(unit.name) : getUnitName(unit);
  const separator = /^\d/.test(name) ? ' × ' : ' ';
  return formatNumber(quantity, maxDecimals) + separator + name;
}

/** Returns the amount as chosen, followed by its weight or volume if known: `2 large · 100 g`. */
export function formatFoodAmount({ food, amount }: FoodAmount): string {
  const baseUnit = getBaseUnit(food.basis);
  if (baseUnit === null || baseUnit === amount.unit) return formatAmount(amount);

  const quantity = getBaseQuantity(amount);
  return `${formatAmount(amount)} · ${formatAmount({ quantity, unit: baseUnit }, quantity < 1 ? 3 : 1)}`;
}

export function getEntryName(entry: EntryContent): string {
  return entry.kind === 'food' ? entry.food.name : (entry.label ?? i18n.t('food.quickEntry'));
}

/** Returns the food's name, followed by its brand if it has one. */
export function formatBrandedName({ name, brand }: Food): string {
  return brand ? `${name} (${brand})` : name;
}
