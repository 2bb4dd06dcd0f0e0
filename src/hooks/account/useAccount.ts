import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Account } from '@/domain/api/account';
import type { CodeChannel } from '@/domain/api/credentials';
import { i18n } from '@/locales/i18n';
import { refreshAccount } from '@/workflows/account/entitlement';

import { useObservable } from '../app/useObservable';
import { useServices } from '../app/useServices';
import { BACKGROUND_QUERY_OPTIONS } from '../database/queryClient';
import { showToast } from '../ui/useToast';

const REFRESH_INTERVAL_MS = 5 * 60_000;

/** The signed-in account, or null. It is stored on the device, so it is also known offline. */
export function useAccount(): Account | null {
  return useObservable(useServices().session.account);
}

/** Whether the server, rather than the user, ended the last session. */
export function useHasSessionExpired(): boolean {
  return useObservable(useServices().session.hasExpired);
}

/** false in a build without a server address. */
export function useHasAccounts(): boolean {
  return useServices().api.hasServer;
}

export function useIsWebAccess(): boolean {
  return useServices().isWebAccess;
}

/** The channels on which the server can send codes; undefined until it has answered. */
export function useCodeChannels(): CodeChannel[] | undefined {
  const { api } = useServices();
  return useQuery({
    queryKey: ['signInMethods'],
    queryFn: () => api.sendRequest('getSignInMethods'),
    staleTime: REFRESH_INTERVAL_MS,
    ...BACKGROUND_QUERY_OPTIONS,
  }).data?.codeChannels;
}

/** Keeps the stored account current, and tells the user when the server has signed them out. */
export function useAccountRefresh(): void {
  const { session, billing } = useServices();
  const account = useAccount();
  useQuery({
    queryKey: ['account', account?.userId],
    queryFn: () => refreshAccount(session, billing).then(() => null),
    enabled: account !== null,
    refetchInterval: REFRESH_INTERVAL_MS,
    ...BACKGROUND_QUERY_OPTIONS,
  });

  const hasExpired = useHasSessionExpired();
  useEffect(() => {
    if (hasExpired) showToast({ message: i18n.t('apiErrors.sessionEnded'), isError: true });
  }, [hasExpired]);
}
