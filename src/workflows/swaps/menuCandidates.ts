import type { Catalog } from '@/catalog/catalog';
import type { Food } from '@/domain/food/food';
import { splitStems } from '@/domain/search/words';

import { listCandidates, type Candidate } from './candidate';
import {
  hasSameKind,
  hasSameWords,
  listWords,
  subtractWords,
  type FoodProfile,
} from './foodProfile';
import { isDishRole } from './mealRoles';
import { calculateCompositionDistance, createMenuRoleResolver } from './menuRoles';
import { MENU_COMPONENT_PATTERN, SIZE_STEMS } from './swapWords';

/** Items that are not known to be the same kind of dish must also be composed alike. */
const MAX_COMPOSITION_DISTANCE = 0.45;

/** Resolving a role can compare the item with the whole menu. */
const MAX_RESOLVED_CANDIDATE_COUNT = 25;

function listSizeWords({ name }: Food): string[] {
  return splitStems(name.replace('1/2', 'half')).filter((stem) => SIZE_STEMS.has(stem));
}

function isLikeOrder(original: FoodProfile, candidate: FoodProfile): boolean {
  const isOtherSize =
    hasSameWords(listWords(original), listWords(candidate)) ||
    subtractWords(listSizeWords(candidate.food), listSizeWords(original.food)).length > 0;
  return (
    !isOtherSize &&
    MENU_COMPONENT_PATTERN.test(candidate.food.name) ===
      MENU_COMPONENT_PATTERN.test(original.food.name)
  );
}

/** Returns the items of the same chain that can be ordered instead of `original`. */
export async function findMenuCandidates(
  catalog: Catalog,
  original: FoodProfile,
  chain: string,
): Promise<Candidate[]> {
  const foods = await catalog.listChainFoods(chain, [
    ...listSizeWords(original.food),
    ...listWords(original),
  ]);
  const resolveRole = createMenuRoleResolver(foods.map(({ food }) => food));
  const originalRole = resolveRole(original);

  function hasSameRole(candidate: FoodProfile): boolean {
    const role = resolveRole(candidate);
    if (isDishRole(candidate.role) && isDishRole(originalRole)) return role === originalRole;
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
