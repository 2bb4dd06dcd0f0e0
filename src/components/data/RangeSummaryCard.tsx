import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordSummary } from '@/domain/records/recordSummary';

import { QueryView } from '../QueryView';
import { RecordSummaryCard } from './RecordSummaryCard';

/** Counts the records in a date range. `query` has null data while the range is invalid. */
export function RangeSummaryCard({
  query,
}: {
  query: UseQueryResult<RecordSummary | null>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={query}>
      {(summary) =>
        summary && (
          <RecordSummaryCard
            title={t('yourData.export.inRange')}
            summary={summary}
            emptyMessage={t('yourData.export.empty')}
          />
        )
      }
    </QueryView>
  );
}
