import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsWebAccess } from '@/hooks/account/useAccount';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useServerAction } from '@/hooks/account/useServerAction';
import { useSyncStatus } from '@/hooks/account/useSync';

import { ConfirmDialog } from '../ConfirmDialog';
import { ListGroup } from '../ListGroup';
import { Notice } from '../Notice';
import { Spinner } from '../Spinner';
import { SwitchRow } from '../SwitchRow';

export function SignOutDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const isWebAccess = useIsWebAccess();
  const signOut = useServerAction(useAccountActions().signOut);
  const status = useSyncStatus();
  const [clearingChoice, setClearingChoice] = useState<boolean>();

  const unsentCount = status && status.waitingCount + status.refusedCount;
  // Clearing is the default only when it is known to lose nothing.
  const clearsCopy = clearingChoice ?? unsentCount === 0;

  return (
    <ConfirmDialog
      title={t('account.signOut.question')}
      message={t(isWebAccess ? 'account.signOut.webMessage' : 'account.signOut.message')}
      confirmLabel={t('account.signOut.title')}
      onConfirm={() => signOut.run({ clearsCopy }).then(onClose)}
      onCancel={onClose}
    >
      {unsentCount ? (
        <Notice message={t('account.signOut.unsent', { count: unsentCount })} />
      ) : null}
      {isWebAccess && (
        <ListGroup>
          <SwitchRow
            title={t('account.signOut.clearCopy')}
            value={clearsCopy}
            onChange={setClearingChoice}
          />
        </ListGroup>
      )}
      {signOut.isRunning && <Spinner />}
    </ConfirmDialog>
  );
}
