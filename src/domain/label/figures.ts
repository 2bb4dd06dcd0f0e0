import type { Food } from '../food/food';
import { NUTRIENT_KEYS, NUTRIENTS, type NutrientKey } from '../nutrients';
import { KILOJOULES_PER_KCAL, SODIUM_MG_PER_SALT_G } from '../units';

/** A `us` label gives its figures per serving; a UK or `eu` label per 100 g or 100 ml. */
export const LABEL_FORMATS = ['us', 'eu'] as const;
export type LabelFormat = (typeof LABEL_FORMATS)[number];

/** The figures that UK and EU labels print in place of a nutrient: nutrient = figure × factor. */
export const EQUIVALENT_FIGURES = {
  energyKj: { nutrientKey: 'kcal', factor: 1 / KILOJOULES_PER_KCAL, unit: 'kJ' },
  saltG: { nutrientKey: 'sodiumMg', factor: SODIUM_MG_PER_SALT_G, unit: 'g' },
} as const;

type EquivalentFigureKey = keyof typeof EQUIVALENT_FIGURES;
const EQUIVALENT_FIGURE_KEYS = Object.keys(EQUIVALENT_FIGURES) as EquivalentFigureKey[];

/** One line of a nutrition label. */
export type FigureKey = NutrientKey | EquivalentFigureKey;
export const FIGURE_KEYS: FigureKey[] = [...NUTRIENT_KEYS, ...EQUIVALENT_FIGURE_KEYS];

/** The main lines of each format, in printed order. */
export const PRINTED_FIGURE_KEYS: Record<LabelFormat, FigureKey[]> = {
  us: [
    'kcal',
    'fatG',
    'satFatG',
    'transFatG',
    'polyFatG',
    'monoFatG',
    'cholesterolMg',
    'sodiumMg',
    'carbG',
    'fiberG',
    'solubleFiberG',
    'sugarG',
    'addedSugarG',
    'proteinG',
  ],
  eu: [
    'energyKj',
    'kcal',
    'fatG',
    'satFatG',
    'monoFatG',
    'polyFatG',
    'carbG',
    'sugarG',
    'fiberG',
    'proteinG',
    'saltG',
  ],
};

const CORRECTABLE_KEYS = ['cholesterolMg', 'satFatG'] as const;

export function isEquivalentFigure(key: FigureKey): key is EquivalentFigureKey {
  return key in EQUIVALENT_FIGURES;
}

export function getFigureUnit(key: FigureKey): string {
  return isEquivalentFigure(key) ? EQUIVALENT_FIGURES[key].unit : NUTRIENTS[key].unit;
}

/** Returns the nutrients that `format` has no main line for. Salt is the line for sodium. */
export function listOtherFigureKeys(format: LabelFormat): FigureKey[] {
  return NUTRIENT_KEYS.filter(
    (key) => key !== 'sodiumMg' && !PRINTED_FIGURE_KEYS[format].includes(key),
  );
}

export function listFigureKeys(format: LabelFormat): FigureKey[] {
  return [...PRINTED_FIGURE_KEYS[format], ...listOtherFigureKeys(format)];
}

/** Returns which of cholesterol and saturated fat a packaged product lacks; none for other foods. */
export function listMissingFigures(food: Food): (typeof CORRECTABLE_KEYS)[number][] {
  if (food.source === 'custom' || food.barcode === null) return [];
  return CORRECTABLE_KEYS.filter((key) => food.nutrients[key] === undefined);
}
