import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { WeighInRow } from '@/components/health/WeighInRow';
import { Screen } from '@/components/layout/Screen';
import { ListGroupCell } from '@/components/ListGroupCell';
import { QueryView } from '@/components/QueryView';
import { sortChronologically } from '@/domain/health/chronology';
import type { WeightEntry } from '@/domain/health/weightEntry';
import { useRecords } from '@/hooks/database/useRecords';

function WeighInList({ entries }: { entries: readonly WeightEntry[] }): ReactNode {
  const { t } = useTranslation();
  const newestFirst = useMemo(() => sortChronologically(entries).reverse(), [entries]);
  return (
    <FlatList
      data={newestFirst}
      renderItem={({ item, index }) => (
        <ListGroupCell index={index} rowCount={entries.length}>
          <WeighInRow entry={item} previous={newestFirst[index + 1]} />
        </ListGroupCell>
      )}
      windowSize={5}
      contentContainerClassName="pb-20"
      ListEmptyComponent={<EmptyState icon="scale-bathroom" title={t('health.weighIn.empty')} />}
    />
  );
}

export function WeighInsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRecords('weightEntries');
  return (
    <Screen
      title={t('health.weighIn.all')}
      isScrollable={false}
      footer={
        <Button label={t('health.weighIn.add')} onPress={() => navigation.navigate('WeighIn')} />
      }
    >
      <QueryView query={query}>{(entries) => <WeighInList entries={entries} />}</QueryView>
    </Screen>
  );
}
