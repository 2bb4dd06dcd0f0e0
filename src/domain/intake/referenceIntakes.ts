import type { Day } from '../days';
import type { NutrientTotal } from '../diary/totals';
import type { NutrientKey } from '../nutrients';
import { getAgeYears, type Profile } from '../profile';
import { AGE_BAND_STARTS, type ReferenceIntakeRow } from './referenceIntakeTable';

export const MICRONUTRIENT_GROUPS = ['vitamins', 'minerals'] as const;

/** Selects the adult band of 31 to 50 years. */
const DEFAULT_AGE_YEARS = 31;
/** The adult limit. Sodium's AI is not an amount that people should be urged to reach. */
export const SODIUM_LIMIT: ReferenceIntake = { kind: 'limit', amount: 2300 };
/** When a larger share of foods lacks a nutrient, a low total says more about the data than the diet. */
const MAX_UNKNOWN_SHARE = 0.25;

export interface ReferenceIntake {
  kind: ReferenceIntakeRow['kind'] | 'limit';
  amount: number;
}

export type ReferenceIntakes = Partial<Record<NutrientKey, ReferenceIntake>>;

/** Returns the index into `AGE_BAND_STARTS` of the profile's age on `day`. */
export function getAgeBand(profile: Profile, day: Day): number {
  const ageYears = getAgeYears(profile, day) ?? DEFAULT_AGE_YEARS;
  return Math.max(
    AGE_BAND_STARTS.findLastIndex((start) => start <= ageYears),
    0,
  );
}

export function isReferenceEstimated({ sex, age }: Profile): boolean {
  return sex === null || age === null;
}

/** Returns `average` as a percentage of `reference`, or null if missing figures could explain a shortfall. */
export function calculateReferencePercent(
  average: NutrientTotal,
  reference: ReferenceIntake,
): number | null {
  const { amount, knownCount, unknownCount } = average;
  if (amount === null) return null;
  const isSparse = unknownCount / (knownCount + unknownCount) > MAX_UNKNOWN_SHARE;
  return isSparse && amount < reference.amount ? null : (amount / reference.amount) * 100;
}
