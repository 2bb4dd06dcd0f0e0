import type { NutrientKey, NutrientSet } from '@/domain/nutrients';

import type { GetField } from '../files/csvTable';
import { parseAmount } from '../files/parseAmount';

/** The column of each nutrient, for a table whose units are already those of `NUTRIENTS`. */
export type NutrientColumns = Partial<Record<NutrientKey, string>>;

export function readMenuNutrients(getField: GetField, columns: NutrientColumns): NutrientSet {
  const amounts = Object.entries(columns).map(([key, column]) => [
    key,
    parseAmount(getField(column)),
  ]);
  return Object.fromEntries(amounts.filter(([, amount]) => amount !== undefined));
}
