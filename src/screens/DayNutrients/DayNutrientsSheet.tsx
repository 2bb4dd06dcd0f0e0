import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { NutrientList } from '@/components/food/NutrientList';
import { Sheet } from '@/components/layout/Sheet';
import { SheetQueryView } from '@/components/layout/SheetQueryView';
import { Notice } from '@/components/Notice';
import { useSelectedDay, useToday } from '@/hooks/useDays';
import { useDayEntries } from '@/hooks/useLogEntries';
import { formatRelativeDay } from '@/locales/formatDay';

export function DayNutrientsSheet(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const day = useSelectedDay();
  const query = useDayEntries(day);
  const title = t('diary.summary.allNutrients');
  return (
    <SheetQueryView title={title} query={query}>
      {(entries) => (
        <Sheet isTall={entries.length > 0} title={title} subtitle={formatRelativeDay(day, today)}>
          {entries.some((entry) => entry.kind === 'quick') && (
            <Notice message={t('diary.quickEntriesNotice')} />
          )}
          {entries.length > 0 ? (
            <NutrientList entries={entries} />
          ) : (
            <EmptyState icon="silverware-fork-knife" title={t('diary.statuses.none')} />
          )}
        </Sheet>
      )}
    </SheetQueryView>
  );
}
