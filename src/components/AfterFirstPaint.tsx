import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` after the rest of the screen has painted. For content below the fold. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  const hasPainted = useDeferredValue(true, false);
  return hasPainted ? children : null;
}
