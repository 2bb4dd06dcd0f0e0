import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/account/useAccount';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useServerAction } from '@/hooks/account/useServerAction';

import { SwitchRow } from '../SwitchRow';

/** The switch moves only once the server has agreed, so it never claims a privacy that is not in force. */
export function SharingRow(): ReactNode {
  const { t } = useTranslation();
  const isSharing = useAccount()?.shareWithFriends ?? false;
  const update = useServerAction(useAccountActions().updateAccount);
  return (
    <SwitchRow
      icon="eye-outline"
      title={t('friends.sharing.title')}
      subtitle={t(isSharing ? 'friends.sharing.on' : 'friends.sharing.off')}
      value={isSharing}
      onChange={(shareWithFriends) => update.run({ shareWithFriends })}
    />
  );
}
