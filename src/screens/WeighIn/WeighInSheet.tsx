import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WeighInForm } from '@/components/health/WeighInForm';
import { Sheet } from '@/components/layout/Sheet';
import { RecordLoader } from '@/components/RecordLoader';
import type { WeightEntryData } from '@/domain/health/weightEntry';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { useRecordEditor } from '@/hooks/database/useRecordEditor';
import { formatDay } from '@/locales/formatDay';
import { formatWeight } from '@/locales/formatHealth';

export function WeighInSheet({ route }: StaticScreenProps<{ id?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const id = route.params?.id;
  const { saveAndClose, deleteAndClose } = useRecordEditor('weightEntries', id);

  function saveWeighIn(data: WeightEntryData): Promise<void> {
    const weight = formatWeight(data.kg, unitSystem);
    return saveAndClose(data, t('health.weighIn.saved', { weight }));
  }

  function deleteWeighIn({ date }: WeightEntryData): Promise<void> {
    return deleteAndClose(t('health.weighIn.deleted', { date: formatDay(date) }));
  }

  const title = t(id ? 'health.weighIn.edit' : 'health.weighIn.add');
  return (
    <RecordLoader table="weightEntries" id={id} frame={Sheet} title={title}>
      {(entry) => (
        <WeighInForm
          entry={entry}
          title={title}
          onSave={saveWeighIn}
          onDelete={entry && (() => deleteWeighIn(entry))}
        />
      )}
    </RecordLoader>
  );
}
