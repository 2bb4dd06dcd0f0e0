import type { Portion } from '@/domain/food/food';

import {
  convertToSingular,
  createPortion,
  parseQuantity,
  QUANTITY_PATTERN,
  standardizeUnits,
} from './measures';

export interface LabelServing {
  /** The household measure as printed, such as `2 Tbsp (32g)`. */
  text: string;
  size: number | undefined;
  /** `serving` is for a menu item of unknown weight, whose `size` is 1. */
  unit: 'g' | 'ml' | 'serving';
}

interface Measure {
  quantity: number;
  name: string;
}

/** Label text is full of typing errors and brand names, so only these nouns become portion names. */
const COUNTABLE_NOUNS = new Set(
  `apple bag bagel ball banana bar bean bear berry biscuit bite block bottle bowl box breadstick breast
  brownie bun burger burrito cake can candy cane capsule carton cherry chew chip chop clove cluster cone
  container cookie cracker crisp croissant crust cube cupcake danish date donut doughnut drop drumstick
  dumpling ear egg envelope fig fillet flatbread frank gummy jar kit leaf link loaf lollipop
  marshmallow meal meatball mint muffin naan nugget olive order pack package packet pancake pastry
  patty pepper pickle pie piece pita pizza pod pop portion pot potato pouch pretzel ring roll salad
  sachet sandwich sausage scone scoop shake sheet shell shot shrimp slice spear spray square steak
  stick strip tablet taco tamale taquito tart tender tortilla tray truffle tub tube twist wafer waffle
  wedge wing wrap`.split(/\s+/),
);

/** The grams or millilitres that one unit can hold. Outside them, the label text is mistaken. */
const VOLUME_RANGES: Record<string, { g: [number, number]; ml: [number, number] } | undefined> = {
  cup: { g: [5, 400], ml: [200, 280] },
  tbsp: { g: [1, 25], ml: [12, 22] },
  tsp: { g: [0.3, 9], ml: [4, 7] },
  // A food measured in millilitres already offers the exact fluid ounce as a unit.
  'fl oz': { g: [25, 42], ml: [0, 0] },
};

export const MAX_SERVING_SIZE = 5000;
const MAX_PORTION_QUANTITY = 99;

const MEASURE_PATTERN = new RegExp(`(?<![\\d/.])(${QUANTITY_PATTERN}) ?([a-z][a-z '-]*)`, 'g');
/** What follows these words describes the whole pack or the cooked dish, not the stated weight. */
const UNRELATED_ENDING_PATTERN = /\b(makes?|yields?)\b.*|[\d.]+ servings per.*/;
const STATE_PATTERN =
  /\b(dry|prepared|cooked|unpopped|popped|frozen|drained|condensed|chopped|sliced|shredded|diced)\b/;

function parseUnitName(phrase: string): string | undefined {
  const words = phrase
    .replace(/^(of )?(an? )?(level |rounded |heaping )?/, '')
    .split(/[ -]/)
    .map(convertToSingular);
  const volumeUnit = phrase.startsWith('fl oz') ? 'fl oz' : words[0];
  if (volumeUnit && Object.hasOwn(VOLUME_RANGES, volumeUnit)) {
    const state = STATE_PATTERN.exec(phrase)?.[0];
    return state ? `${volumeUnit}, ${state}` : volumeUnit;
  }
  if (/^(oz|g|gr|grm|gram|ml|mlt|lb|inch|in|sec|second)$/.test(words[0] ?? '')) return undefined;
  const endIndex = words.findIndex((word) => /^(with|per|in|and|about)$/.test(word));
  const nounPhrase = endIndex < 0 ? words : words.slice(0, endIndex);
  // A "pudding cup" is a container, not a measuring cup.
  return nounPhrase.includes('cup')
    ? 'container'
    : nounPhrase.findLast((word) => COUNTABLE_NOUNS.has(word));
}

/** Rewrites `1½` as `1 1/2` and `0,5` as `0.5`. */
function expandFractions(text: string): string {
  return text
    .replace(/[¼-¾⅓-⅞]/g, (fraction) => ` ${fraction.normalize('NFKD').replace('⁄', '/')}`)
    .replace(/(\d),(\d)/g, '$1.$2');
}

function listMeasures(text: string): Measure[] {
  const measuresText = standardizeUnits(
    expandFractions(text)
      .toLowerCase()
      .replace(/(\d)([a-z])/g, '$1 $2'),
  )
    .replace(/\s+/g, ' ')
    .replace(/(\d) 0\.(\d)/, '$1.$2')
    .replace(UNRELATED_ENDING_PATTERN, '');
  return [...measuresText.matchAll(MEASURE_PATTERN)].flatMap(
    ([, quantityText = '', phrase = '']) => {
      const quantity = parseQuantity(quantityText);
      const name = parseUnitName(phrase.replace(/^(\w+) of .*/, '$1'));
      return name && quantity > 0 && quantity <= MAX_PORTION_QUANTITY ? [{ quantity, name }] : [];
    },
  );
}

function createLabelPortion(
  { name, quantity }: Measure,
  size: number,
  unit: LabelServing['unit'],
): Portion | null {
  const ranges = VOLUME_RANGES[name.split(',')[0] ?? ''];
  if (ranges && unit !== 'serving') {
    const [minimum, maximum] = ranges[unit];
    return size / quantity >= minimum && size / quantity <= maximum
      ? createPortion(name, quantity, size)
      : null;
  }
  if (ranges || quantity >= 0.5) return createPortion(name, quantity, size);
  // A quantity field cannot show a twelfth of a cake, so the fraction goes in the name.
  const denominator = Math.round(1 / quantity);
  return Math.abs(denominator * quantity - 1) < 0.05
    ? createPortion(`serving (1/${denominator} ${name})`, 1, size)
    : null;
}

/** Returns the label's first usable household measure, else a plain `serving`; none without a size. */
export function parseLabelServing({ text, size: exactSize, unit }: LabelServing): Portion[] {
  const size = Number(exactSize?.toFixed(2));
  if (!(size > 0 && size <= MAX_SERVING_SIZE)) return [];
  const portions = listMeasures(text).flatMap(
    (measure) => createLabelPortion(measure, size, unit) ?? [],
  );
  return [portions[0] ?? createPortion('serving', 1, size)];
}
