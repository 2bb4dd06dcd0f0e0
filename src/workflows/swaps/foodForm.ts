import { getStateFit, isRawFood } from '../lines/matching/foodState';
import { isGenericFood, type FoodProfile } from './foodProfile';

/** Equal weights of two foods are like portions only if the foods have the same form. */
type FoodForm = 'dry' | 'concentrated' | 'raw' | 'ready';

const READY_DRY_PATTERN = /\bdry[ -](roasted|grated|heat|cured|curd|or hard)|(?<=salami,) dry/gi;
const PREPARED_PATTERN = /(?<!not )\b(prepared|reconstituted|baked|from (dry )?mix)\b/i;
const DRY_PATTERN = /\b(dry|dried|dehydrated|powder(ed)?(?! sugar)|mix|unpopped)\b/i;
const CONCENTRATED_PATTERN = /\b(condensed|evaporated|concentrate)\b/i;
const UNCOOKED_PATTERN = /\b(dough|as purchased|egg substitute, liquid)\b/i;
const PRECOOKED_PATTERN = /\b(smoked|deli|breaded|crispy|precooked)\b/i;

/** Raw meat is about 22% protein apart from its fat. Cooking removes water and raises that to 30%. */
const MAX_RAW_PROTEIN_SHARE = 0.255;
const MAX_RAW_CARB_G = 4;

function isUnlabeledRawProduct({ food, role }: FoodProfile): boolean {
  if (!role?.isSoldRaw || isGenericFood(food) || food.basis !== '100g') return false;
  if (getStateFit(food, 'raw') === 'conflicting' || PRECOOKED_PATTERN.test(food.name)) return false;
  const { proteinG = Infinity, fatG = 0, carbG = 0 } = food.nutrients;
  return proteinG / (100 - fatG) <= MAX_RAW_PROTEIN_SHARE && carbG <= MAX_RAW_CARB_G;
}

export function getFoodForm(profile: FoodProfile): FoodForm {
  const name = profile.food.name.replace(READY_DRY_PATTERN, '');
  if (PREPARED_PATTERN.test(name)) return 'ready';
  if (DRY_PATTERN.test(name)) return 'dry';
  if (CONCENTRATED_PATTERN.test(name)) return 'concentrated';
  const isRaw =
    isRawFood({ ...profile.food, name }) ||
    UNCOOKED_PATTERN.test(name) ||
    isUnlabeledRawProduct(profile);
  return isRaw ? 'raw' : 'ready';
}
