import { readHealthTargets } from '@/db/healthTargets';
import { readProfile } from '@/db/profile';
import { listRecords, listRecordsInRange } from '@/db/recordQueries';
import { readReferenceIntakes } from '@/db/referenceIntakes';
import { EARLIEST_DAY, type Day, type DayRange } from '@/domain/days';
import type { Goal } from '@/domain/diary/goals';
import type { LogEntry } from '@/domain/diary/logEntry';
import { sortChronologically } from '@/domain/health/chronology';
import type { LipidResult } from '@/domain/health/lipidResult';
import { isTakenInRange, type Medicine } from '@/domain/health/medicine';
import type { HealthTargets } from '@/domain/health/targets';
import type { WeightEntry } from '@/domain/health/weightEntry';
import { averageFoodNutrients, type FoodAverages } from '@/domain/intake/foodAverages';
import { MICRONUTRIENT_GROUPS, type ReferenceIntakes } from '@/domain/intake/referenceIntakes';
import { listNutrientKeys } from '@/domain/nutrients';
import type { Profile } from '@/domain/profile';
import type { SqlReader } from '@/sql/connection';

export interface IntakeHistory {
  range: DayRange;
  entries: readonly LogEntry[];
  goals: readonly Goal[];
  profile: Profile;
}

export interface IntakeOverview extends IntakeHistory {
  /** For `profile` on the last day of `range`. */
  references: ReferenceIntakes;
  /** Of the nutrients in `MICRONUTRIENT_GROUPS`. */
  micronutrients: FoodAverages;
}

export interface WeightHistory {
  range: DayRange;
  weighIns: readonly WeightEntry[];
  targetKg: number | undefined;
}

export interface LipidHistory {
  range: DayRange;
  panels: readonly LipidResult[];
  /** The courses that overlap `range`, earliest start first. */
  medicines: readonly Medicine[];
  targets: HealthTargets;
}

/** Starts an all-time `range` at the first of `records`. Any other range is returned unchanged. */
function trimOpenRange(range: DayRange, records: readonly { date: Day }[]): DayRange {
  return range.start === EARLIEST_DAY ? { ...range, start: records[0]?.date ?? range.end } : range;
}

export async function readIntakeHistory(
  reader: SqlReader,
  range: DayRange,
): Promise<IntakeHistory> {
  const [entries, goals, profile] = await Promise.all([
    listRecordsInRange(reader, 'logEntries', range),
    listRecords(reader, 'goals'),
    readProfile(reader),
  ]);
  return { range, entries, goals, profile };
}

export async function readIntakeOverview(
  reader: SqlReader,
  range: DayRange,
): Promise<IntakeOverview> {
  const history = await readIntakeHistory(reader, range);
  const references = await readReferenceIntakes(reader, history.profile, range.end);
  const keys = MICRONUTRIENT_GROUPS.flatMap((group) => listNutrientKeys(group));
  return { ...history, references, micronutrients: averageFoodNutrients(history.entries, keys) };
}

export async function readWeightHistory(
  reader: SqlReader,
  range: DayRange,
): Promise<WeightHistory> {
  const weighIns = sortChronologically(await listRecordsInRange(reader, 'weightEntries', range));
  const targets = await readHealthTargets(reader);
  return { range: trimOpenRange(range, weighIns), weighIns, targetKg: targets.weightKg };
}

export async function readLipidHistory(
  reader: SqlReader,
  requestedRange: DayRange,
): Promise<LipidHistory> {
  const panels = await listRecordsInRange(reader, 'lipidResults', requestedRange);
  const range = trimOpenRange(requestedRange, panels);
  const medicines = (await listRecords(reader, 'medicines'))
    .filter((medicine) => isTakenInRange(medicine, range))
    .sort((left, right) => (left.startDate < right.startDate ? -1 : 1));
  return { range, panels, medicines, targets: await readHealthTargets(reader) };
}
