import type { EntryContent } from '../diary/logEntry';
import { sumNutrient } from '../diary/totals';
import type { NutrientKey } from '../nutrients';

const TOP_SOURCE_COUNT = 5;

export interface NutrientSource {
  id: string;
  /** The last entry of this food, or of quick entries with this label. */
  entry: EntryContent;
  entryCount: number;
  amount: number;
  /** `amount` is a lower bound: the food is a recipe with an ingredient that lacks the nutrient. */
  isPartial: boolean;
  /** The share of the nutrient's known total. */
  percent: number;
}

function getSourceId(entry: EntryContent): string {
  return entry.kind === 'food' ? entry.food.id : `quick:${entry.label?.toLowerCase() ?? ''}`;
}

/** Returns the foods that contributed most of a nutrient to `entries`, largest first. */
export function listTopSources(
  entries: readonly EntryContent[],
  key: NutrientKey,
): NutrientSource[] {
  const sources = new Map<string, Omit<NutrientSource, 'percent'>>();
  let total = 0;
  for (const entry of entries) {
    const { amount, unknownCount } = sumNutrient([entry], key);
    if (!amount) continue;
    const id = getSourceId(entry);
    const previous = sources.get(id) ?? { entryCount: 0, amount: 0, isPartial: false };
    sources.set(id, {
      id,
      entry,
      entryCount: previous.entryCount + 1,
      amount: previous.amount + amount,
      isPartial: previous.isPartial || unknownCount > 0,
    });
    total += amount;
  }
  return [...sources.values()]
    .sort((left, right) => right.amount - left.amount)
    .slice(0, TOP_SOURCE_COUNT)
    .map((source) => ({ ...source, percent: (source.amount / total) * 100 }));
}
