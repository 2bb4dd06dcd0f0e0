import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ListGroupCell } from '@/components/ListGroupCell';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import type { VitalHistory } from '@/db/vitalReadings';
import {
  findVitalKey,
  getVitalStatus,
  type VitalKey,
  type VitalReading,
} from '@/domain/health/vitals';
import { useRequirePremium } from '@/hooks/account/usePremium';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { useToday } from '@/hooks/diary/useDays';
import { useVitalHistory } from '@/hooks/health/useVitalHistory';
import { formatRelativeDay } from '@/locales/formatDay';
import { formatVital, getVitalName } from '@/locales/formatHealth';

import { VitalsScreen } from './VitalsScreen';
import { VitalSummary } from './VitalSummary';

const ReadingRow = memo(function ReadingRow({
  reading,
  target,
}: { reading: VitalReading } & Pick<VitalHistory, 'target'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unitSystem = useUnitSystem();
  const day = formatRelativeDay(reading.date, useToday());
  const status = target && getVitalStatus(reading, target);
  return (
    <ListRow
      title={formatVital(reading, unitSystem)}
      subtitle={status ? `${day} · ${t(`measures.targetStatus.${status}`)}` : day}
      onPress={() => navigation.navigate('VitalReading', { vital: reading.vital, id: reading.id })}
    />
  );
});

function ReadingList({ history }: { history: VitalHistory }): ReactNode {
  const { t } = useTranslation();
  const newestFirst = useMemo(() => [...history.readings].reverse(), [history.readings]);
  return (
    <FlatList
      data={newestFirst}
      renderItem={({ item, index }) => (
        <ListGroupCell index={index} rowCount={newestFirst.length}>
          <ReadingRow reading={item} target={history.target} />
        </ListGroupCell>
      )}
      ListHeaderComponent={<VitalSummary history={history} />}
      ListEmptyComponent={<EmptyState icon="chart-line" title={t('vitals.noReadings')} />}
      windowSize={5}
      contentContainerClassName="pb-20"
    />
  );
}

function VitalLog({ vital }: { vital: VitalKey }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirePremium = useRequirePremium();
  const query = useVitalHistory(vital);

  function addReading(): void {
    requirePremium(() => navigation.navigate('VitalReading', { vital }));
  }

  return (
    <Screen
      title={getVitalName(vital)}
      isScrollable={false}
      footer={<Button label={t('vitals.reading.add')} onPress={addReading} />}
    >
      <QueryView query={query}>{(history) => <ReadingList history={history} />}</QueryView>
    </Screen>
  );
}

export function VitalScreen({ route }: StaticScreenProps<{ vital: VitalKey }>): ReactNode {
  const vital = findVitalKey(route.params.vital);
  return vital ? <VitalLog vital={vital} /> : <VitalsScreen />;
}
