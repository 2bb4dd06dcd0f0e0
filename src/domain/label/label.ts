import { z } from 'zod';

import {
  getBaseQuantity,
  getQuantityRange,
  measureUnitSchema,
  SINGLE_SERVING,
} from '../food/amounts';
import { parseTypedBarcode } from '../food/barcodes';
import { MAX_FOOD_NAME_LENGTH, type FoodBasis, type FoodData, type Portion } from '../food/food';
import { scaleNutrients, type NutrientSet } from '../nutrients';
import {
  createNumberField,
  createOptionalNumberField,
  createOptionalTextField,
  createTextField,
} from '../text/fieldSchemas';
import {
  EQUIVALENT_FIGURES,
  FIGURE_KEYS,
  isEquivalentFigure,
  LABEL_FORMATS,
  listFigureKeys,
  type FigureKey,
} from './figures';

const MAX_SERVING_NAME_LENGTH = 100;

/** A first bound only. `findLabelIssues` applies each nutrient's own maximum. */
const figureField = createOptionalNumberField({ min: 0, max: 1_000_000 });

const figureFields = Object.fromEntries(FIGURE_KEYS.map((key) => [key, figureField])) as Record<
  FigureKey,
  typeof figureField
>;

/** The fields of the Custom Food Form. An empty figure parses to null, which means unknown. */
export const labelSchema = z.object({
  name: createTextField(MAX_FOOD_NAME_LENGTH),
  brand: createOptionalTextField(MAX_FOOD_NAME_LENGTH),
  format: z.enum(LABEL_FORMATS),
  /** With `servingName` and `servingSize`, a serving such as 2 slices (28 g). */
  servingQuantity: createNumberField(getQuantityRange(SINGLE_SERVING)),
  servingName: createOptionalTextField(MAX_SERVING_NAME_LENGTH),
  servingSize: createOptionalNumberField(getQuantityRange('g')),
  sizeUnit: measureUnitSchema,
  ...figureFields,
  barcode: z.string().trim(),
});

export type LabelText = z.input<typeof labelSchema>;
export type Label = z.output<typeof labelSchema>;

/** Returns the serving's size in g or ml, or null if it has none. */
function getServingSize({ servingSize, sizeUnit }: Label): number | null {
  return servingSize === null ? null : getBaseQuantity({ quantity: servingSize, unit: sizeUnit });
}

/** Returns the g or ml that the figures describe, or null for a serving of unknown size. */
export function getReferenceSize(label: Label): number | null {
  return label.format === 'eu' ? 100 : getServingSize(label);
}

export function isVolumeUnit(sizeUnit: Label['sizeUnit']): boolean {
  return sizeUnit === 'ml' || sizeUnit === 'flOz';
}

/** Returns the nutrients in the label's reference size. Printed kcal take precedence over kJ. */
export function getLabelNutrients(label: Label): NutrientSet {
  const converted: NutrientSet = {};
  const printed: NutrientSet = {};
  for (const key of listFigureKeys(label.format)) {
    const figure = label[key];
    if (figure === null) continue;
    if (isEquivalentFigure(key)) {
      const { nutrientKey, factor } = EQUIVALENT_FIGURES[key];
      converted[nutrientKey] = figure * factor;
    } else {
      printed[key] = figure;
    }
  }
  return { ...converted, ...printed };
}

function getBasis(label: Label): FoodBasis {
  if (getReferenceSize(label) === null) return 'serving';
  return isVolumeUnit(label.sizeUnit) ? '100ml' : '100g';
}

function createPortions(label: Label): Portion[] {
  const size = getBasis(label) === 'serving' ? SINGLE_SERVING.size : getServingSize(label);
  if (size === null) return [];
  const { servingName, servingQuantity } = label;
  const portion = { name: servingName ?? SINGLE_SERVING.name, size: size / servingQuantity };
  return [servingQuantity === 1 ? portion : { ...portion, defaultQuantity: servingQuantity }];
}

/**
 * Converts `label` to a custom food. `original` holds what the form started from: its category is
 * kept, and so is its barcode if the typed digits have two readings.
 */
export function createCustomFood(
  label: Label,
  original: Partial<Pick<FoodData, 'category' | 'barcode'>> = {},
): FoodData {
  const referenceSize = getReferenceSize(label);
  const nutrients = getLabelNutrients(label);
  const barcodes = parseTypedBarcode(label.barcode);
  return {
    source: 'custom',
    name: label.name,
    brand: label.brand,
    category: original.category ?? 'other',
    barcode: barcodes.find((barcode) => barcode === original.barcode) ?? barcodes[0] ?? null,
    basis: getBasis(label),
    nutrients: referenceSize === null ? nutrients : scaleNutrients(nutrients, 100 / referenceSize),
    portions: createPortions(label),
  };
}
