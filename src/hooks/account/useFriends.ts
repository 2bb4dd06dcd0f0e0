import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { EndpointInput, EndpointReply } from '@/domain/api/endpoints';

import { useServices } from '../app/useServices';
import { useAccount } from './useAccount';

export type Friends = EndpointReply<'listFriendships'> & EndpointReply<'compareFriends'>;

type FriendActions = {
  [Name in 'inviteFriend' | 'respondToInvite' | 'removeFriendship']: (
    input: EndpointInput<Name>,
  ) => Promise<EndpointReply<Name>>;
};

export function useFriends(): UseQueryResult<Friends> {
  const { session, sync } = useServices();
  return useQuery({
    queryKey: ['friends', useAccount()?.userId],
    async queryFn() {
      // The server calculates the user's own figures, so it needs their latest entries.
      if (sync.progress.getValue() === null) await sync.syncRecords();
      const [list, comparison] = await Promise.all([
        session.sendRequest('listFriendships'),
        session.sendRequest('compareFriends'),
      ]);
      return { ...list, ...comparison };
    },
    // Offline, it fails at once with the offline message, then loads on reconnect.
    networkMode: 'always',
    retry: false,
    refetchOnReconnect: true,
    // A friend may stop sharing, so their figures are not kept after the screen closes.
    gcTime: 0,
  });
}

/** Each action resolves once `useFriends` has reloaded. */
export function useFriendActions(): FriendActions {
  const { sendRequest } = useServices().session;
  const queryClient = useQueryClient();

  async function reloadFriends<Reply>(reply: Reply): Promise<Reply> {
    await queryClient.invalidateQueries({ queryKey: ['friends'] });
    return reply;
  }

  return {
    inviteFriend: (input) => sendRequest('inviteFriend', input).then(reloadFriends),
    // A refusal means that the list is out of date, so these also reload it after a failure.
    respondToInvite: (input) =>
      sendRequest('respondToInvite', input).finally(() => reloadFriends(null)),
    removeFriendship: (input) =>
      sendRequest('removeFriendship', input).finally(() => reloadFriends(null)),
  };
}
