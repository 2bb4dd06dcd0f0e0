import type { Food } from '@/domain/food/food';
import { findExcessComponents, getMaximumPer100g } from '@/domain/food/plausibility';
import type { NutrientKey, NutrientSet } from '@/domain/nutrients';
import { KCAL_PER_GRAM } from '@/domain/units';

import type { RecordOutcome } from '../buildReport';
import {
  ALCOHOL_PATTERN,
  ANIMAL_FOOD_PATTERN,
  CHOLESTEROL_RICH_PATTERN,
  ENERGY_TOLERANCE_FACTOR,
  IMITATION_PATTERN,
  MAXIMUM_IN_FORTIFIED_FOOD,
  MAX_CHOLESTEROL_MG,
  MAX_GRAMS_PER_MILLILITER,
  MAX_ORDINARY_CHOLESTEROL_MG,
  MAX_SODIUM_PER_SERVING_MG,
  MIN_ANIMAL_DISH_PROTEIN_G,
  ROUNDING_G,
  ROUNDING_KCAL,
  UNLIMITED_SODIUM_CATEGORIES,
} from './labelLimits';

/** Figures copied from a label or a menu, which, unlike USDA's own analyses, contain mistakes. */
export interface Label extends Pick<Food, 'name' | 'category' | 'basis' | 'nutrients'> {
  /** How many label servings make up the basis. Rounding errors per serving grow by this factor. */
  servingsPerBasis: number;
}

type NutrientCheck = (label: Label) => NutrientKey[];

const MACRONUTRIENTS = ['fatG', 'carbG', 'proteinG'] as const;
const FAT_COMPONENTS = ['satFatG', 'transFatG', 'polyFatG', 'monoFatG'] as const;

function getMaximum(key: NutrientKey, { basis }: Label): number {
  const isDenseLiquid = basis === '100ml' && ['carbG', 'sugarG', 'addedSugarG'].includes(key);
  return (
    MAXIMUM_IN_FORTIFIED_FOOD[key] ??
    getMaximumPer100g(key) * (isDenseLiquid ? MAX_GRAMS_PER_MILLILITER : 1)
  );
}

function calculateEnergy(nutrients: NutrientSet): number {
  return MACRONUTRIENTS.reduce((sum, key) => sum + (nutrients[key] ?? 0) * KCAL_PER_GRAM[key], 0);
}

function findAboveMaximum(label: Label): NutrientKey[] {
  if (label.basis === 'serving') return [];
  const keys = Object.keys(label.nutrients) as NutrientKey[];
  return keys.filter((key) => (label.nutrients[key] ?? 0) > getMaximum(key, label));
}

function findUnlikelyCholesterol({ name, basis, nutrients }: Label): NutrientKey[] {
  const isHigh =
    basis !== 'serving' && (nutrients.cholesterolMg ?? 0) > MAX_ORDINARY_CHOLESTEROL_MG;
  return isHigh && !CHOLESTEROL_RICH_PATTERN.test(name) ? ['cholesterolMg'] : [];
}

function findCholesterolWithoutSource({ name, nutrients, servingsPerBasis }: Label): NutrientKey[] {
  const { cholesterolMg = 0, proteinG = Infinity, fatG = Infinity } = nutrients;
  const { perProteinG, perFatG, labelRounding } = MAX_CHOLESTEROL_MG;
  const maximumMg = perProteinG * proteinG + perFatG * fatG + labelRounding * servingsPerBasis;
  return cholesterolMg > maximumMg && !CHOLESTEROL_RICH_PATTERN.test(name) ? ['cholesterolMg'] : [];
}

/** Menus put 0 where they have no figure. */
function findZeroCholesterolInMeat({
  name,
  category,
  nutrients,
  servingsPerBasis,
}: Label): NutrientKey[] {
  if (category !== 'restaurants' || nutrients.cholesterolMg !== 0) return [];
  const isAnimalDish =
    (nutrients.proteinG ?? 0) / servingsPerBasis >= MIN_ANIMAL_DISH_PROTEIN_G &&
    ANIMAL_FOOD_PATTERN.test(name) &&
    !IMITATION_PATTERN.test(name);
  return isAnimalDish ? ['cholesterolMg'] : [];
}

function findUnlikelySodium({ category, nutrients, servingsPerBasis }: Label): NutrientKey[] {
  const isHigh = (nutrients.sodiumMg ?? 0) / servingsPerBasis > MAX_SODIUM_PER_SERVING_MG;
  return isHigh && !UNLIMITED_SODIUM_CATEGORIES.has(category) ? ['sodiumMg'] : [];
}

/** A serving of cooking spray is so small that the label rounds pure oil to 0 g of fat. */
function findRoundedZeros({ category, servingsPerBasis, nutrients }: Label): NutrientKey[] {
  const isSpray = category === 'fatsAndOils' && servingsPerBasis >= 100 && nutrients.fatG === 0;
  return isSpray
    ? (['kcal', 'fatG', ...FAT_COMPONENTS] as const).filter((key) => nutrients[key] === 0)
    : [];
}

/** Carbohydrate is left out of the minimum, since fibre and sweeteners can have no energy. */
function findEnergyBelowMinimum({ nutrients, servingsPerBasis }: Label): NutrientKey[] {
  const { kcal = Infinity, fatG = 0, proteinG = 0 } = nutrients;
  const allowedKcal = ENERGY_TOLERANCE_FACTOR * kcal + ROUNDING_KCAL * servingsPerBasis;
  if (calculateEnergy({ fatG, proteinG }) <= allowedKcal) return [];
  if (kcal === 0) return ['kcal'];
  // Either side may be the mistake, so neither is kept.
  return ['kcal', calculateEnergy({ fatG }) > calculateEnergy({ proteinG }) ? 'fatG' : 'proteinG'];
}

/** Alcohol and vinegar have energy but are not macronutrients. */
function findEnergyAboveMaximum(label: Label): NutrientKey[] {
  const { name, category, nutrients, servingsPerBasis } = label;
  if (MACRONUTRIENTS.some((key) => nutrients[key] === undefined)) return [];
  const isExcessive =
    (nutrients.kcal ?? 0) > 2 * calculateEnergy(nutrients) + ROUNDING_KCAL * (servingsPerBasis + 2);
  const mayHoldAlcohol =
    category === 'drinks' || category === 'restaurants' || ALCOHOL_PATTERN.test(name);
  return isExcessive && !mayHoldAlcohol ? ['kcal', ...MACRONUTRIENTS] : [];
}

function findComponentsAboveTotal({ nutrients, servingsPerBasis }: Label): NutrientKey[] {
  return findExcessComponents(nutrients, ROUNDING_G * servingsPerBasis).map(
    ({ component }) => component,
  );
}

const CHECKS: [reason: string, findInvalidKeys: NutrientCheck][] = [
  ['impossible amount made unknown', findAboveMaximum],
  ['cholesterol too high for the food made unknown', findUnlikelyCholesterol],
  ['cholesterol too high for the protein and fat made unknown', findCholesterolWithoutSource],
  ['zero cholesterol in a meat dish made unknown', findZeroCholesterolInMeat],
  ['sodium too high for the serving made unknown', findUnlikelySodium],
  ['zeros from a tiny serving of oil made unknown', findRoundedZeros],
  ['part above its total made unknown', findComponentsAboveTotal],
  ['energy too low for the fat and protein made unknown', findEnergyBelowMinimum],
  ['energy too high for the macronutrients made unknown', findEnergyAboveMaximum],
];

/**
 * Tests for macronutrients that outweigh the food and yet agree with its energy. That is no typing
 * error in one figure but a wrong serving weight, which spoils every figure per 100 g.
 */
export function hasWrongServingWeight({ basis, nutrients, servingsPerBasis }: Label): boolean {
  const totalG = MACRONUTRIENTS.reduce((sum, key) => sum + (nutrients[key] ?? 0), 0);
  const toleranceG = Math.min(Math.max(1.5 * ROUNDING_G * servingsPerBasis, 10), 35);
  const maximumG = basis === '100ml' ? 100 * MAX_GRAMS_PER_MILLILITER : 100 + toleranceG;
  return (
    totalG > maximumG &&
    ENERGY_TOLERANCE_FACTOR * (nutrients.kcal ?? Infinity) > calculateEnergy(nutrients)
  );
}

/** Returns the label's nutrients without those that cannot be right. */
export function cleanLabelNutrients(label: Label, record: RecordOutcome): NutrientSet {
  let { nutrients } = label;
  for (const [reason, findInvalidKeys] of CHECKS) {
    const invalidKeys: string[] = findInvalidKeys({ ...label, nutrients });
    if (invalidKeys.length === 0) continue;
    record('corrected', reason);
    nutrients = Object.fromEntries(
      Object.entries(nutrients).filter(([key]) => !invalidKeys.includes(key)),
    );
  }
  return nutrients;
}
