import type { Food } from '@/domain/food/food';
import { findExcessComponents, getMaximumPer100g } from '@/domain/food/plausibility';
import type { NutrientKey, NutrientSet } from '@/domain/nutrients';
import { KCAL_PER_GRAM } from '@/domain/units';

import type { RecordOutcome } from '../buildReport';

/** Figures copied from a label or a menu, which, unlike USDA's own analyses, contain mistakes. */
export interface Label extends Pick<Food, 'name' | 'category' | 'basis' | 'nutrients'> {
  /** How many label servings make up the basis. Rounding errors per serving grow by this factor. */
  servingsPerBasis: number;
}

type NutrientCheck = (label: Label) => NutrientKey[];

const MACRONUTRIENTS = ['fatG', 'carbG', 'proteinG'] as const;
const FAT_COMPONENTS = ['satFatG', 'transFatG', 'polyFatG', 'monoFatG'] as const;

/** Labels round grams to 1 and energy to 10 kcal at the coarsest. */
const ROUNDING_G = 1;
const ROUNDING_KCAL = 10;
/** Honey is the densest food that is measured by volume. */
const MAX_GRAMS_PER_MILLILITER = 1.45;

/** Amounts per 100 g far above the most fortified foods, reached only by confusing g, mg and mcg. */
const MAXIMUM_IN_FORTIFIED_FOOD: NutrientSet = {
  vitaminAMcg: 40_000,
  vitaminDMcg: 1000,
  vitaminEMg: 1000,
  vitaminKMcg: 5000,
  thiaminMg: 100,
  riboflavinMg: 100,
  niacinMg: 1000,
  pantothenicAcidMg: 500,
  vitaminB6Mg: 200,
  folateMcg: 20_000,
  vitaminB12Mcg: 5000,
  vitaminCMg: 15_000,
  cholineMg: 5000,
  calciumMg: 12_000,
  ironMg: 200,
  magnesiumMg: 5000,
  phosphorusMg: 12_000,
  zincMg: 200,
  copperMg: 50,
  manganeseMg: 200,
  seleniumMcg: 3000,
};

/** Outside these foods, nothing in SR28 has more than 400 mg of cholesterol per 100 g. */
const CHOLESTEROL_RICH_PATTERN =
  /egg|yolk|omelet|brain|liver|p[aâ]t[eé]|kidney|giblet|gizzard|caviar|\broe\b|fish|shrimp|squid|anchov|salmon|huevo|[oœ]e?uf|foie/i;
const MAX_ORDINARY_CHOLESTEROL_MG = 600;

function getMaximum(key: NutrientKey, { basis }: Label): number {
  const isDenseLiquid = basis === '100ml' && ['carbG', 'sugarG', 'addedSugarG'].includes(key);
  return (
    MAXIMUM_IN_FORTIFIED_FOOD[key] ??
    getMaximumPer100g(key) * (isDenseLiquid ? MAX_GRAMS_PER_MILLILITER : 1)
  );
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
  const allowedKcal = 1.5 * kcal + ROUNDING_KCAL * servingsPerBasis;
  if (fatG * KCAL_PER_GRAM.fatG + proteinG * KCAL_PER_GRAM.proteinG <= allowedKcal) return [];
  if (kcal === 0) return ['kcal'];
  // Either side may be the mistake, so neither is kept.
  return [
    'kcal',
    fatG * KCAL_PER_GRAM.fatG > proteinG * KCAL_PER_GRAM.proteinG ? 'fatG' : 'proteinG',
  ];
}

function findComponentsAboveTotal({ nutrients, servingsPerBasis }: Label): NutrientKey[] {
  return findExcessComponents(nutrients, ROUNDING_G * servingsPerBasis).map(
    ({ component }) => component,
  );
}

const CHECKS: [reason: string, findInvalidKeys: NutrientCheck][] = [
  ['impossible amount made unknown', findAboveMaximum],
  ['cholesterol too high for the food made unknown', findUnlikelyCholesterol],
  ['zeros from a tiny serving of oil made unknown', findRoundedZeros],
  ['part above its total made unknown', findComponentsAboveTotal],
  ['energy too low for the fat and protein made unknown', findEnergyBelowMinimum],
];

/** Tests whether fat, carbohydrate and protein fit in the weight that they are stated for. */
export function isWeightConsistent({ basis, nutrients, servingsPerBasis }: Label): boolean {
  if (basis === 'serving') return true;
  const totalG = MACRONUTRIENTS.reduce((sum, key) => sum + (nutrients[key] ?? 0), 0);
  const toleranceG = Math.min(Math.max(1.5 * ROUNDING_G * servingsPerBasis, 10), 35);
  return totalG <= (basis === '100ml' ? 100 * MAX_GRAMS_PER_MILLILITER : 100 + toleranceG);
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
