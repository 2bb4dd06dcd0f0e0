import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getVitalStatus, type VitalKey } from '@/domain/health/vitals';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { useToday } from '@/hooks/diary/useDays';
import type { HealthLog } from '@/hooks/health/useHealthLog';
import { formatRelativeDay } from '@/locales/formatDay';
import { formatVital, getVitalName } from '@/locales/formatHealth';

import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';

const VITAL_ICONS: Partial<Record<VitalKey, IconName>> = {
  bloodPressure: 'gauge',
  restingHeartRate: 'heart-pulse',
  waist: 'tape-measure',
};

/** A vital with its latest reading. It opens the vital's log. */
export function VitalRow({ vital, log }: { vital: VitalKey; log: HealthLog }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const unitSystem = useUnitSystem();

  function describeLatestReading(): string {
    const reading = log.latestVitals.find((candidate) => candidate.vital === vital);
    if (!reading) return t('vitals.noReadings');

    const summary = `${formatVital(reading, unitSystem)} · ${formatRelativeDay(reading.date, today)}`;
    const target = log.vitalTargets.find((candidate) => candidate.vital === vital);
    const status = target && getVitalStatus(reading, target);
    return status ? `${summary}\n${t(`measures.targetStatus.${status}`)}` : summary;
  }

  return (
    <ListRow
      icon={VITAL_ICONS[vital] ?? 'test-tube'}
      title={getVitalName(vital)}
      subtitle={describeLatestReading()}
      onPress={() => navigation.navigate('Vital', { vital })}
    />
  );
}
