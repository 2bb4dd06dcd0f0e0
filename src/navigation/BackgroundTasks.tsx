import type { ReactNode } from 'react';

import { useAccountRefresh } from '@/hooks/useAccount';
import { useCatalog } from '@/hooks/useCatalog';
import { useTodayRefresh } from '@/hooks/useDays';
import { useAutomaticHealthImport } from '@/hooks/useHealthImport';
import { useQueryLifecycle } from '@/hooks/useQueryLifecycle';
import { useAutomaticSync } from '@/hooks/useSync';

/** A component of its own, so that these hooks' updates do not re-render the navigator. */
export function BackgroundTasks(): ReactNode {
  useTodayRefresh();
  useCatalog();
  useQueryLifecycle();
  useAccountRefresh();
  useAutomaticSync();
  useAutomaticHealthImport();
  return null;
}
