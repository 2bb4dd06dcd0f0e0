import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DeviceSummaryCard } from '@/components/data/DeviceSummaryCard';
import { OutgoingFileNotice } from '@/components/data/OutgoingFileNotice';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useServices } from '@/hooks/app/useServices';
import { useBackup } from '@/hooks/data/useOutgoingFiles';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const { status, saveBackup } = useBackup();
  return (
    <Screen
      title={t('backup.title')}
      footer={
        <>
          <OutgoingFileNotice status={status} successTitle={t('backup.finished')} />
          <Button
            label={t(`backup.actions.${files.action}`)}
            isBusy={status.progress !== null}
            onPress={saveBackup}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('backup.contents')}</Text>
      <DeviceSummaryCard />
      <Notice icon="lock-open-outline" message={t('backup.privacy')} />
    </Screen>
  );
}
