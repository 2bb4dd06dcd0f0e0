import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { OutgoingFileNotice } from '@/components/data/OutgoingFileNotice';
import { RangeSummaryCard } from '@/components/data/RangeSummaryCard';
import { DateRangeField } from '@/components/fields/DateRangeField';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { getLoggableRange } from '@/domain/days';
import { resolveRange, type Period, type RangeSelection } from '@/domain/periods';
import { useServices } from '@/hooks/app/useServices';
import { useExport, useExportSummary } from '@/hooks/data/useOutgoingFiles';
import { useToday } from '@/hooks/diary/useDays';

import { PlanningExportCard } from './PlanningExportCard';

const PERIODS: Period[] = ['week', 'month', 'quarter', 'year', 'all'];

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const canShare = useServices().files.action === 'share';
  const today = useToday();
  const [selection, setSelection] = useState<RangeSelection>('all');
  const limits = getLoggableRange(today);
  const summaryQuery = useExportSummary(resolveRange(selection, today, limits));
  const { status, exportRange } = useExport();

  // From the first to the last selected day that has a record, which also names the file.
  const range = summaryQuery.isPlaceholderData ? null : summaryQuery.data?.range;
  const isRunning = status.progress !== null;

  async function submitExport(channel: 'mail' | 'share'): Promise<void> {
    if (range) await exportRange(range, channel);
  }

  return (
    <Screen
      title={t('yourData.export.title')}
      footer={
        <>
          <OutgoingFileNotice status={status} successTitle={t('yourData.export.finished')} />
          <Button
            label={t(canShare ? 'yourData.export.mail' : 'yourData.export.download')}
            isBusy={isRunning}
            isDisabled={!range}
            onPress={() => submitExport('mail')}
          />
          {canShare && (
            <Button
              variant="text"
              label={t('yourData.export.share')}
              isDisabled={!range || isRunning}
              onPress={() => submitExport('share')}
            />
          )}
        </>
      }
    >
      <Text color="textSecondary">{t('yourData.export.contents')}</Text>
      <DateRangeField periods={PERIODS} limits={limits} value={selection} onChange={setSelection} />
      <RangeSummaryCard query={summaryQuery} />
      <PlanningExportCard />
    </Screen>
  );
}
