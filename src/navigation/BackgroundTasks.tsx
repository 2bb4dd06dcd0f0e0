import type { ReactNode } from 'react';

import { useAccountRefresh } from '@/hooks/account/useAccount';
import { useAutomaticSync } from '@/hooks/account/useSync';
import { useFirstWeekdayRefresh } from '@/hooks/app/useSettings';
import { useQueryLifecycle } from '@/hooks/database/useQueryLifecycle';
import { useTodayRefresh } from '@/hooks/diary/useDays';
import { useCatalog } from '@/hooks/foods/useCatalog';
import { useFoodLibrary } from '@/hooks/foods/useFoods';
import { useAutomaticHealthImport } from '@/hooks/health/useHealthImport';

/** A component of its own, so that these hooks' updates do not re-render the navigator. */
export function BackgroundTasks(): ReactNode {
  useTodayRefresh();
  useFirstWeekdayRefresh();
  useCatalog();
  // Kept loaded, so that Add Food opens with the often logged foods.
  useFoodLibrary();
  useQueryLifecycle();
  useAccountRefresh();
  useAutomaticSync();
  useAutomaticHealthImport();
  return null;
}
