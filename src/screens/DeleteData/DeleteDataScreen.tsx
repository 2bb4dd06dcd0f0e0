import { useNavigation } from '@react-navigation/native';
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
import { useSyncStatus } from '@/hooks/account/useSync';
import { useDataDeletion } from '@/hooks/data/useDataDeletion';

function AccountCopyDetails({ username }: { username: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { waitingCount = 0, refusedCount = 0 } = useSyncStatus() ?? {};
  const unsentCount = waitingCount + refusedCount;
  return (
    <>
      <Text color="textSecondary">{t('yourData.deletion.signedIn', { username })}</Text>
      {unsentCount > 0 && (
        <Notice isError message={t('yourData.deletion.unsent', { count: unsentCount })} />
      )}
      <Button
        variant="tonal"
        label={t('yourData.deletion.openAccount')}
        onPress={() => navigation.navigate('Account')}
      />
    </>
  );
}

export function DeleteDataScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { status, deleteAllData } = useDataDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    return deleteAllData();
  }

  return (
    <Screen
      title={t('yourData.deletion.title')}
      footer={
        <>
          {status.errorMessage ? <Notice isError message={status.errorMessage} /> : null}
          <BackupOffer />
          <Button
            variant="danger"
            label={t('yourData.deletion.title')}
            isBusy={status.progress !== null}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('yourData.deletion.effect')}</Text>
      <Card title={t('yourData.deletion.serverTitle')}>
        {account ? (
          <AccountCopyDetails username={account.username} />
        ) : (
          <Text color="textSecondary">{t('yourData.deletion.signedOut')}</Text>
        )}
      </Card>
      <DeviceSummaryCard />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('yourData.deletion.question')}
          message={t('yourData.deletion.warning')}
          confirmLabel={t('yourData.deletion.confirm')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
