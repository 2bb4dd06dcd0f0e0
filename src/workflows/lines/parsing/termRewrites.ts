import type { Rewrite } from './rewrites';

const ABBREVIATIONS: Rewrite[] = [
  [/\bevoo\b/g, 'olive oil'],
  [/\bap(?= flour)/g, 'all purpose'],
  [/\bww(?= \w)/g, 'whole wheat'],
  [/\bbicarb\b( of)?( soda)?/g, 'baking soda'],
  [/\bpb(&|n)?j\b( sandwich)?/g, 'peanut butter jelly sandwich'],
  [/\bpb\b/g, 'peanut butter'],
  [/\bparm\b/g, 'parmesan'],
  [/\bmozz\b/g, 'mozzarella'],
  [/\bchoc\b/g, 'chocolate'],
  [/\bavo\b/g, 'avocado'],
  [/\bguac\b/g, 'guacamole'],
];

/** Names that leave out a word, without which they would match another food. */
const ELLIPTICAL_NAMES: Rewrite[] = [
  [/^grilled cheese(?= ?(,|$))/, '$& sandwich'],
  [/^((small|large|big|side|green|garden|mixed) )*salad(?= ?(,|$))/, 'bowl lettuce'],
  [/^crushed tomatoes\b/, 'canned $&'],
  [/^agave( nectar)?(?= ?(,|$))/, 'agave syrup'],
  [/^(shredded|flaked) coconut\b/, 'dried $&'],
  [/^(ranch|thousand island)(?= ?(,|$))/, '$& dressing'],
  [/^(crushed )?ice( cubes?)?(?= ?(,|$))/, 'water'],
  [/^(mini )?chocolate (?=chips|chunks)/, 'semisweet chocolate '],
  [/^(egg|spring) (?=rolls?\b(?! wrap))/, 'vegetable egg '],
  [/\bhot (chocolate|cocoa)\b/g, 'hot chocolate cocoa'],
];

/** A note is otherwise ignored, but these decide the result: all of an egg's cholesterol is in its yolk. */
const EGG_PART_NOTES: Rewrite[] = [
  // These give the color of the shell.
  [/\begg(s?) \(white\)|\bwhite egg(s?)\b/g, 'egg$1$2'],
  [/\beggs? \((?:just |only )?(?:the )?(white|yolk)s?(?: only)?\)/g, 'egg $1'],
  [
    /\beggs?[, (]+(?:(?:with no|no|without|minus) (?:the )?yolks?|yolks? (?:removed|discarded))\)?/g,
    'egg white',
  ],
];

/** Cooks' terms, in the words of the catalogue's sources. */
export const TERM_REWRITES: Rewrite[] = [
  ...ABBREVIATIONS,
  ...ELLIPTICAL_NAMES,
  ...EGG_PART_NOTES,
  [/\b(romaine|lettuce) hearts?\b/g, 'piece $1'],
  [/\b(salad|mixed) (greens|leaves)\b/g, 'lettuce'],
  [/\b(tuna|salmon|swordfish|halibut|cod) steak/g, '$1 fillet'],
  [/\b(garlic|onion) granules\b|\bgranulated (garlic|onion)\b/g, '$1$2 powder'],
  [/\blasagn[ae] (noodles?|sheets?)\b/g, 'pasta'],
  [/\b(dried )?mixed (dried )?herbs\b/g, 'italian seasoning'],
  [/\b(skin[ -]?(off|removed)|skinned|(without|no) skin)\b/g, 'skinless'],
  [/\bminced (?=beef|chicken|lamb|meat|pork|turkey|veal)/g, 'ground '],
  [/\b(\w+), (juice|zest)e?d\b/g, '$1 $2'],
  [/\bfresh(?=[ -](ground|cracked|grated))/g, 'freshly'],
  [/\b(?:(?:light|dark|soft) )+brown\b/g, 'brown'],
  [/\b(quick)[ -]cooking\b|\bfree[ -]range\b/g, '$1'],
  [/\bdry mustard\b|\bmustard powder\b/g, 'ground mustard'],
  [/\bhalf[ -]?(and|&)[ -]?half( cream)?\b/g, 'cream half'],
  [/\b(crab|lobster|clam|chicken|turkey) ?meat\b/g, '$1'],
  [/\bcooking (?=oil|apple|salt)/g, ''],
  [/\bnatural(?= (greek )?yogh?urt)/g, 'plain'],
  [/\bbutter(?= lettuce)/g, 'butterhead'],
  [/\bgolden syrup\b/g, 'cane syrup'],
  [/\b(?:(?:light|dark) )?(?:muscovado|demerara)\b/g, 'brown'],
  [/\b(?:risotto|arborio|paella|sushi) rice\b/g, 'short grain rice'],
  [/\b(?:canned )?pumpkin pur[eé]e/g, 'canned pumpkin'],
  [/\bmash\b(?! potato)/g, 'mashed potato'],
  [/\bport[oa]bell[oa]/g, 'portabella'],
  [/\bcremini\b/g, 'crimini'],
  [/\bsemi[ -]sweet\b/g, 'semisweet'],
  // In parentheses, the shape selects a portion without being part of the name.
  [/\b((?:semisweet|dark|milk|white) chocolate) (chips|chunks)\b/g, '$1 ($2)'],
  [/\b(?:non-?stick )?cooking spray\b/g, 'oil cooking spray'],
  [/\bneutral oil\b/g, 'vegetable oil'],
  [/\b(eggs?),? (?:over (?:easy|medium|hard)|sunny[ -]side[ -]up)\b/g, 'fried $1'],
  [/\bzest\b/g, 'peel'],
  [/\bchil(e|li)(e?s)?\b/g, 'chili'],
  [/\b(crushed )?(red pepper|chili) flakes\b|\bcrushed red pepper\b/g, 'cayenne pepper'],
  [/\bconfectioner\S*/g, 'powdered'],
  [/\btin(s?)\b/g, 'can$1'],
  [/\btinned\b/g, 'canned'],
  [/\bfilet(s?)\b(?! mignon)/g, 'fillet$1'],
  [/\bpkgs?\b/g, 'package'],
  [/\b(rib|stick)s? (of )?celery|\bcelery (rib|stick)s?\b/g, 'stalk celery'],
];
