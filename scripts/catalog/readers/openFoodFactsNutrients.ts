import {
  NUTRIENTS,
  type NutrientKey,
  type NutrientSet,
  type NutrientUnit,
} from '@/domain/nutrients';
import { KILOJOULES_PER_KCAL, SODIUM_MG_PER_SALT_G } from '@/domain/units';

import type { GetField } from '../files/csvTable';
import { parseAmount } from '../files/parseAmount';

const COLUMNS: [NutrientKey, string][] = [
  ['kcal', 'energy-kcal_100g'],
  ['fatG', 'fat_100g'],
  ['satFatG', 'saturated-fat_100g'],
  ['transFatG', 'trans-fat_100g'],
  ['polyFatG', 'polyunsaturated-fat_100g'],
  ['monoFatG', 'monounsaturated-fat_100g'],
  ['cholesterolMg', 'cholesterol_100g'],
  ['proteinG', 'proteins_100g'],
  ['carbG', 'carbohydrates_100g'],
  ['fiberG', 'fiber_100g'],
  ['solubleFiberG', 'soluble-fiber_100g'],
  ['sugarG', 'sugars_100g'],
  ['addedSugarG', 'added-sugars_100g'],
  ['vitaminAMcg', 'vitamin-a_100g'],
  ['vitaminCMg', 'vitamin-c_100g'],
  ['vitaminDMcg', 'vitamin-d_100g'],
  ['vitaminEMg', 'vitamin-e_100g'],
  ['vitaminKMcg', 'vitamin-k_100g'],
  ['thiaminMg', 'vitamin-b1_100g'],
  ['riboflavinMg', 'vitamin-b2_100g'],
  ['niacinMg', 'vitamin-pp_100g'],
  ['pantothenicAcidMg', 'pantothenic-acid_100g'],
  ['vitaminB6Mg', 'vitamin-b6_100g'],
  ['folateMcg', 'vitamin-b9_100g'],
  ['vitaminB12Mcg', 'vitamin-b12_100g'],
  ['cholineMg', 'choline_100g'],
  ['sodiumMg', 'sodium_100g'],
  ['potassiumMg', 'potassium_100g'],
  ['calciumMg', 'calcium_100g'],
  ['ironMg', 'iron_100g'],
  ['magnesiumMg', 'magnesium_100g'],
  ['phosphorusMg', 'phosphorus_100g'],
  ['zincMg', 'zinc_100g'],
  ['copperMg', 'copper_100g'],
  ['manganeseMg', 'manganese_100g'],
  ['seleniumMcg', 'selenium_100g'],
];

/** The export gives every weight in grams, cholesterol and vitamins included. */
export const UNITS_PER_SOURCE_UNIT: Record<NutrientUnit, number> = {
  kcal: 1,
  g: 1,
  mg: 1e3,
  mcg: 1e6,
};

const SUBSTITUTES: Partial<Record<NutrientKey, [column: string, divisor: number]>> = {
  kcal: ['energy_100g', KILOJOULES_PER_KCAL],
  sodiumMg: ['salt_100g', UNITS_PER_SOURCE_UNIT.mg / SODIUM_MG_PER_SALT_G],
  carbG: ['carbohydrates-total_100g', 1],
};

/** The nutrients that labels must show in the US, the UK and the EU alike. */
const MANDATORY_NUTRIENTS = new Set<NutrientKey>([
  'kcal',
  'fatG',
  'satFatG',
  'carbG',
  'sugarG',
  'proteinG',
  'sodiumMg',
]);

/** Tests whether an amount has at most three significant digits, as printed figures do. */
function isRoundNumber(amount: number): boolean {
  return Math.abs(Number(amount.toPrecision(3)) / amount - 1) < 1e-6;
}

function readAmount(getField: GetField, key: NutrientKey, column: string): number | undefined {
  const amount = parseAmount(getField(column));
  const substitute = SUBSTITUTES[key];
  if (amount !== undefined || !substitute) return amount;
  const [substituteColumn, divisor] = substitute;
  const substituteAmount = parseAmount(getField(substituteColumn));
  return substituteAmount === undefined ? undefined : substituteAmount / divisor;
}

export function hasMandatoryNutrients(nutrients: NutrientSet): boolean {
  return [...MANDATORY_NUTRIENTS].every((key) => nutrients[key] !== undefined);
}

/**
 * Returns the label's nutrients per 100 g or ml. In some rows the export fills the gaps in the label
 * with estimates from the ingredient list; those rows have water and galactose, which no label lists.
 * There an optional nutrient is kept only if it is a round, non-zero number per serving.
 */
export function readOpenFoodFactsNutrients(
  getField: GetField,
  servingSize: number | undefined,
): NutrientSet {
  const hasEstimates = getField('water_100g') !== '' && getField('galactose_100g') !== '';
  const nutrients: NutrientSet = {};
  for (const [key, column] of COLUMNS) {
    const amount = readAmount(getField, key, column);
    if (amount === undefined) continue;
    const isPrinted =
      !hasEstimates ||
      MANDATORY_NUTRIENTS.has(key) ||
      (servingSize !== undefined && isRoundNumber(amount * servingSize));
    if (isPrinted)
      nutrients[key] = Number((amount * UNITS_PER_SOURCE_UNIT[NUTRIENTS[key].unit]).toPrecision(4));
  }
  return nutrients;
}
