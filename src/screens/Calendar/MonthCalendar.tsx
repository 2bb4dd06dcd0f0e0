import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Heading, Text } from '@/components/Text';
import type { DiaryMonth } from '@/db/diary';
import {
  addMonths,
  countDaysBetween,
  getLoggableRange,
  getMonthRange,
  getWeekRange,
  isInRange,
  listDays,
  type Day,
} from '@/domain/days';
import type { DayProgress } from '@/domain/diary/dayProgress';
import { useFirstWeekday, useToday } from '@/hooks/diary/useDays';
import { useDiaryMonth } from '@/hooks/diary/useDiary';
import { formatDay } from '@/locales/formatDay';

import { CalendarDay } from './CalendarDay';
import { STATUS_STYLES } from './dayStatus';
import { WeekdayLabel } from './WeekdayLabel';

const GOAL_STATUSES = ['under', 'over'] as const;
const INCOMPLETE_STATUSES = ['partial', 'unknown'] as const;

interface MonthCalendarProps {
  selectedDay: Day;
  onSelect(day: Day): void;
}

function MonthGrid({
  month,
  selectedDay,
  onSelect,
}: MonthCalendarProps & { month: DiaryMonth }): ReactNode {
  const today = useToday();
  const loggableRange = getLoggableRange(today);
  const firstWeek = getWeekRange(month.range.start, useFirstWeekday());
  const leadingCellCount = countDaysBetween(firstWeek.start, month.range.start);
  return (
    <View className="flex-row flex-wrap">
      {listDays(firstWeek).map((day) => (
        <View key={day} aria-hidden className="w-[14.28%] pb-1">
          <WeekdayLabel day={day} />
        </View>
      ))}
      {Array.from({ length: leadingCellCount }, (_, index) => (
        <View key={index} className="w-[14.28%]" />
      ))}
      {month.days.map((progress, index) => (
        <CalendarDay
          key={index}
          progress={progress}
          isSelected={progress.day === selectedDay}
          isToday={progress.day === today}
          isDisabled={!isInRange(progress.day, loggableRange)}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

function Legend({ days }: { days: readonly DayProgress[] }): ReactNode {
  const { t } = useTranslation();
  const incompleteStatuses = INCOMPLETE_STATUSES.filter((status) =>
    days.some((day) => day.status === status),
  );
  return (
    <View className="flex-row flex-wrap justify-center gap-x-5 gap-y-1 py-2">
      {[...GOAL_STATUSES, ...incompleteStatuses].map((status) => {
        const { color, icon } = STATUS_STYLES[status];
        return (
          <View key={status} className="flex-row items-center gap-1.5">
            {icon && <Icon name={icon} color={color} size={12} />}
            <Text variant="caption" color="textSecondary">
              {t(`diary.statuses.${status}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

/** Opens on the month of `selectedDay`. */
export function MonthCalendar({ selectedDay, onSelect }: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const loggableRange = getLoggableRange(useToday());
  const [range, setRange] = useState(() => getMonthRange(selectedDay));
  const query = useDiaryMonth(range);

  function shiftMonth(monthCount: number): void {
    setRange(getMonthRange(addMonths(range.start, monthCount)));
  }

  return (
    <QueryView query={query}>
      {(month) => (
        <View
          role="region"
          aria-label={t('diary.calendar.title')}
          className="gap-1 rounded-card border border-hairline bg-card p-2"
        >
          <View className="flex-row items-center">
            <IconButton
              icon="chevron-left"
              label={t('diary.calendar.previousMonth')}
              isDisabled={range.start <= loggableRange.start}
              onPress={() => shiftMonth(-1)}
            />
            <View className="flex-1">
              <Heading aria-live="polite" className="text-center">
                {formatDay(month.range.start, 'month')}
              </Heading>
              <Text variant="caption" color="textMuted" className="text-center">
                {t('diary.calendar.unit')}
              </Text>
            </View>
            <IconButton
              icon="chevron-right"
              label={t('diary.calendar.nextMonth')}
              isDisabled={range.end >= loggableRange.end}
              onPress={() => shiftMonth(1)}
            />
          </View>
          <MonthGrid month={month} selectedDay={selectedDay} onSelect={onSelect} />
          <Legend days={month.days} />
        </View>
      )}
    </QueryView>
  );
}
