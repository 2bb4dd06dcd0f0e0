import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceSummary } from '@/hooks/data/useOutgoingFiles';

import { QueryView } from '../QueryView';
import { RecordSummaryCard } from './RecordSummaryCard';

export function DeviceSummaryCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={useDeviceSummary()}>
      {(summary) => (
        <RecordSummaryCard
          title={t('yourData.onDevice')}
          summary={summary}
          emptyMessage={t('yourData.emptyDevice')}
        />
      )}
    </QueryView>
  );
}
