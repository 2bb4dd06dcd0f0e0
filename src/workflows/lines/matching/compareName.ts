import { analyzeName, type NameWord } from '@/catalog/names/analyzeName';
import { SYNONYMS } from '@/catalog/names/synonymTable';
import { CORPORATE_STEMS, NEGATION_STEMS } from '@/catalog/names/wordClasses';
import type { Food } from '@/domain/food/food';
import { splitStems, stemWord } from '@/domain/search/words';

import type { FoodPhrase } from '../parsing/foodPhrase';

/** How a food's name differs from a typed phrase. */
export interface NameComparison {
  nameStems: string[];
  /** The stems of the name's head nouns. */
  headStems: string[];
  /** Whether several words are typed and the name has them in a row: "Cookies, fig bars". */
  containsPhrase: boolean;
  /** The typed words that the name lacks. */
  missingWords: string[];
  /** The words of the name that were not typed. */
  extraWords: NameWord[];
  /** Whether a typed word says what the food is: `feta` or `cheese` in "Cheese, feta". */
  hasTypedHead: boolean;
  hasUntypedBrand: boolean;
  /** Whether the name excludes the typed head noun: "Lemons, without peel" for "lemon peel". */
  hasNegatedHead: boolean;
  /** Whether the name adds an untyped ingredient: "Mayonnaise, made with tofu". */
  hasAddedIngredient: boolean;
  /** Whether the typed words name only what is added to the food: "McFlurry with Oreo cookies". */
  isOnlyAdditionTyped: boolean;
}

export type NameComparator = (food: Food) => NameComparison;

/** What the sources spell out for the variety that is meant when none is typed. */
const USUAL_VARIETY_PATTERNS = [
  /^(wheat(?= flour)|pork, cured|restaurant, (family style|chinese|italian|mexican)|soup(?=,.* (broth|stock)))/gi,
  /^salad dressing(?=, mayonnaise)|\b(dark meat(?=, (thigh|drumstick))|loin(?=, tenderloin))/gi,
  /\bpotato(?= chips)|(?<=walnuts), english|(?<=black) turtle|(?<=pizza) chain/gi,
  /\b(long-grain|all-purpose|bleached|granulated|regular and quick|not fortified|cultured|baker's|distilled)\b/gi,
  /\b(includes skin|[\d.]+% milkfat|whole(?![ -](grain|wheat))|dry|uncooked|unprepared|pre-sliced)\b/gi,
  /\b((with|without) calcium \w+|canned or bottled|\d+ grams protein per .*|ns as to .*)/gi,
  /(?<!egg), (white|red|yellow|sweet|snap|table|tap)(?=,|$)|(?<=peas|snap|sweet), green/gi,
  /(?<=\w )(root|kernels?|seeds?|nuts?|leaf|leaves|weed)\b/gi,
];

/** "Cream, NS as to light, heavy, or half and half" is an average of these, not one of them. */
const UNSPECIFIED_LIST_PATTERN = /\bns as to [^,]*, [^,]*, or [^,]*/i;
const ADDITION_PATTERN = /\bwith (?!(added )?salt|skin)[^,(]+|, breaded\b/i;

const SYNONYM_RULES = Object.entries({
  ...SYNONYMS,
  // The search finds these without a synonym, by a prefix or by another query.
  'meat only': ['skinless'],
  'skin not eaten': ['skinless'],
  'reduced fat 2': ['2%'],
  'low fat 1': ['1%'],
  'lowfat 1': ['1%'],
  'milk beverage cocoa': ['hot cocoa'],
  'hamburger patty': ['beef burger'],
  'fat free': ['nonfat'],
  'macaroni cheese': ['mac cheese'],
  'potato french fried': ['fries'],
  'potato french fries': ['fries'],
}).flatMap(([source, synonyms]) =>
  synonyms.map((synonym) => ({
    nameStems: splitStems(source),
    typedStems: splitStems(synonym),
    hasNegation: splitStems(source).some((stem) => NEGATION_STEMS.has(stem)),
  })),
);

/** Returns the stems that form one of `compounds` with a neighbor: "bread crumbs". */
function listCompoundParts(stems: readonly string[], compounds: ReadonlySet<string>): string[] {
  return stems.flatMap((stem, index) => {
    const nextStem = stems[index + 1];
    return nextStem && compounds.has(stem + nextStem) ? [stem, nextStem, stem + nextStem] : [];
  });
}

function hasSegmentWith(name: string, consecutiveStems: readonly string[]): boolean {
  const phrase = ` ${consecutiveStems.join(' ')} `;
  return name.split(',').some((segment) => ` ${splitStems(segment).join(' ')} `.includes(phrase));
}

export function createNameComparator(phrase: FoodPhrase): NameComparator {
  const typedStems = phrase.words.map(stemWord);
  const typedHeadStem = typedStems.at(-1) ?? '';
  const synonymRules = SYNONYM_RULES.filter((rule) =>
    rule.typedStems.every((stem) => phrase.stems.has(stem)),
  );

  return ({ name, brand, barcode }) => {
    const brandStems = new Set(splitStems(brand ?? ''));
    const nameStems = splitStems(name.replace(UNSPECIFIED_LIST_PATTERN, ''));
    const addedStems = splitStems(ADDITION_PATTERN.exec(name)?.[0] ?? '');
    const usualStems = splitStems(
      USUAL_VARIETY_PATTERNS.flatMap((pattern) => name.match(pattern) ?? []).join(' '),
    );
    const { words } = analyzeName(name, new Set([...brandStems, ...usualStems]));
    const negatedStems = words.filter(({ role }) => role === 'incidental').map(({ stem }) => stem);
    const equivalentStems = new Set([
      ...synonymRules
        .filter((rule) => rule.nameStems.every((stem) => nameStems.includes(stem)))
        .filter(
          (rule) => rule.hasNegation || !rule.nameStems.some((stem) => negatedStems.includes(stem)),
        )
        .flatMap((rule) => [...rule.nameStems, ...rule.typedStems]),
      ...listCompoundParts(typedStems, new Set(nameStems)),
      ...listCompoundParts(nameStems, phrase.stems),
    ]);
    const isInName = (stem: string): boolean =>
      equivalentStems.has(stem) ||
      brandStems.has(stem) ||
      (nameStems.includes(stem) && !negatedStems.includes(stem));
    const isTyped = ({ stem }: NameWord): boolean =>
      phrase.stems.has(stem) || equivalentStems.has(stem);
    // One word of a longer brand, such as "Apple & Eve", is more likely to be the food.
    const brandStart = [...brandStems].filter((stem) => !CORPORATE_STEMS.has(stem)).slice(0, 2);
    const isBrandTyped =
      brandStart.length > 0 && brandStart.every((stem) => phrase.stems.has(stem));
    const typedWords = words.filter(isTyped);
    const extraWords = words.filter((word) => !isTyped(word) && !word.isAlternative);

    return {
      nameStems,
      headStems: words.filter(({ role }) => role === 'head').map(({ stem }) => stem),
      containsPhrase: typedStems.length > 1 && hasSegmentWith(name, typedStems),
      missingWords: phrase.words.filter((word) => !isInName(stemWord(word))),
      extraWords,
      hasTypedHead: typedWords.some(({ role }) => role === 'head'),
      hasUntypedBrand: (brand !== null || barcode !== null) && !isBrandTyped,
      hasNegatedHead: negatedStems.includes(typedHeadStem) && !isInName(typedHeadStem),
      isOnlyAdditionTyped:
        typedWords.length > 0 &&
        typedWords.every(({ stem, role }) => role !== 'head' && addedStems.includes(stem)),
      hasAddedIngredient: extraWords.some(
        ({ stem, significance }) => significance > 0 && addedStems.includes(stem),
      ),
    };
  };
}

export function hasExtraWord({ extraWords }: NameComparison, minSignificance: number): boolean {
  return extraWords.some((word) => word.significance >= minSignificance);
}
