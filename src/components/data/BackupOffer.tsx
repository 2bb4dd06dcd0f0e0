import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackup } from '@/hooks/data/useOutgoingFiles';

import { Button } from '../Button';
import { OutgoingFileNotice } from './OutgoingFileNotice';

/** Makes a backup in place, on a screen that is about to remove data. */
export function BackupOffer(): ReactNode {
  const { t } = useTranslation();
  const { status, saveBackup } = useBackup();
  return (
    <>
      <OutgoingFileNotice status={status} successTitle={t('backup.finished')} />
      <Button
        variant="secondary"
        icon="content-save-outline"
        label={t('backup.backUpFirst')}
        isBusy={status.progress !== null}
        onPress={saveBackup}
      />
    </>
  );
}
