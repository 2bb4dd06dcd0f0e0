import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CholesterolPreview } from '@/components/diary/CholesterolBar';
import { calculateDayProgress } from '@/domain/diary/dayProgress';
import type { EntryContent } from '@/domain/diary/logEntry';
import { useToday } from '@/hooks/diary/useDays';
import { useDiaryWeek } from '@/hooks/diary/useDiary';
import { formatRelativeDay } from '@/locales/formatDay';

/** The selected day's cholesterol bar as it would be with `entry` logged. */
export function DayPreview({ entry }: { entry: EntryContent }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { day, query } = useDiaryWeek();
  // Deferred, so that the sheet closes before it could count `entry` both as logged and as previewed.
  const week = useDeferredValue(query.data);
  if (!week) return null;

  const { entriesByDay, goals } = week;
  const entries = [...(entriesByDay[day] ?? []), entry];
  const title = t('foodDetail.preview.title', { day: formatRelativeDay(day, today) });
  return <CholesterolPreview title={title} progress={calculateDayProgress(day, entries, goals)} />;
}
