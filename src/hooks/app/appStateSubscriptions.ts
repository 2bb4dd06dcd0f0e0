import { AppState } from 'react-native';

const CLOCK_POLL_INTERVAL_MS = 5000;

/** Polls, because a long timer neither follows clock changes nor runs in the background. */
export function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Calls `listener` on each return to the foreground. Returns the unsubscribe function. */
export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  return () => subscription.remove();
}
