import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { readDiaryMonth, readDiaryWeek, type DiaryMonth, type DiaryWeek } from '@/db/diary';
import { getWeekRange, type Day, type DayRange } from '@/domain/days';

import {
  useDatabasePrefetch,
  useDatabaseQuery,
  type DatabaseQuery,
} from '../database/useDatabaseQuery';
import { useFirstWeekday, useSelectedDay } from './useDays';

export function createWeekQuery(range: DayRange): DatabaseQuery<DiaryWeek> {
  return {
    key: ['diaryWeek', range],
    tables: ['logEntries', 'exerciseEntries', 'dayNotes', 'goals', 'profileFields'],
    load: (reader) => readDiaryWeek(reader, range),
  };
}

/** While the week of `day` loads, the data is that of the week requested before. */
export function useWeekOfDay(day: Day): UseQueryResult<DiaryWeek> {
  const range = getWeekRange(day, useFirstWeekday());
  return useDatabaseQuery({ ...createWeekQuery(range), keepsPreviousData: true });
}

/** Returns a function that loads the week of `day`, so that Day Log can show it without waiting. */
export function usePrefetchWeek(): (day: Day) => Promise<void> {
  const firstWeekday = useFirstWeekday();
  const prefetchQuery = useDatabasePrefetch();
  return (day) => prefetchQuery(createWeekQuery(getWeekRange(day, firstWeekday)));
}

/**
 * Loads the selected day's whole week, so that moving within it needs no query. While another week
 * loads, `day` stays on the previous selection, so it always belongs to the query's data.
 */
export function useDiaryWeek(): { day: Day; query: UseQueryResult<DiaryWeek> } {
  const selectedDay = useSelectedDay();
  const query = useWeekOfDay(selectedDay);

  const [day, setDay] = useState(selectedDay);
  if (!query.isPlaceholderData && day !== selectedDay) setDay(selectedDay);
  return { day, query };
}

/** While `range` loads, the data is that of the previous range. */
export function useDiaryMonth(range: DayRange): UseQueryResult<DiaryMonth> {
  return useDatabaseQuery({
    key: ['diaryMonth', range],
    tables: ['logEntries', 'goals'],
    load: (reader) => readDiaryMonth(reader, range),
    keepsPreviousData: true,
  });
}
