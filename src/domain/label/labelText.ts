import {
  calculateNutrients,
  getBaseQuantity,
  getBaseUnit,
  getDefaultAmount,
  isMeasureUnit,
} from '../food/amounts';
import { formatBarcode } from '../food/barcodes';
import type { Food, OwnFood } from '../food/food';
import type { NutrientSet } from '../nutrients';
import { formatFieldNumber } from '../text/formatNumber';
import {
  EQUIVALENT_FIGURES,
  FIGURE_KEYS,
  isEquivalentFigure,
  type FigureKey,
  type LabelFormat,
} from './figures';
import { createCustomFood, labelSchema, type LabelText } from './label';

const FIGURE_DECIMALS = 3;

/** UPC-A, which US and Canadian packs carry, has this many digits. */
const UPC_LENGTH = 12;

function formatFigure(key: FigureKey, nutrients: NutrientSet): string {
  if (!isEquivalentFigure(key)) return formatFieldNumber(nutrients[key], FIGURE_DECIMALS);
  // A derived kJ figure would contradict the kcal figure as soon as the user corrects that.
  if (key === 'energyKj') return '';
  const { nutrientKey, factor } = EQUIVALENT_FIGURES[key];
  const amount = nutrients[nutrientKey];
  return amount === undefined ? '' : formatFieldNumber(amount / factor, FIGURE_DECIMALS);
}

function formatFigures(nutrients: NutrientSet): Record<FigureKey, string> {
  const entries = FIGURE_KEYS.map((key) => [key, formatFigure(key, nutrients)]);
  return Object.fromEntries(entries);
}

export function createEmptyLabelText(format: LabelFormat): LabelText {
  return {
    name: '',
    brand: '',
    format,
    servingQuantity: '1',
    servingName: '',
    servingSize: '',
    sizeUnit: 'g',
    ...formatFigures({}),
    barcode: '',
  };
}

function deriveLabelText(food: Food, format: LabelFormat): LabelText {
  const amount = getDefaultAmount(food);
  const baseUnit = getBaseUnit(food.basis);
  const portion = isMeasureUnit(amount.unit) ? null : amount.unit;
  const hasServingSize = baseUnit !== null && (portion !== null || format === 'us');
  return {
    name: food.name,
    brand: food.brand ?? '',
    format,
    servingQuantity: formatFieldNumber(portion ? amount.quantity : 1),
    servingName: portion?.name ?? '',
    servingSize: hasServingSize ? formatFieldNumber(getBaseQuantity(amount), 2) : '',
    sizeUnit: baseUnit ?? 'g',
    ...formatFigures(format === 'us' ? calculateNutrients({ food, amount }) : food.nutrients),
    barcode: food.barcode === null ? '' : formatBarcode(food.barcode),
  };
}

function inferLabelFormat({ basis, portions, barcode }: Food): LabelFormat {
  if (basis === 'serving') return 'us';
  const hasEanBarcode = barcode !== null && formatBarcode(barcode).length !== UPC_LENGTH;
  return hasEanBarcode || portions.length === 0 ? 'eu' : 'us';
}

/** Returns the form's text for `food`: as typed if the form made it, and otherwise derived. */
export function getLabelText(food: OwnFood): LabelText {
  return food.labelText
    ? { ...createEmptyLabelText('us'), ...food.labelText }
    : deriveLabelText(food, inferLabelFormat(food));
}

/** Returns the fields of `text` that are worth storing. `getLabelText` restores the empty ones. */
export function omitEmptyFields(text: LabelText): Record<string, string> {
  return Object.fromEntries(Object.entries(text).filter(([, value]) => value !== ''));
}

/**
 * Returns the text that describes the same food in `format`. The figures stay as they are if `text`
 * is invalid or its serving has no size to convert by.
 */
export function convertLabelText(text: LabelText, format: LabelFormat): LabelText {
  const { data: label } = labelSchema.safeParse(text);
  const food = label && createCustomFood(label);
  if (!food || food.basis === 'serving') return { ...text, format };
  return { ...deriveLabelText({ ...food, id: '' }, format), barcode: text.barcode };
}
