import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { NutrientList } from '@/components/food/NutrientList';
import { Sheet } from '@/components/layout/Sheet';
import { SheetQueryView } from '@/components/layout/SheetQueryView';
import { Notice } from '@/components/Notice';
import type { LogEntry } from '@/domain/diary/logEntry';
import { useToday } from '@/hooks/diary/useDays';
import { useDiaryWeek } from '@/hooks/diary/useDiary';
import { formatRelativeDay } from '@/locales/formatDay';

export function DayNutrientsSheet(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { day, query } = useDiaryWeek();
  const title = t('diary.summary.allNutrients');

  function renderSheet(entries: readonly LogEntry[]): ReactNode {
    const hasEntries = entries.length > 0;
    return (
      <Sheet isTall={hasEntries} title={title} subtitle={formatRelativeDay(day, today)}>
        {entries.some((entry) => entry.kind === 'quick') && (
          <Notice message={t('diary.quickEntriesNotice')} />
        )}
        {hasEntries ? (
          <NutrientList entries={entries} />
        ) : (
          <EmptyState icon="silverware-fork-knife" title={t('diary.statuses.none')} />
        )}
      </Sheet>
    );
  }

  return (
    <SheetQueryView title={title} query={query}>
      {(week) => renderSheet(week.entriesByDay[day] ?? [])}
    </SheetQueryView>
  );
}
