import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutDialog } from '@/components/account/SignOutDialog';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import type { Account } from '@/domain/api/account';
import { codeChannelSchema } from '@/domain/api/credentials';
import { useAccount, useCodeChannels } from '@/hooks/account/useAccount';
import { useCloseScreenWhen } from '@/hooks/ui/useCloseScreenWhen';

const CHANNEL_ICONS = { email: 'email-outline', sms: 'cellphone' } as const;

function SecuritySection({ addresses }: Pick<Account, 'addresses'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const availableChannels = useCodeChannels();
  const channels = codeChannelSchema.options.filter(
    (channel) => addresses[channel] !== null || availableChannels?.includes(channel),
  );
  const lacksRecovery = availableChannels?.every((channel) => addresses[channel] === null);
  return (
    <>
      {lacksRecovery && (
        <Notice
          message={t(
            availableChannels?.length ? 'account.security.noRecovery' : 'account.security.noCodes',
          )}
        />
      )}
      <ListGroup title={t('account.security.title')}>
        {channels.map((channel) => (
          <ListRow
            key={channel}
            icon={CHANNEL_ICONS[channel]}
            title={t(`account.addresses.${channel}.label`)}
            subtitle={addresses[channel] ?? t('common.notSet')}
            onPress={() => navigation.navigate('Address', { channel })}
          />
        ))}
        <ListRow
          icon="lock-outline"
          title={t('account.security.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListGroup>
    </>
  );
}

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  useCloseScreenWhen(account === null);

  if (!account) return null;
  return (
    <Screen title={t('account.title')} subtitle={account.username}>
      <SecuritySection addresses={account.addresses} />
      <ListGroup>
        <ListRow
          icon="logout"
          title={t('account.signOut.title')}
          onPress={() => setIsSigningOut(true)}
        />
        <ListRow
          icon="trash-can-outline"
          color="error"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
