import type { Day } from '../days';
import type { NutrientTotal } from '../diary/totals';
import type { NutrientKey } from '../nutrients';
import { getAgeYears, SEXES, type Profile } from '../profile';
import {
  AGE_BAND_STARTS,
  REFERENCE_INTAKE_TABLE,
  type ReferenceIntakeRow,
} from './referenceIntakeTable';

/** Selects the adult band of 31 to 50 years. */
const DEFAULT_AGE_YEARS = 31;
/** The adult limit. Sodium's AI is not an amount that people should be urged to reach. */
const SODIUM_LIMIT_MG = 2300;
/** When a larger share of foods lacks a nutrient, a low total says more about the data than the diet. */
const MAX_UNKNOWN_SHARE = 0.25;

export interface ReferenceIntake {
  kind: ReferenceIntakeRow['kind'] | 'limit';
  amount: number;
}

export function isReferenceEstimated({ sex, age }: Profile): boolean {
  return sex === null || age === null;
}

/** Returns null for a nutrient that has none. Without a sex, it takes the higher of the two values. */
export function findReferenceIntake(
  key: NutrientKey,
  profile: Profile,
  day: Day,
): ReferenceIntake | null {
  if (key === 'sodiumMg') return { kind: 'limit', amount: SODIUM_LIMIT_MG };
  const row = REFERENCE_INTAKE_TABLE[key];
  if (!row) return null;

  const ageYears = getAgeYears(profile, day) ?? DEFAULT_AGE_YEARS;
  const bandIndex = Math.max(
    AGE_BAND_STARTS.findLastIndex((start) => start <= ageYears),
    0,
  );
  const sexes = profile.sex ? [profile.sex] : SEXES;
  return { kind: row.kind, amount: Math.max(...sexes.flatMap((sex) => row[sex][bandIndex] ?? [])) };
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
