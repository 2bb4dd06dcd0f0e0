import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/layout/Screen';
import type { Day } from '@/domain/days';
import { selectDay, useSelectedDay, useToday } from '@/hooks/diary/useDays';
import { usePrefetchWeek } from '@/hooks/diary/useDiary';
import { useReturnToDayLog } from '@/hooks/ui/useCloseScreen';

import { MonthCalendar } from './MonthCalendar';

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const selectedDay = useSelectedDay();
  const returnToDayLog = useReturnToDayLog();
  const prefetchWeek = usePrefetchWeek();

  async function openDay(day: Day): Promise<void> {
    await prefetchWeek(day);
    // A busy database may answer after the user has left for another screen.
    if (!navigation.isFocused()) return;
    selectDay(day);
    returnToDayLog();
  }

  return (
    <Screen
      title={t('diary.calendar.title')}
      actions={
        <Button variant="tonal" label={t('common.days.today')} onPress={() => openDay(today)} />
      }
    >
      <MonthCalendar selectedDay={selectedDay} onSelect={openDay} />
    </Screen>
  );
}
