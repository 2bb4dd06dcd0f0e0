import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetQueryView } from '@/components/layout/SheetQueryView';
import { findVitalKey, type VitalKey } from '@/domain/health/vitals';
import { useRecordEditor } from '@/hooks/database/useRecordEditor';
import { useRecord } from '@/hooks/database/useRecords';
import { getVitalName } from '@/locales/formatHealth';

import { VitalForm } from './VitalForm';
import { VitalsScreen } from './VitalsScreen';

export function VitalTargetSheet({ route }: StaticScreenProps<{ vital: VitalKey }>): ReactNode {
  const { t } = useTranslation();
  const vital = findVitalKey(route.params.vital);
  const query = useRecord('vitalTargets', vital);
  const { saveAndClose, deleteAndClose } = useRecordEditor('vitalTargets', vital);
  if (!vital) return <VitalsScreen />;

  return (
    <SheetQueryView title={getVitalName(vital)} query={query}>
      {(target) => (
        <VitalForm
          kind="target"
          vital={vital}
          stored={target}
          onSave={({ date, ...measurement }) => saveAndClose(measurement, t('vitals.target.saved'))}
          onDelete={() => deleteAndClose(t('vitals.target.deleted'))}
        />
      )}
    </SheetQueryView>
  );
}
