import { splitWords } from '@/domain/search/words';

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(splitWords(words));
}

/** Words that do not change which food is meant. They can still select a portion. */
export const IGNORED_WORDS = createWordSet(`
  a an the of and n or with plus in on at to into from about approximately approx each total x my
  any some more very well then if as optional divided needed desired taste only off left
  finely roughly coarsely thinly thickly freshly lightly loosely firmly tightly slightly fully
  chopped diced sliced minced grated shredded crumbled cubed halved quartered torn julienned shaved
  peeled unpeeled seeded deseeded cored pitted stoned hulled stemmed trimmed deveined shelled
  scrubbed washed cleaned rinsed drained undrained pressed squeezed thawed defrosted snipped
  softened melted beaten whisked sifted packed separated smashed cracked flaked warmed chilled
  cooled heaped heaping level rounded scant generous room temperature lukewarm warm cold boiling
  small medium med large lg jumbo thick thin size sized extra good quality best organic ripe
  overripe homemade store bought pure real fine coarse juiced zested top cob vine bone cut slivered
  blanched crumbles
`);

/** Names whose first word would otherwise be read as a note, a variety or a unit. */
export const FIXED_NAMES: ReadonlySet<string> = new Set([
  'shredded wheat',
  'cold brew',
  'cold cuts',
  'french toast',
  'pot roast',
  'pot pie',
  'strip steak',
]);

export const RAW_WORDS = createWordSet('raw uncooked dry dried');

export const COOKED_WORDS = createWordSet(`
  cooked boiled baked roasted grilled broiled fried sauteed steamed poached scrambled leftover
`);

export const PRESERVED_WORDS = createWordSet('canned frozen smoked pickled');

/** Stock that is not made up yet. */
export const CONCENTRATE_PATTERN = /\bbouillon\b|\b(stock|broth) (cube|granule|powder)/;

/** Adjectives that change a food's figures. A match that lacks one is doubtful. */
export const FORM_WORDS: ReadonlySet<string> = new Set([
  ...RAW_WORDS,
  ...COOKED_WORDS,
  ...PRESERVED_WORDS,
  ...splitWords(`
    red green yellow white black brown dark light lite low reduced non nonfat lowfat fat free full
    sodium sweetened skinless mashed fresh greek
  `),
]);

/** Adjectives that select among similar foods, and that the right food's name may lack. */
export const VARIETY_WORDS = createWordSet(`
  whole plain ground crushed toasted salted unsalted unsweetened boneless lean baby mini young
  virgin kosher sea flaky sharp mild mature aged natural regular unbleached wild active instant
  hot soft hard firm creamy smooth crunchy runny seedless flat italian english french
  old fashioned quick elbow golden new skin strong big side mixed streaky floury waxy button iced
`);

/** Each count unit with the portions that can stand in for it, which makes an amount doubtful. */
export const COUNT_UNITS: Record<string, string[]> = {
  bag: ['package'],
  ball: [],
  bar: [],
  block: ['package'],
  bottle: ['can'],
  bowl: ['cup'],
  box: ['package'],
  bulb: [],
  bunch: [],
  can: [],
  carton: ['container'],
  chunk: ['piece'],
  clove: [],
  container: [],
  cube: [],
  dash: [],
  dollop: ['tbsp'],
  drizzle: ['tsp'],
  drop: [],
  ear: ['medium'],
  envelope: ['packet', 'package'],
  fillet: ['breast', 'piece'],
  floret: ['floweret', 'piece'],
  glass: ['cup', 'serving'],
  half: [],
  handful: ['serving'],
  head: ['bunch'],
  jar: [],
  knob: ['tbsp'],
  leaf: [],
  link: [],
  loaf: [],
  mug: ['cup'],
  pack: ['package', 'packet'],
  package: ['packet'],
  packet: ['package', 'envelope'],
  pat: [],
  piece: ['slice', 'fillet', 'medium'],
  pinch: ['dash'],
  plate: [],
  portion: ['serving'],
  pot: ['container'],
  rasher: ['slice'],
  sachet: ['packet', 'envelope'],
  scoop: [],
  serving: [],
  sheet: [],
  shot: ['jigger'],
  slice: ['piece', 'wedge'],
  spear: [],
  splash: [],
  spoon: ['tsp'],
  spoonful: ['tbsp'],
  sprig: [],
  square: ['piece'],
  stalk: ['spear', 'medium'],
  stick: ['stalk'],
  strip: ['slice'],
  tub: ['container'],
  wedge: [],
};

/** Units whose stated weight is that of one unit: "2 cans (15 oz)". */
export const PACKAGE_PATTERN =
  /\b(bags?|blocks?|bottles?|box(es)?|cans?|cartons?|containers?|jars?|pack(age|et)?s?|pkgs?|pots?|tins?|tubs?)\b/i;

/** Units in which a food is served, ready to eat. */
export const SERVING_UNITS = createWordSet('bowl plate glass mug serving portion scoop');

/** Units that add a fraction of a gram of a dried herb or spice to a dish. */
export const TRACE_UNITS = createWordSet('dash leaf pinch sprig stick');

/** Clauses that give a purpose or an instruction. Their nouns are not foods. */
export const REMARK_PATTERN =
  /\b(for|to (taste|serve|garnish|finish)|such as|like|preferably|ideally|cut (in|into)|(torn|broken|sliced|chopped) into|plus (more|extra)|picked over|patted|soaked|dissolved)\b[^,]*|,[^,]*\b(removed|discarded|reserved|intact|parts?)\b/g;

/** A closing "no butter" or "without cheese". The sources' names do state "without salt". */
export const EXCLUSION_PATTERN =
  /(?<=[\w,] )(no|without) (?!(\w+ )?(salt|added))\w+( (or )?\w+)?(?= ?(,|$))/g;

/** Alternatives for a regular expression. */
export const COOKING_FATS = 'oil|butter|margarine|ghee|lard';

export const UNMEASURED_PATTERN = /\b(to taste|as (needed|desired|required))\b/i;

/** Names that mean different foods in US and British English. */
export const AMBIGUOUS_NAME_PATTERN = /^(chips|biscuits?|flapjacks?|squash)$/;
