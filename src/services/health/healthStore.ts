import { addDays, getLocalMidnight, type Day, type DayRange } from '@/domain/days';
import type { HealthStoreName } from '@/domain/exercise/exerciseEntry';

/** A day's total, or one of several parts of it. */
export interface ActivitySample {
  date: Day;
  value: number;
}

interface ActivitySamples {
  /** Active energy, which excludes resting energy. */
  kcal: ActivitySample[];
  minutes: ActivitySample[];
}

export class HealthAccessError extends Error {
  constructor(readonly reason: 'denied' | 'unavailable') {
    super(`Health store access failed: ${reason}`);
  }
}

/** A missing store, or a read that the store reports as denied, rejects with `HealthAccessError`. */
export interface HealthStore {
  name: HealthStoreName;
  /** Shows the system's permission prompt, if it has not been answered. */
  requestAccess(): Promise<void>;
  readActivity(range: DayRange): Promise<ActivitySamples>;
}

/** Returns the local midnights that bound `range`, as ISO instants with milliseconds. */
export function getRangeInstants({ start, end }: DayRange): [start: string, end: string] {
  return [getLocalMidnight(start).toISOString(), getLocalMidnight(addDays(end, 1)).toISOString()];
}
