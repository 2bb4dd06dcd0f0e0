import type { FoodCategory } from '@/domain/food/categories';
import type { NutrientSet } from '@/domain/nutrients';

/** Labels round grams to 1 and energy to 10 kcal at the coarsest. */
export const ROUNDING_G = 1;
export const ROUNDING_KCAL = 10;
/** Stated energy may be this many times less than calculated, as in high-fibre foods. */
export const ENERGY_TOLERANCE_FACTOR = 1.5;
/** Honey is the densest food that is measured by volume. */
export const MAX_GRAMS_PER_MILLILITER = 1.45;

/** Amounts per 100 g far above the most fortified foods, reached only by confusing g, mg and mcg. */
export const MAXIMUM_IN_FORTIFIED_FOOD: NutrientSet = {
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

/** Only eggs, offal and some seafood exceed `MAX_ORDINARY_CHOLESTEROL_MG` per 100 g. */
export const CHOLESTEROL_RICH_PATTERN =
  /egg|yolk|omelet|brain|liver|p[aâ]t[eé]|kidney|giblet|gizzard|caviar|\broe\b|fish|shrimp|squid|anchov|salmon|huevo|[oœ]e?uf|foie/i;
export const MAX_ORDINARY_CHOLESTEROL_MG = 600;

/** Cholesterol comes with animal protein or fat. These exceed the amounts in egg yolk and in ghee. */
export const MAX_CHOLESTEROL_MG = { perProteinG: 70, perFatG: 5, labelRounding: 50 };

/** A menu item that is named after an animal food and has this much protein contains cholesterol. */
export const MIN_ANIMAL_DISH_PROTEIN_G = 15;
export const ANIMAL_FOOD_PATTERN =
  /\b(beef|steak|pork|bacon|ham|sausage|chicken|turkey|fish|salmon|tuna|shrimp)\b/i;
export const IMITATION_PATTERN = /veg|plant|meatless|beyond|impossible|gardein|tofu/i;

export const MAX_SODIUM_PER_SERVING_MG = 8000;
/** Salt, stock powder and catering trays are labelled by the 100 g or by the tray. */
export const UNLIMITED_SODIUM_CATEGORIES = new Set<FoodCategory>([
  'bakingAndSpices',
  'soups',
  'saucesAndCondiments',
  'restaurants',
  'other',
]);

export const ALCOHOL_PATTERN =
  /wine|vin(egar|o)?\b|extract|bitters|beer|bi[eè]re?\b|liqueur|rum\b|gin\b|whisk|vodka/i;
