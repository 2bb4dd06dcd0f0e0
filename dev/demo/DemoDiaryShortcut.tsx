import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, type ReactNode } from 'react';

import { LOAD_DEMO_LABEL, useLoadDemoDiary } from './useLoadDemoDiary';

/** After onboarding, a development build offers the demo diary in its developer menu. */
export function DemoDiaryShortcut(): ReactNode {
  const loadDemoDiary = useLoadDemoDiary();
  useEffect(() => {
    void registerDevMenuItems([{ name: LOAD_DEMO_LABEL, callback: loadDemoDiary }]);
  }, [loadDemoDiary]);
  return null;
}
