import { encodeNutrients } from '@/catalog/format/nutrientCodec';
import { encodePortions } from '@/catalog/format/portionCodec';
import type { Food } from '@/domain/food/food';
import { NUTRIENT_KEYS, type NutrientKey } from '@/domain/nutrients';

import type { SourceFood } from '../sourceFood';

const MIN_MAIN_DISH_PROTEIN_G = 10;

const LABEL_NUTRIENT_KEYS: NutrientKey[] = [
  'kcal',
  'proteinG',
  'fatG',
  'carbG',
  'sodiumMg',
  'sugarG',
  'fiberG',
  'satFatG',
  'cholesterolMg',
  'transFatG',
  'calciumMg',
  'ironMg',
  'potassiumMg',
  'addedSugarG',
  'vitaminDMcg',
  'vitaminCMg',
];

/** Label nutrients come first because trailing unknown amounts take no space. */
export const STORED_NUTRIENT_KEYS = [...new Set([...LABEL_NUTRIENT_KEYS, ...NUTRIENT_KEYS])];

/** The compact form in which every food is held in memory until its food number is known. */
export interface StagedFood
  extends Omit<SourceFood, 'food'>, Omit<Food, 'source' | 'nutrients' | 'portions'> {
  /** False for any product, including one whose brand is unknown. */
  isGeneric: boolean;
  /** Whether this is a restaurant's main dish, as opposed to a side dish, sauce or soft drink. */
  isMainDish: boolean;
  hasCholesterol: boolean;
  encodedNutrients: string;
  encodedPortions: string;
}

export function stageFood({
  food,
  sourceName,
  subcategory,
  aliases,
  trademarks,
  popularity,
}: SourceFood): StagedFood {
  return {
    id: food.id,
    name: food.name,
    brand: food.brand,
    category: food.category,
    barcode: food.barcode,
    basis: food.basis,
    sourceName,
    subcategory,
    aliases,
    trademarks,
    popularity,
    isGeneric: food.brand === null && food.barcode === null,
    isMainDish:
      food.category === 'restaurants' && (food.nutrients.proteinG ?? 0) >= MIN_MAIN_DISH_PROTEIN_G,
    hasCholesterol: food.nutrients.cholesterolMg !== undefined,
    encodedNutrients: encodeNutrients(food.nutrients, STORED_NUTRIENT_KEYS),
    encodedPortions: encodePortions(food.portions),
  };
}
