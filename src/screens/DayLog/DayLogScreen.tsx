import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { QueryView } from '@/components/QueryView';
import type { DiaryWeek } from '@/db/diary';
import { addDays, getMonthRange, type Day } from '@/domain/days';
import { useHasLaunched } from '@/hooks/app/useHasLaunched';
import { selectDay } from '@/hooks/diary/useDays';
import { useDiaryWeek, useWeekOfDay } from '@/hooks/diary/useDiary';
import { useLayout } from '@/hooks/ui/useLayout';

import { MonthCalendar } from '../Calendar/MonthCalendar';
import { DateSwitcher } from './DateSwitcher';
import { ExerciseSection } from './ExerciseSection';
import { MealList } from './MealList';
import { NoteSection } from './NoteSection';
import { NutrientGoalsSection } from './NutrientGoalsSection';
import { SummaryCard } from './SummaryCard';
import { SyncNotices } from './SyncNotices';
import { WeekRings } from './WeekRings';

const DayLogContent = memo(function DayLogContent({
  day,
  week,
}: {
  day: Day;
  week: DiaryWeek;
}): ReactNode {
  const { hasTwoColumns } = useLayout();
  const hasLaunched = useHasLaunched();
  const entries = week.entriesByDay[day] ?? [];
  const previousDayEntries = week.entriesByDay[addDays(day, -1)] ?? [];

  const summary = (
    <SummaryCard day={day} entries={entries} goals={week.goals} profile={week.profile} />
  );
  const log = (
    <>
      <WeekRings days={week.days} selectedDay={day} />
      <SyncNotices day={day} />
      {!hasTwoColumns && summary}
      <MealList day={day} entries={entries} previousDayEntries={previousDayEntries} />
      {hasLaunched && (
        <>
          <NutrientGoalsSection day={day} entries={entries} goals={week.goals} />
          <ExerciseSection day={day} weekEntries={week.exerciseEntries} />
          <NoteSection note={week.notes.find((note) => note.date === day)} />
        </>
      )}
    </>
  );
  if (!hasTwoColumns) return log;

  return (
    <Columns
      primary={log}
      secondary={
        <>
          {summary}
          <MonthCalendar key={getMonthRange(day).start} selectedDay={day} onSelect={selectDay} />
        </>
      }
    />
  );
});

/** Keeps the days either side of `day` loaded, so that a step into another week needs no query. */
function AdjacentDaysPrefetch({ day }: { day: Day }): ReactNode {
  useWeekOfDay(addDays(day, -1));
  useWeekOfDay(addDays(day, 1));
  return null;
}

export function DayLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasTwoColumns } = useLayout();
  const { day, query } = useDiaryWeek();
  return (
    <Screen
      title={t('shell.tabs.DayLog')}
      header={<DateSwitcher day={day} />}
      isWide={hasTwoColumns}
    >
      <QueryView query={query}>{(week) => <DayLogContent day={day} week={week} />}</QueryView>
      {query.isSuccess && <AdjacentDaysPrefetch day={day} />}
    </Screen>
  );
}
