import type { NutrientTotal } from '@/domain/diary/totals';
import type { NutrientKey } from '@/domain/nutrients';
import { formatNutrientTotal, getNutrientName } from '@/locales/formatNutrient';
import { i18n } from '@/locales/i18n';

/** The nutrients by which foods are compared at a glance. */
export const HEADLINE_NUTRIENT_KEYS = ['cholesterolMg', 'satFatG', 'kcal'] as const;

/** Returns screen reader text, with a word in place of the dash: `Cholesterol unknown`. */
export function describeNutrient(key: NutrientKey, total: NutrientTotal): string {
  const value =
    total.amount === null ? i18n.t('food.unknownNutrient') : formatNutrientTotal(key, total);
  return `${getNutrientName(key)} ${value}`;
}
