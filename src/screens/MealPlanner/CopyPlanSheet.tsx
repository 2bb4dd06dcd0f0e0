import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { EmptyState } from '@/components/EmptyState';
import { Sheet } from '@/components/layout/Sheet';
import { SheetQueryView } from '@/components/layout/SheetQueryView';
import { ListGroup } from '@/components/ListGroup';
import { PremiumGate } from '@/components/PremiumGate';
import { Text } from '@/components/Text';
import { getWeekRange, type Day, type DayRange } from '@/domain/days';
import { listCopyTargets, type CopyScope } from '@/domain/planning/planCopy';
import { useFirstWeekday, useToday } from '@/hooks/diary/useDays';
import { useCopyPlanItems, usePlanItems, useRouteDay } from '@/hooks/planning/usePlan';
import { formatDay } from '@/locales/formatDay';
import { formatPlanItemCount, formatWeek } from '@/locales/formatPlan';

import { PlanItemCount } from './PlanItemCount';

interface CopyFormProps {
  scope: CopyScope;
  source: DayRange;
  itemCount: number;
}

function CopyForm({ scope, source, itemCount }: CopyFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const copyPlanItems = useCopyPlanItems();
  const [isSelectedByStart, setIsSelectedByStart] = useState<Record<Day, boolean>>({});
  const candidates = listCopyTargets(scope, source, today);
  const targets = candidates.filter(({ start }) => isSelectedByStart[start]);
  const count = targets.length;

  function formatRange(range: DayRange): string {
    return scope === 'week' ? formatWeek(range, today) : formatDay(range.start, 'weekday');
  }

  function toggleTarget({ start }: DayRange): void {
    setIsSelectedByStart((current) => ({ ...current, [start]: !current[start] }));
  }

  async function submitCopy(): Promise<void> {
    const message = t(`planner.copy.${scope}.copied`, { count });
    if (await copyPlanItems({ source, targets }, message)) {
      navigation.dispatch(StackActions.popTo('MealPlanner', { day: targets[0]?.start }));
    }
  }

  return (
    <Sheet
      title={t(`planner.copy.${scope}.title`)}
      subtitle={`${formatRange(source)} · ${formatPlanItemCount(itemCount)}`}
      footer={
        <Button
          label={t(`planner.copy.${scope}.submit`, { count })}
          isDisabled={count === 0}
          onPress={submitCopy}
        />
      }
    >
      <Text color="textSecondary">{t('planner.copy.hint')}</Text>
      <ListGroup>
        {candidates.map((range) => (
          <CheckRow
            key={range.start}
            isChecked={targets.includes(range)}
            onToggle={() => toggleTarget(range)}
          >
            <Text variant="item">{formatRange(range)}</Text>
            <PlanItemCount range={range} />
          </CheckRow>
        ))}
      </ListGroup>
    </Sheet>
  );
}

export function CopyPlanSheet({
  route,
}: StaticScreenProps<{ day?: Day; scope?: CopyScope } | undefined>): ReactNode {
  const { t } = useTranslation();
  const day = useRouteDay(route.params?.day);
  const firstWeekday = useFirstWeekday();
  const scope = route.params?.scope === 'week' ? 'week' : 'day';
  const source = scope === 'week' ? getWeekRange(day, firstWeekday) : { start: day, end: day };
  const query = usePlanItems(source);
  const title = t(`planner.copy.${scope}.title`);
  return (
    <PremiumGate frame={Sheet} title={title}>
      <SheetQueryView title={title} query={query}>
        {(items) =>
          items.length > 0 ? (
            <CopyForm scope={scope} source={source} itemCount={items.length} />
          ) : (
            <Sheet title={title}>
              <EmptyState icon="content-copy" title={t('diary.copy.empty')} />
            </Sheet>
          )
        }
      </SheetQueryView>
    </PremiumGate>
  );
}
