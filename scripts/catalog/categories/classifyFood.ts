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

/** Returns the first subcategory, of `candidates` if given, that has a keyword in `text`. */
export function matchSubcategory(
  text: string,
  candidates?: SubcategoryCandidates,
): SubcategoryName | undefined {
  return KEYWORD_RULES.find(
    ({ name, pattern }) => (!candidates || candidates.includes(name)) && pattern.test(text),
  )?.name;
}

/** Without `candidates`, every subcategory is considered and the default is "Other foods". */
export function classifyByName(name: string, candidates?: SubcategoryCandidates): Classification {
  const subcategory = matchSubcategory(name, candidates) ?? candidates?.[0] ?? 'Other foods';
  return { category: SUBCATEGORIES[subcategory][0], subcategory };
}
