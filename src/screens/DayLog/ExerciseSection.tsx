import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import type { Day } from '@/domain/days';
import { sumManualEntries, type ExerciseEntry } from '@/domain/exercise/exerciseEntry';
import { sortChronologically } from '@/domain/health/chronology';
import { useDeleteRecord } from '@/hooks/database/useRecords';
import { usePrefetchExerciseLibrary } from '@/hooks/health/useExercises';
import { usePrefetchWeightOnDay } from '@/hooks/health/useWeightOnDay';
import { formatMinutes, getExerciseEntryName } from '@/locales/formatHealth';
import { formatNutrient } from '@/locales/formatNutrient';

function formatActivity({ minutes, kcal }: Pick<ExerciseEntry, 'minutes' | 'kcal'>): string {
  const parts = [
    minutes !== null && formatMinutes(minutes),
    kcal !== null && formatNutrient('kcal', kcal),
  ];
  return parts.filter(Boolean).join(' · ');
}

function ExerciseEntryRow({ entry }: { entry: ExerciseEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord('exerciseEntries');
  const name = getExerciseEntryName(entry);
  const activity = formatActivity(entry);
  const isManual = entry.source === 'manual';

  return (
    <SwipeToDelete
      recordId={entry.id}
      onDelete={() => deleteRecord(entry.id, t('exercise.deleted', { name }))}
    >
      {(isSwiping) => (
        <View className="bg-card">
          <ListRow
            icon={isManual ? 'timer-outline' : 'heart-pulse'}
            title={name}
            subtitle={isManual ? activity : `${activity}\n${t('exercise.imported.summary')}`}
            onPress={() => isSwiping || navigation.navigate('ExerciseEntry', { id: entry.id })}
          />
        </View>
      )}
    </SwipeToDelete>
  );
}

interface ExerciseSectionProps {
  day: Day;
  weekEntries: readonly ExerciseEntry[];
}

export const ExerciseSection = memo(function ExerciseSection({
  day,
  weekEntries,
}: ExerciseSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prefetchLibrary = usePrefetchExerciseLibrary();
  const prefetchWeight = usePrefetchWeightOnDay();
  const entries = weekEntries.filter((entry) => entry.date === day);
  const manualEntries = sortChronologically(entries.filter((entry) => entry.source === 'manual'));
  const importedEntries = entries.filter((entry) => entry.source === 'healthStore');

  async function openPicker(): Promise<void> {
    await Promise.all([prefetchLibrary(), prefetchWeight(day)]);
    if (navigation.isFocused()) navigation.navigate('ExercisePicker');
  }

  function getSubtitle(): string | null {
    if (manualEntries.length === 0) return null;
    const total = formatActivity(sumManualEntries(manualEntries));
    return importedEntries.length > 0 ? t('exercise.loggedTotal', { total }) : total;
  }

  return (
    <ListCard
      title={t('exercise.title')}
      subtitle={getSubtitle()}
      addLabel={t('exercise.add')}
      onAdd={openPicker}
    >
      {[...manualEntries, ...importedEntries].map((entry) => (
        <ExerciseEntryRow key={entry.id} entry={entry} />
      ))}
    </ListCard>
  );
});
