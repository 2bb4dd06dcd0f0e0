import { z } from 'zod';

import { daySchema, isInRange, type Day, type DayRange } from '../days';
import type { Identified } from '../records/identified';

export const MEDICINE_KINDS = ['medicine', 'supplement'] as const;

/** One course at one dose. A change of dose ends a course and starts another. */
export const medicineSchema = z.object({
  kind: z.enum(MEDICINE_KINDS),
  name: z.string().min(1),
  dose: z.string().nullable(),
  startDate: daySchema,
  /** null while it is still taken. */
  stopDate: daySchema.nullable(),
});

export type MedicineData = z.infer<typeof medicineSchema>;
export type Medicine = Identified<MedicineData>;

export interface MedicineEvent {
  date: Day;
  type: 'started' | 'stopped';
  medicine: Medicine;
}

export function isTakenInRange({ startDate, stopDate }: MedicineData, range: DayRange): boolean {
  return startDate <= range.end && (stopDate === null || stopDate >= range.start);
}

/** Returns the starts and stops in `range` by date, and within a date by start of course. */
export function listMedicineEvents(
  medicines: readonly Medicine[],
  range: DayRange,
): MedicineEvent[] {
  return [...medicines]
    .sort((left, right) => Date.parse(left.startDate) - Date.parse(right.startDate))
    .flatMap((medicine): MedicineEvent[] => {
      const start: MedicineEvent = { date: medicine.startDate, type: 'started', medicine };
      if (medicine.stopDate === null) return [start];
      return [start, { date: medicine.stopDate, type: 'stopped', medicine }];
    })
    .filter(({ date }) => isInRange(date, range))
    .sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
}
