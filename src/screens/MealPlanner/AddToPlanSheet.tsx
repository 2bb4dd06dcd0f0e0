import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { PremiumGate } from '@/components/PremiumGate';
import type { Day } from '@/domain/days';
import type { Meal } from '@/domain/diary/meals';
import type { FoodAmount } from '@/domain/food/amounts';
import { useMealState } from '@/hooks/diary/useMealState';
import { useAddPlanItem, useRouteDay } from '@/hooks/planning/usePlan';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { formatMealSlot } from '@/locales/formatPlan';

import { PlanAmountForm } from './PlanAmountForm';
import { PlanFoodPicker } from './PlanFoodPicker';

export function AddToPlanSheet({
  route,
}: StaticScreenProps<{ day?: Day; meal?: Meal } | undefined>): ReactNode {
  const { t } = useTranslation();
  const date = useRouteDay(route.params?.day);
  const [meal] = useMealState(route.params?.meal);
  const addPlanItem = useAddPlanItem({ date, meal });
  const closeScreen = useCloseScreen();
  const [selection, setSelection] = useState<FoodAmount | null>(null);
  const title = t('planner.add.title');

  function selectFood(foodAmount: FoodAmount): void {
    Keyboard.dismiss();
    setSelection(foodAmount);
  }

  async function addItemAndClose(foodAmount: FoodAmount): Promise<void> {
    if (await addPlanItem(foodAmount)) closeScreen();
  }

  return (
    <PremiumGate frame={Sheet} title={title}>
      <Sheet isTall isScrollable={false} title={title} subtitle={formatMealSlot({ date, meal })}>
        {/* Hidden rather than unmounted, so that Back returns to the same search. */}
        <View className="flex-1" style={{ display: selection ? 'none' : 'flex' }}>
          <PlanFoodPicker onSelect={selectFood} onAdd={addPlanItem} />
        </View>
        {selection && (
          <PlanAmountForm
            day={date}
            selection={selection}
            onBack={() => setSelection(null)}
            onSubmit={addItemAndClose}
          />
        )}
      </Sheet>
    </PremiumGate>
  );
}
