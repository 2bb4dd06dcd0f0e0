import type { Day } from '@/domain/days';
import { findWeightOnDay, type WeightEntry } from '@/domain/health/weightEntry';
import type { SqlReader } from '@/sql/connection';

import { selectRecords } from './recordQueries';

const NEWEST_FIRST = "ORDER BY date DESC, data ->> 'createdAt' DESC";
const OLDEST_FIRST = "ORDER BY date, data ->> 'createdAt'";

/** Returns up to `limit` weigh-ins, newest first. */
export function listLatestWeighIns(reader: SqlReader, limit: number): Promise<WeightEntry[]> {
  return selectRecords(reader, 'weightEntries', `${NEWEST_FIRST} LIMIT ?`, [limit]);
}

/** Applies `findWeightOnDay` to the only two weigh-ins that it can choose. */
export async function readWeightOnDay(reader: SqlReader, day: Day): Promise<WeightEntry | null> {
  const candidates = await Promise.all([
    selectRecords(reader, 'weightEntries', `AND date <= ? ${NEWEST_FIRST} LIMIT 1`, [day]),
    selectRecords(reader, 'weightEntries', `${OLDEST_FIRST} LIMIT 1`),
  ]);
  return findWeightOnDay(candidates.flat(), day);
}
