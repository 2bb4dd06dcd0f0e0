import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutDialog } from '@/components/account/SignOutDialog';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { useAccount } from '@/hooks/account/useAccount';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useServerAction } from '@/hooks/account/useServerAction';
import { formatPremiumDate } from '@/locales/formatAccount';

export function WebAccessRefusedScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { refreshAccount } = useAccountActions();
  const [hasRefreshed, setHasRefreshed] = useState(false);
  const refresh = useServerAction(() => refreshAccount().then(() => setHasRefreshed(true)));
  const [isSigningOut, setIsSigningOut] = useState(false);
  if (!account) return null;

  const { username, premiumUntil } = account;
  const reason = premiumUntil
    ? t('account.web.expired', { username, date: formatPremiumDate(premiumUntil) })
    : t('account.web.refused', { username });
  return (
    <Screen title={t('account.web.title')}>
      <EmptyState
        icon="lock-outline"
        title={t('account.web.refusedTitle')}
        message={`${reason} ${t('account.web.advice')}`}
      >
        <Button
          label={t('account.web.checkAgain')}
          isBusy={refresh.isRunning}
          onPress={refresh.run}
        />
        <Button
          variant="text"
          label={t('account.signOut.title')}
          onPress={() => setIsSigningOut(true)}
        />
      </EmptyState>
      {hasRefreshed && !refresh.isRunning && (
        <Notice isError message={t('account.web.stillRefused')} />
      )}
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
