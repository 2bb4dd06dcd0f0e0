import { isReadable } from '@/db/recordVersions';
import { foodEntrySchema } from '@/domain/diary/logEntry';
import type { RecordVersion } from '@/domain/records/recordVersion';

import { recordLineSchema } from './backupFormat';

type LiveVersion = RecordVersion & { data: object };

interface ParsedLine {
  version: LiveVersion;
  isUnreadable: boolean;
}

const entryWithoutFoodSchema = foodEntrySchema.omit({ food: true });

/** The returned function takes the record lines in order, and returns null for a damaged one. */
export function createRecordLineParser(): (json: unknown) => ParsedLine | null {
  const foods: object[] = [];
  const validFoods = new Set<unknown>();

  /** Equivalent to `isReadable`, but validates a food that many entries share only once. */
  function isValid(version: LiveVersion): boolean {
    const { table, data } = version;
    if (table !== 'logEntries' || data.kind !== 'food') return isReadable(version);
    if (validFoods.has(data.food)) return entryWithoutFoodSchema.safeParse(data).success;
    if (!isReadable(version)) return false;
    validFoods.add(data.food);
    return true;
  }

  return (json) => {
    const line = recordLineSchema.safeParse(json).data;
    if (!line || (line.foodIndex ?? -1) >= foods.length) return null;

    const { table, id, updatedAt, data, foodIndex } = line;
    if (line.food) foods.push(line.food);
    const food = foodIndex === undefined ? line.food : foods[foodIndex];
    if (food) data.food = food;
    const version = { table, id, updatedAt, data };
    const isUnreadable = !isValid(version);
    return isUnreadable && !line.isOpaque ? null : { version, isUnreadable };
  };
}
