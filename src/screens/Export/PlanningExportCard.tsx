import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { OutgoingFileNotice } from '@/components/data/OutgoingFileNotice';
import { Text } from '@/components/Text';
import { useDeviceSummary, usePlanningExport } from '@/hooks/data/useOutgoingFiles';
import { hasPlanningRecords } from '@/workflows/export/createPlanningExport';

/** Needs no Premium, so that these records can be exported after it expires. */
export function PlanningExportCard(): ReactNode {
  const { t } = useTranslation();
  const { data: summary } = useDeviceSummary();
  const { status, exportPlanning } = usePlanningExport();
  if (!summary || !hasPlanningRecords(summary)) return null;

  return (
    <Card title={t('yourData.export.planning.title')}>
      <Text color="textSecondary">{t('yourData.export.planning.contents')}</Text>
      <OutgoingFileNotice status={status} successTitle={t('yourData.export.finished')} />
      <Button
        variant="tonal"
        label={t('yourData.export.planning.action')}
        isBusy={status.progress !== null}
        onPress={exportPlanning}
      />
    </Card>
  );
}
