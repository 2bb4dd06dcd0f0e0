import { createHash } from 'node:crypto';

import { scaleNutrients, type NutrientSet } from '@/domain/nutrients';
import { getMaximumPer100g } from '@/domain/food/plausibility';

import type { RecordOutcome } from '../buildReport';
import { MAX_SERVING_SIZE, parseLabelServing, type LabelServing } from '../portions/labelServing';
import type { SourceFood } from '../sourceFood';
import { cleanLabelNutrients, hasWrongServingWeight, type Label } from './labelNutrients';
import {
  capitalizeFirstLetter,
  convertToOrdinaryCase,
  getComparisonKey,
  listWords,
  normalizeText,
} from './text';

/** A restaurant's item as its source gives it. `nutrients` is per serving. */
export interface RawMenuItem extends Pick<SourceFood, 'sourceName' | 'popularity'> {
  chain: string;
  name: string;
  serving: LabelServing;
  nutrients: NutrientSet;
}

const ID_HASH_LENGTH = 12;

function cleanItemName(text: string): string {
  const name = normalizeText(
    text.replace(/\bw\/ ?o(ut)?\b/gi, 'without').replace(/\bw\//gi, 'with '),
  );
  return capitalizeFirstLetter(convertToOrdinaryCase(name));
}

/** Ignores punctuation and word order, so that "Fries, Large" and "Large Fries" are one item. */
function getMenuItemId(chain: string, name: string): string {
  const words = listWords(name).filter((word) => word !== 'and' && word !== 'with');
  const key = [getComparisonKey(chain), ...words.sort()].join(' ');
  return `menu:${createHash('sha256').update(key).digest('hex').slice(0, ID_HASH_LENGTH)}`;
}

/** Converts a per-serving label to 100 g or ml; null if the size is unknown or cannot be right. */
function convertToMeasuredBasis(
  label: Label,
  { size, unit }: LabelServing,
  record: RecordOutcome,
): Label | null {
  if (!size) return null;
  const servingsPerBasis = 100 / size;
  const nutrients = scaleNutrients(label.nutrients, servingsPerBasis);
  const measuredLabel: Label = {
    ...label,
    basis: unit === 'ml' ? '100ml' : '100g',
    nutrients,
    servingsPerBasis,
  };
  if (
    !hasWrongServingWeight(measuredLabel) &&
    (nutrients.kcal ?? 0) <= getMaximumPer100g('kcal') &&
    size <= MAX_SERVING_SIZE
  )
    return measuredLabel;
  record('corrected', 'impossible serving weight removed');
  return null;
}

function createMenuFood(item: RawMenuItem, record: RecordOutcome): SourceFood {
  const { chain, name, serving, sourceName, popularity } = item;
  const servingLabel: Label = {
    name,
    category: 'restaurants',
    basis: 'serving',
    nutrients: item.nutrients,
    servingsPerBasis: 1,
  };
  const measuredLabel = convertToMeasuredBasis(servingLabel, serving, record);
  const label = measuredLabel ?? servingLabel;
  return {
    food: {
      id: getMenuItemId(chain, name),
      source: 'bundled',
      name,
      brand: chain,
      category: 'restaurants',
      barcode: null,
      basis: label.basis,
      nutrients: cleanLabelNutrients(label, record),
      portions: parseLabelServing(
        measuredLabel ? serving : { text: serving.text, size: 1, unit: 'serving' },
      ),
    },
    sourceName,
    subcategory: chain,
    aliases: [],
    popularity,
  };
}

/**
 * Cleans the items of one edition of a menu. Sources omit section headings, so one name can stand
 * for different sizes or dishes; each after the first gets its energy added to the name.
 */
export function cleanMenuItems(items: readonly RawMenuItem[], record: RecordOutcome): SourceFood[] {
  const firstKcalById = new Map<string, number>();
  return items.flatMap((item) => {
    const name = cleanItemName(item.name);
    const { kcal } = item.nutrients;
    if (!name || !item.chain || kcal === undefined) {
      record('dropped', 'no name or no energy');
      return [];
    }
    const id = getMenuItemId(item.chain, name);
    const firstKcal = firstKcalById.get(id) ?? kcal;
    firstKcalById.set(id, firstKcal);
    const uniqueName = kcal === firstKcal ? name : `${name} (${Math.round(kcal)} kcal)`;
    return createMenuFood({ ...item, name: uniqueName }, record);
  });
}
