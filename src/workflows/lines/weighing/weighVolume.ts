import type { Amount } from '@/domain/food/amounts';
import type { Food, Portion } from '@/domain/food/food';
import { splitStems } from '@/domain/search/words';
import { parseNumber } from '@/domain/text/parseNumber';

import { convertMeasure, type Measure } from '../parsing/measures';
import { selectPortion } from './selectPortion';

/** parse-ingredient's id for each unit that portion names use. */
const VOLUME_UNIT_IDS: Record<string, string> = {
  cup: 'cup',
  tbsp: 'tablespoon',
  tsp: 'teaspoon',
  'fl oz': 'fluid ounce',
  ml: 'milliliter',
  pint: 'pint',
  quart: 'quart',
};
const VOLUME_UNIT = `(?:${Object.keys(VOLUME_UNIT_IDS).join('|')})`;
/** "cup, chopped". */
const VOLUME_NAME_PATTERN = new RegExp(`^${VOLUME_UNIT}\\b`);
/** "can (12 fl oz)". */
const STATED_VOLUME_PATTERN = new RegExp(`\\(([\\d./ ]+)(${VOLUME_UNIT})\\)$`);

/** These measure the food in another state, or together with something that is not eaten. */
const INDIRECT_PORTION_PATTERN = /whipped|yield|with ice|in shell|with (pits|hulls|shell)|unpopped/;

/** The significant digits of a weight that is derived from a volume. */
const WEIGHT_PRECISION = 4;

/** Cuts that fill a cup alike. */
const SIMILAR_CUTS = [
  ['chopped', 'diced', 'minced', 'cubed', 'cube', 'piece'],
  ['shredded', 'grated'],
  ['sliced', 'slice'],
  ['halved', 'half'],
];

function findPortionVolume({ name }: Portion): Measure | null {
  const [, quantityText = '1', unitText = VOLUME_NAME_PATTERN.exec(name)?.[0]] =
    STATED_VOLUME_PATTERN.exec(name) ?? [];
  const quantity = unitText && parseNumber(quantityText);
  return quantity ? { quantity, unitName: VOLUME_UNIT_IDS[unitText] ?? null } : null;
}

function isPortionOfUnit(portion: Portion, { unitName }: Measure): boolean {
  const volume = findPortionVolume(portion);
  return volume?.quantity === 1 && volume.unitName === unitName;
}

function scorePortion(portion: Portion, measure: Measure, stems: ReadonlySet<string>): number {
  const qualifiers = splitStems(portion.name.replace(VOLUME_NAME_PATTERN, ''));
  const cuts = qualifiers.flatMap((stem) => SIMILAR_CUTS.find((cut) => cut.includes(stem)) ?? []);
  const unitScore = isPortionOfUnit(portion, measure) ? 1 : 0;
  if (qualifiers.length > 0 && qualifiers.every((stem) => stems.has(stem))) return unitScore + 4;
  const isShelled = portion.name.includes('without shell');
  if (isShelled || cuts.some((stem) => stems.has(stem))) return unitScore + 2;
  return INDIRECT_PORTION_PATTERN.test(portion.name) ? -1 : unitScore;
}

/** Converts a volume through the food's own portions. Returns null if none gives its density. */
export function weighVolume(
  food: Food,
  measure: Measure,
  stems: ReadonlySet<string>,
): Amount | null {
  const getScore = (portion: Portion): number => scorePortion(portion, measure, stems);
  const portion = selectPortion(food.portions.filter(findPortionVolume), getScore);
  const isUsable = portion !== undefined && getScore(portion) >= 0;
  if (isUsable && isPortionOfUnit(portion, measure)) {
    return { quantity: measure.quantity, unit: portion };
  }

  const milliliters = convertMeasure(measure, 'milliliter') ?? 0;
  if (food.basis === '100ml') return { quantity: milliliters, unit: 'ml' };

  const portionVolume = isUsable && findPortionVolume(portion);
  const portionMilliliters = portionVolume && convertMeasure(portionVolume, 'milliliter');
  if (!portion || !portionMilliliters) return null;
  const portionCount = milliliters / portionMilliliters;
  return food.basis === '100g'
    ? { quantity: Number((portionCount * portion.size).toPrecision(WEIGHT_PRECISION)), unit: 'g' }
    : { quantity: portionCount, unit: portion };
}
