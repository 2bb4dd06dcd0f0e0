import { updateSettings } from '@/hooks/app/useSettings';
import { useDatabaseWrite } from '@/hooks/database/useDatabaseWrite';
import { useToday } from '@/hooks/diary/useDays';
import { useWaitForCatalog } from '@/hooks/foods/useCatalog';
import type { Food } from '@/domain/food/food';

import { createDemoDiary } from './demoDiary';
import { DEMO_FOOD_IDS } from './menus';

export const LOAD_DEMO_LABEL = 'Load demo diary';

/** Returns a function that waits for the catalogue, stores the demo diary and ends onboarding. */
export function useLoadDemoDiary(): () => Promise<void> {
  const today = useToday();
  const waitForCatalog = useWaitForCatalog();
  const writeDiary = useDatabaseWrite((transaction, foods: Food[]) =>
    transaction.applyChanges(createDemoDiary(today, foods)),
  );

  return async () => {
    const catalog = await waitForCatalog();
    const foods = (await catalog?.findFoodsByIds(DEMO_FOOD_IDS)) ?? [];
    if (await writeDiary(foods, 'Loaded the demo diary')) updateSettings({ isOnboarded: true });
  };
}
