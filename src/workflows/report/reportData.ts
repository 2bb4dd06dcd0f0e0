import { listRecords, listRecordsInRange, selectRecords } from '@/db/recordQueries';
import { listLatestVitalReadings } from '@/db/vitalReadings';
import type { DayRange } from '@/domain/days';
import type { DayNote } from '@/domain/diary/dayNote';
import type { ExerciseEntry } from '@/domain/exercise/exerciseEntry';
import type { VitalMeasurement, VitalReading } from '@/domain/health/vitals';
import type { SqlReader } from '@/sql/connection';

import {
  readIntakeHistory,
  readLipidHistory,
  readWeightHistory,
  type IntakeHistory,
  type LipidHistory,
  type WeightHistory,
} from '../charts/histories';

export interface ReportData {
  intake: IntakeHistory;
  /** From the last panel before the report's range, which is the baseline. */
  lipids: LipidHistory;
  weight: WeightHistory;
  exerciseEntries: ExerciseEntry[];
  vitalReadings: VitalReading[];
  vitalTargets: VitalMeasurement[];
  notes: DayNote[];
}

/** A vital with no reading in `range` gets its last earlier one: Lp(a) is usually measured once. */
async function listReportedVitals(reader: SqlReader, range: DayRange): Promise<VitalReading[]> {
  const latestReadings = await listLatestVitalReadings(reader, range.end);
  const earlierReadings = latestReadings.filter(({ date }) => date < range.start);
  return [...earlierReadings, ...(await listRecordsInRange(reader, 'vitalReadings', range))];
}

export async function readReportData(reader: SqlReader, range: DayRange): Promise<ReportData> {
  const [baseline] = await selectRecords(
    reader,
    'lipidResults',
    'AND date < ? ORDER BY date DESC LIMIT 1',
    [range.start],
  );
  return {
    intake: await readIntakeHistory(reader, range),
    lipids: await readLipidHistory(reader, { ...range, start: baseline?.date ?? range.start }),
    weight: await readWeightHistory(reader, range),
    exerciseEntries: await listRecordsInRange(reader, 'exerciseEntries', range),
    vitalReadings: await listReportedVitals(reader, range),
    vitalTargets: await listRecords(reader, 'vitalTargets'),
    notes: await listRecordsInRange(reader, 'dayNotes', range),
  };
}
