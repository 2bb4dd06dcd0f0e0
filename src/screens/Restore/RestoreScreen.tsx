import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordSummaryCard } from '@/components/data/RecordSummaryCard';
import { TransferHistory } from '@/components/data/TransferHistory';
import { TransferResult } from '@/components/data/TransferResult';
import { TransferScreen } from '@/components/data/TransferScreen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { getLocalDay } from '@/domain/days';
import { useAccount } from '@/hooks/account/useAccount';
import { useRestore } from '@/hooks/data/useRestore';
import { formatDay } from '@/locales/formatDay';
import type { Backup } from '@/workflows/backup/readBackup';
import type { RestoreResult } from '@/workflows/backup/restoreBackup';

const RULE_ICONS = {
  checked: 'file-eye-outline',
  merged: 'call-merge',
  reversible: 'shield-check-outline',
} as const;

function RestoreRules({ rules }: { rules: (keyof typeof RULE_ICONS)[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {rules.map((rule) => (
        <ListRow
          key={rule}
          icon={RULE_ICONS[rule]}
          title={t(`backup.restore.${rule}.title`)}
          subtitle={t(`backup.restore.${rule}.text`)}
        />
      ))}
    </ListGroup>
  );
}

function BackupPreview({ backup }: { backup: Backup }): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useAccount() !== null;
  const day = formatDay(getLocalDay(new Date(backup.createdAt)));
  return (
    <>
      <RecordSummaryCard
        title={t('backup.restore.previewTitle', { day })}
        fileName={backup.fileName}
        summary={backup.summary}
        emptyMessage={t('backup.restore.emptyBackup')}
      />
      <RestoreRules rules={['merged', 'reversible']} />
      {isSignedIn && <Notice icon="sync" message={t('backup.restore.syncsFirst')} />}
    </>
  );
}

function RestoreResultCard({ restoredCount, keptCount }: RestoreResult): ReactNode {
  const { t } = useTranslation();
  const restored = t('backup.restore.restored', { count: restoredCount });
  const kept = t('backup.restore.kept', { count: keptCount });
  const message = keptCount > 0 ? `${restored} ${kept}` : restored;
  return <TransferResult title={t('backup.restore.finished')} message={message} />;
}

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { step, status, chooseFile, confirmRestore, undoRestore } = useRestore();
  const confirmation =
    step.name === 'preview' && step.backup.versions.length > 0
      ? { label: t('backup.restore.confirm'), onPress: () => confirmRestore(step.backup) }
      : undefined;

  return (
    <TransferScreen
      title={t('backup.restore.title')}
      stepName={step.name}
      status={status}
      chooseLabel={t('backup.restore.choose')}
      onChoose={chooseFile}
      confirmation={confirmation}
    >
      {step.name === 'start' && <RestoreRules rules={['checked', 'merged', 'reversible']} />}
      {step.name === 'preview' && <BackupPreview backup={step.backup} />}
      {step.name === 'finished' && <RestoreResultCard {...step.result} />}
      {step.name !== 'preview' && <TransferHistory kind="restore" onUndo={undoRestore} />}
    </TransferScreen>
  );
}
