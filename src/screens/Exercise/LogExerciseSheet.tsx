import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { WeighInForm } from '@/components/health/WeighInForm';
import { Sheet } from '@/components/layout/Sheet';
import { SheetQueryView } from '@/components/layout/SheetQueryView';
import { DEFAULT_MINUTES, type Exercise } from '@/domain/exercise/exercise';
import { useSaveRecord } from '@/hooks/database/useRecords';
import { useSelectedDay } from '@/hooks/diary/useDays';
import { useExerciseLibrary } from '@/hooks/health/useExercises';
import { useWeightOnDay } from '@/hooks/health/useWeightOnDay';
import { useReturnToDayLog } from '@/hooks/ui/useCloseScreen';

import { ExerciseEntryForm, type ExerciseAmount } from './ExerciseEntryForm';

function FirstWeighInForm(): ReactNode {
  const { t } = useTranslation();
  const saveWeighIn = useSaveRecord('weightEntries');
  return (
    <WeighInForm
      entry={null}
      title={t('exercise.weightFirst.title')}
      subtitle={t('exercise.weightFirst.subtitle')}
      saveLabel={t('exercise.weightFirst.save')}
      onSave={(data) => saveWeighIn({ data })}
      onDelete={null}
    />
  );
}

function NewEntryForm({
  id,
  name,
  met,
  lastMinutes = DEFAULT_MINUTES,
}: Exercise & { lastMinutes?: number }): ReactNode {
  const { t } = useTranslation();
  const date = useSelectedDay();
  const weightQuery = useWeightOnDay(date);
  const saveRecord = useSaveRecord('exerciseEntries');
  const returnToDayLog = useReturnToDayLog();
  const [createdAt] = useState(() => new Date().toISOString());

  async function saveEntry(amount: ExerciseAmount, toastMessage: string): Promise<void> {
    const data = { source: 'manual', exerciseId: id, name, met, createdAt, ...amount } as const;
    if (await saveRecord({ data }, toastMessage)) returnToDayLog();
  }

  return (
    <SheetQueryView title={name} query={weightQuery}>
      {(weighIn) =>
        weighIn ? (
          <ExerciseEntryForm
            initial={{ name, met, date, minutes: lastMinutes }}
            fallbackWeightKg={weighIn.kg}
            saveLabel={t('food.addToLog')}
            onSave={saveEntry}
            onDelete={null}
          />
        ) : (
          <FirstWeighInForm />
        )
      }
    </SheetQueryView>
  );
}

export function LogExerciseSheet({ route }: StaticScreenProps<{ exerciseId: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useExerciseLibrary();
  return (
    <SheetQueryView title={t('exercise.add')} query={query}>
      {({ recent, custom, bundled }) => {
        const exercises = [...recent, ...custom, ...bundled];
        const exercise = exercises.find(({ id }) => id === route.params.exerciseId);
        if (exercise) return <NewEntryForm key={exercise.id} {...exercise} />;
        return (
          <Sheet title={t('exercise.add')}>
            <EmptyState icon="trash-can-outline" title={t('common.recordMissing')} />
          </Sheet>
        );
      }}
    </SheetQueryView>
  );
}
