import type { EntryContent } from '../diary/logEntry';
import { sumNutrient } from '../diary/totals';
import { KCAL_PER_GRAM } from '../units';

export const FAT_KEYS = ['fatG', 'satFatG', 'monoFatG', 'polyFatG'] as const;
type FatKey = (typeof FAT_KEYS)[number];

export interface EnergyShare {
  percent: number;
  /** Foods that lack the fat or calories. They do not count towards `percent`. */
  unknownCount: number;
}

/**
 * Returns a fat's share of energy, or null if no food with calories gives it. A food that lacks
 * either figure is left out of both sums, since counting its calories alone would lower the share.
 */
export function calculateEnergyShare(
  entries: readonly EntryContent[],
  key: FatKey,
): EnergyShare | null {
  const foodEntries = entries.filter((entry) => entry.kind === 'food');
  const knownEntries = foodEntries.filter(
    ({ food }) => food.nutrients[key] !== undefined && food.nutrients.kcal !== undefined,
  );
  const kcal = sumNutrient(knownEntries, 'kcal').amount;
  const fatG = sumNutrient(knownEntries, key).amount;
  if (!kcal || fatG === null) return null;

  return {
    percent: ((fatG * KCAL_PER_GRAM.fatG) / kcal) * 100,
    unknownCount: foodEntries.length - knownEntries.length,
  };
}
