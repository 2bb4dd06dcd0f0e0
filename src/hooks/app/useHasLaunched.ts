import { useDeferredValue, useEffect } from 'react';

let hasLaunched = false;

/** False only in the app's first render that uses it, so that launch can paint before further work. */
export function useHasLaunched(): boolean {
  useEffect(() => {
    hasLaunched = true;
  }, []);
  return useDeferredValue(true, hasLaunched);
}
