import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { WeekPlan } from '@/db/planItems';
import { DAYS_PER_WEEK, shiftRange } from '@/domain/days';
import { useCopyPlanItems, useSavePlanItems } from '@/hooks/planning/usePlan';

/** Offers to fill an empty week from the previous one, or to apply edits to planned recipes. */
export function WeekNotices({ week }: { week: WeekPlan }): ReactNode {
  const { t } = useTranslation();
  const copyPlanItems = useCopyPlanItems();
  const savePlanItems = useSavePlanItems();
  const { range, recipeUpdates, canRepeatPreviousWeek } = week;

  if (canRepeatPreviousWeek) {
    const copy = { source: shiftRange(range, -DAYS_PER_WEEK), targets: [range] };
    return (
      <Notice icon="calendar-blank-outline" message={t('planner.week.empty')}>
        <Button
          variant="text"
          label={t('planner.week.repeat')}
          onPress={() => copyPlanItems(copy, t('planner.week.repeated'))}
        />
      </Notice>
    );
  }
  if (recipeUpdates.length === 0) return null;

  const names = [...new Set(recipeUpdates.map(({ food }) => food.name))].join(', ');
  return (
    <Notice message={t('planner.recipeUpdates.message', { names })}>
      <Button
        variant="text"
        label={t('planner.recipeUpdates.action')}
        onPress={() => savePlanItems(recipeUpdates, t('planner.recipeUpdates.updated'))}
      />
    </Notice>
  );
}
