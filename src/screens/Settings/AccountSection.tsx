import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PremiumStatusRow } from '@/components/account/PremiumStatusRow';
import { SharingRow } from '@/components/account/SharingRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useAccount, useHasAccounts, useHasSessionExpired } from '@/hooks/account/useAccount';

import { SyncRow } from './SyncRow';

function GuestRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasExpired = useHasSessionExpired();
  if (!useHasAccounts()) {
    return (
      <ListRow
        icon="account-off-outline"
        title={t('account.title')}
        subtitle={t('apiErrors.noServer')}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="account-plus-outline"
        title={t('account.register.title')}
        subtitle={t('account.register.summary')}
        onPress={() => navigation.navigate('Register')}
      />
      <ListRow
        icon="login"
        title={t('account.signIn.title')}
        subtitle={t(hasExpired ? 'account.signIn.expired' : 'account.signIn.summary')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  );
}

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <ListGroup title={t('account.section')}>
      {account ? (
        <>
          <ListRow
            icon="account-circle-outline"
            title={t('account.title')}
            subtitle={account.username}
            onPress={() => navigation.navigate('Account')}
          />
          <SyncRow />
          <SharingRow />
        </>
      ) : (
        <GuestRows />
      )}
      <PremiumStatusRow />
    </ListGroup>
  );
}
