import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import type { Day } from '@/domain/days';
import { describeApiError } from '@/hooks/account/describeApiError';
import { useSyncProgress, useSyncStatus, type SyncStatus } from '@/hooks/account/useSync';
import { useToday } from '@/hooks/diary/useDays';
import { formatLastSync } from '@/locales/formatAccount';
import { formatDay } from '@/locales/formatDay';
import { i18n } from '@/locales/i18n';

function describeStatus(status: SyncStatus, today: Day): string {
  const lines = [
    status.isSyncing ? i18n.t('sync.syncing') : formatLastSync(status.lastSyncedAt, today),
    i18n.t('sync.waiting', { count: status.waitingCount }),
  ];
  if (status.isOffline) lines.push(i18n.t('common.offline'));
  else if (status.error) lines.push(describeApiError(status.error));
  return lines.join('\n');
}

function describeRefusals({ refusedCount, refusedRecords }: SyncStatus): string {
  const lines = refusedRecords.map(({ name, date, reason }) =>
    i18n.t('sync.refusedRecord', {
      record: [name ?? i18n.t('sync.unnamedRecord'), date && formatDay(date)]
        .filter(Boolean)
        .join(', '),
      reason: i18n.t(`sync.refusalReasons.${reason}`),
    }),
  );
  return [i18n.t('sync.refused', { count: refusedCount }), ...lines].join('\n');
}

export function SyncRow(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const status = useSyncStatus();
  const progress = useSyncProgress();
  const progressText = progress && t(`sync.progress.${progress.direction}`, { ...progress });
  return (
    <>
      <ListRow
        icon={status?.isOffline || status?.error ? 'cloud-off-outline' : 'cloud-outline'}
        title={t('sync.title')}
        subtitle={progressText ?? (status && describeStatus(status, today))}
        trailing={
          <IconButton icon="sync" label={t('sync.syncNow')} onPress={() => status?.syncNow()} />
        }
      />
      {progress && (
        <View className="px-4 pb-4">
          <ProgressBar
            label={t('sync.title')}
            fill={progress.completedCount / progress.totalCount}
          />
        </View>
      )}
      {status && status.refusedCount > 0 && (
        <View className="px-4 pb-4">
          <Notice isError message={describeRefusals(status)} />
        </View>
      )}
    </>
  );
}
