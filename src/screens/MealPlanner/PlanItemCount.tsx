import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import type { DayRange } from '@/domain/days';
import { usePlanItems } from '@/hooks/planning/usePlan';
import { formatPlanItemCount } from '@/locales/formatPlan';

export function PlanItemCount({ range }: { range: DayRange }): ReactNode {
  const { t } = useTranslation();
  const { data: items } = usePlanItems(range);
  return (
    <Text color="textMuted">
      {items ? formatPlanItemCount(items.length) : t('common.unknownValue')}
    </Text>
  );
}
