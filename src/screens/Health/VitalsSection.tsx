import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VitalRow } from '@/components/health/VitalRow';
import { ListGroup } from '@/components/ListGroup';
import { PremiumRow } from '@/components/PremiumRow';
import { VITAL_KEYS } from '@/domain/health/vitals';
import type { HealthLog } from '@/hooks/health/useHealthLog';

/** What was recorded with Premium stays readable without it. */
export function VitalsSection({ log }: { log: HealthLog }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trackedVitals = new Set(
    [...log.latestVitals, ...log.vitalTargets].map(({ vital }) => vital),
  );
  const targetCount = Object.keys(log.targets).length;

  return (
    <ListGroup title={t('vitals.sectionTitle')}>
      {VITAL_KEYS.filter((vital) => trackedVitals.has(vital)).map((vital) => (
        <VitalRow key={vital} vital={vital} log={log} />
      ))}
      <PremiumRow
        icon="clipboard-pulse-outline"
        title={t(trackedVitals.size > 0 ? 'vitals.all' : 'vitals.title')}
        subtitle={t('vitals.summary')}
        onPress={() => navigation.navigate('Vitals')}
      />
      <PremiumRow
        icon="flag-outline"
        title={t('vitals.targets.title')}
        subtitle={
          targetCount > 0
            ? t('vitals.targets.count', { count: targetCount })
            : t('vitals.targets.summary')
        }
        hasRecords={targetCount > 0}
        onPress={() => navigation.navigate('HealthTargets')}
      />
    </ListGroup>
  );
}
