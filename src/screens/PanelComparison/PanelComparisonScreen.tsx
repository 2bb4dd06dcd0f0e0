import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { compareMedicines } from '@/domain/health/panelComparison';
import { useHealthLog, type HealthLog } from '@/hooks/health/useHealthLog';

import { DietChanges } from './DietChanges';
import { LipidChanges } from './LipidChanges';
import { MedicineChanges } from './MedicineChanges';
import { PanelPicker } from './PanelPicker';

function PanelComparison({ panels, medicines }: HealthLog): ReactNode {
  const { t } = useTranslation();
  const [earlierId, setEarlierId] = useState<string>();
  const [laterId, setLaterId] = useState<string>();

  const laterChoices = panels.slice(1);
  const later = laterChoices.find(({ id }) => id === laterId) ?? laterChoices.at(-1);
  const earlierChoices = later ? panels.slice(0, panels.indexOf(later)) : [];
  const earlier = earlierChoices.find(({ id }) => id === earlierId) ?? earlierChoices.at(-1);

  if (!earlier || !later) {
    return (
      <EmptyState
        icon="compare-horizontal"
        title={t('health.comparison.emptyTitle')}
        message={t('health.comparison.emptyMessage')}
      />
    );
  }

  return (
    <>
      <PanelPicker
        fields={[
          {
            label: t('health.comparison.earlier'),
            prompt: t('health.comparison.chooseEarlier'),
            panels: earlierChoices,
            selected: earlier,
            onSelect: setEarlierId,
          },
          {
            label: t('health.comparison.later'),
            prompt: t('health.comparison.chooseLater'),
            panels: laterChoices,
            selected: later,
            onSelect: setLaterId,
          },
        ]}
      />
      <Columns
        primary={
          <>
            <LipidChanges earlier={earlier} later={later} />
            <MedicineChanges {...compareMedicines(medicines, earlier.date, later.date)} />
          </>
        }
        secondary={
          <>
            <DietChanges earlierDate={earlier.date} laterDate={later.date} />
            <Notice message={t('health.comparison.caveat')} />
          </>
        }
      />
    </>
  );
}

export function PanelComparisonScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useHealthLog();
  return (
    <Screen isWide title={t('health.comparison.title')}>
      <QueryView query={query}>{(log) => <PanelComparison {...log} />}</QueryView>
    </Screen>
  );
}
