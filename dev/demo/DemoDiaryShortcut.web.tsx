import { useSyncExternalStore, type ReactNode } from 'react';

import { DemoDiaryBar } from './DemoDiaryBar';

/** The dev tools render outside the navigator, so they follow the page's address instead. */
function subscribeToAddress(listener: () => void): () => void {
  window.navigation?.addEventListener('currententrychange', listener);
  return () => window.navigation?.removeEventListener('currententrychange', listener);
}

/** After onboarding, a browser offers the demo diary beneath the More tab. */
export function DemoDiaryShortcut(): ReactNode {
  const isMoreTab = useSyncExternalStore(subscribeToAddress, () => location.pathname === '/more');
  return isMoreTab && <DemoDiaryBar />;
}
