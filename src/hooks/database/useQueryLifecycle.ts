import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../app/useServices';

/** Reports reconnection and foregrounding to react-query, which detects them only in a browser. */
export function useQueryLifecycle(): void {
  const { subscribeToConnectivity } = useServices();

  useEffect(
    () => subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline)),
    [subscribeToConnectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
