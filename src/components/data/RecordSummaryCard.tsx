import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countRecords, type RecordSummary } from '@/domain/records/recordSummary';
import { formatNumber } from '@/domain/text/formatNumber';
import { formatDayRange } from '@/locales/formatDayRange';

import { Card } from '../Card';
import { Statistic, StatisticGrid } from '../Statistic';
import { Text } from '../Text';

interface RecordSummaryCardProps {
  title: string;
  summary: RecordSummary;
  emptyMessage: string;
  fileName?: string;
}

/** Shows the date range and the number of records of each table. */
export function RecordSummaryCard({
  title,
  summary,
  emptyMessage,
  fileName,
}: RecordSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const namedCounts = Object.entries(t('yourData.tables', { returnObjects: true })).map(
    ([table, label]) => ({ label, count: summary.countsByTable[table] ?? 0 }),
  );
  const otherCount = namedCounts.reduce((rest, { count }) => rest - count, countRecords(summary));
  const counts = [...namedCounts, { label: t('yourData.otherTables'), count: otherCount }].filter(
    ({ count }) => count > 0,
  );
  const details = [fileName, summary.range && formatDayRange(summary.range)].filter(Boolean);

  return (
    <Card title={title}>
      {details.length > 0 && (
        <Text color="textMuted" className="-mt-2">
          {details.join('\n')}
        </Text>
      )}
      {counts.length === 0 ? (
        <Text color="textSecondary">{emptyMessage}</Text>
      ) : (
        <StatisticGrid>
          {counts.map(({ label, count }) => (
            <Statistic key={label} label={label} value={formatNumber(count)} />
          ))}
        </StatisticGrid>
      )}
    </Card>
  );
}
