import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Heading, Text } from '@/components/Text';
import { addDays, DAYS_PER_WEEK, getLoggableRange, type Day, type DayRange } from '@/domain/days';
import { useToday } from '@/hooks/diary/useDays';
import { formatWeek, getRelativeWeekName } from '@/locales/formatPlan';

interface WeekSwitcherProps {
  range: DayRange;
  selectedDay: Day;
  /** Receives the same weekday as `selectedDay` in the adjacent week. */
  onSelect(day: Day): void;
}

export function WeekSwitcher({ range, selectedDay, onSelect }: WeekSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const limits = getLoggableRange(today);
  const weekName = getRelativeWeekName(range, today);
  return (
    <View className="-mx-2 flex-row items-center">
      <IconButton
        icon="chevron-left"
        label={t('planner.week.previous')}
        isDisabled={addDays(range.start, -DAYS_PER_WEEK) < limits.start}
        onPress={() => onSelect(addDays(selectedDay, -DAYS_PER_WEEK))}
      />
      <View aria-live="polite" className="flex-1">
        <Heading className="text-center">{formatWeek(range, today)}</Heading>
        {weekName && (
          <Text variant="caption" color="textMuted" className="text-center">
            {weekName}
          </Text>
        )}
      </View>
      <IconButton
        icon="chevron-right"
        label={t('planner.week.next')}
        isDisabled={addDays(range.end, DAYS_PER_WEEK) > limits.end}
        onPress={() => onSelect(addDays(selectedDay, DAYS_PER_WEEK))}
      />
    </View>
  );
}
