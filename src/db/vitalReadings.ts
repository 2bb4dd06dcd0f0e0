import { sortChronologically } from '@/domain/health/chronology';
import type { VitalKey, VitalReading } from '@/domain/health/vitals';
import type { SqlReader } from '@/sql/connection';

import { selectRecords } from './recordQueries';

/** Returns every reading of `vital`, oldest first. */
export async function listVitalReadings(
  reader: SqlReader,
  vital: VitalKey,
): Promise<VitalReading[]> {
  const readings = await selectRecords(reader, 'vitalReadings', "AND data ->> 'vital' = ?", [
    vital,
  ]);
  return sortChronologically(readings);
}

/** Returns the latest reading of each vital that has one. */
export function listLatestVitalReadings(reader: SqlReader): Promise<VitalReading[]> {
  // Beside max(), SQLite takes a bare column from the row that holds the maximum.
  return selectRecords(
    reader,
    'vitalReadings',
    `AND id IN (SELECT id FROM (
       SELECT id, max(date || (data ->> 'createdAt')) FROM records
       WHERE table_name = 'vitalReadings' AND data IS NOT NULL
       GROUP BY data ->> 'vital'))`,
  );
}
