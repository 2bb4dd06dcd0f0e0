import type { FoodCategory } from '@/domain/food/categories';

import { SUBCATEGORIES, type SubcategoryCandidates, type SubcategoryName } from './subcategories';

export interface Classification {
  category: FoodCategory;
  subcategory: string;
}

const KEYWORD_RULES = Object.entries(SUBCATEGORIES).flatMap(([name, [, keywords]]) =>
  keywords
    ? [{ name: name as SubcategoryName, pattern: new RegExp(`\\b(${keywords})(e?s)?\\b`, 'i') }]
    : [],
);

export function getClassification(subcategory: SubcategoryName): Classification {
  return { category: SUBCATEGORIES[subcategory][0], subcategory };
}

/** Returns the first subcategory, of `candidates` if given, that has a keyword in `text`. */
export function matchSubcategory(
  text: string,
  candidates?: SubcategoryCandidates,
): SubcategoryName | undefined {
  return KEYWORD_RULES.find(
    ({ name, pattern }) => (!candidates || candidates.includes(name)) && pattern.test(text),
  )?.name;
}
