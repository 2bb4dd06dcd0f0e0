import type { DayRange } from '@/domain/days';
import { isMeasureUnit, type Amount } from '@/domain/food/amounts';
import { convertToShoppingMeasure, type ShoppingMeasure } from '@/domain/planning/shoppingAmounts';
import type { FoodShoppingItem, ShoppingItem } from '@/domain/planning/shoppingItem';
import { groupBySection, type ShoppingRow } from '@/domain/planning/shoppingList';
import { formatMeasurement } from '@/domain/text/formatNumber';
import type { UnitSystem } from '@/domain/units';

import { formatAmount, formatBrandedName, getUnitName } from './formatAmount';
import { formatDayRange } from './formatDayRange';
import { i18n } from './i18n';

function formatShoppingMeasure({ quantity, unit, bulkUnit }: ShoppingMeasure): string {
  if (bulkUnit) {
    return `${formatMeasurement(quantity, 2)} ${i18n.t(`shopping.bulkUnits.${bulkUnit}`)}`;
  }
  return `${formatMeasurement(quantity, quantity < 20 ? 1 : 0)} ${getUnitName(unit)}`;
}

/** A small share of a recipe gets more decimals, so that it does not read as 0. */
function formatScaledAmount(amount: Amount): string {
  return formatAmount(amount, amount.quantity < 0.01 ? 4 : 2);
}

/** Returns the amounts as planned, then their total weight or volume: `6 large · 300 g`. */
function formatFoodQuantity(
  { food, amounts, quantity }: FoodShoppingItem,
  unitSystem: UnitSystem,
): string {
  const plannedText = amounts.map(formatScaledAmount).join(' + ');
  const total = convertToShoppingMeasure(quantity, food.basis, unitSystem);
  // Drinks are sold by volume, so a weight in ounces would be misread as fluid ounces.
  const isDrinkInPortions =
    food.category === 'drinks' && amounts.every(({ unit }) => !isMeasureUnit(unit));
  if (total === null || (isDrinkInPortions && food.basis === '100g')) return plannedText;

  const measure = formatShoppingMeasure(total);
  if (amounts.every(({ unit }) => unit === total.unit)) return measure;
  const totalText = amounts.length > 1 ? i18n.t('shopping.item.total', { measure }) : measure;
  return `${plannedText} · ${totalText}`;
}

/** Returns how much to buy, or null if the item's name already says so. */
export function formatShoppingQuantity(item: ShoppingItem, unitSystem: UnitSystem): string | null {
  if (item.kind === 'food') return formatFoodQuantity(item, unitSystem);
  const multiplier = formatMeasurement(item.quantity, 2);
  return multiplier === '1' ? null : i18n.t('shopping.item.multiplier', { multiplier });
}

export function formatShoppingName(item: ShoppingItem): string {
  return item.kind === 'food' ? formatBrandedName(item.food) : item.name;
}

export function getSectionName(section: ShoppingItem['section']): string {
  return section === 'own' ? i18n.t('shopping.own.section') : i18n.t(`food.categories.${section}`);
}

function formatSharedLine(item: ShoppingItem, unitSystem: UnitSystem): string {
  const parts = [formatShoppingName(item), formatShoppingQuantity(item, unitSystem)];
  return `- ${parts.filter(Boolean).join(': ')}`;
}

/** Returns the unchecked rows as plain text, by section, and a count of the checked ones. */
export function formatShoppingList(
  { range, rows }: { range: DayRange | null; rows: readonly ShoppingRow[] },
  unitSystem: UnitSystem,
): string {
  const uncheckedRows = rows.filter((row) => !row.isChecked);
  const checkedCount = rows.length - uncheckedRows.length;
  const paragraphs = [
    [i18n.t('shopping.title'), ...(range ? [formatDayRange(range)] : [])],
    ...groupBySection(uncheckedRows).map((section) => [
      getSectionName(section.key),
      ...section.rows.map((row) => formatSharedLine(row, unitSystem)),
    ]),
  ];
  if (checkedCount > 0)
    paragraphs.push([i18n.t('shopping.share.omitted', { count: checkedCount })]);
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
