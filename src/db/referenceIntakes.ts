import type { Day } from '@/domain/days';
import {
  getAgeBand,
  SODIUM_LIMIT,
  type ReferenceIntake,
  type ReferenceIntakes,
} from '@/domain/intake/referenceIntakes';
import type { NutrientKey } from '@/domain/nutrients';
import type { Profile } from '@/domain/profile';
import type { SqlReader } from '@/sql/connection';

/** If `profile.sex` is null, each amount is the higher of the two sexes'. */
export async function readReferenceIntakes(
  reader: SqlReader,
  profile: Profile,
  day: Day,
): Promise<ReferenceIntakes> {
  const rows = await reader.selectRows<ReferenceIntake & { nutrientKey: NutrientKey }>(
    `SELECT nutrient_key AS nutrientKey, kind, max(amount) AS amount FROM reference_intakes
     WHERE age_band = ? AND sex = coalesce(?, sex) GROUP BY nutrient_key`,
    [getAgeBand(profile, day), profile.sex],
  );
  return {
    ...Object.fromEntries(rows.map(({ nutrientKey, ...reference }) => [nutrientKey, reference])),
    sodiumMg: SODIUM_LIMIT,
  };
}
