import { ALL_DAYS, type Day } from '@/domain/days';
import { sortChronologically } from '@/domain/health/chronology';
import type { VitalKey, VitalMeasurement, VitalReading } from '@/domain/health/vitals';
import type { SqlReader } from '@/sql/connection';

import { findRecord, selectRecords } from './recordQueries';

export interface VitalHistory {
  vital: VitalKey;
  /** Oldest first. */
  readings: VitalReading[];
  target: VitalMeasurement | null;
}

export async function readVitalHistory(reader: SqlReader, vital: VitalKey): Promise<VitalHistory> {
  const [readings, target] = await Promise.all([
    selectRecords(reader, 'vitalReadings', "AND data ->> 'vital' = ?", [vital]),
    findRecord(reader, 'vitalTargets', vital),
  ]);
  return { vital, readings: sortChronologically(readings), target };
}

/** Returns the latest reading of each vital that has one on or before `lastDay`. */
export function listLatestVitalReadings(
  reader: SqlReader,
  lastDay: Day = ALL_DAYS.end,
): Promise<VitalReading[]> {
  // Beside max(), SQLite takes a bare column from the row that holds the maximum.
  return selectRecords(
    reader,
    'vitalReadings',
    `AND id IN (SELECT id FROM (
       SELECT id, max(date || (data ->> 'createdAt')) FROM records
       WHERE table_name = 'vitalReadings' AND data IS NOT NULL AND date <= ?
       GROUP BY data ->> 'vital'))`,
    [lastDay],
  );
}
