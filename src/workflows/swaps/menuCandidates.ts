import type { Catalog } from '@/catalog/catalog';
import type { Food } from '@/domain/food/food';
import { splitStems } from '@/domain/search/words';

import { listCandidates, type Candidate } from './candidate';
import {
  hasSameKind,
  hasSameWords,
  isGenericFood,
  isMenuItem,
  listWords,
  subtractWords,
  type FoodProfile,
} from './foodProfile';
import { isDishRole } from './mealRoles';
import { calculateCompositionDistance, createMenuRoleResolver } from './menuRoles';
import {
  BRAND_REMARK_PATTERN,
  INDULGENT_STEMS,
  MENU_COMPONENT_PATTERN,
  SIZE_STEMS,
} from './swapWords';

/** Items that are not known to be the same kind of dish must also be composed alike. */
const MAX_COMPOSITION_DISTANCE = 0.45;

/** Resolving a role can compare the item with the whole menu. */
const MAX_RESOLVED_CANDIDATE_COUNT = 25;

function listStems({ name }: Food): string[] {
  return splitStems(name.replace('1/2', 'half'));
}

function isLikeOrder(original: FoodProfile, candidate: FoodProfile): boolean {
  const newStems = subtractWords(listStems(candidate.food), listStems(original.food));
  return (
    // Another size of the item has the same words.
    !hasSameWords(listWords(original), listWords(candidate)) &&
    !newStems.some((stem) => SIZE_STEMS.has(stem) || INDULGENT_STEMS.has(stem)) &&
    !MENU_COMPONENT_PATTERN.test(candidate.food.name)
  );
}

/**
 * Crisps can be composed like a sandwich, so the names must also be related: by their head noun, or
 * because this menu calls such dishes by their filling.
 */
function hasRelatedName(original: FoodProfile, candidate: FoodProfile): boolean {
  return (
    hasSameKind(original, candidate) || (candidate.role !== null && !isDishRole(original.role))
  );
}

/** Gives a survey food such as "Big Mac (McDonalds)" its chain. Other foods are returned unchanged. */
export async function assignChain(catalog: Catalog, food: Food): Promise<Food> {
  const remark = isGenericFood(food) && BRAND_REMARK_PATTERN.exec(food.name)?.[0];
  if (!remark) return food;
  const menuItem = (await catalog.searchFoods(remark)).foods.find(
    (match) => isMenuItem(match) && hasSameWords(splitStems(match.brand), splitStems(remark)),
  );
  return menuItem ? { ...food, brand: menuItem.brand, category: menuItem.category } : food;
}

/** Returns the items of the same chain that can be ordered instead of `original`. */
export async function findMenuCandidates(
  catalog: Catalog,
  original: FoodProfile,
  chain: string,
): Promise<Candidate[]> {
  if (MENU_COMPONENT_PATTERN.test(original.food.name)) return [];
  const sizeStems = listStems(original.food).filter((stem) => SIZE_STEMS.has(stem));
  const foods = await catalog.listChainFoods(chain, [...sizeStems, ...listWords(original)]);
  const resolveRole = createMenuRoleResolver(foods.map(({ food }) => food));
  const originalRole = resolveRole(original);

  function hasSameRole(candidate: FoodProfile): boolean {
    if (isDishRole(candidate.role)) return candidate.role === originalRole;
    if (!hasRelatedName(original, candidate)) return false;
    const role = resolveRole(candidate);
    return (
      (role && originalRole ? role === originalRole : hasSameKind(original, candidate)) &&
      calculateCompositionDistance(original.food, candidate.food) <= MAX_COMPOSITION_DISTANCE
    );
  }

  return listCandidates(original, foods)
    .filter((candidate) => isLikeOrder(original, candidate))
    .slice(0, MAX_RESOLVED_CANDIDATE_COUNT)
    .filter(hasSameRole);
}
