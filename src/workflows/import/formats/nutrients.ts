import { NUTRIENT_KEYS, NUTRIENTS, type NutrientKey, type NutrientSet } from '@/domain/nutrients';
import type { NumberRange } from '@/domain/text/fieldSchemas';
import { KILOJOULES_PER_KCAL } from '@/domain/units';
import { nutrients as englishText } from '@/locales/en/nutrients';

import type { Unit } from '../headerText';
import type { Row } from '../row';
import type { ColumnNames, Field } from '../tableFormat';

/**
 * Other trackers' names, beside the app's own. A plain "Omega-3" is deliberately absent: it includes
 * plant ALA, whereas the app's figure is EPA + DHA.
 */
const OTHER_NAMES: Partial<Record<NutrientKey, string[]>> = {
  fatG: ['Fat'],
  satFatG: ['Saturated'],
  transFatG: ['Trans-Fats'],
  polyFatG: ['Polyunsaturated'],
  monoFatG: ['Monounsaturated'],
  kcal: ['Energy'],
  carbG: ['Carbohydrates', 'Carbs'],
  fiberG: ['Fiber'],
  solubleFiberG: ['Soluble Fiber'],
  sugarG: ['Sugar'],
  thiaminMg: ['B1 (Thiamine)'],
  riboflavinMg: ['B2 (Riboflavin)'],
  niacinMg: ['B3 (Niacin)'],
  pantothenicAcidMg: ['B5 (Pantothenic Acid)'],
  vitaminB6Mg: ['B6 (Pyridoxine)'],
  vitaminB12Mcg: ['B12 (Cobalamin)'],
};

const UNITS_BY_NUTRIENT = new Map(NUTRIENT_KEYS.map((key) => [key, NUTRIENTS[key].unit]));
const MICROGRAMS_PER_UNIT: Partial<Record<Unit, number>> = { g: 1e6, mg: 1e3, mcg: 1 };
/** An IU of vitamin A or E has no fixed mass, as it depends on the vitamin's form. */
const VITAMIN_D_MCG_PER_IU = 0.025;
const AMOUNT_RANGE: NumberRange = { min: 0, max: 1e8 };

/** Without a unit, a vitamin or other mineral may be a percentage of the Daily Value. */
function hasImpliedUnit(key: NutrientKey): boolean {
  const { group } = NUTRIENTS[key];
  return (
    group === 'fats' || group === 'macronutrients' || ['sodiumMg', 'potassiumMg'].includes(key)
  );
}

/** Returns the multiplier from `unit` to the nutrient's own unit, or null if there is none. */
function getUnitFactor(key: NutrientKey, unit: Unit | null): number | null {
  if (unit === UNITS_BY_NUTRIENT.get(key)) return 1;
  const ownUnit = NUTRIENTS[key].unit;
  if (unit === null) return hasImpliedUnit(key) ? 1 : null;
  if (key === 'kcal' && unit === 'kj') return 1 / KILOJOULES_PER_KCAL;
  if (key === 'vitaminDMcg' && unit === 'iu') return VITAMIN_D_MCG_PER_IU;
  const [sourceMcg, targetMcg] = [MICROGRAMS_PER_UNIT[unit], MICROGRAMS_PER_UNIT[ownUnit]];
  return sourceMcg && targetMcg ? sourceMcg / targetMcg : null;
}

export const NUTRIENT_COLUMNS: ColumnNames = Object.fromEntries(
  NUTRIENT_KEYS.map((key) => [key, [englishText.names[key], ...(OTHER_NAMES[key] ?? [])]]),
);

export function acceptsNutrientUnit(field: Field, unit: Unit | null): boolean {
  return !(field in NUTRIENTS) || getUnitFactor(field as NutrientKey, unit) !== null;
}

/** Returns the amount in the nutrient's own unit, or null if it is unknown. */
export function readNutrient(row: Row, key: NutrientKey, prefixLength = 0): number | null {
  const measurement = row.readMeasurement(key, prefixLength);
  if (!measurement) return null;
  const factor = getUnitFactor(key, measurement.unit) ?? row.skip('unsupportedUnit', key);
  return row.checkRange(key, measurement.value * factor, AMOUNT_RANGE);
}

/** Returns the amounts that the row gives. */
export function readNutrients(row: Row): NutrientSet {
  const amounts: NutrientSet = {};
  for (const key of NUTRIENT_KEYS) {
    const amount = readNutrient(row, key);
    if (amount !== null) amounts[key] = amount;
  }
  return amounts;
}
