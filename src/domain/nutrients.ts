import { z } from 'zod';

import { isJsonObject } from './jsonObject';

export type NutrientUnit = 'kcal' | 'g' | 'mg' | 'mcg';

export const NUTRIENT_GROUPS = ['fats', 'macronutrients', 'vitamins', 'minerals'] as const;
export type NutrientGroup = (typeof NUTRIENT_GROUPS)[number];

/** Whether a goal is an upper bound (`limit`) or a lower bound (`minimum`). */
export const GOAL_DIRECTIONS = ['limit', 'minimum'] as const;
export type GoalDirection = (typeof GOAL_DIRECTIONS)[number];

interface NutrientDefinition {
  unit: NutrientUnit;
  /** USDA nutrient numbers whose amounts add up to this nutrient. */
  usdaNumbers: readonly number[];
  group: NutrientGroup;
  direction: GoalDirection;
  displayDecimals: number;
}

function defineNutrient(
  unit: NutrientUnit,
  usdaNumbers: readonly number[],
  group: NutrientGroup,
  direction: GoalDirection,
  displayDecimals: number,
): NutrientDefinition {
  return { unit, usdaNumbers, group, direction, displayDecimals };
}

/** Every tracked nutrient, in display order. Labels are in `locales/en/nutrients.ts`. */
export const NUTRIENTS = {
  cholesterolMg: defineNutrient('mg', [601], 'fats', 'limit', 0),
  fatG: defineNutrient('g', [204], 'fats', 'limit', 1),
  satFatG: defineNutrient('g', [606], 'fats', 'limit', 1),
  transFatG: defineNutrient('g', [605], 'fats', 'limit', 1),
  polyFatG: defineNutrient('g', [646], 'fats', 'minimum', 1),
  monoFatG: defineNutrient('g', [645], 'fats', 'minimum', 1),
  omega3G: defineNutrient('g', [629, 621], 'fats', 'minimum', 2),

  kcal: defineNutrient('kcal', [208], 'macronutrients', 'limit', 0),
  proteinG: defineNutrient('g', [203], 'macronutrients', 'minimum', 1),
  carbG: defineNutrient('g', [205], 'macronutrients', 'minimum', 1),
  fiberG: defineNutrient('g', [291], 'macronutrients', 'minimum', 1),
  solubleFiberG: defineNutrient('g', [295], 'macronutrients', 'minimum', 1),
  sugarG: defineNutrient('g', [269], 'macronutrients', 'limit', 1),
  addedSugarG: defineNutrient('g', [539], 'macronutrients', 'limit', 1),
  waterG: defineNutrient('g', [255], 'macronutrients', 'minimum', 0),

  vitaminAMcg: defineNutrient('mcg', [320], 'vitamins', 'minimum', 0),
  vitaminCMg: defineNutrient('mg', [401], 'vitamins', 'minimum', 1),
  vitaminDMcg: defineNutrient('mcg', [328], 'vitamins', 'minimum', 1),
  vitaminEMg: defineNutrient('mg', [323], 'vitamins', 'minimum', 1),
  vitaminKMcg: defineNutrient('mcg', [430], 'vitamins', 'minimum', 1),
  thiaminMg: defineNutrient('mg', [404], 'vitamins', 'minimum', 2),
  riboflavinMg: defineNutrient('mg', [405], 'vitamins', 'minimum', 2),
  niacinMg: defineNutrient('mg', [406], 'vitamins', 'minimum', 1),
  pantothenicAcidMg: defineNutrient('mg', [410], 'vitamins', 'minimum', 2),
  vitaminB6Mg: defineNutrient('mg', [415], 'vitamins', 'minimum', 2),
  folateMcg: defineNutrient('mcg', [435], 'vitamins', 'minimum', 0),
  vitaminB12Mcg: defineNutrient('mcg', [418], 'vitamins', 'minimum', 2),
  cholineMg: defineNutrient('mg', [421], 'vitamins', 'minimum', 0),

  sodiumMg: defineNutrient('mg', [307], 'minerals', 'limit', 0),
  potassiumMg: defineNutrient('mg', [306], 'minerals', 'minimum', 0),
  calciumMg: defineNutrient('mg', [301], 'minerals', 'minimum', 0),
  ironMg: defineNutrient('mg', [303], 'minerals', 'minimum', 1),
  magnesiumMg: defineNutrient('mg', [304], 'minerals', 'minimum', 0),
  phosphorusMg: defineNutrient('mg', [305], 'minerals', 'minimum', 0),
  zincMg: defineNutrient('mg', [309], 'minerals', 'minimum', 1),
  copperMg: defineNutrient('mg', [312], 'minerals', 'minimum', 2),
  manganeseMg: defineNutrient('mg', [315], 'minerals', 'minimum', 2),
  seleniumMcg: defineNutrient('mcg', [317], 'minerals', 'minimum', 1),
} satisfies Record<string, NutrientDefinition>;

export type NutrientKey = keyof typeof NUTRIENTS;
export const NUTRIENT_KEYS = Object.keys(NUTRIENTS) as NutrientKey[];

/** Amounts by nutrient. An absent key means unknown, which is different from 0. */
export type NutrientSet = Partial<Record<NutrientKey, number>>;

export const nutrientKeySchema = z.enum(NUTRIENT_KEYS);

function isNutrientAmount(value: unknown): boolean {
  return typeof value === 'number' && Number.isFinite(value) && value >= 0;
}

function isNutrientSet(value: unknown): value is NutrientSet {
  return isJsonObject(value) && Object.values(value).every(isNutrientAmount);
}

/**
 * Accepts unrecognised keys so that nutrients added by a newer release are preserved. A sync or
 * restore checks millions of amounts, for which `z.record` is ten times slower.
 */
export const nutrientSetSchema: z.ZodType<NutrientSet> = z
  .unknown()
  .refine(isNutrientSet, 'Expected an object of non-negative numbers')
  .meta({ type: 'object', additionalProperties: { type: 'number', minimum: 0 } });

export function listNutrientKeys(group: NutrientGroup): NutrientKey[] {
  return NUTRIENT_KEYS.filter((key) => NUTRIENTS[key].group === group);
}

export function scaleNutrients(nutrients: NutrientSet, factor: number): NutrientSet {
  const scaled: NutrientSet = {};
  for (const key of NUTRIENT_KEYS) {
    const amount = nutrients[key];
    if (amount !== undefined) scaled[key] = amount * factor;
  }
  return scaled;
}
