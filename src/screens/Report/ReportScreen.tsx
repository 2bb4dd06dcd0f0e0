import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RangeSummaryCard } from '@/components/data/RangeSummaryCard';
import { DateRangeField } from '@/components/fields/DateRangeField';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { Notice } from '@/components/Notice';
import { PremiumGate } from '@/components/PremiumGate';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { getPeriodRange, resolveRange, type Period, type RangeSelection } from '@/domain/periods';
import { useServices } from '@/hooks/app/useServices';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { useExportSummary } from '@/hooks/data/useOutgoingFiles';
import { useToday } from '@/hooks/diary/useDays';
import { usePrintReport } from '@/hooks/health/useReport';
import { canIncludeDiary } from '@/workflows/report/buildReport';

import { ProfileRow } from '../Profile/ProfileRow';

const PERIODS: Period[] = ['month', 'quarter', 'year'];

function ReportForm(): ReactNode {
  const { t } = useTranslation();
  const { printer } = useServices();
  const today = useToday();
  const unitSystem = useUnitSystem();
  const { mutate: printReport, isPending, isError } = usePrintReport();
  const [selection, setSelection] = useState<RangeSelection>('quarter');
  const [isDiarySelected, setIsDiarySelected] = useState(false);
  const [includesNotes, setIncludesNotes] = useState(false);

  const limits = getPeriodRange('all', today);
  const range = resolveRange(selection, today, limits);
  const summaryQuery = useExportSummary(range);
  const isDiaryAvailable = range === null || canIncludeDiary(range);
  const includesDiary = isDiarySelected && isDiaryAvailable;

  function submitReport(): void {
    if (range) printReport({ range, today, unitSystem, includesDiary, includesNotes });
  }

  return (
    <Screen
      title={t('report.title')}
      footer={
        <>
          {isError && <Notice isError message={t('report.failed')} />}
          <Button
            label={t(`report.actions.${printer.action}`)}
            isBusy={isPending}
            isDisabled={range === null}
            onPress={submitReport}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('report.contents')}</Text>
      <DateRangeField periods={PERIODS} limits={limits} value={selection} onChange={setSelection} />
      <ListGroup title={t('report.optionalParts')}>
        <ProfileRow />
        <SwitchRow
          icon="silverware-fork-knife"
          title={t('report.diary.title')}
          subtitle={t(isDiaryAvailable ? 'report.diarySummary' : 'report.diaryLimit')}
          value={includesDiary}
          isDisabled={!isDiaryAvailable}
          onChange={setIsDiarySelected}
        />
        <SwitchRow
          icon="note-text-outline"
          title={t('report.notes.title')}
          subtitle={t('report.notesSummary')}
          value={includesNotes}
          onChange={setIncludesNotes}
        />
      </ListGroup>
      <RangeSummaryCard query={summaryQuery} />
    </Screen>
  );
}

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <PremiumGate frame={Screen} title={t('report.title')}>
      <ReportForm />
    </PremiumGate>
  );
}
