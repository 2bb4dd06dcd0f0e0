import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

/** Android's double-tap timeout. */
const GUARD_DURATION_MS = 300;

/**
 * Absorbs touches just after `routeKey` changes. The second tap of a double tap would otherwise
 * press whatever the new route has at that position, such as the backdrop that closes a sheet.
 */
export function DoubleTapGuard({ routeKey }: { routeKey: string | undefined }): ReactNode {
  const [settledRouteKey, setSettledRouteKey] = useState(routeKey);

  useEffect(() => {
    if (routeKey === settledRouteKey) return;
    const timer = setTimeout(() => setSettledRouteKey(routeKey), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [routeKey, settledRouteKey]);

  if (routeKey === settledRouteKey) return null;
  return <View className="absolute inset-0" onStartShouldSetResponder={() => true} />;
}
