import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import type { Account } from '@/domain/api/account';
import { getExpiryMs } from '@/workflows/account/entitlement';

import { subscribeToClock } from '../app/appStateSubscriptions';
import { useAccount } from './useAccount';

/** Whether the `premiumUntil` that the server last reported is still in the future. */
export function useIsPremiumAccount(account: Account | null): boolean {
  const expiryMs = getExpiryMs(account);
  return useSyncExternalStore(subscribeToClock, () => expiryMs > Date.now());
}

export function useIsPremium(): boolean {
  return useIsPremiumAccount(useAccount());
}

/** Returns a function that runs `action` with Premium, and otherwise opens the upgrade sheet. */
export function useRequirePremium(): (action: () => unknown) => void {
  const isPremium = useIsPremium();
  const navigation = useNavigation();
  return (action) => {
    if (isPremium) action();
    else navigation.navigate('Upgrade');
  };
}
