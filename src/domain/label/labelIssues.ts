import { parseTypedBarcode } from '../food/barcodes';
import { findExcessComponents, getMaximumPer100g } from '../food/plausibility';
import type { NutrientKey } from '../nutrients';
import { EQUIVALENT_FIGURES, isEquivalentFigure, listFigureKeys, type FigureKey } from './figures';
import { getLabelNutrients, getReferenceSize, isVolumeUnit, type Label } from './label';

export type LabelIssue = { field: keyof Label } & (
  | { kind: 'invalidBarcode' | 'servingSizeRequired' | 'energyMismatch' | 'exceedsWeight' }
  | { kind: 'exceedsMaximum'; field: FigureKey; maximum: number }
  | { kind: 'exceedsTotal'; total: NutrientKey }
);

/** Labels round each figure separately, to the nearest 0.5 g or 1 g. */
const ROUNDING_TOLERANCE_G = 0.5;
/** A US label can round a 13.6 g serving of oil to 13 g and its fat to 14 g. */
const SERVING_TOLERANCE_G = 1;
/** Honey, at 1.42 g/ml, is about the densest food that is sold by volume. */
const MAX_DENSITY_G_PER_ML = 1.5;
/** The weight assumed as the upper bound of a serving without a size. */
const MAX_SERVING_WEIGHT_G = 1000;
/** The kJ and kcal figures use different factors per nutrient, so they agree only roughly. */
const ENERGY_TOLERANCE = { fraction: 0.1, kcal: 5 };

/** In the order that labels print them. */
const MACRONUTRIENT_KEYS = ['fatG', 'carbG', 'proteinG'] as const;

/** Returns the most that the amount described by the label's figures can weigh. */
function getMaximumWeightG(label: Label): number {
  const size = getReferenceSize(label);
  if (size === null) return MAX_SERVING_WEIGHT_G;
  const weightG = isVolumeUnit(label.sizeUnit) ? size * MAX_DENSITY_G_PER_ML : size;
  return label.format === 'us' ? weightG + SERVING_TOLERANCE_G : weightG;
}

function getMaximumFigure(key: FigureKey, weightG: number): number {
  if (!isEquivalentFigure(key)) return (getMaximumPer100g(key) * weightG) / 100;
  const { nutrientKey, factor } = EQUIVALENT_FIGURES[key];
  return getMaximumFigure(nutrientKey, weightG) / factor;
}

function findWeightIssues(label: Label): LabelIssue[] {
  const weightG = getMaximumWeightG(label);
  const issues = listFigureKeys(label.format)
    .map((field) => ({ field, maximum: getMaximumFigure(field, weightG) }))
    .filter(({ field, maximum }) => (label[field] ?? 0) > maximum);
  if (issues.length > 0) return issues.map((issue) => ({ kind: 'exceedsMaximum', ...issue }));

  const sumG = MACRONUTRIENT_KEYS.reduce((sum, key) => sum + (label[key] ?? 0), 0);
  if (sumG <= weightG + MACRONUTRIENT_KEYS.length * ROUNDING_TOLERANCE_G) return [];
  const filledKeys = MACRONUTRIENT_KEYS.filter((key) => label[key] !== null);
  return filledKeys.map((field) => ({ kind: 'exceedsWeight', field }));
}

function hasEnergyMismatch({ format, energyKj, kcal }: Label): boolean {
  if (format !== 'eu' || energyKj === null || kcal === null) return false;
  const differenceKcal = Math.abs(energyKj * EQUIVALENT_FIGURES.energyKj.factor - kcal);
  return differenceKcal > kcal * ENERGY_TOLERANCE.fraction + ENERGY_TOLERANCE.kcal;
}

/** Returns the fields of `label` that are impossible or contradict one another. */
export function findLabelIssues(label: Label): LabelIssue[] {
  const issues = findWeightIssues(label);
  const excessComponents = findExcessComponents(getLabelNutrients(label), ROUNDING_TOLERANCE_G);
  for (const { component, total } of excessComponents) {
    issues.push({ kind: 'exceedsTotal', field: component, total });
  }
  if (hasEnergyMismatch(label)) issues.push({ kind: 'energyMismatch', field: 'energyKj' });
  if (label.format === 'eu' && label.servingName !== null && label.servingSize === null) {
    issues.push({ kind: 'servingSizeRequired', field: 'servingSize' });
  }
  if (label.barcode !== '' && parseTypedBarcode(label.barcode).length === 0) {
    issues.push({ kind: 'invalidBarcode', field: 'barcode' });
  }
  return issues;
}
