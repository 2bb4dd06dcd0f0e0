import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/layout/Sheet';
import { RecordLoader } from '@/components/RecordLoader';
import { Statistic, StatisticGrid } from '@/components/Statistic';
import { Text } from '@/components/Text';
import type { PressHandler } from '@/components/Touchable';
import {
  deriveEntryWeightKg,
  type ExerciseEntry,
  type HealthStoreEntry,
} from '@/domain/exercise/exerciseEntry';
import { useRecordEditor } from '@/hooks/database/useRecordEditor';
import { formatDay } from '@/locales/formatDay';
import { formatMinutes, getExerciseEntryName } from '@/locales/formatHealth';
import { formatNutrient } from '@/locales/formatNutrient';

import { ExerciseEntryForm } from './ExerciseEntryForm';

interface ImportedEntrySheetProps {
  entry: HealthStoreEntry;
  onDelete: PressHandler;
}

function ImportedEntrySheet({ entry, onDelete }: ImportedEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const store = getExerciseEntryName(entry);
  return (
    <Sheet
      title={store}
      subtitle={formatDay(entry.date)}
      footer={<Button variant="secondary" label={t('common.delete')} onPress={onDelete} />}
    >
      <StatisticGrid>
        <Statistic
          label={t('exercise.imported.kcal')}
          labelColor="calories"
          value={formatNutrient('kcal', entry.kcal)}
        />
        <Statistic label={t('exercise.imported.minutes')} value={formatMinutes(entry.minutes)} />
      </StatisticGrid>
      <Text color="textSecondary">{t('exercise.imported.explanation', { store })}</Text>
    </Sheet>
  );
}

function EntryEditor({ entry }: { entry: ExerciseEntry }): ReactNode {
  const { t } = useTranslation();
  const { saveAndClose, deleteAndClose } = useRecordEditor('exerciseEntries', entry.id);

  function deleteEntry(): Promise<void> {
    return deleteAndClose(t('exercise.deleted', { name: getExerciseEntryName(entry) }));
  }

  if (entry.source === 'healthStore')
    return <ImportedEntrySheet entry={entry} onDelete={deleteEntry} />;
  return (
    <ExerciseEntryForm
      initial={entry}
      fallbackWeightKg={deriveEntryWeightKg(entry)}
      onSave={(amount, toastMessage) => saveAndClose({ ...entry, ...amount }, toastMessage)}
      onDelete={deleteEntry}
    />
  );
}

export function ExerciseEntrySheet({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordLoader
      table="exerciseEntries"
      id={route.params.id}
      frame={Sheet}
      title={t('exercise.title')}
    >
      {(entry) => entry && <EntryEditor entry={entry} />}
    </RecordLoader>
  );
}
