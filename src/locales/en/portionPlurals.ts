/**
 * Portion names are free text from the data sources, and many begin with an adjective or an
 * abbreviation (`large`, `tbsp`), so only these nouns take a plural.
 */
const COUNT_NOUNS = `
  bag bagel ball banana bar biscuit bottle bowl box breast bun burger burrito cake can capsule
  carton chip chop clove cone container cookie cracker cube cup drink drumstick ear egg fillet
  fruit glass handful head item jar link muffin nugget order package packet pancake pat piece
  portion pouch ring roll sandwich scoop serving sheet slice softgel spear square stalk steak
  stick strip tablespoon tablet taco teaspoon thigh tortilla waffle wedge wing`;

/** Matches a count noun that ends the name's leading phrase: `thin slice` or `cup, chopped`. */
const HEAD_NOUN = new RegExp(
  `^([a-z /-]* )?(${COUNT_NOUNS.trim().split(/\s+/).join('|')})(?=$|,| \\()`,
  'i',
);

export function pluralizePortionName(name: string): string {
  return name.replace(HEAD_NOUN, (head) => head + (/(s|x|ch)$/.test(head) ? 'es' : 's'));
}
