import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getExpiryMs } from '@/workflows/account/entitlement';

import { useAccount } from './useAccount';

const EXPIRY_POLL_INTERVAL_MS = 5000;

/** Polls, because a long timer neither follows clock changes nor runs in the background. */
function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, EXPIRY_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Whether the `premiumUntil` that the server last reported is still in the future. */
export function useIsPremium(): boolean {
  const expiryMs = getExpiryMs(useAccount());
  return useSyncExternalStore(subscribeToClock, () => expiryMs > Date.now());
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
