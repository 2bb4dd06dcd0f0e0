import { z } from 'zod';

import { countWholeYearsBetween, daySchema, type Day } from './days';
import { SATURATED_FAT_GUIDES } from './diary/saturatedFatGuides';
import type { NumberRange } from './text/fieldSchemas';

export const SEXES = ['female', 'male'] as const;
export type Sex = (typeof SEXES)[number];

/** The reference intake tables start at age 9. */
export const AGE_RANGE: NumberRange = { min: 9, max: 120, isInteger: true };

/** Each `catch` gives the value of a field that is unset, or that this release cannot read. */
const profileSchema = z.object({
  name: z.string().nullable().catch(null),
  sex: z.enum(SEXES).nullable().catch(null),
  age: z.object({ years: z.number().int(), statedOn: daySchema }).nullable().catch(null),
  saturatedFatGuide: z.enum(SATURATED_FAT_GUIDES).catch('dietaryGuidelines'),
});

export type Profile = z.infer<typeof profileSchema>;

/** One profile field. The record id is the field name, so fields sync independently. */
export const profileFieldSchema = z.object({ value: z.unknown() });

export function assembleProfile(fields: readonly { id: string; value: unknown }[]): Profile {
  return profileSchema.parse(Object.fromEntries(fields.map(({ id, value }) => [id, value])));
}

/** Returns the stated age plus the whole years that have passed since it was stated. */
export function getAgeYears(profile: Profile, day: Day): number | null {
  if (!profile.age) return null;
  return profile.age.years + countWholeYearsBetween(profile.age.statedOn, day);
}

/** Returns the `age` field for `years`. An unchanged age keeps its date, so it advances on time. */
export function restateAge(profile: Profile, years: number | null, today: Day): Profile['age'] {
  if (years === null) return null;
  return years === getAgeYears(profile, today) ? profile.age : { years, statedOn: today };
}
