import { addNetworkStateListener } from 'expo-network';

/** Calls `listener` when the connection is lost or regained. Returns the unsubscribe function. */
export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
  return () => subscription.remove();
}
