import { useTransition, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { selectRecords } from '@/db/recordQueries';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';

import { LOAD_DEMO_LABEL, useLoadDemoDiary } from './useLoadDemoDiary';

/** A bar beneath the app that offers the demo diary while the log is empty. */
export function DemoDiaryBar(): ReactNode {
  const insets = useSafeAreaInsets();
  const loadDemoDiary = useLoadDemoDiary();
  const [isLoading, startLoading] = useTransition();
  const { data: isLogEmpty } = useDatabaseQuery({
    key: ['isLogEmpty'],
    tables: ['logEntries'],
    load: async (reader) => (await selectRecords(reader, 'logEntries', 'LIMIT 1')).length === 0,
  });
  if (!isLogEmpty) return null;

  return (
    <View
      role="complementary"
      aria-label="Development"
      className="bg-raised"
      style={{ paddingBottom: insets.bottom }}
    >
      <Button
        variant="text"
        icon="flask-outline"
        label={LOAD_DEMO_LABEL}
        isBusy={isLoading}
        onPress={() => startLoading(loadDemoDiary)}
      />
    </View>
  );
}
