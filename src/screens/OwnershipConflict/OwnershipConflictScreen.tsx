import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { BackupOffer } from '@/components/data/BackupOffer';
import { DeviceSummaryCard } from '@/components/data/DeviceSummaryCard';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/account/useAccount';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useOwnershipConflict, useResolveConflict } from '@/hooks/account/useOwnershipConflict';
import { useServerAction } from '@/hooks/account/useServerAction';

export function OwnershipConflictScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const conflict = useOwnershipConflict();
  const resolveConflict = useResolveConflict();
  const signOut = useServerAction(useAccountActions().signOut);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!account || !conflict) return null;

  const { username } = account;
  const { otherUsername, unsentCount } = conflict;
  const unsentMessage = t('sync.conflict.unsent', { count: unsentCount });
  return (
    <Screen
      title={t('sync.conflict.title')}
      footer={
        <Button
          variant="text"
          label={t('account.signOut.title')}
          isBusy={signOut.isRunning}
          onPress={() => signOut.run({ clearsCopy: false })}
        />
      }
    >
      <Text variant="item" color="textSecondary">
        {otherUsername
          ? t('sync.conflict.otherAccount', { otherUsername })
          : t('sync.conflict.afterSignOut')}{' '}
        {t('sync.conflict.paused')}
      </Text>
      <Card title={t('sync.conflict.keepTitle')}>
        <Text color="textSecondary">{t('sync.conflict.keepMessage', { username })}</Text>
        <Button
          variant="secondary"
          label={t('sync.conflict.keep')}
          onPress={() => resolveConflict('upload')}
        />
      </Card>
      <Card title={t('sync.conflict.cleanTitle')}>
        <Text color="textSecondary">{t('sync.conflict.cleanMessage', { username })}</Text>
        <Notice isError={unsentCount > 0} message={unsentMessage} />
        <BackupOffer />
        <Button
          variant="danger"
          label={t('sync.conflict.clean')}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      <DeviceSummaryCard />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('sync.conflict.cleanQuestion')}
          message={unsentMessage}
          confirmLabel={t('sync.conflict.clean')}
          onConfirm={() => resolveConflict('wipe').then(() => setIsConfirming(false))}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
