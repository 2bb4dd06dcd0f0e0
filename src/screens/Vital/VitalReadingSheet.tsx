import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/layout/Sheet';
import { RecordLoader } from '@/components/RecordLoader';
import { findVitalKey, type VitalKey } from '@/domain/health/vitals';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { useRecordEditor } from '@/hooks/database/useRecordEditor';
import { formatVital, getVitalName } from '@/locales/formatHealth';

import { VitalForm } from './VitalForm';
import type { DatedMeasurement } from './vitalFormSchema';
import { VitalsScreen } from './VitalsScreen';

export function VitalReadingSheet({
  route,
}: StaticScreenProps<{ vital: VitalKey; id?: string }>): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const { saveAndClose, deleteAndClose } = useRecordEditor('vitalReadings', route.params.id);
  const [openedAt] = useState(() => new Date().toISOString());
  const vital = findVitalKey(route.params.vital);
  if (!vital) return <VitalsScreen />;

  function saveReading(measurement: DatedMeasurement, createdAt: string): Promise<void> {
    const amount = formatVital(measurement, unitSystem);
    return saveAndClose({ ...measurement, createdAt }, t('vitals.reading.saved', { amount }));
  }

  return (
    <RecordLoader
      table="vitalReadings"
      id={route.params.id}
      frame={Sheet}
      title={getVitalName(vital)}
    >
      {(reading) => (
        <VitalForm
          kind="reading"
          vital={reading?.vital ?? vital}
          stored={reading}
          onSave={(measurement) => saveReading(measurement, reading?.createdAt ?? openedAt)}
          onDelete={() => deleteAndClose(t('vitals.reading.deleted'))}
        />
      )}
    </RecordLoader>
  );
}
