import type { FoodCategory } from '@/domain/food/categories';
import { splitStems } from '@/domain/search/words';

export function createStemSet(words: string): ReadonlySet<string> {
  return new Set(splitStems(words));
}

/** Leading segments of USDA names that classify a food and that people omit: "Fish, salmon". */
export const CLASSIFIER_PATTERN =
  /^(fish|crustaceans|mollusks|nuts|seeds|spices|melons|squash|snacks?|candies|game meat|(alcoholic |carbonated )?beverages?|soft drink|cereals?( ready-to-eat)?|fast foods?|restaurant|leavening agents|frozen novelties|desserts)$/i;

/** USDA phrases that describe the default form of a food, or a distinction that people ignore. */
export const DEFAULT_FORM_PATTERN =
  /\b(ns as to .*|no added fat|(without|no) (added )?salt( added)?|trimmed to .*|separable lean and fat|composite of .*|broilers? or fryers|all (grades|classes|types|areas|(commercial )?varieties)|variety meats and by-products|mixed species|year round average|mature seeds|(with|without) added (vitamin|ascorbic).*|prepared with (tap )?water|with (skin|peel)$|flesh and skin|ready-to-(eat|serve|drink|bake or -fry)|solids and liquids?|drained solids|regular (pack|crust)|from (fresh|raw|restaurant or fast food)$|commercially prepared|(dry|moist) heat|salad or cooking|french(?= fries)|excluding honey roasted|^ ?100%$)/i;

/** Words that do not distinguish a food from its plain form. */
export const NEUTRAL_STEMS = createStemSet(`
  a an and or of the with in on from for to as made nfs fresh plain regular fluid drained enriched
  domestic domesticated choice select commercial prepared type style original classic generic
  common table includes
`);

/** The two states in which a plain food is logged. */
export const STATE_STEMS = createStemSet('raw cooked');

/** Words that narrow a food only slightly. */
export const MINOR_STEMS = createStemSet(`
  whole boiled baked roasted broiled grilled steamed brewed ripe boneless skinless meat only eaten
  lean salted unsalted unsweetened bottled hot sliced flavor flavored natural premium
  summer winter
`);

/** Words that end the noun phrase: "Tuna in oil". */
export const PREPOSITION_STEMS = createStemSet('with in on from for made');

/** "NS" is USDA's "not specified". */
export const NEGATION_STEMS = createStemSet('no not ns without excluding except');

/** A segment that gives the food's state before it was cooked, not as it is eaten. */
export const FORMER_STATE_PATTERN = /^from (raw|dried)$/i;

/** Parts of an animal or plant. "Chicken breast" is both a breast and chicken. */
export const PART_STEMS = createStemSet(`
  breast thigh wing leg drumstick chop steak fillet loin sirloin tenderloin rib brisket liver
  kidney bacon ham nut seed kernel root fruit fries
`);

/** USDA lists the parts of these foods in later segments: "Pork, cured, bacon". */
export const DIVISIBLE_STEMS = createStemSet('beef pork lamb veal chicken turkey potato');

/** Foods whose kinds are called by one word alone: "Bread, pita", "Cheese, feta". */
export const KIND_STEMS = createStemSet(
  'bread cheese cookie coffee dressing lettuce sausage sauce',
);

/** The size of a package or a menu item, which does not change what the food is. */
export const SIZE_PATTERN =
  /\b(small|medium|large|tall|grande|venti|bottles?|cans?|[\d.]+ ?(fl\.? ?|fluid )?(oz|ounce|ml|g|gr|lb|ct|count|pack|pk|piece|pc|liter)s?)\b/gi;

/** Marks generic foods that few adults log. */
export const SPECIALIST_PATTERN =
  /\b(baby ?food|baby toddler|infant|toddler|human|industrial|commodity|school|as ingredient|for use (in|on|with)|topping from|imported|imitation|substitute|meatless|unprepared|not reconstituted|undiluted|dry mix|dehydrated|separable fat|mechanically|giblets|unenriched|composite of|boiled,.* with salt|pickled|(skin|fat) only|alaska native|navajo|apache|hopi|indians|shoshone|puerto rican)\b/i;

/** Categories whose foods are normally cooked or made up before they are eaten. */
export const COOKED_CATEGORIES: ReadonlySet<FoodCategory> = new Set([
  'meat',
  'poultry',
  'seafood',
  'legumes',
  'grainsAndPasta',
  'soups',
  'drinks',
]);

export const UNCOOKED_PATTERN =
  /(?<!juice), (raw|dry|uncooked|powder|condensed|frozen concentrate)(?=$|,| \()(?!.*\bprepared)/i;

/** Parts of a company's name that people do not type. */
export const CORPORATE_STEMS = createStemSet(`
  inc incorporated llc ltd limited co company corp corporation lp the and of
`);
