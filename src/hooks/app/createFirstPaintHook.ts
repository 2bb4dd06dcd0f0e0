import { useDeferredValue, useEffect } from 'react';

/**
 * Returns a hook that is false only in the first render that uses it after launch. Code runs slowest
 * the first time, so that render shows only what is essential, and the rest follows its paint.
 */
export function createFirstPaintHook(): () => boolean {
  let hasRendered = false;
  return function useHasPainted() {
    useEffect(() => {
      hasRendered = true;
    }, []);
    return useDeferredValue(true, hasRendered);
  };
}
