import { useSyncExternalStore } from 'react';

import type { Observable } from '@/workflows/observable';

export function useObservable<Value>({ subscribe, getValue }: Observable<Value>): Value {
  return useSyncExternalStore(subscribe, getValue);
}
