import { getGoalId } from '@/domain/diary/goals';

/** Returns the changes that store `entries` under the ids `entry-0`, `entry-1` and so on. */
export function createEntryRecords(entries) {
  return entries.map((data, index) => ({ table: 'logEntries', id: `entry-${index}`, data }));
}

export function createCholesterolGoalRecord(dailyTarget, startDate) {
  const data = { nutrientKey: 'cholesterolMg', startDate, dailyTarget, direction: 'limit' };
  return { table: 'goals', id: getGoalId(data), data };
}
