import type { UseQueryResult } from '@tanstack/react-query';

import {
  addPlanItems,
  copyPlanItems,
  listPlanItems,
  logPlannedMeal,
  readWeekPlan,
  savePlanItems,
  type WeekPlan,
} from '@/db/planItems';
import { getLoggableRange, type Day, type DayRange } from '@/domain/days';
import type { FoodAmount } from '@/domain/food/amounts';
import type { PlanCopy } from '@/domain/planning/planCopy';
import type { MealSlot, PlanItem } from '@/domain/planning/planItem';
import { createDayField } from '@/domain/text/fieldSchemas';
import { formatMealSlot } from '@/locales/formatPlan';
import { i18n } from '@/locales/i18n';

import {
  useDatabasePrefetch,
  useDatabaseQuery,
  type DatabaseQuery,
} from '../database/useDatabaseQuery';
import { useDatabaseWrite, type DatabaseWrite } from '../database/useDatabaseWrite';
import { useDeleteRecord } from '../database/useRecords';
import { getCurrentWeek, useToday } from '../diary/useDays';
import { useLogEntryWrite } from '../diary/useLogEntries';

/** Returns the route's `day` parameter if it is a loggable day, and otherwise today. */
export function useRouteDay(routeDay: string | undefined): Day {
  const today = useToday();
  return createDayField(getLoggableRange(today)).safeParse(routeDay).data ?? today;
}

function createWeekPlanQuery(range: DayRange): DatabaseQuery<WeekPlan> {
  return {
    key: ['weekPlan', range],
    tables: ['planItems', 'logEntries', 'goals', 'foods'],
    load: (reader) => readWeekPlan(reader, range),
  };
}

/** While `range` loads, the data is that of the previous range. */
export function useWeekPlan(range: DayRange): UseQueryResult<WeekPlan> {
  return useDatabaseQuery({ ...createWeekPlanQuery(range), keepsPreviousData: true });
}

export function usePrefetchCurrentWeekPlan(): () => Promise<void> {
  const prefetchQuery = useDatabasePrefetch();
  return () => prefetchQuery(createWeekPlanQuery(getCurrentWeek()));
}

export function usePlanItems(range: DayRange): UseQueryResult<PlanItem[]> {
  return useDatabaseQuery({
    key: ['planItems', range],
    tables: ['planItems'],
    load: (reader) => listPlanItems(reader, range),
  });
}

export function useAddPlanItem(slot: MealSlot): (selection: FoodAmount) => Promise<boolean> {
  const write = useDatabaseWrite(addPlanItems);
  return ({ food, amount }) =>
    write(
      [{ ...slot, kind: 'food', food, amount }],
      i18n.t('planner.item.added', { name: food.name }),
    );
}

export function useSavePlanItems(): DatabaseWrite<readonly PlanItem[]> {
  return useDatabaseWrite(savePlanItems);
}

export function useDeletePlanItem(): (item: PlanItem) => Promise<boolean> {
  const deleteRecord = useDeleteRecord('planItems');
  return ({ id, food }) => deleteRecord(id, i18n.t('planner.item.deleted', { name: food.name }));
}

export function useCopyPlanItems(): DatabaseWrite<PlanCopy> {
  return useDatabaseWrite(copyPlanItems);
}

export function useLogPlannedMeal(): (slot: MealSlot) => Promise<boolean> {
  const write = useLogEntryWrite(logPlannedMeal);
  return (slot) => write(slot, i18n.t('planner.meal.loggedToast', { slot: formatMealSlot(slot) }));
}
