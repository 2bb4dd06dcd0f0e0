import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { readDiaryMonth, readDiaryWeek, type DiaryMonth, type DiaryWeek } from '@/db/diary';
import { getWeekRange, type Day, type DayRange } from '@/domain/days';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useFirstWeekday, useSelectedDay } from './useDays';

/**
 * Loads the selected day's whole week, so that moving within it needs no query. While another week
 * loads, `day` stays on the previous selection, so it always belongs to the query's data.
 */
export function useDiaryWeek(): { day: Day; query: UseQueryResult<DiaryWeek> } {
  const selectedDay = useSelectedDay();
  const range = getWeekRange(selectedDay, useFirstWeekday());
  const query = useDatabaseQuery({
    key: ['diaryWeek', range],
    tables: ['logEntries', 'exerciseEntries', 'dayNotes', 'goals', 'profileFields'],
    load: (reader) => readDiaryWeek(reader, range),
    keepsPreviousData: true,
  });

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
