import type { NutrientKey } from '@/domain/nutrients';
import { formatNutrient, getNutrientName } from '@/locales/formatNutrient';
import { i18n } from '@/locales/i18n';

/** The nutrients by which foods are compared at a glance. */
export const HEADLINE_NUTRIENT_KEYS = ['cholesterolMg', 'satFatG', 'kcal'] as const;

/** Returns screen reader text, with a word in place of the dash: `Cholesterol unknown`. */
export function describeNutrient(key: NutrientKey, amount: number | undefined): string {
  const value = amount === undefined ? i18n.t('food.unknownNutrient') : formatNutrient(key, amount);
  return `${getNutrientName(key)} ${value}`;
}
