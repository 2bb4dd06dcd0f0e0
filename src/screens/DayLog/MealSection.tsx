import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { Button } from '@/components/Button';
import { EntryRow } from '@/components/diary/EntryRow';
import { MealCard } from '@/components/diary/MealCard';
import { IconButton } from '@/components/IconButton';
import type { Day } from '@/domain/days';
import type { LogEntry } from '@/domain/diary/logEntry';
import type { Meal } from '@/domain/diary/meals';
import { useCurrentMeal, useToday } from '@/hooks/diary/useDays';
import { useCopyLogEntries, useDeleteLogEntry } from '@/hooks/diary/useLogEntries';

import { UsualFoods } from './UsualFoods';

const LogEntryRow = memo(function LogEntryRow({ entry }: { entry: LogEntry }): ReactNode {
  const navigation = useNavigation();
  const deleteLogEntry = useDeleteLogEntry();
  return (
    <EntryRow
      entry={entry}
      onPress={() => navigation.navigate('EntryEdit', { id: entry.id })}
      onDelete={() => deleteLogEntry(entry)}
    />
  );
});

interface MealSectionProps {
  day: Day;
  meal: Meal;
  entries: readonly LogEntry[];
  /** The same meal's entries on the day before `day`. */
  previousEntries: readonly LogEntry[];
}

/**
 * Returns a function that gives an entry's React key. Keys are stable within a day and repeat between
 * days, so that a change of day updates the rows instead of remounting them and their gestures.
 */
function useRowKeys(day: Day, entries: readonly LogEntry[]): (entry: LogEntry) => number | string {
  const [initial, setInitial] = useState({ day, entries });
  if (initial.day !== day) setInitial({ day, entries });
  return ({ id }) => {
    const index = initial.entries.findIndex((entry) => entry.id === id);
    return index === -1 ? id : index;
  };
}

function arePropsEqual(previous: MealSectionProps, next: MealSectionProps): boolean {
  return (
    previous.day === next.day &&
    previous.meal === next.meal &&
    shallow(previous.entries, next.entries) &&
    shallow(previous.previousEntries, next.previousEntries)
  );
}

export const MealSection = memo(function MealSection({
  day,
  meal,
  entries,
  previousEntries,
}: MealSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isToday = useToday() === day;
  const isCurrentMeal = useCurrentMeal() === meal;
  const copyLogEntries = useCopyLogEntries();
  const getRowKey = useRowKeys(day, entries);
  const mealName = t(`common.meals.${meal}`);
  const hasEntries = entries.length > 0;

  return (
    <MealCard
      meal={meal}
      entries={entries}
      titleAction={
        !hasEntries &&
        previousEntries.length > 0 && (
          <Button
            variant="text"
            className="shrink"
            label={t(isToday ? 'diary.copy.sameAsYesterday' : 'diary.copy.sameAsDayBefore')}
            onPress={() => copyLogEntries(previousEntries, { date: day })}
          />
        )
      }
      action={
        hasEntries && (
          <IconButton
            icon="content-copy"
            color="textMuted"
            label={t('diary.copy.meal', { meal: mealName })}
            onPress={() => navigation.navigate('CopyEntries', { meal })}
          />
        )
      }
      addLabel={t('diary.addToMeal', { meal: mealName })}
      onAdd={() => navigation.navigate('AddFood', { meal })}
    >
      {/* Above the entries, so that a new entry does not move the chips. */}
      {isToday && isCurrentMeal && <UsualFoods key={day} day={day} meal={meal} entries={entries} />}
      {entries.map((entry) => (
        <LogEntryRow key={getRowKey(entry)} entry={entry} />
      ))}
    </MealCard>
  );
}, arePropsEqual);
