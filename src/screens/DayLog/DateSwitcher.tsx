import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { addDays, countDaysBetween, getLoggableRange, type Day } from '@/domain/days';
import { formatNumber } from '@/domain/text/formatNumber';
import { selectDay, useSelectedDay, useToday } from '@/hooks/diary/useDays';
import { useLayout } from '@/hooks/ui/useLayout';
import { formatDay, formatRelativeDay } from '@/locales/formatDay';
import { i18n } from '@/locales/i18n';

/** Complements `formatRelativeDay`: the date of a named day, or the distance to any other. */
function formatSubtitle(day: Day, today: Day): string {
  const offset = countDaysBetween(today, day);
  if (Math.abs(offset) <= 1) return formatDay(day, 'weekday');
  const days = formatNumber(Math.abs(offset));
  return i18n.t(offset < 0 ? 'diary.daysAgo' : 'diary.daysAhead', { days });
}

export const DateSwitcher = memo(function DateSwitcher({ day }: { day: Day }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const today = useToday();
  // The arrows step from the selection, which is ahead of `day` while another week loads.
  const selectedDay = useSelectedDay();
  const { start, end } = getLoggableRange(today);

  return (
    <View className={`-mx-3 min-h-16 flex-row items-center py-2 ${isCompact ? 'flex-wrap' : ''}`}>
      <View className="shrink flex-row items-center">
        <IconButton
          icon="chevron-left"
          label={t('diary.previousDay')}
          isDisabled={selectedDay <= start}
          onPress={() => selectDay(addDays(selectedDay, -1))}
        />
        {/* Overlaps the arrows' padding, so that the Today chip fits beside it at 320 wide. */}
        <View
          aria-live="polite"
          pointerEvents="none"
          className="-mx-3.5 min-w-[88px] shrink min-[360px]:min-w-[124px]"
        >
          <Text role="heading" variant="title" className="text-center">
            {formatRelativeDay(day, today)}
          </Text>
          <Text variant="caption" color="textMuted" className="text-center">
            {formatSubtitle(day, today)}
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          label={t('diary.nextDay')}
          isDisabled={selectedDay >= end}
          onPress={() => selectDay(addDays(selectedDay, 1))}
        />
      </View>
      <View className="grow flex-row items-center justify-end">
        {day !== today && (
          <Touchable
            aria-label={t('diary.goToToday')}
            onPress={() => selectDay(today)}
            className="min-h-12 justify-center"
          >
            <View className="rounded-full bg-raised px-2.5 py-2">
              <Text variant="label">{t('common.days.today')}</Text>
            </View>
          </Touchable>
        )}
        <IconButton
          icon="calendar-month-outline"
          label={t('diary.calendar.title')}
          onPress={() => navigation.navigate('Calendar')}
        />
        <IconButton
          icon="barcode-scan"
          label={t('diary.scan')}
          onPress={() => navigation.navigate('Scan')}
        />
      </View>
    </View>
  );
});
