import { DAYS_PER_WEEK, shiftRange, type DayRange } from '@/domain/days';
import { buildDayPlans, type DayPlan } from '@/domain/planning/dayPlan';
import { createItemCopies, type PlanCopy } from '@/domain/planning/planCopy';
import {
  getLoggedEntryId,
  listRecipeUpdates,
  type MealSlot,
  type NewPlanItem,
  type PlanItem,
} from '@/domain/planning/planItem';
import type { RecordChange } from '@/domain/records/tables';
import type { SqlReader } from '@/sql/connection';

import { findOwnFoodsByIds } from './foods';
import { addCreationTimes, sortEntries } from './logEntries';
import { findRecordsByIds, listRecords, listRecordsInRange } from './recordQueries';
import type { Transaction } from './userDatabase';

export interface WeekPlan {
  range: DayRange;
  days: DayPlan[];
  /** The unlogged items whose recipe was edited, as they would be with its current version. */
  recipeUpdates: PlanItem[];
  /** Whether this week is empty and the previous week is not. */
  canRepeatPreviousWeek: boolean;
}

/** Returns the items in `range`, ordered by date and then by when they were planned. */
export async function listPlanItems(reader: SqlReader, range: DayRange): Promise<PlanItem[]> {
  return sortEntries(await listRecordsInRange(reader, 'planItems', range));
}

async function findLoggedItemIds(
  reader: SqlReader,
  items: readonly PlanItem[],
): Promise<Set<string>> {
  const itemIds = items.map(({ id }) => id);
  const entries = await findRecordsByIds(reader, 'logEntries', itemIds.map(getLoggedEntryId));
  const entryIds = new Set(entries.map(({ id }) => id));
  return new Set(itemIds.filter((id) => entryIds.has(getLoggedEntryId(id))));
}

export async function readWeekPlan(reader: SqlReader, range: DayRange): Promise<WeekPlan> {
  const [items, previousWeekItems, goals] = await Promise.all([
    listPlanItems(reader, range),
    listPlanItems(reader, shiftRange(range, -DAYS_PER_WEEK)),
    listRecords(reader, 'goals'),
  ]);
  const loggedItemIds = await findLoggedItemIds(reader, items);
  const unloggedItems = items.filter(({ id }) => !loggedItemIds.has(id));
  const foodIds = unloggedItems.map(({ food }) => food.id);
  return {
    range,
    days: buildDayPlans(range, { items, loggedItemIds, goals }),
    recipeUpdates: listRecipeUpdates(unloggedItems, await findOwnFoodsByIds(reader, foodIds)),
    canRepeatPreviousWeek: items.length === 0 && previousWeekItems.length > 0,
  };
}

export function savePlanItems(
  transaction: Transaction,
  items: readonly PlanItem[],
): Promise<RecordChange[]> {
  return transaction.applyChanges(
    items.map(({ id, ...data }) => ({ table: 'planItems', id, data })),
  );
}

export function addPlanItems(
  transaction: Transaction,
  newItems: readonly NewPlanItem[],
): Promise<RecordChange[]> {
  const items = newItems.map((item) => ({ ...item, id: transaction.createId() }));
  return savePlanItems(transaction, addCreationTimes(items, transaction.getCurrentTime()));
}

/** Adds the source's items to each target. Items already in a target are kept. */
export async function copyPlanItems(
  transaction: Transaction,
  copy: PlanCopy,
): Promise<RecordChange[]> {
  const sourceItems = await listPlanItems(transaction, copy.source);
  return addPlanItems(transaction, createItemCopies(sourceItems, copy));
}

/** Logs the meal's unlogged items. An existing entry, which the user may have edited, is kept. */
export async function logPlannedMeal(
  transaction: Transaction,
  { date, meal }: MealSlot,
): Promise<RecordChange[]> {
  const dayItems = await listPlanItems(transaction, { start: date, end: date });
  const loggedItemIds = await findLoggedItemIds(transaction, dayItems);
  const items = dayItems.filter((item) => item.meal === meal && !loggedItemIds.has(item.id));
  return transaction.applyChanges(
    addCreationTimes(items, transaction.getCurrentTime()).map(({ id, ...data }) => ({
      table: 'logEntries',
      id: getLoggedEntryId(id),
      data,
    })),
  );
}
