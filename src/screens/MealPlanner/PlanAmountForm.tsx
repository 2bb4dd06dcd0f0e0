import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { CholesterolPreview } from '@/components/diary/CholesterolBar';
import { AmountEditor } from '@/components/food/AmountEditor';
import { NutrientTiles } from '@/components/food/NutrientTiles';
import { Heading, Text } from '@/components/Text';
import type { Day } from '@/domain/days';
import { calculateDayProgress } from '@/domain/diary/dayProgress';
import type { EntryContent } from '@/domain/diary/logEntry';
import type { FoodAmount } from '@/domain/food/amounts';
import { useRecords } from '@/hooks/database/useRecords';
import { useAmountState } from '@/hooks/foods/useAmountState';
import { usePlanItems } from '@/hooks/planning/usePlan';
import { useHardwareBack } from '@/hooks/ui/useHardwareBack';

/** The day's planned cholesterol as it would be with `entry` added. */
function PlanPreview({ day, entry }: { day: Day; entry: EntryContent }): ReactNode {
  const { t } = useTranslation();
  // Deferred, so that the sheet closes before it could count `entry` both as planned and as previewed.
  const items = useDeferredValue(usePlanItems({ start: day, end: day }).data);
  const { data: goals } = useRecords('goals');
  if (!items || !goals) return null;
  const progress = calculateDayProgress(day, [...items, entry], goals);
  return <CholesterolPreview title={t('planner.add.preview')} progress={progress} />;
}

interface PlanAmountFormProps {
  day: Day;
  selection: FoodAmount;
  onBack(): void;
  onSubmit(selection: FoodAmount): Promise<void>;
}

/** The second step of Add to plan. It fills a `Sheet` with `isScrollable={false}`. */
export function PlanAmountForm({
  day,
  selection,
  onBack,
  onSubmit,
}: PlanAmountFormProps): ReactNode {
  const { t } = useTranslation();
  const { food } = selection;
  const amountState = useAmountState(selection.amount);
  const entry = { kind: 'food', food, amount: amountState.lastValidAmount } as const;
  useHardwareBack(onBack);

  async function submitAmount(): Promise<void> {
    const amount = amountState.validateAmount();
    if (amount) await onSubmit({ food, amount });
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-5 pb-4">
        <View>
          <Heading>{food.name}</Heading>
          {food.brand ? <Text color="textMuted">{food.brand}</Text> : null}
        </View>
        <NutrientTiles entries={[entry]} />
        <AmountEditor food={food} state={amountState} onSubmit={submitAmount} />
        <PlanPreview day={day} entry={entry} />
      </ScrollView>
      <View className="flex-row flex-wrap gap-2 px-5 pb-4 pt-2">
        <Button variant="secondary" className="grow" label={t('common.back')} onPress={onBack} />
        <Button className="grow-[3]" label={t('planner.add.title')} onPress={submitAmount} />
      </View>
    </>
  );
}
