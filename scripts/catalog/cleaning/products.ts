import type { FoodCategory } from '@/domain/food/categories';
import type { NutrientSet } from '@/domain/nutrients';

import type { RecordOutcome } from '../buildReport';
import { classifyProduct } from '../categories/productCategories';
import { parseLabelServing, type LabelServing } from '../portions/labelServing';
import type { SourceFood } from '../sourceFood';
import { cleanBrand } from './brands';
import { cleanLabelNutrients, hasWrongServingWeight, type Label } from './labelNutrients';
import { cleanProductName } from './productNames';

/** A packaged product as its source gives it. `nutrients` is per 100 of `serving.unit`. */
export interface RawProduct extends Pick<SourceFood, 'sourceName' | 'aliases' | 'popularity'> {
  id: string;
  barcode: string | null;
  name: string;
  /** The first of these that is a real brand is used. */
  brandNames: string[];
  sourceCategory: string;
  serving: LabelServing;
  nutrients: NutrientSet;
}

const MAIN_NUTRIENTS = ['kcal', 'fatG', 'carbG', 'proteinG'] as const;

/** In these categories, a label of all zeros was left blank: no such food is free of energy. */
const CATEGORIES_WITH_ENERGY = new Set<FoodCategory>([
  'meat',
  'poultry',
  'seafood',
  'legumes',
  'nutsAndSeeds',
  'bakery',
  'cereals',
  'meals',
  'snacks',
  'dairyAndEggs',
]);
const MIN_SUBSTANTIAL_SERVING = 10;

function findDropReason(label: Label): string | null {
  const { name, nutrients, category, servingsPerBasis } = label;
  if (!name) return 'no name';
  if (MAIN_NUTRIENTS.every((key) => nutrients[key] === undefined))
    return 'no energy or macronutrients';
  const mustHaveEnergy =
    CATEGORIES_WITH_ENERGY.has(category) && servingsPerBasis <= 100 / MIN_SUBSTANTIAL_SERVING;
  if (mustHaveEnergy && MAIN_NUTRIENTS.every((key) => !nutrients[key]))
    return 'zeros in place of figures';
  return hasWrongServingWeight(label) ? 'nutrients outweigh the food' : null;
}

/** Returns the cleaned product, or null after recording why it is unusable. */
export function cleanProduct(product: RawProduct, record: RecordOutcome): SourceFood | null {
  const { id, barcode, serving, sourceName, aliases, popularity } = product;
  const brand = product.brandNames.reduce<string | null>(
    (found, text) => found ?? cleanBrand(text),
    null,
  );
  const name = cleanProductName(product.name, brand);
  const { category, subcategory } = classifyProduct(product.sourceCategory, name);
  const basis = serving.unit === 'ml' ? '100ml' : '100g';
  const label: Label = {
    name,
    category,
    basis,
    nutrients: product.nutrients,
    servingsPerBasis: serving.size ? 100 / serving.size : 1,
  };

  const dropReason = findDropReason(label);
  if (dropReason) {
    record('dropped', dropReason);
    return null;
  }
  const nutrients = cleanLabelNutrients(label, record);
  const portions = parseLabelServing(serving);
  return {
    food: { id, source: 'bundled', name, brand, category, barcode, basis, nutrients, portions },
    sourceName,
    subcategory,
    aliases,
    popularity,
  };
}
