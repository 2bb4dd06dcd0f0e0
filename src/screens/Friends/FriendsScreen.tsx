import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GuestActions } from '@/components/account/GuestActions';
import { SharingRow } from '@/components/account/SharingRow';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { QueryView } from '@/components/QueryView';
import type { Account } from '@/domain/api/account';
import { describeApiError } from '@/hooks/account/describeApiError';
import { useAccount } from '@/hooks/account/useAccount';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useFriends } from '@/hooks/account/useFriends';
import { useServerAction } from '@/hooks/account/useServerAction';

import { Comparison } from './Comparison';
import { InviteCard } from './InviteCard';
import { RequestList } from './RequestList';

function SharingOffer({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const update = useServerAction(useAccountActions().updateAccount);
  return (
    <ConfirmDialog
      title={t('friends.sharing.question')}
      message={t('friends.sharing.message')}
      confirmLabel={t('friends.sharing.confirm')}
      cancelLabel={t('friends.sharing.decline')}
      onConfirm={() => update.run({ shareWithFriends: true }).then(onClose)}
      onCancel={onClose}
    />
  );
}

function FriendsContent({ account }: { account: Account }): ReactNode {
  const query = useFriends();
  const [isOfferingSharing, setIsOfferingSharing] = useState(false);
  const offerSharing = (): void => setIsOfferingSharing(!account.shareWithFriends);
  return (
    <>
      <QueryView query={query} errorMessage={describeApiError(query.error)}>
        {({ friendships, own, friends }) => (
          <Columns
            primary={
              <>
                <RequestList friendships={friendships} onAccepted={offerSharing} />
                <Comparison own={own} friends={friends} />
              </>
            }
            secondary={
              <>
                <InviteCard ownUsername={account.username} onInvited={offerSharing} />
                <ListGroup>
                  <SharingRow />
                </ListGroup>
              </>
            }
          />
        )}
      </QueryView>
      {isOfferingSharing && <SharingOffer onClose={() => setIsOfferingSharing(false)} />}
    </>
  );
}

export function FriendsScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <Screen title={t('friends.title')} isWide>
      {account ? (
        <FriendsContent account={account} />
      ) : (
        <EmptyState
          icon="account-multiple-outline"
          title={t('friends.guestTitle')}
          message={t('friends.guestMessage')}
        >
          <GuestActions />
        </EmptyState>
      )}
    </Screen>
  );
}
