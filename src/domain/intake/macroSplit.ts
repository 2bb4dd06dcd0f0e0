import type { EntryContent } from '../diary/logEntry';
import { sumNutrient } from '../diary/totals';
import { KCAL_PER_GRAM } from '../units';

export const MACRONUTRIENT_KEYS = ['carbG', 'proteinG', 'fatG'] as const;
export type MacroKey = (typeof MACRONUTRIENT_KEYS)[number];
export type MacroPercents = Record<MacroKey, number>;

export const TARGET_MACRO_PERCENTS: MacroPercents = { carbG: 40, proteinG: 30, fatG: 30 };

interface MacroSplit {
  percents: MacroPercents;
  /** Foods that lack at least one of the three macronutrients. */
  incompleteFoodCount: number;
}

/** Divides each macronutrient's energy by the sum of the three. Returns null if that sum is 0. */
export function calculateMacroSplit(entries: readonly EntryContent[]): MacroSplit | null {
  const sumKcal = (key: MacroKey): number =>
    (sumNutrient(entries, key).amount ?? 0) * KCAL_PER_GRAM[key];
  const [carbKcal, proteinKcal, fatKcal] = [sumKcal('carbG'), sumKcal('proteinG'), sumKcal('fatG')];
  const totalKcal = carbKcal + proteinKcal + fatKcal;
  if (totalKcal === 0) return null;

  const getPercent = (kcal: number): number => (kcal / totalKcal) * 100;
  const incompleteFoods = entries.filter(
    (entry) =>
      entry.kind === 'food' &&
      MACRONUTRIENT_KEYS.some((key) => entry.food.nutrients[key] === undefined),
  );
  return {
    percents: {
      carbG: getPercent(carbKcal),
      proteinG: getPercent(proteinKcal),
      fatG: getPercent(fatKcal),
    },
    incompleteFoodCount: incompleteFoods.length,
  };
}
